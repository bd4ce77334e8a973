import {holdNext, shownTitles} from '../support/stores';
import Repository from '../../src/api/archive/Repository';
import Archive from '../../src/stores/Archive';
import Categories from '../../src/stores/Categories';
import Selection from '../../src/stores/Selection';
import {
  addImage,
  addMany,
  addPath,
  storedFiles,
  titlesOf,
} from '../storage/support';

let inbox, work, admin;

beforeEach(async () => {
  [inbox] = await addPath('Inbox');
  [work, admin] = await addPath('Work', 'Admin');
  await addMany(240, index => ({
    title: `${index % 2 ? 'Plum' : 'Pear'} ${index}`,
    categoryId: [inbox, work, admin][index % 3],
  }));
  await addImage(work, {title: 'Plum tree'});
  await Archive.refresh();
  Archive.setSelecting(true);
});

test('all means what the category, the type and the search show, on every page', async () => {
  await Archive.show({category_id: work, type: 'link', search: 'plum'});
  await Selection.toggleAll();
  expect([Selection.ids.size, Selection.has_all]).toEqual([80, true]);

  await Selection.delete();
  expect(Archive).toMatchObject({
    is_selecting: false,
    announcement: {text: 'Deleted 80 items'},
  });
  expect(shownTitles()).toEqual([]);
  expect(await titlesOf({categoryId: work, search: 'plum'})).toEqual([
    'Plum tree',
  ]);
  expect(Categories.countIn(null)).toBe(161);
});

test('with all selected, the same button selects none', async () => {
  await Selection.toggleAll();
  expect(Selection.ids.size).toBe(241);
  await Selection.toggleAll();
  expect(Selection.ids.size).toBe(0);
});

test('a move keeps the list’s place, and counts only what moved', async () => {
  await Archive.showCategory(work);
  const {key} = Archive.listing;
  await Selection.toggleAll();
  await Selection.moveTo(admin);
  expect(Archive.announcement.text).toBe('Moved 81 items to Work > Admin');
  expect(Archive.listing.key).toBe(key);
  expect(Archive.rows.filter(row => row.categoryId !== admin)).toEqual([]);

  Archive.setSelecting(true);
  await Selection.toggleAll();
  await Selection.moveTo(admin);
  expect(Archive.announcement.text).toBe('Already in Work > Admin');
});

test('deleting removes the files too', async () => {
  Selection.toggle(Archive.rows[0]);
  await Selection.delete();
  expect(storedFiles()).toEqual([]);
});

// The fakes never wait for the disk, so one turn of the event loop drains them.
async function counts() {
  await new Promise(resolve => setTimeout(resolve));
  return [Selection.ids.size, Selection.hidden_ids.length];
}

const tick = (...titles) =>
  Archive.rows
    .filter(row => titles.includes(row.title))
    .forEach(Selection.toggle);

test.each([
  ['a search', 1, () => Archive.show({search: 'pear'})],
  ['a type', 1, () => Archive.show({type: 'image'})],
  ['a category', 2, () => Archive.showCategory(inbox)],
  ['another order', 0, () => Archive.sortBy('old')],
  ['a refresh', 0, () => Archive.refresh()],
  ['a restore', 0, () => Archive.showAll()],
  ['a save', 2, async () => Archive.reveal(await addImage(inbox))],
])(
  'a selection outlasts %s, which hides %d of it',
  async (_, hidden, change) => {
    tick('Plum tree', 'Pear 238');
    await change();
    expect(await counts()).toEqual([2, hidden]);
    await Selection.delete();
    expect(Archive.announcement.text).toBe('Deleted 2 items');
    expect(await titlesOf({search: '238'})).toEqual([]);
    expect(await counts()).toEqual([0, 0]);
  },
);

test('Select all adds to what other filters chose', async () => {
  tick('Plum tree');
  await Archive.show({search: '"pear 238"'});
  expect([await counts(), Selection.has_all]).toEqual([[1, 1], false]);
  await Selection.toggleAll();
  expect([await counts(), Selection.has_all]).toEqual([[2, 1], true]);
  await Archive.show({search: ''});
  expect([await counts(), Selection.has_all]).toEqual([[2, 0], false]);
});

test('an item that is deleted meanwhile leaves the selection, in sight or not', async () => {
  tick('Plum tree', 'Pear 238', 'Pear 234');
  await Archive.deleteItem(Archive.rows[0].id);
  expect(await counts()).toEqual([2, 0]);

  await Archive.showCategory(inbox);
  await Repository.deleteCategory(work);
  await Archive.refresh();
  expect(await counts()).toEqual([1, 0]);
});

test.each([
  ['other filters', () => Archive.show({search: 'pear'})],
  ['Cancel', () => Archive.setSelecting(false)],
])('a slow Select all selects nothing after %s', async (_, interrupt) => {
  const release = holdNext('listItemIds');
  const slow = Selection.toggleAll();
  await interrupt();
  release();
  await slow;
  if (!Archive.is_selecting) {
    Archive.setSelecting(true);
  }
  expect(Selection.ids.size).toBe(0);
});

test('a move that fails keeps the selection, to be tried again', async () => {
  const [gone] = await addPath('Gone');
  await Repository.deleteCategory(gone);
  Selection.toggle(Archive.rows[0]);
  await expect(Selection.moveTo(gone)).rejects.toThrow('no longer exists');
  expect([Archive.is_selecting, Selection.ids.size]).toEqual([true, 1]);
});
