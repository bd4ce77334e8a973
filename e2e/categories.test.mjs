import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {addChild, addRoot, fromMenu, menuOf} from './support/categories.mjs';
import {
  addLink,
  answer,
  createNamed,
  expectRows,
  named,
  startLink,
} from './support/filing.mjs';
import {fillArchive} from './support/filled_archive.mjs';

/** Waits until the tree holds just these rows, each as "full path, count". */
async function expectTree(app, names) {
  for (const name of names) {
    await app.page
      .getByRole('button', {name, exact: true})
      .and(app.byId('category-row'))
      .waitFor();
  }
  await expectRows(
    app,
    'category-row',
    names.map(() => /./),
  );
}

/** Where an element is once it has stopped moving, and can take a tap. */
async function restingBox(element) {
  await element.tap({trial: true});
  return element.boundingBox();
}

/** Waits until an element's middle can be seen, without scrolling to it. */
async function expectInView(app, element) {
  await app.page.waitForFunction(
    node => {
      const {x, y, width, height} = node.getBoundingClientRect();
      return node.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    },
    await element.elementHandle(),
  );
}

test('check 2: categories nest three deep, and a fourth level is refused', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await app.tap('empty-add-category');
  await createNamed(app, 'Research');
  await addChild(app, 'Research', 'AI');
  await expectTree(app, ['Research, 0 items', 'Research > AI, 0 items']);

  await addChild(app, 'AI', 'Papers');
  await menuOf(named(app, 'category-row', 'Papers')).tap();
  assert.match(
    await app.byId('menu-add-child').innerText(),
    /at most 3 levels/,
  );
  assert.ok(await app.byId('menu-add-child').isDisabled());
  await answer(app, 'sheet-cancel');

  await app.tap('tab-archive');
  await startLink(app);
  await app.tap('field-category');
  await app.byId('category-add-child').nth(2).tap();
  await expectInView(app, app.page.getByRole('alert'));
  assert.match(
    await app.page.getByRole('alert').innerText(),
    /at most 3 levels/,
  );
  assert.equal(await app.byId('category-name').count(), 0);
});

test('check 9: moving the contents to the parent makes AI a root, with its items', async t => {
  const app = await openApp(t);
  await addLink(app, {
    url: 'example.org',
    title: 'Kept',
    path: ['Research', 'AI'],
  });
  await app.tap('tab-categories');
  await fromMenu(app, 'Research', 'delete');
  await app.byText('Move contents to parent').tap();
  await expectTree(app, ['AI, 1 item']);

  await app.tap('tab-archive');
  await expectRows(app, 'crumb', [/All/, /AI/]);
  await expectRows(app, 'item-row', [/^Kept/]);
});

test('renaming and moving refuse a clash, and say why', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await addRoot(app, 'Work');
  await addChild(app, 'Work', 'Ideas');
  await addRoot(app, 'Notes');

  await fromMenu(app, 'Notes', 'rename');
  await app.byId('category-name').fill('WORK');
  await app.tap('category-rename');
  await app.byText('There is already a category named “Work”').waitFor();
  assert.equal(await app.byId('category-name').inputValue(), 'WORK');
  await app.byId('category-name').fill('ideas');
  await answer(app, 'category-rename');

  await fromMenu(app, 'ideas', 'move');
  await expectRows(app, 'category-option', [
    /^Work There is already/,
    /^Ideas Work > Ideas$/,
    /^ideas A category cannot move into itself$/,
  ]);
  assert.ok(await app.byId('category-option').first().isDisabled());
  await app.byId('category-option').nth(1).tap();
  await expectTree(app, [
    'Work, 0 items',
    'Work > Ideas, 0 items',
    'Work > Ideas > ideas, 0 items',
  ]);
});

