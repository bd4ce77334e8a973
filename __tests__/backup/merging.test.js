import fs from 'node:fs';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addPath,
  archivePath,
  imageOf,
  namedFiles,
  partOf,
  readStored,
  storedFiles,
} from '../storage/support';
import {
  backUp,
  edited,
  furnish,
  install,
  outline,
  restore,
  SETTINGS,
} from './support';

describe('a restore', () => {
  let saved, zip;
  beforeEach(async () => {
    await install();
    saved = await furnish();
    zip = await backUp({...SETTINGS, defaultCategoryId: saved.ai});
  });

  test('brings back what was deleted, and leaves what was changed', async () => {
    const {research, chart, link} = saved;
    await Repository.renameCategory(research, 'Work');
    await Repository.deleteItem(link.id);
    const {image} = await Repository.saveItem({
      id: chart.id,
      title: 'Edited',
      image: imageOf(9),
    });
    expect(await restore(zip)).toMatchObject({
      itemCount: 1,
      categoryCount: 0,
      presentCount: 1,
      newerHere: [{title: 'Work'}, {title: 'Edited'}],
      settings: null,
    });
    expect(outline()).toEqual([
      'Work/../Photo',
      'Work/AI/Edited',
      'Work/AI/Link',
    ]);
    expect(readStored(image.filePath)).toEqual(partOf(9).bytes);
    expect(storedFiles()).toEqual(namedFiles());
  });

  test('files into categories of the same path, and points the default there', async () => {
    await install();
    await addPath('AI');
    const [, ai] = await addPath('RESEARCH', 'a i');
    expect(await restore(zip)).toMatchObject({
      categoryCount: 0,
      settings: {...SETTINGS, defaultCategoryId: ai},
    });
    expect(outline()).toContain('RESEARCH/a i/Link');
  });

  test('puts a category beside its parent when that is now on the last level', async () => {
    await Repository.deleteCategory(saved.ai);
    const [, second] = await addPath('One', 'Two');
    await Repository.moveCategory(saved.research, second);
    expect(await restore(zip)).toMatchObject({
      itemCount: 2,
      categoryCount: 1,
      adjusted: [{title: 'AI'}],
    });
    expect(outline()).toContain('One/Two/AI/Link');
  });

  test('never writes over a file that is here, even one that has gone missing', async () => {
    const {filePath, thumbPath} = saved.chart.image;
    fs.rmSync(archivePath(thumbPath));
    const twin = await edited(zip, ({items: [chart]}) => {
      chart.id = '00000000-0000-4000-8000-000000000000';
    });
    await restore(twin);
    const {image} = await Repository.getItem(
      '00000000-0000-4000-8000-000000000000',
    );
    expect(image.filePath).not.toBe(filePath);
    expect(image.thumbPath).not.toBe(thumbPath);
    expect(readStored(image.filePath)).toEqual(partOf().bytes);
  });
});
