import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import {
  addImage,
  addLink,
  addParts,
  addPath,
  storedFiles,
  titlesOf,
} from './support';

// More than a statement takes as separate values.
const GONE = Array.from({length: 40000}, (_, index) => `gone "${index}'`);

let a, b, page, link, inB, other;
beforeEach(async () => {
  await Repository.open();
  [a] = await addPath('A');
  [b] = await addPath('B');
  page = await addParts(a, 2);
  link = await addLink(a);
  inB = await addLink(b, {title: 'In B'});
  other = await addImage(a, {title: 'Other'});
});
afterEach(() => jest.restoreAllMocks());

test('a move counts and changes only the items that were elsewhere', async () => {
  expect(
    await Repository.moveItems([page.id, link.id, inB.id, ...GONE], b),
  ).toBe(2);
  expect(await titlesOf({categoryId: b})).toEqual(['In B', 'Link', 'Page']);
  expect(await Repository.listCategories()).toMatchObject([
    {ownCount: 1},
    {ownCount: 3},
  ]);
  expect(await Repository.getItem(inB.id)).toEqual(inB);
  expect(await Repository.listRecentCategoryIds(1)).toEqual([a]);
});

test('a move to a category that has gone is refused', async () => {
  await expect(Repository.moveItems([link.id], 'gone')).rejects.toThrow(
    'no longer exists',
  );
});

test('a delete counts the items that went, and removes only their files', async () => {
  expect(await Repository.deleteItems([page.id, link.id, ...GONE])).toBe(2);
  expect(await titlesOf()).toEqual(['Other', 'In B']);
  expect(storedFiles()).toEqual(pathsOf(other.image).sort());
});

test('every change makes a record newer, even if the clock went back, and moving an item does not', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5);
  const [{updatedAt}] = await Repository.listCategories();
  await Repository.renameCategory(a, 'A ');
  await Repository.renameCategory(a, 'C');
  await Repository.saveItem({
    id: link.id,
    title: 'Link ',
    url: 'EXAMPLE.org/page',
  });
  await Repository.saveItem({id: link.id, note: 'Changed'});
  await Repository.moveItems([link.id], b);
  await Repository.saveItem({id: link.id, categoryId: a});
  await Repository.saveItem({id: link.id, categoryId: b});
  await Repository.dissolveCategory(b, {itemsTo: a});
  expect((await Repository.getItem(link.id)).updatedAt).toBe(
    link.updatedAt + 1,
  );
  expect(await Repository.listCategories()).toMatchObject([
    {updatedAt: updatedAt + 1},
  ]);
  expect(await Repository.saveItem({id: page.id})).toEqual(page);
});
