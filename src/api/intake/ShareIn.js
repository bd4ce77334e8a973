import {AppState} from 'react-native';
import {createQueue} from '../../utils/queue';
import {filesAt} from '../disk/Disk';
import ShareInbox from './ShareInbox';

// One collection at a time, or two would list the same file.
const enqueue = createQueue();

async function listInbox() {
  const files = await filesAt(await ShareInbox.locate());
  return files.map(file => ({file, isLink: file.endsWith('.json')}));
}

const collect = async () => [
  ...(await listInbox().catch(error => [{load: () => Promise.reject(error)}])),
  ...(await ShareInbox.takeIntent()),
];

export default {
  /**
   * Gives `take` the shared sources in order. A file that it leaves in the
   * inbox is given again next time. Returns how to stop.
   */
  subscribe(take) {
    const deliver = () => enqueue(async () => take(await collect()));

    // Sharing happens in another app, so a share always precedes a return.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && deliver(),
    );
    deliver();
    return () => subscription.remove();
  },
};
