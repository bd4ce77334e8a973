'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
// So the enums come from a file of their own, and Skia as an argument.
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {thumbnailSize} from './output_size';

// At 100 the encoder turns lossless, which a thumbnail never needs.
const THUMBNAIL_MAX_QUALITY = 90;

function toWebp(image, quality) {
  const bytes = image.encodeToBytes(ImageFormat.WEBP, quality);
  if (!bytes) {
    throw new Error('the image could not be encoded');
  }
  return bytes;
}

function encodeThumbnail(Skia, image, size, quality) {
  const {width, height, scale} = thumbnailSize(size);
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const thumbnail = surface.makeImageSnapshot();
  surface.dispose();
  const bytes = toWebp(thumbnail, Math.min(quality, THUMBNAIL_MAX_QUALITY));
  thumbnail.dispose();
  return bytes;
}

/** A flattened image and its thumbnail as WEBP, in the shape Repository takes. */
export function encode(Skia, image, quality) {
  const size = {width: image.width(), height: image.height()};
  return {
    ...size,
    quality,
    bytes: toWebp(image, quality),
    thumbBytes: encodeThumbnail(Skia, image, size, quality),
  };
}
