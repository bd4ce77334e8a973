import ShareMenu from 'react-native-share-menu';
import Originals from './Originals';

/** The images in the activity's intent, which forgets them once they are listed. */
export default {
  async list() {
    const share = await new Promise(resolve =>
      ShareMenu.getInitialShare(resolve),
    );
    return [share?.data ?? []].flat();
  },

  async take(address) {
    // With a path, another app could point us at our own private files.
    if (!address.startsWith('content://')) {
      throw new Error('Only content addresses can be shared.');
    }
    return Originals.copyOf(address);
  },
};
