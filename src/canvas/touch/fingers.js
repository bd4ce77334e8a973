'worklet';

import {clamp, contains, distance, offsetOf, shifted} from '../geometry/rect';
import {takeAllSteps} from '../scene/steps';
import {TOOLS} from '../tools/tools';
import {zoomTo} from '../geometry/viewport';
import {FLING_SAMPLE_MS, letGo, moveView, springBack} from './glide';
import {focusOf, followGrip, takeGrip} from './grip';
import {announceRest} from './motion';
import {endSwipe, followSwipe} from './pages';
import {isTap, takeTap} from './taps';

// Decides what raw touches mean. A gesture lasts from the first finger down to
// the last one up. It starts with the scene's tool, if that wants the finger,
// and holds the image from the moment that a second finger lands.

// A mark younger or shorter than this was only the start of a pinch.
const PINCH_LEAD_MS = 150;
const PINCH_LEAD_PX = 12;

const heldPoints = gesture => Array.from(gesture.fingers.values());

function endAction(scene, how, now) {
  const {gesture} = scene;
  if (gesture.action) {
    const {tool, state} = gesture.action;
    gesture.action = null;
    TOOLS[tool][how](scene, state, gesture.focus, now);
    scene.needsPaint = true;
  }
}

function regrip(scene) {
  const {gesture} = scene;
  const points = heldPoints(gesture);
  scene.glide = null;
  gesture.grip = takeGrip(scene.limits, scene.view, points);
  gesture.focus = focusOf(points);
}

function begin(scene, {id, x, y}, now) {
  const {tool} = scene;
  const finger = {x, y};
  const gesture = {
    fingers: new Map([[id, finger]]),
    startedAt: now,
    lastAt: now,
    earlierTap: scene.lastTap,
    stopped: Boolean(scene.glide),
    focus: finger,
    pinchFocus: null,
    travelled: 0,
    /** How far the fingers have carried the focus, and its last moments. */
    pan: {x: 0, y: 0},
    trail: [],
    action: null,
    grip: null,
  };
  scene.gesture = gesture;
  scene.lastTap = null;
  // A finger on the toolbar does nothing here, unless another joins it.
  if (contains(scene.screen, finger)) {
    scene.glide = null;
    gesture.isOnCanvas = true;
    takeAllSteps(scene);
    const state = tool && TOOLS[tool.name].down(scene, finger, now);
    if (state) {
      gesture.action = {tool: tool.name, state};
      scene.needsPaint = true;
    } else {
      regrip(scene);
    }
  }
}

function join(scene, {id, x, y}, now) {
  const {gesture} = scene;
  const wasMeant =
    now - gesture.startedAt >= PINCH_LEAD_MS &&
    gesture.travelled >= PINCH_LEAD_PX;
  endAction(scene, wasMeant ? 'up' : 'cancel', now);
  gesture.fingers.set(id, {x, y});
  regrip(scene);
  gesture.pinchFocus = gesture.focus;
  gesture.swipe = null;
  scene.isSliding = false;
}

/** Each of these takes the changed touches, as a list of {id, x, y}. */
export function touchDown(scene, touches, now) {
  // A touch can come before the JS thread has passed on the layout.
  if (scene.view) {
    touches.forEach(touch => (scene.gesture ? join : begin)(scene, touch, now));
  }
}

function carry(scene, points, step, now) {
  const {gesture, limits} = scene;
  gesture.pan = shifted(gesture.pan, step);
  gesture.pinchFocus = points.length > 1 ? gesture.focus : gesture.pinchFocus;
  if (!followSwipe(scene, gesture, now)) {
    moveView(scene, followGrip(limits, scene.view, gesture.grip, points), now);
  }
  gesture.trail = [
    ...gesture.trail.filter(({at}) => now - at <= FLING_SAMPLE_MS),
    {...gesture.pan, scale: scene.view.scale, at: now},
  ];
}

export function touchMove(scene, touches, now) {
  const {gesture} = scene;
  const moved = touches.filter(
    touch =>
      gesture?.fingers.has(touch.id) &&
      distance(gesture.fingers.get(touch.id), touch) > 0,
  );
  if (moved.length === 0) {
    return;
  }
  moved.forEach(({id, x, y}) => gesture.fingers.set(id, {x, y}));
  const points = heldPoints(gesture);
  const focus = focusOf(points);
  const step = offsetOf(gesture.focus, focus);
  gesture.travelled += Math.hypot(step.x, step.y);
  gesture.focus = focus;
  gesture.lastAt = now;
  if (gesture.action) {
    TOOLS[gesture.action.tool].move(scene, gesture.action.state, focus, now);
    scene.needsPaint = true;
  } else if (gesture.grip) {
    carry(scene, points, step, now);
  }
}

function release(scene, gesture, now) {
  if (gesture.swipe) {
    return endSwipe(scene, gesture, now);
  }
  return !scene.tool && isTap(gesture, now)
    ? takeTap(scene, gesture, now)
    : letGo(scene, gesture, now);
}

function finish(scene) {
  const {pinchFocus, focus} = scene.gesture;
  scene.gesture = null;
  scene.glide = scene.glide ?? springBack(scene, pinchFocus ?? focus);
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
    endAction(scene, 'up', now);
    scene.glide = gesture.grip ? release(scene, gesture, now) : scene.glide;
    finish(scene);
  } else if (gesture.grip) {
    regrip(scene);
  }
}

/** The system took the touches, say for a swipe from the screen's edge. */
export function touchCancel(scene, touches, now) {
  if (scene.gesture) {
    endAction(scene, 'cancel', now);
    finish(scene);
  }
}

/** Ends what a finger is doing, keeping it, before its tool or view changes. */
export function interrupt(scene) {
  if (scene.gesture) {
    endAction(scene, 'up', scene.gesture.lastAt);
    scene.gesture.grip = null;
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
