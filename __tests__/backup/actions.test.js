// From a tap to what the user is told, with the sheets played by the test.
import fs from 'node:fs';
import {when} from 'mobx';
import {device} from '../support/phone';
import {launch, shownTitles} from '../support/stores';
import * as actions from '../../src/components/settings/backup_actions';
import {describeOffer} from '../../src/components/settings/backup_words';
import {present} from '../../src/components/sheets/present';
import Backup from '../../src/stores/Backup';
import Launch from '../../src/stores/Launch';
import Settings from '../../src/stores/Settings';
import {addImage, addPath, archivePath} from '../storage/support';
import {dialog} from '../support/fakes/document_picker';
import {
  backUp,
  furnish,
  install,
  offerFile,
  strays,
  userFiles,
} from './support';

jest.mock('../../src/components/sheets/present');

let told;

/** `act(job)` is what the user does in the backup's sheet. */
function playSheets(act = () => {}) {
  told = [];
  present.mockImplementation(async (sheetId, payload) => {
    if (sheetId === 'backup') {
      await Promise.all([payload.run(), act(payload.job)]);
    } else {
      told.push(`${payload.title}: ${payload.message}`);
    }
  });
}

const answering = answer => async job => {
  await when(() => job.stage === 'asking');
  const {title, message} = describeOffer(job.offer);
  told.push(`${title} ${message}`);
  job[answer]();
};

async function moveToNewPhone() {
  await furnish();
  const zip = await backUp();
  await install();
  await launch();
  offerFile(zip);
}

test('a backup names the images that it had to go without', async () => {
  const [inbox] = await addPath('Inbox');
  for (const title of 'ABCDE') {
    fs.rmSync(archivePath((await addImage(inbox, {title})).image.filePath));
  }
  playSheets();
  await actions.backUp();
  expect(told).toEqual([
    expect.stringMatching(/without 5 images: .*“A”, “B”, “C” and 2 more\./),
  ]);
  expect(userFiles()).toHaveLength(1);
});

test('a cancelled backup says nothing, and a failed one says why', async () => {
  playSheets(job => job.cancel());
  await actions.backUp();
  expect([told, Backup.saved, userFiles()]).toEqual([[], null, []]);

  playSheets();
  device.beforeStep = step => {
    if (step === 'save document') {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  };
  await actions.backUp();
  expect(told).toEqual([
    'No backup was saved: Not enough space in the chosen place.',
  ]);
});

test('a restore asks, then shows the items with the backup’s settings', async () => {
  await moveToNewPhone();
  playSheets(answering('confirm'));
  await actions.restoreBackup();
  expect(told).toEqual([
    expect.stringMatching(/^Add 3 items and 2 categories\? .*settings/),
  ]);
  expect(shownTitles()).toEqual(['Chart 📈', '../Photo', 'Link']);
  await launch();
  expect(Settings.webpQuality).toBe(65);
});

test('a second tap while the dialog opens does nothing', async () => {
  await moveToNewPhone();
  playSheets(answering('confirm'));
  await Promise.all([actions.restoreBackup(), actions.restoreBackup()]);
  expect(told).toEqual([expect.stringMatching(/^Add 3 items/)]);
});

test('an archive with an item keeps its own settings', async () => {
  await moveToNewPhone();
  await addImage(...(await addPath('Mine')));
  playSheets(answering('confirm'));
  await actions.restoreBackup();
  expect([shownTitles().length, Settings.webpQuality]).toEqual([4, 80]);
});

test('settings that cannot be stored do not pass for a failed restore', async () => {
  await moveToNewPhone();
  device.beforeStep = step => {
    if (step === 'write settings') {
      throw new Error('I/O error');
    }
  };
  playSheets(answering('confirm'));
  await actions.restoreBackup();
  expect(told[1]).toMatch(/^Restored, without the settings: .*I\/O error/);
  expect(shownTitles()).toHaveLength(3);
});

test('declining the question, or the dialog, adds nothing', async () => {
  await moveToNewPhone();
  playSheets(answering('cancel'));
  await actions.restoreBackup();
  dialog.backsOut = true;
  await actions.restoreBackup();
  expect([told.length, shownTitles(), Backup.added]).toEqual([1, [], null]);
});

test('a launch removes what a killed job left', async () => {
  fs.mkdirSync(archivePath('staging'));
  fs.writeFileSync(archivePath('staging', 'backup.json'), 'A note');
  await Launch.sweep();
  expect(strays()).toEqual([]);
});
