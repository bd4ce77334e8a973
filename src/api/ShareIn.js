import {AppState} from 'react-native';
import {copyFailed} from '../utils/import_problems';
import {createQueue} from '../utils/queue';
import ShareInbox from './ShareInbox';

// One collection at a time, so that none sees a file that another is taking.
const enqueue = createQueue();

export default {
  /** Delivers each shared image once, in order. Returns how to stop. */
  subscribe(onOriginal, onProblem) {
    const report = cause => onProblem(copyFailed(cause));

    async function deliverWaiting() {
      for (const source of await ShareInbox.list()) {
        await ShareInbox.take(source).then(onOriginal, report);
      }
    }

    function collect() {
      enqueue(deliverWaiting).catch(report);
    }

    // Sharing happens in another app, so a share always precedes a return.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && collect(),
    );
    collect();
    return () => subscription.remove();
  },
};
