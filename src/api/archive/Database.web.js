import {wrap} from 'comlink';
import {Problem} from '../../utils/problem';
import {currentFolder, DATABASE_FILE} from './layout';

const worker = wrap(
  new Worker(new URL('./Database.worker.js', import.meta.url), {
    type: 'module',
  }),
);

export default {
  async claim() {
    if (!isSecureContext) {
      throw new Problem(
        'unsupported',
        'A browser stores files only for pages on https or localhost. Open the app from such an address.',
      );
    }
    if (!(await worker.claim(DATABASE_FILE))) {
      throw new Problem(
        'already-open',
        'The app is already open in another tab. Close that tab to use it here.',
      );
    }
    // Asks the browser not to evict the archive. Its answer may be a long wait.
    navigator.storage.persist();
  },
  open: () => worker.open({folder: currentFolder(), name: DATABASE_FILE}),
  close: () => worker.close(),
  execute: (statement, params) => worker.execute(statement, params),
};
