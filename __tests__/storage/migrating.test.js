// From each old version straight to the newest, with all that it would store.
import fs from 'node:fs';
import {device, query, quit, reinstall} from '../support/phone';
import Database from '../../src/api/archive/Database';
import Repository from '../../src/api/archive/Repository';
import {dieAfterWrites} from '../support/fakes/quick_sqlite';
import {attempt} from '../support/interruptions';
import {
  archivePath,
  installFixture,
  relaunch,
  textOnDisk,
  titlesOf,
} from './support';
import {categories} from './version_1/contents.json';

const OLD_VERSIONS = [1, 2];
const NEWEST = 4;
const ROOT = categories[0].id;
const CLASHING = [
  'My notes',
  'My\u00a0notes',
  'My notes (2)',
  'my  NOTES',
  '\u200b',
  '\u200b\u200b',
  'x'.repeat(59),
  `${'x'.repeat(59)}\u00ad`,
];
const REFUSED = [
  ['https://hello/', 'hello'],
  ['https://1.0.0.5/', '1.0.0.5'],
  ['https://https//l.test', 'https'],
  ['https://c.test/z%20great%20read', 'c.test'],
  [`https://long.test/${'a'.repeat(20000)}`, 'long.test'],
];
const DUPLICATES = [
  ['https://shop.test/x', 'shop.test'],
  ['http://www.shop.test/x?utm_source=mail', 'shop.test'],
];

function addOldLink(id, [url, domain], {title = id, note = ''} = {}) {
  query("INSERT INTO Item VALUES (NULL, ?, 'link', ?, '', ?, 1, 1, 5, ?, '')", [
    id,
    title,
    ROOT,
    note,
  ]);
  query('INSERT INTO LinkData VALUES (?, ?, ?, ?)', [id, url, url, domain]);
}

/** Leaves an archive as that version would, after `change` to the fixture. */
async function install(version, change) {
  reinstall();
  installFixture(`version_${version}`);
  await Database.close();
  await Database.open();
  query('PRAGMA journal_mode = PERSIST');
  query('PRAGMA foreign_keys = ON');
  change();
  quit();
}

function addOddities() {
  CLASHING.forEach((name, index) =>
    query('INSERT INTO Category VALUES (?, ?, ?, NULL, 0, ?, 0, 1, 1)', [
      `c${index}`,
      name,
      name,
      10 + index,
    ]),
  );
  query(
    "INSERT INTO Category VALUES ('child', 'My notes', 'x', 'c1', 1, 0, 0, 1, 1)",
  );
  [...REFUSED, ...DUPLICATES].forEach((link, index) =>
    addOldLink(`l${index}`, link),
  );
  addOldLink('unseen', DUPLICATES[0], {title: '\u200b'});
}

const addPlenty = count => () => {
  query('BEGIN');
  for (let index = 0; index < count; index++) {
    addOldLink(`p${index}`, [`https://www.p.test/recipes/${index}`, 'p.test'], {
      title: `Café ${index}`,
    });
  }
  query('COMMIT');
};

describe('an archive that the new rules would not allow', () => {
  beforeEach(async () => {
    await install(1, addOddities);
    await relaunch();
  });

  test('keeps every category, and numbers the names that now clash', async () => {
    const all = await Repository.listCategories();
    const nameOf = id => all.find(category => category.id === id).name;
    expect(CLASHING.map((_, index) => nameOf(`c${index}`))).toEqual([
      'My notes',
      'My\u00a0notes (3)',
      'My notes (2)',
      'my  NOTES (4)',
      '\u200b',
      '\u200b\u200b (2)',
      'x'.repeat(59),
      `${'x'.repeat(56)} (2)`,
    ]);
    expect(nameOf('child')).toBe('My notes');
    await Repository.moveCategory('c4', ROOT);
    await Repository.renameCategory('c1', 'Other notes');
  });

  test('keeps every link as it was, to be found and edited', async () => {
    for (const [index, [url, domain]] of REFUSED.entries()) {
      const id = `l${index}`;
      expect(await titlesOf({search: url})).toEqual([id]);
      expect(
        await Repository.saveItem({id, url, note: 'Edited'}),
      ).toMatchObject({
        note: 'Edited',
        link: {url, domain},
        lastOpenedAt: 5,
      });
    }
    await Repository.saveItem({id: 'unseen', categoryId: 'c4'});
    await Repository.saveItem({id: 'l2', url: 'l.test'});
    expect(await titlesOf({search: 'https://l.test'})).toEqual(['l2']);
  });

  test('keeps its duplicates, and knows them as such', async () => {
    expect(await Repository.findDuplicates('shop.test/x/')).toHaveLength(3);
  });
});

