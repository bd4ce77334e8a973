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

  await Selection.toggleAll();
  await Selection.moveTo(admin);
  expect(Archive.announcement.text).toBe('Already in Work > Admin');
});

test('deleting removes the files too', async () => {
  Selection.toggle(Archive.rows[0]);
  await Selection.delete();
  expect(storedFiles()).toEqual([]);
});

test('nothing stays selected that the list no longer shows', async () => {
  Archive.rows.slice(0, 2).forEach(Selection.toggle);
  await Archive.deleteItem(Archive.rows[0].id);
  expect([...Selection.ids]).toEqual([Archive.rows[0].id]);

  await Archive.show({search: 'pear'});
  expect(Selection.ids.size).toBe(0);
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
