import RNFS from 'react-native-fs';
import ShareMenu from 'react-native-share-menu';
import uuid from 'react-native-uuid';
import Disk, {absolutePath} from '../disk/Disk';

async function copyToCache(address) {
  // With a path, another app could point us at our own private files.
  if (!address.startsWith('content://')) {
    throw new Error('Only content addresses can be shared.');
  }
  const copy = `${RNFS.CachesDirectoryPath}/${uuid.v4()}.shared`;
  try {
    await RNFS.copyFile(address, copy);
    return copy;
  } catch (error) {
    await Disk.release(copy);
    throw error;
  }
}

export default {
  /** Where the first release may have left shared images. */
  locate: async () => absolutePath('SharedImages'),

  /** The intent's sources, once. The permission to read them is short-lived. */
  async takeIntent() {
    const intent = await new Promise(resolve =>
      ShareMenu.getInitialShare(resolve),
    );
    if (intent?.mimeType === 'text/plain') {
      return [
        {share: {text: intent.data ?? '', subject: intent.subject ?? ''}},
      ];
    }
    return [intent?.data ?? []]
      .flat()
      .map(address => ({load: () => copyToCache(address)}));
  },
};
