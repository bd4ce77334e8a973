'worklet';

import {distance} from '../geometry/rect';

// A path is a stroke as evenly spaced {x, y} points, in screen px.

export const DEGREE = Math.PI / 180;
export const LEVEL_WITHIN = 5 * DEGREE;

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

export const meanOf = points => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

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

/** `angle`, made level or upright if it is `within` that of either. */
export function levelledAngle(angle, within) {
  const nearest = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  return Math.abs(angle - nearest) <= within ? nearest : angle;
}

/** The end of a line, moved to make the line level or upright if it nearly is. */
export function levelled(start, end) {
  const slope = Math.tan(LEVEL_WITHIN);
  const across = Math.abs(end.x - start.x);
  const down = Math.abs(end.y - start.y);
  return {
    x: across <= down * slope ? start.x : end.x,
    y: down <= across * slope ? start.y : end.y,
  };
}
