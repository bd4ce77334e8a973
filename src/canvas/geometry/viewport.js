'worklet';

import {ACROSS, centreOf, clamp, DOWN} from './rect';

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

export const rectToScreen = (view, {x, y, w, h}) => ({
  x: x * view.scale + view.x,
  y: y * view.scale + view.y,
  w: w * view.scale,
  h: h * view.scale,
});

export const rectToImage = (view, {x, y, w, h}) => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
  w: w / view.scale,
  h: h / view.scale,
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

export const isTall = ({w, h}) => h > TALL_RATIO * w;

/** The scale at which all of `rect` just fits in `area`. */
export const scaleToFit = (rect, area) =>
  Math.min(area.w / rect.w, area.h / rect.h);

/** The scale that counts as 1×. */
export const oneXOf = (rect, area) =>
  isTall(rect) ? area.w / rect.w : scaleToFit(rect, area);

/**
 * How `frame`, a part of the image, may be shown in `area`, a part of the
 * screen. A `subject`, if one is added, is a part of the frame that can be
 * centred. All of it stays in the area, or if it is too large, it fills half.
 */
export function limitsFor(frame, area) {
  const oneX = oneXOf(frame, area);
  const least = scaleToFit(frame, area);
  return {frame, area, least, oneX, most: oneX * MAX_ZOOM, subject: null};
}

/** The offsets at which `rect` is centred on an axis, or leaves no gap. */
function filling(rect, area, scale, [start, length]) {
  const flush = area[start] - rect[start] * scale;
  const slack = area[length] - rect[length] * scale;
  return slack > 0
    ? [flush + slack / 2, flush + slack / 2]
    : [flush + slack, flush];
}

function offsetRange({frame, subject, area}, scale, axis) {
  const [least, most] = filling(frame, area, scale, axis);
  if (!subject) {
    return [least, most];
  }
  const [start, length] = axis;
  const [from, to] = filling(subject, area, scale, axis);
  const size = subject[length] * scale;
  const kept = size <= area[length] + TOLERANCE_PX ? size : area[length] / 2;
  const flush = area[start] - subject[start] * scale;
  const inSight = [flush - size + kept, flush + area[length] - kept];
  return [
    clamp(Math.min(least, from), ...inSight),
    clamp(Math.max(most, to), ...inSight),
  ];
}

/** The nearest allowed view, zooming around the screen point `focus`. */
export function confine(limits, view, focus) {
  const scale = clamp(view.scale, limits.least, limits.most);
  const {x, y} = pin(toImage(view, focus), focus, scale);
  return {
    scale,
    x: clamp(x, ...offsetRange(limits, scale, ACROSS)),
    y: clamp(y, ...offsetRange(limits, scale, DOWN)),
  };
}

/** Where a pinch left a gap, panning may close it but not widen it. */
export function panBy(limits, view, shift) {
  function along(axis) {
    const [start] = axis;
    const [least, most] = offsetRange(limits, view.scale, axis);
    return clamp(
      view[start] + shift[start],
      Math.min(least, view[start]),
      Math.max(most, view[start]),
    );
  }
  return {scale: view.scale, x: along(ACROSS), y: along(DOWN)};
}

export const zoomTo = (limits, view, focus, scale) =>
  confine(limits, pin(toImage(view, focus), focus, scale), focus);

/** The allowed view that comes nearest to having an image point in the middle. */
export function centreOn(limits, point, scale) {
  const middle = centreOf(limits.area);
  return confine(limits, pin(point, middle, scale), middle);
}

/** At 1×, reading on from the image point `top`. */
export const homeView = (limits, top) =>
  confine(limits, pin(top, limits.area, limits.oneX), limits.area);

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
