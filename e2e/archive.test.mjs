import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage} from './support/editor.mjs';
import {eventually} from './support/eventually.mjs';
import {
  addLink,
  answer,
  expectRows,
  fileAs,
  fillIn,
  named,
  openDetails,
} from './support/filing.mjs';
import {fillArchive, numberedLinks} from './support/filled_archive.mjs';
import {makeImage} from './support/images.mjs';
import {line} from './support/touch.mjs';

const topOf = async (app, title) =>
  (await named(app, 'item-row', title).boundingBox()).y;

async function isInView(app, title) {
  const list = await app.byId('item-list').boundingBox();
  const row = await named(app, 'item-row', title).boundingBox();
  return row.y >= list.y - 1 && row.y + row.height <= list.y + list.height + 1;
}

test('check 1: a first run shows an empty Archive and no categories', async t => {
  const app = await openApp(t);
  await app.byText('Nothing saved yet').waitFor();
  await expectRows(app, /^empty-add/, [/Add image/, /Add link/]);
  await app.tap('tab-categories');
  await app.byText('Create your first category').waitFor();
  assert.equal(await app.byId('category-row').count(), 0);
  await app.byId('add').waitFor({state: 'hidden'});
});

test('check 8: Links in Research shows only the link, and “zzz” has no matches', async t => {
  const app = await openApp(t);
  await importImage(app, makeImage());
  await app.tap('editor-save');
  await fileAs(app, {title: 'Chart', path: ['Research', 'AI']});
  await addLink(app, {url: 'example.org/page', title: 'A page'});

  await named(app, 'crumb', 'Research').tap();
  await expectRows(app, 'category-chip', [/AI 2/]);
  await expectRows(app, 'item-row', [/^A page/, /^Chart/]);
  await app.tap('type-link');
  await expectRows(app, 'item-row', [/^A page/]);
  await app.byId('search').fill('zzz');
  await app.byText('No matches').waitFor();

  await app.byText('Clear filters').tap();
  await expectRows(app, 'item-row', [/^A page/, /^Chart/]);
  assert.equal(await app.byId('search').inputValue(), '');

  await openDetails(app, 'Chart');
  await app
    .byText(/^FormatWEBPFile size[\d.]+ \w+Dimensions800 × 600 px/)
    .waitFor();
  const tops = await Promise.all(
    [
      ...['item-picture', 'field-title', 'field-category', 'field-note'].map(
        app.byId,
      ),
      app.byText('File size'),
    ].map(async part => (await part.boundingBox()).y),
  );
  assert.deepEqual(
    tops,
    tops.toSorted((a, b) => a - b),
    'the order of Details',
  );
  await fillIn(app, {path: ['Research', 'Empty']});
  await app.tap('back');
  await answer(app, 'discard');
  await named(app, 'category-chip', 'Research').tap();
  await named(app, 'category-chip', 'Empty').tap();
  await app.byText('This category is empty').waitFor();
});

test('a saved item is in view in any order, and the list keeps its place', async t => {
  const app = await openApp(t, {viewport: {width: 390, height: 480}});
  await addLink(app, {url: 'example.org/b', title: 'B', path: ['Inbox']});
  for (const title of 'DCFE') {
    await addLink(app, {url: `example.org/${title}`, title});
  }

  for (const [sort, title] of [
    ['old', 'A'],
    ['title', 'Z'],
  ]) {
    await app.tap('sort');
    await answer(app, `sort-${sort}`);
    await app.byId('search').fill('hides everything');
    await addLink(app, {url: `example.org/${title}`, title});
    await app.page.waitForTimeout(300);
    assert.ok(
      await isInView(app, title),
      `${title} is hidden when sorted by ${sort}`,
    );
  }

  await app.fingers.down([150, 250]);
  for (const point of line([150, 250], [150, 310])) {
    await app.fingers.move(point);
  }
  // Resting first leaves the list without momentum.
  await app.page.waitForTimeout(300);
  await app.fingers.up();
  assert.ok(await isInView(app, 'F'));
  const top = await topOf(app, 'F');
  await openDetails(app, 'F');
  await fileAs(app, {title: 'G'});
  await app.tap('tab-settings');
  await app.tap('tab-archive');
  assert.equal(await topOf(app, 'G'), top);
  await named(app, 'item-row', 'G')
    .getByText(/^Renamed · .* · Inbox$/)
    .waitFor();

  await app.tap('tab-archive');
  await app.page.waitForFunction(
    list => list.scrollTop === 0,
    await app.byId('item-list').elementHandle(),
  );

  await app.page.reload();
  await app.page.getByLabel('Sort: Title A–Z').waitFor();
  assert.ok(await isInView(app, 'A'));
});

