import {AppState} from 'react-native';
import RNFS from 'react-native-fs';
import {copyFailed} from '../../utils/import_problems';
import {createQueue} from '../../utils/queue';
import Originals from './Originals';
import ShareInbox from './ShareInbox';

async function listWaiting() {
  const folder = await ShareInbox.locate();
  const files = (await RNFS.exists(folder)) ? await RNFS.readDir(folder) : [];
  return files.map(({path}) => path).sort();
}

export default {
  /**
   * Delivers each shared image once, in order. Until `whenFree()` resolves, it
   * stays in the inbox, where it outlasts the app. Returns how to stop.
   */
  subscribe({onOriginal, onProblem, whenFree}) {
    const report = cause => onProblem(copyFailed(cause));
    // Two queues, since filling cannot wait for an edit to end.
    const enqueueFilling = createQueue();
    const enqueueDelivery = createQueue();
    let isListening = true;

    async function deliverWaiting() {
      for (const path of await listWaiting()) {
        await whenFree();
        if (isListening) {
          await Originals.moveIn(path).then(onOriginal, report);
        }
      }
    }

    const collect = () =>
      enqueueFilling(() => ShareInbox.fill(report))
        .then(() => enqueueDelivery(deliverWaiting))
        .catch(report);

    // Sharing happens in another app, so a share always precedes a return.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && collect(),
    );
    collect();
    return () => {
      isListening = false;
      subscription.remove();
    };
  },
};
