import ImageResizer from '@bam.tech/react-native-image-resizer';
import Originals from './Originals';

export default {
  host: 'phone',

  // Skia's surfaces have no colour space here, so Display P3 would turn dull.
  convertsProfiles: true,

  /** A new original: upright, sRGB, and no longer than `longestSide`. */
  async redraw({uri}, {longestSide, lossless}) {
    // A square fits the image whichever way its orientation turns it.
    const result = await ImageResizer.createResizedImage(
      uri,
      longestSide,
      longestSide,
      lossless ? 'PNG' : 'JPEG',
      100, // quality
      0, // rotation
      null, // folder: the cache
      false, // keep metadata
      {mode: 'contain', onlyScaleDown: true},
    );
    return Originals.hold(result.uri);
  },
};
