'worklet';

import {clamp, contains, distance} from '../geometry/rect';
import {zoomTo} from '../geometry/viewport';
import {
  announceRest,
  beginGesture,
  decideGesture,
  followGesture,
  heldPoints,
  regrip,
  releaseGesture,
} from './gesture';
import {letGo, moveView} from './glide';
import {endSwipe, startSwipe} from './swipe';
import {isTap, takeTap} from './taps';

// Turns raw touches into one gesture at a time.

// A mark younger or shorter than this was only the start of a pinch.
const PINCH_LEAD_MS = 300;
const PINCH_LEAD_PX = 40;

function join(scene, {id, x, y}, now) {
  const {gesture} = scene;
  const wasMeant =
    now - gesture.startedAt >= PINCH_LEAD_MS &&
    gesture.travelled >= PINCH_LEAD_PX;
  releaseGesture(scene, wasMeant ? 'up' : 'cancel', now);
  gesture.fingers.set(id, {x, y});
  regrip(scene);
  gesture.pinchFocus = gesture.focus;
  const areOnCanvas = heldPoints(gesture).map(at => contains(scene.screen, at));
  if (areOnCanvas.includes(true) && areOnCanvas.includes(false)) {
    gesture.spansBar = true;
  }
}

/** Each of these takes the changed touches, as a list of {id, x, y}. */
export function touchDown(scene, touches, now) {
  // A touch can come before the JS thread has passed on the layout.
  if (scene.view) {
    touches.forEach(touch =>
      (scene.gesture ? join : beginGesture)(scene, touch, now),
    );
  }
}

export function touchMove(scene, touches, now) {
  const {gesture} = scene;
  const moved = touches.filter(
    touch =>
      gesture?.fingers.has(touch.id) &&
      distance(gesture.fingers.get(touch.id), touch) > 0,
  );
  moved.forEach(({id, x, y}) => gesture.fingers.set(id, {x, y}));
  if (
    moved.length > 0 &&
    (!gesture.isUndecided || decideGesture(scene, moved[0], now))
  ) {
    followGesture(scene, now);
  }
}

function finish(scene, how, now) {
  const {gesture} = scene;
  releaseGesture(scene, how, now);
  scene.gesture = null;
  scene.glide = scene.glide ?? letGo(scene, gesture, now);
  announceRest(scene);
}

export function touchUp(scene, touches, now) {
  const {gesture} = scene;
  if (!gesture) {
    return;
  }
  touchMove(scene, touches, now);
  touches.forEach(({id}) => gesture.fingers.delete(id));
  if (gesture.fingers.size === 0) {
    if (!scene.tool && isTap(gesture, now)) {
      scene.glide = takeTap(scene, gesture, now);
    } else if (gesture.swipe) {
      endSwipe(scene, gesture, now);
    }
    finish(scene, 'up', now);
  } else if (gesture.grip) {
    regrip(scene);
  }
}

/** The system took the touches, say for a swipe from the screen's edge. */
export function touchCancel(scene, touches, now) {
  if (scene.gesture) {
    scene.gesture.trail = [];
    finish(scene, 'cancel', now);
  }
}

/** Ends what a finger is doing, keeping it, before its tool or view changes. */
export function interrupt(scene) {
  const {gesture} = scene;
  if (gesture) {
    releaseGesture(scene, 'up', gesture.lastAt);
    Object.assign(gesture, {restingScale: null, trail: []});
  }
}

/** Lets fingers go on after the page has changed under them: every swipe counts. */
export function holdNewPage(scene) {
  const {gesture} = scene;
  const wasSwipe = gesture?.swipe || gesture?.isUndecided;
  interrupt(scene);
  if (wasSwipe) {
    regrip(scene);
    gesture.swipe = startSwipe(scene);
  }
}

export function zoomBy(scene, focus, factor, now) {
  if (scene.view && !scene.gesture) {
    const {limits, view} = scene;
    const scale = clamp(view.scale * factor, limits.least, limits.most);
    scene.glide = null;
    moveView(scene, zoomTo(limits, view, focus, scale), now);
    announceRest(scene);
  }
}
