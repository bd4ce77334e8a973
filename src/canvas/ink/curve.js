'worklet';

import {fromEdges, inflate, union} from '../rect';

// A stroke has one span per point: a quadratic curve that the point steers,
// between the middles of the two segments that meet there. So a span is final
// once the next point is known, and the ends lie on the first and last points.
//
// Spans are grouped in pieces, which are drawn, cached and hit one at a time.
// That is why no work depends on how long a stroke is.

export const SPANS_PER_PIECE = 24;

export const pointCount = stroke => stroke.points.length / 2;

/** The [x0, y0, controlX, controlY, x1, y1] of a stroke's span. */
export function spanAt({points}, index) {
  const at = index * 2;
  const before = Math.max(at - 2, 0);
  const after = Math.min(at + 2, points.length - 2);
  const x = points[at];
  const y = points[at + 1];
  return [
    (points[before] + x) / 2,
    (points[before + 1] + y) / 2,
    x,
    y,
    (points[after] + x) / 2,
    (points[after + 1] + y) / 2,
  ];
}

export function pieceFrom(stroke, first) {
  const end = Math.min(first + SPANS_PER_PIECE, pointCount(stroke));
  let [left, top] = spanAt(stroke, first);
  let [right, bottom] = [left, top];
  for (let index = first; index < end; index++) {
    const span = spanAt(stroke, index);
    left = Math.min(left, span[2], span[4]);
    right = Math.max(right, span[2], span[4]);
    top = Math.min(top, span[3], span[5]);
    bottom = Math.max(bottom, span[3], span[5]);
  }
  const bounds = inflate(fromEdges(left, top, right, bottom), stroke.width / 2);
  return {stroke, first, end, bounds, path: null};
}

export function piecesOf(stroke) {
  const pieces = [];
  for (let first = 0; first < pointCount(stroke); first += SPANS_PER_PIECE) {
    pieces.push(pieceFrom(stroke, first));
  }
  return pieces;
}

/** A rect that holds all of a stroke's ink. */
export const boundsOf = stroke =>
  piecesOf(stroke)
    .map(({bounds}) => bounds)
    .reduce(union);
