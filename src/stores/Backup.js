import {flow, getSnapshot, types} from 'mobx-state-tree';
import Backups from '../api/backup/Backups';
import Archive from './Archive';
import Launch from './Launch';
import Settings from './Settings';

/** Backs up and restores under a BackupJob. Each gives null if cancelled. */
const Backup = types
  .model('Backup')
  .volatile(() => ({
    /** What the last backup saved, and what the last restore did. */
    saved: null,
    restored: null,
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

    restore: flow(function* (job, file) {
      self.forgetResults();
      const restored = yield job.watch(watcher =>
        Backups.restore(file, watcher, {isUnreadable: !Launch.is_open}),
      );
      if (!restored) {
        return null;
      }
      yield Settings.takeRestored(restored.settings);
      yield Archive.showAll();
      if (!Launch.is_open) {
        yield Launch.open();
      }
      self.restored = restored;
      return restored;
    }),

    forgetResults() {
      self.saved = null;
      self.restored = null;
    },
  }));

export default Backup.create();
