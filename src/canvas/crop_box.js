'worklet';

import {clamp, contains, distance, inflate} from './rect';

/** Width over height, by the name that the user sees. */
export const RATIOS = {free: null, '1:1': 1, '4:3': 4 / 3, '16:9': 16 / 9};

const HANDLE_TARGET_PX = 44;

/** A handle names the edges that it moves: -1 the near one, 1 the far one. */
export const HANDLES = [-1, 0, 1]
  .flatMap(across => [-1, 0, 1].map(down => ({across, down})))
  .filter(({across, down}) => across !== 0 || down !== 0);

const INSIDE = {across: 0, down: 0};

export const handlePoint = (box, {across, down}) => ({
  x: box.x + (box.w * (across + 1)) / 2,
  y: box.y + (box.h * (down + 1)) / 2,
});

/** What a finger holds: the nearest handle in reach, the inside, or nothing. */
export function handleAt(screenBox, finger) {
  const target = inflate({...finger, w: 0, h: 0}, HANDLE_TARGET_PX / 2);
  const gap = handle => distance(handlePoint(screenBox, handle), finger);
  const [nearest] = HANDLES.filter(handle =>
    contains(target, handlePoint(screenBox, handle)),
  ).sort((a, b) => gap(a) - gap(b));
  return nearest ?? (contains(screenBox, finger) ? INSIDE : null);
}

const heightFor = (w, ratio, most) => clamp(Math.round(w / ratio), 1, most);

/** The largest box of `ratio` centred in `outer`, in whole pixels. */
export function fitRatio(outer, ratio) {
  if (!ratio) {
    return outer;
  }
  const w = Math.min(outer.w, Math.round(outer.h * ratio));
  const h = heightFor(w, ratio, outer.h);
  return {
    x: outer.x + Math.floor((outer.w - w) / 2),
    y: outer.y + Math.floor((outer.h - h) / 2),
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

function startFor(side, start, length, newLength, limit) {
  const moved = start + ((length - newLength) * (1 - side)) / 2;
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
 * the locked `ratio` and the `least` side, all in image pixels.
 */
export function dragBox(box, handle, shift, rules) {
  const {bounds} = rules;
  if (handle.across === 0 && handle.down === 0) {
    return {
      ...box,
      x: clamp(Math.round(box.x + shift.x), 0, bounds.w - box.w),
      y: clamp(Math.round(box.y + shift.y), 0, bounds.h - box.h),
    };
  }
  const {w, h} = resizedBy(box, handle, shift, rules);
  return {
    x: startFor(handle.across, box.x, box.w, w, bounds.w),
    y: startFor(handle.down, box.y, box.h, h, bounds.h),
    w,
    h,
  };
}
