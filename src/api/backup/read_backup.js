// Finds a backup in a zip, and checks it before anything changes.
import {forEachFile} from '../../utils/queue';
import {filesOf} from '../archive/fields';
import {isWhole} from '../archive/image_check';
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

/** By path, the entry of each of the items' files that the zip lists at the right size. */
function findFiles(items, entryAt) {
  const entries = new Map();
  for (const file of items.flatMap(({image}) => filesOf(image))) {
    const entry = entryAt(file.filePath);
    if (entry?.size === file.bytes) {
      assertReadable(entry);
      entries.set(file.filePath, entry);
    }
  }
  return entries;
}

/** Each call takes one of `filesOf(image)`. Nothing else is ever unpacked. */
function accessFiles(zip, entries) {
  const unpacked = new Map();
  return {
    /** True until unpacking shows that the file is damaged. */
    holds: file => entries.has(file.filePath),
    isPacked: file => !unpacked.has(file.filePath),

    async unpack(files, progress) {
      if (files.length === 0) {
        return;
      }
      const wanted = files.map(file => entries.get(file.filePath));
      const copies = await zip.unpack(wanted, progress.part(0, 0.8));
      await forEachFile(files, async (row, index) => {
        progress.part(0.8, 1).reach(index / files.length);
        const file = copies[index];
        if (file && (await isWhole({file, size: row.bytes}, row))) {
          unpacked.set(row.filePath, file);
        } else {
          entries.delete(row.filePath);
        }
      });
    },

    place: (file, path) => Zip.place(unpacked.get(file.filePath), path),
  };
}

/** `{settings, categories, items, manifestBytes}`, and the calls of `accessFiles`. */
export async function readBackup(picked, progress) {
  const zip = await Zip.open(picked, progress.part(0, 0.6));
  zip.entries.forEach(entry => assertInside(entry.name));
  const manifest = findManifest(zip.entries);
  const [file] = await zip.unpack([manifest], progress.part(0.6, 0.65));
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
    ...accessFiles(zip, findFiles(records.items, entryAt)),
  };
}
