'worklet';

import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {drawStrokes} from '../marks/paint';
import {previewSize, savedScale, savedSize, thumbnailSize} from './sizes';
import {drawArea, render, sizeOf} from '../skia/raster';
import {drawCoveredArea} from './covered';

/** Draws a piece of the source with the strokes, as they are saved at `scale`. */
export function drawFlattened(Skia, canvas, source, strokes, piece, scale) {
  drawCoveredArea(Skia, canvas, source, strokes, piece);
  drawStrokes(Skia, canvas, strokes, piece.area, scale);
}

/** The image to save: `frame` of the source, with the strokes on it. */
export function flatten(Skia, source, strokes, frame) {
  const size = savedSize(frame);
  const {scale} = size;
  // Down to half size, plain filtering skips no pixel and needs no extra memory.
  const mipmaps = scale < 0.5 ? MipmapMode.Linear : MipmapMode.None;
  return render(Skia, size, canvas => {
    canvas.translate(-frame.x * scale, -frame.y * scale);
    canvas.scale(scale, scale);
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, mipmaps);
    drawStrokes(Skia, canvas, strokes, frame, scale);
  });
}

/** The same, small and soon. */
export function makePreview(Skia, source, strokes, frame) {
  const size = previewSize(frame);
  return render(Skia, size, canvas => {
    drawArea(canvas, source, {...size, area: frame});
    drawStrokes(Skia, canvas, strokes, frame, savedScale(frame));
  });
}

export function makeThumbnail(Skia, flattened) {
  const size = thumbnailSize(sizeOf(flattened));
  return render(Skia, size, canvas => {
    canvas.scale(size.scale, size.scale);
    canvas.drawImageOptions(
      flattened,
      0,
      0,
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
}
