'worklet';

import {clamp, shifted} from '../geometry/rect';
import {panBy} from '../geometry/viewport';
import {pageBeside, slideOf, slideTo, unslidView} from '../scene/pages';
import {moveView, speedOf} from './glide';
import {takeGrip} from './grip';
import {TAP_SLOP_PX} from './taps';

// One finger on a page that is not zoomed in. The whole drag so far decides how
// much it slides the page aside, and how much it scrolls.

// A drag starts to scroll at this slope, and at a slope of 1 it only scrolls.
const SWIPE_SLOPE = 0.6;
// Having only scrolled this far, it can no longer become a swipe.
const SCROLLED_PX = 48;
// A swipe counts if, after this long at its last speed, it would have covered
// this share of the screen's width.
const CARRY_MS = 200;
const SWIPE_SHARE = 0.35;
// With nothing beside it, the image follows only this much of the finger.
const RESISTANCE = 0.25;

export const startSwipe = scene => ({
  view: unslidView(scene),
  slide: slideOf(scene),
});

export function followSwipe(scene, gesture, now) {
  const {swipe, pan} = gesture;
  const slope = Math.abs(pan.y) / Math.max(Math.abs(pan.x), 1e-6);
  const scrolling = clamp((slope - SWIPE_SLOPE) / (1 - SWIPE_SLOPE), 0, 1);
  const pulled = pan.x - clamp(pan.x, -TAP_SLOP_PX, TAP_SLOP_PX);
  const give = pageBeside(scene, Math.sign(pulled)) ? 1 : RESISTANCE;
  const x = swipe.slide + pulled * give * (1 - scrolling);
  const view = panBy(scene.limits, swipe.view, {x: 0, y: pan.y * scrolling});
  scene.slidFrom = view;
  moveView(scene, shifted(view, {x, y: 0}), now);
  if (scrolling === 1 && Math.abs(pan.y) > SCROLLED_PX) {
    gesture.swipe = null;
    gesture.grip = takeGrip(scene.limits, scene.view, [gesture.focus]);
  }
}

/** The store hears of every swipe: it may know of a page that the scene lacks. */
export function endSwipe(scene, {pan, trail}, now) {
  const direction = Math.sign(pan.x);
  const carried = pan.x + speedOf(trail, now).x * CARRY_MS;
  if (
    Math.abs(pan.x) > Math.max(Math.abs(pan.y), TAP_SLOP_PX) &&
    carried * direction > scene.screen.w * SWIPE_SHARE
  ) {
    const page = pageBeside(scene, direction);
    scene.pages = {...scene.pages, swipes: scene.pages.swipes + 1};
    scene.outbox.push({swipedTo: direction > 0 ? 'previous' : 'next'});
    if (page) {
      slideTo(scene, page, direction, now);
    }
  }
}
