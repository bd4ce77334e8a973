'worklet';

import {clamp} from '../geometry/rect';
import {isMiddle} from './handles';

/** Width over height, by the name that the user sees. */
export const RATIOS = {free: null, '1:1': 1, '4:3': 4 / 3, '16:9': 16 / 9};

const heightFor = (w, ratio, most) => clamp(Math.round(w / ratio), 1, most);

/** The largest box of `ratio` that `size` holds, as near `middle` as `bounds` allow. */
export function fitRatio(size, ratio, middle, bounds) {
  const w = Math.min(size.w, Math.round(size.h * ratio));
  const h = heightFor(w, ratio, size.h);
  return {
    x: clamp(Math.round(middle.x - w / 2), 0, bounds.w - w),
    y: clamp(Math.round(middle.y - h / 2), 0, bounds.h - h),
    w,
    h,
  };
}

/** How long an axis can get while its opposite edge stays put. */
function roomFor(side, start, length, limit) {
  if (side === 0) {
    return limit;
  }
  return side > 0 ? limit - start : start + length;
}

/** An axis grows from its opposite edge, or if no edge is held, from `pivot`. */
function startFor(side, start, length, newLength, limit, pivot) {
  const share = side ? (1 - side) / 2 : (pivot - start) / length;
  const moved = start + (length - newLength) * share;
  return clamp(Math.round(moved), 0, limit - newLength);
}

// A box already under the least size may stay so: grabbing it changes nothing.
const resize = (length, growth, least, room) =>
  clamp(Math.round(length + growth), Math.min(length, Math.ceil(least)), room);

function resizedBy(box, {across, down}, shift, {bounds, ratio, least}) {
  const roomW = roomFor(across, box.x, box.w, bounds.w);
  const roomH = roomFor(down, box.y, box.h, bounds.h);
  const wider = across * shift.x;
  const taller = down * shift.y;
  if (!ratio) {
    return {
      w: resize(box.w, wider, least, roomW),
      h: resize(box.h, taller, least, roomH),
    };
  }
  const growth = (wider + taller * ratio) / (Math.abs(across) + Math.abs(down));
  const w = resize(
    box.w,
    growth,
    least * ratio,
    Math.min(roomW, Math.round(roomH * ratio)),
  );
  return {w, h: heightFor(w, ratio, roomH)};
}

/**
 * `box` after its handle moves by `shift`. `rules` gives the image's `bounds`,
 * the locked `ratio`, the `least` side and the `pivot`, all in image pixels.
 */
export function dragBox(box, handle, shift, rules) {
  const {bounds, pivot} = rules;
  if (isMiddle(handle)) {
    return {
      ...box,
      x: clamp(Math.round(box.x + shift.x), 0, bounds.w - box.w),
      y: clamp(Math.round(box.y + shift.y), 0, bounds.h - box.h),
    };
  }
  const {w, h} = resizedBy(box, handle, shift, rules);
  return {
    x: startFor(handle.across, box.x, box.w, w, bounds.w, pivot.x),
    y: startFor(handle.down, box.y, box.h, h, bounds.h, pivot.y),
    w,
    h,
  };
}
