'worklet';

import {ImageFormat} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {withDisposal} from '../../canvas/skia/raster';

// High enough that a second encoding leaves text and ink looking the same.
const JPEG_QUALITY = 95;

/** A stored file as a PNG or a JPEG, or null if it is damaged. */
export function convert(host, id, {file, isLossless}) {
  const image = host.decode(file);
  const format = isLossless ? ImageFormat.PNG : ImageFormat.JPEG;
  return (
    image && withDisposal(image, () => host.encode(image, format, JPEG_QUALITY))
  );
}
