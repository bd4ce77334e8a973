'worklet';

import {clamp, distance} from '../rect';
import {TOOLS} from '../tools/tools';
import {zoomTo} from '../viewport';
import {fling, FLING_SAMPLE_MS, springBack, toggleZoom} from './glide';
import {focusOf, followGrip, takeGrip} from './grip';

// Decides what raw touches mean. A gesture lasts from the first finger down to
// the last one up. It starts with the scene's tool, if there is one, and holds
// the image from the moment that a second finger lands.

// A mark younger or shorter than this was only the start of a pinch.
const PINCH_LEAD_MS = 150;
const PINCH_LEAD_PX = 12;

const TAP_MS = 300;
const TAP_SLOP_PX = 10;
const DOUBLE_TAP_GAP_MS = 300;
const DOUBLE_TAP_SLOP_PX = 44;

const heldPoints = gesture => Array.from(gesture.fingers.values());

export function moveView(scene, view, now) {
  scene.view = view;
  scene.movedAt = now;
  scene.isSharp = false;
  scene.needsPaint = true;
}

function endAction(scene, how) {
  const {gesture} = scene;
  if (gesture.action) {
    const {tool, state} = gesture.action;
    gesture.action = null;
    TOOLS[tool][how](scene, state, gesture.focus);
    scene.needsPaint = true;
  }
}

function regrip(scene) {
  const {gesture} = scene;
  gesture.grip = takeGrip(scene.limits, scene.view, heldPoints(gesture));
  gesture.trail = [];
}

function begin(scene, finger, now) {
  const {tool} = scene;
  scene.glide = null;
  scene.gesture = {
    fingers: new Map(),
    startedAt: now,
    travelled: 0,
    focus: finger,
    pinchFocus: null,
    action: tool && {
      tool: tool.name,
      state: TOOLS[tool.name].down(scene, finger),
    },
    grip: null,
    trail: [],
  };
  scene.needsPaint = scene.needsPaint || Boolean(tool);
}

/** Each of these takes the changed touches, as a list of {id, x, y}. */
export function touchDown(scene, touches, now) {
  // A touch can come before the JS thread has passed on the layout.
  if (!scene.view) {
    return;
  }
  for (const {id, x, y} of touches) {
    if (!scene.gesture) {
      begin(scene, {x, y}, now);
    }
    const {gesture} = scene;
    gesture.fingers.set(id, {x, y});
    if (gesture.fingers.size > 1) {
      const wasMeant =
        now - gesture.startedAt >= PINCH_LEAD_MS &&
        gesture.travelled >= PINCH_LEAD_PX;
      endAction(scene, wasMeant ? 'up' : 'cancel');
      gesture.pinchFocus = focusOf(heldPoints(gesture));
    }
    if (!gesture.action) {
      regrip(scene);
    }
  }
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
  gesture.travelled += distance(gesture.focus, focus);
  gesture.focus = focus;
  if (gesture.action) {
    TOOLS[gesture.action.tool].move(scene, gesture.action.state, focus);
    scene.needsPaint = true;
  } else if (gesture.grip) {
    gesture.pinchFocus = points.length > 1 ? focus : gesture.pinchFocus;
    gesture.trail = [
      ...gesture.trail.filter(({at}) => now - at <= FLING_SAMPLE_MS),
      {...focus, at: now},
    ];
    moveView(
      scene,
      followGrip(scene.limits, scene.view, gesture.grip, points),
      now,
    );
  }
}

/** The glide that a double tap or a fling asks for. A tool would swallow dots. */
function glideOnRelease(scene, gesture, now) {
  const {focus, startedAt, travelled, pinchFocus} = gesture;
  const earlier = scene.lastTap;
  scene.lastTap = null;
  if (pinchFocus || travelled > TAP_SLOP_PX || now - startedAt > TAP_MS) {
    return (
      springBack(scene, pinchFocus ?? focus, now) ??
      fling(scene, gesture.trail, now)
    );
  }
  if (
    earlier &&
    startedAt - earlier.at <= DOUBLE_TAP_GAP_MS &&
    distance(earlier, focus) <= DOUBLE_TAP_SLOP_PX
  ) {
    return toggleZoom(scene, focus, now);
  }
  scene.lastTap = {...focus, at: now};
  return null;
}

function finish(scene, glide, now) {
  const {pinchFocus, focus} = scene.gesture;
  scene.gesture = null;
  scene.glide = glide ?? springBack(scene, pinchFocus ?? focus, now);
}

export function touchUp(scene, touches, now) {
  const {gesture} = scene;
  if (!gesture) {
    return;
  }
  touchMove(scene, touches, now);
  touches.forEach(({id}) => gesture.fingers.delete(id));
  if (gesture.fingers.size > 0) {
    regrip(scene);
  } else {
    endAction(scene, 'up');
    finish(scene, scene.tool ? null : glideOnRelease(scene, gesture, now), now);
  }
}

/** The system took the touches, say for a swipe from the screen's edge. */
export function touchCancel(scene, touches, now) {
  if (scene.gesture) {
    endAction(scene, 'cancel');
    finish(scene, null, now);
  }
}

/** Ends what a finger is doing, keeping it, before its tool or view changes. */
export function interrupt(scene) {
  if (scene.gesture) {
    endAction(scene, 'up');
    scene.gesture.grip = null;
  }
}

export function zoomBy(scene, focus, factor, now) {
  if (scene.view && !scene.gesture) {
    const {limits, view} = scene;
    scene.glide = null;
    moveView(
      scene,
      zoomTo(
        limits,
        view,
        focus,
        clamp(view.scale * factor, limits.least, limits.most),
      ),
      now,
    );
  }
}
