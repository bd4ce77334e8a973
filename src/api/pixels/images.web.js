// A worker has a heap of its own, so an image comes back from it as its pixels.
import {AlphaType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ImageFactory';
import {ColorType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ColorType';

export const PIXEL_FORMAT = {
  alphaType: AlphaType.Premul,
  colorType: ColorType.RGBA_8888,
};

/** A job's result, with each image in it converted to or from its `pixels`. */
export function mapImages(value, convert) {
  if (value?.readPixels || value?.pixels) {
    return convert(value);
  }
  if (Array.isArray(value)) {
    return value.map(part => mapImages(part, convert));
  }
  if (value?.constructor !== Object) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, mapImages(part, convert)]),
  );
}
