import {cover} from './cover';
import {crop} from './crop';
import {eraser} from './eraser';
import {highlighter, pen} from './pens';

/**
 * The tools, in the toolbar's order, by the names of their icons. Each has a
 * `label` and any `hint`. One that makes marks has the choices for its `ink`.
 *
 * The rest is what one finger does. `down(scene, finger, now)` returns the state
 * that `move`, `up`, `cancel` and any `draw` are given, or null to let the finger
 * pan. Any `hold` is called in each frame while the finger is down, and returns
 * whether it wants another. A finished action goes in the outbox. Any
 * `claims(scene, finger)` says whether the tool wins over the scrollbar there. A
 * tool with a view of its own also has `margin`, `ownView`, `revise` and `rest`.
 */
export const TOOLS = {pen, highlighter, cover, eraser, crop};
