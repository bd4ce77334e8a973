'worklet';

// A rect is {x, y, w, h} and a point is {x, y}.

/** An axis names a rect's start and its length. */
export const ACROSS = ['x', 'w'];
export const DOWN = ['y', 'h'];

export const clamp = (value, least, most) =>
  Math.min(Math.max(value, least), most);

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export const offsetOf = (from, to) => ({x: to.x - from.x, y: to.y - from.y});

/** A point, a rect or a view, moved by an offset. */
export const shifted = (placed, {x, y}) => ({
  ...placed,
  x: placed.x + x,
  y: placed.y + y,
});

export const centreOf = ({x, y, w, h}) => ({x: x + w / 2, y: y + h / 2});

export const rectOf = ({width, height}) => ({x: 0, y: 0, w: width, h: height});

export const fromEdges = (left, top, right, bottom) => ({
  x: left,
  y: top,
  w: right - left,
  h: bottom - top,
});

export const between = (a, b) =>
  fromEdges(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
  );

export const inflate = ({x, y, w, h}, by) => ({
  x: x - by,
  y: y - by,
  w: w + 2 * by,
  h: h + 2 * by,
});

export const roundOut = ({x, y, w, h}) =>
  fromEdges(Math.floor(x), Math.floor(y), Math.ceil(x + w), Math.ceil(y + h));

export const overlaps = (a, b) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

export const contains = (rect, {x, y, w = 0, h = 0}) =>
  x >= rect.x &&
  y >= rect.y &&
  x + w <= rect.x + rect.w &&
  y + h <= rect.y + rect.h;

export const nearestIn = (rect, {x, y}) => ({
  x: clamp(x, rect.x, rect.x + rect.w),
  y: clamp(y, rect.y, rect.y + rect.h),
});

export const intersection = (a, b) =>
  fromEdges(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(a.x + a.w, b.x + b.w),
    Math.min(a.y + a.h, b.y + b.h),
  );

export const union = (a, b) =>
  fromEdges(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x + a.w, b.x + b.w),
    Math.max(a.y + a.h, b.y + b.h),
  );

export const sameRect = (a, b) =>
  a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;

function evenEdges(start, length, most) {
  const count = Math.ceil(length / most);
  return Array.from({length: count + 1}, (_, index) =>
    Math.round(start + (index * length) / count),
  );
}

/** A rect of whole px, in the fewest even parts whose sides are at most `side`. */
export function splitEvenly({x, y, w, h}, side) {
  const [xs, ys] = [evenEdges(x, w, side), evenEdges(y, h, side)];
  return ys
    .slice(1)
    .flatMap((bottom, row) =>
      xs.slice(1).map((right, at) => fromEdges(xs[at], ys[row], right, bottom)),
    );
}

export const toSkiaRect = ({x, y, w, h}) => ({x, y, width: w, height: h});
