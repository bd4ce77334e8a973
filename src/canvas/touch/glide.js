'worklet';

import {distance, offsetOf, shifted} from '../geometry/rect';
import {confine, isTall, sameView, zoomTo} from '../geometry/viewport';

// A glide carries the view on after the fingers have left. It eases `from` one
// view `to` another, while a fling adds its `drift`, as far as the edges allow.

const SETTLE_MS = 250;
const FLING_MS = 900;
// The speed of a fling is that of the fingers' last moments.
export const FLING_SAMPLE_MS = 100;
const LEAST_FLING_PX_PER_MS = 0.1;
// Fingers whose spread changes by more than this are zooming, not throwing.
const FLING_SPREAD = 1.12;
const DOUBLE_TAP_ZOOM = 3;
// Within this factor of 1×, the view counts as not zoomed.
const UNZOOMED = 1.01;
// Two fingers that scroll a long page never keep their spread exactly.
const SCROLL_WOBBLE = 1.15;
// Any other pinch that ends this near 1× was meant to end there.
const PINCH_WOBBLE = 1.05;
// A fling with less than this to go looks as if it had stopped.
const FLING_END_PX = 3;

const STILL = {x: 0, y: 0};

const differsBy = (factor, a, b) => Math.max(a / b, b / a) > factor;

export const isZoomedIn = ({limits, view}) =>
  view.scale > limits.oneX * UNZOOMED;

/** Whether `time` has come. If not, the scene asks for a frame then. */
export function hasCome(scene, time, now) {
  scene.wakesAt = now < time ? Math.min(scene.wakesAt, time) : scene.wakesAt;
  return now >= time;
}

export function moveView(scene, view, now) {
  scene.view = view;
  scene.movedAt = now;
  scene.isSharp = false;
  scene.needsPaint = true;
}

/** Null if there is nowhere to go. Its clock starts with its first frame. */
export const glideTo = (from, to, ms) =>
  sameView(from, to)
    ? null
    : {from, to, ms: ms ?? SETTLE_MS, drift: STILL, isFling: false};

export function toggleZoom({limits, view}, tap) {
  const {oneX} = limits;
  const zoom = differsBy(UNZOOMED, view.scale, oneX) ? 1 : DOUBLE_TAP_ZOOM;
  return glideTo(view, zoomTo(limits, view, tap, oneX * zoom));
}

/** In px per ms, along `trail`, a list of {x, y, scale, at}. */
export function speedOf(trail, now) {
  const recent = trail.filter(({at}) => now - at <= FLING_SAMPLE_MS);
  const [first, last] = [recent[0], recent[recent.length - 1]];
  if (!first || differsBy(FLING_SPREAD, first.scale, last.scale)) {
    return STILL;
  }
  const {x, y} = offsetOf(first, last);
  const ms = Math.max(now - first.at, 1);
  return {x: x / ms, y: y / ms};
}

/** What the image does once `gesture` lets go of it. */
export function letGo({limits, view}, gesture, now) {
  const {focus, pinchFocus, restingScale, trail} = gesture;
  const wobble = isTall(limits.frame) ? SCROLL_WOBBLE : PINCH_WOBBLE;
  const pinched = differsBy(wobble, view.scale, limits.oneX)
    ? view.scale
    : limits.oneX;
  const scale = pinchFocus ? pinched : (restingScale ?? view.scale);
  const to = zoomTo(limits, view, pinchFocus ?? focus, scale);
  const {x, y} = speedOf(trail, now);
  if (Math.hypot(x, y) < LEAST_FLING_PX_PER_MS) {
    return glideTo(view, to);
  }
  // A cubic ease-out starts at three times its mean speed.
  const drift = {x: (x * FLING_MS) / 3, y: (y * FLING_MS) / 3};
  return {from: view, to, ms: SETTLE_MS, drift, isFling: true, startedAt: now};
}

const shareLeft = (elapsed, ms) => Math.max(0, 1 - elapsed / ms) ** 3;

function viewAfter({from, to, ms, drift}, limits, elapsed) {
  const flown = 1 - shareLeft(elapsed, FLING_MS);
  const flung = shifted(to, {x: drift.x * flown, y: drift.y * flown});
  const {scale, x, y} = confine(limits, flung, limits.area);
  const left = shareLeft(elapsed, ms);
  return {
    scale: scale + (from.scale - to.scale) * left,
    x: x + (from.x - to.x) * left,
    y: y + (from.y - to.y) * left,
  };
}

/** The view at which the scene will come to rest, if no finger stops it. */
export const restingView = ({glide, limits, view}) =>
  glide ? viewAfter(glide, limits, Infinity) : view;

export const isFlinging = scene =>
  Boolean(scene.glide) &&
  scene.glide.isFling &&
  distance(scene.view, restingView(scene)) > FLING_END_PX;

/** Moves the view to where its glide has come by `now`. */
export function glideOn(scene, now) {
  const {glide, limits} = scene;
  glide.startedAt = glide.startedAt ?? now;
  const view = viewAfter(glide, limits, now - glide.startedAt);
  const rest = restingView(scene);
  // A fling that has met an edge ends early.
  scene.glide = sameView(view, rest) ? null : glide;
  moveView(scene, scene.glide ? view : rest, now);
}
