import fs from 'node:fs';
import fc from 'fast-check';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {nameKey} from '../../src/utils/text';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
  namedFiles,
  readStored,
  storedFiles,
} from '../storage/support';
import {
  backUp,
  edited,
  everything,
  furnish,
  install,
  restore,
  SETTINGS,
} from './support';

/** Each item as "Root/Child/Title". */
function outline() {
  const {categories, items} = everything();
  const pathOf = id => {
    const {parentId, name} = categories.find(each => each.id === id);
    return parentId ? `${pathOf(parentId)}/${name}` : name;
  };
  return items.map(item => `${pathOf(item.categoryId)}/${item.title}`).sort();
}

describe('a restore', () => {
  let saved, zip;
  beforeEach(async () => {
    await install();
    saved = await furnish();
    zip = await backUp({...SETTINGS, defaultCategoryId: saved.ai});
  });

  test('brings back what was deleted, and leaves what was changed', async () => {
    const {research, chart, link} = saved;
    await Repository.renameCategory(research, 'Work');
    await Repository.deleteItem(link.id);
    const {image} = await Repository.saveItem({
      id: chart.id,
      title: 'Edited',
      image: imageOf(9),
    });
    expect(await restore(zip)).toMatchObject({
      itemCount: 1,
      categoryCount: 0,
      presentCount: 2,
      settings: null,
    });
    expect(outline()).toEqual([
      'Work/../Photo',
      'Work/AI/Edited',
      'Work/AI/Link',
    ]);
    expect(readStored(image.filePath)).toEqual(imageOf(9).bytes);
    expect(storedFiles()).toEqual(namedFiles());
  });

  test('files into categories of the same path, and points the default there', async () => {
    await install();
    await addPath('AI');
    const [, ai] = await addPath('RESEARCH', 'a i');
    expect(await restore(zip)).toMatchObject({
      categoryCount: 0,
      settings: {...SETTINGS, defaultCategoryId: ai},
    });
    expect(outline()).toContain('RESEARCH/a i/Link');
  });

  test('gives a category’s items to its parent when that is now on the last level', async () => {
    await Repository.deleteCategory(saved.ai);
    const [, second] = await addPath('One', 'Two');
    await Repository.moveCategory(saved.research, second);
    expect(await restore(zip)).toMatchObject({itemCount: 2, categoryCount: 0});
    expect(outline()).toContain('One/Two/Research/Link');
  });

  test('never writes over a file that is here, even one that has gone missing', async () => {
    const {filePath, thumbPath} = saved.chart.image;
    fs.rmSync(archivePath(thumbPath));
    const twin = await edited(zip, ({items: [chart]}) => {
      chart.id = '00000000-0000-4000-8000-000000000000';
    });
    await restore(twin);
    const {image} = await Repository.getItem(
      '00000000-0000-4000-8000-000000000000',
    );
    expect(image.filePath).not.toBe(filePath);
    expect(image.thumbPath).not.toBe(thumbPath);
    expect(readStored(image.filePath)).toEqual(imageOf().bytes);
  });
});

const index = fc.nat(20);
// Few names, in spellings that clash, so that paths often meet.
const name = fc.constantFrom('A', 'a', 'B', 'É', 'e\u0301', 'Maße', 'Masse');
const text = fc.string({unit: 'binary', maxLength: 12});
const operation = fc.oneof(
  {weight: 5, arbitrary: fc.tuple(fc.constant('create'), index, name)},
  {weight: 2, arbitrary: fc.tuple(fc.constant('image'), index, text, index)},
  {weight: 2, arbitrary: fc.tuple(fc.constant('link'), index, text)},
  {weight: 2, arbitrary: fc.tuple(fc.constant('move'), index, index)},
  fc.tuple(fc.constant('rename'), index, name),
  fc.tuple(fc.constant('drop'), index),
  fc.tuple(fc.constant('retitle'), index, text),
);
const history = fc.array(operation, {maxLength: 16, size: 'max'});

async function live(operations) {
  for (const [kind, at, value, mark] of operations) {
    const {categories, items} = everything();
    const places = [...categories.sort((a, b) => a.name.localeCompare(b.name))];
    const place = number => places[number % (places.length + 1)]?.id ?? null;
    const fields = {title: `T${value}`, note: value};
    await {
      create: () =>
        Repository.createCategory({name: value, parentId: place(at)}),
      image: () => addImage(place(at), {...fields, image: imageOf(mark)}),
      link: () => addLink(place(at), fields),
      move: () => Repository.moveCategory(place(at), place(value)),
      rename: () => Repository.renameCategory(place(at), value),
      drop: () => Repository.deleteCategory(place(at)),
      retitle: () => Repository.saveItem({id: items[at]?.id, ...fields}),
    }
      [kind]()
      .catch(problem => expect(problem.kind).toBe('invalid'));
  }
}

function expectSoundTree(categories) {
  const depthOf = id => categories.find(each => each.id === id)?.depth ?? -1;
  const distinct = keyOf =>
    new Set(categories.map(each => `${each.parentId}/${keyOf(each)}`)).size;
  expect(categories.map(each => depthOf(each.parentId) + 1)).toEqual(
    categories.map(each => each.depth),
  );
  expect(distinct(each => nameKey(each.name))).toBe(categories.length);
  expect(distinct(each => each.sortOrder)).toBe(categories.length);
}

const without = (field, rows) => rows.map(row => ({...row, [field]: null}));

test('any archive comes back whole, and merges into any other', async () => {
  // Two phones with a common past, which then go their own ways.
  const property = fc.asyncProperty(
    history,
    history,
    history,
    async (past, first, second) => {
      await install();
      await live(past);
      const common = await backUp();
      await live(first);
      const [source, zip] = [everything(), await backUp()];

      await install('android');
      await restore(zip);
      expect(everything()).toEqual(source);

      await install();
      await restore(common);
      await live(second);
      const target = everything();
      const {itemCount, categoryCount} = await restore(zip);
      const merged = everything();

      const isNew = ({id}) => !target.items.some(item => item.id === id);
      const added = merged.items.slice(target.items.length);
      expect(merged.items.slice(0, target.items.length)).toEqual(target.items);
      expect(without('categoryId', added)).toEqual(
        without('categoryId', source.items.filter(isNew)),
      );
      expect(without('ownCount', merged.categories)).toEqual(
        expect.arrayContaining(without('ownCount', target.categories)),
      );
      expect([itemCount, categoryCount]).toEqual([
        added.length,
        merged.categories.length - target.categories.length,
      ]);
      expectSoundTree(merged.categories);

      for (const {id, categoryId} of source.items.filter(isNew)) {
        if (merged.categories.some(each => each.id === categoryId)) {
          expect(added.find(item => item.id === id).categoryId).toBe(
            categoryId,
          );
        }
      }
      for (const part of ['images', 'links', 'files']) {
        expect(merged[part]).toEqual(expect.arrayContaining(target[part]));
        expect([...target[part], ...source[part]]).toEqual(
          expect.arrayContaining(merged[part]),
        );
      }
      expect(storedFiles()).toEqual(namedFiles());

      await restore(zip);
      expect(everything()).toEqual(merged);
    },
  );
  await fc.assert(property, {numRuns: 30});
});
