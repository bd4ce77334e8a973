'worklet';

import {distance, offsetOf, shifted} from '../geometry/rect';
import {sampleStroke} from '../shapes/recognise';
import {followLeg, lastLegOf} from './last_leg';
import {addSample, createTrace} from './smoothing';

// The points of a stroke while it is drawn: a calmed trace of the finger, or the
// shape that a pause has made of it.

// A finger that goes this far off a shape is drawing again.
const LEAVING_PX = 9;
// Levelling moves a line's end away from the finger. Ink that goes on from there
// closes that gap by this much for each px drawn, and so makes no hook.
const CATCH_UP = 0.25;

/** `px` is the length of a screen px in the units of the points. */
export const createSketch = px => ({
  px,
  trace: createTrace(px),
  finger: null,
  /** From the finger to the ink, or null. */
  gap: null,
  /** {points, heldAt}, and the last `leg` of a line. */
  shape: null,
});

export const pointsOf = ({shape, trace}) => (shape ?? trace).points;

/** How many of the points will never move again. */
export const settledCount = ({shape, trace}) => (shape ? 0 : trace.settled);

function extendTrace(sketch, point) {
  const {gap, finger} = sketch;
  if (gap) {
    const closed = CATCH_UP * distance(finger, point);
    const left = 1 - closed / Math.hypot(gap.x, gap.y);
    sketch.gap = left > 0 ? {x: gap.x * left, y: gap.y * left} : null;
  }
  addSample(sketch.trace, sketch.gap ? shifted(point, sketch.gap) : point);
  sketch.finger = point;
}

function followLine(sketch, point) {
  const {points, leg} = sketch.shape;
  const {end, turn} = followLeg(leg, point, LEAVING_PX * sketch.px);
  points.splice(-2, 2, end.x, end.y);
  if (turn) {
    // The curve breaks at a point that is given twice.
    sketch.trace = createTrace(sketch.px, [...points, end.x, end.y]);
    sketch.shape = null;
    sketch.finger = turn[0];
    sketch.gap = offsetOf(turn[0], end);
    turn.slice(1).forEach(passed => extendTrace(sketch, passed));
  }
}

export function addPoint(sketch, point) {
  const {shape, px} = sketch;
  if (shape?.leg) {
    followLine(sketch, point);
  } else if (!shape || distance(shape.heldAt, point) >= LEAVING_PX * px) {
    // A box, an ellipse or an arrow that is drawn on from was not finished.
    sketch.shape = null;
    extendTrace(sketch, point);
  }
}

/** Past its first `drawn` numbers, the trace is only how the resting finger trembled. */
export function sampleSketch({trace, finger, px}, drawn) {
  const points = trace.points.slice(0, drawn);
  points.push(finger.x, finger.y);
  return sampleStroke(points, px);
}

export function takeShape(sketch, {kind, points}) {
  const {finger} = sketch;
  const isLine = kind === 'line' || kind === 'polyline';
  sketch.shape = {
    points,
    heldAt: finger,
    leg: isLine ? lastLegOf(points, finger) : null,
  };
}
