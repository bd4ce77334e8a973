'worklet';

import {distance, offsetOf, shifted} from '../geometry/rect';
import {axesAt, DEGREE, directionOf} from '../shapes/path';
import {addSample, createTrace} from './smoothing';

// The points of a stroke while it is drawn: a calmed trace of the finger, or the
// shape that a pause has made of it.

// A finger that goes this far off a shape is drawing again.
const LEAVING_PX = 9;
// Levelling moves a line's end away from the finger. Ink that goes on from there
// closes that gap by this much for each px drawn, and so makes no hook.
const CATCH_UP = 0.25;
// A finger that keeps within this slope of a tidied line is going along it.
const ALONG_SLOPE = Math.tan(12 * DEGREE);
// A turn goes this far off course, and began where the finger was last this near.
const TURN_PX = 6;
const CORNER_PX = 1.35;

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

/** Moves a line's end along its last leg, as far as the finger has gone that way. */
function moveEnd({points, leg, heldAt}, finger) {
  const gone = axesAt(heldAt, leg.angle).toLocal(finger).x;
  const x = Math.max(leg.length + gone, 0);
  const end = axesAt(leg.start, leg.angle).fromLocal({x, y: 0});
  points.splice(-2, 2, end.x, end.y);
  return end;
}

/** Ends the tidied line at a corner, and draws on through the places `passed`. */
function turnAway(sketch, [corner, ...passed]) {
  const end = moveEnd(sketch.shape, corner);
  // The curve breaks at a point that is given twice.
  const trace = createTrace(sketch.px, [...sketch.shape.points, end.x, end.y]);
  const gap = offsetOf(corner, end);
  Object.assign(sketch, {trace, gap, finger: corner, shape: null});
  passed.forEach(point => extendTrace(sketch, point));
}

/** The course is judged a stretch at a time, so a slow drift is never a turn. */
function followLine(sketch, finger) {
  const {shape, px} = sketch;
  const {stretch, angle} = shape.leg;
  const {toLocal} = axesAt(stretch[0], angle);
  const offCourse = point => Math.abs(toLocal(point).y);
  const hasLeft = distance(stretch[0], finger) >= LEAVING_PX * px;
  const gone = Math.abs(toLocal(finger).x);
  stretch.push(finger);
  moveEnd(shape, finger);
  if (hasLeft && offCourse(finger) >= TURN_PX * px) {
    const corner = stretch.findLastIndex(at => offCourse(at) <= CORNER_PX * px);
    turnAway(sketch, stretch.slice(corner));
  } else if (hasLeft && offCourse(finger) <= gone * ALONG_SLOPE) {
    shape.leg.stretch = [finger];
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

/** A leg's `stretch` is the finger's places since it last went along the leg. */
export function takeShape(sketch, {kind, points}) {
  const {finger} = sketch;
  const pointAt = at => ({x: points.at(at), y: points.at(at + 1)});
  const [start, end] = [pointAt(-4), pointAt(-2)];
  const angle = directionOf(start, end);
  const leg = {start, angle, length: distance(start, end), stretch: [finger]};
  const isLine = kind === 'line' || kind === 'polyline';
  sketch.shape = {points, heldAt: finger, leg: isLine ? leg : null};
}
