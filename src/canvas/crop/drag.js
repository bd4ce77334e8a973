'worklet';

import {ACROSS, centreOf, clamp, DOWN, sameRect} from '../geometry/rect';
import {rectToScreen, toImage} from '../geometry/viewport';
import {dragBox} from './box';
import {edgeOf, handleAt, isMiddle, isOffScreen, shownBox} from './handles';

// One finger's drag on the crop box. It has a hold on each axis that it moves,
// and a `view` through which the finger points at the image.

// Less than a line of a page that fills the screen's width.
const LEAST_SIDE_PX = 14;
// A shorter drag is a thumb's wobble: it neither pulls an edge in nor scrolls.
const WOBBLE_PX = 8;
// A box this many times the area's size would move unseen, so its inside scrolls.
const OUTGROWN = 1.2;
// Scrolling starts this near the area's edge, and is fastest this much further.
const SCROLL_NEAR_PX = 8;
const SCROLL_DEPTH_PX = 48;
const SCROLL_PX_PER_MS = 0.9;
// A late frame must not scroll by a leap.
const LONGEST_FRAME_MS = 50;

/** `side` is the edge that is held, or 0 for the box itself. */
function holdOn(onScreen, area, view, finger, axis, side) {
  const [start] = axis;
  const at = side
    ? edgeOf(shownBox(onScreen, area), axis, side)
    : finger[start];
  const truly = side ? edgeOf(onScreen, axis, side) : at;
  return {
    axis,
    side,
    // Where the finger puts the held point on screen, and how far that has ranged.
    at,
    first: at,
    least: at,
    most: at,
    fromFinger: at - finger[start],
    inImage: (truly - view[start]) / view.scale,
    isSign: isOffScreen(onScreen, area, axis, side),
  };
}

/** Null where the finger scrolls instead. */
export function startDrag({area, frame}, view, {box, ratio}, finger, now) {
  const onScreen = rectToScreen(view, box);
  const handle = handleAt(onScreen, area, finger);
  const isOutgrown = onScreen.w * onScreen.h > OUTGROWN * area.w * area.h;
  if (!handle || (isMiddle(handle) && (isOutgrown || sameRect(box, frame)))) {
    return null;
  }
  const holds = [
    holdOn(onScreen, area, view, finger, ACROSS, handle.across),
    holdOn(onScreen, area, view, finger, DOWN, handle.down),
  ].filter(({side}) => side || isMiddle(handle));
  const rules = {
    bounds: frame,
    ratio,
    pivot: toImage(view, centreOf(shownBox(onScreen, area))),
    least: LEAST_SIDE_PX / view.scale,
  };
  return {box, handle, holds, rules, area, view, scrolledAt: now};
}

export function followFinger({holds}, finger) {
  for (const hold of holds) {
    hold.at = finger[hold.axis[0]] + hold.fromFinger;
    hold.least = Math.min(hold.least, hold.at);
    hold.most = Math.max(hold.most, hold.at);
  }
}

export function draggedBox({box, handle, holds, rules, view}) {
  const shift = {x: 0, y: 0};
  for (const {axis, at, least, most, inImage, isSign} of holds) {
    if (!isSign || most - least > WOBBLE_PX) {
      shift[axis[0]] = (at - view[axis[0]]) / view.scale - inImage;
    }
  }
  return dragBox(box, handle, shift, rules);
}

/** What is held stays in the area. Past that, the image slides under it. */
export function viewDuringDrag(drag, box) {
  const view = {...drag.view};
  for (const {axis, side, first, inImage} of drag.holds) {
    const moved = edgeOf(box, axis, side) - edgeOf(drag.box, axis, side);
    const at = (inImage + moved) * view.scale + view[axis[0]];
    const near = edgeOf(drag.area, axis, -1) + (side > 0 ? LEAST_SIDE_PX : 0);
    const far = edgeOf(drag.area, axis, 1) - (side < 0 ? LEAST_SIDE_PX : 0);
    if (moved !== 0) {
      view[axis[0]] +=
        clamp(at, Math.min(near, first), Math.max(far, first)) - at;
    }
  }
  return view;
}

/** From -1 to 1: how hard a hold pushes at the area's near or far edge. */
function pushOf({axis, at, least, most}, area) {
  const near = edgeOf(area, axis, -1) + SCROLL_NEAR_PX;
  const far = edgeOf(area, axis, 1) - SCROLL_NEAR_PX;
  const onward = Math.max(at - Math.max(far, least + WOBBLE_PX), 0);
  const back = Math.max(Math.min(near, most - WOBBLE_PX) - at, 0);
  return clamp((onward - back) / SCROLL_DEPTH_PX, -1, 1);
}

const scrolledBy = (view, [start], px) => ({
  ...view,
  [start]: view[start] - px,
});

/** Scrolls by a frame's worth. Returns whether an edge is near, with more beyond it. */
export function scrollDrag(drag, now) {
  const ms = Math.min(now - drag.scrolledAt, LONGEST_FRAME_MS);
  let isScrolling = false;
  drag.scrolledAt = now;
  for (const hold of drag.holds) {
    const push = pushOf(hold, drag.area);
    const ahead = scrolledBy(
      drag.view,
      hold.axis,
      Math.sign(push) * drag.area.w,
    );
    if (!sameRect(draggedBox({...drag, view: ahead}), draggedBox(drag))) {
      const px = push * Math.abs(push) * SCROLL_PX_PER_MS * ms;
      drag.view = scrolledBy(drag.view, hold.axis, px);
      isScrolling = true;
    }
  }
  return isScrolling;
}
