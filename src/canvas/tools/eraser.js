'worklet';

import {markStrokes, strokesHitBy} from '../ink/board';
import {toImage} from '../geometry/viewport';
import {outline} from './outline';

const ERASER_REACH_PX = 12;

const ordersOf = strokes => strokes.map(({order}) => order);

function move({board, view, limits}, swipe, finger) {
  const hit = strokesHitBy(board, {
    start: swipe.start,
    from: toImage(view, swipe.tip),
    to: toImage(view, finger),
    reach: ERASER_REACH_PX / view.scale,
    frame: limits.frame,
  });
  markStrokes(board, ordersOf(hit), {isUnderEraser: true});
  swipe.erased.push(...hit);
  swipe.tip = finger;
}

function down(scene, finger) {
  const swipe = {start: toImage(scene.view, finger), tip: finger, erased: []};
  move(scene, swipe, finger);
  return swipe;
}

function up(scene, swipe, finger) {
  move(scene, swipe, finger);
  const {erased} = swipe;
  markStrokes(scene.board, ordersOf(erased), {
    isKept: false,
    isUnderEraser: false,
  });
  if (erased.length > 0) {
    scene.outbox.push({erasedIds: erased.map(({id}) => id)});
  }
}

function cancel(scene, swipe) {
  markStrokes(scene.board, ordersOf(swipe.erased), {isUnderEraser: false});
}

function draw(canvas, {board}, swipe) {
  const {paint} = board.brush;
  if (swipe) {
    outline(paint, 'white', 1.5, () =>
      canvas.drawCircle(swipe.tip.x, swipe.tip.y, ERASER_REACH_PX, paint),
    );
  }
}

export const eraser = {down, move, up, cancel, draw};
