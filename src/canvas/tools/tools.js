import {crop} from './crop';
import {eraser} from './eraser';
import {pen} from './pen';

/**
 * What one finger does. `down(scene, finger)` returns the state that `move`,
 * `up`, `cancel` and any `draw` are given. A finished action goes in the outbox.
 */
export const TOOLS = {pen, eraser, crop};
