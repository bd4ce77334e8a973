'worklet';

import {distance, overlaps} from '../geometry/rect';
import {toImage} from '../geometry/viewport';
import {addPiece, clearMark, keepMark, setTip, startMark} from '../ink/ink';
import {pieceOf, spanCount, SPANS_PER_PIECE} from '../marks/curve';
import {RECOGNISING} from '../shapes/recognise';
import {hasCome} from '../touch/glide';
import {areaInSight} from './in_sight';
import {addPoint, createSketch, pointsOf, takeShape} from './sketch';

// A finger that stays this near for this long tidies its stroke.
const HOLD_SLOP_PX = 5;
const HOLD_MS = 500;

function addSpans(scene, drawing, end) {
  const {stroke, added} = drawing;
  const piece = pieceOf(stroke, added, end);
  addPiece(scene, piece);
  drawing.added = end;
  drawing.shows = drawing.shows || overlaps(piece.bounds, stroke.clip);
}

function show(scene, drawing) {
  const {stroke, sketch} = drawing;
  stroke.points = pointsOf(sketch);
  const settled = sketch.shape ? 0 : sketch.trace.settled;
  // A span bends toward the point after its end, so that must have settled too.
  while (drawing.added + SPANS_PER_PIECE + 1 < settled) {
    addSpans(scene, drawing, drawing.added + SPANS_PER_PIECE);
  }
  setTip(scene, [pieceOf(stroke, drawing.added, spanCount(stroke))]);
}

function move(scene, drawing, finger, now) {
  const {sketch, rest} = drawing;
  const {shape} = sketch;
  addPoint(sketch, toImage(scene.view, finger));
  show(scene, drawing);
  if (sketch.shape !== shape || distance(rest.finger, finger) > HOLD_SLOP_PX) {
    const drawn = pointsOf(sketch).length;
    drawing.rest = {
      finger,
      isTimed: !sketch.shape,
      since: now,
      drawn,
      stage: 0,
    };
  }
}

function showShape(scene, drawing, shape) {
  takeShape(drawing.sketch, shape);
  clearMark(scene, drawing.stroke);
  Object.assign(drawing, {added: 0, shows: false});
  show(scene, drawing);
  scene.outbox.push({tidied: true});
  scene.needsPaint = true;
}

/** Past its first `count` numbers, the trace is only how the resting finger trembled. */
const drawnBefore = ({trace, finger}, count) =>
  trace.points.slice(0, count).concat(finger.x, finger.y);

/** Gives a frame to each stage of recognising, and one more to showing the shape. */
function hold(scene, drawing, now) {
  const {sketch, rest} = drawing;
  const isHeld = rest.isTimed && hasCome(scene, rest.since + HOLD_MS, now);
  if (isHeld && rest.stage < RECOGNISING.length) {
    const found = rest.found ?? drawnBefore(sketch, rest.drawn);
    rest.found = RECOGNISING[rest.stage++](found, sketch.px);
    rest.isTimed = Boolean(rest.found);
  } else if (isHeld) {
    showShape(scene, drawing, rest.found);
    rest.isTimed = false;
  }
  return isHeld && rest.isTimed;
}

function cancel(scene, {stroke}) {
  clearMark(scene, stroke);
}

function up(scene, drawing) {
  const count = spanCount(drawing.stroke);
  while (drawing.added < count) {
    addSpans(scene, drawing, Math.min(drawing.added + SPANS_PER_PIECE, count));
  }
  if (drawing.shows) {
    keepMark(scene);
  } else {
    cancel(scene, drawing);
  }
}

/** What a finger does with a tool whose ink follows it, as marks of a `kind`. */
export function freehand(kind) {
  function down(scene, finger, now) {
    'worklet';
    const {view, tool} = scene;
    const drawing = {
      stroke: startMark(scene, {
        tool: kind,
        color: tool.color,
        width: tool.width / view.scale,
        points: [],
        clip: areaInSight(scene, tool.width / 2),
      }),
      sketch: createSketch(1 / view.scale),
      /** How many spans are final, and whether any of them is in sight. */
      added: 0,
      shows: false,
      rest: {finger, isTimed: false},
    };
    move(scene, drawing, finger, now);
    return drawing;
  }
  return {down, move, hold, up, cancel};
}
