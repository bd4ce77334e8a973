import {
  BlobReader,
  BlobWriter,
  configure,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import {buf as crc32} from 'crc-32';
import {createQueue, FILES_AT_ONCE, forEachFile} from '../../utils/queue';
import {HEADER_BYTES} from '../archive/image_check';
import Disk from '../disk/Disk';
import {MANIFEST_NAME} from './format';
import {notUtf8, unlistable} from './refusals';

const STORED = 0;
// With Deflate and Deflate64.
const READABLE_METHODS = [STORED, 8, 9];

configure({useWebWorkers: false, maxWorkers: FILES_AT_ONCE});

const ENTRY_HEADER_BYTES = 30;
const BLOCK_BYTES = 2 ** 21;

const bytesOf = async file => new Uint8Array(await file.arrayBuffer());

// What the browser has read would otherwise wait for a full garbage collection.
const free = bytes => bytes.buffer.transfer(0);

function lookOnce(bytes, look) {
  try {
    return look(bytes);
  } finally {
    free(bytes);
  }
}

/**
 * Reads a file for zip.js a block at a time. Its own reader asks the browser
 * three times for each entry, which takes longer than writing that entry.
 */
class BlockReader extends Reader {
  blocks = new Map();

  constructor(file) {
    super();
    this.file = file;
    this.size = file.size;
  }

  readRange = (start, length) =>
    bytesOf(this.file.slice(start, start + length));

  blockAt(start) {
    if (!this.blocks.has(start)) {
      this.blocks.set(start, this.readRange(start, BLOCK_BYTES));
    }
    // One for each file that is being read.
    if (this.blocks.size > FILES_AT_ONCE) {
      const [[oldest, block]] = this.blocks;
      this.blocks.delete(oldest);
      // Whoever asked for a block that failed has been told.
      block.then(free, () => {});
    }
    return this.blocks.get(start);
  }

  /** Resolves to `look(bytes)`, which must not keep them. */
  async lookAt(offset, length, look) {
    const start = offset - (offset % BLOCK_BYTES);
    if (offset + length > start + BLOCK_BYTES) {
      return lookOnce(await this.readRange(offset, length), look);
    }
    const block = await this.blockAt(start);
    return look(block.subarray(offset - start, offset - start + length));
  }

  readUint8Array(offset, length) {
    return this.lookAt(offset, length, bytes => bytes.slice());
  }
}

// zip.js takes longer to set up its streams for an entry than the disk takes to
// write it. So for stored entries it is spared the checksums and the buffering.
const checksumOf = bytes => new Uint32Array([crc32(bytes)])[0];

/** The browser keeps a large Blob on disk, so the zip is never all in memory. */
async function pack({manifest, files}, progress) {
  const writer = new ZipWriter(new BlobWriter('application/zip'), {
    level: 0,
    dataDescriptor: false,
  });
  await writer.add(MANIFEST_NAME, new BlobReader(new Blob(manifest)));
  const inTurn = createQueue();
  await forEachFile(files, async ({name, file}, index) => {
    progress.reach(index / files.length);
    const bytes = await bytesOf(file);
    await inTurn(() =>
      writer.add(name, new Uint8ArrayReader(bytes), {
        passThrough: true,
        compressionMethod: STORED,
        uncompressedSize: bytes.length,
        crc32: checksumOf(bytes),
      }),
    );
  });
  return writer.close();
}

const describe = (file, bytes) => ({
  file,
  size: bytes.length,
  header: String.fromCharCode(...bytes.subarray(0, HEADER_BYTES)),
});

/** Its `file` is its part of the zip. It is null if the checksum differs. */
async function readStored(reader, {offset, size, checksum}) {
  // An entry's header ends with the lengths of the two fields that follow it.
  const start = await reader.lookAt(offset, ENTRY_HEADER_BYTES, header => {
    const lengths = new Uint16Array(header.slice(-4).buffer);
    return offset + ENTRY_HEADER_BYTES + lengths[0] + lengths[1];
  });
  return reader.lookAt(start, size, bytes =>
    checksumOf(bytes) === checksum
      ? describe(reader.file.slice(start, start + bytes.length), bytes)
      : null,
  );
}

async function inflate(entry) {
  const bytes = await entry.getData(new Uint8ArrayWriter(), {checkCrc32: true});
  return describe(new Blob([bytes]), bytes);
}

/** A DOMException comes from the disk, and any other error from the zip. */
const unpackOne = (reader, entry) =>
  (entry.compressed
    ? inflate(entry.compressed)
    : readStored(reader, entry)
  ).catch(error =>
    error instanceof DOMException ? Promise.reject(error) : null,
  );

async function unpack(reader, entries, progress) {
  const unpacked = new Map();
  await forEachFile(entries, async (entry, index) => {
    progress.reach(index / entries.length);
    unpacked.set(entry, await unpackOne(reader, entry));
  });
  return unpacked;
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw notUtf8(cause);
  }
}

const readText = async file => lookOnce(await bytesOf(file), decode);

// zip.js's own entry takes 5 KB, so it is kept only where it has to inflate.
const toEntry = entry => ({
  name: entry.filename,
  size: entry.uncompressedSize,
  compressedSize: entry.compressedSize,
  isEncrypted: entry.encrypted,
  isReadable: READABLE_METHODS.includes(entry.compressionMethod),
  offset: entry.offset,
  checksum: entry.crc32,
  compressed: entry.compressionMethod === STORED ? null : entry,
});

async function open(file) {
  const reader = new BlockReader(file);
  // Paths are judged by the rules that the phones share.
  const zip = new ZipReader(reader, {filenameValidation: 'tolerant'});
  const entries = await Array.fromAsync(
    zip.getEntriesGenerator(),
    toEntry,
  ).catch(async cause => {
    throw unlistable(await file.slice(0, 4).text(), cause);
  });
  return {entries, unpack: (...args) => unpack(reader, ...args)};
}

// Nothing is staged on the disk.
async function clearStaging() {}

export default {pack, open, readText, place: Disk.copyIn, clearStaging};
