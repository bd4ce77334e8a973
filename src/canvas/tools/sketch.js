'worklet';

import {distance, offsetOf, shifted} from '../geometry/rect';
import {sampleStroke} from '../shapes/recognise';
import {addSample, createTrace} from './smoothing';

// The points of a stroke while it is drawn: a calmed trace of the finger, or the
// shape that a pause has made of it.

// A finger that goes this far off a shape is drawing again.
const LEAVING_PX = 9;
// Levelling moves a line's end away from the finger. Ink that goes on from there
// closes that gap by this much for each px drawn, and so makes no hook.
const CATCH_UP = 0.25;
// A finger that keeps within this slope of a tidied line is going along it.
const ALONG_SLOPE = Math.tan((12 * Math.PI) / 180);
// A turn goes this far off course, as the short barb of an arrow does, and it
// began where the finger was last this near.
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

/** The last leg of a tidied line, whose end follows the finger along it. */
function lastLegOf(points, heldAt) {
  const [startX, startY, x, y] = points.slice(-4);
  const length = distance({x: startX, y: startY}, {x, y});
  return {
    end: {x, y},
    length,
    unit: {x: (x - startX) / length, y: (y - startY) / length},
    /** The finger's places since it last went along the leg. */
    stretch: [heldAt],
  };
}

const along = ({unit}, from, to) =>
  (to.x - from.x) * unit.x + (to.y - from.y) * unit.y;

const across = ({unit}, from, to) =>
  Math.abs((to.y - from.y) * unit.x - (to.x - from.x) * unit.y);

function moveEnd({points, leg, heldAt}, finger) {
  const {end, unit, length} = leg;
  const gained = Math.max(along(leg, heldAt, finger), -length);
  const moved = {x: end.x + unit.x * gained, y: end.y + unit.y * gained};
  points.splice(-2, 2, moved.x, moved.y);
  return moved;
}

/** Ends the tidied line at a corner, and draws on through the places `passed`. */
function turnAway(sketch, [corner, ...passed]) {
  const end = moveEnd(sketch.shape, corner);
  // The curve breaks at a point that is given twice.
  sketch.trace = createTrace(sketch.px, [...sketch.shape.points, end.x, end.y]);
  sketch.shape = null;
  sketch.finger = corner;
  sketch.gap = offsetOf(corner, end);
  passed.forEach(point => extendTrace(sketch, point));
}

/** The course is judged a stretch at a time, so a slow drift is never a turn. */
function followLine(sketch, finger) {
  const {shape, px} = sketch;
  const {leg} = shape;
  const {stretch} = leg;
  const offCourse = point => across(leg, stretch[0], point);
  stretch.push(finger);
  const hasLeft = distance(stretch[0], finger) >= LEAVING_PX * px;
  if (hasLeft && offCourse(finger) >= TURN_PX * px) {
    const corner = stretch
      .map(point => offCourse(point) <= CORNER_PX * px)
      .lastIndexOf(true);
    turnAway(sketch, stretch.slice(corner));
    return;
  }
  const gone = Math.abs(along(leg, stretch[0], finger));
  if (hasLeft && offCourse(finger) <= gone * ALONG_SLOPE) {
    leg.stretch = [finger];
  }
  moveEnd(shape, finger);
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
