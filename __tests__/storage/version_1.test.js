// version_1/ is an archive as the first release wrote it. Never regenerate it:
// every later release has to open it whole.
import fs from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {addImage, archivePath, relaunch, titlesOf} from './support';
import contents from './version_1/contents.json';

const fixture = name => join(__dirname, 'version_1', name);

beforeEach(async () => {
  fs.cpSync(fixture('images'), archivePath('images'), {recursive: true});
  const database = gunzipSync(fs.readFileSync(fixture('archive.sqlite.gz')));
  fs.writeFileSync(archivePath('archive.sqlite'), database);
  await relaunch();
});

test('every category, item and file is there', async () => {
  expect(await Repository.listCategories()).toMatchObject(contents.categories);
  const {items} = await Repository.listItems();
  expect(items).toMatchObject(contents.items);
  const {filePath, thumbPath} = items.find(item => item.image).image;
  for (const path of [filePath, thumbPath]) {
    const bytes = Uint8Array.from(fs.readFileSync(fixture(path)));
    expect(await Repository.readImage(path)).toEqual(bytes);
  }
});

test('its stored keys still serve search, duplicates and new items', async () => {
  expect(await titlesOf({search: 'ÄGY'})).toEqual(['Chart 📈']);
  expect(await Repository.findDuplicate('WWW.example.org/Page')).toMatchObject({
    title: 'Opened link',
  });
  await addImage(contents.categories[0].id, {title: 'Diagram'});
  expect(await titlesOf({sort: 'title'})).toEqual([
    'Bücher',
    'Chart 📈',
    'Diagram',
    'Opened link',
  ]);
});

test('it ends up with the schema of a new archive', async () => {
  const schema = () =>
    query('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name').map(
      ({sql}) => sql.replace(/\s+/g, ' '),
    );
  const opened = schema();
  reinstall();
  await Repository.open();
  expect(opened).toEqual(schema());
});
