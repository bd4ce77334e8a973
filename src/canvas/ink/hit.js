'worklet';

import {between, clamp, distance, inflate, overlaps} from '../rect';
import {spanAt} from './curve';

// Straight steps per span: within 0.1% of the span's length of its curve.
const STEPS = 16;

function pointOn(span, t) {
  const u = 1 - t;
  return {
    x: u * u * span[0] + 2 * u * t * span[2] + t * t * span[4],
    y: u * u * span[1] + 2 * u * t * span[3] + t * t * span[5],
  };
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
 * of a piece's ink. Ink outside `frame` is hidden, and so is never hit.
 */
export function isHit({stroke, first, end}, {from, to, reach, frame}) {
  const radius = stroke.width / 2;
  for (let index = first; index < end; index++) {
    const span = spanAt(stroke, index);
    const control = {x: span[2], y: span[3]};
    let a = pointOn(span, 0);
    const extent = Math.max(
      distance(control, a),
      distance(control, pointOn(span, 1)),
    );
    if (gapToSegment(control, from, to) > extent + radius + reach) {
      continue;
    }
    for (let step = 1; step <= STEPS; step++) {
      const b = pointOn(span, step / STEPS);
      if (
        gapBetweenSegments(a, b, from, to) <= radius + reach &&
        overlaps(inflate(between(a, b), radius), frame)
      ) {
        return true;
      }
      a = b;
    }
  }
  return false;
}
