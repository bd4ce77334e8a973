'worklet';

import {inflate} from '../geometry/rect';
import {MAX_SAVED_SIDE_PX, PART_STRIDE_PX} from './sizes';

// Where a long page is cut into parts. A row is busy where it differs from the
// one above, so a gap between lines is calm on any ground, beside any border.
// The bars of a chart are calm too, and are told by the edges along the row.

// How far from an even share a cut may go to find a gap.
const REACH_PX = 600;
// Skia narrows the rows to this many samples, so no loop here sees every pixel.
const COLUMNS = 160;
// This many samples tell whether a row is blank.
const BLANK_SAMPLES = 48;
// A change of up to this much, out of 255, is a JPEG's noise or a gradient.
const NOISE = 8;
// A calm stretch under twice this tall may be the middle of a short word.
const LEAST_CLEARANCE_PX = 3;
const AMPLE_CLEARANCE_PX = 24;
const MARK_MARGIN_PX = 6;
const BYTES_PER_PIXEL = 4;
// The harm of a cut. Each outweighs all that come after it.
const THROUGH_A_LINE = 4;
const THROUGH_A_MARK = 2;
const UNEVEN = 0.02;

/**
 * Where to look for the end of the first of `count` parts of `rest`: the rows
 * from `first` to `last`, which the image of `piece` shows.
 */
export function cutRange(rest, count) {
  const end = rest.y + rest.h;
  const even = Math.round(rest.y + rest.h / count);
  const first = Math.max(even - REACH_PX, end - (count - 1) * PART_STRIDE_PX);
  const last = Math.min(even + REACH_PX, rest.y + MAX_SAVED_SIDE_PX);
  const y = first - AMPLE_CLEARANCE_PX;
  const h = last + AMPLE_CLEARANCE_PX + 1 - y;
  const width = Math.min(COLUMNS, rest.w);
  const piece = {area: {...rest, y, h}, width, height: h, scale: 1};
  return {first, last, even, piece};
}

/** For each row of `image`, the shares of it that are {busy} and that are {edges}. */
function rowsOf(image) {
  const samples = image.readPixels();
  const width = image.width();
  const rowLength = width * BYTES_PER_PIXEL;
  const differs = (a, b) => Number(Math.abs(samples[a] - samples[b]) > NOISE);
  return Array.from({length: image.height()}, (_, row) => {
    // Green, which is second in either order of channels.
    const first = row * rowLength + 1;
    let [busy, edges] = [0, 0];
    for (let at = first; at < first + rowLength; at += BYTES_PER_PIXEL) {
      busy += row > 0 ? differs(at, at - rowLength) : 0;
      edges += at > first ? differs(at, at - BYTES_PER_PIXEL) : 0;
    }
    return {busy: busy / width, edges: edges / width};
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

/** The row of a `cutRange` at which a cut does the least harm. `inked` are rects. */
export function bestCut(image, {first, last, even, piece}, inked) {
  const top = piece.area.y;
  const rows = rowsOf(image);
  const near = inked
    .map(rect => inflate(rect, MARK_MARGIN_PX))
    .filter(({y, h}) => y < last && y + h > first);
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

/** For each row of `image`, 0 if it is all of the picture's ground colour, or else 1. */
export function filledRowsOf(image) {
  const samples = image.readPixels();
  const rowLength = image.width() * BYTES_PER_PIXEL;
  const step = Math.ceil(image.width() / BLANK_SAMPLES) * BYTES_PER_PIXEL;
  const toneAt = at => (samples[at] + samples[at + 1] + samples[at + 2]) / 3;
  const tones = Array.from({length: image.height()}, (_, row) => {
    const first = row * rowLength;
    const tone = toneAt(first);
    for (let at = first; at < first + rowLength; at += step) {
      if (Math.abs(toneAt(at) - tone) > NOISE) {
        return NaN;
      }
    }
    return tone;
  });
  const plain = tones.filter(Number.isFinite).sort((a, b) => a - b);
  const ground = plain[Math.floor(plain.length / 2)];
  return tones.map(tone => (Math.abs(tone - ground) <= NOISE ? 0 : 1));
}
