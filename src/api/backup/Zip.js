// Zips on a phone. No byte of an image passes through JavaScript.
import RNFS from 'react-native-fs';
import * as Native from 'react-native-zip-archive';
import {inArchive, staged} from './Disk';
import {MANIFEST_NAME} from './format';
import {largerThanDeclared, unlistable, unreadableEntry} from './refusals';
import {totalSize} from './room';
import {readText, writeText} from './text_files';
import {localPathOf} from './local_copy';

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
  const path = staged(fileName);
  await writeText(staged(MANIFEST_NAME), manifest, progress.part(0, 0.1));
  const sources = [staged(MANIFEST_NAME), ...files.map(file => file.source)];
  await run(
    () => Native.zip(sources, path, Native.NO_COMPRESSION),
    progress.part(0.1, 1),
  );

  // On iOS, a read or write that fails only leaves its file short.
  const expected = [await RNFS.stat(staged(MANIFEST_NAME)), ...files];
  if (totalSize(await Native.listContents(path)) !== totalSize(expected)) {
    throw new Error('Part of the zip was not written');
  }
  return path;
}

/** Unpacks each `{entry, to}`. The library keeps the zip's own folders. */
async function unpack(path, targets, progress) {
  const folder = staged('unpacked');
  const entries = targets.map(({entry}) => entry.name);
  await run(
    () => Native.unzip(path, folder, {entries}),
    progress.part(0, 0.8),
  ).catch(error => {
    if (error.code !== Native.ErrorCodes.CORRUPT_ARCHIVE) {
      throw error;
    }
    throw /larger than declared/.test(error.message)
      ? largerThanDeclared(error)
      : unreadableEntry(error);
  });
  for (const [index, {entry, to}] of targets.entries()) {
    progress.part(0.8, 1).reach(index / targets.length);
    await RNFS.moveFile(`${folder}/${entry.name}`, to);
  }
}

async function open(file, progress) {
  const path = await localPathOf(file, progress);
  const listed = await Native.listContents(path).catch(async cause => {
    if (/I\/O error/.test(cause.message)) {
      throw cause;
    }
    const {size} = await RNFS.stat(path);
    throw unlistable(size ? await RNFS.read(path, 4, 0, 'ascii') : '', cause);
  });

  return {
    entries: listed.map(({path: name, ...entry}) => ({name, ...entry})),

    async readText(entry, reading) {
      const to = staged(MANIFEST_NAME);
      await unpack(path, [{entry, to}], reading.part(0, 0.2));
      return readText(to, entry.size, reading.part(0.2, 1)).catch(error => {
        throw error instanceof URIError ? unreadableEntry(error) : error;
      });
    },

    /** Puts each `{entry, path}` at that path in the archive's folder. */
    extract: (files, extracting) =>
      unpack(
        path,
        files.map(each => ({entry: each.entry, to: inArchive(each.path)})),
        extracting,
      ),
  };
}

export default {pack, open};
