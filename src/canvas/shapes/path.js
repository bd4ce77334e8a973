'worklet';

import {distance} from '../geometry/rect';

// A path is a stroke as evenly spaced {x, y} points, in screen px.

export const DEGREE = Math.PI / 180;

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

/**
 * The path of x, y pairs, or null if it would have over `most` points. Steps
 * are measured straight, so a finger that trembles in one place adds none.
 */
export function resample(pairs, px, step, most) {
  let x = pairs[0] / px;
  let y = pairs[1] / px;
  const path = [{x, y}];
  for (let at = 2; at < pairs.length && path.length <= most; at += 2) {
    const dx = pairs[at] / px - x;
    const dy = pairs[at + 1] / px - y;
    const steps = Math.sqrt(dx * dx + dy * dy) / step;
    for (let taken = 1; taken <= steps; taken++) {
      x += dx / steps;
      y += dy / steps;
      path.push({x, y});
    }
  }
  path.push({x: pairs[pairs.length - 2] / px, y: pairs[pairs.length - 1] / px});
  return path.length <= most ? path : null;
}
