// Back up and Restore. A `watcher` is `{signal, onProgress(stage, share)}`. Every
// call fails with a Problem, of kind 'cancelled' after the signal. See docs/backup.md.
import {createQueue} from '../../utils/queue';
import {toProblem} from '../archive/Repository';
import Dialogs from './Dialogs';
import Zip from './Zip';
import {packArchive} from './back_up';
import {trackProgress} from './progress';
import {readBackup} from './read_backup';
import {planRestore, restore} from './restore';

// Jobs and the sweep share the staging folder.
const inTurn = createQueue();

/** Runs `job(begin)`, where `begin(stage)` gives that stage's progress. */
const runJob = ({signal, onProgress}, job) =>
  inTurn(async () => {
    function begin(stage) {
      const progress = trackProgress(signal, share => onProgress(stage, share));
      progress.reach(0);
      return progress;
    }
    try {
      await Zip.clearStaging();
      return await job(begin);
    } catch (error) {
      // Clearing frees space, which would hide a full disk.
      throw await toProblem(error);
    } finally {
      await Zip.clearStaging();
    }
  });

/** What only the reading needs, such as the zip's entries, ends with this call. */
async function readAndPlan(file, isUnreadable, progress) {
  const backup = await readBackup(file, progress.part(0, 0.3));
  return planRestore(backup, isUnreadable, progress.part(0.3, 1));
}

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
   * `watcher.confirm(offer)` answers with `{absent, later, earlier}`, the lists to
   * add, or with null to change nothing. Resolves to the offer with that `choice`,
   * or to null. An archive that `isUnreadable` is set aside.
   */
  restore: (file, watcher, {isUnreadable = false} = {}) =>
    runJob(watcher, async begin => {
      const plan = await readAndPlan(file, isUnreadable, begin('reading'));
      const choice = await watcher.confirm(plan.offer);
      if (choice) {
        await restore(plan, choice, begin('restoring'));
      }
      return choice && {...plan.offer, choice};
    }).finally(() => Dialogs.releaseFile(file)),

  /** Removes what a killed job left. Never rejects. */
  sweep: () => inTurn(Zip.clearStaging),
};
