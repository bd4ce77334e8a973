import {shownTitles} from '../support/stores';
import Preferences from '../../src/api/Preferences';
import Repository from '../../src/api/archive/Repository';
import Archive from '../../src/stores/Archive';
import Categories from '../../src/stores/Categories';
import Organiser from '../../src/stores/Organiser';
import Settings from '../../src/stores/Settings';
import {addLink, addPath} from '../storage/support';

let a, b, c;

beforeEach(async () => {
  [a, b, c] = await addPath('A', 'B', 'C');
  await addLink(a, {title: 'In A'});
  await addLink(c, {title: 'In C'});
  await Archive.refresh();
});

test('deleting the category on show, or one above it, shows what is left above', async () => {
  await Archive.show({category_id: c});
  await Organiser.deleteEverything(b);
  expect(Archive.category_id).toBe(a);
  expect(shownTitles()).toEqual(['In A']);

  await Organiser.deleteEverything(a);
  expect(Archive.category_id).toBeNull();
  expect(Categories.has_items).toBe(false);
});

test('a promoted category stays on show, and stays the default', async () => {
  await Archive.show({category_id: c});
  await Settings.change({defaultCategoryId: c});
  await Organiser.dissolve(b);
  expect(Categories.fullName(Archive.category_id)).toBe('A > C');
  expect(Settings.defaultCategoryId).toBe(c);
});

test('deleting the default category clears the setting', async () => {
  await Settings.change({defaultCategoryId: c});
  await Organiser.deleteEverything(b);
  expect(Settings.defaultCategoryId).toBeNull();
  expect((await Preferences.load()).defaultCategoryId).toBeNull();
});

test('a deletion stands, and says so, when the default cannot be cleared', async () => {
  await Settings.change({defaultCategoryId: c});
  const failure = new Error('disk is full');
  jest.spyOn(Preferences, 'store').mockRejectedValueOnce(failure);
  expect(await Organiser.dissolve(c)).toBe(failure);
  expect(Categories.find(c)).toBeUndefined();
});

test('a new category is in the tree, also if the first read of it fails', async () => {
  jest
    .spyOn(Repository, 'listCategories')
    .mockRejectedValueOnce(new Error('I/O'));
  const {id} = await Organiser.create('D', a);
  expect(Categories.fullName(id)).toBe('A > D');
});

test('a path keeps its order, whatever the script of its names', async () => {
  await Organiser.rename(b, 'מאמרים');
  await Organiser.rename(c, '2024');
  expect(Categories.fullName(c)).toBe('A > \u200e\u2068מאמרים\u2069 > 2024');
});

test('a move takes its items out of the list and the counts', async () => {
  await Archive.show({category_id: a});
  await Organiser.move(b, null);
  expect(shownTitles()).toEqual(['In A']);
  expect(Categories.tree.map(({name, count}) => name + count)).toEqual([
    'A1',
    'B1',
    'C1',
  ]);
});
