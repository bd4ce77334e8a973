'worklet';

import {fromEdges} from '../geometry/rect';
import {cover} from './cover';
import {stroke} from './stroke';

// A mark is plain data: {id, tool, color, width, points}, and any `clip`. Ids
// count up, so a later mark lies above an earlier one in its layer.
//
// Its kind splits it into pieces, each {mark, bounds} and what the kind needs.
// Everything else handles pieces, and knows no kind.

/** By a mark's `tool`. Each has a layer of its own, the lowest first. */
const KINDS = {
  highlighter: {...stroke, isTint: true},
  cover: cover,
  pen: stroke,
};

export const LAYERS = Object.keys(KINDS);

export const layerOf = ({tool}) => tool;

/** Whether the screen keeps a layer as pixels, or draws it in every frame. */
export const isCached = layer => KINDS[layer].isCached;

/** Whether a layer tints the image, or is painted over it. */
export const isTint = layer => Boolean(KINDS[layer].isTint);

/** Whether no pixel under a mark may have any effect on what is saved. */
export const isCover = ({tool}) => tool === 'cover';

export const piecesOf = mark => KINDS[mark.tool].piecesOf(mark);

export function boundsAround(pieces) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < pieces.length; at++) {
    const {x, y, w, h} = pieces[at].bounds;
    left = x < left ? x : left;
    top = y < top ? y : top;
    right = x + w > right ? x + w : right;
    bottom = y + h > bottom ? y + h : bottom;
  }
  return fromEdges(left, top, right, bottom);
}

/** A rect that holds all of a mark's ink, at its own width. */
export const boundsOf = mark => boundsAround(piecesOf(mark));

/** A few image points, spread over a mark's ink. */
export const spotsOf = mark => KINDS[mark.tool].spotsOf(mark);

/** A mark for each way in which the GPU draws one. */
export const SAMPLES = LAYERS.flatMap(tool =>
  KINDS[tool].samples.map(points => ({tool, color: 'red', width: 8, points})),
);

/** Draws for the screen and the file alike. It may skip what is not `within` a rect. */
export const drawPiece = (canvas, piece, brush, leastWidth, within) =>
  KINDS[piece.mark.tool].draw(canvas, piece, brush, leastWidth, within);

/**
 * Whether the eraser takes a piece. A swipe goes `from` one point `to` the next
 * within a `box`, has a `reach`, and sees only what is within its `frame`.
 */
export const isHit = (piece, swipe, leastWidth) =>
  KINDS[piece.mark.tool].isHit(piece, swipe, leastWidth);
