// Back up and Restore. A `watcher` is `{signal, onProgress(stage, share)}`. Every
// call fails with a Problem, of kind 'cancelled' after the signal. See docs/backup.md.
import {createQueue} from '../../utils/queue';
import {toProblem} from '../archive/Repository';
import Dialogs from './Dialogs';
import Disk from './Disk';
import {packArchive} from './back_up';
import {trackProgress} from './progress';
import {readBackup} from './read_backup';
import {addBackup, previewBackup} from './restore';

// Jobs and the sweep share the staging folder.
const enqueue = createQueue();

// What stays behind goes at the next launch.
const clearStaging = () => Disk.clearStaging().catch(() => {});

/** Runs `job(begin)`, where `begin(stage)` gives that stage's progress. */
const runJob = ({signal, onProgress}, job) =>
  enqueue(async () => {
    function begin(stage) {
      const progress = trackProgress(signal, share => onProgress(stage, share));
      progress.reach(0);
      return progress;
    }
    try {
      await Disk.prepareStaging();
      return await job(begin);
    } catch (error) {
      // Clearing frees space, which would hide a full disk.
      throw await toProblem(error);
    } finally {
      await clearStaging();
    }
  });

export default {
  /** Resolves to what was saved, or to null if the user chose no place. */
  backUp: (settings, watcher) =>
    runJob(watcher, async begin => {
      const {zip, ...summary} = await packArchive(settings, begin('packing'));
      begin('saving');
      return (await Dialogs.saveZip(zip, summary.fileName)) ? summary : null;
    }),

  /** Resolves to a file for `restore`, or to null. */
  pickFile: () => Dialogs.pickFile(),

  /**
   * Adds a backup if `watcher.confirm(whatItWouldAdd)` agrees. Resolves to what was
   * added, with the `settings` to take, if any, or else to null.
   */
  restore: (file, watcher) =>
    runJob(watcher, async begin => {
      const backup = await readBackup(file, begin('reading'));
      const isWanted = await watcher.confirm(await previewBackup(backup));
      return isWanted ? addBackup(backup, begin('adding')) : null;
    }).finally(() => Dialogs.releaseFile(file)),

  /** Removes what a killed job left. Never rejects. */
  sweep: () => enqueue(clearStaging),
};
