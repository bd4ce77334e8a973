'worklet';

import {clamp} from '../geometry/rect';
import {isTall, panBy, rectToImage} from '../geometry/viewport';

// The bar at a long page's side, which shows the place and can be dragged.

const INSET_PX = 5;
const LEAST_LENGTH_PX = 44;
// Any wider, and it would take the bars that are drawn in a page's margin.
const REACH_ACROSS_PX = 24;
const REACH_ALONG_PX = 12;

/**
 * Where the bar runs, as {x, top, bottom}, and the `pace`: how far the page
 * moves for each px that it does. Null where there is nothing to scroll.
 */
export function scrollbarOf({limits: {frame, area}, view, screen}) {
  const shown = rectToImage(view, area);
  if (!isTall(frame) || shown.h >= frame.h - 1) {
    return null;
  }
  const track = area.h - 2 * INSET_PX;
  const length = Math.max((track * shown.h) / frame.h, LEAST_LENGTH_PX);
  const share = clamp((shown.y - frame.y) / (frame.h - shown.h), 0, 1);
  const top = area.y + INSET_PX + share * (track - length);
  const pace = ((frame.h - shown.h) * view.scale) / (track - length);
  return {x: screen.w - INSET_PX, top, bottom: top + length, pace};
}

export function isOnScrollbar(scene, {x, y}) {
  const bar = scrollbarOf(scene);
  return (
    bar !== null &&
    bar.x - x <= REACH_ACROSS_PX &&
    Math.abs(y - clamp(y, bar.top, bar.bottom)) <= REACH_ALONG_PX
  );
}

export const takeScrollbar = (scene, finger) => ({
  view: scene.view,
  y: finger.y,
  pace: scrollbarOf(scene).pace,
});

/** The view that keeps the bar under the finger. */
export const followScrollbar = (limits, {view, y, pace}, finger) =>
  panBy(limits, view, {x: 0, y: (y - finger.y) * pace});
