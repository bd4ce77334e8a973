import RNFS from 'react-native-fs';
import {appGroup} from '../../app.json';
import Originals from './Originals';

/** The folder that the share extension fills. Its names sort by time. */
export default {
  async list() {
    const folder = `${await RNFS.pathForGroup(appGroup)}/SharedImages`;
    const files = (await RNFS.exists(folder)) ? await RNFS.readDir(folder) : [];
    return files.map(({path}) => path).sort();
  },

  // Removed even when the copy fails, or it would fail again at every return.
  take: path => Originals.copyOf(path).finally(() => RNFS.unlink(path)),
};
