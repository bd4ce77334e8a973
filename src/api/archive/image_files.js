import uuid from 'react-native-uuid';
import {damagedImage} from '../../utils/import_problems';
import {Problem} from '../../utils/problem';
import Files from './Files';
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

/** Side by side. A failure waits for both, so that no write outlives the clean-up. */
export async function writeFiles({filePath, thumbPath}, {bytes, thumbBytes}) {
  const writes = [
    Files.write(filePath, bytes),
    Files.write(thumbPath, thumbBytes),
  ];
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** Never rejects: a file that stays behind goes in the next launch's sweep. */
export const removeFiles = paths => Promise.allSettled(paths.map(Files.remove));

export async function explainReadFailure(cause) {
  throw Files.isNotFound(cause)
    ? new Problem('file-missing', 'Image file not found', {cause})
    : await toProblem(cause);
}

/** A stored image as the `{file}` that the pixel service opens. */
export async function locateImage(path) {
  const {file, size} = await Files.locate(path).catch(explainReadFailure);
  // A phone cannot map an empty file, and would take that for a passing failure.
  if (size === 0) {
    throw damagedImage();
  }
  return {file};
}
