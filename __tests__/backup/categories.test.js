// Categories that are here keep their names and places.
import '../support/stores';
import {switching, tapRestore} from './sheets';
import Repository from '../../src/api/archive/Repository';
import {addLink, addPath} from '../storage/support';
import {
  backUp,
  backupAfter,
  everything,
  furnish,
  install,
  keepPhone,
  outline,
  restore,
  SETTINGS,
} from './support';

let saved, zip;
beforeEach(async () => {
  saved = await furnish();
  zip = await backUp({...SETTINGS, defaultCategoryId: saved.ai});
});

test('a later name or place is not taken, and new items go where the category is now', async () => {
  const later = await backupAfter(async () => {
    await Repository.renameCategory(saved.ai, 'ML');
    await Repository.moveCategory(saved.ai, null);
    await addLink(saved.ai, {title: 'New'});
  });
  expect((await tapRestore(later)).result).toBe('Added 1 item.');
  expect(outline()).toContain('Research/AI/New');
});

test('an empty category is listed, and comes only with its list', async () => {
  const later = await backupAfter(() => addPath('Plans', 'Soon'));
  const before = everything();
  const {lists} = await tapRestore(later, switching({absent: false}));
  expect([lists, everything()]).toEqual([
    {categories: ['Plans: Category', 'Soon: Category']},
    before,
  ]);
  expect((await tapRestore(later)).result).toBe('Added 2 categories.');
});

test('items go into categories of the same path, and the default points there', async () => {
  await install();
  await addPath('AI');
  const [, ai] = await addPath('RESEARCH', 'a i');
  expect(await restore(zip)).toMatchObject({
    categories: [],
    settings: {...SETTINGS, defaultCategoryId: ai},
  });
  expect(outline()).toContain('RESEARCH/a i/Link');
});

test('a category goes beside its parent when that is now on the last level', async () => {
  await Repository.deleteCategory(saved.ai);
  const [, second] = await addPath('One', 'Two');
  await Repository.moveCategory(saved.research, second);
  await restore(zip);
  expect(outline()).toContain('One/Two/AI/Link');
});

test('a category that was renamed, and a new one with its old name, stay two', async () => {
  const later = await backupAfter(async () => {
    await Repository.renameCategory(saved.research, 'Last year');
    await addLink(...(await addPath('Research')), {title: 'New'});
  });
  expect((await tapRestore(later)).lists.categories).toEqual([
    'Research (2): Category',
  ]);
  expect(outline()).toContain('Research (2)/New');
});

test('a category that was merged by name is still known after a rename, on any phone', async () => {
  const goBack = await keepPhone();
  await install();
  const [work] = await addPath('research');
  await restore(zip);
  await Repository.renameCategory(work, 'Work');
  await Repository.deleteItem(saved.photo.id);
  await addLink(work, {title: 'New'});
  const merged = await backUp();
  await install();
  await restore(merged);
  await restore(zip);
  expect(outline()).toContain('Work/../Photo');

  await goBack();
  await restore(merged);
  expect(outline()).toContain('Research/New');
});
