/* global atob */
import RNFS from 'react-native-fs';

// The picker, the system's decoder and a share all name their copies by a UUID.
const COPY_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/i;

// A file system's clock can be this coarse, and a share is copied at launch.
const CLOCK_STEP_MS = 2000;
const startedAt = Date.now() - CLOCK_STEP_MS;

const folder = () => `${RNFS.DocumentDirectoryPath}/waiting`;
const pathOf = name => `${folder()}/${name}`;

// A file that stays behind goes in the next launch's sweep.
const release = file => RNFS.unlink(file).catch(() => {});

const isLeftOver = ({name, mtime}) => COPY_NAME.test(name) && mtime < startedAt;

export const pathAt = uri => decodeURIComponent(uri.replace('file://', ''));

/** The files of importing. A file is a path, and a name is one in `waiting/`. */
export default {
  sizeOf: async file => (await RNFS.stat(file)).size,

  /** One character for each byte. */
  readRange: async (file, position, length) =>
    atob(await RNFS.read(file, length, position, 'base64')),

  /** Gives up a temporary file. */
  release,

  /** Removes the temporary files that earlier runs left behind. */
  async sweep() {
    const folders = [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath];
    for (const temporary of new Set(folders)) {
      const files = await RNFS.readDir(temporary).catch(() => []);
      await Promise.all(
        files.filter(isLeftOver).map(({path}) => release(path)),
      );
    }
  },

  prepare: () => RNFS.mkdir(folder(), {NSURLIsExcludedFromBackupKey: true}),

  listNames: () => RNFS.readdir(folder()),

  fileNamed: async name => pathOf(name),

  /** A rename, so a kill leaves the whole file in one place or the other. */
  async moveIn(file, name) {
    await RNFS.moveFile(file, pathOf(name));
    return pathOf(name);
  },

  writeText: (name, text) => RNFS.writeFile(pathOf(name), text, 'utf8'),

  readText: name => RNFS.readFile(pathOf(name), 'utf8'),

  remove: name => RNFS.unlink(pathOf(name)),
};
