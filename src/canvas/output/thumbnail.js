// What an image's thumbnail holds, and which part of it a list shows.
//
// A thumbnail holds all of an image, or one screenful of a long one. What matters
// in a tall image is a square as wide as itself, around its marks. `thumbStart`
// is the top of that square, or of the screenful that has it in the middle.
import {clamp, rectOf, union} from '../geometry/rect';
import {needsOverview, THUMBNAIL_MAX_RATIO} from './sizes';

const SCREENFUL_RATIO = 19.5 / 9;
// How far rounding may move the end of a reduced image's screenful.
const ROUNDING_PX = 4;
// Rows are blank while they hold under this share of what the fullest do.
const BLANK_SHARE = 1 / 3;

const cutToRatio = (frame, ratio) => ({
  ...frame,
  w: Math.min(frame.w, Math.round(frame.h * ratio)),
  h: Math.min(frame.h, Math.round(frame.w * ratio)),
});

/** The first of `rects` with those that fit a square with it, cut to that square. */
function firstGroupOf(rects, side) {
  const [first, ...others] = [...rects].sort((a, b) => a.y - b.y);
  const group = others
    .filter(({y, h}) => y + h <= first.y + side)
    .reduce(union, first);
  return {...group, h: Math.min(group.h, side)};
}

/**
 * The first square of `frame` whose upper half is not blank. `filledRows` has a
 * 1 for each row of a small picture of it that shows anything.
 */
export function firstFilledOf(frame, filledRows) {
  const scale = filledRows.length / frame.h;
  const half = Math.ceil((frame.w * scale) / 2);
  const above = [0];
  filledRows.forEach((filled, row) => above.push(above[row] + filled));
  const counts = filledRows.map(
    (_, row) => (above[row + half] ?? above.at(-1)) - above[row],
  );
  const least = Math.max(...counts) * BLANK_SHARE;
  const row = counts.findIndex(count => count >= least);
  return {...frame, y: frame.y + row / scale, h: frame.w};
}

/** The `area` of `frame` that its thumbnail holds, and its `start`, to show `rects`. */
export function planThumbnail(frame, rects) {
  if (frame.h <= frame.w) {
    return {area: frame, start: 0};
  }
  const isLong = needsOverview(frame);
  const {h} = cutToRatio(frame, isLong ? SCREENFUL_RATIO : 1);
  const group = firstGroupOf(rects, frame.w);
  const above = Math.round(group.y - frame.y - (h - group.h) / 2);
  const start = clamp(above, 0, frame.h - h);
  return {area: isLong ? {...frame, y: frame.y + start, h} : frame, start};
}

/**
 * The rect of a stored image that its thumbnail holds. An older one has no overview,
 * and is cut at 3:1. A very wide one with an overview may hold all of it instead.
 */
export function thumbnailAreaOf(image) {
  const ratio = image.overviewPath ? SCREENFUL_RATIO : THUMBNAIL_MAX_RATIO;
  const area = cutToRatio(rectOf(image), ratio);
  return {...area, y: Math.min(image.thumbStart ?? 0, image.height - area.h)};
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
  return y + h < height - ROUNDING_PX ? 0.5 : 1;
}

/** The square that lists show of a stored image, or null if that is just its top. */
export function shownSquareOf(image) {
  const {x, y, w, h} = thumbnailAreaOf(image);
  const position = thumbnailPositionOf(image);
  return position > 0 ? {x, y: y + (h - w) * position, w, h: w} : null;
}
