'worklet';

import {blend, confine, sameView, zoomTo} from '../viewport';

// A glide carries the view on after the fingers have left, easing out.

const SETTLE_MS = 250;
const FLING_MS = 900;
// The speed of a fling is that of the finger's last moments.
export const FLING_SAMPLE_MS = 100;
const LEAST_FLING_PX_PER_MS = 0.1;
const DOUBLE_TAP_ZOOM = 3;
// Under this zoom, a double tap counts the view as not zoomed.
const UNZOOMED = 1.01;

const glideTo = (from, to, now) =>
  sameView(from, to) ? null : {from, to, startedAt: now, ms: SETTLE_MS};

/** Back within the limits, or null if the view already is. */
export const springBack = ({limits, view}, focus, now) =>
  glideTo(view, confine(limits, view, focus), now);

export function toggleZoom({limits, view}, tap, now) {
  const zoom = view.scale > limits.least * UNZOOMED ? 1 : DOUBLE_TAP_ZOOM;
  return glideTo(view, zoomTo(limits, view, tap, limits.least * zoom), now);
}

/** Onward at the speed of `trail`, a list of {x, y, at}, or null if it is slow. */
export function fling({view}, trail, now) {
  const recent = trail.filter(({at}) => now - at <= FLING_SAMPLE_MS);
  if (recent.length < 2) {
    return null;
  }
  const [first, last] = [recent[0], recent[recent.length - 1]];
  const ms = Math.max(now - first.at, 1);
  const speed = {x: (last.x - first.x) / ms, y: (last.y - first.y) / ms};
  if (Math.hypot(speed.x, speed.y) < LEAST_FLING_PX_PER_MS) {
    return null;
  }
  // A cubic ease-out starts at three times its mean speed.
  const to = {
    ...view,
    x: view.x + (speed.x * FLING_MS) / 3,
    y: view.y + (speed.y * FLING_MS) / 3,
  };
  return {from: view, to, startedAt: now, ms: FLING_MS, stopsAtEdges: true};
}

export const hasEnded = (glide, now) => now - glide.startedAt >= glide.ms;

export function viewDuring(glide, limits, now) {
  const left = Math.max(0, 1 - (now - glide.startedAt) / glide.ms);
  const view = blend(glide.from, glide.to, 1 - left ** 3);
  return glide.stopsAtEdges ? confine(limits, view, limits.area) : view;
}
