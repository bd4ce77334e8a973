// Finds a backup in a zip, and checks it before anything changes.
import {filesOf} from '../archive/fields';
import Zip from './Zip';
import {MANIFEST_NAME, MAX_MANIFEST_BYTES} from './format';
import {readManifest} from './read_manifest';
import * as refusals from './refusals';
import {assertInside} from './rules';

// Ids keep the most repetitive real manifest far from this. Deflate ends at 1,032.
const MAX_MANIFEST_RATIO = 500;

// Some Windows tools write backslashes.
const pathOf = entry => entry.name.replace(/\\/g, '/');

function assertReadable({isEncrypted, isReadable}) {
  if (isEncrypted) {
    throw refusals.locked();
  }
  if (!isReadable) {
    throw refusals.unknownCompression();
  }
}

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
  assertReadable(entry);
  if (entry.size > entry.compressedSize * MAX_MANIFEST_RATIO) {
    throw refusals.padded();
  }
  if (entry.size > MAX_MANIFEST_BYTES) {
    throw refusals.tooMuchText(MAX_MANIFEST_BYTES);
  }
  return entry;
}

/** Each of the items' files, with its `entry` if the zip lists it at the right size. */
function findFiles(items, entryAt) {
  return items
    .flatMap(({image}) => filesOf(image))
    .map(row => {
      const entry = entryAt(row.filePath);
      if (entry?.size !== row.bytes) {
        return {row};
      }
      assertReadable(entry);
      return {row, entry};
    });
}

/** The manifest's records, the `files` that they name, and how to `unpack` those. */
export async function readBackup(picked, progress) {
  const zip = await Zip.open(picked, progress.part(0, 0.6));
  zip.entries.forEach(entry => assertInside(entry.name));
  const manifest = findManifest(zip.entries);
  const unpacked = await zip.unpack([manifest], progress.part(0.6, 0.65));
  const file = unpacked.get(manifest);
  if (!file) {
    throw refusals.unreadableManifest();
  }

  const folder = pathOf(manifest).slice(0, -MANIFEST_NAME.length);
  const byPath = new Map();
  for (const entry of zip.entries.filter(each => !pathOf(each).endsWith('/'))) {
    // A phone would unpack both of two with one name, whatever their size.
    byPath.set(pathOf(entry), byPath.has(pathOf(entry)) ? null : entry);
  }
  const entryAt = path => byPath.get(folder + path);

  const records = await readManifest(
    await Zip.readText(file, manifest.size, progress.part(0.65, 0.8)),
    path => entryAt(path)?.size ?? 0,
    progress.part(0.8, 1),
  );
  return {
    ...records,
    manifestBytes: manifest.size,
    files: findFiles(records.items, entryAt),
    unpack: zip.unpack,
  };
}
