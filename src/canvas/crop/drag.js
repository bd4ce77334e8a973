'worklet';

import {dragBox, handleAt, isMiddle} from './box';
import {boxInView, shownBox} from './view';
import {
  ACROSS,
  centreOf,
  clamp,
  DOWN,
  overlaps,
  sameRect,
  union,
} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';

// One finger's drag on the crop box. It has a hold on each axis that it moves.

// Less than a line of a page that fills the screen's width.
const LEAST_SIDE_PX = 14;
// A shorter drag is a thumb's wobble: it neither pulls an edge in nor scrolls.
const WOBBLE_PX = 8;
// Scrolling starts this near the area's edge, and is fastest this much further.
const SCROLL_NEAR_PX = 8;
const SCROLL_DEPTH_PX = 48;
const SCROLL_PX_PER_MS = 0.9;
// A late frame must not scroll by a leap.
const LONGEST_FRAME_MS = 50;

/** `side` is the edge that is held, or 0 for the box itself. */
function holdOn(limits, view, finger, [start, length], side) {
  const edgeOf = rect => rect[start] + (side > 0 ? rect[length] : 0);
  const shown = shownBox(limits, view);
  const at = side
    ? edgeOf(shown)
    : clamp(finger[start], shown[start], shown[start] + shown[length]);
  const truly = side ? edgeOf(rectToScreen(view, limits.subject)) : at;
  return {
    start,
    length,
    side,
    // Where the held point is on screen, and how far it has ranged.
    at,
    least: at,
    most: at,
    fromFinger: at - finger[start],
    inImage: (truly - view[start]) / view.scale,
    isOffScreen: Math.abs(truly - at) > 1,
  };
}

/** Null where the finger scrolls instead. */
export function startDrag(limits, view, finger, now) {
  const {subject: box, area, frame} = limits;
  const handle = handleAt(shownBox(limits, view), finger);
  const outgrowsArea = box.w * box.h * view.scale ** 2 > area.w * area.h + 1;
  // The whole image cannot move, and a box past the screen would move unseen.
  if (!handle || (isMiddle(handle) && (outgrowsArea || sameRect(box, frame)))) {
    return null;
  }
  const holds = [
    holdOn(limits, view, finger, ACROSS, handle.across),
    holdOn(limits, view, finger, DOWN, handle.down),
  ].filter(({side}) => side || isMiddle(handle));
  return {
    box,
    handle,
    holds,
    pivot: centreOf(boxInView(limits, view)),
    seen: rectToImage(view, area),
    heldAt: now,
  };
}

export function followFinger({holds}, finger) {
  for (const hold of holds) {
    hold.at = finger[hold.start] + hold.fromFinger;
    hold.least = Math.min(hold.least, hold.at);
    hold.most = Math.max(hold.most, hold.at);
  }
}

function shiftOf({start, length, side, at, ...hold}, area, view) {
  if (hold.isOffScreen && hold.most - hold.least <= WOBBLE_PX) {
    return 0;
  }
  const inArea = clamp(
    at,
    area[start] + (side > 0 ? LEAST_SIDE_PX : 0),
    area[start] + area[length] - (side < 0 ? LEAST_SIDE_PX : 0),
  );
  return (inArea - view[start]) / view.scale - hold.inImage;
}

/** The box as the drag now has it. It never leaves the area. */
export function draggedBox(drag, {frame, area, subject}, view, ratio) {
  const shift = {x: 0, y: 0};
  drag.holds.forEach(hold => (shift[hold.start] = shiftOf(hold, area, view)));
  const box = dragBox(drag.box, drag.handle, shift, {
    bounds: frame,
    ratio,
    pivot: drag.pivot,
    least: LEAST_SIDE_PX / view.scale,
  });
  const inView = rectToImage(view, area);
  drag.seen = union(drag.seen, inView);
  return overlaps(box, inView) ? box : subject;
}

/** From -1 to 1: how hard a hold pushes at the area's near or far edge. */
function pushOf({start, length, side, at, least, most}, area, box) {
  const [near, far] = [area[start], area[start] + area[length]];
  const onward = at - Math.max(far - SCROLL_NEAR_PX, least + WOBBLE_PX);
  const back = Math.min(near + SCROLL_NEAR_PX, most - WOBBLE_PX) - at;
  // An edge that closes in on the opposite one has nothing to scroll to.
  if (onward > 0 && (side >= 0 || box[start] + box[length] > far + 1)) {
    return Math.min(onward / SCROLL_DEPTH_PX, 1);
  }
  if (back > 0 && (side <= 0 || box[start] < near - 1)) {
    return -Math.min(back / SCROLL_DEPTH_PX, 1);
  }
  return 0;
}

/** How far the view scrolls in this frame, or null if no edge is near. */
export function scrollFor(drag, {area, subject}, view, now) {
  const box = rectToScreen(view, subject);
  const ms = Math.min(now - drag.heldAt, LONGEST_FRAME_MS);
  let shift = null;
  for (const hold of drag.holds) {
    const push = pushOf(hold, area, box);
    if (push !== 0) {
      const px = -push * Math.abs(push) * SCROLL_PX_PER_MS * ms;
      shift = {x: 0, y: 0, ...shift, [hold.start]: px};
    }
  }
  drag.heldAt = now;
  return shift;
}
