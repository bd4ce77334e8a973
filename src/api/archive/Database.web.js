import {wrap} from 'comlink';
import {Problem} from '../../utils/problem';
import {RESERVE_BYTES} from './layout';

const worker = wrap(
  new Worker(new URL('./Database.worker.js', import.meta.url), {
    type: 'module',
  }),
);

export default {
  async open() {
    if (!(await worker.claim())) {
      throw new Problem(
        'already-open',
        'The app is already open in another tab. Close that tab to use it here.',
      );
    }
    await worker.open();
  },
  close: () => worker.close(),
  execute: (statement, params) => worker.execute(statement, params),
  reservedBytes: () => worker.reservedBytes(),
  keepReserve: () => worker.resizeReserve(RESERVE_BYTES),
  releaseReserve: () => worker.resizeReserve(0),
};
