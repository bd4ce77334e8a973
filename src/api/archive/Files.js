import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import {ARCHIVE_FOLDER, IMAGE_FOLDER} from './layout';

// Both systems refuse writes somewhat before they report no free space.
const RESERVE_BYTES = 64 * 1024 * 1024;

const archiveFolder = () => `${RNFS.DocumentDirectoryPath}/${ARCHIVE_FOLDER}`;
const locate = path => `${archiveFolder()}/${path}`;

/** Files in the archive's folder, by paths relative to it. */
export default {
  async prepare() {
    await RNFS.mkdir(archiveFolder(), {NSURLIsExcludedFromBackupKey: true});
    await RNFS.mkdir(locate(IMAGE_FOLDER));
  },

  write: (path, bytes) =>
    RNFS.writeFile(locate(path), fromByteArray(bytes), 'base64'),

  async read(path) {
    return toByteArray(await RNFS.readFile(locate(path), 'base64'));
  },

  remove: path => RNFS.unlink(locate(path)),

  async listImages() {
    const names = await RNFS.readdir(locate(IMAGE_FOLDER));
    return names.map(name => `${IMAGE_FOLDER}/${name}`);
  },

  openImageUri: async path => ({uri: `file://${locate(path)}`, release() {}}),

  isNotFound: error => error.code === 'ENOENT',

  /** Android says so in words. iOS says ENOENT, so the disk has to be asked. */
  async isDiskFull(error) {
    return (
      /ENOSPC|disk is full/.test(error.message) ||
      (await RNFS.getFSInfo()).freeSpace < RESERVE_BYTES
    );
  },
};
