// A restore when the archive is behind its backup, or damaged.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {backUp, chooseBackup, fixture} from './support/backups.mjs';
import {allImageFiles, importImage, storedFiles} from './support/editor.mjs';
import {
  answer,
  expectRows,
  fileAs,
  named,
  openDetails,
} from './support/filing.mjs';
import {fillArchive, numberedLinks} from './support/filled_archive.mjs';
import {makeImage} from './support/images.mjs';
import {database, quit, spoilFile, zeroInside} from './support/stored.mjs';
import {line} from './support/touch.mjs';

const ZIP = fixture('version_1/browser');
const CHART = 'Chart 📈';
const PAGE_BYTES = 8192;
const VERSION_BYTE = 63;

async function openRestored(t) {
  const app = await openApp(t);
  await chooseBackup(app, ZIP, 'empty-restore');
  await answer(app, 'restore-confirm');
  await named(app, 'item-row', CHART).waitFor();
  return app;
}

async function expectChartToOpen(app) {
  await app.tap('tab-archive');
  const row = named(app, 'item-row', CHART);
  await row.locator('img[src^="blob:"]').waitFor();
  await row.tap();
  await app.byId('viewer-canvas').waitFor();
}

test('a later version comes as a copy, and an earlier one only when switched on', async t => {
  const app = await openRestored(t);
  await openDetails(app, CHART);
  await fileAs(app, {note: 'Written later'});
  await app.tap('tab-settings');
  const later = await backUp(app);
  await chooseBackup(app, ZIP);
  await expectRows(app, 'restore-entry', [/Chart.*Its note differs/]);
  assert.ok(await app.byId('restore-confirm').isDisabled());
  await app.tap('restore-earlier');
  await app.byText('Add 1 copy?').waitFor();
  await answer(app, 'restore-confirm');
  await expectRows(app, 'restore', [/Added 1 copy\.$/]);
  await chooseBackup(app, later);
  await app.byText('Everything in this backup is already here').waitFor();

  const other = await openRestored(t);
  await other.tap('tab-settings');
  await chooseBackup(other, later);
  await answer(other, 'restore-confirm');
  await other.tap('tab-archive');
  await named(other, 'item-row', `${CHART} (copy)`)
    .getByText('Written later')
    .waitFor();
  assert.equal(
    await other.byId('item-row').getByText('Written later').count(),
    1,
  );
  assert.equal(await other.byId('item-row').count(), 4);
});

test('at 320 px, 14 changed items scroll between the date and the buttons', async t => {
  const viewport = {width: 320, height: 568};
  const [app, other] = [await openApp(t, {viewport}), await openApp(t)];
  const links = numberedLinks(14, 'Inbox');
  await fillArchive(app, ['Inbox'], links);
  await fillArchive(
    other,
    ['Inbox'],
    links.map(link => ({...link, url: 'https://example.org/moved'})),
  );
  await other.tap('tab-settings');
  await app.tap('tab-settings');
  await chooseBackup(app, await backUp(other));

  const isInView = async locator => {
    const {y, height} = await locator.boundingBox();
    return y >= 0 && y + height <= viewport.height;
  };
  const date = app.byText(/^Backup of \d+ \w+ \d{4}, \d\d:\d\d$/);
  const last = app.byId('restore-entry').getByText('Link 14');
  await app.byId('restore-confirm').tap({trial: true});
  assert.equal(await isInView(last), false);
  for (let swipes = 0; swipes < 3; swipes++) {
    await app.fingers.swipe(line([160, 420], [160, 180]));
  }
  for (const shown of [
    date,
    last,
    app.byId('restore-confirm'),
    app.byId('sheet-cancel'),
  ]) {
    assert.ok(await isInView(shown));
  }
  const topOf = async locator => (await locator.boundingBox()).y;
  assert.ok((await topOf(last)) < (await topOf(app.byId('restore-confirm'))));
});

test('zeros inside an image are repaired, and never taken from a backup', async t => {
  const app = await openApp(t);
  const blocks = Array.from({length: 40}, (_, at) => [
    at * 19,
    at * 13,
    9,
    200,
    '#C03',
  ]);
  await importImage(app, makeImage({blocks}));
  await app.tap('editor-save');
  await fileAs(app, {title: CHART, path: ['Inbox']});
  await app.tap('tab-settings');
  const [good, files] = [await backUp(app), await storedFiles(app)];
  const [name, bytes] = [...files].find(([path]) => !path.includes('thumb'));
  await zeroInside(app, name, Math.floor(bytes.length / 4));
  const spoiled = await backUp(app);

  await chooseBackup(app, good);
  await app.byText('Repair 1 image?').waitFor();
  await answer(app, 'restore-confirm');
  await expectRows(app, 'restore', [/Repaired 1 image\.$/]);
  await chooseBackup(app, spoiled);
  await app.byText('Damaged in the backup').waitFor();
  assert.equal(await app.byId('restore-confirm').count(), 0);
  assert.deepEqual(
    new Set((await storedFiles(app)).values()),
    new Set(files.values()),
  );
});

