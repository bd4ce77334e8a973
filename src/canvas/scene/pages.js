'worklet';

import {placeOf, viewAt} from '../geometry/place';
import {clamp, inflate, rectOf, sameRect, shifted} from '../geometry/rect';
import {confine, limitsFor} from '../geometry/viewport';
import {glideTo, moveView, restingView} from '../touch/glide';

// The Viewer's `pages` are {list, id, swipes}: the image on show with those on
// each side of it, the id of the one on show, and how many swipes have asked
// for another. A page is {id, photo, bars}, where `bars` is how many px of the
// screen they cover at its {top, bottom}. It opens at any `place` that it has,
// and shows a box around each rect that is `found` in it.

const GAP_PX = 16;

const limitsOf = ({screen}, {photo, bars: {top, bottom}}) =>
  limitsFor(rectOf(photo), {...screen, y: top, h: screen.h - top - bottom});

/** The page that a slide of this sign brings in, if there is one. */
export const pageBeside = ({pages: {list, id}}, direction) =>
  list[list.findIndex(page => page.id === id) - direction];

/** The view of the page on show, as it is with no slide. */
export const unslidView = scene =>
  scene.gesture?.swipe?.view ??
  confine(scene.limits, restingView(scene), scene.limits.area);

/** How far sideways the page on show has slid. */
export const slideOf = ({view, slidFrom}) =>
  slidFrom ? view.x - slidFrom.x : 0;

/** A slide lasts as long as its swipe and the glide after it, and not into a zoom. */
export function endSlide(scene) {
  const isMoving = scene.glide || scene.gesture?.swipe;
  if (!isMoving || scene.slidFrom?.scale !== scene.view.scale) {
    scene.slidFrom = null;
  }
}

/** The {photo, limits, view, slot} that is sliding in or out, or null. */
export function pageInSight(scene) {
  const slide = slideOf(scene);
  const page = slide !== 0 && pageBeside(scene, Math.sign(slide));
  if (!page) {
    return null;
  }
  const limits = limitsOf(scene, page);
  const aside = {x: slide - Math.sign(slide) * (scene.screen.w + GAP_PX), y: 0};
  return {
    photo: page.photo,
    limits,
    view: shifted(viewAt(limits, scene.places.get(page.id)), aside),
    slot: inflate(shifted(scene.screen, aside), GAP_PX),
  };
}

/** Shows `page` where it was left, and notes the place in the one that goes. */
function open(scene, page, now) {
  const {places, pages} = scene;
  if (pages) {
    places.set(pages.id, placeOf(scene.limits, unslidView(scene)));
  } else {
    places.set(page.id, scene.place);
  }
  scene.pages = {swipes: 0, ...pages, id: page.id};
  scene.photo = page.photo;
  scene.limits = limitsOf(scene, page);
  scene.glide = null;
  scene.slidFrom = null;
  moveView(scene, viewAt(scene.limits, places.get(page.id) ?? page.place), now);
}

/** Makes `page` the one on show, and lets it slide the rest of the way in. */
export function slideTo(scene, page, direction, now) {
  const span = scene.screen.w + GAP_PX;
  const x = clamp(slideOf(scene) - direction * span, -span, span);
  open(scene, page, now);
  scene.slidFrom = scene.view;
  scene.view = shifted(scene.view, {x, y: 0});
  scene.glide = glideTo(scene.view, scene.slidFrom);
}

/**
 * Follows the store, and keeps no photo but those in its list, since it frees
 * the rest. Returns whether that has changed the view.
 */
export function takePages(scene, {list, id, swipes}) {
  const pageOf = wanted => list.find(page => page.id === wanted);
  const shown = pageOf(scene.pages?.id);
  // The store may have yet to hear of the last swipes.
  const page = shown && swipes < scene.pages.swipes ? shown : pageOf(id);
  const isMoved =
    page !== shown || !sameRect(limitsOf(scene, page).area, scene.limits.area);
  if (isMoved) {
    open(scene, page, 0);
  }
  scene.photo = page.photo;
  scene.pages = {
    list,
    id: page.id,
    swipes: Math.max(swipes, scene.pages.swipes),
  };
  return isMoved;
}
