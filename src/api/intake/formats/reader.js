import {cutShortImage} from '../../../utils/import_problems';

// Few reads, and none long enough to hold up the thread.
const WINDOW_BYTES = 64 * 1024;

/** The unsigned number that some bytes spell, most significant first. */
export const bigEndian = bytes =>
  Array.from(bytes).reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);

export const littleEndian = bytes => bigEndian(Array.from(bytes).reverse());

/**
 * Reads a file in small ranges. Bytes are strings of one character each, which
 * the engine converts and searches with no loop of ours.
 */
export function createReader(size, readRange) {
  let held = {start: 0, bytes: ''};

  /** The bytes from `position` on: at least `length`, if the file has them. */
  async function from(position, length = 1) {
    const {start, bytes} = held;
    const end = Math.min(position + length, size);
    if (position >= size) {
      return '';
    }
    if (position < start || end > start + bytes.length) {
      const wanted = Math.min(Math.max(length, WINDOW_BYTES), size - position);
      held = {start: position, bytes: await readRange(position, wanted)};
    }
    return held.bytes.slice(position - held.start);
  }

  /** Refuses a file that ends before `length` bytes. */
  function assertReaches(length) {
    if (length > size) {
      throw cutShortImage();
    }
  }

  async function at(position, length) {
    assertReaches(position + length);
    return (await from(position, length)).slice(0, length);
  }

  /** The first place from `position` on where a two-byte `pattern` matches. */
  async function find(pattern, position) {
    for (let start = position; ;) {
      assertReaches(start + 2);
      const bytes = await from(start, 2);
      const index = bytes.search(pattern);
      if (index >= 0) {
        return start + index;
      }
      start += Math.max(1, bytes.length - 1);
    }
  }

  const tail = () => from(Math.max(0, size - WINDOW_BYTES), WINDOW_BYTES);

  return {size, from, at, find, tail, assertReaches};
}
