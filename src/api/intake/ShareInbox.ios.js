import RNFS from 'react-native-fs';
import {appGroup} from '../../../app.json';

export default {
  /** Where the share extension leaves images and links. Names sort by time. */
  locate: async () => `${await RNFS.pathForGroup(appGroup)}/SharedImages`,

  /** Only Android has intents. */
  takeIntent: async () => [],
};
