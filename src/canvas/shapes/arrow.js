'worklet';

import {clamp, distance} from '../geometry/rect';
import {
  axesAt,
  bendAt,
  bowOf,
  DEGREE,
  directionOf,
  lengthOf,
  levelled,
  spanOf,
} from './path';

// An arrow is a shaft, a sharp turn, a barb on each side, and a return to the
// shaft between the barbs or after them. Hands differ widely in their angles
// and lengths, so it is that order which tells it from a loop or a question mark.

const LEAST_SHAFT_PX = 40;
const LEAST_BARB_PX = 6;
const LEAST_SHARE_OF_OTHER_BARB = 0.3;
const SHARP_TURN = 70 * DEGREE;
// Shares of the shaft's length. A quarter circle bows by 0.21, and only a star
// comes back nearer to its tail.
const MOST_BOW = 0.24;
const LEAST_FROM_TAIL = 0.33;
// A barb's most length over the shaft's, and its least angle to it. At the size
// of a letter, one past these is the leg of an R or the bowl of a 6.
const BARB = {share: 1.15, angle: 5 * DEGREE};
const SMALL_BARB = {share: 0.7, angle: 15 * DEGREE};
// The angle between the barbs. A T opens wider.
const MOST_OPENING = 150 * DEGREE;
// How far short the return may fall, as a share of the way out.
const MOST_MISS = 0.6;
// The head's length over that of straight lines in its place.
const MOST_DETOUR = 1.27;
// A tidied barb keeps within these angles, and half the shaft's length.
const NEAT_ANGLES = [30 * DEGREE, 45 * DEGREE];

const isSharp = (from, at, to) => Math.abs(bendAt(from, at, to)) > SHARP_TURN;

const isShaft = (shaft, head) =>
  spanOf(shaft) >= LEAST_SHAFT_PX &&
  bowOf(shaft) <= MOST_BOW * spanOf(shaft) &&
  head.every(at => distance(shaft[0], at) >= LEAST_FROM_TAIL * spanOf(shaft));

/** The head's foremost point, and what reaches farthest back and out on each side. */
function measureHead(shaft, head) {
  // A head suits the way a bowed shaft arrives, just before it turns.
  const middle = shaft[Math.floor(shaft.length / 2)];
  const axes = axesAt(middle, directionOf(middle, shaft.at(-2)));
  const points = head.map(axes.toLocal);
  const tip = {x: Math.max(...points.map(({x}) => x)), y: 0};
  const barbs = [-1, 1].map(side => {
    const reaches = points.map(point =>
      side * point.y > 0 ? distance(tip, point) + 2 * side * point.y : 0,
    );
    const at = reaches.indexOf(Math.max(...reaches));
    const end = points[at];
    const angle = Math.atan2(side * end.y, tip.x - end.x);
    return {at, angle, length: distance(tip, end)};
  });
  return {tip: axes.fromLocal(tip), barbs: barbs.sort((a, b) => a.at - b.at)};
}

function goesOutAndBack(shaft, head, [first, second]) {
  const arriving = shaft[Math.floor(0.85 * shaft.length)];
  const fromShaft = point => distance(head[0], point);
  const ends = [head[first.at], head[second.at]];
  const between = head
    .slice(first.at, second.at + 1)
    .reduce((a, b) => (fromShaft(b) < fromShaft(a) ? b : a));
  const miss = Math.min(fromShaft(between), fromShaft(head.at(-1)));
  const outline = [head[0], ends[0], between, ends[1], head.at(-1)];
  return (
    ends.every(end => isSharp(arriving, head[0], end)) &&
    miss <= MOST_MISS * fromShaft(ends[0]) &&
    lengthOf(head) <= MOST_DETOUR * lengthOf(outline)
  );
}

function neatArrow(tail, tip, [first, second]) {
  const angle = clamp((first.angle + second.angle) / 2, ...NEAT_ANGLES);
  const x = Math.min(first.length + second.length, distance(tail, tip)) / 2;
  const [left, right] = [-angle, angle].map(turn =>
    axesAt(tip, directionOf(tip, tail) + turn).fromLocal({x, y: 0}),
  );
  return {kind: 'arrow', corners: [tail, tip, left, tip, right]};
}

function fitFromTail(path, legs, limit) {
  const turn = legs.slice(1).find(leg => isSharp(path[0], leg[0], leg.at(-1)));
  const shaft = path.slice(0, path.indexOf(turn?.[0]) + 1);
  const head = path.slice(shaft.length - 1);
  if (!turn || !isShaft(shaft, head)) {
    return null;
  }
  const {tip, barbs} = measureHead(shaft, head);
  const isBarb = ({length, angle}, at) =>
    length >= LEAST_BARB_PX &&
    length >= LEAST_SHARE_OF_OTHER_BARB * barbs[1 - at].length &&
    length <= limit.share * spanOf(shaft) &&
    angle >= limit.angle;
  const isArrow =
    barbs.every(isBarb) &&
    barbs[0].angle + barbs[1].angle <= MOST_OPENING &&
    goesOutAndBack(shaft, head, barbs);
  return isArrow ? neatArrow(path[0], levelled(path[0], tip), barbs) : null;
}

const reversed = list => list.slice().reverse();

export function fitArrow(path, legs, isSmall) {
  const limit = isSmall ? SMALL_BARB : BARB;
  return (
    fitFromTail(path, legs, limit) ??
    fitFromTail(reversed(path), reversed(legs).map(reversed), limit)
  );
}
