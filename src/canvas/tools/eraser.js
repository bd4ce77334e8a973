'worklet';

import {between, contains, inflate} from '../geometry/rect';
import {toImage} from '../geometry/viewport';
import {flagMarks, leastWidthOf, marksNear} from '../ink/ink';
import {isCover, isHit, isTint, layerOf} from '../marks/kinds';
import {outline} from './outline';

// An erase takes the strokes that it passes. A cover goes only in one that starts
// on it and takes no stroke, so that nothing is bared by the way.

const REACH_PX = 12;
// For each move and each frame. On heavy ink, the rest waits for the next.
const BUDGET_MS = 2;

const isUnder = (cover, {mark}, {to}) =>
  cover && isTint(layerOf(mark)) && contains(cover.bounds, to);

/** Hides what the waiting swipes touch, until the time is `deadline`. */
function erase(scene, {cover, waiting, erasedIds}, deadline) {
  const leastWidth = leastWidthOf(scene);
  while (waiting.length > 0) {
    const swipe = waiting[0];
    const {from, to, reach} = swipe;
    swipe.untested =
      swipe.untested ??
      marksNear(scene, inflate(between(from, to), reach + leastWidth));
    const next = swipe.untested.pop();
    if (!next) {
      waiting.shift();
    } else if (
      !isUnder(cover, next, swipe) &&
      next.pieces.some(piece => isHit(piece, swipe, leastWidth))
    ) {
      erasedIds.push(next.mark.id);
      flagMarks(scene, [next.mark.id], {isUnderEraser: true});
      scene.needsPaint = true;
    }
    if (Date.now() >= deadline) {
      return;
    }
  }
}

function hold(scene, erasing, now) {
  erase(scene, erasing, now + BUDGET_MS);
  return erasing.waiting.length > 0;
}

function move(scene, erasing, finger, now) {
  const {view, limits} = scene;
  erasing.waiting.push({
    from: toImage(view, erasing.finger),
    to: toImage(view, finger),
    reach: REACH_PX / view.scale,
    frame: limits.frame,
    untested: null,
  });
  erasing.finger = finger;
  hold(scene, erasing, now);
}

function down(scene, finger, now) {
  const start = toImage(scene.view, finger);
  const cover =
    contains(scene.limits.frame, start) &&
    marksNear(scene, between(start, start))
      .filter(({mark}) => isCover(mark))
      .pop();
  const erasing = {cover, finger, waiting: [], erasedIds: []};
  move(scene, erasing, finger, now);
  return erasing;
}

function up(scene, erasing) {
  const {cover, erasedIds} = erasing;
  erase(scene, erasing, Infinity);
  if (cover && erasedIds.length === 0) {
    erasedIds.push(cover.mark.id);
  }
  flagMarks(scene, erasedIds, {isKept: false, isUnderEraser: false});
  if (erasedIds.length > 0) {
    scene.outbox.push({erasedIds});
  }
}

function cancel(scene, {erasedIds}) {
  flagMarks(scene, erasedIds, {isUnderEraser: false});
}

function draw(canvas, {brush: {paint}}, erasing) {
  if (erasing) {
    const {x, y} = erasing.finger;
    outline(paint, 'white', 1.5, () =>
      canvas.drawCircle(x, y, REACH_PX, paint),
    );
  }
}

export const eraser = {label: 'Eraser', down, move, hold, up, cancel, draw};
