import {Problem} from '../../utils/problem';
import Disk from '../disk/Disk';
import {fieldsOf} from './fields';
import {locatePart} from './image_check';
import {inArchive} from './layout';

export function stopIfCancelled(signal) {
  if (signal?.aborted) {
    throw new Problem('cancelled', 'Saving was cancelled.');
  }
}

const sumOf = (parts, field) =>
  parts.reduce((sum, part) => sum + part[field], 0);

/** An item's `image`, from the rows of its files. */
export const describeImage = ({parts, thumbnail, overview, quality}) => ({
  filePath: parts[0].filePath,
  thumbPath: thumbnail.filePath,
  width: parts[0].width,
  height: sumOf(parts, 'height'),
  bytes: sumOf(parts, 'bytes'),
  thumbBytes: thumbnail.bytes,
  thumbStart: thumbnail.start ?? null,
  overviewPath: overview?.filePath ?? null,
  overviewBytes: overview?.bytes ?? null,
  format: 'webp',
  quality,
  parts: parts.map(part => fieldsOf('part', part)),
});

/** A failure waits for the rest, so that no write outlives the clean-up. */
const sideBySide = writes =>
  Promise.allSettled(writes).then(() => Promise.all(writes));

/**
 * Writes the files of `{quality, parts, thumbnail, overview}`, and resolves to
 * the item's `image`. Each file is encoded `bytes`: a part's with its `width`
 * and `height`, and the thumbnail's with its `start`.
 *
 * A part can also be a stored one. Its file is kept if it is among `ownPaths`,
 * and else copied, so that no two items share a file.
 */
export async function writeImage(image, {ownPaths, newPath, signal}) {
  async function store(source, ending) {
    stopIfCancelled(signal);
    if (ownPaths.includes(source.filePath)) {
      return source;
    }
    const filePath = newPath(ending);
    if (source.filePath) {
      const {file} = await locatePart(source);
      await Disk.copyIn(file, inArchive(filePath));
      return {...source, filePath};
    }
    await Disk.write(inArchive(filePath), source.bytes);
    return {...source, filePath, bytes: source.bytes.length};
  }

  async function storeParts() {
    const parts = [];
    for (const part of image.parts) {
      parts.push(await store(part, '.webp'));
    }
    return parts;
  }

  const [parts, thumbnail, overview] = await sideBySide([
    storeParts(),
    store(image.thumbnail, '.thumb.webp'),
    image.overview && store(image.overview, '.overview.webp'),
  ]);
  return describeImage({parts, thumbnail, overview, quality: image.quality});
}
