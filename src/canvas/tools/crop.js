'worklet';

import {
  draggedBox,
  followFinger,
  scrollDrag,
  startDrag,
  viewDuringDrag,
} from '../crop/drag';
import {drawBox} from '../crop/draw_box';
import {isOnHandle, shownBox} from '../crop/handles';
import {boxAroundView, carriedBy, viewOfBox} from '../crop/view';
import {centreOf, sameRect} from '../geometry/rect';
import {rectToScreen, sameView, toImage} from '../geometry/viewport';
import {glideTo, isZoomedIn, moveView} from '../touch/glide';

// Zoomed in, or with no crop yet, Crop offers a box around the part in view, which
// goes along as the view scrolls. Any other box is the `subject` of the view's
// limits, which keep it in sight.

// Keeps the handles away from the screen's sides, where system gestures live.
const MARGIN_PX = 32;

const boxOf = ({limits, view, offeredBox}) =>
  limits.subject ?? carriedBy(limits, view, offeredBox);

function middleInView({area}, view, box) {
  return toImage(view, centreOf(shownBox(rectToScreen(view, box), area)));
}

function setBox(scene, box) {
  scene.limits = {...scene.limits, subject: box};
}

/**
 * The view as Crop opens with the options `opening`, or with none as the screen
 * turns. `before` has the limits and the view until now.
 */
function ownView(scene, before, opening) {
  const seen = boxAroundView(before.limits, before.view);
  const isCropped = opening && !sameRect(opening.box, scene.limits.frame);
  if (isCropped && !isZoomedIn(before)) {
    setBox(scene, opening.box);
  }
  scene.offeredBox = opening ? seen : boxOf({...scene, ...before});
  const {subject} = scene.limits;
  return subject
    ? viewOfBox(scene.limits, subject, centreOf(seen), before.view.scale)
    : viewOfBox(scene.limits, scene.offeredBox, centreOf(seen), 0);
}

function glideToBox(scene) {
  const {limits, view} = scene;
  const near = middleInView(limits, view, limits.subject);
  scene.glide = glideTo(
    view,
    viewOfBox(limits, limits.subject, near, view.scale),
  );
}

const boxOnScreen = scene => rectToScreen(scene.view, boxOf(scene));

/** A handle wins over the scrollbar beside it. */
const claims = (scene, finger) =>
  isOnHandle(boxOnScreen(scene), scene.limits.area, finger);

function down(scene, finger, now) {
  const {limits, view, tool} = scene;
  const held = {box: boxOf(scene), ratio: tool.ratio};
  const drag = startDrag(limits, view, held, finger, now);
  return drag && {...drag, subject: limits.subject};
}

function reshape(scene, drag, now) {
  const box = draggedBox(drag);
  const view = viewDuringDrag(drag, box);
  setBox(scene, box);
  if (!sameView(view, scene.view)) {
    moveView(scene, view, now);
  }
}

function move(scene, drag, finger, now) {
  followFinger(drag, finger);
  reshape(scene, drag, now);
}

function hold(scene, drag, now) {
  const isScrolling = scrollDrag(drag, now);
  if (isScrolling) {
    reshape(scene, drag, now);
  }
  return isScrolling;
}

function cancel(scene, drag) {
  setBox(scene, drag.subject);
}

function up(scene, drag) {
  const box = boxOf(scene);
  if (sameRect(box, drag.box)) {
    cancel(scene, drag);
  } else {
    scene.outbox.push({box, revision: scene.tool.revision});
    glideToBox(scene);
  }
}

/** The store has set the box: by a ratio or a reset. */
function revise(scene) {
  setBox(scene, scene.tool.box);
  glideToBox(scene);
}

/** The store takes the offer on Apply, and centres a ratio on the part in view. */
function rest(scene, view) {
  const {limits, tool} = scene;
  const box = boxOf({...scene, view});
  scene.outbox.push({
    offer: limits.subject ? null : box,
    middleInView: middleInView(limits, view, box),
    revision: tool.revision,
  });
}

function draw(canvas, scene) {
  drawBox(canvas, scene.brush.paint, boxOnScreen(scene), scene.limits.area);
}

export const crop = {
  label: 'Crop',
  margin: MARGIN_PX,
  ownView,
  revise,
  rest,
  claims,
  down,
  move,
  hold,
  up,
  cancel,
  draw,
};
