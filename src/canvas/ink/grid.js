'worklet';

import {clamp, overlaps} from '../rect';

// Finds the pieces near a place without visiting the others.

const CELLS_PER_SIDE = 32;

export const createGrid = bounds => ({
  bounds,
  cells: Array.from({length: CELLS_PER_SIDE ** 2}, () => null),
});

const cellAt = (position, length) =>
  clamp(
    Math.floor((position / length) * CELLS_PER_SIDE),
    0,
    CELLS_PER_SIDE - 1,
  );

function forEachCell({bounds}, {x, y, w, h}, visit) {
  const [left, right] = [cellAt(x, bounds.w), cellAt(x + w, bounds.w)];
  const bottom = cellAt(y + h, bounds.h);
  for (let row = cellAt(y, bounds.h); row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      visit(row * CELLS_PER_SIDE + column);
    }
  }
}

export function addToGrid(grid, piece) {
  forEachCell(grid, piece.bounds, cell => {
    grid.cells[cell] = (grid.cells[cell] ?? new Set()).add(piece);
  });
}

export function removeFromGrid(grid, piece) {
  forEachCell(grid, piece.bounds, cell => grid.cells[cell].delete(piece));
}

/** The pieces whose bounds overlap `rect`, from the bottom of the stack up. */
export function piecesIn(grid, rect) {
  const found = new Set();
  forEachCell(grid, rect, cell =>
    grid.cells[cell]?.forEach(piece => {
      if (overlaps(piece.bounds, rect)) {
        found.add(piece);
      }
    }),
  );
  return Array.from(found).sort(
    (a, b) => a.stroke.order - b.stroke.order || a.first - b.first,
  );
}
