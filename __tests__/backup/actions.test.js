// From a tap to what the user is told.
import fs from 'node:fs';
import {device, quit} from '../support/phone';
import {launch, shownTitles} from '../support/stores';
import {CANCEL, playSheets, tapRestore} from './sheets';
import * as actions from '../../src/components/settings/backup_actions';
import {present} from '../../src/components/sheets/present';
import Archive from '../../src/stores/Archive';
import Backup from '../../src/stores/Backup';
import Settings from '../../src/stores/Settings';
import Upkeep from '../../src/stores/Upkeep';
import {addImage, addPath, archivePath} from '../storage/support';
import {dialog} from '../support/fakes/document_picker';
import {backUp, furnish, install, strays, userFiles} from './support';

async function moveToNewPhone() {
  await furnish();
  const zip = await backUp();
  await install();
  await launch();
  return zip;
}

test('every image that a backup lacks is named, however many', async () => {
  const [inbox] = await addPath('Inbox');
  for (const title of 'ABCDEFGHIJKL') {
    fs.rmSync(archivePath((await addImage(inbox, {title})).image.filePath));
  }
  const told = playSheets();
  await actions.backUp();
  expect(told).toEqual([
    expect.stringMatching(/without 12 whole images: .*:\n“A”\n“B”\n[^]*\n“L”$/),
  ]);
});

test('a cancelled backup says nothing, and a failed one says why', async () => {
  let told = playSheets(CANCEL);
  await actions.backUp();
  expect([told, Backup.saved, userFiles()]).toEqual([[], null, []]);

  told = playSheets();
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

test('a backup counts the room that iOS can make', async () => {
  await furnish();
  Object.assign(device, {freeBytes: 10e6, purgeableBytes: 5e9});
  const told = playSheets();
  await actions.backUp();
  expect([told, userFiles().length]).toEqual([[], 1]);
});

test('a restore asks, then shows the items with the backup’s settings', async () => {
  const {question} = await tapRestore(await moveToNewPhone());
  expect(question).toMatch(/^Add 3 items and 2 categories\? .*settings/);
  expect(shownTitles()).toEqual(['Chart 📈', '../Photo', 'Link']);
  await launch();
  expect(Settings.webpQuality).toBe(65);
});

test('a second tap while the dialog opens does nothing', async () => {
  const zip = await moveToNewPhone();
  present.mockClear();
  await Promise.all([tapRestore(zip), actions.restoreBackup()]);
  expect(present).toHaveBeenCalledTimes(1);
});

test('an archive with an item keeps its settings, and no filter hides what came', async () => {
  const zip = await moveToNewPhone();
  const [mine] = await addPath('Mine');
  await addImage(mine);
  await Archive.show({category_id: mine, type: 'image', search: 'image'});
  await tapRestore(zip);
  expect([shownTitles().length, Settings.webpQuality]).toEqual([4, 80]);
});

test('settings that could not be stored come with the rows, until they are changed', async () => {
  const zip = await moveToNewPhone();
  device.beforeStep = step => {
    if (step === 'write settings') {
      throw new Error('I/O error');
    }
  };
  expect((await tapRestore(zip)).told).toEqual([]);
  await launch();
  expect([shownTitles().length, Settings.webpQuality]).toEqual([3, 65]);

  device.beforeStep = () => {};
  await Settings.change({webpQuality: 90});
  quit();
  await launch();
  expect(Settings).toMatchObject({webpQuality: 90, sort: 'old'});
});

test('declining the question, or the dialog, adds nothing', async () => {
  const zip = await moveToNewPhone();
  expect(await tapRestore(zip, CANCEL)).toMatchObject({result: null, told: []});
  dialog.backsOut = true;
  expect(await tapRestore(zip)).toEqual({result: null, told: []});
  expect(shownTitles()).toEqual([]);
});

test.each(['staging', 'archive/staging'])(
  'the sweep removes what a killed job left in %s',
  async folder => {
    fs.mkdirSync(`${device.documents}/${folder}`);
    fs.writeFileSync(`${device.documents}/${folder}/backup.json`, 'A note');
    await Upkeep.tidy();
    expect(strays()).toEqual([]);
  },
);