test('a cut image is named by Back up, and repaired by an earlier backup', async t => {
  const app = await openRestored(t);
  const files = await storedFiles(app);
  for (const [name, bytes] of files) {
    await spoilFile(app, name, Math.floor(bytes.length / 2));
  }
  await app.page.reload();
  await app.tap('tab-settings');
  await backUp(app);
  await app.byText(/damaged on this device[^]*Chart/).waitFor();
  await answer(app, 'sheet-cancel');

  await chooseBackup(app, ZIP);
  await app.byText('Repair 1 image?').waitFor();
  await answer(app, 'restore-confirm');
  await expectRows(app, 'restore', [/Repaired 1 image\.$/]);
  assert.deepEqual(
    new Set((await storedFiles(app)).values()),
    new Set(files.values()),
  );
  await expectChartToOpen(app);
});

test('a changed bit costs only its image, which is named before the user agrees', async t => {
  const app = await openApp(t);
  const changed = Buffer.from(ZIP);
  changed[changed.indexOf('WEBPVP8') + 40]++;
  await chooseBackup(app, changed, 'empty-restore');
  await app.byText('Damaged in the backup (1)').waitFor();
  assert.equal(await app.byId('restore-entry').first().innerText(), CHART);
  await answer(app, 'restore-confirm');
  await named(app, 'item-row', CHART).waitFor();
  assert.equal(await app.byId('item-row').count(), 3);
  assert.equal((await storedFiles(app)).size, 1);
});

test('an archive that does not open is set aside by a restore, until it is removed', async t => {
  const app = await openRestored(t);
  const relaunch = await quit(app);
  const spoiled = await database(app, {at: 0, bytes: [0, 0, 0, 0]});
  await relaunch();
  await chooseBackup(app, ZIP);
  await app.byText('It will be set aside').waitFor();
  await answer(app, 'restore-confirm');
  await expectChartToOpen(app);

  await quit(app);
  assert.ok(spoiled.equals(await database(app)));
  await relaunch();
  await app.tap('tab-settings');
  await expectRows(app, 'remove-set-aside', [/takes another [\d.]+ KB/]);
  await app.tap('remove-set-aside');
  await answer(app, 'sheet-cancel');
  assert.equal((await allImageFiles(app)).length, 4);

  await app.tap('remove-set-aside');
  await answer(app, 'confirm-delete');
  await app.byId('remove-set-aside').waitFor({state: 'hidden'});
  assert.equal((await allImageFiles(app)).length, 2);
  await expectChartToOpen(app);
});

test('with no backup, the way on is to start empty', async t => {
  const app = await openRestored(t);
  const relaunch = await quit(app);
  await database(app, {at: VERSION_BYTE, bytes: [1]});
  await relaunch();
  await app.byText('The archive is damaged').waitFor();
  await app.tap('start-empty');
  await answer(app, 'start-empty-confirm');
  await app.byId('empty-add-image').waitFor();
  await app.tap('tab-settings');
  await app.byId('remove-set-aside').waitFor();
  assert.equal((await allImageFiles(app)).length, 2);
});

test('with a damaged index, Back up saves every item, and restoring that is the way on', async t => {
  const app = await openRestored(t);
  const relaunch = await quit(app);
  // The index of addresses, which only the check for duplicates reads.
  const at = (await database(app)).lastIndexOf('example.org');
  await database(app, {
    at: at - (at % PAGE_BYTES),
    bytes: Array(PAGE_BYTES).fill(0),
  });
  await relaunch();
  await app.tap('tab-settings');
  const zip = await backUp(app);
  await app.byText('database is damaged').waitFor();
  await answer(app, 'sheet-cancel');
  await chooseBackup(app, zip);
  await app.byText('It will be set aside').waitFor();
  await answer(app, 'restore-confirm');

  await app.byId('remove-set-aside').waitFor();
  await expectRows(app, 'storage-used', [/Images 1 Links 2$/]);
});
