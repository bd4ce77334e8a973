/* global TextEncoder */
import dayjs from 'dayjs';
import uuid from 'react-native-uuid';
import Repository, {damagedProblem} from '../archive/Repository';
import {pathsOf, sumOf} from '../archive/fields';
import {assertRoom} from '../disk/failures';
import Zip from './Zip';
import {MAX_MANIFEST_BYTES, writeManifest} from './format';
import {checkStoredFiles, lossesOf, nameOf} from './images';
import {tooMuchText} from './refusals';

// Its two headers, each with its name.
const ZIP_BYTES_PER_FILE = 300;

/** Items whose category could not be read are filed under a new one. */
function withSoundTree({categories, items}) {
  const sound = new Map([[null, {depth: -1}]]);
  for (const category of categories) {
    if (sound.get(category.parentId)?.depth === category.depth - 1) {
      sound.set(category.id, category);
    }
  }
  const spare = {
    id: uuid.v4(),
    name: 'Recovered',
    parentId: null,
    depth: 0,
    sortOrder: categories.length,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    aliases: [],
  };
  const isFiled = item => sound.has(item.categoryId);
  return {
    categories: [
      ...categories.filter(({id}) => sound.has(id)),
      ...(items.every(isFiled) ? [] : [spare]),
    ],
    items: items.map(item =>
      isFiled(item) ? item : {...item, categoryId: spare.id},
    ),
  };
}

async function pack(rows, settings, progress) {
  const {isDamaged} = rows;
  const {categories, items} = isDamaged ? withSoundTree(rows) : rows;
  if (isDamaged && items.length === 0) {
    throw damagedProblem();
  }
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
    2 * manifestBytes +
      sumOf(files, 'size') +
      files.length * ZIP_BYTES_PER_FILE,
  );

  const fileName = `screenshot-notes-${dayjs().format('YYYY-MM-DD-HHmm')}.zip`;
  return {
    zip: await Zip.pack({fileName, manifest, files}, progress.part(0.2, 1)),
    fileName,
    isDamaged,
    itemCount: items.length,
    categoryCount: categories.length,
    lost: lossesOf(items, wholePaths),
  };
}

/** Zips the archive under the repository's lock, so nothing changes meanwhile. */
export const packArchive = (settings, progress) =>
  Repository.withAllRows(rows => pack(rows, settings, progress));
