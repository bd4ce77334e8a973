// Zips on a phone. No byte of an image passes through JavaScript.
import uuid from 'react-native-uuid';
import * as Native from 'react-native-zip-archive';
import {stopIfCancelled} from '../../utils/cancelling';
import {forEachFile} from '../../utils/queue';
import {sumOf} from '../archive/fields';
import Disk, {absolutePath, appendText, pathAt} from '../disk/Disk';
import {assertRoom} from '../disk/failures';
import {MANIFEST_NAME} from './format';
import {notUtf8, unknownCompression, unlistable} from './refusals';

const [STORED, DEFLATED] = [0, 8];
const POLL_MS = 250;
const TEXT_BYTES_AT_ONCE = 1e6;

// For work in progress. A cache could be emptied halfway through.
const STAGING = 'staging';
const STAGING_OF_FIRST_RELEASE = 'archive/staging';

/** Never rejects: what stays behind goes at the next launch. */
const clearStaging = () =>
  Promise.allSettled([STAGING, STAGING_OF_FIRST_RELEASE].map(Disk.remove));

/** A new folder, which the late writes of a cancelled job cannot reach. */
async function makeStagingFolder() {
  const folder = `${STAGING}/${uuid.v4()}`;
  await Disk.makeFolder(folder);
  return folder;
}

/**
 * Runs a call of the library's. Its own `signal` option would answer before
 * the native side stops writing, and so race the clean-up.
 */
async function run(call, progress) {
  progress.reach(0);
  const cancel = () => Native.cancel();
  const events = Native.subscribe(event => progress.show(event.progress));
  progress.signal.addEventListener('abort', cancel);
  try {
    await call();
  } catch (error) {
    stopIfCancelled(progress.signal);
    throw error;
  } finally {
    progress.signal.removeEventListener('abort', cancel);
    events.remove();
  }
}

async function pack({fileName, manifest, files}, progress) {
  const folder = absolutePath(await makeStagingFolder());
  const [path, manifestPath] = [fileName, MANIFEST_NAME].map(
    name => `${folder}/${name}`,
  );
  for (const [index, piece] of manifest.entries()) {
    progress.part(0, 0.1).reach(index / manifest.length);
    await appendText(manifestPath, piece);
  }
  const sources = [manifestPath, ...files.map(({file}) => file)];
  await run(
    () => Native.zip(sources, path, Native.NO_COMPRESSION),
    progress.part(0.1, 1),
  );

  // On iOS, a read or write that fails only leaves its file short.
  const expected = sumOf(files, 'size') + (await Disk.sizeOf(manifestPath));
  if (sumOf(await Native.listContents(path), 'size') !== expected) {
    throw new Error('Part of the zip was not written');
  }
  return path;
}

/**
 * The file of each entry, or null for a corrupt one. The library stops at the
 * first of those and does not name it, so each half is then tried on its own.
 */
async function unpack(path, folder, entries, progress) {
  const names = entries.map(({name}) => name);
  try {
    await run(() => Native.unzip(path, folder, {entries: names}), progress);
    return names.map(name => `${folder}/${name}`);
  } catch (error) {
    if (error.code !== Native.ErrorCodes.CORRUPT_ARCHIVE) {
      throw error;
    }
  }
  if (entries.length === 1) {
    return [null];
  }
  const half = Math.ceil(entries.length / 2);
  return [
    await unpack(path, folder, entries.slice(0, half), progress.part(0, 0.5)),
    await unpack(path, folder, entries.slice(half), progress.part(0.5, 1)),
  ].flat();
}

const list = path =>
  Native.listContents(path).catch(async cause => {
    if (/I\/O error/.test(cause.message)) {
      throw cause;
    }
    // Android lists no zip that has such an entry.
    if (/Unknown compression method/.test(cause.message)) {
      throw unknownCompression(cause);
    }
    const isEmpty = (await Disk.sizeOf(path)) === 0;
    throw unlistable(isEmpty ? '' : await Disk.readRange(path, 0, 4), cause);
  });

/**
 * Android lends only a stream, which is copied to `path`. No copy reports on
 * itself, so it is watched. After Cancel the staging folder goes, which stops it.
 */
async function localPathOf({uri, size}, path, progress) {
  if (uri.startsWith('file://')) {
    return pathAt(uri);
  }
  await assertRoom(size ?? 0);
  const copying = Disk.copyIn(uri, path).then(() => true);
  const pause = () => new Promise(resolve => setTimeout(resolve, POLL_MS));
  while (!(await Promise.race([copying, pause()]))) {
    // A cloud drive may fetch all of the file before the copy starts.
    const copied = await Disk.locate(path).catch(() => ({size: 0}));
    progress.reach(size ? copied.size / size : 0);
  }
  return absolutePath(path);
}

async function open(picked, progress) {
  const folder = await makeStagingFolder();
  const path = await localPathOf(picked, `${folder}/picked.zip`, progress);
  const entries = (await list(path)).map(
    ({path: name, compressionMethod = STORED, ...entry}) => ({
      ...entry,
      name,
      isReadable: [STORED, DEFLATED].includes(compressionMethod),
    }),
  );
  let count = 0;

  return {
    entries,
    /** The `{file, size}` of each entry that is not corrupt, by entry. */
    async unpack(wanted, unpacking) {
      const into = absolutePath(`${folder}/unpacked`);
      const files =
        wanted.length > 0 ? await unpack(path, into, wanted, unpacking) : [];
      const moved = new Map();
      // Android reads a path as an address, which a folder's # or % would spoil.
      await forEachFile(files, async (file, index) => {
        const entry = wanted[index];
        if (file) {
          const plain = await Disk.moveIn(file, `${folder}/${count++}`);
          moved.set(entry, {file: plain, size: entry.size});
        }
      });
      return moved;
    },
  };
}

/** These built-ins are native, where react-native-fs would loop in JavaScript. */
function decode(bytes) {
  try {
    return decodeURIComponent(escape(bytes));
  } catch (cause) {
    throw notUtf8(cause);
  }
}

async function readText(file, size, progress) {
  const pieces = [];
  let rest = '';
  for (let start = 0; start < size; start += TEXT_BYTES_AT_ONCE) {
    progress.reach(start / size);
    rest += await Disk.readRange(file, start, TEXT_BYTES_AT_ONCE);
    // A comma is never part of another character.
    const end = rest.lastIndexOf(',') + 1;
    pieces.push(decode(rest.slice(0, end)));
    rest = rest.slice(end);
  }
  return pieces.join('') + decode(rest);
}

export default {pack, open, readText, place: Disk.moveIn, clearStaging};
