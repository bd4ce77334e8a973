'worklet';

import {rectOf} from '../geometry/rect';

export const MAX_SAVED_SIDE_PX = 4096;
/** The most that parts may average, so that every cut has room to find a gap. */
export const PART_STRIDE_PX = MAX_SAVED_SIDE_PX - 128;
// A page is long past this shape, if the cap would also take it below this scale.
const LONG_PAGE_RATIO = 3;
const LEAST_READABLE_SCALE = 0.75;
const THUMBNAIL_SIDE_PX = 320;
// A longer thumbnail would be a sliver, so it shows one screenful instead.
const THUMBNAIL_MAX_RATIO = 3;
const SCREENFUL_RATIO = 19.5 / 9;
const OVERVIEW_PX_PER_PART = 512;

function shrunkTo(side, {w, h}) {
  const scale = Math.min(1, side / Math.max(w, h));
  const width = Math.max(1, Math.round(w * scale));
  const height = Math.max(1, Math.round(h * scale));
  return {width, height, scale};
}

/** The {width, height, scale} at which a part of the source is saved whole. */
export const savedSize = frame => shrunkTo(MAX_SAVED_SIDE_PX, frame);

/** Whether `frame` is saved in parts, unless the user chooses otherwise. */
export const isLongPage = frame =>
  frame.h > frame.w * LONG_PAGE_RATIO &&
  savedSize(frame).scale < LEAST_READABLE_SCALE;

/** How many files it takes to hold some rows at full size. */
export const partCountOf = ({h}) =>
  h <= MAX_SAVED_SIDE_PX ? 1 : Math.ceil(h / PART_STRIDE_PX);

/** The scale at which `frame` is saved, unless the user chooses otherwise. */
export const savedScale = frame =>
  isLongPage(frame) ? 1 : savedSize(frame).scale;

export const thumbnailSize = area => shrunkTo(THUMBNAIL_SIDE_PX, area);

/** Whether a thumbnail shows only some of `frame`, so that an overview is stored too. */
export const needsOverview = ({w, h}) =>
  Math.max(w / h, h / w) > THUMBNAIL_MAX_RATIO;

export const overviewSize = frame =>
  shrunkTo(
    Math.min(OVERVIEW_PX_PER_PART * partCountOf(frame), MAX_SAVED_SIDE_PX),
    frame,
  );

const cutToRatio = (frame, ratio) => ({
  ...frame,
  w: Math.min(frame.w, Math.round(frame.h * ratio)),
  h: Math.min(frame.h, Math.round(frame.w * ratio)),
});

export const firstScreenfulOf = frame => cutToRatio(frame, SCREENFUL_RATIO);

/** A stored thumbnail's shape. An older image has no overview, and may be 3:1. */
export const thumbnailFrame = image =>
  cutToRatio(
    rectOf(image),
    image.overviewPath ? SCREENFUL_RATIO : THUMBNAIL_MAX_RATIO,
  );
