import {flow, getSnapshot, types} from 'mobx-state-tree';
import Backups from '../api/backup/Backups';
import Archive from './Archive';
import Settings from './Settings';

/** Backs up and restores under a BackupJob. Each gives null if cancelled. */
const Backup = types
  .model('Backup')
  .volatile(() => ({
    /** What the last backup saved, and what the last restore added. */
    saved: null,
    added: null,
  }))
  .actions(self => ({
    backUp: flow(function* (job) {
      self.saved = null;
      const settings = getSnapshot(Settings);
      self.saved = yield job.watch(watcher =>
        Backups.backUp(settings, watcher),
      );
      return self.saved;
    }),

    pickFile: Backups.pickFile,

    /** The result has a `settingsProblem` if only the settings failed. */
    restore: flow(function* (job, file) {
      self.added = null;
      const added = yield job.watch(watcher => Backups.restore(file, watcher));
      if (!added) {
        return null;
      }
      const settingsProblem =
        added.settings &&
        (yield Settings.change(added.settings).catch(problem => problem));
      yield Archive.refresh();
      self.added = {...added, settingsProblem};
      return self.added;
    }),

    forgetResults() {
      self.saved = null;
      self.added = null;
    },

    sweep: Backups.sweep,
  }));

export default Backup.create();
