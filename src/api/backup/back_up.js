/* global TextEncoder */
import dayjs from 'dayjs';
import Repository from '../archive/Repository';
import {filesOf, pathsOf} from '../archive/fields';
import Zip from './Zip';
import {MAX_MANIFEST_BYTES, writeManifest} from './format';
import {checkStoredFiles, nameOf} from './images';
import {tooMuchText} from './refusals';
import {assertRoom, totalSize} from './room';

// Its two headers, each with its name.
const ZIP_BYTES_PER_FILE = 300;

function findLosses(items, wholePaths) {
  const isWhole = ({filePath}) => wholePaths.has(filePath);
  const losses = {lost: [], lostPreviews: []};
  for (const {title, image} of items) {
    if (!filesOf(image).every(isWhole)) {
      losses[image.parts.every(isWhole) ? 'lostPreviews' : 'lost'].push({
        title,
      });
    }
  }
  return losses;
}

async function pack({settings, categories, items}, fileName, progress) {
  const {listed, wholePaths} = await checkStoredFiles(
    items,
    progress.part(0, 0.15),
  );
  // What is left of a damaged file goes in too, for tools that can read some of it.
  const files = items
    .flatMap(({image}) => pathsOf(image))
    .filter(path => listed.has(path))
    .map(path => ({name: nameOf(path), ...listed.get(path)}));

  const manifest = await writeManifest(
    {settings, categories, items},
    progress.part(0.15, 0.2),
  );
  const encoder = new TextEncoder();
  const manifestBytes = manifest.reduce(
    (sum, piece) => sum + encoder.encode(piece).length,
    0,
  );
  if (manifestBytes > MAX_MANIFEST_BYTES) {
    throw tooMuchText(MAX_MANIFEST_BYTES);
  }
  // A phone writes the manifest once before it goes into the zip.
  await assertRoom(
    2 * manifestBytes + totalSize(files) + files.length * ZIP_BYTES_PER_FILE,
  );

  return {
    zip: await Zip.pack({fileName, manifest, files}, progress.part(0.2, 1)),
    itemCount: items.length,
    categoryCount: categories.length,
    ...findLosses(items, wholePaths),
  };
}

/** Zips the archive under the repository's lock, so nothing changes meanwhile. */
export async function packArchive(settings, progress) {
  const fileName = `screenshot-notes-${dayjs().format('YYYY-MM-DD-HHmm')}.zip`;
  await Repository.checkDatabase();
  const packed = await Repository.withAllRows(rows =>
    pack({settings, ...rows}, fileName, progress),
  );
  return {fileName, ...packed};
}
