'worklet';

import {PENS} from '../../utils/pen';
import {clipOut} from '../skia/drawing';
import {covers} from './layers';
import {drawPiece, layInk} from '../marks/paint';
import {drawTier, hasInk} from './tiles';

/** The layers that best show `visible` at `scale`, each filling in around the last. */
function layersFor(board, scale, visible) {
  // A shrunk layer shimmers, which is worse than the blur of an enlarged one.
  const misfit = ({view}) =>
    Math.max((view.scale / scale) ** 2, scale / view.scale);
  const layers = board.layers
    .filter(layer => layer.isReady)
    .sort((a, b) => misfit(a) - misfit(b));
  const last = layers.findIndex(layer => covers(layer, visible));
  return last < 0 ? layers : layers.slice(0, last + 1);
}

function drawDryInk(canvas, layers, tool, visible) {
  canvas.save();
  layers.forEach(({tiers}, index) => {
    if (index > 0) {
      clipOut(canvas, layers[index - 1].shown);
    }
    tiers
      .filter(tier => tier.tool === tool)
      .forEach(tier => drawTier(canvas, tier, visible));
  });
  canvas.restore();
}

/** Draws the ink within `visible` on a canvas in image coordinates. */
export function drawInk(canvas, board, scale, visible) {
  const {brush, leastWidth, wet, tip} = board;
  const layers = layersFor(board, scale, visible);
  for (const tool of Object.keys(PENS)) {
    const pieces = [...wet, ...tip].filter(piece => piece.stroke.tool === tool);
    const isDue =
      pieces.length > 0 ||
      layers.some(({tiers}) =>
        tiers.some(tier => tier.tool === tool && hasInk(tier)),
      );
    if (isDue) {
      layInk(canvas, tool, brush, visible, () => {
        drawDryInk(canvas, layers, tool, visible);
        pieces.forEach(piece => drawPiece(canvas, piece, brush, leastWidth));
      });
    }
  }
}
