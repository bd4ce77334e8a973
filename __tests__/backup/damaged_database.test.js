// Whatever is wrong with the database, there is a way on, and nothing is removed.
import fs from 'node:fs';
import {device, query, quit} from '../support/phone';
import {launch, shownTitles} from '../support/stores';
import {CANCEL, playSheets, tapRestore} from './sheets';
import Repository from '../../src/api/archive/Repository';
import * as actions from '../../src/components/settings/backup_actions';
import Launch from '../../src/stores/Launch';
import Settings from '../../src/stores/Settings';
import {addImage, addMany, addParts, archivePath} from '../storage/support';
import {inUserFiles} from '../support/fakes/document_picker';
import {
  backUp,
  furnish,
  holdings,
  install,
  manifestOf,
  outline,
  restore,
  userFiles,
  zeroOnePage,
} from './support';

const VERSION_BYTE = 63;
const PAGE_BYTES = 8192;

const database = () => archivePath('archive.sqlite');

function rewrite(change) {
  quit();
  const bytes = fs.readFileSync(database());
  change(bytes);
  fs.writeFileSync(database(), bytes);
}

const misspell = (text, at) => () =>
  rewrite(bytes => bytes.write('x', bytes.indexOf(text) + at));

let saved, zip, whole;
beforeEach(async () => {
  saved = await furnish();
  await addParts(saved.ai, 3);
  [zip, whole] = [await backUp(), await holdings()];
  await addImage(saved.ai, {title: 'Newest'});
});

describe.each([
  ['is no database', 'damaged', () => rewrite(bytes => bytes.fill('x'))],
  ['is missing', 'missing', () => [quit(), fs.rmSync(database())]],
  [
    'has a lower version',
    'damaged',
    () => rewrite(bytes => (bytes[VERSION_BYTE] = 1)),
  ],
  [
    'has a higher version',
    'newer',
    () => rewrite(bytes => (bytes[VERSION_BYTE] = 99)),
  ],
  ['has a column misspelt', 'damaged', misspell('thumbPath TEXT', 2)],
])('when the database %s', (_, kind, harm) => {
  const oldArchive = () => [
    fs.readdirSync(`${device.documents}/archive/images`).sort(),
    fs.readFileSync(`${device.documents}/archive/archive.sqlite`, 'base64'),
  ];
  let before;
  beforeEach(async () => {
    harm();
    await launch();
    expect([Launch.problem.kind, Launch.can_set_aside]).toEqual([kind, true]);
    before = oldArchive();
  });

  async function expectSetAsideUntilRemoved() {
    quit();
    await launch();
    await Repository.sweep();
    expect([Launch.is_open, oldArchive()]).toEqual([true, before]);
    await Settings.measureUsage();
    expect(Settings.usage.setAsideBytes).toBeGreaterThan(6000);
    await Settings.removeSetAside();
    expect(Settings.usage.setAsideBytes).toBeNull();
  }

  test('a restore sets the archive aside, unless it is declined', async () => {
    await tapRestore(zip, CANCEL);
    expect([Launch.is_open, archivePath()]).toEqual([
      false,
      `${device.documents}/archive`,
    ]);
    const {question} = await tapRestore(zip);
    expect(question).toMatch(/^Restore 4 items .* It will be set aside/);
    expect([Launch.is_open, shownTitles().length]).toEqual([true, 4]);
    await expectSetAsideUntilRemoved();
    expect(await holdings()).toEqual(whole);
  });

  test('so does starting empty, which drops the default category', async () => {
    await Settings.change({defaultCategoryId: saved.ai});
    await Launch.startEmpty();
    expect([Launch.is_open, shownTitles(), Settings.defaultCategoryId]).toEqual(
      [true, [], null],
    );
    await expectSetAsideUntilRemoved();
  });
});

