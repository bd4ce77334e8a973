'worklet';

import {MAX_STEPS} from '../history';
import {between, inflate} from '../rect';
import {piecesOf} from './curve';
import {addToGrid, createGrid, piecesIn, removeFromGrid} from './grid';
import {isHit} from './hit';
import {makeInkPaint, releasePiece} from './paint';
import {invalidate, stamp} from './tiles';

// The UI thread's copy of the ink. It is kept in tiers, so that undo repaints
// only recent strokes, and a moving finger only the piece that it is drawing.

const SETTLED = 0;
const RECENT = 1;
const WET = 2;

export const createBoard = (bounds, nextOrder) => ({
  piecesById: new Map(),
  grids: [SETTLED, RECENT, WET].map(() => createGrid(bounds)),
  wetPiece: null,
  /** Cached pixels by name, each with a set of tiles per tier: see layers.js. */
  layers: new Map(),
  paint: makeInkPaint(),
  nextOrder,
  firstRecent: Math.max(0, nextOrder - MAX_STEPS),
});

const tierOf = (board, stroke) =>
  stroke.order < board.firstRecent ? SETTLED : RECENT;

function place(board, piece, tier, repaint) {
  addToGrid(board.grids[tier], piece);
  board.layers.forEach(layer => repaint(layer.tiers[tier], piece, board.paint));
}

function lift(board, piece, tier) {
  removeFromGrid(board.grids[tier], piece);
  board.layers.forEach(layer => invalidate(layer.tiers[tier], piece));
}

/** Moves strokes that undo can no longer reach down a tier, in batches. */
function settle(board) {
  if (board.nextOrder - board.firstRecent <= 2 * MAX_STEPS) {
    return;
  }
  const settleBelow = board.nextOrder - MAX_STEPS;
  for (; board.firstRecent < settleBelow; board.firstRecent++) {
    for (const piece of board.piecesById.get(String(board.firstRecent)) ?? []) {
      lift(board, piece, RECENT);
      place(board, piece, SETTLED, stamp);
    }
  }
}

/** A new stroke above all the others. It shows as its pieces are laid. */
export function startStroke(board, {color, width}) {
  const order = board.nextOrder++;
  settle(board);
  const stroke = {
    id: String(order),
    order,
    tool: 'pen',
    color,
    width,
    points: [],
  };
  board.piecesById.set(stroke.id, []);
  return stroke;
}

/** Shows the unfinished piece. It differs from the last one only in `tip`. */
export function setWetPiece(board, piece, tip) {
  if (board.wetPiece) {
    removeFromGrid(board.grids[WET], board.wetPiece);
    releasePiece(board.wetPiece);
  }
  board.wetPiece = piece;
  addToGrid(board.grids[WET], piece);
  board.layers.forEach(layer => invalidate(layer.tiers[WET], tip));
}

export function dropWetPiece(board) {
  if (board.wetPiece) {
    lift(board, board.wetPiece, WET);
    releasePiece(board.wetPiece);
    board.wetPiece = null;
  }
}

export function layPiece(board, piece) {
  dropWetPiece(board);
  board.piecesById.get(piece.stroke.id).push(piece);
  place(board, piece, RECENT, stamp);
}

/** Puts finished strokes in their places in the stack. */
export function addStrokes(board, strokes) {
  for (const stroke of strokes.filter(({id}) => !board.piecesById.has(id))) {
    const pieces = piecesOf(stroke);
    board.piecesById.set(stroke.id, pieces);
    pieces.forEach(piece =>
      place(board, piece, tierOf(board, stroke), invalidate),
    );
  }
}

export function removeStrokes(board, ids) {
  for (const id of ids) {
    for (const piece of board.piecesById.get(id) ?? []) {
      lift(board, piece, tierOf(board, piece.stroke));
      releasePiece(piece);
    }
    board.piecesById.delete(id);
  }
}

/** The strokes that a swipe of {from, to, reach, frame} touches. */
export function strokesHitBy(board, swipe) {
  const swept = inflate(between(swipe.from, swipe.to), swipe.reach);
  const hit = board.grids
    .flatMap(grid => piecesIn(grid, swept))
    .filter(piece => isHit(piece, swipe));
  return Array.from(new Set(hit.map(piece => piece.stroke)));
}

export function releaseBoard(board) {
  dropWetPiece(board);
  board.piecesById.forEach(pieces => pieces.forEach(releasePiece));
  board.paint.dispose();
}
