'worklet';

import {between, centreOf, distance, offsetOf} from '../geometry/rect';
import {
  panBy,
  pin,
  stretch,
  toImage,
  toScreen,
  unstretch,
} from '../geometry/viewport';

// Fingers that hold the image. The grip is taken anew whenever one lands or
// lifts, from the view as it then is, so that neither moves anything.

export const focusOf = ([first, second = first]) =>
  centreOf(between(first, second));

// Never zero, also for a single finger, whose spread then never changes.
const spreadOf = ([first, second = first]) =>
  Math.max(distance(first, second), 1);

export const takeGrip = (limits, view, fingers) => ({
  point: toImage(view, focusOf(fingers)),
  spread: spreadOf(fingers),
  scale: unstretch(limits, view.scale),
});

/** The view that keeps the held point between the fingers. */
export function followGrip(limits, view, grip, fingers) {
  const focus = focusOf(fingers);
  if (fingers.length > 1) {
    return pin(
      grip.point,
      focus,
      stretch(limits, (grip.scale * spreadOf(fingers)) / grip.spread),
    );
  }
  const panned = panBy(
    limits,
    view,
    offsetOf(toScreen(view, grip.point), focus),
  );
  // A finger that slid on past an edge pans again as soon as it turns back.
  grip.point = toImage(panned, focus);
  return panned;
}