test('after a save, a search finds what other categories hold', async t => {
  const app = await openApp(t);
  const note = `${'Stir and wait. '.repeat(20)}Add kaffir\n\nlime last.`;
  await addLink(app, {url: 'a.test', title: 'Curry', note, path: ['Food']});
  await addLink(app, {url: 'b.test', title: 'Lime paint', path: ['Home']});

  await app.byId('search').fill('LIME');
  await expectRows(app, 'search-everywhere', [/^Filters hide 1 match /]);
  await app.tap('search-everywhere');
  await expectRows(app, 'item-row', [
    /^Lime paint b.test .* · Home$/,
    /^Curry a.test …Add kaffir lime last\. .* · Food$/,
  ]);
  await expectRows(app, 'match', [/^Lime$/, /^lime$/]);

  await named(app, 'category-chip', 'Home').tap();
  await app.byId('search').fill('lime curry');
  await app.byText('No matches').waitFor();
  await expectRows(app, /^(search-everywhere|clear-filters)$/, [
    /^Show 1 match$/,
  ]);
  await app.tap('search-everywhere');
  await expectRows(app, 'item-row', [/^Curry/]);
  await expectRows(app, 'category-chip', [/Food 1/]);
  assert.equal(await app.byId('search').inputValue(), 'lime curry');

  await app.byId('search').fill('');
  await expectRows(app, 'category-chip', [/Food 1/, /Home 1/]);
  await named(app, 'category-chip', 'Food').tap();
  await expectRows(app, 'item-row', [/^Curry/]);

  await app.tap('row-details');
  await fillIn(app, {path: ['Home']});
  await app.tap('save');
  await app.byText('Moved to Home').waitFor();
  await app.byText('This category is empty').waitFor();
  await app.byId('announcement').waitFor({state: 'hidden'});
});

test('a search finds a link by its path, and offers the categories that it names', async t => {
  const app = await openApp(t);
  await fillArchive(
    app,
    ['Work', 'Work > Admin', 'Home', 'Home > Admin'],
    [
      {
        title: 'Tax',
        path: 'Work > Admin',
        url: 'https://example.org/forms/2024/self-assessment',
      },
      {title: 'Rent', path: 'Home > Admin'},
    ],
  );
  await expectRows(app, 'item-row', [/Work > Admin$/, /Home > Admin$/]);
  await app.byId('search').fill('assessment');
  await expectRows(app, 'item-row', [/^Tax example.org\/…assessment /]);

  await app.byId('search').fill('admin');
  await app.byText('2 categories match').waitFor();
  await named(app, 'category-chip', 'Work > Admin').tap();
  await expectRows(app, 'item-row', [/^Tax/]);

  await app.byId('search').fill('admin home');
  await expectRows(app, 'category-chip', [/Home > Admin 1/]);
  await app.byText('1 category matches').waitFor();
  await app.byText('Open Home > Admin').tap();
  await expectRows(app, 'item-row', [/^Rent/]);
  assert.equal(await app.byId('search').inputValue(), '');
});

test('two bars lie above the list, even at 320 px in a search that a category narrows', async t => {
  const app = await openApp(t, {viewport: {width: 320, height: 568}});
  await fillArchive(
    app,
    ['Work', 'Work > Admin', 'Home'],
    [...numberedLinks(2, 'Work > Admin'), ...numberedLinks(1, 'Home')],
  );
  await named(app, 'category-chip', 'Work').tap();
  await app.tap('search');
  await app.page.keyboard.type('link');
  await app.byId('search-everywhere').waitFor();
  const topOfId = async id => (await app.byId(id).boundingBox()).y;
  assert.equal(await topOfId('type-link'), await topOfId('search'));
  assert.equal(await topOfId('category-chip'), await topOfId('breadcrumb'));
  assert.ok((await topOfId('item-list')) <= 3 * 50);
});

test('a new search starts at the top of the same list', async t => {
  const app = await openApp(t);
  await fillArchive(app, ['Inbox'], numberedLinks(120, 'Inbox'));
  const list = await app.byId('item-list').elementHandle();
  for (const [search, first] of [
    ['link', 'Link 1'],
    ['2', 'Link 2'],
    ['', 'Link 1'],
  ]) {
    await list.evaluate(node => node.scrollTo({y: 1500, animated: false}));
    await named(app, 'item-row', first).waitFor({state: 'hidden'});
    await app.byId('search').fill(search);
    await named(app, 'item-row', first).waitFor();
    assert.ok(await isInView(app, first));
    assert.ok(await list.evaluate(node => node.isConnected));
  }
});

test('fling after fling reaches the last of five pages', async t => {
  const app = await openApp(t);
  await fillArchive(app, ['Inbox'], numberedLinks(230, 'Inbox'));
  const last = named(app, 'item-row', 'Link 230');
  await eventually(async () => {
    await app.fingers.swipe(line([195, 720], [195, 160], 3));
    assert.equal(await last.count(), 1);
  });
});
