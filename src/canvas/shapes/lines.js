'worklet';

import {distance} from '../geometry/rect';
import {bendBetween, endOf, isStraight, spanOf} from './legs';
import {
  axesAt,
  bendAt,
  DEGREE,
  directionOf,
  LEVEL_WITHIN,
  levelled,
  levelledAngle,
  meanOf,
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
    ? {kind: 'line', corners: [path[0], levelled(path[0], endOf(path))]}
    : null;
}

/** The axes along a leg's middle, which its rounded ends do not tilt. */
function axesOf(leg) {
  const skipped = Math.floor(leg.length / 8);
  const middle = leg.slice(skipped, leg.length - skipped);
  const half = Math.ceil(middle.length / 2);
  const angle = directionOf(
    meanOf(middle.slice(0, half)),
    meanOf(middle.slice(-half)),
  );
  const within = Math.max(LEVEL_WITHIN, LEVEL_WITHIN_PX / spanOf(leg));
  return axesAt(meanOf(middle), levelledAngle(angle, within));
}

const nearestOn = (axes, point) =>
  axes.fromLocal({x: axes.toLocal(point).x, y: 0});

function crossingOf(axes, other) {
  const offsetAt = x => other.toLocal(axes.fromLocal({x, y: 0})).y;
  return axes.fromLocal({x: offsetAt(0) / (offsetAt(0) - offsetAt(1)), y: 0});
}

/** Whether a leg only cuts across the corner of two longer ones. */
const isRounding = (before, leg, after) =>
  spanOf(leg) < Math.min(spanOf(before), spanOf(after)) &&
  bendBetween(before, leg) * bendBetween(leg, after) > 0 &&
  distance(crossingOf(axesOf(before), axesOf(after)), meanOf(leg)) <=
    MOST_ROUNDING_PX;

/** The bend from one side to the next, or Infinity if they meet in no corner. */
function cornerBend(side, next) {
  const shorter = Math.min(spanOf(side), spanOf(next));
  const reach = Math.max(CORNER_REACH_PX, CORNER_REACH_SHARE * shorter);
  const corner = meanOf([endOf(side), next[0]]);
  const isClear = point => distance(point, corner) >= reach;
  const before = side.filter(isClear).pop() ?? side[0];
  const after = next.find(isClear) ?? endOf(next);
  const bend = Math.abs(bendAt(side[0], corner, endOf(next)));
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
  const sides = legs.filter(
    (leg, at) =>
      !(
        legs[at - 1] &&
        legs[at + 1] &&
        isRounding(legs[at - 1], leg, legs[at + 1])
      ),
  );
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
  const ends = [
    nearestOn(axes[0], path[0]),
    nearestOn(endOf(axes), endOf(path)),
  ];
  // Ends that nearly meet, as a triangle's do, make one more corner.
  const meeting = crossingOf(axes[0], endOf(axes));
  const isClosed = ends.every(end => distance(end, meeting) <= CORNER_REACH_PX);
  const [start, end] = isClosed ? [meeting, meeting] : ends;
  return {kind: 'polyline', corners: [start, ...inner, end]};
}
