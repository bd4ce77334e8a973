import RNFS from 'react-native-fs';
import {appGroup} from '../../../app.json';

/** The folder where shared images land. Its names sort by time. */
export default {
  locate: async () => `${await RNFS.pathForGroup(appGroup)}/SharedImages`,

  /** The share extension has done this already. */
  fill: async () => [],
};
