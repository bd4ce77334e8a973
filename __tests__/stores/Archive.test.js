import {holdNext, shownTitles} from '../support/stores';
import fc from 'fast-check';
import {isObservable} from 'mobx';
import Repository from '../../src/api/archive/Repository';
import Archive, {SEARCH_DELAY_MS} from '../../src/stores/Archive';
import Categories from '../../src/stores/Categories';
import {PAGE_SIZE} from '../../src/stores/models/Listing';
import {Problem} from '../../src/utils/problem';
import {addImage, addLink, addMany, addPath} from '../storage/support';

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

const FAILURE = 'The disk did not answer';

const failNext = method =>
  jest
    .spyOn(Repository, method)
    .mockRejectedValueOnce(new Problem('storage', FAILURE));

/** Saves an item as Details does. */
const change = async (item, values) =>
  Archive.itemChanged(
    await Repository.saveItem({
      ...item,
      url: item.link?.url,
      image: undefined,
      ...values,
    }),
  );

describe('searching', () => {
  beforeEach(async () => {
    await addLink(ai, {title: 'Apple'});
    await addLink(ai, {title: 'Banana'});
  });

  test('waits for a pause in the typing', () => {
    jest.useFakeTimers();
    const findItems = jest.spyOn(Repository, 'findItems');
    Archive.typeSearch('a');
    jest.advanceTimersByTime(SEARCH_DELAY_MS - 1);
    Archive.typeSearch('ap');
    jest.advanceTimersByTime(SEARCH_DELAY_MS - 1);
    expect(findItems).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(findItems.mock.calls).toMatchObject([[{search: 'ap'}]]);
  });

  test('a space around the words reads nothing again', async () => {
    await Archive.show({search: 'apple'});
    jest.useFakeTimers();
    const findItems = jest.spyOn(Repository, 'findItems');
    Archive.typeSearch('apple p');
    Archive.typeSearch('apple ');
    jest.advanceTimersByTime(SEARCH_DELAY_MS);
    expect(findItems).not.toHaveBeenCalled();
  });

  test.each([120, 1100])(
    'every page of %i matches follows the search',
    async count => {
      const all = await addMany(2 * count, index => ({
        title: `${index % 2 ? 'Plum' : 'Pear'} ${index}`,
        categoryId: ai,
      }));
      await Archive.show({search: 'plum'});
      await Archive.readNextPage();
      const plums = all.filter((_, index) => index % 2).reverse();
      expect(shownTitles()).toEqual(
        plums.slice(0, 2 * PAGE_SIZE).map(({title}) => title),
      );
    },
  );

  test('a slow earlier search never replaces a later one', async () => {
    const release = holdNext('findItems');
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
          for (const read of ['listItems', 'findItems']) {
            const late = scheduler.scheduleFunction(Repository[read]);
            jest.spyOn(Repository, read).mockImplementation(late);
          }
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
    failNext('findItems');
    await Archive.show({search: 'apple'});
    expect(Archive.problem).toBe(FAILURE);

    await Archive.refresh();
    expect(Archive.problem).toBeNull();
    expect(shownTitles()).toEqual(['Apple']);
  });
});

