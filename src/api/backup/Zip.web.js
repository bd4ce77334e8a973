import {
  BlobReader,
  BlobWriter,
  configure,
  ERR_INVALID_UNCOMPRESSED_SIZE,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import {openImageFolder} from './Disk';
import BlockReader from './block_reader';
import {FILES_AT_ONCE, forEachFile} from './for_each_file';
import {MANIFEST_NAME} from './format';
import {largerThanDeclared, unlistable, unreadableEntry} from './refusals';

configure({useWebWorkers: false, maxWorkers: FILES_AT_ONCE});

/** The browser keeps a large Blob on disk, so the zip is never all in memory. */
async function pack({manifest, files}, progress) {
  const writer = new ZipWriter(new BlobWriter('application/zip'), {
    level: 0,
    dataDescriptor: false,
  });
  await writer.add(MANIFEST_NAME, new BlobReader(new Blob(manifest)));
  await forEachFile(files, async ({name, source}, index) => {
    progress.reach(index / files.length);
    const bytes = new Uint8Array(await source.arrayBuffer());
    await writer.add(name, new Uint8ArrayReader(bytes));
  });
  return writer.close();
}

/** A DOMException comes from the disk, and any other error from the zip. */
const unpack = ({source}, writer) =>
  source.getData(writer, {checkCrc32: true}).catch(cause => {
    if (cause instanceof DOMException) {
      throw cause;
    }
    throw cause.message === ERR_INVALID_UNCOMPRESSED_SIZE
      ? largerThanDeclared(cause)
      : unreadableEntry(cause);
  });

async function readText(entry) {
  const bytes = await unpack(entry, new Uint8ArrayWriter());
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw unreadableEntry(cause);
  }
}

async function extract(files, progress) {
  const folder = await openImageFolder();
  const inZipOrder = files.toSorted(
    (a, b) => a.entry.source.offset - b.entry.source.offset,
  );
  await forEachFile(inZipOrder, async ({entry, path}, index) => {
    progress.reach(index / files.length);
    const name = path.split('/').pop();
    const handle = await folder.getFileHandle(name, {create: true});
    const writable = await handle.createWritable();
    try {
      await unpack(entry, writable);
    } catch (error) {
      // An open file could not be removed.
      await writable.abort().catch(() => {});
      throw error;
    }
  });
}

async function open(file) {
  // Paths are judged by the rules that the phones share.
  const reader = new ZipReader(new BlockReader(file), {
    filenameValidation: 'tolerant',
  });
  const listed = await reader.getEntries().catch(async cause => {
    throw unlistable(await file.slice(0, 4).text(), cause);
  });
  const entries = listed.map(entry => ({
    name: entry.filename,
    size: entry.uncompressedSize,
    compressedSize: entry.compressedSize,
    isEncrypted: entry.encrypted,
    source: entry,
  }));
  return {entries, readText, extract};
}

export default {pack, open};
