// Plays the sheets, for tests that go from a tap to what the user is told.
import {when} from 'mobx';
import {restoreBackup} from '../../src/components/settings/backup_actions';
import {
  describeOffer,
  describeRestored,
} from '../../src/components/settings/backup_words';
import {present} from '../../src/components/sheets/present';
import Backup from '../../src/stores/Backup';
import {offerFile} from './support';

jest.mock('../../src/components/sheets/present');

/** `act(job)` is what the user does in the backup's sheet. Gives what others say. */
export function playSheets(act = () => {}) {
  const told = [];
  present.mockImplementation(async (sheetId, payload) => {
    if (sheetId === 'backup') {
      const running = payload.run();
      act(payload.job);
      await running;
    } else {
      told.push(`${payload.title}: ${payload.message}`);
    }
  });
  return told;
}

const TAKE_NEWER = job => job.confirm({takesNewer: true});
export const KEEP_MINE = job => job.confirm({takesNewer: false});
export const CANCEL = job => job.cancel();

/** Restores a zip, and gives the `question`, the `result` and what else was `told`. */
export async function tapRestore(zip, answer = TAKE_NEWER) {
  let question;
  const told = playSheets(async job => {
    await when(() => job.stage === 'asking');
    const {title, message, canRestore} = describeOffer(job.offer);
    question = `${title} ${message}`.replace(/\n+/g, ' ');
    (canRestore ? answer : CANCEL)(job);
  });
  offerFile(zip);
  await restoreBackup();
  const result = Backup.restored && describeRestored(Backup.restored).text;
  return {question, result, told};
}
