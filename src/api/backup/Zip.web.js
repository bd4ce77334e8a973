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

const BLOCK_BYTES = 2 ** 21;
const LONGEST_ZIP_HEADER = 1000;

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

  async readRange(start, length) {
    const range = this.file.slice(start, start + length);
    return new Uint8Array(await range.arrayBuffer());
  }

  async readUint8Array(offset, length) {
    const start = offset - (offset % BLOCK_BYTES);
    if (offset + length > start + BLOCK_BYTES) {
      return this.readRange(offset, length);
    }
    if (!this.blocks.has(start)) {
      this.blocks.set(start, this.readRange(start, BLOCK_BYTES));
    }
    // One for each file that is being read.
    if (this.blocks.size > FILES_AT_ONCE) {
      this.blocks.delete(this.blocks.keys().next().value);
    }
    const block = await this.blocks.get(start);
    const bytes = block.subarray(offset - start, offset - start + length);
    // zip.js keeps parts of headers, which as views would hold the whole block.
    return length > LONGEST_ZIP_HEADER ? bytes : bytes.slice();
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
    const bytes = new Uint8Array(await file.arrayBuffer());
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

/** Its `file` is its part of the zip. It is null if the checksum differs. */
async function readStored(reader, entry) {
  await entry.getData(null, {checkOverlappingEntryOnly: true});
  const start = entry.localDirectory.dataOffset;
  const bytes = await reader.readUint8Array(start, entry.uncompressedSize);
  const file = reader.file.slice(start, start + bytes.length);
  return checksumOf(bytes) === entry.crc32 ? {bytes, file} : null;
}

async function inflate(entry) {
  const bytes = await entry.getData(new Uint8ArrayWriter(), {checkCrc32: true});
  return {bytes, file: new Blob([bytes])};
}

/** A DOMException comes from the disk, and any other error from the zip. */
async function unpackOne(reader, entry) {
  const read = await (
    entry.compressionMethod === STORED
      ? readStored(reader, entry)
      : inflate(entry)
  ).catch(error =>
    error instanceof DOMException ? Promise.reject(error) : null,
  );
  return (
    read && {
      file: read.file,
      size: read.bytes.length,
      header: String.fromCharCode(...read.bytes.subarray(0, HEADER_BYTES)),
    }
  );
}

async function unpack(reader, entries, progress) {
  const unpacked = new Map();
  await forEachFile(entries, async (entry, index) => {
    progress.reach(index / entries.length);
    unpacked.set(entry, await unpackOne(reader, entry.source));
  });
  return unpacked;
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
  const reader = new BlockReader(file);
  // Paths are judged by the rules that the phones share.
  const zip = new ZipReader(reader, {filenameValidation: 'tolerant'});
  const listed = await zip.getEntries().catch(async cause => {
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
  return {entries, unpack: (...args) => unpack(reader, ...args)};
}

// Nothing is staged on the disk.
async function clearStaging() {}

export default {pack, open, readText, place: Disk.copyIn, clearStaging};
