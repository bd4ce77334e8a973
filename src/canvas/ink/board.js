'worklet';

import {Skia} from '@shopify/react-native-skia';
import {MAX_STEPS} from '../marks/history';
import {between, inflate, overlaps, union} from '../geometry/rect';
import {boundsAround, piecesOf} from '../marks/curve';
import {isHit} from '../marks/hit';
import {makeBrush, releaseBrush, releasePiece} from '../marks/paint';
import {invalidate, releaseTier, stamp} from './tiles';

// The UI thread's copy of the ink. New pieces are wet: each frame draws them
// afresh, so they show at once. They dry into the layers when those have no
// other work. Nothing here paints, so every change takes a moment only.

export const createBoard = nextOrder => ({
  /** By the order of their strokes. One that is undone or erased stays, hidden. */
  shapes: [],
  wet: [],
  /** The end of the stroke under the finger, which every move replaces. */
  tip: [],
  /** Cached pixels: see layers.js. */
  layers: [],
  brush: makeBrush(Skia),
  leastWidth: 0,
  nextOrder,
  /** Strokes below this are cached apart, so that undo repaints none of them. */
  firstRecent: Math.max(0, nextOrder - MAX_STEPS),
});

// The store says what is kept. A swipe of the eraser hides ink until it ends.
const isShown = shape => shape.isKept && !shape.isUnderEraser;

const isNear = ({bounds}, rect) => bounds && overlaps(bounds, rect);

function forEachTier(board, visit) {
  board.layers.forEach(({tiers}) => tiers.forEach(visit));
}

function forTiersOf(board, {tool, order}, visit) {
  const isRecent = order >= board.firstRecent;
  forEachTier(board, tier => {
    if (tier.tool === tool && tier.isRecent === isRecent) {
      visit(tier);
    }
  });
}

/** The dry pieces of one tool, among the recent strokes or the older ones. */
export function piecesIn(board, {tool, isRecent}, rect) {
  const {shapes, firstRecent} = board;
  const found = [];
  const end = isRecent ? shapes.length : firstRecent;
  for (let order = isRecent ? firstRecent : 0; order < end; order++) {
    const shape = shapes[order];
    if (shape?.stroke.tool === tool && isNear(shape, rect)) {
      found.push(
        ...shape.pieces.filter(piece => piece.isDry && isNear(piece, rect)),
      );
    }
  }
  return found;
}

function setDry(board, {stroke, pieces}, isDry) {
  const changed = pieces.filter(piece => piece.isDry !== isDry);
  forTiersOf(board, stroke, tier =>
    changed.forEach(piece => invalidate(tier, piece)),
  );
  pieces.forEach(piece => {
    piece.isDry = isDry;
    releasePiece(piece);
  });
  board.wet = board.wet.filter(piece => piece.stroke !== stroke);
}

function show(board, shape) {
  const orderOf = ({stroke}) => stroke.order;
  // Wet ink is drawn over dry ink, so what lies above a wet piece is wet too.
  if (board.wet.some(piece => orderOf(piece) < orderOf(shape))) {
    board.wet = [...board.wet, ...shape.pieces].sort(
      (a, b) => orderOf(a) - orderOf(b),
    );
  } else {
    setDry(board, shape, true);
  }
}

/** Sets `isKept` or `isUnderEraser` of some strokes that are on the board. */
export function markStrokes(board, orders, flags) {
  for (const order of orders) {
    const shape = board.shapes[order];
    const wasShown = isShown(shape);
    Object.assign(shape, flags);
    if (isShown(shape) && !wasShown) {
      show(board, shape);
    } else if (wasShown && !isShown(shape)) {
      setDry(board, shape, false);
    }
  }
}

/** Takes in strokes that were drawn on another board. They start hidden. */
export function loadStrokes(board, strokes) {
  for (const stroke of strokes) {
    const pieces = piecesOf(stroke);
    stroke.order = Number(stroke.id);
    board.shapes[stroke.order] = {stroke, pieces, bounds: boundsAround(pieces)};
  }
}

/** Moves strokes that undo can no longer reach to the older tiers, in batches. */
function settle(board) {
  if (board.nextOrder - board.firstRecent <= 2 * MAX_STEPS) {
    return;
  }
  const settleBelow = board.nextOrder - MAX_STEPS;
  const pieces = board.shapes
    .slice(board.firstRecent, settleBelow)
    .flatMap(shape => shape.pieces.filter(piece => piece.isDry));
  board.firstRecent = settleBelow;
  forEachTier(board, tier => {
    const moved = pieces.filter(({stroke}) => stroke.tool === tier.tool);
    if (tier.isRecent) {
      moved.forEach(piece => invalidate(tier, piece));
    } else {
      stamp(tier, moved);
    }
  });
}

/** A new stroke above all the others. It shows as its pieces are laid. */
export function startStroke(board, fields) {
  const order = board.nextOrder++;
  const stroke = {id: String(order), order, ...fields};
  board.shapes[order] = {stroke, pieces: [], bounds: null, isKept: true};
  settle(board);
  return stroke;
}

export function setTip(board, piece) {
  board.tip.forEach(releasePiece);
  board.tip = [piece ?? []].flat();
}

export function layPiece(board, piece) {
  const shape = board.shapes[piece.stroke.order];
  shape.pieces.push(piece);
  shape.bounds = union(shape.bounds ?? piece.bounds, piece.bounds);
  board.wet.push(piece);
}

/** Takes back all that has been laid of a new stroke. */
export function wipeStroke(board, {order}) {
  const shape = board.shapes[order];
  setTip(board, null);
  setDry(board, shape, false);
  Object.assign(shape, {pieces: [], bounds: null});
}

/** Hands the oldest wet piece to the layers. */
export function dryPiece(board) {
  const piece = board.wet.shift();
  piece.isDry = true;
  forTiersOf(board, piece.stroke, tier => stamp(tier, [piece]));
}

/** The strokes that a swipe of {from, to, reach, frame} touches. */
export function strokesHitBy({shapes, leastWidth}, swipe) {
  const near = inflate(between(swipe.from, swipe.to), swipe.reach + leastWidth);
  const isTouched = piece =>
    isNear(piece, near) && isHit(piece, swipe, leastWidth);
  return shapes
    .filter(shape => isShown(shape) && isNear(shape, near))
    .filter(shape => shape.pieces.some(isTouched))
    .map(({stroke}) => stroke);
}

export function releaseBoard(board) {
  setTip(board, null);
  forEachTier(board, releaseTier);
  board.shapes.forEach(({pieces}) => pieces.forEach(releasePiece));
  releaseBrush(board.brush);
}
