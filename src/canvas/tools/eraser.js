'worklet';

import {between, contains, distance, inflate, overlaps} from '../geometry/rect';
import {toImage} from '../geometry/viewport';
import {cancelErase, eraseMark, keepErase, marksNear} from '../ink/ink';
import {isCover, isHit, isTint, layerOf} from '../marks/kinds';
import {outline} from './outline';

// An erase takes the strokes that it passes. A cover goes only in one that starts
// on it and takes no stroke, so that nothing is bared by the way.

const REACH_PX = 12;
// For each frame. On heavy ink, the rest waits for the next.
const BUDGET_MS = 3;
const MARKS_PER_CHECK = 4;
// A few waiting moves are tested as one, if that shortens their way by less than this.
const SHORTCUT_PX = 0.02;

const isUnder = (cover, {mark}, {to}) =>
  isTint(layerOf(mark)) && contains(cover.bounds, to);

/** Hides what the waiting swipes touch, until the time is `deadline`. */
function erase(scene, {cover, waiting}, deadline) {
  const {leastWidth} = scene.ink;
  while (waiting.length > 0 && Date.now() < deadline) {
    const swipe = waiting[0];
    const near = inflate(swipe.box, swipe.reach + leastWidth);
    const isTaken = piece =>
      overlaps(piece.bounds, near) && isHit(piece, swipe, leastWidth);
    swipe.untested = swipe.untested ?? marksNear(scene, near);
    for (const next of swipe.untested.splice(-MARKS_PER_CHECK)) {
      if (
        next.pieces.some(isTaken) &&
        !(cover && isUnder(cover, next, swipe))
      ) {
        eraseMark(scene, next);
      }
    }
    if (swipe.untested.length === 0) {
      waiting.shift();
    }
  }
}

function hold(scene, erasing, now) {
  erase(scene, erasing, now + BUDGET_MS);
  return erasing.waiting.length > 0;
}

function move(scene, erasing, finger) {
  const {view, limits} = scene;
  const {waiting} = erasing;
  const [via, to] = [erasing.finger, finger].map(at => toImage(view, at));
  const last = waiting[waiting.length - 1];
  const goesOn =
    !erasing.cover &&
    last?.untested === null &&
    distance(last.from, to) < 2 * last.reach &&
    distance(last.from, via) + distance(via, to) - distance(last.from, to) <
      SHORTCUT_PX / view.scale;
  const from = goesOn ? waiting.pop().from : via;
  waiting.push({
    from,
    to,
    box: between(from, to),
    reach: REACH_PX / view.scale,
    frame: limits.frame,
    untested: null,
  });
  erasing.finger = finger;
}

function down(scene, finger) {
  const start = toImage(scene.view, finger);
  const cover =
    contains(scene.limits.frame, start) &&
    marksNear(scene, between(start, start))
      .filter(({mark}) => isCover(mark))
      .pop();
  const erasing = {cover, finger, waiting: []};
  move(scene, erasing, finger);
  return erasing;
}

function up(scene, erasing) {
  erase(scene, erasing, Infinity);
  if (erasing.cover && scene.ink.underEraser.size === 0) {
    eraseMark(scene, erasing.cover);
  }
  keepErase(scene);
}

function draw(canvas, {brush: {paint}}, erasing) {
  if (erasing) {
    const {x, y} = erasing.finger;
    outline(paint, 'white', 1.5, () =>
      canvas.drawCircle(x, y, REACH_PX, paint),
    );
  }
}

export const eraser = {
  label: 'Eraser',
  down,
  move,
  hold,
  up,
  cancel: cancelErase,
  draw,
};
