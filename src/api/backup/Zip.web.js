import {
  BlobReader,
  BlobWriter,
  configure,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import {FILES_AT_ONCE, forEachFile} from '../../utils/queue';
import Disk from '../disk/Disk';
import BlockReader from './block_reader';
import {MANIFEST_NAME} from './format';
import {notUtf8, unlistable} from './refusals';

// Stored, Deflate and Deflate64.
const READABLE_METHODS = [0, 8, 9];

configure({useWebWorkers: false, maxWorkers: FILES_AT_ONCE});

/** The browser keeps a large Blob on disk, so the zip is never all in memory. */
async function pack({manifest, files}, progress) {
  const writer = new ZipWriter(new BlobWriter('application/zip'), {
    level: 0,
    dataDescriptor: false,
  });
  await writer.add(MANIFEST_NAME, new BlobReader(new Blob(manifest)));
  await forEachFile(files, async ({name, file}, index) => {
    progress.reach(index / files.length);
    const bytes = new Uint8Array(await file.arrayBuffer());
    await writer.add(name, new Uint8ArrayReader(bytes));
  });
  return writer.close();
}

/** A DOMException comes from the disk, and any other error from the zip. */
const blobOf = ({source}) =>
  source.getData(new Uint8ArrayWriter(), {checkCrc32: true}).then(
    bytes => new Blob([bytes]),
    error => (error instanceof DOMException ? Promise.reject(error) : null),
  );

/** The file of each entry, or null for a corrupt one. */
async function unpack(entries, progress) {
  const blobs = new Map();
  const inZipOrder = entries.toSorted(
    (a, b) => a.source.offset - b.source.offset,
  );
  await forEachFile(inZipOrder, async (entry, index) => {
    progress.reach(index / entries.length);
    blobs.set(entry, await blobOf(entry));
  });
  return entries.map(entry => blobs.get(entry));
}

async function readText(file) {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw notUtf8(cause);
  }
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
    isReadable: READABLE_METHODS.includes(entry.compressionMethod),
    source: entry,
  }));
  return {entries, unpack};
}

export default {pack, open, readText, place: Disk.copyIn};
