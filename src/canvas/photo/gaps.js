'worklet';

import {intersection, roundOut, sameRect} from '../geometry/rect';
import {rectToScreen} from '../geometry/viewport';

// A gap is the `area` of a part that cannot be read, and the `kind` of problem.

/** Takes in a gap that was found while `tile` was cut. */
export function receiveGap({photoTiles}, tile, gap) {
  if (tile.sourceId === photoTiles.sourceId) {
    photoTiles.gaps.set(gap.area.y, gap);
  }
}

/** The gaps in view as {kind, rect} in screen px, or null if none has moved. */
export function takeMovedGaps({photoTiles, view, limits}) {
  const before = photoTiles.gapsInView;
  const gaps = [];
  photoTiles.gaps.forEach(({area, kind}) => {
    const shown = rectToScreen(view, intersection(area, limits.frame));
    const rect = intersection(shown, limits.area);
    if (rect.w > 0 && rect.h > 0) {
      gaps.push({kind, rect: roundOut(rect)});
    }
  });
  photoTiles.gapsInView = gaps;
  const isSame =
    gaps.length === before.length &&
    gaps.every(({rect}, index) => sameRect(rect, before[index].rect));
  return isSame ? null : gaps;
}
