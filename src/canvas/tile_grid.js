'worklet';

import {fromEdges, inflate, intersection} from './rect';

// A photo is shown at full size, a half, a quarter and so on. Each such level
// is cut into tiles, and the one that fits in a tile's pixels is its overview.

// The most that goes to the GPU in one frame.
const TILE_SIDE_PX = 1024;
// The longest side that every phone can hold as a texture.
const MAX_TEXTURE_SIDE_PX = 4096;

/** The least level that has a pixel for each one on the screen. */
export const levelFor = scale => Math.min(1, 2 ** Math.ceil(Math.log2(scale)));

const wholeAt = ({width, height}, scale) =>
  fromEdges(0, 0, Math.ceil(width * scale), Math.ceil(height * scale));

/** The {region, scale} of the overview. A region is in its level's pixels. */
export function overviewOf(size) {
  const {width, height} = size;
  const most = Math.min(
    1,
    TILE_SIDE_PX / Math.sqrt(width * height),
    MAX_TEXTURE_SIDE_PX / Math.max(width, height),
  );
  const scale = 2 ** Math.floor(Math.log2(most));
  return {region: wholeAt(size, scale), scale};
}

function evenEdges(length) {
  const count = Math.ceil(length / TILE_SIDE_PX);
  return Array.from({length: count + 1}, (_, index) =>
    Math.round((index * length) / count),
  );
}

/**
 * A level's tiles, each {key, sourceId, rect, region, scale}. It shows `rect`
 * of the photo. Its region is a pixel larger, so that filtering leaves no seam.
 */
export function tilesOf(photo, scale) {
  const {sourceId} = photo;
  const whole = wholeAt(photo, scale);
  const [xs, ys] = [evenEdges(whole.w), evenEdges(whole.h)];
  return ys.slice(1).flatMap((bottom, row) =>
    xs.slice(1).map((right, column) => {
      const edges = [xs[column], ys[row], right, bottom];
      return {
        key: [sourceId, scale, row, column].join(),
        sourceId,
        rect: fromEdges(...edges.map(edge => edge / scale)),
        region: intersection(inflate(fromEdges(...edges), 1), whole),
        scale,
      };
    }),
  );
}
