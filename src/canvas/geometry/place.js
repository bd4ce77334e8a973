'worklet';

import {ACROSS, DOWN} from './rect';
import {centreOn, rectToImage} from './viewport';

// A place is {x, y, zoom}: the image point being looked at, and the multiple of
// 1×. Unlike a view, it means the same on a canvas of any size.

/** The middle of what is in view, or the frame's end if only that end shows. */
function lookedAt(frame, seen, slack, [start, length]) {
  const end = frame[start] + frame[length];
  const showsStart = seen[start] <= frame[start] + slack;
  const showsEnd = seen[start] + seen[length] >= end - slack;
  if (showsStart === showsEnd) {
    return seen[start] + seen[length] / 2;
  }
  return showsStart ? frame[start] : end;
}

export function placeOf({frame, area, oneX}, view) {
  const seen = rectToImage(view, area);
  const slack = 0.5 / view.scale;
  return {
    x: lookedAt(frame, seen, slack, ACROSS),
    y: lookedAt(frame, seen, slack, DOWN),
    zoom: view.scale / oneX,
  };
}

/** With no place, the frame's start at 1×. */
export const viewAt = (limits, place) =>
  centreOn(limits, place ?? limits.frame, (place?.zoom ?? 1) * limits.oneX);
