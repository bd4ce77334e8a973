'worklet';

import {
  ACROSS,
  centreOf,
  clamp,
  distance,
  DOWN,
  overlaps,
} from '../geometry/rect';

// Where the crop box can be held, in screen px. A handle is only ever on the
// box's true edge. A side that is off screen has a sign at the area's edge.

const TARGET_PX = 44;
// A handle takes no more of a small box than this, and reaches outward instead.
const HANDLE_SHARE = 1 / 5;
// A box keeps this much of its inside to be moved by, or all that it has.
const LEAST_MIDDLE_PX = 28;
// An edge further than this past the area is among the system's gestures.
const OVERHANG_PX = 12;

/** A handle names the edges that it moves: -1 the near one, 1 the far one. */
export const HANDLES = [-1, 0, 1]
  .flatMap(across => [-1, 0, 1].map(down => ({across, down})))
  .filter(({across, down}) => across !== 0 || down !== 0);

export const isMiddle = ({across, down}) => across === 0 && down === 0;

const isCorner = ({across, down}) => across !== 0 && down !== 0;

export const edgeOf = (rect, [start, length], side) =>
  rect[start] + (rect[length] * (side + 1)) / 2;

export const handlePoint = (box, {across, down}) => ({
  x: edgeOf(box, ACROSS, across),
  y: edgeOf(box, DOWN, down),
});

/** Where an edge is, or where its sign is. */
function shownEdge(box, area, axis, side) {
  const edge = edgeOf(box, axis, side);
  const inArea = clamp(edge, edgeOf(area, axis, -1), edgeOf(area, axis, 1));
  return Math.abs(edge - inArea) <= OVERHANG_PX ? edge : inArea;
}

export const isOffScreen = (box, area, axis, side) =>
  side !== 0 && shownEdge(box, area, axis, side) !== edgeOf(box, axis, side);

/** The part of `box` between its handles and signs. */
export function shownBox(box, area) {
  const x = shownEdge(box, area, ACROSS, -1);
  const y = shownEdge(box, area, DOWN, -1);
  const w = shownEdge(box, area, ACROSS, 1) - x;
  return {x, y, w, h: shownEdge(box, area, DOWN, 1) - y};
}

/** Which of HANDLES are drawn as `handles`, and which as `signs`. */
export function controlsOf(box, area) {
  const all = overlaps(box, area) ? HANDLES : [];
  const goesOn = ({across, down}) =>
    isOffScreen(box, area, ACROSS, across) ||
    isOffScreen(box, area, DOWN, down);
  return {
    handles: all.filter(handle => !goesOn(handle)),
    signs: all.filter(handle => goesOn(handle) && !isCorner(handle)),
  };
}

export const isOnHandle = (box, area, finger) =>
  controlsOf(box, area).handles.some(
    handle =>
      distance(handlePoint(shownBox(box, area), handle), finger) <=
      TARGET_PX / 2,
  );

function sideAt(fromMiddle, length) {
  const handle = Math.min(TARGET_PX / 2, length * HANDLE_SHARE);
  const middle = clamp(length - 2 * handle, LEAST_MIDDLE_PX, length - 2) / 2;
  if (Math.abs(fromMiddle) < Math.max(middle, 2)) {
    return 0;
  }
  return Math.abs(fromMiddle) <= middle + TARGET_PX
    ? Math.sign(fromMiddle)
    : null;
}

/** What a finger holds: a corner, any part of a side, the middle or nothing. */
export function handleAt(box, area, finger) {
  const shown = shownBox(box, area);
  const {x, y} = centreOf(shown);
  const across = sideAt(finger.x - x, shown.w);
  const down = sideAt(finger.y - y, shown.h);
  if (across === null || down === null) {
    return null;
  }
  if (!isCorner({across, down})) {
    return {across, down};
  }
  return {
    across: isOffScreen(box, area, ACROSS, across) ? 0 : across,
    down: isOffScreen(box, area, DOWN, down) ? 0 : down,
  };
}
