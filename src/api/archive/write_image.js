import {stopIfCancelled} from '../../utils/cancelling';
import Disk from '../disk/Disk';
import {describeImage} from './fields';
import {locatePart} from './image_check';
import {inArchive} from './layout';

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
