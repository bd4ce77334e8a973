import {AppState} from 'react-native';
import RNFS from 'react-native-fs';
import {createQueue} from '../../utils/queue';
import ShareInbox from './ShareInbox';

// One collection at a time, or two would list the same file.
const enqueue = createQueue();

async function collect() {
  const failures = await ShareInbox.fill();
  const folder = await ShareInbox.locate();
  const files = (await RNFS.exists(folder)) ? await RNFS.readDir(folder) : [];
  return [...files.map(({path}) => path).sort(), ...failures];
}

export default {
  /**
   * Gives `take` the shared files in order, and an Error for each that failed.
   * What it does not move away is given again next time. Returns how to stop.
   */
  subscribe(take) {
    const deliver = () =>
      enqueue(async () => take(await collect().catch(error => [error])));

    // Sharing happens in another app, so a share always precedes a return.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && deliver(),
    );
    deliver();
    return () => subscription.remove();
  },
};