test('a changed byte of the schema never shows as an error of SQLite’s own', async () => {
  const statements = query(
    "SELECT sql FROM sqlite_schema WHERE sql LIKE 'CREATE TABLE%'",
  );
  quit();
  const sound = fs.readFileSync(database());
  const places = statements.flatMap(({sql}) => {
    const start = sound.indexOf(sql);
    return [...sql.matchAll(/\w+/g)].map(({index}) => start + index);
  });
  const kinds = new Set();
  for (const at of places.filter(
    (_, index) => index % Number(process.env.EVERY ?? 4) === 0,
  )) {
    rewrite(bytes => sound.copy(bytes) && bytes.write('x', at));
    await launch();
    kinds.add(
      Launch.problem?.kind === 'storage'
        ? Launch.problem.message
        : Launch.problem?.kind,
    );
  }
  expect(kinds).toEqual(new Set([undefined, 'damaged']));
});

test('an archive that only lacks room to open is not set aside', async () => {
  Launch.fail({kind: 'no-space'});
  expect(Launch.can_set_aside).toBe(false);
});

describe('Back up saves all that can be read', () => {
  /** Gives the zip, and what the user is told. */
  async function tapBackUp() {
    fs.rmSync(inUserFiles(''), {recursive: true});
    const told = playSheets();
    await actions.backUp();
    const [bytes] = userFiles().map(name => fs.readFileSync(inUserFiles(name)));
    return {bytes, told};
  }

  test('with a page of any index zeroed, whether or not the archive opens', async () => {
    const {items} = await manifestOf(await backUp());
    const indexes = query(
      "SELECT rootpage FROM sqlite_schema WHERE type = 'index'",
    );
    quit();
    const sound = fs.readFileSync(database());
    const opens = new Set();
    for (const {rootpage: page} of indexes) {
      rewrite(
        bytes =>
          sound.copy(bytes) &&
          bytes.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES),
      );
      await launch();
      const wasOpen = Launch.is_open;
      const {bytes, told} = await tapBackUp();
      expect(told).toEqual([
        expect.stringMatching(/^Backed up 5 items .* database is damaged/),
      ]);
      expect((await manifestOf(bytes)).items).toEqual(items);
      expect(Launch.is_open).toBe(wasOpen);
      opens.add(wasOpen);
    }
    expect(opens.size).toBe(2);
  });

  test('and restoring that gives a sound archive with the newest item', async () => {
    const before = await holdings();
    await zeroOnePage();
    await launch();
    const older = await tapRestore(zip, CANCEL);
    expect(older.question).toMatch(/It will be set aside.* back up first/);
    await tapRestore((await tapBackUp()).bytes);
    expect(await holdings()).toEqual(before);
    expect((await tapBackUp()).told).toEqual([]);
  });

  test('on both sides of each lost page of items, the last page included', async () => {
    const note = index => `Note ${index}. ${'.'.repeat(900)}`;
    await addMany(450, index => ({
      categoryId: saved.ai,
      title: 'Many',
      note: note(index),
    }));
    const lost = new Set();
    rewrite(bytes => {
      for (const index of [100, 300, 449]) {
        // An index holds the note too, but without its capital.
        const start =
          Math.floor(bytes.indexOf(note(index)) / PAGE_BYTES) * PAGE_BYTES;
        const page = bytes.subarray(start, start + PAGE_BYTES);
        String(page)
          .match(/Note \d+\./g)
          .forEach(found => lost.add(found));
        page.fill(0);
      }
    });
    await launch();
    const {items} = await manifestOf((await tapBackUp()).bytes);
    expect([lost.size > 3, items.length]).toEqual([true, 455 - lost.size]);
  });

  test('under a new category, if theirs are lost', async () => {
    await zeroOnePage('Category');
    await launch();
    const {bytes} = await tapBackUp();
    await install();
    await restore(bytes);
    expect(outline()).toEqual(
      Array(5).fill(expect.stringMatching(/^Recovered\//)),
    );
  });

  test('and no file if that is nothing', async () => {
    await zeroOnePage('Item');
    await launch();
    expect(await tapBackUp()).toEqual({
      told: [expect.stringMatching(/^No backup .* is damaged/)],
    });
  });
});
