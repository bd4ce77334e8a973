'worklet';

import {distance} from '../geometry/rect';
import {endOf} from './legs';

// Either end may overshoot by this share of the path.
const MOST_OVERSHOOT = 0.25;
// Trying this many points at each end finds where they meet nearly enough.
const TRIES = 20;

/** The part of a path between the places where its two ends come nearest. */
export function loopOf(path) {
  const reach = path.length * MOST_OVERSHOOT;
  const stride = Math.ceil(reach / TRIES);
  let best = {gap: Infinity};
  for (let first = 0; first < reach; first += stride) {
    for (let skipped = 0; skipped < reach; skipped += stride) {
      const last = path.length - 1 - skipped;
      const gap = distance(path[first], path[last]);
      best = gap < best.gap ? {gap, first, last} : best;
    }
  }
  return path.slice(best.first, best.last + 1);
}

/** The centre of the area within a loop, and its variances `xx`, `yy` and `xy`. */
export function momentsOf(loop) {
  const sums = {area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0};
  let a = endOf(loop);
  for (const b of loop) {
    const cross = a.x * b.y - b.x * a.y;
    sums.area += cross / 2;
    sums.x += (cross * (a.x + b.x)) / 6;
    sums.y += (cross * (a.y + b.y)) / 6;
    sums.xx += (cross * (a.x * a.x + a.x * b.x + b.x * b.x)) / 12;
    sums.yy += (cross * (a.y * a.y + a.y * b.y + b.y * b.y)) / 12;
    sums.xy += (cross * (a.x * (2 * a.y + b.y) + b.x * (a.y + 2 * b.y))) / 24;
    a = b;
  }
  const x = sums.x / sums.area;
  const y = sums.y / sums.area;
  return {
    centre: {x, y},
    xx: sums.xx / sums.area - x * x,
    yy: sums.yy / sums.area - y * y,
    xy: sums.xy / sums.area - x * y,
  };
}

/** The standard deviation of that area along `angle`. */
export function spreadAlong({xx, yy, xy}, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return Math.sqrt(xx * cos * cos + 2 * xy * cos * sin + yy * sin * sin);
}
