'worklet';

import {rectOf} from '../geometry/rect';

// Drawing into memory. This runs in a Web Worker too, where the package's root
// cannot be imported. So Skia comes as an argument.

export const sizeOf = image => ({width: image.width(), height: image.height()});

/** Gives what `read(object)` gives, and disposes of the object whatever happens. */
export function withDisposal(object, read) {
  try {
    return read(object);
  } finally {
    object.dispose();
  }
}

/** A surface of a rect's size in ordinary memory. Skia hands it over transparent. */
export function makeClearSurface(Skia, {w, h}) {
  const surface = Skia.Surface.Make(w, h);
  if (!surface) {
    throw new Error('there is not enough memory');
  }
  return surface;
}

/** A white one, of an image's size. */
export function makeSurface(Skia, size) {
  const surface = makeClearSurface(Skia, rectOf(size));
  surface.getCanvas().clear(Skia.Color('white'));
  return surface;
}

/** The image that `paint(canvas)` makes on white. */
export const render = (Skia, size, paint) =>
  withDisposal(makeSurface(Skia, size), surface => {
    paint(surface.getCanvas());
    return surface.makeImageSnapshot();
  });

/** A source: an image, and the `area` of the page that it holds. */
export const placed = (image, {x = 0, y = 0} = {}) => ({
  image,
  area: {x, y, w: image.width(), h: image.height()},
});
