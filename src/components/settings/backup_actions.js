import Backup from '../../stores/Backup';
import BackupJob from '../../stores/models/BackupJob';
import {ask, attempt} from '../sheets/ask';
import {present} from '../sheets/present';
import {describeUnsaved} from './backup_words';

/** Runs `work(job)` under the sheet that shows how far it is. */
function runInSheet(stage, failureTitle, work) {
  const job = BackupJob.create({stage});
  return present('backup', {job, run: () => attempt(failureTitle, work(job))});
}

export const backUp = () =>
  runInSheet('packing', 'No backup was saved', async job => {
    const saved = await Backup.backUp(job);
    const warning = saved && describeUnsaved(saved);
    if (warning) {
      ask(warning);
    }
  });

const NOT_RESTORED = 'Nothing was restored';

const restoreFile = file =>
  runInSheet('reading', NOT_RESTORED, job => Backup.restore(job, file));

export const restoreBackup = () =>
  attempt(
    NOT_RESTORED,
    Backup.pickFile().then(file => file && restoreFile(file)),
  );
