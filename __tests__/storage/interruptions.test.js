// Stops each change at every one of its file and database steps.
import fs from 'node:fs';
import {join} from 'node:path';
import {device, query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
  namedFiles,
  relaunch,
  storedFiles,
} from './support';

// Each with its number of steps, which docs/storage.md lists.
const CHANGES = [
  ['Saving an image', 10, ({b}) => addImage(b, {title: 'New'})],
  ['Saving a link', 6, ({b}) => addLink(b, {title: 'New'})],
  ['Edit again', 13, ({a, id}) => addImage(a, {id, image: imageOf(2)})],
  ['Deleting an item', 6, ({id}) => Repository.deleteItem(id)],
  ['Moving a category', 5, ({b}) => Repository.moveCategory(b, null)],
  ['Moving contents to the parent', 9, ({b}) => Repository.dissolveCategory(b)],
  ['Deleting everything', 9, ({b}) => Repository.deleteCategory(b)],
];

async function furnish() {
  reinstall();
  await Repository.open();
  const [a, b, c] = await addPath('A', 'B', 'C');
  await Repository.createCategory({name: 'c', parentId: a});
  await Repository.createCategory({name: 'D', parentId: b});
  const {id} = await addImage(b, {title: 'In B'});
  await addImage(c, {title: 'In C'});
  await addLink(c);
  return {a, b, id};
}

/** All that the archive holds, file contents too, without ids and dates. */
function contents() {
  const read = path => path && fs.readFileSync(archivePath(path), 'hex');
  return {
    categories: query(
      `SELECT c.name, c.depth, c.sortOrder, c.ownCount, parent.name AS parent
      FROM Category c LEFT JOIN Category parent ON parent.id = c.parentId
      ORDER BY c.name`,
    ),
    items: query(
      `SELECT title, searchText, name, url, filePath, thumbPath
      FROM Item JOIN Category ON Category.id = categoryId
      LEFT JOIN ImageAsset i ON i.itemId = Item.id
      LEFT JOIN LinkData l ON l.itemId = Item.id ORDER BY serial`,
    ).map(row => ({
      ...row,
      filePath: read(row.filePath),
      thumbPath: read(row.thumbPath),
    })),
  };
}

/** Runs a change whose native calls fail where `fails(index)` says so. */
async function attempt(change, ids, fails) {
  const steps = [];
  device.beforeStep = step => {
    if (fails(steps.push(step) - 1)) {
      throw new Error('I/O error');
    }
  };
  const problem = await change(ids).then(
    () => null,
    error => error,
  );
  return {steps, problem};
}

describe.each(CHANGES)('%s', (name, stepCount, change) => {
  let before, after, steps, commitAt;
  beforeEach(async () => {
    const ids = await furnish();
    before = contents();
    ({steps} = await attempt(change, ids, () => false));
    after = contents();
    commitAt = steps.indexOf('COMMIT');
  });

  test(`has ${stepCount} steps, as the docs say`, () => {
    expect(after).not.toEqual(before);
    expect(steps).toHaveLength(stepCount);
    const docs = fs.readFileSync(join(__dirname, '../../docs/storage.md'));
    expect(String(docs)).toMatch(new RegExp(`${name} +\\| +${stepCount} `));
  });

  test('that fails at any step is all or nothing, and says which', async () => {
    for (const at of steps.keys()) {
      const ids = await furnish();
      const {problem} = await attempt(change, ids, index => index === at);
      if (at <= commitAt) {
        expect(problem.message).toMatch(/storage failed.*I\/O error/);
        expect(contents()).toEqual(before);
        expect(storedFiles()).toEqual(namedFiles());
        await change(ids);
      } else {
        expect(problem).toBeNull();
      }
      await relaunch();
      expect(contents()).toEqual(after);
      expect(storedFiles()).toEqual(namedFiles());
    }
  });

  test('that is killed at any step is all or nothing after a launch', async () => {
    for (const at of steps.keys()) {
      // Nothing that a dead process goes on to ask for happens.
      await attempt(change, await furnish(), index => index >= at);
      await relaunch();
      expect(contents()).toEqual(at <= commitAt ? before : after);
      expect(storedFiles()).toEqual(namedFiles());
    }
  });
});

test('a first launch killed at any step leaves an archive that opens', async () => {
  const {steps} = await attempt(Repository.open, {}, () => false);
  for (const at of steps.keys()) {
    reinstall();
    await attempt(Repository.open, {}, index => index >= at);
    await relaunch();
    await addImage(...(await addPath('A')));
    expect(contents().items).toHaveLength(1);
  }
});
