'worklet';

import {drawStrokes} from '../marks/paint';
import {drawCoveredArea} from './covered';

/** Draws a piece of the source with the strokes, as they are saved at `scale`. */
export function drawFlattened(Skia, canvas, source, strokes, piece, scale) {
  drawCoveredArea(Skia, canvas, source, strokes, piece);
  drawStrokes(Skia, canvas, strokes, piece.area, scale);
}
