'worklet';

import {distance} from '../geometry/rect';
import {endOf, isStraight, spanOf} from './legs';
import {axesAt, DEGREE, directionOf, lengthOf, levelled} from './path';

// An arrow is a straight shaft, and at one end a head that reaches back on both
// sides of it. The head may be two barbs or a triangle, drawn in any order.

const BARB_ANGLE = 30 * DEGREE;
const LEAST_BARB_ANGLE = 10 * DEGREE;
const MOST_BARB_ANGLE = 70 * DEGREE;
const LEAST_BARB_PX = 8;
const MOST_HEAD_LEGS = 6;
// Of the shaft's length.
const MOST_BARB_SHARE = 0.6;
// The longer barb over the shorter.
const MOST_UNEVENNESS = 2.6;
// The head's length over that of its barbs: each can be drawn out and back.
const MOST_HEAD_DETOUR = 2.3;

function fitFromTail(shaft, head) {
  const [tail] = shaft;
  // The shaft's very last point may be on the first barb already.
  const axes = axesAt(tail, directionOf(tail, shaft[shaft.length - 2]));
  const points = head.map(axes.toLocal);
  const tip = points.reduce((a, b) => (b.x > a.x ? b : a));
  const barbs = [-1, 1].map(side => {
    const end = points.reduce((a, b) => (side * b.y > side * a.y ? b : a));
    const angle = Math.atan2(side * end.y, tip.x - end.x);
    return {angle, length: distance(tip, end)};
  });
  const shorter = Math.min(barbs[0].length, barbs[1].length);
  const longer = Math.max(barbs[0].length, barbs[1].length);
  if (
    barbs.some(
      ({angle}) => angle < LEAST_BARB_ANGLE || angle > MOST_BARB_ANGLE,
    ) ||
    shorter < LEAST_BARB_PX ||
    longer > Math.min(MOST_UNEVENNESS * shorter, MOST_BARB_SHARE * tip.x) ||
    lengthOf(head) > MOST_HEAD_DETOUR * (shorter + longer)
  ) {
    return null;
  }
  const point = levelled(tail, axes.fromLocal({x: tip.x, y: 0}));
  const [left, right] = [-BARB_ANGLE, BARB_ANGLE].map(angle =>
    axesAt(point, directionOf(point, tail) + angle).fromLocal({
      x: (shorter + longer) / 2,
      y: 0,
    }),
  );
  return {kind: 'arrow', corners: [tail, point, left, point, right]};
}

export function fitArrow(path, legs) {
  const isTailFirst = spanOf(legs[0]) > spanOf(endOf(legs));
  const fromTail = isTailFirst ? path : path.slice().reverse();
  const {length} = isTailFirst ? legs[0] : endOf(legs);
  const shaft = fromTail.slice(0, length);
  return legs.length > 2 &&
    legs.length <= 1 + MOST_HEAD_LEGS &&
    isStraight(shaft)
    ? fitFromTail(shaft, fromTail.slice(length - 1))
    : null;
}
