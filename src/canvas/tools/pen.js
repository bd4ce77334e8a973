'worklet';

import {
  dropWetPiece,
  layPiece,
  removeStrokes,
  setWetPiece,
  startStroke,
} from '../ink/board';
import {pieceFrom, pointCount, SPANS_PER_PIECE} from '../ink/curve';
import {distance, overlaps} from '../rect';
import {toImage} from '../viewport';

// Closer samples add a finger's tremor and no shape.
const LEAST_STEP_PX = 0.75;

function layNextPiece(scene, mark) {
  const piece = pieceFrom(mark.stroke, mark.laid);
  layPiece(scene.board, piece);
  mark.laid = piece.end;
  mark.shows = mark.shows || overlaps(piece.bounds, scene.limits.frame);
}

function extend(scene, mark, finger) {
  const {x, y} = toImage(scene.view, finger);
  mark.stroke.points.push(x, y);
  mark.tip = finger;
  if (pointCount(mark.stroke) > mark.laid + SPANS_PER_PIECE) {
    layNextPiece(scene, mark);
  }
  const {stroke, laid} = mark;
  // A new point reshapes the span before its own, and no other.
  const tip = pieceFrom(stroke, Math.max(laid, pointCount(stroke) - 2));
  setWetPiece(scene.board, pieceFrom(stroke, laid), tip);
}

function down(scene, finger) {
  const {color, width} = scene.tool;
  const stroke = startStroke(scene.board, {
    color,
    width: width / scene.view.scale,
  });
  const mark = {stroke, laid: 0, tip: finger, shows: false};
  extend(scene, mark, finger);
  return mark;
}

function move(scene, mark, finger) {
  if (distance(mark.tip, finger) >= LEAST_STEP_PX) {
    extend(scene, mark, finger);
  }
}

function cancel(scene, mark) {
  dropWetPiece(scene.board);
  removeStrokes(scene.board, [mark.stroke.id]);
}

function up(scene, mark, finger) {
  if (distance(mark.tip, finger) > 0) {
    extend(scene, mark, finger);
  }
  layNextPiece(scene, mark);
  if (mark.shows) {
    scene.outbox.push({stroke: mark.stroke});
  } else {
    cancel(scene, mark);
  }
}

export const pen = {down, move, up, cancel};
