import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage, storedFiles} from './support/editor.mjs';
import {addLink, fileAs, fillIn, named} from './support/filing.mjs';
import {makeImage} from './support/images.mjs';

// The browser's SQLite keeps its own 4,096-byte header before each file.
const DATABASE_START = 4096;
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

/** Leaves the app for a blank page of its origin, and returns the way back. */
async function quit({page}) {
  const home = page.url();
  const blank = new URL('blank', home).href;
  await page.route(blank, route => route.fulfill({contentType: 'text/html'}));
  await page.goto(blank);
  await page.evaluate(() =>
    navigator.locks.request('archive.sqlite', () => {}),
  );
  return () => page.goto(home);
}

/** The database's bytes, after writing `patch` into it if one is given. */
async function database({page}, patch) {
  const bytes = await page.evaluate(
    async ([start, change]) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of ['archive', 'database', '.opaque']) {
        folder = await folder.getDirectoryHandle(name);
      }
      for await (const handle of folder.values()) {
        const header = await (await handle.getFile()).slice(0, 16).text();
        if (header === '/archive.sqlite\0') {
          if (change) {
            const file = await handle.createWritable({keepExistingData: true});
            await file.seek(start + change.at);
            await file.write(Uint8Array.from(change.bytes));
            await file.close();
          }
          const file = (await handle.getFile()).slice(start);
          return new Uint8Array(await file.arrayBuffer());
        }
      }
    },
    [DATABASE_START, patch],
  );
  return Buffer.from(bytes);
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
  const {origin} = new URL(app.page.url());
  const cdp = await app.page.context().newCDPSession(app.page);
  const setQuota = quotaSize =>
    cdp.send('Storage.overrideQuotaForOrigin', {origin, quotaSize});
  const note = '😀'.repeat(5000);
  await startSaving(app);
  await fillIn(app, {title: 'Chart', note, path: ['Inbox']});
  const {usage} = await cdp.send('Storage.getUsageAndQuota', {origin});

  // No room for the image, then room for both files but not for the note.
  for (const room of [0, 10000]) {
    await setQuota(usage + room);
    const message = app.byText('Not enough space');
    const [earlier] = await message.elementHandles();
    await app.tap('save');
    await earlier?.waitForElementState('hidden');
    await message.waitFor();
    assert.equal(await app.byId('field-note').inputValue(), note);
    assert.equal((await storedFiles(app)).size, 0);
  }

  await setQuota(undefined);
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
