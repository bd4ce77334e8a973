import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {openApp} from './support/app.mjs';
import {importImage, storedFiles} from './support/editor.mjs';
import {
  addLink,
  answer,
  fileAs,
  fillIn,
  named,
  openDetails,
} from './support/filing.mjs';
import {makeImage} from './support/images.mjs';
import {database, quit} from './support/stored.mjs';

const VERSION_BYTE = 63;

async function startSaving(app) {
  await importImage(app, makeImage());
  await app.tap('editor-save');
}

async function openWithImage(t) {
  const app = await openApp(t);
  await startSaving(app);
  await fileAs(app, {title: 'Chart', note: 'Текст', path: ['Inbox']});
  return app;
}

/** Every file of the app's, end to end. Call it after `quit`. */
const allFiles = ({page}) =>
  page.evaluate(async () => {
    async function read(entry) {
      if (entry.kind === 'file') {
        const bytes = await (await entry.getFile()).arrayBuffer();
        return new TextDecoder('latin1').decode(bytes);
      }
      return (await Array.fromAsync(entry.values(), read)).join('');
    }
    return read(await navigator.storage.getDirectory());
  });

/** Gives a function that leaves so many bytes free, beyond what is used now. */
async function watchQuota({page}) {
  const {origin} = new URL(page.url());
  const cdp = await page.context().newCDPSession(page);
  const {usage} = await cdp.send('Storage.getUsageAndQuota', {origin});
  return room =>
    cdp.send('Storage.overrideQuotaForOrigin', {
      origin,
      quotaSize: usage + room,
    });
}

test('items survive a reload, and a stray file does not', async t => {
  const app = await openWithImage(t);
  await addLink(app, {url: 'example.org/page', path: ['Inbox']});
  const files = await storedFiles(app);
  const strayFile = options =>
    app.page.evaluate(async create => {
      const root = await navigator.storage.getDirectory();
      const archive = await root.getDirectoryHandle('archive');
      const images = await archive.getDirectoryHandle('images');
      return images
        .getFileHandle('stray.webp', create)
        .then(Boolean, () => null);
    }, options);
  assert.ok(await strayFile({create: true}));

  await app.page.reload();
  await named(app, 'item-row', 'example.org').waitFor();
  await app.byId('search').fill('тЕкСт');
  await named(app, 'item-row', 'example.org').waitFor({state: 'hidden'});
  await named(app, 'item-row', 'Chart').locator('img[src^="blob:"]').waitFor();
  for (let tries = 0; tries < 150 && (await strayFile()); tries++) {
    await app.page.waitForTimeout(200);
  }
  assert.deepEqual(await storedFiles(app), files);
});

test('a second tab says that the app is open, and can take over later', async t => {
  const app = await openApp(t);
  const second = await app.page.context().newPage();
  await second.goto(app.page.url());
  await second.getByText('The app is already open').waitFor();

  await app.page.bringToFront();
  await addLink(app, {url: 'example.org', title: 'Kept', path: ['Inbox']});
  await app.page.close();
  await second.getByText('Try again').tap();
  await second.getByTestId('item-row').getByText('Kept').waitFor();
});

test('a full quota keeps the edit, and Save works once there is room', async t => {
  const app = await openApp(t);
  const note = '😀'.repeat(5000);
  await startSaving(app);
  await fillIn(app, {title: 'Chart', note, path: ['Inbox']});
  const leaveRoom = await watchQuota(app);

  // No room for the image, then room for both files but not for the note.
  for (const room of [0, 10000]) {
    await leaveRoom(room);
    const message = app.byText('Not enough space');
    const [earlier] = await message.elementHandles();
    await app.tap('save');
    await earlier?.waitForElementState('hidden');
    await message.waitFor();
    assert.equal(await app.byId('field-note').inputValue(), note);
    assert.equal((await storedFiles(app)).size, 0);
  }

  await leaveRoom(1e9);
  await fileAs(app, {});
  await app.page.reload();
  await named(app, 'item-row', 'Chart').waitFor();
  assert.equal(await app.byId('item-row').count(), 1);
  assert.equal((await storedFiles(app)).size, 2);
});

test('a newer or damaged database is reported and left untouched', async t => {
  const app = await openWithImage(t);
  const files = await storedFiles(app);
  const faults = [
    ['saved by a newer version', {at: VERSION_BYTE, bytes: [200]}],
    ['database is damaged', {at: 0, bytes: [0, 0, 0, 0]}],
  ];

  let relaunch = await quit(app);
  for (const [words, patch] of faults) {
    const spoiled = await database(app, patch);
    await relaunch();
    await app.byText(words).waitFor();
    relaunch = await quit(app);
    assert.ok(spoiled.equals(await database(app)));
    assert.deepEqual(await storedFiles(app), files);
  }
});

test('the first release’s archive opens, and an item deleted from a full disk is in no file', async t => {
  const app = await openApp(t);
  const fixture = '../__tests__/storage/version_1/archive.sqlite.gz';
  const bytes = [
    ...gunzipSync(readFileSync(new URL(fixture, import.meta.url))),
  ];
  let relaunch = await quit(app);
  await database(app, {at: 0, bytes});
  await relaunch();
  await app.byId('search').fill('bucher example');
  await named(app, 'item-row', 'Opened link').waitFor({state: 'hidden'});
  await app.byId('item-row').getByText('Bücher', {exact: true}).waitFor();

  // A new launch holds no room that the browser granted to the last one.
  relaunch = await quit(app);
  assert.match(await allFiles(app), /Read again/);
  await relaunch();
  await openDetails(app, 'Opened link');
  const leaveRoom = await watchQuota(app);
  await leaveRoom(0);
  await app.tap('delete');
  await answer(app, 'confirm-delete');
  await named(app, 'item-row', 'Bücher').waitFor();
  await named(app, 'item-row', 'Opened link').waitFor({state: 'hidden'});
  await quit(app);
  assert.doesNotMatch(await allFiles(app), /Read again|Opened link/i);
});