describe('paging', () => {
  beforeEach(() => addLinks(2 * PAGE_SIZE + 5));

  test('holds only the pages asked for, as plain data', async () => {
    expect(Archive.rows).toHaveLength(PAGE_SIZE);
    const listItems = jest.spyOn(Repository, 'listItems');
    await Promise.all([Archive.readNextPage(), Archive.readNextPage()]);
    expect(listItems).toHaveBeenCalledTimes(1);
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

  test('a page that fails is reported, and trying again keeps the place', async () => {
    await Archive.readNextPage();
    const {key, rows} = Archive.listing;
    failNext('listItems');
    await Archive.readNextPage();
    expect(Archive.problem).toBe(FAILURE);

    await Archive.refresh();
    expect(Archive.listing).toMatchObject({key, rows, problem: null});
  });

  test('deleting or renaming an item reads no other row again', async () => {
    await Archive.readNextPage();
    const {key, rows} = Archive.listing;
    const listItems = jest.spyOn(Repository, 'listItems');
    await change(rows[70], {title: 'Renamed'});
    expect(shownTitles()[70]).toBe('Renamed');
    await Archive.deleteItem(rows[70].id);
    expect(listItems).not.toHaveBeenCalled();
    expect(Archive.listing.key).toBe(key);
    expect(Archive.rows).toEqual(rows.toSpliced(70, 1));
    expect(Categories.find(research).count).toBe(2 * PAGE_SIZE + 4);
  });

  test.each([
    ['new', 'Zebra', 0],
    ['old', 'Zebra', 0],
    ['title', 'Zebra', 0],
    ['title', 'Item 029b', 30],
  ])(
    'sorted by %s, the list opens at a new “%s”',
    async (sort, title, index) => {
      await Archive.sortBy(sort);
      await Archive.reveal(await addLink(ai, {title}));
      expect(Archive.listing.takeSeenIndex()).toBe(index);
      expect(shownTitles()[index]).toBe(title);
      expect(Archive.rows.length).toBeLessThanOrEqual(PAGE_SIZE + 1);
    },
  );

  test('a row renamed out of order stays, until its new place is read', async () => {
    await Archive.sortBy('title');
    await change(Archive.rows[3], {title: 'Item 070b'});
    expect(Archive.rows[3]).toMatchObject({
      title: 'Item 070b',
      displacement: 'renamed',
    });

    await Archive.readNextPage();
    expect(shownTitles()).toEqual(shownTitles().toSorted());
    expect(Archive.rows.filter(row => row.displacement)).toEqual([]);
  });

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

test('a save is shown even if the categories cannot be read, once they can', async () => {
  failNext('listCategories');
  await Archive.reveal(await addLink(ai));
  expect(Archive.problem).toBe(FAILURE);

  await Archive.refresh();
  expect(Archive.problem).toBeNull();
  expect(shownTitles()).toEqual(['Link']);
});

describe('with items in several categories', () => {
  let home;
  let curry;

  const counts = () => [research, ai, home].map(Archive.listing.countIn);

  beforeEach(async () => {
    [home] = await addPath('Home');
    await addImage(research, {title: 'Chart', note: 'lime green'});
    await addLink(ai, {title: 'Paper'});
    await addImage(ai, {title: 'Table'});
    curry = await addLink(home, {title: 'Curry', note: 'needs kaffir lime'});
    await Archive.refresh();
  });

  test('a category’s count is the number of rows that choosing it shows', async () => {
    for (const type of [null, 'image', 'link']) {
      for (const search of ['', 'lime', 'a', 'zzz']) {
        await Archive.show({category_id: home, type, search});
        const promised = counts();
        const shown = [];
        for (const category_id of [research, ai, home]) {
          await Archive.show({category_id});
          shown.push(Archive.rows.length);
        }
        expect(promised).toEqual(shown);
      }
    }
  });

  test('screens that show an item hear of a change and of a delete', async () => {
    const {revision} = Archive;
    await change(curry, {title: 'Stew'});
    await Archive.deleteItem(curry.id);
    expect(Archive.revision).toBe(revision + 2);
  });

  test('the list goes to the image last seen once, and not on every return', () => {
    Archive.noteSeen(Archive.rows[1].id);
    Archive.noteSeen(Archive.rows[3].id);
    expect(Archive.listing.takeSeenIndex()).toBe(3);
    expect(Archive.listing.takeSeenIndex()).toBe(-1);
  });

  test('counts follow a change and a delete', async () => {
    await Archive.show({search: 'lime'});
    await change(curry, {categoryId: ai});
    expect(counts()).toEqual([2, 1, 0]);
    await Archive.deleteItem(curry.id);
    expect(counts()).toEqual([1, 0, 0]);
  });

  test.each([
    [{search: 'lime'}, 0],
    [{search: 'lime', type: 'link'}, 1],
    [{search: 'lime', in: () => research}, 1],
    [{search: 'lime', in: () => ai}, 2],
    [{search: 'lime', type: 'link', in: () => research}, 2],
    [{type: 'link', in: () => research}, 0],
  ])('the filters %j hide %d matches', async ({in: category, ...rest}, n) => {
    await Archive.show({...rest, category_id: category?.() ?? null});
    expect(Archive.listing.hidden_count).toBe(n);
  });

  test('searching everywhere keeps the words', async () => {
    await Archive.show({category_id: ai, type: 'image', search: 'kaffir'});
    await Archive.searchEverywhere();
    expect(Archive.search).toBe('kaffir');
    expect(shownTitles()).toEqual(['Curry']);
  });

  test('an item that leaves the filters goes, with a line that says why', async () => {
    await Archive.show({category_id: home, search: 'kaffir'});
    const outcomeOf = async values => {
      await change(curry, values);
      return [shownTitles(), Archive.announcement?.text];
    };
    expect(await outcomeOf({note: ''})).toEqual([
      [],
      'The search no longer finds “Curry”',
    ]);
    expect(await outcomeOf({})).toEqual([['Curry'], undefined]);
    expect(await outcomeOf({categoryId: ai})).toEqual([
      [],
      'Moved to Research > AI',
    ]);
  });

  test('after a restore, no filter hides what came', async () => {
    await Archive.show({category_id: home, type: 'link', search: 'lime'});
    const [restored] = await addPath('Restored');
    await addImage(restored);
    await Archive.showAll();
    expect(Archive.rows).toHaveLength(5);
    expect(Archive.listing.countIn(restored)).toBe(1);
  });

  test('a move within the category on show is no departure', async () => {
    await Archive.showCategory(research);
    await change(Archive.rows[0], {categoryId: research});
    await change(Archive.rows[2], {categoryId: ai});
    expect(Archive.rows).toHaveLength(3);
  });

  test('an item that is moved into the category on show appears', async () => {
    await Archive.showCategory(ai);
    await change(curry, {categoryId: ai});
    expect(shownTitles()).toEqual(['Curry', 'Table', 'Paper']);
  });

  test('a refresh keeps the scroll position only for the same filters', async () => {
    const {key} = Archive.listing;
    await Archive.refresh();
    expect(Archive.listing.key).toBe(key);

    Archive.typeSearch('lime');
    await Archive.refresh();
    expect(Archive.listing.key).not.toBe(key);
  });
});

describe('an image’s neighbours', () => {
  let first;

  const around = async ({id}) => {
    const {previous, next} = await Archive.findNeighbours(id);
    return [previous?.title, next?.title];
  };

  beforeEach(async () => {
    first = await addImage(ai, {title: 'A'});
    await addLinks(2 * PAGE_SIZE);
    await addImage(research, {title: 'Y'});
    await addImage(ai, {title: 'Z'});
    await Archive.sortBy('old');
  });

  test('are images, in the list’s order, however many pages away', async () => {
    expect(await around(first)).toEqual([undefined, 'Y']);
    expect(await around(Archive.rows.at(-2))).toEqual(['A', 'Z']);
    expect(await around(Archive.rows.at(-1))).toEqual(['Y', undefined]);
  });

  test('follow the filters, and pass over a row that has left them', async () => {
    await Archive.show({category_id: ai});
    expect(await around(first)).toEqual([undefined, 'Z']);
    await change(Archive.rows.at(-1), {categoryId: research});
    expect(await around(first)).toEqual([undefined, undefined]);
  });

  test('are still known for the image that has just left the list', async () => {
    await around(first);
    const middle = Archive.rows.at(-2);
    await Archive.deleteItem(middle.id);
    expect(await around(middle)).toEqual(['A', 'Z']);
  });

  test('are none for an item that is not listed, or past a failed read', async () => {
    expect(await around({id: 'gone'})).toEqual([undefined, undefined]);
    expect(Archive.rows).toHaveLength(PAGE_SIZE);
    failNext('listItems');
    expect(await around(first)).toEqual([undefined, undefined]);
  });
});
