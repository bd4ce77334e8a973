'worklet';

export const MAX_SAVED_SIDE_PX = 4096;
/** The most that parts may average, so that every cut has room to find a gap. */
export const PART_STRIDE_PX = MAX_SAVED_SIDE_PX - 128;
// A page is long past this shape, if the cap would also take it below this scale.
const LONG_PAGE_RATIO = 3;
const LEAST_READABLE_SCALE = 0.75;
const THUMBNAIL_WIDTH_PX = 320;
/** A taller thumbnail would be mostly out of sight, so it holds one screenful. */
export const THUMBNAIL_MAX_RATIO = 3;
// Enough for the Save sheet at 3×. Several parts stand side by side, and smaller.
const PREVIEW = {width: 1080, height: 840, heightPerPart: 640};

function scaled({w, h}, most) {
  const scale = Math.min(1, most);
  const width = Math.max(1, Math.round(w * scale));
  const height = Math.max(1, Math.round(h * scale));
  return {width, height, scale};
}

/** The {width, height, scale} at which a part of the source is saved whole. */
export const savedSize = frame =>
  scaled(frame, MAX_SAVED_SIDE_PX / Math.max(frame.w, frame.h));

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

export const thumbnailSize = area => scaled(area, THUMBNAIL_WIDTH_PX / area.w);

/** Whether a thumbnail shows too little of `frame`, so that an overview is stored too. */
export const needsOverview = ({w, h}) =>
  Math.max(w / h, h / w) > THUMBNAIL_MAX_RATIO;

/** The size of the Save sheet's picture of `frame`, which is also its overview. */
export function previewSize(frame) {
  const ofParts = PREVIEW.heightPerPart * partCountOf(frame);
  const height = Math.min(Math.max(PREVIEW.height, ofParts), MAX_SAVED_SIDE_PX);
  return scaled(frame, Math.min(PREVIEW.width / frame.w, height / frame.h));
}
