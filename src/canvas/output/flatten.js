'worklet';

import {drawMarks} from '../marks/paint';
import {drawCoveredArea} from './covered';

/** Draws a piece of the source with the marks, as they are saved at `scale`. */
export function drawFlattened(Skia, canvas, source, marks, piece, scale) {
  drawCoveredArea(Skia, canvas, source, marks, piece);
  drawMarks(Skia, canvas, marks, piece.area, scale);
}
