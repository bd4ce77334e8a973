// Two phones with a common past are edited and damaged at random, and each
// one's backup is restored into the other.
import fs from 'node:fs';
import fc from 'fast-check';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import {
  describeOffer,
  describeRestored,
} from '../../src/components/settings/backup_words';
import {nameKey} from '../../src/utils/text';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
  namedFiles,
  storedFiles,
} from '../storage/support';
import {
  backUp,
  everything,
  HARMS,
  holdings,
  install,
  keepPhone,
  restore,
} from './support';

// Few names, in spellings that clash, so that paths often meet.
const NAMES = ['A', 'a', 'B', 'É', 'e\u0301', 'Maße', 'Masse'];

/** The contents of every file as it was saved. No two saves are alike. */
let wholeFiles;
let count;

async function saving(item) {
  for (const path of pathsOf((await item).image)) {
    wholeFiles.add(fs.readFileSync(archivePath(path), 'base64'));
  }
}

const STEPS = {
  create: ({name, target}) =>
    Repository.createCategory({name, parentId: target}),
  rename: ({category, name}) => Repository.renameCategory(category, name),
  move: ({category, target}) => Repository.moveCategory(category, target),
  dissolve: ({category, target}) =>
    Repository.dissolveCategory(category, {itemsTo: target}),
  drop: ({category}) => Repository.deleteCategory(category),
  image: ({category, title, image}) =>
    saving(addImage(category, {title, image})),
  link: ({category, title}) => addLink(category, {title}),
  note: ({item, title}) =>
    item && Repository.saveItem({id: item.id, note: title}),
  file: ({item, category}) =>
    item && Repository.saveItem({id: item.id, categoryId: category}),
  mark: ({item, image}) =>
    item?.image && saving(Repository.saveItem({id: item.id, image})),
  remove: ({item}) => item && Repository.deleteItem(item.id),
  damage: ({file, harm}) => file && HARMS[harm](archivePath(file)),
};

const stepsOf = (kinds, maxLength) =>
  fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(99), fc.nat(99)), {
    maxLength,
    size: 'max',
  });
const past = stepsOf(['create', 'image', 'image', 'link'], 8);
const life = stepsOf(
  [...Object.keys(STEPS), 'move', 'mark', 'damage', 'damage'],
  12,
);

async function live(steps) {
  const pick = (list, number) => list[number % list.length];
  for (const [kind, first, second] of steps) {
    const {categories, items} = await Repository.withAllRows(rows => rows);
    const ids = categories.map(({id}) => id);
    const item = pick(items, first);
    count++;
    const step = STEPS[kind]({
      item,
      category: pick(ids, first) ?? null,
      target: pick([null, ...ids], second),
      name: pick(NAMES, first + second),
      title: `Item ${count}`,
      image: imageOf(3 * count, 1 + (second % 3)),
      file: pick(
        pathsOf(item?.image).filter(path => storedFiles().includes(path)),
        second,
      ),
      harm: pick(Object.keys(HARMS), first + second),
    });
    await Promise.resolve(step).catch(problem =>
      expect(problem.kind).toBe('invalid'),
    );
  }
}

const stateOf = async () => ({
  items: await holdings(),
  categories: await Repository.withAllRows(rows => rows.categories),
});
const wholeOf = ({files}) => files.filter(file => wholeFiles.has(file));
const byId = (list, id) => list.find(each => each.id === id);
const homeOf = (id, {categories}) =>
  byId(categories, id) ?? categories.find(({aliases}) => aliases.includes(id));

/** The records of `source` that `state` lacks in any way, as the result names them. */
function leftBehind(source, state) {
  const items = source.items.filter(theirs => {
    const mine = byId(state.items, theirs.id);
    return (
      mine?.note !== theirs.note ||
      mine.categoryId !== homeOf(theirs.categoryId, state)?.id ||
      wholeOf(theirs).some(file => !mine.files.includes(file))
    );
  });
  const categories = source.categories.filter(theirs => {
    const mine = homeOf(theirs.id, state);
    return (
      nameKey(mine.name) !== nameKey(theirs.name) ||
      mine.parentId !== (homeOf(theirs.parentId, state)?.id ?? null)
    );
  });
  return [
    ...items.map(({title}) => `“${title}”`),
    ...categories.map(({id}) => `the category “${homeOf(id, state).name}”`),
  ];
}

