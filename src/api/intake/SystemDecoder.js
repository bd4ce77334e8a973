import ImageResizer from '@bam.tech/react-native-image-resizer';
import {pathAt} from '../disk/Disk';

export default {
  host: 'phone',

  /** A temporary file: upright, sRGB, and no longer than `longestSide`. */
  async redraw(file, {longestSide, lossless}) {
    // A square fits the image whichever way its orientation turns it.
    const result = await ImageResizer.createResizedImage(
      `file://${encodeURI(file)}`,
      longestSide,
      longestSide,
      lossless ? 'PNG' : 'JPEG',
      100, // quality
      0, // rotation
      null, // folder: the cache
      false, // keep metadata
      {mode: 'contain', onlyScaleDown: true},
    );
    return pathAt(result.uri);
  },
};
