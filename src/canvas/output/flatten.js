'worklet';

import {drawMarks} from '../marks/paint';
import {drawCoveredArea} from './covered';

/** Draws a piece of the source with the marks, as they are saved at `scale`. */
export function drawFlattened(Skia, canvas, source, marks, piece, scale) {
  drawCoveredArea(Skia, canvas, source, marks, piece);
  // A brush is costly to make for each tile, or each line that is read.
  if (marks.length > 0) {
    drawMarks(Skia, canvas, marks, piece.area, scale);
  }
}
