'worklet';

import {clamp, distance} from '../geometry/rect';

// A path is a stroke as evenly spaced {x, y} points, in screen px. A leg is the
// part of a path from one corner to the next.

export const DEGREE = Math.PI / 180;
const LEVEL_WITHIN = 5 * DEGREE;
// A path that keeps this near a line only wobbles.
const WOBBLE_PX = 2;
// The arc that a thumb sweeps for a line bends by less.
const LEAST_BEND = 27 * DEGREE;
// A shorter one is the hook of a landing finger. One drawn 10 px long is safe.
const LEAST_LEG_PX = 7;
// Both are shares of the distance between a leg's ends.
const MOST_BOW = 0.08;
const MOST_DETOUR = 0.08;

export const directionOf = (from, to) =>
  Math.atan2(to.y - from.y, to.x - from.x);

/** How far a line turns at `corner`: positive is clockwise on the screen. */
export function bendAt(before, corner, after) {
  const change = directionOf(corner, after) - directionOf(before, corner);
  return change - 2 * Math.PI * Math.round(change / (2 * Math.PI));
}

export function lengthOf(path) {
  let length = 0;
  for (let at = 1; at < path.length; at++) {
    length += distance(path[at - 1], path[at]);
  }
  return length;
}

/** Converts to and from axes that start at `origin`, with x along `angle`. */
export function axesAt(origin, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    toLocal: ({x, y}) => ({
      x: (x - origin.x) * cos + (y - origin.y) * sin,
      y: (y - origin.y) * cos - (x - origin.x) * sin,
    }),
    fromLocal: ({x, y}) => ({
      x: origin.x + x * cos - y * sin,
      y: origin.y + x * sin + y * cos,
    }),
  };
}

export const nearestOn = (axes, point) =>
  axes.fromLocal({x: axes.toLocal(point).x, y: 0});

/** `angle`, made level or upright if it nearly is, or is `within` that of either. */
export function levelledAngle(angle, within = 0) {
  const nearest = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  const off = Math.abs(angle - nearest);
  return off <= Math.max(LEVEL_WITHIN, within) ? nearest : angle;
}

/** The end of a line, moved to make the line level or upright if it nearly is. */
export const levelled = (start, end) =>
  nearestOn(axesAt(start, levelledAngle(directionOf(start, end))), end);

export const spanOf = leg => distance(leg[0], leg.at(-1));

/** The point between two of a path's that is farthest from their chord. */
function farthestBetween(path, first, last) {
  const start = path[first];
  const dx = path[last].x - start.x;
  const dy = path[last].y - start.y;
  const chordSquared = dx * dx + dy * dy || 1;
  let index = first;
  let mostSquared = 0;
  for (let at = first + 1; at < last; at++) {
    const x = path[at].x - start.x;
    const y = path[at].y - start.y;
    const share = clamp((x * dx + y * dy) / chordSquared, 0, 1);
    const squared = (x - share * dx) ** 2 + (y - share * dy) ** 2;
    if (squared > mostSquared) {
      index = at;
      mostSquared = squared;
    }
  }
  return {index, offset: Math.sqrt(mostSquared)};
}

/** The indexes after `first` that outline a path (Douglas and Peucker). */
function simplify(path, first, last) {
  const {index, offset} = farthestBetween(path, first, last);
  return offset > WOBBLE_PX
    ? simplify(path, first, index).concat(simplify(path, index, last))
    : [last];
}

/** Under 1 if the bend is too slight for a corner, or a leg beside it too short. */
function strengthOf(before, corner, after) {
  const bend = Math.abs(bendAt(before, corner, after));
  const shorter = Math.min(distance(before, corner), distance(corner, after));
  const sideways = shorter * Math.sin(Math.min(bend, Math.PI / 2));
  return Math.min(bend / LEAST_BEND, sideways / LEAST_LEG_PX);
}

export function legsOf(path) {
  const ends = [0, ...simplify(path, 0, path.length - 1)];
  const strengthAt = at =>
    at > 0 && at < ends.length - 1
      ? strengthOf(path[ends[at - 1]], path[ends[at]], path[ends[at + 1]])
      : Infinity;
  const strengths = ends.map((_, at) => strengthAt(at));
  for (;;) {
    const weakest = strengths.indexOf(Math.min(...strengths));
    if (strengths[weakest] >= 1) {
      return ends.slice(1).map((end, at) => path.slice(ends[at], end + 1));
    }
    ends.splice(weakest, 1);
    strengths.splice(weakest, 1);
    strengths[weakest - 1] = strengthAt(weakest - 1);
    strengths[weakest] = strengthAt(weakest);
  }
}

export const bowOf = leg => farthestBetween(leg, 0, leg.length - 1).offset;

export function isStraight(leg) {
  const span = spanOf(leg);
  return (
    bowOf(leg) <= MOST_BOW * span + WOBBLE_PX &&
    lengthOf(leg) <= (1 + MOST_DETOUR) * span + WOBBLE_PX
  );
}
