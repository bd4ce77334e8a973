// A long page is one item, with a file for each part.
import fs from 'node:fs';
import {device} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import {attempt} from '../support/interruptions';
import {
  addImage,
  addParts,
  addPath,
  archivePath,
  imageOf,
  namedFiles,
  partOf,
  readStored,
  relaunch,
  storedFiles,
  thumbnailOf,
  titlesOf,
} from './support';

let inbox;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
});

const contentsOf = ({image}) =>
  image.parts.map(({filePath}) => readStored(filePath));
const marked = (...marks) => marks.map(mark => partOf(mark).bytes);

test('twelve parts are one item, which has them in order and the size of them all', async () => {
  const {id} = await addParts(inbox, 12);
  await relaunch();
  const item = await Repository.getItem(id);
  expect((await Repository.listItems()).items).toEqual([item]);
  expect(item.image).toMatchObject({
    filePath: item.image.parts[0].filePath,
    width: 600,
    height: 4800,
    bytes: 12000,
  });
  expect(contentsOf(item)).toEqual(
    marked(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12),
  );
});

test.each([
  ['the item', ({id}) => Repository.deleteItem(id)],
  ['its category', () => Repository.deleteCategory(inbox)],
])(
  'Storage used counts every part, and deleting %s removes them',
  async (_, remove) => {
    const {bytes} = await Repository.usage();
    const item = await addParts(inbox, 3);
    expect(await Repository.usage()).toMatchObject({
      bytes: bytes + 3200,
      images: 1,
    });
    await remove(item);
    expect([storedFiles(), namedFiles()]).toEqual([[], []]);
  },
);

test('while files are written, others use the database, and the sweep spares those files', async () => {
  const sweeps = [];
  device.beforeStep = async step => {
    if (step === 'finish file') {
      sweeps.push(await Repository.sweep());
    }
  };
  expect(contentsOf(await addParts(inbox, 3))).toEqual(marked(1, 2, 3));
  expect(sweeps).toHaveLength(5);
  expect(storedFiles()).toEqual(namedFiles());
});

describe('of a stored page', () => {
  let page, changed;
  beforeEach(async () => {
    const thumbnail = {...thumbnailOf(), start: 250};
    page = await addImage(inbox, {image: {...imageOf(1, 4), thumbnail}});
    const [first, , third] = page.image.parts;
    changed = {
      quality: 80,
      parts: [first, partOf(9), third],
      thumbnail,
    };
  });

  test('Edit again keeps the files that it is given, and removes the rest', async () => {
    const saved = await Repository.saveItem({id: page.id, image: changed});
    expect(contentsOf(saved)).toEqual(marked(1, 9, 3));
    expect(saved.image).toMatchObject({
      parts: [page.image.parts[0], {}, page.image.parts[2]],
      thumbStart: 250,
      height: 1200,
    });
    expect(storedFiles()).toEqual(pathsOf(saved.image).sort());
  });

  test('a copy shares no file, and so outlives the original', async () => {
    const copy = await addImage(inbox, {image: changed});
    expect(contentsOf(page)).toEqual(marked(1, 2, 3, 4));
    await Repository.deleteItem(page.id);
    expect(contentsOf(copy)).toEqual(marked(1, 9, 3));
    expect(readStored(copy.image.thumbPath)).toEqual(thumbnailOf().bytes);
    expect(copy.image.thumbStart).toBe(250);
  });

  test('a damaged part is not copied', async () => {
    fs.truncateSync(archivePath(page.image.parts[2].filePath), 500);
    await expect(addImage(inbox, {image: changed})).rejects.toMatchObject({
      kind: 'file-damaged',
    });
    expect(storedFiles()).toEqual(pathsOf(page.image).sort());
  });

  test.each([
    ['deleted', id => Repository.deleteItem(id), /no longer exists/],
    ['replaced', id => Repository.saveItem({id, image: imageOf()}), /replaced/],
  ])(
    'a save is refused if the page is %s meanwhile',
    async (_, meddle, words) => {
      device.beforeStep = step => {
        if (step === 'create file') {
          device.beforeStep = () => {};
          return meddle(page.id);
        }
      };
      await expect(
        Repository.saveItem({id: page.id, image: changed}),
      ).rejects.toThrow(words);
      expect(storedFiles()).toEqual(namedFiles());
    },
  );
});

test('a last part that finds no room takes the others with it', async () => {
  device.freeBytes = 2700;
  await expect(addParts(inbox, 3)).rejects.toMatchObject({kind: 'no-space'});
  expect([await titlesOf(), storedFiles()]).toEqual([[], []]);
});

test('a save that is cancelled at any step before its transaction leaves nothing', async () => {
  const page = {
    type: 'image',
    title: 'Page',
    categoryId: inbox,
    image: imageOf(1, 3),
  };
  const {steps} = await attempt(() => Repository.saveItem(page));
  await Repository.deleteItems(await Repository.listItemIds({}));
  for (let at = 0; at < steps.indexOf('BEGIN IMMEDIATE'); at++) {
    const saving = new AbortController();
    let index = 0;
    device.beforeStep = () => index++ === at && saving.abort();
    await expect(Repository.saveItem(page, saving)).rejects.toMatchObject({
      kind: 'cancelled',
    });
    expect([await titlesOf(), storedFiles()]).toEqual([[], []]);
  }
});

test('a title that is too long is refused before any file is written', async () => {
  const {problem, steps} = await attempt(() =>
    addImage(inbox, {title: 'x'.repeat(121)}),
  );
  expect(problem.field).toBe('title');
  expect(steps).not.toContain('create file');
});