function expectSoundTree({categories}) {
  const depthOf = id => (id === null ? -1 : byId(categories, id).depth);
  const distinct = keyOf =>
    new Set(categories.map(each => `${each.parentId}/${keyOf(each)}`)).size;
  expect(categories.map(each => depthOf(each.parentId) + 1)).toEqual(
    categories.map(each => each.depth),
  );
  expect(distinct(each => nameKey(each.name))).toBe(categories.length);
  expect(distinct(each => each.sortOrder)).toBe(categories.length);
}

async function expectSoundRestore({zip, ...source}, takesNewer) {
  const before = await stateOf();
  const confirm = jest.fn(() => ({takesNewer}));
  const summary = await restore(zip, {confirm});
  const after = await stateOf();

  const {text} = describeRestored(summary);
  expect(
    leftBehind(source, after).filter(name => !text.includes(name)),
  ).toEqual([]);
  const {canRestore, message} = describeOffer(confirm.mock.calls[0][0]);
  if (!canRestore) {
    expect(after.items).toEqual(before.items);
  }
  if (message.startsWith('Everything')) {
    expect(leftBehind(source, after)).toEqual([]);
  }

  for (const mine of before.items) {
    const [theirs, merged] = [source, after].map(({items}) =>
      byId(items, mine.id),
    );
    if (takesNewer && theirs?.updatedAt > mine.updatedAt) {
      expect(merged.note).toBe(theirs.note);
    } else {
      expect({...merged, files: null}).toEqual({...mine, files: null});
      expect(merged.files).toEqual(expect.arrayContaining(wholeOf(mine)));
    }
  }
  const filesBefore = before.items.flatMap(({files}) => files);
  const isBroughtDamaged = file =>
    file && !wholeFiles.has(file) && !filesBefore.includes(file);
  expect(
    after.items.flatMap(({files}) => files).filter(isBroughtDamaged),
  ).toEqual([]);
  for (const theirs of source.items) {
    const merged = byId(after.items, theirs.id);
    const isAllWhole = wholeOf(theirs).length === theirs.files.length;
    const isDue =
      takesNewer && isAllWhole && theirs.updatedAt > merged.updatedAt;
    if (isDue || merged.updatedAt === theirs.updatedAt) {
      expect(merged.files).toEqual(expect.arrayContaining(wholeOf(theirs)));
    }
  }
  expect(after.categories).toHaveLength(
    before.categories.length + summary.categoryCount,
  );
  expectSoundTree(after);
  expect(namedFiles()).toEqual(expect.arrayContaining(storedFiles()));

  // A move that was left may be possible once the others have been made.
  if (summary.unmovable.length === 0) {
    const once = everything();
    await restore(zip, {confirm});
    expect(everything()).toEqual(once);
  }
}

test('nothing newer and no whole image is left behind unless the result says so', async () => {
  const property = fc.asyncProperty(
    past,
    life,
    life,
    fc.boolean(),
    async (common, first, second, takesNewer) => {
      [wholeFiles, count] = [new Set(), 0];
      await install();
      await addPath('A', 'B');
      await live(common);
      const goToStart = await keepPhone();
      const phones = [];
      for (const steps of [first, second]) {
        await goToStart();
        await live(steps);
        const [zip, state] = [await backUp(), await stateOf()];
        phones.push({zip, ...state, goTo: await keepPhone()});
      }
      for (const [index, phone] of phones.entries()) {
        await phone.goTo();
        await expectSoundRestore(phones[1 - index], takesNewer);
      }
    },
  );
  await fc.assert(property, {numRuns: Number(process.env.RUNS ?? 40)});
});
