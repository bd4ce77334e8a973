'worklet';

import {
  between,
  clamp,
  distance,
  inflate,
  intersection,
  overlaps,
} from '../geometry/rect';
import {hullOf} from './curve';

// Straight steps per span: within 0.2% of the span's length of its curve.
const STEPS = 12;

/** A point of the span whose eight numbers start at `at`. */
function pointOn(curve, at, t) {
  const u = 1 - t;
  const blend = from =>
    u * u * u * curve[from] +
    3 * u * t * (u * curve[from + 2] + t * curve[from + 4]) +
    t * t * t * curve[from + 6];
  return {x: blend(at), y: blend(at + 1)};
}

function gapToSegment(point, a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const t = clamp(along, 0, 1);
  return distance(point, {x: a.x + dx * t, y: a.y + dy * t});
}

const sideOf = (point, a, b) =>
  (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);

function gapBetweenSegments(a, b, c, d) {
  if (
    sideOf(a, c, d) * sideOf(b, c, d) < 0 &&
    sideOf(c, a, b) * sideOf(d, a, b) < 0
  ) {
    return 0;
  }
  return Math.min(
    gapToSegment(a, c, d),
    gapToSegment(b, c, d),
    gapToSegment(c, a, b),
    gapToSegment(d, a, b),
  );
}

/**
 * Whether a swipe from one point to another comes within `reach` of the edge
 * of a piece's ink. Ink outside `frame` or its own clip is hidden, and never hit.
 */
export function isHit({stroke, curve}, {from, to, reach, frame}, leastWidth) {
  const radius = Math.max(stroke.width, leastWidth) / 2;
  const swept = inflate(between(from, to), radius + reach);
  const shown = intersection(frame, stroke.clip ?? frame);
  if (shown.w <= 0 || shown.h <= 0) {
    return false;
  }
  for (let at = 0; at < curve.length - 2; at += 6) {
    if (!overlaps(hullOf(curve, at, at + 8), swept)) {
      continue;
    }
    let a = pointOn(curve, at, 0);
    for (let step = 1; step <= STEPS; step++) {
      const b = pointOn(curve, at, step / STEPS);
      if (
        gapBetweenSegments(a, b, from, to) <= radius + reach &&
        overlaps(inflate(between(a, b), radius), shown)
      ) {
        return true;
      }
      a = b;
    }
  }
  return false;
}
