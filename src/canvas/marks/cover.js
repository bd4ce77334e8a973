'worklet';

import {fromEdges, toSkiaRect} from '../geometry/rect';

const piecesOf = mark => [{mark, bounds: fromEdges(...mark.points)}];

function draw(canvas, {mark, bounds}, {Skia, fill}) {
  fill.setColor(Skia.Color(mark.color));
  canvas.drawRect(toSkiaRect(bounds), fill);
}

// An erase that passes over it must not bare what it hides: see tools/eraser.js.
const isHit = () => false;

const SHARES = [0, 0.2, 0.4, 0.6, 0.8, 1];

function spotsOf({points}) {
  const {x, y, w, h} = fromEdges(...points);
  return SHARES.flatMap(down =>
    SHARES.map(across => ({x: x + across * w, y: y + down * h})),
  );
}

/**
 * A solid box, whose two points are its top left and its bottom right. A cached
 * one would have soft edges in a pinch, and it is quick to draw.
 */
export const cover = {
  piecesOf,
  draw,
  isHit,
  spotsOf,
  samples: [],
  isCached: false,
};
