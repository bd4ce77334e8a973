// An image as the list of its files: its parts, its thumbnail and any overview.
import {forEachFile} from '../../utils/queue';
import Repository from '../archive/Repository';
import {describeImage, filesOf} from '../archive/fields';
import {isWhole} from '../archive/image_check';

export const nameOf = path => path.split('/').pop();

/** The image with each of `filesOf(image)` replaced by `change(file, index)`. */
export function mapFiles(image, change) {
  const files = filesOf(image).map(change);
  const parts = files.slice(0, image.parts.length);
  const [thumbnail, overview] = files.slice(parts.length);
  return describeImage({
    parts,
    thumbnail: {...thumbnail, start: image.thumbStart},
    overview,
    quality: image.quality,
  });
}

/**
 * `listed` has the `{file, size}` of every stored file by its path, and
 * `wholePaths` those of `items` that pass the check.
 */
export async function checkStoredFiles(items, progress) {
  const listed = await Repository.listImageFiles();
  const rows = items
    .flatMap(({image}) => filesOf(image))
    .filter(({filePath}) => listed.has(filePath));
  const wholePaths = new Set();
  await forEachFile(rows, async (row, index) => {
    progress.reach(index / rows.length);
    if (await isWhole(listed.get(row.filePath), row)) {
      wholePaths.add(row.filePath);
    }
  });
  return {listed, wholePaths};
}
