// Long UTF-8 text on a phone. react-native-fs converts it in JavaScript loops,
// which take seconds a megabyte on Hermes. These built-ins are native.
/* global atob, btoa */
import RNFS from 'react-native-fs';

const BYTES_AT_ONCE = 1e6;

export async function writeText(path, pieces, progress) {
  for (const [index, piece] of pieces.entries()) {
    progress.reach(index / pieces.length);
    const bytes = unescape(encodeURIComponent(piece));
    await RNFS.appendFile(path, btoa(bytes), 'base64');
  }
}

/** Throws a URIError if the file is not UTF-8. */
export async function readText(path, size, progress) {
  const decode = bytes => decodeURIComponent(escape(bytes));
  const pieces = [];
  let rest = '';
  for (let start = 0; start < size; start += BYTES_AT_ONCE) {
    progress.reach(start / size);
    rest += atob(await RNFS.read(path, BYTES_AT_ONCE, start, 'base64'));
    // A comma is never part of another character.
    const end = rest.lastIndexOf(',') + 1;
    pieces.push(decode(rest.slice(0, end)));
    rest = rest.slice(end);
  }
  return pieces.join('') + decode(rest);
}
