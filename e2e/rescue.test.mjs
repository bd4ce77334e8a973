// A restore when the archive is behind its backup, or damaged.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {backUp, chooseBackup, fixture} from './support/backups.mjs';
import {allImageFiles, storedFiles} from './support/editor.mjs';
import {
  answer,
  expectRows,
  fileAs,
  named,
  openDetails,
} from './support/filing.mjs';
import {database, quit, spoilFile} from './support/stored.mjs';

const ZIP = fixture('version_1/browser');
const CHART = 'Chart 📈';
const PAGE_BYTES = 8192;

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

test('a newer version is named, and can be left or taken', async t => {
  const old = await openRestored(t);
  await openDetails(old, CHART);
  await fileAs(old, {note: 'Written later'});
  await old.tap('tab-settings');
  const newer = await backUp(old);

  const app = await openRestored(t);
  const note = app.byId('item-row').getByText('Written later');
  for (const [choice, result, count] of [
    ['restore-keep-mine', /you kept yours: .*Chart/, 0],
    ['restore-confirm', /Took 1 newer version\.$/, 1],
  ]) {
    await app.tap('tab-settings');
    await chooseBackup(app, newer);
    await app.byText(/Newer in the backup: .*Chart/).waitFor();
    await answer(app, choice);
    await expectRows(app, 'restore', [result]);
    await app.tap('tab-archive');
    await named(app, 'item-row', CHART).waitFor();
    assert.equal(await note.count(), count);
  }

  await app.tap('tab-settings');
  await chooseBackup(app, ZIP);
  await app.byText(/Newer here, and so kept: .*Chart/).waitFor();
  assert.equal(await app.byText('already here').count(), 0);
});

test('a cut image is named by Back up, and mended by an earlier backup', async t => {
  const app = await openRestored(t);
  const files = await storedFiles(app);
  for (const [name, bytes] of files) {
    await spoilFile(app, name, Math.floor(bytes.length / 2));
  }
  await app.page.reload();
  await app.tap('tab-settings');
  await backUp(app);
  await app.byText(/damaged on this device.*Chart/).waitFor();
  await answer(app, 'sheet-cancel');

  await chooseBackup(app, ZIP);
  await app.byText('Mend 1 image?').waitFor();
  await answer(app, 'restore-confirm');
  await expectRows(app, 'restore', [/Mended 1 image\.$/]);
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
  await app.byText(/damaged in the backup: .*Chart/).waitFor();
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

test('a restore finds damage that the launch did not, and has the same way out', async t => {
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
  await chooseBackup(app, ZIP);
  await app.byText('It will be set aside').waitFor();
  await answer(app, 'restore-confirm');

  await app.tap('tab-settings');
  await app.byId('remove-set-aside').waitFor();
  await backUp(app);
  await expectRows(app, 'back-up', [/Backed up 3 items and 4 categories$/]);
});
