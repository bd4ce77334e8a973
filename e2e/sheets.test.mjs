// A sheet that closed before its change was done would uncover rows that are
// about to move, and a tap on one would be lost or land on another.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {addRoot, fromMenu} from './support/categories.mjs';
import {eventually} from './support/eventually.mjs';
import {addLink, answer, named, openDetails} from './support/filing.mjs';
import {assertNear} from './support/looking.mjs';

const LONGER_THAN_CLOSING_MS = 500;

/** Keeps every request from the database. Resolves to how to let them go. */
async function stallDatabase({page}) {
  const release = await page.evaluateHandle(() => {
    const {postMessage} = Worker.prototype;
    const requests = [];
    Worker.prototype.postMessage = function (...args) {
      requests.push(() => postMessage.apply(this, args));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      requests.forEach(send => send());
    };
  });
  return () => release.evaluate(run => run());
}

/** Taps `choice` and then the backdrop, which must not close the sheet. */
async function answerSlowly(app, choice) {
  const release = await stallDatabase(app);
  await choice.tap();
  await app.page.touchscreen.tap(195, 20);
  await app.page.waitForTimeout(LONGER_THAN_CLOSING_MS);
  assert.ok(await choice.isVisible(), 'the sheet closed before its change');
  await release();
  await choice.waitFor({state: 'hidden'});
}

const treeOf = app =>
  app
    .byId('category-row')
    .evaluateAll(rows => rows.map(row => row.ariaLabel).sort());

test('a sheet stays until the tree shows its change', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await addRoot(app, 'A');
  await app.tap('categories-add');
  await app.byId('category-name').fill('B');
  await answerSlowly(app, app.byId('category-create'));
  assert.deepEqual(await treeOf(app), ['A, 0 items', 'B, 0 items']);

  await fromMenu(app, 'B', 'move');
  await answerSlowly(app, named(app, 'category-option', 'A'));
  assert.deepEqual(await treeOf(app), ['A > B, 0 items', 'A, 0 items']);

  await fromMenu(app, 'A', 'delete');
  await answerSlowly(app, app.byId('delete-keep-contents'));
  assert.deepEqual(await treeOf(app), ['B, 0 items']);

  await fromMenu(app, 'B', 'delete');
  await answerSlowly(app, app.byId('confirm-delete'));
  assert.deepEqual(await treeOf(app), []);
});

test('a sheet stays until Archive is sorted, or its item is gone', async t => {
  const app = await openApp(t);
  await addLink(app, {url: 'example.org', title: 'Old', path: ['Inbox']});
  await app.tap('sort');
  await answerSlowly(app, app.byId('sort-title'));

  await openDetails(app, 'Old');
  await app.tap('delete');
  await answerSlowly(app, app.byId('confirm-delete'));
  await app.byText('Nothing saved yet').waitFor();
});

test('a change that fails is explained in the next sheet, and can be tried again', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await addRoot(app, 'A');
  await fromMenu(app, 'A', 'delete');
  await app.page.evaluate(() => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = () => {
      Worker.prototype.postMessage = postMessage;
      throw new Error('disk I/O error');
    };
  });
  await answer(app, 'confirm-delete');
  await app.byText('The category was not deleted').waitFor();
  await answer(app, 'sheet-cancel');
  assert.deepEqual(await treeOf(app), ['A, 0 items']);

  await fromMenu(app, 'A', 'delete');
  await answer(app, 'confirm-delete');
  assert.deepEqual(await treeOf(app), []);
});

test('an open sheet stays on screen as the phone turns, and keeps what was typed', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await app.tap('categories-add');
  await app.byId('category-name').fill('Flats');
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await app.page.setViewportSize({width, height});
    await eventually(async () => {
      const button = await app.byId('category-create').boundingBox();
      assertNear(button.y + button.height, height - 12, 1);
    });
  }
  assert.equal(await app.byId('category-name').inputValue(), 'Flats');
});
