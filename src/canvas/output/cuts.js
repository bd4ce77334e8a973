'worklet';

import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {boundsOf} from '../marks/curve';
import {MAX_SAVED_SIDE_PX, partCountOf, PART_STRIDE_PX} from './sizes';
import {withDisposal, fitTo, render} from '../skia/raster';
import {inflate, overlaps} from '../geometry/rect';

// Where a long page is cut into parts. A row is busy where it differs from the
// one above, so a gap between lines is calm on any ground, beside any border.
// The bars of a chart are calm too, and are told by the edges along the row.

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
const BYTES_PER_PIXEL = 4;
// The harm of a cut. Each outweighs all that come after it.
const THROUGH_A_LINE = 4;
const THROUGH_A_MARK = 2;
const UNEVEN = 0.02;

/** For each row of `band`, the shares of it that are {busy} and that are {edges}. */
function rowsOf(Skia, source, band) {
  const size = {width: Math.min(COLUMNS, band.w), height: band.h};
  const narrowed = render(Skia, size, canvas => {
    fitTo(canvas, {...size, area: band});
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  const samples = withDisposal(narrowed, image => image.readPixels());
  const rowLength = size.width * BYTES_PER_PIXEL;
  const differs = (a, b) => Number(Math.abs(samples[a] - samples[b]) > NOISE);
  return Array.from({length: band.h}, (_, row) => {
    // Green, which is second in either order of channels.
    const first = row * rowLength + 1;
    let [busy, edges] = [0, 0];
    for (let at = first; at < first + rowLength; at += BYTES_PER_PIXEL) {
      busy += row > 0 ? differs(at, at - rowLength) : 0;
      edges += at > first ? differs(at, at - BYTES_PER_PIXEL) : 0;
    }
    return {busy: busy / size.width, edges: edges / size.width};
  });
}

/** From 0 in a wide, plain gap up to 1, and more through anything busy. */
function harmAt(rows, index) {
  let [near, weights, isThrough] = [0, 0, false];
  for (let away = -AMPLE_CLEARANCE_PX; away <= AMPLE_CLEARANCE_PX; away++) {
    const {busy} = rows[index + away];
    const weight = 1 / (1 + Math.abs(away));
    near += Math.sqrt(busy) * weight;
    weights += weight;
    isThrough = isThrough || (busy > 0 && Math.abs(away) < LEAST_CLEARANCE_PX);
  }
  const harm = (near / weights + Math.sqrt(rows[index].edges)) / 2;
  return harm + (isThrough ? THROUGH_A_LINE : 0);
}

/** The row from `first` to `last` at which a cut does the least harm. */
function bestCut({first, last, even}, marks, rowsIn) {
  const top = first - AMPLE_CLEARANCE_PX;
  const rows = rowsIn(top, last + AMPLE_CLEARANCE_PX + 1 - top);
  const near = marks.filter(({y, h}) => y < last && y + h > first);
  let best = {harm: Infinity};
  for (let row = first; row <= last; row++) {
    const isOnMark = near.some(({y, h}) => y < row && row < y + h);
    const harm =
      harmAt(rows, row - top) +
      (isOnMark ? THROUGH_A_MARK : 0) +
      (UNEVEN * Math.abs(row - even)) / REACH_PX;
    best = harm < best.harm ? {harm, row} : best;
  }
  return best.row;
}

/**
 * Rects that cover `frame` exactly, top to bottom, each within the cap.
 * `rowsIn(top, height)` describes those rows of the page.
 */
export function cutIntoParts(frame, marks, rowsIn) {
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
    const cut = bestCut(range, marks, rowsIn);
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
    (y, h) => rowsOf(Skia, source, {...frame, y, h}),
  );
