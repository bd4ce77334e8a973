'worklet';

import {DEGREE} from './path';

export const LEVEL_WITHIN = 5 * DEGREE;

/** `angle`, made level or upright if it is `within` that of either. */
export function levelledAngle(angle, within) {
  const nearest = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  return Math.abs(angle - nearest) <= within ? nearest : angle;
}

/** The end of a line, moved to make the line level or upright if it nearly is. */
export function levelled(start, end) {
  const slope = Math.tan(LEVEL_WITHIN);
  const across = Math.abs(end.x - start.x);
  const down = Math.abs(end.y - start.y);
  return {
    x: across <= down * slope ? start.x : end.x,
    y: down <= across * slope ? start.y : end.y,
  };
}
