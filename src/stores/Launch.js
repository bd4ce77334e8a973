import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Backups from '../api/backup/Backups';
import Archive from './Archive';
import Categories from './Categories';
import Settings from './Settings';

/** Opens the archive, and holds the reason when it cannot be used. */
const Launch = types
  .model('Launch', {is_open: false})
  .volatile(() => ({
    problem: null,
    /** The share of a long migration that is done, or null. */
    progress: null,
  }))
  .views(self => ({
    get needs_restore() {
      return Boolean(self.problem) && Backups.needsSettingAside(self.problem);
    },
  }))
  .actions(self => ({
    open: flow(function* () {
      self.problem = null;
      try {
        yield Promise.all([
          Repository.open({onProgress: self.showProgress, onDamage: self.fail}),
          Settings.load(),
        ]);
        yield Settings.takeRestored(yield Repository.restoredSettings());
        yield Promise.all([Categories.load(), Archive.show()]);
        self.is_open = !self.problem;
      } catch (error) {
        self.fail(error);
      }
      self.progress = null;
    }),

    fail(problem) {
      self.problem = problem;
      self.is_open = false;
    },

    showProgress(share) {
      self.progress = share;
    },
  }));

export default Launch.create();
