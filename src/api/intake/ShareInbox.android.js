import ShareMenu from 'react-native-share-menu';
import uuid from 'react-native-uuid';
import {absolutePath, copyToCache} from '../disk/Disk';

async function load(address) {
  // With a path, another app could point us at our own private files.
  if (!address.startsWith('content://')) {
    throw new Error('Only content addresses can be shared.');
  }
  return copyToCache(address, `${uuid.v4()}.shared`);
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
      .map(address => ({load: () => load(address)}));
  },
};
