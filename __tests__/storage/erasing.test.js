// What is deleted or replaced can be read from no file, and takes no room.
import fs from 'node:fs';
import fc from 'fast-check';
import {device, query, quit, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {dieAfterWrites} from '../support/fakes/quick_sqlite';
import {attempt} from '../support/interruptions';
import {
  addImage,
  addLink,
  addMany,
  addPath,
  archivePath,
  bytesOnDisk,
  imageOf,
  readNext,
  textOnDisk,
  titlesOf,
} from './support';

let inbox;
async function start() {
  await Repository.open();
  [inbox] = await addPath('Inbox');
  await Repository.wipeErasedText();
}
beforeEach(start);

const wipesAnything = async () =>
  (await attempt(Repository.wipeErasedText)).steps.includes('VACUUM');

// Long enough to spill onto pages of its own.
const note = 'secret '.repeat(700) + '😀'.repeat(100);
const secretLink = () =>
  addLink(inbox, {title: 'secret', note, url: 'secret.example/secret'});

const changing = (field, before, after) => [
  `a replaced ${field}`,
  () => addLink(inbox, {[field]: before}),
  ({id}) => Repository.saveItem({id, [field]: after}),
];
const secretImage = () => addImage(inbox).then(() => readNext(note));
const secretCategory = () => Repository.createCategory({name: 'secret'});

describe.each([
  ['a deleted item', secretLink, ({id}) => Repository.deleteItem(id)],
  [
    'an item deleted with its category',
    secretLink,
    () => Repository.deleteCategory(inbox),
  ],
  ["a deleted image's word", secretImage, ({id}) => Repository.deleteItem(id)],
  [
    "a replaced image's word",
    secretImage,
    ({id}) => Repository.saveItem({id, image: imageOf(2)}),
  ],
  changing('title', 'secret', 'A longer title'),
  changing('note', note, ''),
  changing('url', 'secret.example', 'example.org'),
  [
    'a renamed category',
    secretCategory,
    ({id}) => Repository.renameCategory(id, 'x'),
  ],
  [
    'a dissolved category',
    secretCategory,
    ({id}) => Repository.dissolveCategory(id),
  ],
])('%s', (_, add, erase) => {
  beforeEach(async () => {
    const added = await add();
    expect(textOnDisk()).toContain('secret');
    await Repository.open();
    await erase(added);
  });

  test('is in no file, even if the app is killed at once', () => {
    expect(textOnDisk()).not.toContain('secret');
  });

  test('has the database wiped once, even after a kill', async () => {
    await Repository.open();
    expect(await wipesAnything()).toBe(true);
    expect(await wipesAnything()).toBe(false);
  });
});

test('a change that erases no text needs no wipe', async () => {
  const [other] = await addPath('Other');
  const {id} = await addLink(inbox);
  await Repository.noteOpened(id);
  await Repository.saveItem({id, categoryId: other, note: 'Lime'});
  await Repository.saveItem({
    id,
    title: 'A Link',
    note: 'Lime leaves',
    url: 'example.org/page/2',
  });
  await Repository.moveItems([id], inbox);
  await addImage(inbox).then(() => readNext('Lime'));
  await Repository.moveCategory(other, inbox);
  await Repository.renameCategory(other, 'Others');
  expect(await wipesAnything()).toBe(false);
});

describe('a wipe loses nothing, and stays due, if', () => {
  const allRows = () => JSON.stringify(query('SELECT * FROM Item'));
  let before, unwiped;
  beforeEach(async () => {
    const [{id}] = await addMany(200, () => ({categoryId: inbox}));
    await Repository.deleteItem(id);
    before = allRows();
    unwiped = fs.readFileSync(archivePath('archive.sqlite'));
  });

  /** Wipes after `stageFault()`, and gives the kind of the failure, if any. */
  async function wipeAfter(stageFault) {
    quit();
    fs.writeFileSync(archivePath('archive.sqlite'), unwiped);
    await Repository.open();
    stageFault();
    const problem = await Repository.wipeErasedText().catch(error => error);
    quit();
    device.freeBytes = Infinity;
    await Repository.open();
    expect(query('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
    expect(allRows() === before).toBe(true);
    expect(await wipesAnything()).toBe(Boolean(problem));
    return problem?.kind;
  }

  test('the app is killed amid its writes', async () => {
    const outcomes = new Set();
    for (let writes = 0; writes < 250; writes += 5) {
      outcomes.add(await wipeAfter(() => dieAfterWrites(writes)));
    }
    expect([...outcomes]).toEqual(['storage', undefined]);
  });

  test('the disk fills', async () => {
    const outcomes = new Set();
    for (let room = 0; room < 500e3; room += 25e3) {
      outcomes.add(await wipeAfter(() => (device.freeBytes = room)));
    }
    expect([...outcomes]).toEqual(['no-space', undefined]);
  });
});

test('no copy outlives a wipe, however SQLite has moved the rows about', async () => {
  const numbers = fc.sample(fc.noBias(fc.nat(9999)), {numRuns: 6000, seed: 1});
  const textOf = index =>
    `${numbers[index]} ${`q${index}z`.repeat(1 + (numbers[index] % 14))}`;
  const erased = new Set();
  for (let end = 500; end <= numbers.length; end += 500) {
    await addMany(500, at => {
      const index = end - 1 - at;
      return {id: `${index}`, categoryId: inbox, title: textOf(index)};
    });
    const doomed = numbers
      .slice(end - 400, end)
      .map(number => `${number % end}`);
    await Repository.deleteItems(doomed);
    doomed.forEach(id => erased.add(id));
  }
  const survivors = () =>
    [...textOnDisk().matchAll(/q(\d+)z/g)]
      .map(([, id]) => id)
      .filter(id => erased.has(id));
  // Without this, the test would show nothing that the ones above do not.
  expect(survivors()).not.toEqual([]);
  await Repository.open();
  await Repository.wipeErasedText();
  expect(survivors()).toEqual([]);
});

test('deleting 1,500 links gives their room back, and Storage used is what is on disk', async () => {
  async function used() {
    const {bytes} = await Repository.usage();
    expect(bytes).toBe(bytesOnDisk());
    await Repository.open();
    return bytes;
  }
  await addImage(inbox);
  const before = await used();
  const [links] = await addPath('Links');
  await addMany(1500, () => ({categoryId: links, note: 'n'.repeat(300)}));
  expect(await used()).toBeGreaterThan(before + 2e6);
  await Repository.deleteCategory(links);
  expect(await used()).toBe(before);
});

describe.each(['ios', 'android'])('on %s, with not a byte free', os => {
  let items;
  beforeEach(async () => {
    reinstall(os);
    await start();
    items = await addMany(300, () => ({categoryId: inbox, note}));
    device.freeBytes = 0;
  });

  test('the archive opens, and item after item can be deleted', async () => {
    await Repository.open();
    for (const {id} of items.slice(0, 40)) {
      device.freeBytes = 0;
      await Repository.deleteItem(id);
    }
    expect(await titlesOf({limit: 300})).toHaveLength(260);
  });
});
