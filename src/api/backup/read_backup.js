// Finds a backup in a zip, and checks all of it before anything changes.
import Zip from './Zip';
import {MANIFEST_NAME, MAX_MANIFEST_BYTES} from './format';
import {assertInside, readManifest} from './read_manifest';
import * as refusals from './refusals';
import {totalSize} from './room';

// Ids keep the most repetitive real manifest far from this. Deflate ends at 1,032.
const MAX_MANIFEST_RATIO = 500;
// Twice what a lossless thumbnail could take.
const MAX_THUMBNAIL_BYTES = 1e6;
// Stray files, such as .DS_Store and Thumbs.db, may add this and as much again.
const STRAY_BYTES = 16e6;

// Some Windows tools write backslashes.
const pathOf = entry => entry.name.replace(/\\/g, '/');

function findManifest(entries) {
  const [entry, another] = entries.filter(
    each => pathOf(each).split('/').pop() === MANIFEST_NAME,
  );
  if (!entry) {
    throw refusals.notABackup();
  }
  if (another) {
    throw refusals.severalBackups();
  }
  if (entries.some(each => each.isEncrypted)) {
    throw refusals.locked();
  }
  if (entry.size > entry.compressedSize * MAX_MANIFEST_RATIO) {
    throw refusals.largerThanDeclared();
  }
  if (entry.size > MAX_MANIFEST_BYTES) {
    throw refusals.tooMuchText(MAX_MANIFEST_BYTES);
  }
  return entry;
}

/** The entries of an image and its thumbnail. Either may have been missing. */
function findFiles({filePath, thumbPath, bytes}, entryAt) {
  const [file, thumb] = [filePath, thumbPath].map(entryAt);
  if (file?.size > bytes || thumb?.size > MAX_THUMBNAIL_BYTES) {
    throw refusals.largerThanDeclared();
  }
  if (file?.size < bytes) {
    throw refusals.damaged('an image in it is cut short');
  }
  return {file, thumb};
}

/** `{settings, categories, items, manifestBytes, extract}`. An image has `entries`. */
export async function readBackup(picked, progress) {
  const zip = await Zip.open(picked, progress.part(0, 0.6));
  zip.entries.forEach(entry => assertInside(entry.name));
  const manifest = findManifest(zip.entries);
  const {items, ...rest} = await readManifest(
    await zip.readText(manifest, progress.part(0.6, 0.8)),
    progress.part(0.8, 1),
  );

  const folder = pathOf(manifest).slice(0, -MANIFEST_NAME.length);
  const byPath = new Map(
    zip.entries
      .filter(entry => !pathOf(entry).endsWith('/'))
      .map(entry => [pathOf(entry), entry]),
  );
  const declared = new Set([manifest]);
  function claim(path) {
    const entry = byPath.get(folder + path);
    if (declared.has(entry)) {
      throw refusals.damaged('it names one file twice');
    }
    if (entry) {
      declared.add(entry);
    }
    return entry;
  }
  const located = items.map(item =>
    item.image ? {...item, entries: findFiles(item.image, claim)} : item,
  );
  if (totalSize(zip.entries) > 2 * totalSize([...declared]) + STRAY_BYTES) {
    throw refusals.largerThanDeclared();
  }
  return {
    ...rest,
    items: located,
    manifestBytes: manifest.size,
    extract: zip.extract,
  };
}
