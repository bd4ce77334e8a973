// Which of an image's files are whole.
import {isLasting} from '../../utils/open_failure';
import {forEachFile} from '../../utils/queue';
import Repository from '../archive/Repository';
import {filesOf} from '../archive/fields';
import {isWhole} from '../archive/image_check';
import Disk from '../disk/Disk';
import Pixels from '../pixels/Pixels';

const BYTES_AT_ONCE = 1e6;
// Enough to rule out chance.
const MANY_VALUES = 16;

export const nameOf = path => path.split('/').pop();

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

/** Each item with a file that is not among `wholePaths`, as `{title, isPreview}`. */
export function lossesOf(items, wholePaths) {
  const isAmong = ({filePath}) => wholePaths.has(filePath);
  return items
    .filter(({image}) => !filesOf(image).every(isAmong))
    .map(({title, image}) => ({title, isPreview: image.parts.every(isAmong)}));
}

async function failToDecode(files) {
  const failures = [];
  for (const file of files) {
    const image = Pixels.open(async () => ({file}));
    failures.push(await image.ready.then(() => false, isLasting));
    image.close();
  }
  return failures;
}

/** Whether each has just one value, such as zero, wherever the two differ. */
async function areBlanked(files, size) {
  const values = [new Set(), new Set()];
  for (let start = 0; start < size; start += BYTES_AT_ONCE) {
    const [first, second] = await Promise.all(
      files.map(file => Disk.readRange(file, start, BYTES_AT_ONCE)),
    );
    for (let at = 0; at < first.length; at++) {
      if (first[at] !== second[at]) {
        values[0].add(first[at]);
        values[1].add(second[at]);
      }
    }
  }
  const isVaried = values.some(each => each.size >= MANY_VALUES);
  return values.map(each => isVaried && each.size === 1);
}

/**
 * Of two copies of one file with different bytes, the damaged one, or null if
 * nothing tells. A WEBP has no checksum, and most damage still decodes.
 */
export async function damagedOf(files, size) {
  for (const showDamage of [failToDecode, areBlanked]) {
    const [first, second] = await showDamage(files, size);
    if (first !== second) {
      return files[first ? 0 : 1];
    }
  }
  return null;
}
