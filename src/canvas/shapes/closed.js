'worklet';

import {distance} from '../geometry/rect';
import {boxOf, ellipseOf, loopOf, momentsOf} from './loop';
import {bendAt, DEGREE, lengthOf, spanOf} from './path';

// A loop that bends at four corners, and not between them, is a box, however its
// sides lean or drift. Any other is an ellipse, if that lies clearly nearer to it.

// Both are shares of the loop's length. A wider gap makes a U or a C.
const MOST_GAP = {box: 0.16, ellipse: 0.2};
const MOST_DETOUR = 0.2;
// How far the stroke may lie from the outline, as shares of the shape's radius.
const MOST_MEAN_OFFSET = {box: 0.17, ellipse: 0.09};
const MOST_OFFSET = 0.3;
// A leg that starts farther from the outline is only the curl of a fast hand.
const ON_OUTLINE_PX = 5;
// Roundness is the box's mean offset over the ellipse's, and asks for sharper
// corners. A small shape must be surer, or it may be a D or an a.
const LIMITS = {corner: 37 * DEGREE, roundness: 1.25, slackPx: 8};
const SMALL_LIMITS = {corner: 46 * DEGREE, roundness: 1.5, slackPx: 2};
const CORNER_PER_ROUNDNESS = 10 * DEGREE;
// A bend is taken between arms of this share of the box's shorter side. A loop
// thinner than the least arm is a line that was drawn twice.
const ARM_SHARE = 0.35;
const LEAST_ARM_PX = 8;
// This many points give a loop's area and offsets, and leave time in the frame.
const MOST_MEASURED = 100;

/** How much more a loop bends at its corners than midway between them. */
function sharpnessOf(loop, {side, angle}) {
  const corners = [45 * DEGREE, -45 * DEGREE].flatMap(turn => {
    const [cos, sin] = [Math.cos(angle + turn), Math.sin(angle + turn)];
    const reaches = loop.map(({x, y}) => x * cos + y * sin);
    return [Math.min, Math.max].map(of => reaches.indexOf(of(...reaches)));
  });
  corners.sort((a, b) => a - b);
  const step = distance(loop[0], loop[1]);
  const arm = Math.round(Math.max(ARM_SHARE * side, LEAST_ARM_PX) / step);
  const around = at => loop.at(at % loop.length);
  const bendOf = at => bendAt(around(at - arm), around(at), around(at + arm));
  let sum = 0;
  for (const [index, at] of corners.entries()) {
    const next = corners[index + 1] ?? corners[0] + loop.length;
    // The tip of a flat ellipse is sharp too, but it is not two corners.
    if (distance(around(at), around(next)) < side / 2) {
      return 0;
    }
    sum += bendOf(at) - bendOf(Math.floor((at + next) / 2));
  }
  return Math.abs(sum) / 4;
}

function withOffsets(loop, outline) {
  const offsets = loop.map(outline.offsetOf).map(Math.abs);
  const mean = offsets.reduce((sum, offset) => sum + offset) / loop.length;
  return {...outline, mean, worst: Math.max(...offsets)};
}

/** Whether a leg leads away from the outline, which then could not stand for it. */
const leadsAway = (corner, end, offsetOf) =>
  Math.abs(offsetOf(corner)) < ON_OUTLINE_PX &&
  Math.abs(offsetOf(end)) - Math.abs(offsetOf(corner)) >
    0.8 * distance(corner, end);

/** Gives false for a loop with round ends, which is no line with corners either. */
export function fitClosed(path, legs, isSmall) {
  const {loop, ends} = loopOf(path);
  const length = lengthOf(loop);
  if (spanOf(loop) > MOST_GAP.ellipse * length) {
    return null;
  }
  const limit = isSmall ? SMALL_LIMITS : LIMITS;
  const stride = Math.ceil(loop.length / MOST_MEASURED);
  const some = loop.filter((_, at) => at % stride === 0);
  const moments = momentsOf(some);
  const box = withOffsets(some, boxOf(loop, moments));
  const ellipse = withOffsets(some, ellipseOf(moments));
  const roundness = box.mean / ellipse.mean;
  const isBox =
    sharpnessOf(loop, box) >= limit.corner + CORNER_PER_ROUNDNESS * roundness;
  const shape = isBox ? box : ellipse;
  const {radius, offsetOf} = shape;
  const most = MOST_OFFSET * radius + limit.slackPx;
  const isNear =
    box.side >= LEAST_ARM_PX &&
    spanOf(loop) <= MOST_GAP[shape.kind] * length &&
    shape.mean <= MOST_MEAN_OFFSET[shape.kind] * radius &&
    length <= (1 + MOST_DETOUR) * lengthOf(shape.corners ?? shape.curve) &&
    shape.worst <= most &&
    // A fast hand's ends curl far inward, but at a letter's size so does a G's.
    ends.map(offsetOf).every(off => (isSmall ? Math.abs(off) : off) <= most) &&
    !leadsAway(legs[0].at(-1), path[0], offsetOf) &&
    !leadsAway(legs.at(-1)[0], path.at(-1), offsetOf);
  return isNear ? (isBox || roundness >= limit.roundness) && shape : null;
}
