'worklet';

import {distance} from '../geometry/rect';
import {
  axesAt,
  bendAt,
  DEGREE,
  directionOf,
  isStraight,
  levelled,
  levelledAngle,
  nearestOn,
  spanOf,
} from './path';

// Past any of these, a line with corners is a scribble.
const MOST_LEGS = 6;
const MOST_BEND = 150 * DEGREE;
const MOST_BEND_IN_ALL = 400 * DEGREE;
// How far inside a corner a finger may pass as it rounds it.
const MOST_ROUNDING_PX = 14;
// A corner makes most of its bend within this reach. A curve spreads it out.
const CORNER_REACH_PX = 16;
const CORNER_REACH_SHARE = 0.2;
const LEAST_SHARE_OF_BEND = 0.68;
// A slighter bend between shorter sides may as well be part of a wave.
const CLEAR_BEND = 65 * DEGREE;
const CLEAR_SIDES_PX = 120;
// A short leg whose ends are this near level is, whatever its angle.
const LEVEL_WITHIN_PX = 4;

export function fitLine(path, legs) {
  return legs.length === 1 && isStraight(path)
    ? {kind: 'line', corners: [path[0], levelled(path[0], path.at(-1))]}
    : null;
}

const meanOf = points => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

/** The axes along a leg's middle, which its rounded ends do not tilt. */
function axesOf(leg) {
  const skipped = Math.floor(leg.length / 8);
  const middle = leg.slice(skipped, leg.length - skipped);
  const half = Math.ceil(middle.length / 2);
  const [from, to] = [middle.slice(0, half), middle.slice(-half)].map(meanOf);
  const within = LEVEL_WITHIN_PX / spanOf(leg);
  return axesAt(meanOf(middle), levelledAngle(directionOf(from, to), within));
}

function crossingOf(axes, other) {
  const offsetAt = x => other.toLocal(axes.fromLocal({x, y: 0})).y;
  return axes.fromLocal({x: offsetAt(0) / (offsetAt(0) - offsetAt(1)), y: 0});
}

/** Whether a leg only cuts across the corner of two longer ones. */
function isRounding(leg, at, legs) {
  const [before, after] = [legs[at - 1], legs[at + 1]];
  if (!before || !after) {
    return false;
  }
  const into = bendAt(before[0], leg[0], after[0]);
  const outOf = bendAt(leg[0], after[0], after.at(-1));
  return (
    into * outOf > 0 &&
    Math.abs(into + outOf) < Math.PI &&
    spanOf(leg) < Math.min(spanOf(before), spanOf(after)) &&
    distance(crossingOf(axesOf(before), axesOf(after)), meanOf(leg)) <=
      MOST_ROUNDING_PX
  );
}

/** The bend from one side to the next, or Infinity if they meet in no corner. */
function cornerBend(side, next) {
  const shorter = Math.min(spanOf(side), spanOf(next));
  const reach = Math.max(CORNER_REACH_PX, CORNER_REACH_SHARE * shorter);
  const corner = meanOf([side.at(-1), next[0]]);
  const isClear = point => distance(point, corner) >= reach;
  const before = side.filter(isClear).pop() ?? side[0];
  const after = next.find(isClear) ?? next.at(-1);
  const bend = Math.abs(bendAt(side[0], corner, next.at(-1)));
  const isCorner =
    Math.abs(bendAt(before, corner, after)) >= LEAST_SHARE_OF_BEND * bend &&
    (bend >= CLEAR_BEND || spanOf(side) + spanOf(next) >= CLEAR_SIDES_PX);
  return isCorner ? bend : Infinity;
}

/** A line with corners. */
export function fitPolyline(path, legs) {
  if (legs.length < 2 || legs.length >= 2 * MOST_LEGS) {
    return null;
  }
  const sides = legs.filter((leg, at) => !isRounding(leg, at, legs));
  const bends = sides.slice(1).map((next, at) => cornerBend(sides[at], next));
  if (
    sides.length > MOST_LEGS ||
    !sides.every(isStraight) ||
    Math.max(...bends) > MOST_BEND ||
    bends.reduce((sum, bend) => sum + bend) > MOST_BEND_IN_ALL
  ) {
    return null;
  }
  const axes = sides.map(axesOf);
  const inner = axes.slice(1).map((next, at) => crossingOf(axes[at], next));
  const [first, last] = [axes[0], axes.at(-1)];
  const ends = [nearestOn(first, path[0]), nearestOn(last, path.at(-1))];
  // Ends that nearly meet, as a triangle's do, make one more corner.
  const meeting = crossingOf(first, last);
  const isClosed = ends.every(end => distance(end, meeting) <= CORNER_REACH_PX);
  const [start, end] = isClosed ? [meeting, meeting] : ends;
  return {kind: 'polyline', corners: [start, ...inner, end]};
}
