'worklet';

import {
  ACROSS,
  clamp,
  DOWN,
  inflate,
  intersection,
  roundOut,
} from '../geometry/rect';
import {
  centreOn,
  confine,
  oneXOf,
  rectToImage,
  scaleToFit,
} from '../geometry/viewport';

// How the view follows the crop box, and how an offered box follows the view.

/** The whole pixels of the frame that are in view. A sliver of one does not count. */
export function boxAroundView(limits, view) {
  const {frame, area} = limits;
  const seen = rectToImage(confine(limits, view, area), area);
  return intersection(frame, roundOut(inflate(seen, -0.01)));
}

/** `box`, pushed as little as it takes to lie in the view, or to cover it. */
export function carriedBy({frame, area}, view, box) {
  const seen = rectToImage(view, area);
  function along([start, length]) {
    const ends = [seen[start], seen[start] + seen[length] - box[length]];
    const pushed = clamp(box[start], Math.min(...ends), Math.max(...ends));
    return clamp(Math.round(pushed), 0, frame[length] - box[length]);
  }
  return {...box, x: along(ACROSS), y: along(DOWN)};
}

/**
 * The whole of `box`, filling the area. A tall one would be too small to read,
 * so that stays as close as it can to `scale` and to the image point `near`.
 */
export function viewOfBox(limits, box, near, scale) {
  const {area} = limits;
  const fit = clamp(scale, scaleToFit(box, area), oneXOf(box, area));
  const filled = centreOn({...limits, frame: box, subject: null}, near, fit);
  return confine(limits, filled, area);
}
