// Finds a backup in a zip, and checks it before anything changes.
import {filesOf} from '../archive/fields';
import Zip from './Zip';
import {MANIFEST_NAME, MAX_MANIFEST_BYTES} from './format';
import {readManifest} from './read_manifest';
import * as refusals from './refusals';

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

/** The items' files in the zip's order, each with its `entry` if that has the right size. */
function findFiles(items, entryAt) {
  const files = items
    .flatMap(({image}) => filesOf(image))
    .map(row => {
      const entry = entryAt(row.filePath);
      return {...row, entry: entry?.size === row.bytes ? entry : null};
    });
  files.forEach(({entry}) => entry && assertReadable(entry));
  const placeOf = ({entry}) => entry?.place ?? -1;
  return files.sort((a, b) => placeOf(a) - placeOf(b));
}

/** The manifest's records, the `files` that they name, and how to `unpack` those. */
export async function readBackup(picked, progress) {
  const zip = await Zip.open(picked, progress.part(0, 0.6));
  zip.entries.forEach(entry => refusals.assertInside(entry.name));
  const manifest = findManifest(zip.entries);
  const unpacked = await zip.unpack([manifest], progress.part(0.6, 0.65));
  const file = unpacked.get(manifest)?.file;
  if (!file) {
    throw refusals.unreadableManifest();
  }

  const folder = pathOf(manifest).slice(0, -MANIFEST_NAME.length);
  const byPath = new Map();
  zip.entries.forEach((entry, place) => {
    // A phone would unpack both of two with one name, whatever their size.
    const path = pathOf(entry);
    byPath.set(
      path,
      byPath.has(path) || path.endsWith('/') ? null : {...entry, place},
    );
  });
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
