// What is deleted or replaced can be read from no file, and takes no room.
import fs from 'node:fs';
import fc from 'fast-check';
import {device, query, quit, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {attempt} from '../support/interruptions';
import {
  addImage,
  addLink,
  addMany,
  addPath,
  archivePath,
  bytesOnDisk,
  relaunch,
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
  (await attempt(Repository.wipeErasedText)).steps.includes('read range');

// Long enough to spill onto pages of its own.
const note = 'secret '.repeat(700) + '😀'.repeat(100);
const secretLink = () =>
  addLink(inbox, {title: 'secret', note, url: 'secret.example/secret'});

const changing = (field, before, after) => [
  `a replaced ${field}`,
  () => addLink(inbox, {[field]: before}),
  ({id}) => Repository.saveItem({id, [field]: after}),
];
const secretCategory = () => Repository.createCategory({name: 'secret'});

describe.each([
  ['a deleted item', secretLink, ({id}) => Repository.deleteItem(id)],
  [
    'an item deleted with its category',
    secretLink,
    () => Repository.deleteCategory(inbox),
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
  await Repository.moveCategory(other, inbox);
  await Repository.renameCategory(other, 'Others');
  expect(await wipesAnything()).toBe(false);
});

describe('a wipe', () => {
  const allRows = () => JSON.stringify(query('SELECT * FROM Item'));
  const fill = async (count, fields) => {
    const [{id}] = await addMany(count, () => ({categoryId: inbox, ...fields}));
    await Repository.deleteItem(id);
  };

  test('changes no row of a database that has several pointer maps', async () => {
    await fill(900, {note});
    expect(query('PRAGMA page_count')[0].page_count).toBeGreaterThan(1700);
    const before = allRows();
    await relaunch();
    await Repository.checkDatabase();
    expect(allRows() === before).toBe(true);
  });

  test('lets a query in after one batch, and starts again after a change', async () => {
    await fill(100, {note});
    let reads = 0;
    let readsWhenAnswered;
    device.beforeStep = step => {
      if (step === 'read range' && ++reads === 3) {
        addLink(inbox).then(() => (readsWhenAnswered = reads));
      }
    };
    await Repository.wipeErasedText();
    const [{page_count: pages}] = query('PRAGMA page_count');
    expect(readsWhenAnswered).toBeLessThanOrEqual(4);
    expect(reads).toBe(2 * Math.ceil(pages / 16));
  });

  test('that is killed at any step harms nothing, and stays due', async () => {
    await fill(400);
    const before = allRows();
    quit();
    const file = archivePath('archive.sqlite');
    const unwiped = fs.readFileSync(file);
    await Repository.open();
    const {steps} = await attempt(Repository.wipeErasedText);
    expect(steps).toContain('write range');
    for (const at of steps.keys()) {
      quit();
      fs.writeFileSync(file, unwiped);
      await Repository.open();
      await attempt(Repository.wipeErasedText, index => index >= at);
      quit();
      await Repository.open();
      await Repository.checkDatabase();
      expect(allRows() === before).toBe(true);
      expect(await wipesAnything()).toBe(at <= steps.indexOf('COMMIT'));
    }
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
  // Every page is in SQLite's cache before the wipe, and is written after it.
  await Repository.checkDatabase();
  await Repository.wipeErasedText();
  query('UPDATE Item SET updatedAt = updatedAt + 1');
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

  test('a wipe needs no more room than a delete', async () => {
    await Repository.deleteItem(items[0].id);
    device.freeBytes = 0;
    await Repository.wipeErasedText();
    expect(await wipesAnything()).toBe(false);
  });
});
