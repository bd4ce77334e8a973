import {appGroup} from '../../../app.json';
import {groupFolder} from '../disk/Disk';

export default {
  /** Where the share extension leaves images and links. Names sort by time. */
  locate: async () => `${await groupFolder(appGroup)}/SharedImages`,

  /** Only Android has intents. */
  takeIntent: async () => [],
};
