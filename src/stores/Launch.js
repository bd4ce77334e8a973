import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Archive from './Archive';
import Backup from './Backup';
import Categories from './Categories';
import Settings from './Settings';

/** Opens the archive, and holds the reason when it cannot be opened. */
const Launch = types
  .model('Launch', {is_open: false})
  .volatile(() => ({
    problem: null,
    /** The share of a long migration that is done, or null. */
    progress: null,
  }))
  .actions(self => ({
    open: flow(function* () {
      self.problem = null;
      try {
        yield Promise.all([
          Repository.open({onProgress: self.showProgress}),
          Settings.load(),
        ]);
        yield Promise.all([Categories.load(), Archive.show()]);
        self.is_open = true;
      } catch (error) {
        self.problem = error;
      }
      self.progress = null;
    }),

    showProgress(share) {
      self.progress = share;
    },

    // Neither loses anything by failing, and the next launch tries again.
    sweep: () =>
      Promise.all([
        Backup.sweep(),
        Repository.sweep().then(self.rebuildIfNeeded, () => {}),
      ]),
    rebuildIfNeeded: () => Repository.rebuildIfNeeded().catch(() => {}),
  }));

export default Launch.create();
