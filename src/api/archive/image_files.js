import uuid from 'react-native-uuid';
import {Problem} from '../../utils/problem';
import Files from '../Files';
import {toProblem} from './failures';
import {IMAGE_FOLDER} from './layout';

/** ImageAsset's columns. A name is never reused, so no cache can go stale. */
export function describeImage({bytes, thumbBytes, width, height, quality}) {
  const stem = `${IMAGE_FOLDER}/${uuid.v4()}`;
  return {
    filePath: `${stem}.webp`,
    thumbPath: `${stem}.thumb.webp`,
    width,
    height,
    bytes: bytes.length,
    thumbBytes: thumbBytes.length,
    format: 'webp',
    quality,
  };
}

/** Never rejects: a file that stays behind goes in the next launch's sweep. */
export const removeFiles = paths => Promise.allSettled(paths.map(Files.remove));

export async function explainReadFailure(cause) {
  throw Files.isNotFound(cause)
    ? new Problem('file-missing', 'Image file not found', {cause})
    : await toProblem(cause);
}
