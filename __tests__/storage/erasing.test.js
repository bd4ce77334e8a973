// What is deleted or replaced can be read from no file, and takes no room.
import fc from 'fast-check';
import {device, query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addLink,
  addMany,
  addPath,
  bytesOnDisk,
  relaunch,
  textOnDisk,
  titlesOf,
} from './support';

let inbox;
async function start() {
  await Repository.open();
  [inbox] = await addPath('Inbox');
}
beforeEach(start);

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

  test('has the database rebuilt once, even after a kill', async () => {
    await Repository.open();
    device.beforeStep = jest.fn();
    await Repository.rebuildIfNeeded();
    await Repository.rebuildIfNeeded();
    const steps = device.beforeStep.mock.calls.flat();
    expect(steps.filter(step => step === 'VACUUM')).toHaveLength(1);
  });
});

test('a change that erases no text needs no rebuild', async () => {
  const [other] = await addPath('Other');
  const {id} = await addLink(inbox);
  await Repository.markOpened(id);
  await Repository.saveItem({id, categoryId: other});
  await Repository.moveCategory(other, inbox);
  expect(query('SELECT * FROM Upkeep')).toEqual([{needsRebuild: 0}]);
});

test('no copy outlives a rebuild, however SQLite has moved the rows about', async () => {
  const count = 2500;
  const [lengths] = fc.sample(
    fc.noBias(fc.array(fc.nat(80), {minLength: count, maxLength: count})),
    {numRuns: 1, seed: 1},
  );
  const ids = [];
  const erased = new Set();
  for (const [index, length] of lengths.entries()) {
    const {id} = await addLink(inbox, {
      note: `${length} ${`<${index}>`.repeat(length + 2)}`,
    });
    ids.push(id);
    if (index % 2) {
      const doomed = (index * 7919 + length) % ids.length;
      await Repository.deleteItem(ids[doomed]);
      erased.add(doomed);
    }
  }
  const survivors = () =>
    [...textOnDisk().matchAll(/<(\d+)><\1>/g)].filter(([, index]) =>
      erased.has(Number(index)),
    );
  // Without this, the test would show nothing that the ones above do not.
  expect(survivors()).not.toEqual([]);
  await relaunch();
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

  test('a rebuild fails harmlessly, and is done once there is room', async () => {
    await Repository.deleteItem(items[0].id);
    await expect(Repository.rebuildIfNeeded()).rejects.toMatchObject({
      kind: 'no-space',
    });
    expect(await titlesOf({limit: 300})).toHaveLength(299);
    expect(query('SELECT * FROM Upkeep')).toEqual([{needsRebuild: 1}]);
    device.freeBytes = Infinity;
    await relaunch();
    expect(query('SELECT * FROM Upkeep')).toEqual([{needsRebuild: 0}]);
  });
});
