import {Reader} from '@zip.js/zip.js/lib/zip-core-native.js';
import {FILES_AT_ONCE} from '../../utils/queue';

const BLOCK_BYTES = 2 ** 21;
// One for each file that is being read.
const BLOCKS_KEPT = FILES_AT_ONCE;

/**
 * Reads a file for zip.js a block at a time. Its own reader asks the browser
 * three times for each entry, which takes longer than writing that entry.
 */
export default class BlockReader extends Reader {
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
    if (this.blocks.size > BLOCKS_KEPT) {
      this.blocks.delete(this.blocks.keys().next().value);
    }
    const block = await this.blocks.get(start);
    // A copy, since zip.js keeps parts of headers and they would hold the block.
    return block.slice(offset - start, offset - start + length);
  }
}
