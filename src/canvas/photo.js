'worklet';

import {
  AlphaType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import {applyView, makeSurface} from './drawing';
import {
  contains,
  intersection,
  overlaps,
  rectOf,
  roundOut,
  tilesOver,
} from './rect';
import {magnify, rectToImage, rectToScreen} from './viewport';

// A photo is {width, height, source, slices}. The slices are what the GPU is
// given: opaque images of a size that every phone can hold as a texture.

const MAX_SLICE_SIDE_PX = 4096;
// Slices overlap, so that rounding never opens a seam between them.
const SLICE_OVERLAP_PX = 2;
// A larger source is shown at half size, with a close-up cut from it at rest.
const MAX_SHOWN_PIXELS = 4096 * 4096;

const FULL_SIZE = {scale: 1, x: 0, y: 0};

/**
 * Lays `source` on white as `view` places it, lets `drawOver` add to it in
 * image coordinates, and gives the pixels of `region` as an image.
 */
export function render(source, view, region, drawOver) {
  const surface = makeSurface(region);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.translate(-region.x, -region.y);
  applyView(canvas, view);
  // Down to half size, plain filtering skips no pixel and needs no extra memory.
  const mipmaps = view.scale < 0.5 ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, mipmaps);
  drawOver?.(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

const fitsOneSlice = ({w, h}) => Math.max(w, h) <= MAX_SLICE_SIDE_PX;

function cutSlices(source, rect, scale) {
  const view = magnify(FULL_SIZE, scale);
  const whole = roundOut(rectToScreen(view, rect));
  const regions = fitsOneSlice(whole)
    ? [whole]
    : tilesOver(whole, MAX_SLICE_SIDE_PX, MAX_SLICE_SIDE_PX - SLICE_OVERLAP_PX);
  return regions.map(region => ({
    image: render(source, view, region),
    rect: rectToImage(view, region),
    scale,
  }));
}

/** Prepares a decoded image for editing. The photo owns it from then on. */
export function makePhoto(source) {
  const {width, height, alphaType} = source.getImageInfo();
  const rect = rectOf({width, height});
  const showsAsItIs = alphaType === AlphaType.Opaque && fitsOneSlice(rect);
  const slices = showsAsItIs
    ? [{image: source, rect, scale: 1}]
    : cutSlices(source, rect, width * height > MAX_SHOWN_PIXELS ? 0.5 : 1);
  return {width, height, source, slices};
}

/** Shows a stored image, which needs no preparing, over `rect` of a photo. */
export const wrapPhoto = (image, {width, height}, rect) => ({
  width,
  height,
  source: null,
  slices: [{image, rect, scale: image.width() / rect.w}],
});

export const releaseSlices = slices =>
  slices.forEach(({image}) => image.dispose());

export function releasePhoto({source, slices}) {
  releaseSlices(slices);
  source?.dispose();
}

/** The slices that add detail to `visible` at `scale`; `held` if those do. */
export function closeUpOf(photo, held, scale, visible) {
  const shownScale = photo.slices[0].scale;
  if (!photo.source || shownScale === 1 || scale <= shownScale) {
    return [];
  }
  if (held.some(({rect}) => contains(rect, visible))) {
    return held;
  }
  return cutSlices(
    photo.source,
    intersection(roundOut(visible), rectOf(photo)),
    1,
  );
}

/** Draws the slices within `visible` on a canvas in image coordinates. */
export function drawSlices(canvas, slices, visible) {
  for (const {image, rect, scale} of slices) {
    if (overlaps(rect, visible)) {
      canvas.save();
      applyView(canvas, {x: rect.x, y: rect.y, scale: 1 / scale});
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
      canvas.restore();
    }
  }
}
