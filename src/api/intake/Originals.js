import {toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';

// The picker, the system's decoder and `bringIn` all name their files by a UUID.
const COPY_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/i;
const FOLDERS = [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath];

const startedAt = Date.now();
const heldNames = new Set();

const pathOf = ({uri}) => decodeURIComponent(uri.replace('file://', ''));
const nameOf = ({uri}) => uri.split('/').pop();
const remove = path => RNFS.unlink(path).catch(() => {});

// A moved file keeps its date, so the date alone does not make it old.
const isLeftOver = ({name, mtime}) =>
  COPY_NAME.test(name) && mtime < startedAt && !heldNames.has(name);

/** An original that `write(path)` makes. A failure leaves no part of it. */
async function bringIn(write) {
  const path = `${RNFS.CachesDirectoryPath}/${uuid.v4()}.original`;
  const original = Originals.hold(`file://${encodeURI(path)}`);
  try {
    await write(path);
    return original;
  } catch (error) {
    await Originals.discard(original);
    throw error;
  }
}

/** The app's temporary, unmarked copies of imported images. Each is a `{uri}`. */
const Originals = {
  /** Takes charge of a temporary file that a library has made. */
  hold(uri) {
    heldNames.add(nameOf({uri}));
    return {uri};
  },

  /** Copies a `content://` address into the app. */
  copyOf: address => bringIn(path => RNFS.copyFile(address, path)),

  moveIn: source => bringIn(path => RNFS.moveFile(source, path)),

  /** Gives up charge of the file, which goes even if the move fails. */
  moveOut: (original, destination) =>
    RNFS.moveFile(pathOf(original), destination).finally(() =>
      Originals.discard(original),
    ),

  fileOf: pathOf,

  readFile: async path => toByteArray(await RNFS.readFile(path, 'base64')),

  sizeOf: async original => (await RNFS.stat(pathOf(original))).size,

  readStart: async (original, length) =>
    toByteArray(await RNFS.read(pathOf(original), length, 0, 'base64')),

  readAll: async original =>
    toByteArray(await RNFS.readFile(pathOf(original), 'base64')),

  discard(original) {
    heldNames.delete(nameOf(original));
    return remove(pathOf(original));
  },

  /** Removes the copies that earlier runs left behind. */
  async sweep() {
    for (const folder of FOLDERS) {
      const files = await RNFS.readDir(folder).catch(() => []);
      await Promise.all(files.filter(isLeftOver).map(({path}) => remove(path)));
    }
  },
};

export default Originals;