test('what the first release deleted can no longer be read, and takes no room', async () => {
  await install(1, () => {
    const note = 'secret '.repeat(700);
    for (let index = 0; index < 100; index++) {
      addOldLink(`s${index}`, DUPLICATES[0], {note});
    }
    query("DELETE FROM Item WHERE note LIKE 'secret%'");
  });
  for (const file of ['archive.sqlite', 'archive.sqlite-journal']) {
    expect(fs.readFileSync(archivePath(file), 'latin1')).toContain('secret');
  }
  await Repository.open();
  await Repository.wipeErasedText();
  expect(textOnDisk()).not.toContain('secret');
  expect(fs.statSync(archivePath('archive.sqlite')).size).toBeLessThan(250e3);
});

test('a large archive reports its progress, and every item gets its keys', async () => {
  await install(1, addPlenty(997));
  const onProgress = jest.fn();
  await Repository.open({onProgress});
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.2, 0.4, 0.6, 0.8, 0.9]);
  expect(await titlesOf({search: 'cafe', sort: 'title', limit: 1000})).toEqual(
    Array.from({length: 997}, (_, index) => `Café ${index}`),
  );
  expect(await Repository.findDuplicates('p.test/recipes/996')).toHaveLength(1);

  onProgress.mockClear();
  await Repository.open({onProgress});
  await install(1, addPlenty(10));
  await Repository.open({onProgress});
  expect(onProgress).not.toHaveBeenCalled();
});

test.each(OLD_VERSIONS)(
  'in version %d, items after gaps in `serial` get their keys too',
  async version => {
    await install(version, () => {
      addPlenty(900)();
      query(
        'DELETE FROM Item WHERE serial BETWEEN 20 AND 320 OR serial % 7 = 0',
      );
    });
    await Repository.open();
    const kept = query(
      "SELECT title FROM Item WHERE id GLOB 'p*' ORDER BY serial",
    ).map(({title}) => title);
    expect(kept.length).toBeGreaterThan(500);
    expect(
      await titlesOf({search: 'cafe recipes', sort: 'title', limit: 1000}),
    ).toEqual(kept);
  },
);

describe.each(OLD_VERSIONS)(
  'a migration from version %d that is stopped',
  old => {
    const DATABASE = () => archivePath('archive.sqlite');
    const allRows = () =>
      ['Category', 'Item', 'ImageAsset', 'ImagePart', 'LinkData'].map(table =>
        query(`SELECT * FROM ${table}`),
      );

    let original, migrated;
    function restore() {
      reinstall();
      installFixture(`version_${old}`);
      fs.writeFileSync(DATABASE(), original);
    }

    beforeEach(async () => {
      await install(old, () => [addOddities(), addPlenty(260)()]);
      original = fs.readFileSync(DATABASE());
      await relaunch();
      migrated = allRows();
      restore();
    });

    /** Gives the version that was left, and checks that the next launch finishes it. */
    async function versionLeft() {
      quit();
      device.freeBytes = Infinity;
      await Database.close();
      await Database.open();
      const [{user_version: version}] = query('PRAGMA user_version');
      quit();
      expect(fs.readFileSync(DATABASE()).equals(original)).toBe(
        version === old,
      );
      await relaunch();
      expect(JSON.stringify(allRows()) === JSON.stringify(migrated)).toBe(true);
      expect(query('PRAGMA integrity_check')).toEqual([
        {integrity_check: 'ok'},
      ]);
      restore();
      return version;
    }

    test.each([
      ['a failure', at => index => index === at],
      ['a kill', at => index => index >= at],
    ])(
      'by %s at any step leaves that version untouched, or is whole',
      async (_, stopAt) => {
        const {steps} = await attempt(Repository.open);
        restore();
        for (const at of steps.keys()) {
          await attempt(Repository.open, stopAt(at));
          expect(await versionLeft()).toBe(
            at <= steps.indexOf('COMMIT') ? old : NEWEST,
          );
        }
      },
    );

    test('by a kill in the middle of writing is undone by the journal', async () => {
      const versions = new Set();
      for (let writes = 0; writes < 330; writes += 7) {
        device.beforeStep = step =>
          step === 'BEGIN IMMEDIATE' && dieAfterWrites(writes);
        await Repository.open().catch(() => {});
        versions.add(await versionLeft());
      }
      expect([...versions]).toEqual([old, NEWEST]);
    });

    test('by a full disk says so, and changes nothing', async () => {
      const outcomes = new Set();
      for (let room = 0; room < 1e6; room += 40e3) {
        device.freeBytes = room;
        const problem = await Repository.open().catch(error => error);
        outcomes.add(`${problem?.kind ?? 'open'} ${await versionLeft()}`);
      }
      expect([...outcomes]).toEqual([`no-space ${old}`, `open ${NEWEST}`]);
    });
  },
);
