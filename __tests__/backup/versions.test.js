// Two phones go on being used after one backup was restored on both.
import fs from 'node:fs';
import {shownTitles} from '../support/stores';
import {switching, tapRestore} from './sheets';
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
import {readZip, writeZip} from '../support/zip_files';
import {
  backUp,
  backupAfter,
  edited,
  everything,
  furnish,
  holdings,
  install,
  keepPhone,
  outline,
  withFlippedBit,
} from './support';

const ALL = switching({earlier: true});
const ALREADY_HERE =
  'Nothing to restore Everything in this backup is already here.';

let saved;
beforeEach(async () => {
  saved = await furnish();
});

const change = (item, fields) => Repository.saveItem({id: item.id, ...fields});
const coverChart = () =>
  change(saved.chart, {note: 'Covered', image: imageOf(7, 2)});

async function itemTitled(title) {
  const {items} = await Repository.listItems();
  const item = items.find(each => each.title === title);
  const pixels = item.image?.parts.map(part => readStored(part.filePath));
  return {...item, pixels};
}

const COVERED = {note: 'Covered', pixels: [partOf(7).bytes, partOf(8).bytes]};
const UNCOVERED = {pixels: [partOf(1).bytes]};

describe.each([
  [
    'moves the item',
    () => Repository.moveItems([saved.chart.id], saved.research),
  ],
  [
    'moves it to a new category',
    async () => change(saved.chart, {categoryId: (await addPath('New'))[0]}),
  ],
  [
    'deletes its category and keeps the contents',
    () => Repository.dissolveCategory(saved.ai),
  ],
])('when the other phone only %s', (_, move) => {
  test('it offers nothing new, in either direction', async () => {
    const [unmoved, moved] = [await backUp(), await backupAfter(move)];
    expect((await tapRestore(moved)).question).toBe(ALREADY_HERE);
    await move();
    expect((await tapRestore(unmoved)).question).toBe(ALREADY_HERE);
  });

  test('a cover and a note here stay, and the earlier version can be had', async () => {
    const goBack = await keepPhone();
    await coverChart();
    const [before, goToCovered] = [await holdings(), await keepPhone()];
    await goBack();
    await move();
    const zip = await backUp();
    await goToCovered();

    const {question, lists} = await tapRestore(zip);
    expect(await holdings()).toEqual(before);
    expect(question).toMatch(/^Choose what to add/);
    expect(lists).toEqual({earlier: ['Chart 📈: Its note and picture differ']});
    await tapRestore(zip, ALL);
    expect(await itemTitled('Chart 📈')).toMatchObject(COVERED);
    expect(await itemTitled('Chart 📈 (copy)')).toMatchObject(UNCOVERED);
  });

  test('it gets the cover and the note as a copy', async () => {
    const zip = await backupAfter(coverChart);
    await move();
    const {result} = await tapRestore(zip);
    const mine = await itemTitled('Chart 📈');
    expect(mine).toMatchObject(UNCOVERED);
    expect(await itemTitled('Chart 📈 (copy)')).toMatchObject({
      ...COVERED,
      categoryId: mine.categoryId,
    });
    expect([result, shownTitles().length]).toEqual(['Added 1 copy.', 4]);
  });
});

test('each list says what differs, and is added only if it is switched on', async () => {
  const {chart, photo, link} = saved;
  const zip = await backupAfter(() =>
    change(link, {title: 'Renamed', url: 'example.com'}),
  );
  await change(chart, {image: imageOf(7)});
  await Repository.deleteItem(photo.id);
  const goBack = await keepPhone();
  const added = {
    absent: '../Photo',
    later: 'Renamed (copy)',
    earlier: 'Chart 📈 (copy)',
  };
  for (const [list, title] of Object.entries(added)) {
    await goBack();
    const {lists} = await tapRestore(
      zip,
      switching({absent: false, later: false, [list]: true}),
    );
    expect(lists).toEqual({
      absent: ['../Photo'],
      later: ['Renamed: Its title and address differ'],
      earlier: ['Chart 📈: Its picture differs'],
    });
    expect(shownTitles().sort()).toEqual(['Chart 📈', 'Link', title].sort());
  }
});

test('a copy has files of its own, and its title stays within the limit', async () => {
  const title = 'a'.repeat(120);
  const zip = await backupAfter(() => change(saved.chart, {title}));
  await tapRestore(zip);
  await Repository.deleteItem(saved.chart.id);
  expect(await itemTitled(`${'a'.repeat(113)} (copy)`)).toMatchObject(
    UNCOVERED,
  );
  expect(storedFiles()).toEqual(namedFiles());
  expect((await tapRestore(zip)).question).toBe(ALREADY_HERE);
});

