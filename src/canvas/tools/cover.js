'worklet';

import {PEN_COLORS} from '../../utils/pen';
import {between, distance, intersection, roundOut} from '../geometry/rect';
import {rectToImage} from '../geometry/viewport';
import {addPiece, clearMark, setTip, startMark} from '../ink/ink';
import {piecesOf} from '../marks/kinds';
import {areaInSight} from './in_sight';

// A drag along a line of text has no height, and must still hide the line.
const LEAST_SIDE_PX = 20;
// Anything shorter is a tap.
const LEAST_DRAG_PX = 6;

/** In whole px of the image, so that none is left half covered. */
function boxOf(scene, start, finger) {
  const dragged = between(start, finger);
  const w = Math.max(dragged.w, LEAST_SIDE_PX);
  const h = Math.max(dragged.h, LEAST_SIDE_PX);
  const x = dragged.x - (w - dragged.w) / 2;
  const y = dragged.y - (h - dragged.h) / 2;
  const box = roundOut(rectToImage(scene.view, {x, y, w, h}));
  return intersection(box, areaInSight(scene, 0));
}

function down(scene, finger) {
  const {color} = scene.tool;
  const mark = startMark(scene, {tool: 'cover', color, width: 0, points: []});
  return {mark, start: finger, pieces: []};
}

function move(scene, drag, finger) {
  const {mark, start} = drag;
  const {x, y, w, h} = boxOf(scene, start, finger);
  const shows = w > 0 && h > 0 && distance(start, finger) >= LEAST_DRAG_PX;
  mark.points = [x, y, x + w, y + h];
  drag.pieces = shows ? piecesOf(mark) : [];
  setTip(scene, drag.pieces);
}

function cancel(scene, {mark}) {
  clearMark(scene, mark);
}

function up(scene, drag) {
  const {mark, pieces} = drag;
  if (pieces.length > 0) {
    setTip(scene, []);
    pieces.forEach(piece => addPiece(scene, mark, piece));
    scene.outbox.push({mark});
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
