'worklet';

import {addStrokes, removeStrokes, strokesHitBy} from '../ink/board';
import {toImage} from '../viewport';
import {outline} from './outline';

const ERASER_REACH_PX = 12;

const idsOf = strokes => strokes.map(({id}) => id);

function move({board, view, limits}, swipe, finger) {
  const hit = strokesHitBy(board, {
    from: toImage(view, swipe.tip),
    to: toImage(view, finger),
    reach: ERASER_REACH_PX / view.scale,
    frame: limits.frame,
  });
  removeStrokes(board, idsOf(hit));
  swipe.erased.push(...hit);
  swipe.tip = finger;
}

function down(scene, finger) {
  const swipe = {tip: finger, erased: []};
  move(scene, swipe, finger);
  return swipe;
}

function up(scene, swipe, finger) {
  move(scene, swipe, finger);
  if (swipe.erased.length > 0) {
    scene.outbox.push({erasedIds: idsOf(swipe.erased)});
  }
}

function cancel(scene, swipe) {
  addStrokes(scene.board, swipe.erased);
}

function draw(canvas, {board: {paint}}, swipe) {
  if (swipe) {
    outline(paint, 'white', 1.5, () =>
      canvas.drawCircle(swipe.tip.x, swipe.tip.y, ERASER_REACH_PX, paint),
    );
  }
}

export const eraser = {down, move, up, cancel, draw};
