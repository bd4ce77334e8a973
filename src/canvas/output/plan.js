// Which files an output becomes, as far as that can be told without its pixels.
import {
  contains,
  inflate,
  intersection,
  overlaps,
  sameRect,
} from '../geometry/rect';
import {boundsOf} from '../marks/kinds';
import {leastWidthAt} from '../marks/paint';
import {cutRange} from './cuts';
import {isLongPage, partCountOf, savedScale} from './sizes';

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
