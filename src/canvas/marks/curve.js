'worklet';

import {fromEdges, inflate} from '../geometry/rect';

// The one path builder. A stroke's curve passes through all its points, in a
// cubic span from each to the next. It is smooth at a point unless it turns
// sharply there, so a span is final once the point after it is known.
//
// Spans are grouped in pieces, which are drawn, cached and hit one at a time.
// That is why no work depends on how long a stroke is.

export const SPANS_PER_PIECE = 24;

// A quick loop of five samples turns by 72° at each; a tick or a box, by 90°.
const CORNER_COSINE = Math.cos((80 * Math.PI) / 180);

/** A dot has one span, of no length. */
export const spanCount = ({points}) => Math.max(points.length / 2 - 1, 1);

/** The unit direction and the length of the chord that leaves a point. */
function chordAt(points, index) {
  const dx = points[2 * index + 2] - points[2 * index];
  const dy = points[2 * index + 3] - points[2 * index + 1];
  const length = Math.sqrt(dx * dx + dy * dy);
  return length > 0 ? {x: dx / length, y: dy / length, length} : null;
}

/** The handle of a span where it meets another, or null at a corner or an end. */
function handleOf(own, other) {
  const cosine = other ? own.x * other.x + own.y * other.y : -1;
  if (cosine < CORNER_COSINE) {
    return null;
  }
  // Beside a short span, a long one bends less, so a twitch cannot bow it.
  const chord = Math.min(own.length, Math.sqrt(own.length * other.length));
  // Evenly spaced points of a circle then give that circle.
  const halfTurn = Math.sqrt((1 + cosine) / 2);
  const reach = chord / (3 * halfTurn * (1 + halfTurn));
  return {x: (own.x + other.x) * reach, y: (own.y + other.y) * reach};
}

/** The handle that makes a span an even arc, given the one at its other end. */
function mirror(handle, chord) {
  const along = handle ? 2 * (handle.x * chord.x + handle.y * chord.y) : 0;
  return {
    x: along * chord.x - (handle?.x ?? 0),
    y: along * chord.y - (handle?.y ?? 0),
  };
}

/** Adds the two control points and the end of a span to `curve`. */
function addSpan(curve, points, index, before, chord, after) {
  const x = points[2 * index];
  const y = points[2 * index + 1];
  if (!chord) {
    curve.push(x, y, x, y, x, y);
    return;
  }
  const leaving = handleOf(chord, before);
  const arriving = handleOf(chord, after);
  const out = leaving ?? mirror(arriving, chord);
  const back = arriving ?? mirror(leaving, chord);
  const endX = points[2 * index + 2];
  const endY = points[2 * index + 3];
  curve.push(x + out.x, y + out.y, endX - back.x, endY - back.y, endX, endY);
}

/** The rect around the x, y pairs of a list, from one offset up to another. */
export function hullOf(pairs, from, to) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let at = from; at < to; at += 2) {
    const x = pairs[at];
    const y = pairs[at + 1];
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  return fromEdges(left, top, right, bottom);
}

/** Where the next span of a curve starts that may come within `gap` of a rect, or -1. */
export function nextSpanNear(curve, from, {x, y, w, h}, gap) {
  const left = x - gap;
  const top = y - gap;
  const right = x + w + gap;
  const bottom = y + h + gap;
  // With no JIT, a call for each span would cost more than all these comparisons.
  for (let at = from; at < curve.length - 2; at += 6) {
    let a = curve[at];
    let b = curve[at + 2];
    let c = curve[at + 4];
    let d = curve[at + 6];
    if (
      (a >= left || b >= left || c >= left || d >= left) &&
      (a <= right || b <= right || c <= right || d <= right)
    ) {
      a = curve[at + 1];
      b = curve[at + 3];
      c = curve[at + 5];
      d = curve[at + 7];
      if (
        (a >= top || b >= top || c >= top || d >= top) &&
        (a <= bottom || b <= bottom || c <= bottom || d <= bottom)
      ) {
        return at;
      }
    }
  }
  return -1;
}

/** Spans `first` up to `end`. `curve` is a start, then six numbers a span. */
export function pieceOf(stroke, first, end) {
  const {points} = stroke;
  const curve = points.slice(2 * first, 2 * first + 2);
  let before = chordAt(points, first - 1);
  let chord = chordAt(points, first);
  for (let index = first; index < end; index++) {
    const after = chordAt(points, index + 1);
    addSpan(curve, points, index, before, chord, after);
    before = chord;
    chord = after;
  }
  const bounds = inflate(hullOf(curve, 0, curve.length), stroke.width / 2);
  return {mark: stroke, curve, bounds};
}

export function piecesOf(stroke) {
  const count = spanCount(stroke);
  const pieces = [];
  for (let first = 0; first < count; first += SPANS_PER_PIECE) {
    pieces.push(
      pieceOf(stroke, first, Math.min(first + SPANS_PER_PIECE, count)),
    );
  }
  return pieces;
}
