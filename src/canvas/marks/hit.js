'worklet';

import {overlaps} from '../geometry/rect';
import {hullOf, nextSpanNear} from './curve';

// Whether the eraser touches a curve. One swipe may test thousands of spans in a
// frame, so this works on bare numbers.

// Straight steps per span: within 0.2% of the span's length of its curve.
const MOST_STEPS = 12;
// A step this short, as a share of the eraser's reach, is as good as straight.
const LEAST_STEP = 0.25;

/** One coordinate of the cubic whose four are at `at`, `at + 2` and so on. */
function cubicAt(curve, at, t) {
  const u = 1 - t;
  return (
    u * u * u * curve[at] +
    3 * u * t * (u * curve[at + 2] + t * curve[at + 4]) +
    t * t * t * curve[at + 6]
  );
}

/** The furthest that such a cubic can stray from its chord. */
const bendOf = (curve, at) =>
  0.75 *
  Math.max(
    Math.abs(curve[at] - 2 * curve[at + 2] + curve[at + 4]),
    Math.abs(curve[at + 2] - 2 * curve[at + 4] + curve[at + 6]),
  );

/** Whether, on one axis, the range from a to b is within `gap` of c to d. */
const isWithin = (a, b, c, d, gap) =>
  Math.min(a, b) - gap <= Math.max(c, d) &&
  Math.min(c, d) <= Math.max(a, b) + gap;

/** From the point x, y to the segment from the origin to dx, dy. */
function squaredGap(x, y, dx, dy) {
  const along = (x * dx + y * dy) / (dx * dx + dy * dy || 1);
  const t = Math.min(Math.max(along, 0), 1);
  return (x - dx * t) ** 2 + (y - dy * t) ** 2;
}

/** Whether the segment from a to b comes within `gap` of a swipe's. */
function passesNear(ax, ay, bx, by, {from, to}, gap) {
  const dx = bx - ax;
  const dy = by - ay;
  const sx = to.x - from.x;
  const sy = to.y - from.y;
  const x = from.x - ax;
  const y = from.y - ay;
  // How far along each of the two their lines cross.
  const own = (x * sy - y * sx) / (dx * sy - dy * sx);
  const swiped = (x * dy - y * dx) / (dx * sy - dy * sx);
  return (
    (own > 0 && own < 1 && swiped > 0 && swiped < 1) ||
    squaredGap(x, y, dx, dy) <= gap * gap ||
    squaredGap(x + sx, y + sy, dx, dy) <= gap * gap ||
    squaredGap(-x, -y, sx, sy) <= gap * gap ||
    squaredGap(dx - x, dy - y, sx, sy) <= gap * gap
  );
}

const reachesInto = (ax, ay, bx, by, {x, y, w, h}, gap) =>
  isWithin(ax, bx, x, x + w, gap) && isWithin(ay, by, y, y + h, gap);

/** Ink outside the swipe's `frame` or its own clip is hidden, and never hit. */
function isSpanHit({mark, curve}, at, swipe, radius) {
  const {reach, frame} = swipe;
  const gap = radius + reach;
  let ax = curve[at];
  let ay = curve[at + 1];
  const bulge = Math.hypot(bendOf(curve, at), bendOf(curve, at + 1));
  if (!passesNear(ax, ay, curve[at + 6], curve[at + 7], swipe, gap + bulge)) {
    return false;
  }
  const {w, h} = hullOf(curve, at, at + 8);
  const size = Math.max(w, h) / reach;
  const steps = Math.min(Math.floor(size / LEAST_STEP) + 1, MOST_STEPS);
  for (let step = 1; step <= steps; step++) {
    const bx = cubicAt(curve, at, step / steps);
    const by = cubicAt(curve, at + 1, step / steps);
    if (
      passesNear(ax, ay, bx, by, swipe, gap) &&
      reachesInto(ax, ay, bx, by, frame, radius) &&
      reachesInto(ax, ay, bx, by, mark.clip ?? frame, radius)
    ) {
      return true;
    }
    ax = bx;
    ay = by;
  }
  return false;
}

/** Whether a swipe comes within its reach of the edge of a piece's ink. */
export function isHit(piece, swipe, leastWidth) {
  const {box, reach, frame} = swipe;
  const {mark, curve} = piece;
  const radius = Math.max(mark.width, leastWidth) / 2;
  let at = nextSpanNear(curve, 0, box, radius + reach);
  while (at >= 0 && !isSpanHit(piece, at, swipe, radius)) {
    at = nextSpanNear(curve, at + 6, box, radius + reach);
  }
  return at >= 0 && overlaps(frame, mark.clip ?? frame);
}
