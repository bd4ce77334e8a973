import fs from 'node:fs';
import {join} from 'node:path';
import {device, query, quit} from '../support/phone';
import RNFS from 'react-native-fs';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  namedFiles,
  partOf,
  relaunch,
  readStored,
  storedFiles,
} from './support';

const database = () => archivePath('archive.sqlite');
const leaveStray = () => fs.writeFileSync(archivePath('images/x.webp'), 'x');

let inbox, item;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
  item = await addImage(inbox);
});

test('the database and images are in one folder, which iOS does not back up', () => {
  expect(fs.readdirSync(device.documents)).toEqual(['archive']);
  expect(fs.readdirSync(archivePath())).toEqual([
    'archive.sqlite',
    'images',
    'reserve',
  ]);
  expect(device.excludedFromBackup).toContain(archivePath());
});

test('images still open after the app’s folder is renamed', async () => {
  quit();
  const renamed = join(device.appFolder, '../second');
  fs.renameSync(device.appFolder, renamed);
  device.appFolder = renamed;
  await relaunch();

  const {filePath} = (await Repository.getItem(item.id)).image;
  expect(readStored(filePath)).toEqual(partOf().bytes);
  const {uri} = await Repository.openImageUri(filePath);
  expect(fs.readFileSync(new URL(uri).pathname)).toHaveLength(1000);
});

test('opening lists no images, so it does not slow down as they are added', async () => {
  quit();
  const readDir = jest.spyOn(RNFS, 'readDir');
  await Repository.open();
  expect(readDir.mock.calls).toEqual([[`${device.documents}/`]]);
  readDir.mockRestore();
});

test('a commit is flushed to the disk itself, on a first launch and a later one', async () => {
  const flushing = () =>
    ['fullfsync', 'synchronous'].flatMap(name => query(`PRAGMA ${name}`));
  expect(flushing()).toEqual([{fullfsync: 1}, {synchronous: 2}]);
  await relaunch();
  expect(flushing()).toEqual([{fullfsync: 1}, {synchronous: 2}]);
});

describe('the sweep', () => {
  /** Holds up the next `step` until the function that it resolves to is called. */
  const pauseAt = step =>
    new Promise(onPaused => {
      device.beforeStep = current => {
        if (current.startsWith(step)) {
          device.beforeStep = () => {};
          return new Promise(onPaused);
        }
      };
    });

  function expectBothImagesAndNoStray() {
    expect(namedFiles()).toHaveLength(4);
    expect(storedFiles()).toEqual(namedFiles());
  }

  beforeEach(leaveStray);

  test.each(['create file', 'finish file', 'BEGIN', 'COMMIT'])(
    'spares a save that it finds at "%s"',
    async step => {
      const paused = pauseAt(step);
      const saving = addImage(inbox);
      const resume = await paused;
      const sweeping = Repository.sweep();
      await new Promise(setImmediate);
      resume();
      await Promise.all([saving, sweeping]);
      expectBothImagesAndNoStray();
    },
  );

  test.each(['list folder', 'remove file'])(
    'neither delays nor harms a save that starts at its "%s"',
    async step => {
      const paused = pauseAt(step);
      const sweeping = Repository.sweep();
      const resume = await paused;
      await addImage(inbox);
      resume();
      await sweeping;
      expectBothImagesAndNoStray();
    },
  );
});

describe('an archive that cannot be used', () => {
  const rewrite = change => () => {
    quit();
    fs.writeFileSync(database(), change(fs.readFileSync(database())));
  };
  const readAll = () => ({
    database: fs.existsSync(database())
      ? fs.readFileSync(database(), 'base64')
      : '',
    files: storedFiles(),
  });

  function upgrade() {
    query('PRAGMA user_version = 200');
    query('PRAGMA writable_schema = ON');
    query("UPDATE sqlite_schema SET sql = sql || ' NOVEL' WHERE name = 'Item'");
  }

  async function expectLeftAlone(kind, action) {
    quit();
    leaveStray();
    const before = readAll();
    await expect(action()).rejects.toMatchObject({kind});
    await expect(Repository.sweep()).rejects.toMatchObject({kind});
    await expect(Repository.deleteItem(item.id)).rejects.toMatchObject({kind});
    await expect(action()).rejects.toMatchObject({kind});
    quit();
    expect(readAll()).toEqual(before);
  }

  test.each([
    ['overwritten', 'damaged', rewrite(bytes => bytes.fill('junk'))],
    ['cut short', 'damaged', rewrite(bytes => bytes.subarray(0, 40000))],
    ['someone else’s', 'damaged', () => query('PRAGMA user_version = 0')],
    [
      'of a lower version than its tables',
      'damaged',
      () => query('PRAGMA user_version = 2'),
    ],
    ['from a later app', 'newer', upgrade],
    ['emptied', 'missing', rewrite(() => '')],
    ['gone', 'missing', () => [quit(), fs.rmSync(database())]],
  ])('with its database %s is reported as %s', async (_, kind, spoil) => {
    spoil();
    await expectLeftAlone(kind, Repository.open);
  });

  test('with only links, and its database emptied, is reported as missing', async () => {
    await addLink(inbox);
    await Repository.deleteItem(item.id);
    rewrite(() => '')();
    await expect(Repository.open()).rejects.toMatchObject({kind: 'missing'});
  });

  test.each(['ImageAsset', 'Item_titleKey'])(
    'with damage deep in %s loses no file to the sweep',
    async name => {
      const [{rootpage, page_size: size}] = query(
        'SELECT * FROM sqlite_schema, pragma_page_size WHERE name = ?',
        [name],
      );
      rewrite(bytes => bytes.fill(0, (rootpage - 1) * size, rootpage * size))();
      await expectLeftAlone('damaged', () =>
        Repository.open().then(Repository.sweep),
      );
    },
  );

  test('opens once its database is put back', async () => {
    quit();
    fs.renameSync(database(), archivePath('aside'));
    await expect(Repository.open()).rejects.toMatchObject({kind: 'missing'});
    quit();
    fs.renameSync(archivePath('aside'), database());
    await Repository.open();
    expect(await Repository.getItem(item.id)).toEqual(item);
  });
});
