'worklet';

import {hullOf} from '../marks/curve';
import {fitArrow} from './arrow';
import {fitClosed} from './closed';
import {legsOf} from './legs';
import {fitLine, fitPolyline} from './lines';

// Only size tells an I, an O or a W from a shape. So a shape must be taller than
// a thumb writes, or else wider than the letters that look like it.
const LETTER_HEIGHT_PX = 72;
const LETTER_WIDTH_PX = {
  line: 40,
  arrow: 56,
  box: 56,
  ellipse: 56,
  polyline: 90,
};

// These bound the work. No shape is 4 times as long as its diagonal.
const LEAST_STEP_PX = 2;
const STEPS_A_DIAGONAL = 130;
const MOST_STEPS = 4 * STEPS_A_DIAGONAL;

/** A stroke's curve breaks at a point that is given twice. */
const withSharpCorners = corners =>
  corners.flatMap(corner => [corner, corner]).slice(1, -1);

/**
 * The path of x, y pairs, or null if it would have over `most` points. Steps
 * are measured straight, so a finger that trembles in one place adds none.
 */
function resample(pairs, px, step, most) {
  let x = pairs[0] / px;
  let y = pairs[1] / px;
  const path = [{x, y}];
  for (let at = 2; at < pairs.length && path.length <= most; at += 2) {
    const dx = pairs[at] / px - x;
    const dy = pairs[at + 1] / px - y;
    const steps = Math.sqrt(dx * dx + dy * dy) / step;
    for (let taken = 1; taken <= steps; taken++) {
      x += dx / steps;
      y += dy / steps;
      path.push({x, y});
    }
  }
  path.push({x: pairs[pairs.length - 2] / px, y: pairs[pairs.length - 1] / px});
  return path.length <= most ? path : null;
}

/** Points are x, y pairs, and `px` is a screen px in their units. */
export function sampleStroke(points, px) {
  const {w, h} = hullOf(points, 0, points.length);
  const step = Math.max(
    Math.hypot(w, h) / px / STEPS_A_DIAGONAL,
    LEAST_STEP_PX,
  );
  return {path: resample(points, px, step, MOST_STEPS), w, h, px};
}

/** The `{kind, points}` that a sampled stroke nearly is, or null if in doubt. */
export function recogniseShape({path, w, h, px}) {
  if (!path) {
    return null;
  }
  const legs = legsOf(path);
  const shape =
    fitLine(path, legs) ??
    fitArrow(path, legs) ??
    fitClosed(path, legs) ??
    fitPolyline(path, legs);
  if (
    !shape ||
    (h < LETTER_HEIGHT_PX * px && w < LETTER_WIDTH_PX[shape.kind] * px)
  ) {
    return null;
  }
  const outline = shape.curve ?? withSharpCorners(shape.corners);
  return {
    kind: shape.kind,
    points: outline.flatMap(({x, y}) => [x * px, y * px]),
  };
}
