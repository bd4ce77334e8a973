// Long UTF-8 text on a phone. react-native-fs converts it in JavaScript loops,
// which take seconds a megabyte on Hermes. These built-ins are native.
import Disk, {appendText} from '../disk/Disk';
import {notUtf8} from './refusals';

const BYTES_AT_ONCE = 1e6;

export async function writeText(path, pieces, progress) {
  for (const [index, piece] of pieces.entries()) {
    progress.reach(index / pieces.length);
    await appendText(path, piece);
  }
}

function decode(bytes) {
  try {
    return decodeURIComponent(escape(bytes));
  } catch (cause) {
    throw notUtf8(cause);
  }
}

export async function readText(path, size, progress) {
  const pieces = [];
  let rest = '';
  for (let start = 0; start < size; start += BYTES_AT_ONCE) {
    progress.reach(start / size);
    rest += await Disk.readRange(path, start, BYTES_AT_ONCE);
    // A comma is never part of another character.
    const end = rest.lastIndexOf(',') + 1;
    pieces.push(decode(rest.slice(0, end)));
    rest = rest.slice(end);
  }
  return pieces.join('') + decode(rest);
}
