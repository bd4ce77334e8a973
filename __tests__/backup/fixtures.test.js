// version_1/ holds one backup as each system's zip library wrote it. Never
// regenerate them: every later release has to restore them whole.
import fs from 'node:fs';
import {join} from 'node:path';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {archivePath, titlesOf} from '../storage/support';
import contents from '../storage/version_1/contents.json';
import {install, restore} from './support';

const read = (...parts) => fs.readFileSync(join(__dirname, ...parts));

test.each(['browser', 'android', 'ios'])(
  'a backup from %s restores whole',
  async system => {
    await install();
    const {settings} = await restore(read('version_1', `${system}.zip`));
    expect(settings).toEqual({
      webpQuality: 65,
      defaultCategoryId: contents.categories[2].id,
      sort: 'title',
    });
    expect(await Repository.listCategories()).toMatchObject(
      contents.categories,
    );
    const {items} = await Repository.listItems();
    expect(items).toMatchObject(contents.items);
    expect(await titlesOf({search: 'ÄGY'})).toEqual(['Chart 📈']);

    const {filePath, thumbPath} = items.find(item => item.image).image;
    for (const path of [filePath, thumbPath]) {
      expect(fs.readFileSync(archivePath(path))).toEqual(
        read('../storage/version_1', path),
      );
    }
  },
);
