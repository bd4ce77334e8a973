import RNFS from 'react-native-fs';
import ShareMenu from 'react-native-share-menu';
import uuid from 'react-native-uuid';
import Originals from './Originals';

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
  const copy = await Originals.copyOf(address);
  await Originals.moveOut(copy, `${folder}/${lastArrival}-${uuid.v4()}`);
}

/** The folder where shared images wait. Its names sort by time. */
export default {
  locate,

  /** Copies in the intent's images, whose permission is short-lived. */
  async fill(onFailure) {
    const share = await new Promise(resolve =>
      ShareMenu.getInitialShare(resolve),
    );
    for (const address of [share?.data ?? []].flat()) {
      await add(address).catch(onFailure);
    }
  },
};
