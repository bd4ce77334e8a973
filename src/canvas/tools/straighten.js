'worklet';

import {distance} from '../geometry/rect';

// Shorter than this, a straight stroke is part of a letter.
const LEAST_LENGTH_PX = 40;
// A thumb sweeps an arc. Both are shares of the distance between the ends.
const MOST_BOW = 0.08;
const MOST_DETOUR = 0.08;
const SNAP_SLOPE = Math.tan((5 * Math.PI) / 180);

const pointAt = (points, at) => ({x: points[at], y: points[at + 1]});

/** A quick first test of a trace, whose own length includes its tremor. */
export function mayBeLine({points, along, px}) {
  const span = distance(pointAt(points, 0), pointAt(points, points.length - 2));
  return span >= LEAST_LENGTH_PX * px && along[along.length - 1] < 2 * span;
}

/** Whether x, y pairs were meant as a line. */
export function isNearlyStraight(points) {
  const start = pointAt(points, 0);
  const end = pointAt(points, points.length - 2);
  const span = distance(start, end);
  let length = 0;
  let bow = 0;
  for (let at = 2; at < points.length; at += 2) {
    const {x, y} = pointAt(points, at);
    const cross =
      (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
    length += distance(pointAt(points, at - 2), {x, y});
    bow = Math.max(bow, Math.abs(cross) / span);
  }
  return bow <= MOST_BOW * span && length <= (1 + MOST_DETOUR) * span;
}

/** The points of a line, made level or upright if it nearly is. */
export function straightLine(start, end) {
  const across = Math.abs(end.x - start.x);
  const down = Math.abs(end.y - start.y);
  return [
    start.x,
    start.y,
    across <= down * SNAP_SLOPE ? start.x : end.x,
    down <= across * SNAP_SLOPE ? start.y : end.y,
  ];
}
