'worklet';

import {centreOf, clamp} from './rect';

// A view is {scale, x, y}: it puts image point p at p * scale + (x, y).

const MAX_ZOOM = 8;
// Past this height for its width, a whole image is too small to read.
const TALL_RATIO = 3;
// How far a pinch can stretch past a limit, as a logarithm of scale.
const STRETCH = Math.log(1.35);
// Views this close, in px, draw the same picture.
const TOLERANCE_PX = 0.001;

export const toScreen = (view, {x, y}) => ({
  x: x * view.scale + view.x,
  y: y * view.scale + view.y,
});

export const toImage = (view, {x, y}) => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
});

export const rectToScreen = (view, rect) => ({
  ...toScreen(view, rect),
  w: rect.w * view.scale,
  h: rect.h * view.scale,
});

export const rectToImage = (view, rect) => ({
  ...toImage(view, rect),
  w: rect.w / view.scale,
  h: rect.h / view.scale,
});

export const magnify = ({scale, x, y}, by) => ({
  scale: scale * by,
  x: x * by,
  y: y * by,
});

/** The view at `scale` that puts an image point on a screen point. */
export const pin = (imagePoint, screenPoint, scale) => ({
  scale,
  x: screenPoint.x - imagePoint.x * scale,
  y: screenPoint.y - imagePoint.y * scale,
});

export const sameView = (a, b) =>
  Math.abs(a.scale / b.scale - 1) < 1e-9 &&
  Math.abs(a.x - b.x) < TOLERANCE_PX &&
  Math.abs(a.y - b.y) < TOLERANCE_PX;

export const blend = (from, to, share) => ({
  scale: from.scale + (to.scale - from.scale) * share,
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/**
 * How `frame`, a part of the image, may be shown in `area`, a part of the
 * screen. With `showsWhole`, even a tall frame can zoom out until it fits.
 */
export function limitsFor(frame, area, showsWhole) {
  const whole = Math.min(area.w / frame.w, area.h / frame.h);
  const oneX = frame.h > TALL_RATIO * frame.w ? area.w / frame.w : whole;
  return {frame, area, least: showsWhole ? whole : oneX, most: oneX * MAX_ZOOM};
}

function offsetRange(start, length, areaStart, areaLength) {
  const flush = areaStart - start;
  const slack = areaLength - length;
  return slack > 0
    ? [flush + slack / 2, flush + slack / 2]
    : [flush + slack, flush];
}

/** The offsets at which each axis is centred, or leaves no gap at an edge. */
export const offsetRanges = ({frame, area}, scale) => ({
  x: offsetRange(frame.x * scale, frame.w * scale, area.x, area.w),
  y: offsetRange(frame.y * scale, frame.h * scale, area.y, area.h),
});

/** The nearest allowed view, zooming around the screen point `focus`. */
export function confine(limits, view, focus) {
  const scale = clamp(view.scale, limits.least, limits.most);
  const {x, y} = pin(toImage(view, focus), focus, scale);
  const ranges = offsetRanges(limits, scale);
  return {scale, x: clamp(x, ...ranges.x), y: clamp(y, ...ranges.y)};
}

export const zoomTo = (limits, view, focus, scale) =>
  confine(limits, pin(toImage(view, focus), focus, scale), focus);

/** Fully zoomed out, at the top. */
export const homeView = limits =>
  confine(limits, pin(limits.frame, limits.area, limits.least), limits.area);

/** The same zoom and the same middle, after the screen changes size. */
export function carryOver(view, from, to) {
  const middle = centreOf(to.area);
  const scale = (view.scale / from.least) * to.least;
  return confine(
    to,
    pin(toImage(view, centreOf(from.area)), middle, scale),
    middle,
  );
}

function pastLimits({least, most}, scale, reshape) {
  const allowed = clamp(scale, least, most);
  const excess = Math.log(scale / allowed);
  return allowed * Math.exp(Math.sign(excess) * reshape(Math.abs(excess)));
}

/** The scale to show when the fingers ask for `scale`. */
export const stretch = (limits, scale) =>
  pastLimits(limits, scale, excess => (STRETCH * excess) / (STRETCH + excess));

/** The inverse of `stretch`, so that a new grip starts with no jump. */
export const unstretch = (limits, scale) =>
  pastLimits(limits, scale, excess => (STRETCH * excess) / (STRETCH - excess));
