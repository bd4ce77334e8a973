'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
import {ClipOp} from '@shopify/react-native-skia/lib/module/skia/types/Canvas';
import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {toSkiaRect} from '../geometry/rect';

/** Makes the canvas take image coordinates, placed as `view` says. */
export function applyView(canvas, view) {
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
}

export const clipTo = (canvas, rect) =>
  canvas.clipRect(toSkiaRect(rect), ClipOp.Intersect, false);

export const clipOut = (canvas, rect) =>
  canvas.clipRect(toSkiaRect(rect), ClipOp.Difference, false);

/** Draws an image with its top left at a point, filtered but with no mipmaps. */
export const drawImage = (canvas, image, {x, y}) =>
  canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.None);
