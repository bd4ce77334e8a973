import {reaction} from 'mobx';
import {types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Backups from '../api/backup/Backups';
import Sharing from '../api/sharing/Sharing';
import Archive from './Archive';

/** Clearing up. None of it loses anything by failing, and it is tried again later. */
const Upkeep = types.model('Upkeep').actions(() => ({
  /** Removes the files that an earlier run left behind. */
  tidy: () =>
    Promise.allSettled([Backups.sweep(), Repository.sweep(), Sharing.sweep()]),

  /** Removes what is left of deleted and replaced items. Every query waits for it. */
  removeTraces: () =>
    Sharing.sweep()
      .then(Repository.wipeErasedText)
      .catch(() => {}),

  /** Has shared copies go along with their picture or title. Returns how to stop. */
  watchRemovals: () => reaction(() => Archive.revision, Sharing.sweep),
}));

export default Upkeep.create();
