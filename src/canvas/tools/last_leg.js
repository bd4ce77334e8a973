'worklet';

import {distance} from '../geometry/rect';

// The last leg of a tidied line, while the finger is still down. Going along it
// moves its end. The finger's course is judged a stretch at a time, so a slow
// drift is no turn, however far it goes.

const ALONG_SLOPE = Math.tan((12 * Math.PI) / 180);
// Shares of the leeway. A turn goes this far off course, as the short barb of an
// arrow does, and it began where the finger was last this near.
const TURN_SHARE = 2 / 3;
const CORNER_SHARE = 0.15;

/** `points` are the line's x, y pairs, and the finger is at `heldAt`. */
export function lastLegOf(points, heldAt) {
  const [startX, startY, x, y] = points.slice(-4);
  const length = distance({x: startX, y: startY}, {x, y});
  return {
    end: {x, y},
    length,
    unit: {x: (x - startX) / length, y: (y - startY) / length},
    heldAt,
    /** The finger's places since it last went along the leg. */
    stretch: [heldAt],
  };
}

const along = ({unit}, from, to) =>
  (to.x - from.x) * unit.x + (to.y - from.y) * unit.y;

const across = ({unit}, from, to) =>
  Math.abs((to.y - from.y) * unit.x - (to.x - from.x) * unit.y);

function endFor(leg, finger) {
  const {end, unit, length, heldAt} = leg;
  const gained = Math.max(along(leg, heldAt, finger), -length);
  return {x: end.x + unit.x * gained, y: end.y + unit.y * gained};
}

/**
 * Gives the leg's new `end`. Once the finger has gone `leeway` another way, it
 * also gives the `turn`: the finger's places from the corner on.
 */
export function followLeg(leg, finger, leeway) {
  const {stretch} = leg;
  const offCourse = point => across(leg, stretch[0], point);
  stretch.push(finger);
  const hasLeft = distance(stretch[0], finger) >= leeway;
  if (hasLeft && offCourse(finger) >= TURN_SHARE * leeway) {
    const corner = stretch
      .map(point => offCourse(point) <= CORNER_SHARE * leeway)
      .lastIndexOf(true);
    return {end: endFor(leg, stretch[corner]), turn: stretch.slice(corner)};
  }
  const gone = Math.abs(along(leg, stretch[0], finger));
  if (hasLeft && offCourse(finger) <= gone * ALONG_SLOPE) {
    leg.stretch = [finger];
  }
  return {end: endFor(leg, finger), turn: null};
}
