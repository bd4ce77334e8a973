// Plays the sheets, for tests that go from a tap to what the user is told.
import {when} from 'mobx';
import {restoreBackup} from '../../src/components/settings/backup_actions';
import {
  describeOffer,
  describeRestored,
  detailOf,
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

const LISTS = ['lost', 'repaired', 'absent', 'categories', 'later', 'earlier'];

export const CANCEL = job => job.cancel();
export const switching = changes => job => {
  job.choose(changes);
  job.confirm();
};

const entriesOf = list =>
  list.map(entry => [entry.title, detailOf(entry)].filter(Boolean).join(': '));

/**
 * Restores a zip. Gives the `question`, its `lists` that are not empty, the
 * `result`, and what else was `told`.
 */
export async function tapRestore(zip, answer = switching({})) {
  let asked;
  const told = playSheets(async job => {
    await when(() => job.stage === 'asking');
    const {offer} = job;
    const {title, note, canAdd} = describeOffer(offer, job.choice);
    const shown = LISTS.filter(name => offer[name].length > 0);
    asked = {
      question: `${title} ${note}`.trim(),
      lists: Object.fromEntries(
        shown.map(name => [name, entriesOf(offer[name])]),
      ),
    };
    (canAdd ? answer : CANCEL)(job);
  });
  offerFile(zip);
  await restoreBackup();
  const result = Backup.restored && describeRestored(Backup.restored);
  return {...asked, result, told};
}
