'worklet';

import {distance} from '../geometry/rect';
import {axesAt, directionOf, levelledAngle} from './path';

// A loop is the part of a path that goes once around. A box and an ellipse are
// each given the centre and the spread of the area within it.

// Either end may overshoot by this share of the path.
const MOST_OVERSHOOT = 0.25;
// Trying this many points at each end finds where they meet nearly enough.
const TRIES = 12;
// Each px left out counts as this much gap, or a thin loop would close sideways.
const TRIM_COST = 0.4;
// An ellipse whose axes differ by less than this share was meant as a circle.
const ROUND_WITHIN = 0.1;
const ELLIPSE_SPANS = 72;
// A side's direction is taken over this many steps, which evens out tremor.
const SIDE_STEPS = 6;

/** The `loop` between the places where a path's ends come nearest, and those `ends`. */
export function loopOf(path) {
  const reach = path.length * MOST_OVERSHOOT;
  const stride = Math.ceil(reach / TRIES);
  const cost = TRIM_COST * distance(path[0], path[1]);
  let best = {gap: Infinity};
  for (let first = 0; first < reach; first += stride) {
    for (let skipped = 0; skipped < reach; skipped += stride) {
      const last = path.length - 1 - skipped;
      const gap = distance(path[first], path[last]) + cost * (first + skipped);
      best = gap < best.gap ? {gap, first, last} : best;
    }
  }
  const {first, last} = best;
  const ends = [...path.slice(0, first), ...path.slice(last + 1)];
  return {loop: path.slice(first, last + 1), ends};
}

/** The centre of the area within a loop, and its variances `xx`, `yy` and `xy`. */
export function momentsOf(loop) {
  const sums = {area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0};
  let a = loop.at(-1);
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

/** The angle that most of a loop runs along or across. */
function angleOfSides(loop) {
  let cos = 0;
  let sin = 0;
  for (let at = SIDE_STEPS; at < loop.length; at += 2) {
    const angle = 4 * directionOf(loop[at - SIDE_STEPS], loop[at]);
    cos += Math.cos(angle);
    sin += Math.sin(angle);
  }
  return Math.atan2(sin, cos) / 4;
}

/** The area's standard deviations along and across `angle`, and its axes there. */
function spreadAt({centre, xx, yy, xy}, angle) {
  const skew = ((xx - yy) / 2) * Math.cos(2 * angle) + xy * Math.sin(2 * angle);
  return {
    along: Math.sqrt((xx + yy) / 2 + skew),
    across: Math.sqrt((xx + yy) / 2 - skew),
    // A stroke is measured as it was drawn, and its shape is placed level.
    toLocal: axesAt(centre, angle).toLocal,
    place: axesAt(centre, levelledAngle(angle)).fromLocal,
  };
}

export function boxOf(loop, moments) {
  const angle = angleOfSides(loop);
  const {along, across, toLocal, place} = spreadAt(moments, angle);
  const [x, y] = [Math.sqrt(3) * along, Math.sqrt(3) * across];
  const corner = (right, down) => place({x: right, y: down});
  const corners = [corner(-x, -y), corner(x, -y), corner(x, y), corner(-x, y)];
  corners.push(corners[0]);
  const offsetOf = point => {
    const local = toLocal(point);
    return Math.max(Math.abs(local.x) - x, Math.abs(local.y) - y);
  };
  const [radius, side] = [Math.sqrt(x * y), 2 * Math.min(x, y)];
  return {kind: 'box', corners, radius, side, angle, offsetOf};
}

export function ellipseOf(moments) {
  const angle = Math.atan2(2 * moments.xy, moments.xx - moments.yy) / 2;
  const {along, across, toLocal, place} = spreadAt(moments, angle);
  const [long, short] = [2 * along, 2 * across];
  const radius = Math.sqrt(long * short);
  const isRound = short >= (1 - ROUND_WITHIN) * long;
  const [w, h] = isRound ? [radius, radius] : [long, short];
  const curve = Array.from({length: ELLIPSE_SPANS + 1}, (_, at) => {
    const around = (2 * Math.PI * (at % ELLIPSE_SPANS)) / ELLIPSE_SPANS;
    return place({x: w * Math.sin(around), y: h * Math.cos(around)});
  });
  const offsetOf = point => {
    const {x, y} = toLocal(point);
    const reach = Math.hypot(x / long, y / short);
    const slope = Math.hypot(x / (long * long), y / (short * short)) / reach;
    return (reach - 1) / slope;
  };
  return {kind: 'ellipse', curve, radius, offsetOf};
}
