import fs from 'node:fs';
import {query} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
  partOf,
  relaunch,
  readStored,
  storedFiles,
  thumbnailOf,
  titlesOf,
} from './support';

let inbox;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
});
afterEach(() => jest.restoreAllMocks());

const setClock = time => jest.spyOn(Date, 'now').mockReturnValue(time);

test('an image is stored with both files, and survives a relaunch', async () => {
  setClock(1800000000000);
  const item = await addImage(inbox, {title: ' Chart ', note: ' a\nb '});
  await relaunch();

  expect(await Repository.getItem(item.id)).toEqual({
    id: item.id,
    type: 'image',
    title: 'Chart',
    note: ' a\nb ',
    categoryId: inbox,
    createdAt: 1800000000000,
    updatedAt: 1800000000000,
    lastOpenedAt: null,
    link: null,
    image: {
      filePath: expect.stringMatching(/^images\/[\w-]+\.webp$/),
      thumbPath: expect.stringMatching(/^images\/[\w-]+\.thumb\.webp$/),
      width: 600,
      height: 400,
      bytes: 1000,
      thumbBytes: 100,
      thumbStart: null,
      overviewPath: null,
      overviewBytes: null,
      format: 'webp',
      quality: 80,
      parts: [
        {filePath: item.image.filePath, width: 600, height: 400, bytes: 1000},
      ],
    },
  });
  expect(readStored(item.image.filePath)).toEqual(partOf().bytes);
  expect(readStored(item.image.thumbPath)).toEqual(thumbnailOf().bytes);
});

test('Edit again replaces the files under new names and keeps the date', async () => {
  setClock(1000);
  const first = await addImage(inbox);
  setClock(2000);
  const second = await addImage(inbox, {id: first.id, image: imageOf(2)});

  expect(second).toMatchObject({
    id: first.id,
    createdAt: 1000,
    updatedAt: 2000,
  });
  const {filePath, thumbPath} = second.image;
  expect(filePath).not.toBe(first.image.filePath);
  expect(storedFiles()).toEqual([thumbPath, filePath].sort());
  expect(readStored(filePath)).toEqual(partOf(2).bytes);
  expect((await Repository.listItems()).items).toEqual([second]);
});

test('a new item takes the id that is asked for, but never another’s', async () => {
  const first = await addImage(inbox, {newId: 'waiting'});
  const second = await addImage(inbox, {newId: 'waiting'});
  expect(first.id).toBe('waiting');
  expect((await Repository.listItems()).items).toEqual([second, first]);
});

test('a note is read back as it was typed, whatever it holds', async () => {
  const note = '{"a": [1]} \\u0041 \' " \t\r\n\u0001\u2028 😀 null';
  const {id} = await addLink(inbox, {title: '12', note});
  expect(await Repository.getItem(id)).toMatchObject({title: '12', note});
});

test('an update without an image keeps the files', async () => {
  const {id, image} = await addImage(inbox);
  const updated = await addImage(inbox, {id, title: 'New', image: undefined});
  expect(updated).toMatchObject({title: 'New', image});
  expect(storedFiles()).toHaveLength(2);
});

test.each([
  [{title: ' '}, 'title', 'Enter a title'],
  [{note: 'n'.repeat(5001)}, 'note', 'at most 5000'],
  [{categoryId: null}, 'category', 'Choose a category'],
  [{categoryId: 'gone'}, 'category', 'no longer exists'],
  [{type: 'link', url: 'ftp://example.org'}, 'url', 'http and https'],
  [{id: 'gone'}, undefined, 'no longer exists'],
  [{image: undefined}, undefined, 'no image'],
])(
  'refusal %# names its cause and stores nothing',
  async (fields, field, words) => {
    await expect(addImage(inbox, fields)).rejects.toMatchObject({
      kind: 'invalid',
      field,
      message: expect.stringContaining(words),
    });
    expect(query('SELECT * FROM Item')).toEqual([]);
    expect(storedFiles()).toEqual([]);
  },
);

