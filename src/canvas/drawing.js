'worklet';

import {ClipOp, Skia} from '@shopify/react-native-skia';
import {toSkiaRect} from './rect';

/** A surface in ordinary memory, whose snapshots any thread may draw. */
export function makeSurface({w, h}) {
  const surface = Skia.Surface.Make(w, h);
  if (!surface) {
    throw new Error('there is not enough memory for this image');
  }
  return surface;
}

/** Makes the canvas take image coordinates, placed as `view` says. */
export function applyView(canvas, view) {
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
}

export const clipTo = (canvas, rect) =>
  canvas.clipRect(toSkiaRect(rect), ClipOp.Intersect, false);

export const clipOut = (canvas, rect) =>
  canvas.clipRect(toSkiaRect(rect), ClipOp.Difference, false);
