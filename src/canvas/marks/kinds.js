'worklet';

import {union} from '../geometry/rect';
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

export const boundsAround = pieces =>
  pieces.map(({bounds}) => bounds).reduce(union);

/** A rect that holds all of a mark's ink, at its own width. */
export const boundsOf = mark => boundsAround(piecesOf(mark));

/** Draws for the screen and the file alike. */
export const drawPiece = (canvas, piece, brush, leastWidth) =>
  KINDS[piece.mark.tool].draw(canvas, piece, brush, leastWidth);

/**
 * Whether the eraser takes a piece. A swipe goes `from` one point `to` the next,
 * has a `reach`, and sees only what is within its `frame`.
 */
export const isHit = (piece, swipe, leastWidth) =>
  KINDS[piece.mark.tool].isHit(piece, swipe, leastWidth);
