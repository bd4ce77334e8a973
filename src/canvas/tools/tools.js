import {crop} from './crop';
import {eraser} from './eraser';
import {pen} from './pen';

/**
 * What one finger does. `down(scene, finger, now)` returns the state that
 * `move`, `up`, `cancel` and any `draw` are given, or null to let the finger
 * pan. Any `hold` is called in each frame while the finger is down, and returns
 * whether it wants another. A finished action goes in the outbox. A tool with a
 * view of its own also has `margin`, `ownView`, `revise` and `rest`.
 */
export const TOOLS = {pen, highlighter: pen, eraser, crop};
