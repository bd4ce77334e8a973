import fc from 'fast-check';
import {device, query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {addImage, addLink, addPath, titlesOf} from './support';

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

const found = search => titlesOf({search, sort: 'old'});

test('search ignores case and composition in every script', async () => {
  await addTitles('Текст', 'Ägypten', 'Cafe\u0301', '東京');
  expect(await found('тЕкСт')).toEqual(['Текст']);
  expect(await found('ägy')).toEqual(['Ägypten']);
  expect(await found('A\u0308GY')).toEqual(['Ägypten']);
  expect(await found('café ')).toEqual(['Cafe\u0301']);
  expect(await found('京')).toEqual(['東京']);
});

test('wildcards, backslashes and quotes are plain text', async () => {
  const others = [...'\\\'"*?[]^'].map(sign => `x${sign}y`);
  await addTitles('50% off', '500 off', 'a_b', ...others);
  expect(await found('%')).toEqual(['50% off']);
  expect(await found('_')).toEqual(['a_b']);
  for (const title of others) {
    expect(await found(title[1])).toEqual([title]);
  }
  expect(await found('[a-z]')).toEqual([]);
});

test('search reads title, note and domain, one at a time', async () => {
  const fields = {title: 'alpha', note: 'beta\ngamma'};
  await addLink(ai, {...fields, url: 'https://www.bücher.example/path'});
  for (const search of ['lph', 'beta gamma', 'BÜCHER']) {
    expect(await found(search)).toEqual(['alpha']);
  }
  for (const joint of ['', ' ', '\n']) {
    expect(await found(`alpha${joint}bücher`)).toEqual([]);
    expect(await found(`example${joint}beta`)).toEqual([]);
  }
  expect(await found('path')).toEqual([]);
});

test('a search longer than any note finds nothing', async () => {
  await addTitles('Anything');
  expect(await found('я'.repeat(30000))).toEqual([]);
});

test('search follows an edit', async () => {
  const {id} = await addLink(ai, {note: 'before'});
  await addLink(ai, {id, note: 'after'});
  expect(await found('before')).toEqual([]);
  expect(await found('after')).toEqual(['Link']);
});

test('a category includes its descendants, and filters combine', async () => {
  const [elsewhere] = await addPath('Elsewhere');
  await addImage(research, {title: 'one'});
  await addLink(ai, {title: 'two'});
  await addLink(elsewhere, {title: 'three'});
  const inResearch = filters => titlesOf({categoryId: research, ...filters});
  expect(await inResearch()).toEqual(['two', 'one']);
  expect(await inResearch({type: 'link'})).toEqual(['two']);
  expect(await inResearch({type: 'link', search: 'e'})).toEqual(['two']);
  expect(await inResearch({type: 'image', search: 'w'})).toEqual([]);
  expect(await titlesOf({categoryId: ai})).toEqual(['two']);
});

test('title order ignores case and accents', async () => {
  await addTitles('Яма', 'zebra', 'арка', 'Banana', 'Ägypten', 'apple');
  expect((await titlesOf({sort: 'title'})).join(' ')).toBe(
    'Ägypten apple Banana zebra арка Яма',
  );
});

test('paging skips and repeats nothing, among equals and during changes', async () => {
  const clock = jest.spyOn(Date, 'now');
  const entry = fc.record({
    title: fc.constantFrom('a', 'A', 'b'),
    createdAt: fc.constantFrom(1e12, 2e12),
  });
  const comparers = {
    new: (a, b) => b.createdAt - a.createdAt || b.index - a.index,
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
      const saved = [];
      for (const {title, createdAt} of entries) {
        clock.mockReturnValue(createdAt);
        saved.push({...(await addLink(ai, {title})), index: saved.length});
      }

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

test.each(['new', 'old', 'title'])(
  'the filters of a list sorted by "%s" are answered from an index',
  async sort => {
    await addTitles('one', 'none');
    for (const search of ['', 'one']) {
      const list = {sort, search, type: 'image', categoryId: ai, limit: 1};
      const {next} = await Repository.listItems(list);
      device.beforeStep = jest.fn();
      await Repository.listItems({...list, after: next});
      const [[statement]] = device.beforeStep.mock.calls;
      const plan = query(`EXPLAIN QUERY PLAN ${statement}`)
        .map(({detail}) => detail)
        .join('\n');
      expect(plan).toMatch(/SEARCH Item USING COVERING INDEX/);
      expect(plan).not.toMatch(/SCAN (Item|ImageAsset|LinkData)/);
    }
  },
);
