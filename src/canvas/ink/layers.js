'worklet';

import {clipOut} from '../drawing';
import {contains, inflate, intersection, roundOut} from '../rect';
import {magnify, rectToImage, rectToScreen, sameView} from '../viewport';
import {createTiles, drawTiles, releaseTiles} from './tiles';

// The ink is cached twice, in device pixels. The overview holds the whole
// frame, so ink never vanishes during a pinch or a pan. The close-up holds
// what is on screen at the last view that came to rest, and is exactly sharp.

const OVERVIEW_MAX_SIDE_PX = 4096;
// Shrunk further than this, the close-up would shimmer.
const CLOSE_UP_LEAST_SCALE = 0.5;

function dropLayer(board, name) {
  board.layers.get(name)?.tiers.forEach(releaseTiles);
  board.layers.delete(name);
}

function setLayer(board, name, view, shown) {
  const region = roundOut(rectToScreen(view, shown));
  dropLayer(board, name);
  board.layers.set(name, {
    view,
    shown: rectToImage(view, region),
    tiers: board.grids.map(grid => createTiles(grid, view, region)),
  });
}

export function releaseLayers(board) {
  dropLayer(board, 'overview');
  dropLayer(board, 'close-up');
}

export function resetLayers(board, frame, homeView) {
  const side = Math.max(frame.w, frame.h) * homeView.scale;
  releaseLayers(board);
  setLayer(
    board,
    'overview',
    magnify(homeView, Math.min(1, OVERVIEW_MAX_SIDE_PX / side)),
    frame,
  );
}

/** Sees that some layer matches `view` pixel for pixel within `visible`. */
export function sharpenInk(board, view, visible) {
  const closeUp = board.layers.get('close-up');
  if (sameView(board.layers.get('overview').view, view)) {
    dropLayer(board, 'close-up');
  } else if (!closeUp || !sameView(closeUp.view, view)) {
    setLayer(board, 'close-up', view, visible);
  }
}

function drawLayer(canvas, board, layer, visible) {
  layer.tiers.forEach(tiles => drawTiles(canvas, tiles, visible, board.paint));
}

/** Draws the ink within `visible` on a canvas in image coordinates. */
export function drawInk(canvas, board, scale, visible) {
  const overview = board.layers.get('overview');
  const closeUp = board.layers.get('close-up');
  if (!closeUp || scale < closeUp.view.scale * CLOSE_UP_LEAST_SCALE) {
    drawLayer(canvas, board, overview, visible);
    return;
  }
  drawLayer(canvas, board, closeUp, intersection(visible, closeUp.shown));
  if (!contains(inflate(closeUp.shown, 0.5 / scale), visible)) {
    canvas.save();
    clipOut(canvas, closeUp.shown);
    drawLayer(canvas, board, overview, visible);
    canvas.restore();
  }
}
