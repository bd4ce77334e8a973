import {types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Backups from '../api/backup/Backups';
import Sharing from '../api/sharing/Sharing';

/** Clearing up. None of it loses anything by failing, and it is tried again later. */
const Upkeep = types.model('Upkeep').actions(self => ({
  /** Removes what an earlier run left behind. */
  tidy: () =>
    Promise.allSettled([Backups.sweep(), Repository.sweep()]).then(
      self.removeTraces,
    ),

  /** Removes what is left of deleted and replaced items. */
  removeTraces: () =>
    Promise.allSettled([Sharing.sweep(), Repository.wipeErasedText()]),

  /** Has shared copies go along with their image. Returns how to stop. */
  watchRemovals: () => Repository.onFilesRemoved(Sharing.sweep),
}));

export default Upkeep.create();
