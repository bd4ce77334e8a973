// Each folder is an archive as a release wrote it. Never regenerate one: every
// later release has to open it whole.
import fs from 'node:fs';
import {join} from 'node:path';
import {query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import {matchedBoxesOf} from '../../src/utils/picture_words';
import {
  addImage,
  archivePath,
  installFixture,
  relaunch,
  titlesOf,
} from './support';

describe.each([1, 2, 3, 4].map(number => `version_${number}`))(
  '%s',
  version => {
    const read = name => fs.readFileSync(join(__dirname, version, name));
    const contents = JSON.parse(read('contents.json'));

    beforeEach(async () => {
      installFixture(version);
      await relaunch();
    });

    test('has every category, item and file', async () => {
      expect(await Repository.listCategories()).toMatchObject(
        contents.categories,
      );
      const {items} = await Repository.listItems();
      expect(items).toMatchObject(contents.items);
      const paths = items.flatMap(({image}) => pathsOf(image));
      expect(paths).not.toEqual([]);
      for (const path of paths) {
        expect(fs.readFileSync(archivePath(path))).toEqual(read(path));
      }
    });

    test('has keys that serve search, duplicates and new items', async () => {
      expect(await titlesOf({search: 'agy текст'})).toEqual(['Chart 📈']);
      expect(await Repository.findDuplicates('example.org/Page')).toMatchObject(
        [{title: 'Opened link'}],
      );
      await addImage(contents.categories[0].id, {title: 'Diagram'});
      expect(await titlesOf({sort: 'title', limit: 4})).toEqual([
        'Bücher',
        'Chart 📈',
        'Diagram',
        'Opened link',
      ]);
    });

    // If this fails, a key is derived in a new way, and that needs a migration.
    test('holds the keys that would be derived today', async () => {
      const keys = () => [
        query('SELECT id, nameKey FROM Category ORDER BY id'),
        query('SELECT id, titleKey, searchText FROM Item ORDER BY id'),
        query('SELECT itemId, urlKey FROM LinkData ORDER BY itemId'),
      ];
      const stored = keys();
      const rows = await Repository.withAllRows(all => all);
      const readings = query(
        'SELECT itemId AS id, * FROM ImageWords WHERE words NOT NULL',
      );
      reinstall();
      await Repository.open();
      await Repository.restoreRows(rows);
      for (const reading of readings) {
        await Repository.storeWords(reading, reading);
      }
      expect(keys()).toEqual(stored);
    });

    test('ends up with the schema of a new archive', async () => {
      const schema = () => [
        query(
          'SELECT * FROM pragma_user_version, pragma_auto_vacuum, pragma_page_size',
        ),
        query(
          'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
        ).map(({sql}) => sql.replace(/\s+/g, ' ')),
      ];
      await Repository.wipeErasedText();
      const opened = schema();
      reinstall();
      await Repository.open();
      expect(opened).toEqual(schema());
    });
  },
);

test('version_4 has the words that were read, and the pictures that still wait', async () => {
  installFixture('version_4');
  await relaunch();
  const {items} = await Repository.listItems({search: 'balcony 1250'});
  expect(items).toMatchObject([{headline: 'Flat to let'}]);
  expect(matchedBoxesOf(items[0], 'balcony')).toHaveLength(2);
  expect(await Repository.countUnread()).toBe(2);
});
