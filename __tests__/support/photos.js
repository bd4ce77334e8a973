import {Skia} from '@shopify/react-native-skia';
import {flatten} from '../../src/canvas/output/flatten';
import {sizeOf} from '../../src/canvas/skia/raster';
import {rectOf} from '../../src/canvas/geometry/rect';
import {pixelsOf} from './pixels';

/** An opaque image as a photo that is whole at once, and asks for no tiles. */
export function photoOf(image) {
  const size = sizeOf(image);
  const overview = {image, area: rectOf(size), ...size, scale: 1};
  return {sourceId: null, ...size, overview};
}

/** The pixels that would be saved, before they are encoded. */
export const flattened = (source, strokes, frame) =>
  pixelsOf(flatten(Skia, source, strokes, frame));
