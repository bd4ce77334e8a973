import RNFS from 'react-native-fs';
import {ARCHIVE_FOLDER, IMAGE_FOLDER} from '../archive/layout';

// Both systems refuse writes somewhat before they report no free space.
const RESERVE_BYTES = 64e6;

export const inArchive = path =>
  `${RNFS.DocumentDirectoryPath}/${ARCHIVE_FOLDER}/${path}`;

// In the archive's folder, which no system backup copies. A cache could be
// emptied halfway through.
const stagingFolder = () => inArchive('staging');

export const staged = name => `${stagingFolder()}/${name}`;

const Disk = {
  freeBytes: async () => (await RNFS.getFSInfo()).freeSpace - RESERVE_BYTES,

  /** Each stored file's `{size, source}` by its path. `source` is for Zip. */
  async listImages() {
    const files = await RNFS.readDir(inArchive(IMAGE_FOLDER));
    return new Map(
      files.map(({name, size, path}) => [
        `${IMAGE_FOLDER}/${name}`,
        {size, source: path},
      ]),
    );
  },

  async clearStaging() {
    if (await RNFS.exists(stagingFolder())) {
      await RNFS.unlink(stagingFolder());
    }
  },

  async prepareStaging() {
    await Disk.clearStaging();
    await RNFS.mkdir(stagingFolder());
  },
};

export default Disk;
