import {query} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {flattenTree} from '../../src/utils/category_tree';
import {addImage, addPath, storedFiles, titlesOf} from './support';

let a, b, c;
beforeEach(async () => {
  await Repository.open();
  [a, b, c] = await addPath('A', 'B', 'C');
  await addImage(a, {title: 'in A'});
  await addImage(b, {title: 'in B'});
  await addImage(c, {title: 'in C'});
});

const outline = async () =>
  flattenTree(await Repository.listCategories()).map(
    ({name, depth, count}) => `${'-'.repeat(depth)}${name} ${count}`,
  );

test('deleting everything leaves no row and no file', async () => {
  await Repository.deleteCategory(a);
  for (const table of ['Category', 'Item', 'ImageAsset']) {
    expect(query(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(storedFiles()).toEqual([]);
});

test('moving contents to the parent leaves all three images reachable', async () => {
  await Repository.dissolveCategory(b);
  expect(await outline()).toEqual(['A 3', '-C 1']);
  expect(await titlesOf({categoryId: a})).toEqual(['in C', 'in B', 'in A']);
  expect(storedFiles()).toHaveLength(6);
});

test('a dissolved root must be told where its own items go', async () => {
  for (const itemsTo of [undefined, a]) {
    await expect(Repository.dissolveCategory(a, {itemsTo})).rejects.toThrow(
      'Choose where its items should go',
    );
  }
  await Repository.dissolveCategory(a, {itemsTo: c});
  expect(await outline()).toEqual(['B 3', '-C 2']);
});

test('promoted categories go last, numbered where a name clashes', async () => {
  await Repository.createCategory({name: 'c', parentId: a});
  await Repository.createCategory({name: 'B', parentId: b});
  await Repository.dissolveCategory(b);
  expect(await outline()).toEqual(['A 3', '-c 0', '-C (2) 1', '-B 0']);
});

test('a move takes descendants and items along', async () => {
  await Repository.moveCategory(b, null);
  expect(await outline()).toEqual(['A 1', 'B 2', '-C 1']);
});

test('a rename may change only the case', async () => {
  await Repository.renameCategory(b, ' b ');
  expect(await outline()).toEqual(['A 3', '-b 2', '--C 1']);
});

test.each([
  ['3 levels', () => Repository.createCategory({name: 'D', parentId: c})],
  ['already', () => Repository.createCategory({name: 'a'})],
  ['no longer', () => Repository.createCategory({name: 'D', parentId: 'gone'})],
  ['Enter a name', () => Repository.renameCategory(a, '')],
  ['own sub-category', () => Repository.moveCategory(a, c)],
])('the refusal "%s" is about the name field', async (words, action) => {
  await expect(action()).rejects.toMatchObject({
    kind: 'invalid',
    field: 'name',
    message: expect.stringContaining(words),
  });
  expect(await outline()).toEqual(['A 3', '-B 2', '--C 1']);
});

test('the database itself refuses an orphan and twin roots', () => {
  expect(() => query("UPDATE Item SET categoryId = 'gone'")).toThrow('FOREIGN');
  expect(() =>
    query("UPDATE Category SET parentId = NULL, nameKey = 'twin'"),
  ).toThrow('UNIQUE');
});
