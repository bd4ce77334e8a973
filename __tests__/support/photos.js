import {Skia} from '@shopify/react-native-skia';
import {drawFlattened} from '../../src/canvas/output/flatten';
import {savedSize} from '../../src/canvas/output/sizes';
import {placed, render, sizeOf} from '../../src/canvas/skia/raster';
import {rectOf} from '../../src/canvas/geometry/rect';
import {pixelsOf} from './pixels';

/** An opaque image as a photo that is whole at once, and asks for no tiles. */
export function photoOf(image) {
  const size = sizeOf(image);
  const overview = {image, area: rectOf(size), ...size, scale: 1};
  return {sourceId: null, ...size, overview};
}

/** The pixels that would be saved, before they are encoded. */
export function flattened(source, marks, frame) {
  const piece = {area: frame, ...savedSize(frame)};
  return pixelsOf(
    render(Skia, piece, canvas =>
      drawFlattened(Skia, canvas, placed(source), marks, piece, piece.scale),
    ),
  );
}
