import Backup from '../../stores/Backup';
import BackupJob from '../../stores/models/BackupJob';
import {countOf} from '../../utils/format';
import {explain} from '../../utils/problem';
import {ask, attempt} from '../sheets/ask';
import {present} from '../sheets/present';
import {listMissing} from './backup_words';

/** Runs `work(job)` under the sheet that shows how far it is. */
function runInSheet(stage, failureTitle, work) {
  const job = BackupJob.create({stage});
  return present('backup', {job, run: () => attempt(failureTitle, work(job))});
}

export const backUp = () =>
  runInSheet('packing', 'No backup was saved', async job => {
    const titles = (await Backup.backUp(job))?.missingTitles ?? [];
    if (titles.length > 0) {
      ask({
        title: `Backed up, without ${countOf(titles.length, 'image')}`,
        message: `Image file not found for ${listMissing(titles)}. Everything else is in the backup, titles and notes included.`,
      });
    }
  });

const NOT_RESTORED = 'Nothing was restored';

const restoreFile = file =>
  runInSheet('reading', NOT_RESTORED, async job => {
    const added = await Backup.restore(job, file);
    if (added?.settingsProblem) {
      const message = explain(added.settingsProblem);
      ask({title: 'Restored, without the settings', message});
    }
  });

export const restoreBackup = () =>
  attempt(
    NOT_RESTORED,
    Backup.pickFile().then(file => file && restoreFile(file)),
  );
