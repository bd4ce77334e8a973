import {AppState} from 'react-native';
import ShareMenu from 'react-native-share-menu';
import uuid from 'react-native-uuid';
import {textOfShare} from '../../utils/message';
import {createQueue} from '../../utils/queue';
import {absolutePath, copyToCache, filesAt} from '../disk/Disk';

// One collection at a time, or two would list the same file.
const inTurn = createQueue();

async function load(address) {
  // With a path, another app could point us at our own private files.
  if (!address.startsWith('content://')) {
    throw new Error('Only content addresses can be shared.');
  }
  return copyToCache(address, `${uuid.v4()}.shared`);
}

/** The intent's sources, once. The permission to read them is short-lived. */
async function takeIntent() {
  const intent = await new Promise(resolve =>
    ShareMenu.getInitialShare(resolve),
  );
  if (!intent) {
    return [];
  }
  const share = {text: intent.text ?? '', subject: intent.subject ?? ''};
  const addresses = [intent.data ?? []].flat();
  // A sender's type may be as vague as */*, so what it sent decides.
  if (addresses.length === 0 || (share.text && /^text/.test(intent.mimeType))) {
    return [{share}];
  }
  // A subject alone is no caption: the system gives one to every screenshot.
  const note = share.text && textOfShare(share);
  return addresses.map(address => ({load: () => load(address), note}));
}

/** The shared images that the first release left waiting. */
async function leftovers() {
  const files = await filesAt(absolutePath('SharedImages')).catch(() => []);
  return files.map(file => ({file}));
}

export default {
  /** Gives `take` the shared sources in order. Returns how to stop. */
  subscribe(take) {
    const collect = () =>
      inTurn(async () =>
        take([...(await leftovers()), ...(await takeIntent())]),
      );

    // An intent always pauses the activity, so a share precedes a return.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && collect(),
    );
    collect();
    return () => subscription.remove();
  },
};
