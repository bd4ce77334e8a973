'worklet';

import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {boundsOf} from './ink/curve';
import {MAX_SAVED_SIDE_PX, partCountOf, PART_STRIDE_PX} from './output_size';
import {consume, fitTo, render} from './raster';
import {inflate, overlaps} from './rect';

// Where a long page is cut into parts. A row is busy where it differs from the
// one above, so a gap between lines is calm on any ground, beside any border.

// How far from an even share a cut may go to find a gap.
const REACH_PX = 600;
// Skia narrows the rows to this many samples, so no loop here sees every pixel.
const COLUMNS = 160;
// A change of up to this much, out of 255, is a JPEG's noise or a gradient.
const NOISE = 8;
// A calm stretch under twice this tall may be the middle of a short word.
const LEAST_CLEARANCE_PX = 3;
const AMPLE_CLEARANCE_PX = 24;
const MARK_MARGIN_PX = 8;

/** For each row of `band` past its first, the share of it that is busy. */
function busyRowsOf(Skia, source, band) {
  const size = {width: Math.min(COLUMNS, band.w), height: band.h};
  const narrowed = render(Skia, size, canvas => {
    fitTo(canvas, {...size, area: band});
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  const samples = consume(narrowed, image => image.readPixels());
  const rowLength = size.width * 4;
  const shares = new Array(band.h).fill(0);
  // Green, which is second in either order of channels.
  for (let at = rowLength + 1; at < samples.length; at += 4) {
    if (Math.abs(samples[at] - samples[at - rowLength]) > NOISE) {
      shares[Math.floor(at / rowLength)] += 1 / size.width;
    }
  }
  return shares;
}

/** From 0 in a wide gap to 1 in a photograph, and 4 more through anything busy. */
function harmAt(shares, row) {
  let [harm, weights, isThrough] = [0, 0, false];
  for (let away = -AMPLE_CLEARANCE_PX; away <= AMPLE_CLEARANCE_PX; away++) {
    const share = shares[row + away];
    const weight = 1 / (1 + Math.abs(away));
    harm += Math.sqrt(share) * weight;
    weights += weight;
    isThrough = isThrough || (share > 0 && Math.abs(away) < LEAST_CLEARANCE_PX);
  }
  return harm / weights + (isThrough ? 4 : 0);
}

/** The best row from `first` to `last`: in a gap, then off marks, then near `even`. */
function bestCut({first, last, even}, marks, busyRowsIn) {
  const top = first - AMPLE_CLEARANCE_PX;
  const shares = busyRowsIn(top, last + AMPLE_CLEARANCE_PX + 1 - top);
  const near = marks.filter(({y, h}) => y < last && y + h > first);
  let best = {cost: Infinity};
  for (let row = first; row <= last; row++) {
    const isOnMark = near.some(({y, h}) => y < row && row < y + h);
    const drift = Math.abs(row - even) / REACH_PX;
    const cost = harmAt(shares, row - top) + (isOnMark ? 2 : 0) + drift / 50;
    best = cost < best.cost ? {cost, row} : best;
  }
  return best.row;
}

/**
 * Rects that cover `frame` exactly, top to bottom, each within the cap.
 * `busyRowsIn(top, height)` gives those rows' busy shares.
 */
export function cutIntoParts(frame, marks, busyRowsIn) {
  const end = frame.y + frame.h;
  const parts = [];
  let top = frame.y;
  for (let after = partCountOf(frame) - 1; after > 0; after--) {
    const even = Math.round(top + (end - top) / (after + 1));
    const range = {
      even,
      first: Math.max(even - REACH_PX, end - after * PART_STRIDE_PX),
      last: Math.min(even + REACH_PX, top + MAX_SAVED_SIDE_PX),
    };
    const cut = bestCut(range, marks, busyRowsIn);
    parts.push({...frame, y: top, h: cut - top});
    top = cut;
  }
  return [...parts, {...frame, y: top, h: end - top}];
}

export const findParts = (Skia, source, strokes, frame) =>
  cutIntoParts(
    frame,
    strokes
      .map(stroke => inflate(boundsOf(stroke), MARK_MARGIN_PX))
      .filter(bounds => overlaps(bounds, frame)),
    (y, h) => busyRowsOf(Skia, source, {...frame, y, h}),
  );