test('a copy that was edited since makes its version an earlier one', async () => {
  const zip = await backupAfter(coverChart);
  await tapRestore(zip);
  await change(await itemTitled('Chart 📈 (copy)'), {title: 'Mine now'});
  expect(Object.keys((await tapRestore(zip)).lists)).toEqual(['earlier']);
});

test('a version with the same date, edited by hand, is ticked', async () => {
  const zip = await edited(
    await backUp(),
    ({items}) => (items[2].note = 'By hand'),
  );
  expect((await tapRestore(zip)).result).toBe('Added 1 copy.');
  expect(outline()).toContain('Research/AI/Link (copy)');
});

test('items of one date are not taken for versions of each other', async () => {
  const oneDate = ({items}) => items.forEach(item => (item.createdAt = 5));
  const zip = await edited(await backUp(), oneDate);
  const later = await edited(
    await backupAfter(() => change(saved.link, {note: 'Later'})),
    oneDate,
  );
  await install();
  await tapRestore(zip);
  await coverChart();
  expect((await tapRestore(later)).lists.later).toEqual([
    'Link: Its note differs',
  ]);
});

test('files that were renamed by hand are known again', async () => {
  const {filePath} = saved.chart.image;
  const name = filePath.replace('images/', '');
  const zip = await backUp();
  const renamed = await writeZip(
    (await readZip(zip)).map(([path, bytes]) => [
      path.replace(name, 'chart.webp'),
      path === 'backup.json'
        ? String(bytes).replaceAll(name, 'chart.webp')
        : bytes,
    ]),
  );
  await Repository.deleteItem(saved.chart.id);
  await tapRestore(renamed);
  const before = everything();
  expect((await tapRestore(renamed)).question).toBe(ALREADY_HERE);
  expect(everything()).toEqual(before);
});

describe('a later picture that is damaged in the backup', () => {
  async function spoiledAfter(fields) {
    let path;
    const good = await backupAfter(async () => {
      path = (await change(saved.chart, {...fields, image: imageOf(7)})).image
        .filePath;
    });
    return [good, await withFlippedBit(good, path)];
  }

  test('is named, and makes no empty copy', async () => {
    const [, spoiled] = await spoiledAfter({});
    expect(await tapRestore(spoiled)).toMatchObject({
      question: 'Nothing to restore',
      lists: {lost: ['Chart 📈']},
    });
  });

  test('does not cost its note, and a good backup repairs the copy', async () => {
    const [good, spoiled] = await spoiledAfter({note: 'Later'});
    expect((await tapRestore(spoiled)).result).toBe(
      'Added 1 copy. 1 image is not whole in the backup.',
    );
    expect((await tapRestore(good)).result).toBe('Repaired 1 image.');
    expect(await itemTitled('Chart 📈 (copy)')).toMatchObject({
      note: 'Later',
      pixels: [partOf(7).bytes],
    });
  });
});

test('a deleted item is listed, and can be left out of a repair', async () => {
  const zip = await backUp();
  await Repository.deleteItem(saved.link.id);
  const before = await holdings();
  fs.rmSync(archivePath(saved.chart.image.filePath));
  const {question, lists, result} = await tapRestore(
    zip,
    switching({absent: false}),
  );
  expect(await holdings()).toEqual(before);
  expect(lists).toEqual({repaired: ['Chart 📈'], absent: ['Link']});
  expect(question).toMatch(/^Add 1 item, and repair 1 image\?/);
  expect(result).toBe('Repaired 1 image.');
});

test('where an image was edited again and then lost, its earlier picture is offered', async () => {
  const zip = await backUp();
  const {image} = await change(saved.chart, {image: imageOf(7)});
  fs.rmSync(archivePath(image.filePath));
  const {lists} = await tapRestore(zip, ALL);
  expect(shownTitles()).toContain('Chart 📈 (copy)');
  expect(lists).toEqual({
    earlier: [
      'Chart 📈: Its picture differs. The picture here is missing or damaged',
    ],
  });
  // What was covered never comes back unasked in the item itself.
  const [chart, , , copy] = await holdings();
  expect([chart.files[0], copy.files[0]]).toEqual([
    null,
    partOf(1).bytes.base64,
  ]);
});
