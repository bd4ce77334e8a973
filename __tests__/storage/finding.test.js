import fc from 'fast-check';
import {device, query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {addImage, addLink, addMany, addPath, titlesOf} from './support';

let research, ai;
async function start() {
  await Repository.open();
  [research, ai] = await addPath('Research', 'AI');
}
beforeEach(start);
afterEach(() => jest.restoreAllMocks());

async function addTitles(...titles) {
  for (const title of titles) {
    await addImage(ai, {title});
  }
}

test('a category includes its descendants, and filters combine', async () => {
  const [elsewhere] = await addPath('Elsewhere');
  await addImage(research, {title: 'one'});
  await addLink(ai, {title: 'two'});
  await addLink(elsewhere, {title: 'three'});
  async function inResearch(filters) {
    const list = {categoryId: research, ...filters};
    const {items} = await Repository.findItems(list);
    expect(items).toEqual((await Repository.listItems(list)).items);
    return items.map(({title}) => title);
  }
  expect(await inResearch()).toEqual(['two', 'one']);
  expect(await inResearch({type: 'link'})).toEqual(['two']);
  expect(await inResearch({type: 'link', search: 'e'})).toEqual(['two']);
  expect(await inResearch({type: 'image', search: 'w'})).toEqual([]);
  expect(await titlesOf({categoryId: ai})).toEqual(['two']);
});

test('title order ignores case, accents and leading symbols', async () => {
  const titles = [
    '📌 Apple',
    '“Banana”',
    'Lecture 2',
    'lecture 10',
    'Łódź',
    'Zebra',
    'арка',
    'Яма',
  ];
  await addTitles(...[...titles].reverse());
  expect(await titlesOf({sort: 'title'})).toEqual(titles);
});

test('counts follow the type and the search, whatever category is viewed', async () => {
  await addImage(research, {title: 'red one'});
  await addImage(ai, {title: 'red two'});
  await addLink(ai, {title: 'red three'});
  await addLink(ai, {title: 'blue'});
  const counts = async filters => {
    const found = await Repository.findItems({...filters, categoryId: ai});
    expect(await Repository.countItems(filters)).toEqual(found.counts);
    return found.counts;
  };
  expect(await counts({search: 'red'})).toEqual({
    byCategory: {[research]: 1, [ai]: 2},
    everywhere: 3,
  });
  expect(await counts({search: 'red', type: 'link'})).toEqual({
    byCategory: {[ai]: 1},
    everywhere: 3,
  });
  expect(await counts({search: ' ', type: 'link'})).toEqual({
    byCategory: {[ai]: 2},
    everywhere: 4,
  });
  expect(await counts({search: 'green'})).toEqual({
    byCategory: {},
    everywhere: 0,
  });
});

test('a page that comes with counts is the same page, for few matches and many', async () => {
  await addMany(1100, index => ({
    title: `Item ${(index * 7) % 1100}`,
    categoryId: index % 3 ? ai : research,
    createdAt: index % 40,
  }));
  for (const [search, everywhere] of [
    ['item', 1100],
    ['"item 99"', 11],
  ]) {
    for (const filters of ['new', 'old', 'title'].flatMap(sort =>
      [ai, research, null].map(categoryId => ({sort, categoryId})),
    )) {
      const list = {...filters, search, limit: 5};
      const {counts, ...page} = await Repository.findItems(list);
      expect(counts.everywhere).toBe(everywhere);
      expect(page.items).toHaveLength(5);
      expect(page).toEqual(await Repository.listItems(list));
    }
  }
});

test('items saved within a millisecond still list newest first', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1e12);
  await addTitles('one', 'two', 'three');
  expect(await titlesOf()).toEqual(['three', 'two', 'one']);
});

test('paging skips and repeats nothing, among equals and during changes', async () => {
  const entry = fc.record({
    title: fc.constantFrom('a', 'A', 'b'),
    createdAt: fc.constantFrom(1e12, 2e12),
  });
  const comparers = {
    new: (a, b) => b.createdAt - a.createdAt || a.index - b.index,
    old: (a, b) => a.createdAt - b.createdAt || a.index - b.index,
    title: (a, b) =>
      a.title.toLowerCase().localeCompare(b.title.toLowerCase()) ||
      a.index - b.index,
  };
  const scenario = fc.record({
    entries: fc.array(entry, {minLength: 1, maxLength: 12}),
    sort: fc.constantFrom('new', 'old', 'title'),
    search: fc.constantFrom('', 'example'),
    limit: fc.integer({min: 1, max: 4}),
    deletesAsItGoes: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({entries, deletesAsItGoes, ...list}) => {
      reinstall();
      await start();
      const added = await addMany(entries.length, index => ({
        ...entries[index],
        categoryId: ai,
      }));
      const saved = added.map((item, index) => ({...item, index}));

      const seen = [];
      let after = null;
      do {
        const {items, next} = await Repository.listItems({...list, after});
        expect(items.length).toBeGreaterThan(0);
        seen.push(...items.map(({id}) => id));
        after = next;
        if (deletesAsItGoes) {
          await Repository.deleteItem(seen.at(-1));
        }
      } while (after);
      expect(seen).toEqual(saved.sort(comparers[list.sort]).map(({id}) => id));
    }),
    {numRuns: 60},
  );
});

/** How SQLite would run the last statement of `action`. */
async function planOf(action) {
  device.beforeStep = jest.fn();
  await action();
  const [statement] = device.beforeStep.mock.lastCall;
  return query(`EXPLAIN QUERY PLAN ${statement}`)
    .map(({detail}) => detail)
    .join('\n');
}

test.each(['new', 'old', 'title'])(
  'a later page sorted by "%s" starts from its place in an index',
  async sort => {
    await addTitles('one', 'none');
    const list = {sort, type: 'image', categoryId: ai, limit: 1};
    const {next} = await Repository.listItems(list);
    const plan = await planOf(() =>
      Repository.listItems({...list, after: next}),
    );
    expect(plan).toMatch(/SEARCH Item USING COVERING INDEX/);
    expect(plan).not.toMatch(/SCAN (Item|ImageAsset|LinkData)/);
  },
);

test('more than a page of matches is ordered without reading their rows', async () => {
  await addMany(60, index => ({title: `Item ${index}`, categoryId: ai}));
  expect(await planOf(() => Repository.findItems({search: 'item'}))).toContain(
    'SCAN Item USING COVERING INDEX Item_createdAt',
  );
});

test('matches are counted from one index, with nothing sorted', async () => {
  const plan = await planOf(() => Repository.countItems({search: 'one two'}));
  expect(plan).toContain('SCAN Item USING COVERING INDEX Item_searchText');
  expect(plan).not.toContain('TEMP B-TREE');
});
