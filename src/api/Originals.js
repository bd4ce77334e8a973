import {toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';

// The picker, the system's decoder and `copyOf` all name their files by a UUID.
const COPY_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/i;
const FOLDERS = [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath];

const startedAt = Date.now();
const heldNames = new Set();

const pathOf = ({uri}) => decodeURIComponent(uri.replace('file://', ''));
const nameOf = ({uri}) => uri.split('/').pop();
const remove = path => RNFS.unlink(path).catch(() => {});

// A copy can keep its source's date, so the date alone does not make it old.
const isLeftOver = ({name, mtime}) =>
  COPY_NAME.test(name) && mtime < startedAt && !heldNames.has(name);

/** The app's temporary, unmarked copies of imported images. Each is a `{uri}`. */
const Originals = {
  /** Takes charge of a temporary file that a library has made. */
  hold(uri) {
    heldNames.add(nameOf({uri}));
    return {uri};
  },

  /** Copies a path or a `content://` address into the app. */
  async copyOf(source) {
    const path = `${RNFS.CachesDirectoryPath}/${uuid.v4()}.original`;
    const original = Originals.hold(`file://${encodeURI(path)}`);
    try {
      await RNFS.copyFile(source, path);
      return original;
    } catch (error) {
      await Originals.discard(original);
      throw error;
    }
  },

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
