// The folder for work in progress. A cache could be emptied halfway through.
import uuid from 'react-native-uuid';
import Disk from '../disk/Disk';

const STAGING = 'staging';
const STAGING_OF_FIRST_RELEASE = 'archive/staging';

/** Never rejects: what stays behind goes at the next launch. */
export const clearStaging = () =>
  Promise.allSettled([STAGING, STAGING_OF_FIRST_RELEASE].map(Disk.remove));

/** A new folder, which the late writes of a cancelled job cannot reach. */
export async function makeStagingFolder() {
  const folder = `${STAGING}/${uuid.v4()}`;
  await Disk.makeFolder(folder);
  return folder;
}
