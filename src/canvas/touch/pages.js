'worklet';

import {centreOf, rectOf, shifted} from '../geometry/rect';
import {confine, homeView, limitsFor} from '../geometry/viewport';
import {glideTo, isZoomedIn, moveView, speedOf} from './glide';
import {TAP_SLOP_PX} from './taps';

// A scene's `pages` are {id, previous, next, turns}: the image on show, the
// {id, photo} on each side of it, and how many swipes have turned to another.

const GAP_PX = 16;
// A swipe turns the page if, after this long at its last speed, it would have
// covered this share of the screen's width.
const CARRY_MS = 200;
const TURN_SHARE = 0.35;
// With nothing beside it, the image follows only this much of the finger.
const RESISTANCE = 0.25;

/** The page that a slide of this sign brings in. */
const sideOf = slide => (slide > 0 ? 'previous' : 'next');

const restOf = ({limits, view}) => confine(limits, view, centreOf(limits.area));

const slideOf = scene => scene.view.x - restOf(scene).x;

/** The {id, photo, limits, view} of the page on one side, or null. */
function pageAt(scene, direction) {
  const page = scene.pages[sideOf(direction)];
  if (!page) {
    return null;
  }
  const limits = limitsFor(rectOf(page.photo), scene.screen);
  const view = scene.left?.id === page.id ? scene.left.view : homeView(limits);
  const x = slideOf(scene) - direction * (scene.screen.w + GAP_PX);
  return {...page, limits, view: shifted(view, {x, y: 0})};
}

/** The page that is sliding in or out beside the scene's own, or null. */
export function pageInSight(scene) {
  const direction = scene.isSliding ? Math.sign(slideOf(scene)) : 0;
  return direction === 0 ? null : pageAt(scene, direction);
}

/** Returns whether the gesture is a swipe, which its first few px decide. */
export function followSwipe(scene, gesture, now) {
  const {x, y} = gesture.pan;
  if (gesture.swipe === undefined && Math.hypot(x, y) > TAP_SLOP_PX) {
    const isSwipe =
      scene.pages && !isZoomedIn(scene) && Math.abs(x) > Math.abs(y);
    gesture.swipe = isSwipe ? {from: slideOf(scene) - x} : null;
  }
  if (gesture.swipe) {
    const wanted = gesture.swipe.from + x;
    const slide = wanted * (scene.pages[sideOf(wanted)] ? 1 : RESISTANCE);
    scene.isSliding = true;
    moveView(scene, shifted(restOf(scene), {x: slide, y: 0}), now);
  }
  return Boolean(gesture.swipe);
}

/** Ends a swipe on the page that it was heading for. Returns the glide there. */
export function endSwipe(scene, {pan, trail}, now) {
  const direction = Math.sign(pan.x);
  const carried = pan.x + speedOf(trail, now).x * CARRY_MS;
  const page = pageAt(scene, direction);
  if (page && carried * direction > scene.screen.w * TURN_SHARE) {
    const {id, turns} = scene.pages;
    scene.left = {id, view: restOf(scene)};
    scene.pages = {
      id: page.id,
      turns: turns + 1,
      [sideOf(-direction)]: {id, photo: scene.photo},
    };
    scene.photo = page.photo;
    scene.limits = page.limits;
    moveView(scene, page.view, now);
    scene.outbox.push({turnedTo: page.id});
  }
  return glideTo(scene.view, restOf(scene));
}
