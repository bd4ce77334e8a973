import {holdNext, shownTitles} from '../support/stores';
import fc from 'fast-check';
import {isObservable} from 'mobx';
import {Linking} from 'react-native';
import Repository from '../../src/api/archive/Repository';
import Archive, {SEARCH_DELAY_MS} from '../../src/stores/Archive';
import Categories from '../../src/stores/Categories';
import {PAGE_SIZE} from '../../src/stores/models/Listing';
import {Problem} from '../../src/utils/problem';
import {addImage, addLink, addPath} from '../storage/support';

let research;
let ai;

beforeEach(async () => {
  [research, ai] = await addPath('Research', 'AI');
});

async function addLinks(count) {
  for (let number = 0; number < count; number++) {
    await addLink(ai, {title: `Item ${String(number).padStart(3, '0')}`});
  }
  await Archive.refresh();
}

describe('searching', () => {
  beforeEach(async () => {
    await addLink(ai, {title: 'Apple'});
    await addLink(ai, {title: 'Banana'});
  });

  test('waits for a pause in the typing', () => {
    jest.useFakeTimers();
    const listItems = jest.spyOn(Repository, 'listItems');
    Archive.typeSearch('a');
    jest.advanceTimersByTime(SEARCH_DELAY_MS - 1);
    Archive.typeSearch('ap');
    jest.advanceTimersByTime(SEARCH_DELAY_MS - 1);
    expect(listItems).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(listItems.mock.calls).toMatchObject([[{search: 'ap'}]]);
  });

  test('a slow earlier search never replaces a later one', async () => {
    const release = holdNext('listItems');
    const slow = Archive.show({search: 'apple'});
    await Archive.show({search: 'banana'});
    release();
    await slow;
    expect(shownTitles()).toEqual(['Banana']);
  });

  test('the last filters win, in whatever order the answers come', () =>
    fc.assert(
      fc.asyncProperty(
        fc.scheduler(),
        fc.array(fc.constantFrom('apple', 'banana', 'zzz', ''), {minLength: 1}),
        async (scheduler, searches) => {
          jest.restoreAllMocks();
          const {listItems} = Repository;
          jest
            .spyOn(Repository, 'listItems')
            .mockImplementation(scheduler.scheduleFunction(listItems));
          await scheduler.waitFor(
            Promise.all(searches.map(search => Archive.show({search}))),
          );
          const {items} = await listItems({search: searches.at(-1)});
          expect(Archive.rows).toEqual(items);
        },
      ),
      {numRuns: 30},
    ));

  test('a failed read is shown, and trying again recovers', async () => {
    jest
      .spyOn(Repository, 'listItems')
      .mockRejectedValueOnce(new Problem('storage', 'The disk did not answer'));
    await Archive.show({search: 'apple'});
    expect(Archive.problem).toBe('The disk did not answer');

    await Archive.refresh();
    expect(Archive.problem).toBeNull();
    expect(shownTitles()).toEqual(['Apple']);
  });
});

describe('paging', () => {
  beforeEach(() => addLinks(2 * PAGE_SIZE + 5));

  test('holds only the pages asked for, as plain data', async () => {
    expect(Archive.rows).toHaveLength(PAGE_SIZE);
    await Promise.all([Archive.readNextPage(), Archive.readNextPage()]);
    expect(Archive.rows).toHaveLength(2 * PAGE_SIZE);

    await Archive.readNextPage();
    await Archive.readNextPage();
    expect(new Set(shownTitles()).size).toBe(2 * PAGE_SIZE + 5);
    expect(Archive.rows).toHaveLength(2 * PAGE_SIZE + 5);
    expect(isObservable(Archive.rows)).toBe(false);
    expect(isObservable(Archive.rows[0])).toBe(false);
  });

  test('a page that arrives after the filters changed is dropped', async () => {
    const release = holdNext('listItems');
    const late = Archive.readNextPage();
    await Archive.show({search: 'Item 007'});
    release();
    await late;
    expect(shownTitles()).toEqual(['Item 007']);
  });

  test('deleting an item keeps the rest of what is on show', async () => {
    await Archive.readNextPage();
    const {key, rows} = Archive.listing;
    await Archive.deleteItem(rows[70].id);
    expect(Archive.listing.key).toBe(key);
    expect(Archive.rows).toEqual(rows.toSpliced(70, 1));
    expect(Categories.find(research).count).toBe(2 * PAGE_SIZE + 4);
  });

  test.each([
    ['new', 'Zebra', undefined],
    ['old', 'Zebra', undefined],
    ['title', 'Zebra', undefined],
    ['title', 'Item 029b', 30],
  ])(
    'sorted by %s, the list opens at a new “%s”',
    async (sort, title, index) => {
      await Archive.sortBy(sort);
      await Archive.reveal(await addLink(ai, {title}));
      expect(Archive.listing.opening_index).toBe(index);
      expect(shownTitles()[index ?? 0]).toBe(title);
      expect(Archive.rows.length).toBeLessThanOrEqual(PAGE_SIZE + 1);
    },
  );

  test('a saved item leaves the top once its own page is read', async () => {
    await Archive.sortBy('old');
    await Archive.reveal(await addLink(ai, {title: 'Newest'}));
    await Archive.readNextPage();
    await Archive.readNextPage();
    expect(shownTitles().indexOf('Newest')).toBe(2 * PAGE_SIZE + 5);
  });
});

test('a save clears the filters that would hide the item, and no others', async () => {
  const [other] = await addPath('Other');
  await Archive.show({category_id: other, type: 'link', search: 'ÄGY'});
  await Archive.reveal(await addLink(ai, {note: 'ägypten'}));
  expect(Archive.query).toMatchObject({
    categoryId: ai,
    type: 'link',
    search: 'ÄGY',
  });

  await Archive.reveal(await addImage(ai));
  expect(Archive.query).toMatchObject({type: null, search: ''});
  expect(shownTitles()).toEqual(['Image', 'Link']);
});

test('a save keeps a search that finds the item across a line break', async () => {
  await Archive.show({search: 'red fox'});
  await Archive.reveal(await addLink(ai, {note: 'red\nfox'}));
  expect(Archive.search).toBe('red fox');
  expect(shownTitles()).toEqual(['Link']);
});

test('a link counts as opened only once the browser took it', async () => {
  const link = await addLink(ai);
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(Archive.openLink(link)).rejects.toThrow('No app on this device');
  expect((await Archive.findItem(link.id)).lastOpenedAt).toBeNull();

  Linking.openURL.mockResolvedValueOnce(true);
  await Archive.openLink(link);
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.org/page');
  expect((await Archive.findItem(link.id)).lastOpenedAt).toBeGreaterThan(0);
});
