'worklet';

import {union} from '../geometry/rect';
import {block} from './block';
import {line} from './line';

// A stroke is plain data: {id, tool, color, width, points}, and any `clip`. Ids
// count up, so a later stroke lies above an earlier one in its layer.
//
// Its kind splits it into pieces, each {stroke, bounds} and what the kind needs.
// Everything else handles pieces, and knows no kind.

/** By a stroke's `tool`. Each has a layer of its own, the lowest first. */
const KINDS = {highlighter: {...line, isTint: true}, cover: block, pen: line};

export const LAYERS = Object.keys(KINDS);

export const layerOf = ({tool}) => tool;

/** Whether the screen keeps a layer as pixels, or draws it in every frame. */
export const isCached = layer => KINDS[layer].isCached;

/** Whether a layer tints the image, or is painted over it. */
export const isTint = layer => Boolean(KINDS[layer].isTint);

/** Whether no pixel under a stroke may have any effect on what is saved. */
export const isCover = ({tool}) => tool === 'cover';

export const piecesOf = stroke => KINDS[stroke.tool].piecesOf(stroke);

export const boundsAround = pieces =>
  pieces.map(({bounds}) => bounds).reduce(union);

/** A rect that holds all of a stroke's ink, at its own width. */
export const boundsOf = stroke => boundsAround(piecesOf(stroke));

/** Draws for the screen and the file alike. */
export const drawPiece = (canvas, piece, brush, leastWidth) =>
  KINDS[piece.stroke.tool].draw(canvas, piece, brush, leastWidth);

/**
 * Whether the eraser takes a piece. A swipe began at `start`, goes `from` one
 * point `to` the next, has a `reach`, and sees only what is within its `frame`.
 */
export const isHit = (piece, swipe, leastWidth) =>
  KINDS[piece.stroke.tool].isHit(piece, swipe, leastWidth);
