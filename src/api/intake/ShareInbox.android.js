import RNFS from 'react-native-fs';
import ShareMenu from 'react-native-share-menu';
import uuid from 'react-native-uuid';
import Disk from './Disk';

const locate = async () => `${RNFS.DocumentDirectoryPath}/SharedImages`;

let lastArrival = 0;

/** Copied aside and then moved, so that the folder never holds half a file. */
async function add(address) {
  // With a path, another app could point us at our own private files.
  if (!address.startsWith('content://')) {
    throw new Error('Only content addresses can be shared.');
  }
  lastArrival = Math.max(Date.now(), lastArrival + 1);
  const folder = await locate();
  await RNFS.mkdir(folder);
  const copy = `${RNFS.CachesDirectoryPath}/${uuid.v4()}.shared`;
  try {
    await RNFS.copyFile(address, copy);
    await RNFS.moveFile(copy, `${folder}/${lastArrival}-${uuid.v4()}`);
  } catch (error) {
    await Disk.release(copy);
    throw error;
  }
}

/** The folder where shared images land. Its names sort by time. */
export default {
  locate,

  /** Copies in the intent's images, whose permission is short-lived. Gives the failures. */
  async fill() {
    const share = await new Promise(resolve =>
      ShareMenu.getInitialShare(resolve),
    );
    const failures = [];
    for (const address of [share?.data ?? []].flat()) {
      await add(address).catch(error => failures.push(error));
    }
    return failures;
  },
};
