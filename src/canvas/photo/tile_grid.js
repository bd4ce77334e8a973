'worklet';

import {
  fromEdges,
  inflate,
  intersection,
  rectOf,
  splitEvenly,
} from '../geometry/rect';

// A photo is shown at full size, a half, a quarter and so on. A piece of such a
// level is {area, width, height, scale}: that area of the photo, in that many px.

// The most that goes to the GPU in one frame.
const TILE_SIDE_PX = 1024;
// The longest side that every phone can hold as a texture.
const MAX_TEXTURE_SIDE_PX = 4096;

/** The least level that has a pixel for each one on the screen. */
export const levelFor = scale => Math.min(1, 2 ** Math.ceil(Math.log2(scale)));

// Rounded as Skia's mipmaps are, so that cutting from one is a plain copy.
const sizeAt = ({width, height}, scale) => ({
  width: Math.max(1, Math.floor(width * scale)),
  height: Math.max(1, Math.floor(height * scale)),
});

/** The whole photo, at the largest level that has no more px than a tile. */
export function overviewOf(size) {
  const {width, height} = size;
  const most = Math.min(
    1,
    TILE_SIDE_PX / Math.sqrt(width * height),
    MAX_TEXTURE_SIDE_PX / Math.max(width, height),
  );
  const scale = 2 ** Math.floor(Math.log2(most));
  return {area: rectOf(size), ...sizeAt(size, scale), scale};
}

/**
 * A level in pieces, each with a `key` and the `rect` that it shows. Its area
 * is a pixel larger all round, so that filtering leaves no seam.
 */
export function tilesOf(photo, scale) {
  const level = sizeAt(photo, scale);
  const toPhoto = ({x, y, w, h}) =>
    fromEdges(
      (x * photo.width) / level.width,
      (y * photo.height) / level.height,
      ((x + w) * photo.width) / level.width,
      ((y + h) * photo.height) / level.height,
    );
  return splitEvenly(rectOf(level), TILE_SIDE_PX).map((shown, index) => {
    const held = intersection(inflate(shown, 1), rectOf(level));
    return {
      key: [photo.sourceId, scale, index].join(),
      sourceId: photo.sourceId,
      rect: toPhoto(shown),
      area: toPhoto(held),
      width: held.w,
      height: held.h,
      scale,
    };
  });
}