test('deleting says what is renamed, asks where items go, and counts what goes', async t => {
  const app = await openApp(t);
  await addLink(app, {url: 'example.org', path: ['Work']});
  await app.tap('tab-categories');
  await addChild(app, 'Work', 'Ideas');
  await addRoot(app, 'Ideas');

  await fromMenu(app, 'Work', 'delete');
  await app.byText('“Ideas” becomes “Ideas (2)”').waitFor();
  await answer(app, 'delete-keep-contents');
  await app.byText('Move 1 item to').waitFor();
  await named(app, 'category-option', 'Work > Ideas').tap();
  await expectTree(app, ['Ideas, 0 items', 'Ideas (2), 1 item']);

  await fromMenu(app, 'Ideas', 'delete');
  await app.byText('It is empty.').waitFor();
  await answer(app, 'confirm-delete');

  await addChild(app, 'Ideas (2)', 'Old');
  await fromMenu(app, 'Ideas (2)', 'delete');
  const first = await restingBox(app.byId('delete-everything'));
  await answer(app, 'delete-everything');
  await app.byText('1 item and 1 sub-category will be removed').waitFor();
  const final = await restingBox(app.byId('confirm-delete'));
  assert.ok(final.y >= first.y + first.height, 'it is where the first was');
  await answer(app, 'confirm-delete');
  await app.byText('Create your first category').waitFor();
  await app.tap('tab-archive');
  await app.byText('Nothing saved yet').waitFor();
});

test('a new category is scrolled to, shows its items, and is where the picker opens', async t => {
  const app = await openApp(t, {viewport: {width: 320, height: 400}});
  await app.tap('tab-categories');
  for (const name of 'ABCDEFG') {
    await addRoot(app, name);
    await expectInView(app, named(app, 'category-row', name));
  }
  await named(app, 'category-row', 'G').tap();
  await expectRows(app, 'crumb', [/All/, /G/]);

  await startLink(app);
  await app.tap('field-category');
  await expectInView(app, named(app, 'category-option', 'G'));
  await app.tap('category-new');
  await app.byId('category-name').and(app.page.locator(':focus')).waitFor();
});

test('a right-to-left name keeps its place in a path, and beside its icon', async t => {
  const app = await openApp(t);
  await app.tap('tab-categories');
  await addRoot(app, 'Work');
  await addChild(app, 'Work', 'מאמרים');
  const row = app.byId('category-row').filter({hasText: 'מאמרים'});
  const leftsOf = (element, words) =>
    element.evaluate(
      ({firstChild: text}, sought) =>
        sought.map(word => {
          const range = document.createRange();
          range.setStart(text, text.data.indexOf(word));
          range.setEnd(text, text.data.indexOf(word) + word.length);
          return range.getBoundingClientRect().left;
        }),
      words,
    );
  const [nameLeft] = await leftsOf(row.getByText('מאמרים'), ['מאמרים']);
  assert.ok(nameLeft < 100, `the name is at ${nameLeft}`);

  await menuOf(row).tap();
  await answer(app, 'menu-add-child');
  await createNamed(app, '2024');
  await menuOf(named(app, 'category-row', '2024')).tap();
  const heading = app.page.getByRole('heading', {name: /2024/});
  const lefts = await leftsOf(heading, ['Work', 'מאמרים', '2024']);
  assert.deepEqual(
    lefts,
    lefts.toSorted((a, b) => a - b),
  );
});

test('on a small phone, a long list of renames leaves the picker within reach', async t => {
  const app = await openApp(t, {viewport: {width: 320, height: 568}});
  const names = [...'ABCD'].map(
    letter => `${letter} ${'long name '.repeat(5)}ends`,
  );
  await fillArchive(
    app,
    ['Keep', 'Old', ...names.map(name => `Old > ${name}`), ...names],
    [{title: 'A link', path: 'Old'}],
  );
  await app.tap('tab-categories');
  await fromMenu(app, 'Old', 'delete');
  await answer(app, 'delete-keep-contents');
  const home = named(app, 'category-option', 'Keep');
  for (const control of [
    app.byText('Move 1 item to'),
    home,
    app.byId('category-new'),
    app.byId('sheet-cancel'),
  ]) {
    await expectInView(app, control);
  }
  await home.tap();
  await app.page.getByRole('button', {name: 'Keep, 1 item'}).waitFor();
});

test('the last of 150 categories is shown where it was moved to', async t => {
  const app = await openApp(t);
  await fillArchive(
    app,
    Array.from({length: 149}, (_, index) => `Number ${index + 1}`),
  );
  await app.tap('tab-categories');
  await addRoot(app, 'Last');
  await expectInView(app, named(app, 'category-row', 'Last'));
  await fromMenu(app, 'Last', 'move');
  await named(app, 'category-option', 'Number 1').tap();
  await app.byId('sheet-cancel').waitFor({state: 'hidden'});
  await app.byId('categories-add').tap({trial: true});
  await expectInView(app, named(app, 'category-row', 'Last'));
});
