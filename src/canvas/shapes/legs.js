'worklet';

import {clamp, distance} from '../geometry/rect';
import {bendAt, DEGREE, lengthOf} from './path';

// A leg is the part of a path from one corner to the next.

// A path that keeps this near a line only wobbles.
const WOBBLE_PX = 2;
// The arc that a thumb sweeps for a line bends by less.
const LEAST_BEND = 27 * DEGREE;
// A shorter one is the hook of a landing finger. One drawn 10 px long is safe.
const LEAST_LEG_PX = 7;
// Both are shares of the distance between a leg's ends.
const MOST_BOW = 0.08;
const MOST_DETOUR = 0.08;

export const endOf = leg => leg[leg.length - 1];

export const spanOf = leg => distance(leg[0], endOf(leg));

export const bendBetween = (leg, next) => bendAt(leg[0], next[0], endOf(next));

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
    strengths.splice(
      weakest - 1,
      3,
      strengthAt(weakest - 1),
      strengthAt(weakest),
    );
  }
}

export function isStraight(leg) {
  const span = spanOf(leg);
  const {offset} = farthestBetween(leg, 0, leg.length - 1);
  return (
    offset <= MOST_BOW * span + WOBBLE_PX &&
    lengthOf(leg) <= (1 + MOST_DETOUR) * span + WOBBLE_PX
  );
}
