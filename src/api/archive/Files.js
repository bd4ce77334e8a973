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

  /** Takes what the pixel service encoded, which here is base64. */
  write: (path, {base64}) => RNFS.writeFile(locate(path), base64, 'base64'),

  /** A file for the pixel service to read, and its size. */
  async locate(path) {
    const file = locate(path);
    return {file, size: (await RNFS.stat(file)).size};
  },

  remove: path => RNFS.unlink(locate(path)),

  async listImages() {
    const names = await RNFS.readdir(locate(IMAGE_FOLDER));
    return names.map(name => `${IMAGE_FOLDER}/${name}`);
  },

  openImageUri: async path => ({uri: `file://${locate(path)}`, release() {}}),

  /** Each call, on each system, has its own way to say so. */
  isNotFound: ({code, message}) =>
    /^(ENOENT|ENSCOCOAERRORDOMAIN260)$/.test(code) ||
    message === 'File does not exist',

  /** Android says so in words. iOS says ENOENT, so the disk has to be asked. */
  async isDiskFull(error) {
    return (
      /ENOSPC|disk is full/.test(error.message) ||
      (await RNFS.getFSInfo()).freeSpace < RESERVE_BYTES
    );
  },
};
