'worklet';

import {inflate, intersection, roundOut} from '../geometry/rect';
import {rectToImage} from '../geometry/viewport';

/**
 * The whole px of the image that a mark can reach, up to `margin` screen px off
 * the canvas. What is drawn past that or the crop is not seen, and so not kept.
 */
export const areaInSight = ({limits, view, screen}, margin) =>
  intersection(
    limits.frame,
    roundOut(rectToImage(view, inflate(screen, margin))),
  );
