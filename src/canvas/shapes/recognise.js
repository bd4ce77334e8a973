'worklet';

import {hullOf} from '../marks/curve';
import {fitArrow} from './arrow';
import {fitClosed} from './closed';
import {fitLine, fitPolyline} from './lines';
import {legsOf, spanOf} from './path';

// A shape may be as small as 24 px, which a hand misses by a little.
const LEAST_SIZE_PX = 21;
// A thumb writes smaller than this. Only size tells an L from a line with corners.
const LETTER_PX = 72;
const WIDE_LETTER_PX = 90;
// These bound the work. No shape is 4 times as long as its diagonal.
const LEAST_STEP_PX = 2;
const STEPS_A_DIAGONAL = 130;
const MOST_STEPS = 4 * STEPS_A_DIAGONAL;

/** Steps are measured straight, so a finger that trembles in one place adds none. */
function sampleStroke(pairs, px) {
  const hull = hullOf(pairs, 0, pairs.length);
  const [w, h] = [hull.w / px, hull.h / px];
  const step = Math.max(Math.hypot(w, h) / STEPS_A_DIAGONAL, LEAST_STEP_PX);
  let [x, y] = [pairs[0] / px, pairs[1] / px];
  const path = [{x, y}];
  for (let at = 2; at < pairs.length && path.length <= MOST_STEPS; at += 2) {
    const dx = pairs[at] / px - x;
    const dy = pairs[at + 1] / px - y;
    const steps = Math.sqrt(dx * dx + dy * dy) / step;
    for (let taken = 1; taken <= steps; taken++) {
      x += dx / steps;
      y += dy / steps;
      path.push({x, y});
    }
  }
  path.push({x: pairs.at(-2) / px, y: pairs.at(-1) / px});
  const isDot = Math.max(w, h, spanOf(path)) < LEAST_SIZE_PX;
  return isDot || path.length > MOST_STEPS ? null : {path, w, h};
}

const withLegs = stroke => ({...stroke, legs: legsOf(stroke.path)});

/** A stroke's curve breaks at a point that is given twice. */
function pairsOf({curve, corners}, px) {
  const outline = curve ?? corners.flatMap(at => [at, at]).slice(1, -1);
  return outline.flatMap(({x, y}) => [x * px, y * px]);
}

function shapeOf({path, legs, w, h}, px) {
  const isSmall = Math.max(w, h) < LETTER_PX;
  const shape =
    fitLine(path, legs) ??
    fitArrow(path, legs, isSmall) ??
    fitClosed(path, legs, isSmall) ??
    (w < WIDE_LETTER_PX && h < LETTER_PX ? null : fitPolyline(path, legs));
  return shape ? {kind: shape.kind, points: pairsOf(shape, px)} : null;
}

// From x, y pairs to the {kind, points} that they nearly are. Each stage takes what
// the last one gave and a screen px in the pairs' units, and gives null if in doubt.
export const RECOGNISING = [sampleStroke, withLegs, shapeOf];
