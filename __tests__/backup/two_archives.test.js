// Two phones with a common past, and clocks that disagree, are edited and damaged
// at random, and each one's backup is restored into the other.
import fs from 'node:fs';
import fc from 'fast-check';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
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
  retitle: ({item, title}) => item && Repository.saveItem({id: item.id, title}),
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
  [...Object.keys(STEPS), 'note', 'mark', 'damage', 'damage'],
  12,
);

async function live(steps, clock) {
  jest.spyOn(Date, 'now').mockImplementation(() => clock + count);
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
const isWhole = file => wholeFiles.has(file);
const byId = (list, id) => list.find(each => each.id === id);
const plainTitle = ({title}) => title.replaceAll(' (copy)', '');

/** Whether `mine` has their text, and each of their files that is whole. */
const holds = (mine, theirs) =>
  plainTitle(mine) === plainTitle(theirs) &&
  mine.note === theirs.note &&
  theirs.files.filter(isWhole).every(file => mine.files.includes(file));

/** What makes a version, for an item that is all there. */
const versionOf = item =>
  JSON.stringify([plainTitle(item), item.note, item.files]);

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

const TICKED = () => ({absent: true, later: true, earlier: false});

function expectNothingChanged(before, after) {
  for (const mine of before.items) {
    const {files, ...fields} = byId(after.items, mine.id);
    expect({...fields, files: mine.files}).toEqual(mine);
    mine.files.forEach(
      (file, index) => isWhole(file) && expect(files[index]).toBe(file),
    );
  }
  for (const mine of before.categories) {
    expect({...byId(after.categories, mine.id), aliases: mine.aliases}).toEqual(
      mine,
    );
  }
}

async function expectSoundRestore({zip, items}, startsAsTicked) {
  const before = await stateOf();
  if (startsAsTicked) {
    await restore(zip, {confirm: TICKED});
  }
  await restore(zip);
  const after = await stateOf();
  expectNothingChanged(before, after);
  expectSoundTree(after);
  expect(namedFiles()).toEqual(expect.arrayContaining(storedFiles()));

  // A picture of which only small files are left is no version.
  const hasPicture = ({type, files}) => type === 'link' || isWhole(files[0]);
  const withheld = items
    .filter(hasPicture)
    .filter(theirs => !after.items.some(mine => holds(mine, theirs)));
  expect(withheld).toEqual([]);
  const versions = after.items
    .filter(({files}) => files.every(isWhole))
    .map(versionOf);
  expect(new Set(versions).size).toBe(versions.length);

  const once = everything();
  const {absent, later, earlier, categories} = await restore(zip);
  expect([absent, later, earlier, categories].flat()).toEqual([]);
  expect(everything()).toEqual(once);
}

const clocks = fc.constantFrom(0, 1.7e12, 1.7e12 + 1e6, 4e12);
const phone = fc.record({steps: life, clock: clocks});
const leave = async () => ({
  zip: await backUp(),
  ...(await stateOf()),
  goTo: await keepPhone(),
});

afterEach(() => jest.restoreAllMocks());

test('nothing whole changes, every version can be had, and none comes twice', async () => {
  const property = fc.asyncProperty(
    past,
    phone,
    phone,
    fc.boolean(),
    async (common, first, second, startsAsTicked) => {
      [wholeFiles, count] = [new Set(), 0];
      await install();
      await addPath('A', 'B');
      await live(common, 1.7e12);
      const goToStart = await keepPhone();
      const phones = [];
      for (const {steps, clock} of [first, second]) {
        await goToStart();
        await live(steps, clock);
        phones.push(await leave());
      }
      const merged = [];
      for (const [index, {goTo}] of phones.entries()) {
        await goTo();
        await expectSoundRestore(phones[1 - index], startsAsTicked);
        merged.push(await leave());
      }
      // Each now has the other's versions as copies, which must not come back.
      await expectSoundRestore(merged[0], false);
    },
  );
  await fc.assert(property, {numRuns: Number(process.env.RUNS ?? 25)});
});
