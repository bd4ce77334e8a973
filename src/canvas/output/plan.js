// Which files an output becomes, as far as that can be told without its pixels.
import {
  ACROSS,
  clamp,
  contains,
  DOWN,
  inflate,
  intersection,
  overlaps,
  rectOf,
  sameRect,
} from '../geometry/rect';
import {boundsOf} from '../marks/kinds';
import {leastWidthAt} from '../marks/paint';
import {cutRange} from './cuts';
import {
  firstScreenfulOf,
  isLongPage,
  partCountOf,
  savedScale,
  thumbnailFrame,
} from './sizes';

// How far rounding may move the end of a reduced image's thumbnail.
const ROUNDING_PX = 4;

export const longAxisOf = ({w, h}) => (h > w ? DOWN : ACROSS);

/** A rect around the ink of each mark that shows in the frame. */
export const markedRects = ({marks, frame}) =>
  marks
    .map(mark =>
      intersection(
        inflate(boundsOf(mark), leastWidthAt(savedScale(frame))),
        intersection(frame, mark.clip ?? frame),
      ),
    )
    .filter(({w, h}) => w > 0 && h > 0);

/**
 * The frame from top to bottom, as stretches of {area, count}: `count` files.
 * Each of the source's `parts` that keeps its file is a stretch, with `stored`.
 */
export function planStretches({frame, isInParts}, parts, inked) {
  const untouched = parts.filter(
    ({area, stored}) =>
      stored &&
      contains(frame, area) &&
      !inked.some(rect => overlaps(rect, area)),
  );
  if (!isInParts || !isLongPage(frame)) {
    const {stored} = untouched.find(({area}) => sameRect(area, frame)) ?? {};
    return [{area: frame, count: 1, stored}];
  }
  const stretches = [];
  let top = frame.y;
  function addRowsUntil(bottom) {
    const area = {...frame, y: top, h: bottom - top};
    if (area.h > 0) {
      stretches.push({area, count: partCountOf(area)});
    }
  }
  for (const {area, stored} of untouched) {
    addRowsUntil(area.y);
    stretches.push({area, count: 1, stored});
    top = area.y + area.h;
  }
  addRowsUntil(frame.y + frame.h);
  return stretches;
}

export const countParts = (output, parts) =>
  planStretches(output, parts, markedRects(output)).reduce(
    (sum, {count}) => sum + count,
    0,
  );

/** The rects of a stretch's files. `findCut(range)` resolves to a row of a `cutRange`. */
export async function cutIntoParts({area, count}, findCut) {
  const parts = [];
  let rest = area;
  for (let left = count; left > 1; left--) {
    const h = (await findCut(cutRange(rest, left))) - rest.y;
    parts.push({...rest, h});
    rest = {...rest, y: rest.y + h, h: rest.h - h};
  }
  return [...parts, rest];
}

/** The screenful of `frame` around the first of `inked`, or else at its start. */
export function screenfulAt(frame, inked) {
  const [start, length] = longAxisOf(frame);
  const screenful = firstScreenfulOf(frame);
  const [first = screenful] = [...inked].sort((a, b) => a[start] - b[start]);
  const before = Math.max(0, screenful[length] - first[length]) / 2;
  const last = frame[start] + frame[length] - screenful[length];
  const at = clamp(Math.round(first[start] - before), frame[start], last);
  return {...screenful, [start]: at};
}

/** The rect of a stored image that its thumbnail holds. */
export function thumbnailAreaOf(image) {
  const whole = rectOf(image);
  const [start, length] = longAxisOf(whole);
  const area = thumbnailFrame(image);
  const last = whole[length] - area[length];
  return {...area, [start]: Math.min(image.thumbStart ?? 0, last)};
}

/** Which part of its thumbnail a shorter place shows: from 0, the top, to 1. */
export function thumbnailPositionOf(image) {
  const {width, height, thumbStart} = image;
  const {y, h} = thumbnailAreaOf(image);
  if (!thumbStart || height <= width) {
    return 0;
  }
  if (h === height) {
    return Math.min(1, thumbStart / (height - width));
  }
  // A screenful has what matters in its middle, unless the page ends first.
  return y + h < height - ROUNDING_PX ? 0.5 : 1;
}
