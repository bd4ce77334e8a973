'worklet';

import {distance} from '../geometry/rect';
import {endOf, spanOf} from './legs';
import {loopOf, momentsOf, spreadAlong} from './loop';
import {
  axesAt,
  directionOf,
  lengthOf,
  LEVEL_WITHIN,
  levelledAngle,
} from './path';

// A box and an ellipse are each given the centre and the spread of the area that
// the stroke encloses. The one that then lies nearer to the stroke is taken.

// Both are shares of the loop's length. A wider gap makes a C.
const MOST_GAP = 0.16;
const MOST_DETOUR = 0.12;
// How far the stroke may lie from the outline, as shares of the shape's radius.
const MOST_MEAN_OFFSET = 0.07;
const MOST_OFFSET = 0.3;
const WOBBLE_PX = 2;
// The nearer shape's offset over the other's. Any closer call is in doubt.
const MOST_DOUBT = 0.88;
// An ellipse whose axes differ by less than this share was meant as a circle.
const ROUND_WITHIN = 0.1;
const ELLIPSE_SPANS = 72;
// A side's direction is taken over this many steps, which evens out tremor.
const SIDE_STEPS = 6;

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

/** Measures a stroke at the angle it was drawn, and places its shape level. */
const levellingAxes = (centre, angle) => ({
  toLocal: axesAt(centre, angle).toLocal,
  fromLocal: axesAt(centre, levelledAngle(angle, LEVEL_WITHIN)).fromLocal,
});

function boxOf(loop, moments) {
  const angle = angleOfSides(loop);
  const {toLocal, fromLocal} = levellingAxes(moments.centre, angle);
  const x = Math.sqrt(3) * spreadAlong(moments, angle);
  const y = Math.sqrt(3) * spreadAlong(moments, angle + Math.PI / 2);
  const corners = [
    {x: -x, y: -y},
    {x, y: -y},
    {x, y},
    {x: -x, y},
  ].map(fromLocal);
  const offsetOf = point => {
    const local = toLocal(point);
    return Math.max(Math.abs(local.x) - x, Math.abs(local.y) - y);
  };
  return {
    shape: {kind: 'box', corners: [...corners, corners[0]]},
    radius: Math.sqrt(x * y),
    offsetOf,
  };
}

function ellipseOf(moments) {
  const {centre, xx, yy, xy} = moments;
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const long = 2 * spreadAlong(moments, angle);
  const short = 2 * spreadAlong(moments, angle + Math.PI / 2);
  const radius = Math.sqrt(long * short);
  const isRound = short >= (1 - ROUND_WITHIN) * long;
  const {toLocal, fromLocal} = levellingAxes(centre, angle);
  const curve = Array.from({length: ELLIPSE_SPANS + 1}, (_, at) => {
    const around = (2 * Math.PI * (at % ELLIPSE_SPANS)) / ELLIPSE_SPANS;
    return fromLocal({
      x: (isRound ? radius : long) * Math.sin(around),
      y: (isRound ? radius : short) * Math.cos(around),
    });
  });
  const offsetOf = point => {
    const {x, y} = toLocal(point);
    const reach = Math.hypot(x / long, y / short);
    const slope = Math.hypot(x / (long * long), y / (short * short)) / reach;
    return (reach - 1) / slope;
  };
  return {shape: {kind: 'ellipse', curve}, radius, offsetOf};
}

const meanOffsetOf = (loop, {offsetOf}) =>
  loop.reduce((sum, point) => sum + Math.abs(offsetOf(point)), 0) / loop.length;

/** Whether a leg leads away from the outline, which then could not stand for it. */
const leadsAway = (corner, end, offsetOf) =>
  Math.abs(offsetOf(end)) - Math.abs(offsetOf(corner)) >
  0.8 * distance(corner, end);

export function fitClosed(path, legs) {
  const loop = loopOf(path);
  const length = lengthOf(loop);
  if (spanOf(loop) > MOST_GAP * length) {
    return null;
  }
  const moments = momentsOf(loop);
  const [best, other] = [boxOf(loop, moments), ellipseOf(moments)]
    .map(fit => ({...fit, offset: meanOffsetOf(loop, fit)}))
    .sort((a, b) => a.offset - b.offset);
  const {shape, radius, offset, offsetOf} = best;
  const mostOffset = MOST_OFFSET * radius + 4 * WOBBLE_PX;
  const isSure =
    offset <= MOST_DOUBT * other.offset &&
    offset <= MOST_MEAN_OFFSET * radius + WOBBLE_PX &&
    length <= (1 + MOST_DETOUR) * lengthOf(shape.corners ?? shape.curve) &&
    path.every(point => Math.abs(offsetOf(point)) <= mostOffset) &&
    !leadsAway(endOf(legs[0]), path[0], offsetOf) &&
    !leadsAway(endOf(legs)[0], endOf(path), offsetOf);
  return isSure ? shape : null;
}
