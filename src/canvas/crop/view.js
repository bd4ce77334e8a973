'worklet';

import {ACROSS, centreOf, clamp, DOWN, intersection} from '../geometry/rect';
import {
  centreOn,
  isTall,
  oneXOf,
  rectToImage,
  rectToScreen,
  scaleToFit,
} from '../geometry/viewport';

// How the view follows the crop box, which is the `subject` of its limits.

/** `rect` cut to `area`, or the nearest edge of `area` if they do not meet. */
function cutTo(area, rect) {
  const cut = {};
  for (const [start, length] of [ACROSS, DOWN]) {
    const within = at => clamp(at, area[start], area[start] + area[length]);
    cut[start] = within(rect[start]);
    cut[length] = within(rect[start] + rect[length]) - cut[start];
  }
  return cut;
}

/** The box on screen. An edge that lies beyond the area stands at its edge. */
export const shownBox = (limits, view) =>
  cutTo(limits.area, rectToScreen(view, limits.subject));

/** The same, in the image. */
export const boxInView = (limits, view) =>
  rectToImage(view, shownBox(limits, view));

/** Fills the area with the box at `scale`, staying near the image point `near`. */
const filledWithBox = (limits, near, scale) =>
  centreOn({...limits, frame: limits.subject}, near, scale);

/** The box at its own 1×: whole, or if it is long, at the place now in view. */
export const viewOfBox = (limits, near) =>
  filledWithBox(limits, near, oneXOf(limits.subject, limits.area));

/** Crop opens on the box, or with no box on the part that was in view. */
export function openingView(limits, before) {
  const {frame, area} = before.limits;
  const seen = intersection(frame, rectToImage(before.view, area));
  const hasBox = frame.w < limits.frame.w || frame.h < limits.frame.h;
  return hasBox
    ? viewOfBox(limits, centreOf(seen))
    : centreOn(limits, centreOf(seen), scaleToFit(seen, limits.area));
}

/**
 * Fills the screen with as much of the box as a drag has `seen`. An edge that
 * is still off screen stays there, or the first drag would lose the place.
 */
export function viewAfterDrag(limits, view, seen) {
  const part = cutTo(seen, limits.subject);
  const fit = scaleToFit(part, limits.area);
  const scale = isTall(part) ? Math.max(fit, view.scale) : fit;
  return filledWithBox(limits, centreOf(boxInView(limits, view)), scale);
}
