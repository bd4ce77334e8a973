// Stops a change to the archive at every one of its file and database steps.
import fs from 'node:fs';
import {device, query} from './phone';
import {
  archivePath,
  namedFiles,
  relaunch,
  storedFiles,
} from '../storage/support';

/** All that the archive holds, file contents too, without ids and dates. */
export function contents() {
  const read = path => path && fs.readFileSync(archivePath(path), 'hex');
  return {
    categories: query(
      `SELECT c.name, c.depth, c.sortOrder, c.ownCount, parent.name AS parent
      FROM Category c LEFT JOIN Category parent ON parent.id = c.parentId
      ORDER BY c.name, parent.name`,
    ),
    items: query(
      `SELECT title, searchText, name, url, p.filePath, thumbPath,
        failures, headline, words, places
      FROM Item JOIN Category ON Category.id = categoryId
      LEFT JOIN ImageAsset i ON i.itemId = Item.id
      LEFT JOIN ImagePart p ON p.itemId = Item.id
      LEFT JOIN ImageWords w ON w.itemId = Item.id
      LEFT JOIN LinkData l ON l.itemId = Item.id ORDER BY serial, position`,
    ).map(row => ({
      ...row,
      filePath: read(row.filePath),
      thumbPath: read(row.thumbPath),
    })),
  };
}

/** Runs a change whose native calls fail where `fails(index)` says so. */
export async function attempt(change, fails = () => false) {
  const steps = [];
  device.beforeStep = step => {
    if (fails(steps.push(step) - 1)) {
      throw new Error('I/O error');
    }
  };
  const problem = await change().then(
    () => null,
    error => error,
  );
  return {steps, problem};
}

/**
 * Declares the tests that a change is all or nothing. `furnish` reinstalls and
 * fills the archive, and `change` is given what it resolves to.
 */
export function testInterruptions({furnish, change}) {
  async function furnished() {
    const furnishings = await furnish();
    return () => change(furnishings);
  }

  let before, after, steps, commitAt;
  beforeEach(async () => {
    const run = await furnished();
    before = contents();
    ({steps} = await attempt(run));
    after = contents();
    commitAt = steps.indexOf('COMMIT');
    expect(after).not.toEqual(before);
  });

  test('that fails at any step is all or nothing, and says which', async () => {
    for (const at of steps.keys()) {
      const run = await furnished();
      const {problem} = await attempt(run, index => index === at);
      if (at <= commitAt) {
        expect(problem.message).toMatch(/I\/O error/);
        expect(contents()).toEqual(before);
        expect(storedFiles()).toEqual(namedFiles());
        await run();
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
      await attempt(await furnished(), index => index >= at);
      await relaunch();
      expect(contents()).toEqual(at <= commitAt ? before : after);
      expect(storedFiles()).toEqual(namedFiles());
    }
  });
}
