'worklet';

import {PEN_COLORS} from '../../utils/pen';
import {
  between,
  distance,
  fromEdges,
  intersection,
  roundOut,
  union,
} from '../geometry/rect';
import {rectToImage} from '../geometry/viewport';
import {addPiece, clearMark, keepMark, setTip, startMark} from '../ink/ink';
import {piecesOf} from '../marks/kinds';
import {areaInSight} from './in_sight';

// A drag along a line of text has no height, and must still hide the line.
const LEAST_SIDE_PX = 20;
// Anything shorter is a tap.
const LEAST_DRAG_PX = 6;
// A thumb cannot start on the screen's very edge, so a side this near reaches it.
const EDGE_REACH_PX = 16;
// A finger that has gone this many times the length of what it passed over is
// scribbling. One that turns back less is only adjusting the box.
const SCRIBBLE_RATIO = 1.5;

/** Notes how far the finger has gone each way, in steps that leave out tremor. */
function followPath(path, finger) {
  path.passed = union(path.passed, between(finger, finger));
  if (distance(path.last, finger) >= LEAST_DRAG_PX) {
    const {w, h} = between(path.last, finger);
    path.last = finger;
    path.across += w;
    path.down += h;
    path.isScribble =
      path.isScribble ||
      path.across > SCRIBBLE_RATIO * path.passed.w + LEAST_DRAG_PX ||
      path.down > SCRIBBLE_RATIO * path.passed.h + LEAST_DRAG_PX;
  }
}

function reachingEdges({limits: {frame}, view}, box) {
  const toEdge = (side, edge) =>
    Math.abs(side - edge) * view.scale <= EDGE_REACH_PX ? edge : side;
  return fromEdges(
    toEdge(box.x, frame.x),
    toEdge(box.y, frame.y),
    toEdge(box.x + box.w, frame.x + frame.w),
    toEdge(box.y + box.h, frame.y + frame.h),
  );
}

/** In whole px of the image, so that none is left half covered. Null for none. */
function boxOf(scene, dragged) {
  const w = Math.max(dragged.w, LEAST_SIDE_PX);
  const h = Math.max(dragged.h, LEAST_SIDE_PX);
  const x = dragged.x - (w - dragged.w) / 2;
  const y = dragged.y - (h - dragged.h) / 2;
  const box = intersection(
    roundOut(rectToImage(scene.view, {x, y, w, h})),
    areaInSight(scene, 0),
  );
  const isTap = Math.hypot(dragged.w, dragged.h) < LEAST_DRAG_PX;
  return box.w > 0 && box.h > 0 && !isTap ? reachingEdges(scene, box) : null;
}

function down(scene, finger) {
  const {color} = scene.tool;
  const mark = startMark(scene, {tool: 'cover', color, width: 0, points: []});
  const passed = between(finger, finger);
  const path = {last: finger, passed, across: 0, down: 0, isScribble: false};
  return {mark, start: finger, path, pieces: []};
}

function move(scene, drag, finger) {
  const {mark, start, path} = drag;
  followPath(path, finger);
  const box = boxOf(
    scene,
    path.isScribble ? path.passed : between(start, finger),
  );
  mark.points = box ? [box.x, box.y, box.x + box.w, box.y + box.h] : [];
  drag.pieces = box ? piecesOf(mark) : [];
  setTip(scene, drag.pieces);
}

function cancel(scene, {mark}) {
  clearMark(scene, mark);
}

function up(scene, drag) {
  const {pieces} = drag;
  if (pieces.length > 0) {
    pieces.forEach(piece => addPiece(scene, piece));
    keepMark(scene);
  } else {
    cancel(scene, drag);
  }
}

export const cover = {
  label: 'Cover',
  hint: 'Drag over text to hide it',
  ink: {colors: PEN_COLORS, initial: {color: PEN_COLORS.black}},
  down,
  move,
  up,
  cancel,
};
