// Each zip is a backup as a release wrote it, of an archive in ../storage/. Never
// regenerate one: every later release has to restore it whole.
import fs from 'node:fs';
import {join} from 'node:path';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import {archivePath, titlesOf} from '../storage/support';
import {install, restore} from './support';

const read = (...parts) => fs.readFileSync(join(__dirname, ...parts));

test.each([
  ['version_1/browser.zip', 'version_1'],
  ['version_1/android.zip', 'version_1'],
  ['version_1/ios.zip', 'version_1'],
  ['version_2/backup.zip', 'version_3'],
])('%s restores whole', async (zip, archive) => {
  const original = path => read('../storage', archive, path);
  const contents = JSON.parse(original('contents.json'));
  await install();
  const {settings} = await restore(read(zip));
  expect(settings).toEqual({
    webpQuality: 65,
    defaultCategoryId: contents.categories[2].id,
    sort: 'title',
  });
  expect(await Repository.listCategories()).toMatchObject(contents.categories);
  const {items} = await Repository.listItems();
  expect(items).toMatchObject(contents.items);
  expect(await titlesOf({search: 'ÄGY'})).toEqual(['Chart 📈']);

  const paths = items.flatMap(({image}) => pathsOf(image));
  expect(paths).not.toEqual([]);
  for (const path of paths) {
    expect(fs.readFileSync(archivePath(path))).toEqual(original(path));
  }
});