test('a link is stored in full, and opening it changes only lastOpenedAt', async () => {
  const link = await addLink(inbox, {url: 'www.example.org/page'});
  expect(link.link).toEqual({
    url: 'https://www.example.org/page',
    domain: 'example.org',
  });
  setClock(77);
  await Repository.noteOpened(link.id);
  expect(await Repository.getItem(link.id)).toEqual({
    ...link,
    lastOpenedAt: 77,
  });
});

test('a changed address has not been opened, unless the form says when', async () => {
  const {id} = await addLink(inbox, {url: 'example.org/page'});
  setClock(77);
  await Repository.noteOpened(id);
  const openedAfter = async changes =>
    (await Repository.saveItem({id, ...changes})).lastOpenedAt;
  expect(await openedAfter({title: 'Renamed'})).toBe(77);
  expect(await openedAfter({url: ' EXAMPLE.org/page'})).toBe(77);
  expect(await openedAfter({url: 'example.org/other'})).toBeNull();
  expect(await openedAfter({url: 'example.org/3', lastOpenedAt: 88})).toBe(88);
});

test('two forms of one item each write only what they changed', async () => {
  const link = await addLink(inbox, {note: 'Old'});
  await Repository.saveItem({id: link.id, note: 'Kaffir lime'});
  const item = await Repository.saveItem({
    id: link.id,
    title: 'Curry',
    note: undefined,
  });
  expect(item).toEqual({
    ...link,
    title: 'Curry',
    note: 'Kaffir lime',
    updatedAt: item.updatedAt,
  });
  expect(await titlesOf({search: 'curry lime example'})).toEqual(['Curry']);
  expect(await Repository.saveItem({id: link.id, note: ''})).toMatchObject({
    note: '',
  });
});

test('duplicates are every other link with that address, newest first', async () => {
  const first = await addLink(inbox, {url: 'example.org/page'});
  const second = await addLink(inbox, {url: 'http://www.example.org/page'});
  const find = Repository.findDuplicates;
  expect(await find('EXAMPLE.org/page/')).toEqual([second, first]);
  expect(await find('example.org/Page')).toEqual([]);

  const besideFirst = () => find('example.org/page', {exceptId: first.id});
  expect(await besideFirst()).toEqual([second]);
  await addLink(inbox, {id: second.id, url: 'example.net'});
  expect(await besideFirst()).toEqual([]);
});

test('the last items saved name the categories last used, whatever the dates', async () => {
  expect(await Repository.listRecentCategoryIds(3)).toEqual([]);
  const [other] = await addPath('Other');
  setClock(9e12);
  const {id} = await addLink(inbox);
  setClock(1000);
  await addLink(other);
  await Repository.saveItem({id, note: 'Changed later'});
  expect(await Repository.listRecentCategoryIds(3)).toEqual([other, inbox]);
});

test('a missing file is reported, and its record can be deleted', async () => {
  const {id, image} = await addImage(inbox);
  fs.rmSync(archivePath(image.filePath));
  await expect(Repository.locatePart(image.parts[0])).rejects.toMatchObject({
    kind: 'file-missing',
    message: 'Image file not found',
  });
  await Repository.deleteItem(id);
  expect(await Repository.getItem(id)).toBeNull();
  expect(storedFiles()).toEqual([]);
});

test('storage used is added up from rows, thumbnails included', async () => {
  const empty = await Repository.usage();
  await addImage(inbox);
  await addImage(inbox);
  await addLink(inbox);
  fs.rmSync(archivePath('images'), {recursive: true});
  expect(empty.bytes).toBeGreaterThan(0);
  expect(await Repository.usage()).toEqual({
    bytes: empty.bytes + 2200,
    images: 2,
    links: 1,
    setAsideBytes: null,
  });
});

test('calls made at once run in order, and a refusal undoes no other', async () => {
  const results = await Promise.allSettled([
    addLink(inbox),
    Repository.createCategory({name: 'INBOX'}),
    addLink(inbox),
    Repository.listItems(),
  ]);
  expect(results[1].reason.kind).toBe('invalid');
  expect(results[3].value.items).toEqual([results[2].value, results[0].value]);
});
