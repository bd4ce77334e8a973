// Zips on a phone. No byte of an image passes through JavaScript.
import {forEachFile} from '../../utils/queue';
import * as Native from 'react-native-zip-archive';
import Disk, {absolutePath} from '../disk/Disk';
import {MANIFEST_NAME} from './format';
import {localPathOf} from './local_copy';
import {unknownCompression, unlistable} from './refusals';
import {totalSize} from './room';
import {makeStagingFolder} from './staging';
import {readText, writeText} from './text_files';

const [STORED, DEFLATED] = [0, 8];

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
    progress.stopIfCancelled();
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
  await writeText(manifestPath, manifest, progress.part(0, 0.1));
  const sources = [manifestPath, ...files.map(({file}) => file)];
  await run(
    () => Native.zip(sources, path, Native.NO_COMPRESSION),
    progress.part(0.1, 1),
  );

  // On iOS, a read or write that fails only leaves its file short.
  const expected = totalSize(files) + (await Disk.sizeOf(manifestPath));
  if (totalSize(await Native.listContents(path)) !== expected) {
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
    async unpack(wanted, unpacking) {
      const into = absolutePath(`${folder}/unpacked`);
      const files = await unpack(path, into, wanted, unpacking.part(0, 0.9));
      // Android reads a path as an address, which a folder's # or % would spoil.
      await forEachFile(files, async (file, index) => {
        unpacking.part(0.9, 1).reach(index / files.length);
        files[index] =
          file && (await Disk.moveIn(file, `${folder}/${count++}`));
      });
      return files;
    },
  };
}

export default {pack, open, readText, place: Disk.moveIn};
