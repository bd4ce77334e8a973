'worklet';

export const MAX_SAVED_SIDE_PX = 4096;
/** The most that parts may average, so that every cut has room to find a gap. */
export const PART_STRIDE_PX = MAX_SAVED_SIDE_PX - 128;
// A page is long past this shape, if the cap would also take it below this scale.
const LONG_PAGE_RATIO = 3;
const LEAST_READABLE_SCALE = 0.75;
const THUMBNAIL_SIDE_PX = 320;
// A longer thumbnail would be a sliver, so it shows one end instead.
const THUMBNAIL_MAX_RATIO = 3;
// For each part, since the Save sheet shows them side by side.
const PREVIEW_SIDE_PX = 400;

function shrunkTo(side, {w, h}) {
  const scale = Math.min(1, side / Math.max(w, h));
  const width = Math.max(1, Math.round(w * scale));
  const height = Math.max(1, Math.round(h * scale));
  return {width, height, scale};
}

/** The {width, height, scale} at which a part of the source is saved whole. */
export const savedSize = frame => shrunkTo(MAX_SAVED_SIDE_PX, frame);

/** Whether `frame` is saved in parts, unless the user chooses otherwise. */
const isLongPage = frame =>
  frame.h > frame.w * LONG_PAGE_RATIO &&
  savedSize(frame).scale < LEAST_READABLE_SCALE;

export const partCountOf = frame =>
  isLongPage(frame) ? Math.ceil(frame.h / PART_STRIDE_PX) : 1;

/** The scale at which `frame` is saved, unless the user chooses otherwise. */
export const savedScale = frame =>
  isLongPage(frame) ? 1 : savedSize(frame).scale;

export const previewSize = frame =>
  shrunkTo(
    Math.min(PREVIEW_SIDE_PX * partCountOf(frame), MAX_SAVED_SIDE_PX),
    frame,
  );

/** The part of a saved image that its thumbnail shows. */
export const thumbnailFrame = ({width, height}) => ({
  x: 0,
  y: 0,
  w: Math.min(width, height * THUMBNAIL_MAX_RATIO),
  h: Math.min(height, width * THUMBNAIL_MAX_RATIO),
});

export const thumbnailSize = size =>
  shrunkTo(THUMBNAIL_SIDE_PX, thumbnailFrame(size));
