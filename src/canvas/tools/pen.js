'worklet';

import {layPiece, setTip, startStroke, wipeStroke} from '../ink/board';
import {pieceOf, spanCount, SPANS_PER_PIECE} from '../marks/curve';
import {addSample, createTrace} from './smoothing';
import {isNearlyStraight, mayBeLine, straightLine} from './straighten';
import {
  distance,
  inflate,
  intersection,
  overlaps,
  roundOut,
} from '../geometry/rect';
import {rectToImage, toImage} from '../geometry/viewport';

// The pen and the highlighter, which differ only in how their ink is laid down.

// A finger that stays this near for this long straightens its stroke.
const HOLD_SLOP_PX = 5;
const HOLD_MS = 500;

function lay({board}, mark, end) {
  const piece = pieceOf(mark.stroke, mark.laid, end);
  layPiece(board, piece);
  mark.laid = end;
  mark.shows = mark.shows || overlaps(piece.bounds, mark.stroke.clip);
}

function follow(scene, mark, finger) {
  const {stroke, trace} = mark;
  const point = toImage(scene.view, finger);
  mark.finger = finger;
  if (mark.isStraight) {
    stroke.points = straightLine(mark.start, point);
  } else {
    addSample(trace, point);
    // A span bends toward the point after its end, so that must have settled too.
    while (mark.laid + SPANS_PER_PIECE + 1 < trace.settled) {
      lay(scene, mark, mark.laid + SPANS_PER_PIECE);
    }
  }
  setTip(scene.board, pieceOf(stroke, mark.laid, spanCount(stroke)));
}

function down(scene, finger) {
  const {view, tool, screen, limits} = scene;
  const trace = createTrace(1 / view.scale);
  const inSight = rectToImage(view, inflate(screen, tool.width / 2));
  const stroke = startStroke(scene.board, {
    tool: tool.name,
    color: tool.color,
    width: tool.width / view.scale,
    points: trace.points,
    // What is drawn past the crop or off the canvas is not seen, and so not kept.
    clip: intersection(limits.frame, roundOut(inSight)),
  });
  const mark = {
    stroke,
    trace,
    start: toImage(view, finger),
    finger,
    laid: 0,
    shows: false,
    isStraight: false,
    rest: {finger, isTimed: false},
  };
  follow(scene, mark, finger);
  return mark;
}

function move(scene, mark, finger, now) {
  follow(scene, mark, finger);
  const {trace, rest, isStraight} = mark;
  if (!isStraight && distance(rest.finger, finger) > HOLD_SLOP_PX) {
    const drawn = trace.points.length;
    mark.rest = {finger, isTimed: mayBeLine(trace), since: now, drawn};
  }
}

function hold(scene, mark, now) {
  const {stroke, trace, rest} = mark;
  if (!rest.isTimed || now - rest.since < HOLD_MS) {
    return rest.isTimed;
  }
  rest.isTimed = false;
  // How the finger trembled as it rested is no part of the shape.
  if (isNearlyStraight(trace.points.slice(0, rest.drawn))) {
    wipeStroke(scene.board, stroke);
    Object.assign(mark, {isStraight: true, laid: 0, shows: false});
    follow(scene, mark, mark.finger);
    scene.outbox.push({straightened: true});
    scene.needsPaint = true;
  }
  return false;
}

function cancel(scene, mark) {
  wipeStroke(scene.board, mark.stroke);
}

function up(scene, mark, finger) {
  if (distance(mark.finger, finger) > 0) {
    follow(scene, mark, finger);
  }
  const count = spanCount(mark.stroke);
  setTip(scene.board, null);
  while (mark.laid < count) {
    lay(scene, mark, Math.min(mark.laid + SPANS_PER_PIECE, count));
  }
  if (mark.shows) {
    scene.outbox.push({stroke: mark.stroke});
  } else {
    cancel(scene, mark);
  }
}

export const pen = {down, move, hold, up, cancel};
