// Plays random operations against Repository and against a naive model, which
// shares no code with it. They must agree on every refusal and every result.
import fc from 'fast-check';
import {query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {addImage, addLink, namedFiles, relaunch, storedFiles} from './support';

const keyOf = name => name.normalize('NFC').toLowerCase();
const nth = (map, index) => [...map.keys()][index % map.size];

/** A category and its ancestors. In a cycle, it stops once it is too long. */
function lineage(categories, id) {
  const ids = [];
  for (let at = id; at && ids.length < 4; at = categories.get(at).parentId) {
    ids.push(at);
  }
  return ids;
}

const isTaken = (categories, id, {name, parentId}) =>
  [...categories].some(
    ([otherId, other]) =>
      otherId !== id &&
      other.parentId === parentId &&
      keyOf(other.name) === keyOf(name),
  );

const keepsRules = ({categories, items}) =>
  [...items.values()].every(id => categories.has(id)) &&
  [...categories].every(
    ([id, category]) =>
      lineage(categories, id).length <= 3 && !isTaken(categories, id, category),
  );

// Each changes the model with no regard for the rules, and calls Repository.
const OPERATIONS = {
  async create({categories}, {name, other: parentId}) {
    categories.set('new', {name, parentId});
    const {id} = await Repository.createCategory({name, parentId});
    categories.delete('new');
    categories.set(id, {name, parentId});
  },
  rename({categories}, {id, name}) {
    categories.set(id, {...categories.get(id), name});
    return Repository.renameCategory(id, name);
  },
  move({categories}, {id, other: parentId}) {
    categories.set(id, {...categories.get(id), parentId});
    return Repository.moveCategory(id, parentId);
  },
  async dissolve({categories, items}, {id, other}) {
    const {parentId} = categories.get(id);
    const itemsTo = parentId ? undefined : other;
    categories.delete(id);
    items.forEach((home, itemId) =>
      items.set(itemId, home === id ? (parentId ?? itemsTo) : home),
    );
    const children = [...categories].filter(([, c]) => c.parentId === id);
    children.forEach(([childId, {name}]) =>
      categories.set(childId, {name, parentId}),
    );
    await Repository.dissolveCategory(id, {itemsTo});

    // Which number a clash gets is Repository's choice.
    const stored = await Repository.listCategories();
    const clashing = children.filter(([childId]) =>
      isTaken(categories, childId, categories.get(childId)),
    );
    for (const [childId, before] of clashing) {
      const {name} = stored.find(category => category.id === childId);
      expect(name.replace(/ \(\d+\)$/, '')).toBe(before.name.normalize('NFC'));
      categories.set(childId, {name, parentId});
    }
  },
  erase({categories, items}, {id}) {
    const doomed = [...categories.keys()].filter(each =>
      lineage(categories, each).includes(id),
    );
    doomed.forEach(each => categories.delete(each));
    items.forEach((home, item) => doomed.includes(home) && items.delete(item));
    return Repository.deleteCategory(id);
  },
  async add({items}, {id, isImage}) {
    items.set((await (isImage ? addImage : addLink)(id)).id, id);
  },
  async edit({items}, {id, itemId}) {
    const {type} = await Repository.getItem(itemId);
    items.set(itemId, id);
    await (type === 'image' ? addImage : addLink)(id, {id: itemId});
  },
  remove({items}, {itemId}) {
    items.delete(itemId);
    return Repository.deleteItem(itemId);
  },
  relaunch,
};

const stepArbitrary = fc.record({
  // Repeated, so that trees grow faster than they shrink.
  kind: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    ...['create', 'create', 'create', 'create', 'add', 'add', 'move'],
  ),
  name: fc.constantFrom('a', 'A', 'a (2)', 'Я', 'я', 'é', 'E\u0301', 'b'),
  picks: fc.tuple(fc.nat(99), fc.option(fc.nat(99), {freq: 4})),
  isImage: fc.boolean(),
});

/** The model after one step. A step that Repository refuses leaves it as it was. */
async function play(model, {kind, picks: [first, second], ...step}) {
  const id = nth(model.categories, first);
  const itemId = nth(model.items, second ?? 0);
  const other =
    second === null ? null : (nth(model.categories, second) ?? null);
  const needsItem = kind === 'edit' || kind === 'remove';
  if ((!id && kind !== 'create') || (needsItem && !itemId)) {
    return model;
  }

  const next = {
    categories: new Map(model.categories),
    items: new Map(model.items),
  };
  try {
    await OPERATIONS[kind](next, {...step, id, other, itemId});
  } catch (error) {
    if (error.kind !== 'invalid') {
      throw error;
    }
    expect(keepsRules(next)).toBe(false);
    return model;
  }
  expect(keepsRules(next)).toBe(true);
  return next;
}

async function expectStorageToMatch({categories, items}) {
  const stored = await Repository.listCategories();
  expect(stored).toHaveLength(categories.size);
  for (const category of stored) {
    const {id} = category;
    expect(category).toMatchObject({
      ...categories.get(id),
      depth: lineage(categories, id).length - 1,
      ownCount: [...items.values()].filter(home => home === id).length,
    });
    const listed = (await Repository.listItems({categoryId: id})).items;
    expect(new Map(listed.map(item => [item.id, item.categoryId]))).toEqual(
      new Map(
        [...items].filter(([, home]) => lineage(categories, home).includes(id)),
      ),
    );
  }
  expect(query('SELECT id FROM Item')).toHaveLength(items.size);
  expect(query('PRAGMA foreign_key_check')).toEqual([]);
  expect(storedFiles()).toEqual(namedFiles());
}

test('random category and item operations keep every rule', async () => {
  const plays = fc.array(stepArbitrary, {maxLength: 50, size: 'max'});
  await fc.assert(
    fc.asyncProperty(plays, async steps => {
      reinstall();
      await Repository.open();
      let model = {categories: new Map(), items: new Map()};
      for (const step of steps) {
        model = await play(model, step);
        await expectStorageToMatch(model);
      }
    }),
    {numRuns: 60},
  );
});
