'worklet';

import {placeOf} from '../geometry/place';
import {contains, offsetOf, shifted} from '../geometry/rect';
import {takeAllSteps} from '../scene/steps';
import {TOOLS} from '../tools/tools';
import {
  FLING_SAMPLE_MS,
  isFlinging,
  isZoomedIn,
  moveView,
  restingView,
} from './glide';
import {focusOf, followGrip, takeGrip} from './grip';
import {followScrollbar, isOnScrollbar, takeScrollbar} from './scrollbar';
import {followSwipe, startSwipe} from './swipe';
import {TAP_SLOP_PX} from './taps';

// A gesture lasts from the first finger down to the last one up. One finger has
// the tool's `action`, or else the `scrollbar`, or else a `grip` on the image,
// which may be a `swipe`. From the moment that a second lands, it is a grip.

export const heldPoints = gesture => Array.from(gesture.fingers.values());

/** Lets the store and the tool know where the view will come to rest. */
export function announceRest(scene) {
  const view = restingView(scene);
  const place = placeOf(scene.limits, view);
  if (['x', 'y', 'zoom'].some(key => place[key] !== scene.place?.[key])) {
    scene.place = place;
    scene.outbox.push({place});
  }
  TOOLS[scene.tool?.name]?.rest?.(scene, view);
}

/** Fingers on the canvas stop whatever it was doing by itself. */
function takeOver(scene) {
  scene.gesture.isOnCanvas = true;
  scene.gesture.restingScale = restingView(scene).scale;
  scene.glide = null;
  takeAllSteps(scene);
}

export function regrip(scene) {
  const {gesture} = scene;
  const points = heldPoints(gesture);
  takeOver(scene);
  gesture.grip = takeGrip(scene.limits, scene.view, points);
  gesture.focus = focusOf(points);
}

function startOneFinger(scene, now) {
  const {gesture, tool} = scene;
  const state = tool && TOOLS[tool.name].down(scene, gesture.focus, now);
  if (state) {
    gesture.action = {tool: tool.name, state};
    scene.needsPaint = true;
  } else {
    gesture.grip = takeGrip(scene.limits, scene.view, [gesture.focus]);
    gesture.swipe =
      scene.pages && !isZoomedIn(scene) ? startSwipe(scene) : null;
  }
}

const takesScrollbar = (scene, finger) =>
  isOnScrollbar(scene, finger) &&
  !TOOLS[scene.tool?.name]?.claims?.(scene, finger);

export function beginGesture(scene, {id, x, y}, now) {
  const finger = {x, y};
  const gesture = {
    fingers: new Map([[id, finger]]),
    startedAt: now,
    lastAt: now,
    earlierTap: scene.lastTap,
    stoppedFling: isFlinging(scene),
    /** A finger on a bar does nothing here, unless another joins it. */
    isOnCanvas: false,
    /** A pinch with one finger on the canvas and one on a bar. */
    spansBar: false,
    /** The scale that the view was gliding to, which only a pinch overrules. */
    restingScale: null,
    /** Until it moves, it may only be stopping a fling or taking the scrollbar. */
    isUndecided: false,
    focus: finger,
    pinchFocus: null,
    travelled: 0,
    /** How far the fingers have carried the focus, and its last moments. */
    pan: {x: 0, y: 0},
    trail: [],
    action: null,
    scrollbar: null,
    grip: null,
    swipe: null,
  };
  scene.gesture = gesture;
  scene.lastTap = null;
  if (contains(scene.screen, finger)) {
    takeOver(scene);
    if ((scene.tool && gesture.stoppedFling) || takesScrollbar(scene, finger)) {
      gesture.isUndecided = true;
    } else {
      startOneFinger(scene, now);
    }
  } else if (gesture.stoppedFling) {
    // So that Apply or Undo acts on what is in view as it is pressed.
    scene.glide = null;
    announceRest(scene);
  }
}

/** Returns whether a finger that has come to `point` shows what it is for. */
export function decideGesture(scene, point, now) {
  const {gesture} = scene;
  const {x, y} = offsetOf(gesture.focus, point);
  if (Math.hypot(x, y) <= TAP_SLOP_PX) {
    return false;
  }
  gesture.isUndecided = false;
  if (Math.abs(y) > Math.abs(x) && takesScrollbar(scene, gesture.focus)) {
    gesture.scrollbar = takeScrollbar(scene, gesture.focus);
  } else {
    startOneFinger(scene, now);
  }
  return true;
}

function carry(scene, points, step, now) {
  const {gesture, limits} = scene;
  gesture.pan = shifted(gesture.pan, step);
  gesture.pinchFocus = points.length > 1 ? gesture.focus : gesture.pinchFocus;
  if (gesture.swipe) {
    followSwipe(scene, gesture, now);
  } else {
    moveView(scene, followGrip(limits, scene.view, gesture.grip, points), now);
  }
  gesture.trail = [
    ...gesture.trail.filter(({at}) => now - at <= FLING_SAMPLE_MS),
    {...gesture.pan, scale: scene.view.scale, at: now},
  ];
}

/** Moves whatever the gesture holds to where its fingers now are. */
export function followGesture(scene, now) {
  const {gesture, limits} = scene;
  const points = heldPoints(gesture);
  const focus = focusOf(points);
  const step = offsetOf(gesture.focus, focus);
  gesture.travelled += Math.hypot(step.x, step.y);
  gesture.focus = focus;
  gesture.lastAt = now;
  if (gesture.action) {
    TOOLS[gesture.action.tool].move(scene, gesture.action.state, focus, now);
    scene.needsPaint = true;
  } else if (gesture.scrollbar) {
    moveView(scene, followScrollbar(limits, gesture.scrollbar, focus), now);
  } else if (gesture.grip) {
    carry(scene, points, step, now);
  }
}

/** Lets go of whatever it holds. `how` is the tool's 'up' or 'cancel'. */
export function releaseGesture(scene, how, now) {
  const {gesture} = scene;
  const {action, scrollbar} = gesture;
  Object.assign(gesture, {
    isUndecided: false,
    action: null,
    scrollbar: null,
    grip: null,
    swipe: null,
  });
  if (action) {
    TOOLS[action.tool][how](scene, action.state, gesture.focus, now);
  }
  scene.needsPaint = scene.needsPaint || Boolean(action ?? scrollbar);
}
