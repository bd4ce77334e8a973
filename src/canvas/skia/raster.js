'worklet';

// Drawing from a source image into memory. This runs in a Web Worker too, where
// the package's root cannot be imported. So the enums come from a file of their
// own, and Skia as an argument.
import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {rectOf} from '../geometry/rect';

// How each EXIF orientation is put right: degrees of rotation, then a mirroring.
const ROTATIONS = {3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270};
const MIRRORED = [2, 4, 5, 7];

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

export function rotateUpright(Skia, image, orientation) {
  const {width, height} = sizeOf(image);
  const angle = ROTATIONS[orientation] ?? 0;
  const size = angle % 180 ? {width: height, height: width} : {width, height};
  return render(Skia, size, canvas => {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(MIRRORED.includes(orientation) ? -1 : 1, 1);
    canvas.rotate(angle, 0, 0);
    canvas.translate(-width / 2, -height / 2);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  });
}
