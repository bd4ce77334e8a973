// An old phone goes on being used after its backup was restored on a new one.
import {shownTitles} from '../support/stores';
import {CANCEL, KEEP_MINE, tapRestore} from './sheets';
import Repository from '../../src/api/archive/Repository';
import {
  addLink,
  addPath,
  imageOf,
  namedFiles,
  partOf,
  readStored,
  storedFiles,
  textOnDisk,
} from '../storage/support';
import {
  backUp,
  edited,
  everything,
  furnish,
  install,
  keepPhone,
  outline,
  withFlippedBit,
} from './support';

let saved;
beforeEach(async () => {
  saved = await furnish();
});

/** A backup of another phone, which had the same archive and then `change`. */
async function backupAfter(change) {
  const goBack = await keepPhone();
  await change();
  const zip = await backUp();
  await goBack();
  return zip;
}

const chart = () => Repository.getItem(saved.chart.id);
const pixelsOf = ({image}) =>
  image.parts.map(part => readStored(part.filePath));
const markChart = () =>
  Repository.saveItem({
    id: saved.chart.id,
    note: 'Later',
    image: imageOf(7, 2),
  });

describe('a changed note and a new mark', () => {
  let zip;
  beforeEach(async () => {
    zip = await backupAfter(async () => {
      await markChart();
      await Repository.saveItem({id: saved.link.id, title: 'Renamed'});
    });
  });

  test('are named, and replace the older versions', async () => {
    const {question, result} = await tapRestore(zip);
    expect(question).toMatch(
      /^Take 2 newer versions\? Newer in the backup: “Chart 📈” and “Link”\. 1 item is already here/,
    );
    expect(result).toBe('Took 2 newer versions.');
    expect((await chart()).note).toBe('Later');
    expect(pixelsOf(await chart())).toEqual([partOf(7).bytes, partOf(8).bytes]);
    expect(shownTitles()).toContain('Renamed');
    expect(storedFiles()).toEqual(namedFiles());
    expect((await tapRestore(zip)).question).toMatch(
      /Everything .* is already here/,
    );
    expect(textOnDisk()).not.toContain('"50%"');
  });

  test('can be left, and the result says so', async () => {
    const before = everything();
    expect((await tapRestore(zip, CANCEL)).result).toBeNull();
    expect((await tapRestore(zip, KEEP_MINE)).result).toBe(
      'Newer in the backup, but you kept yours: “Chart 📈” and “Link”.',
    );
    expect(everything()).toEqual(before);
  });
});

test('a new mark alone is a newer version, though the file is the same size', async () => {
  const zip = await backupAfter(() =>
    Repository.saveItem({id: saved.chart.id, image: imageOf(7)}),
  );
  await tapRestore(zip);
  expect(pixelsOf(await chart())).toEqual([partOf(7).bytes]);
});

test('a newer version keeps the parts that it shares, and the later opening', async () => {
  const {id, image} = await markChart();
  const zip = await backupAfter(async () => {
    const parts = [image.parts[0], partOf(9)];
    await Repository.saveItem({id, image: {...imageOf(9, 2), parts}});
    await Repository.saveItem({id: saved.link.id, note: 'Later'});
  });
  await tapRestore(await edited(zip, ({items}) => (items[2].lastOpenedAt = 5)));
  expect((await chart()).image.parts[0]).toEqual(image.parts[0]);
  expect(pixelsOf(await chart())).toEqual([partOf(7).bytes, partOf(9).bytes]);
  const link = await Repository.getItem(saved.link.id);
  expect([link.note, link.lastOpenedAt > 5]).toEqual(['Later', true]);
});

test('a newer image that is damaged replaces no whole one, and a good copy still can', async () => {
  let path;
  const zip = await backupAfter(async () => {
    path = (await markChart()).image.parts[1].filePath;
  });
  const {question} = await tapRestore(await withFlippedBit(zip, path));
  expect(question).toContain('damaged in the backup: “Chart 📈”.');
  expect(await chart()).toMatchObject({
    note: 'Later',
    image: saved.chart.image,
  });
  await tapRestore(zip);
  expect(pixelsOf(await chart())).toEqual([partOf(7).bytes, partOf(8).bytes]);
});

test('what is newer here, or differs with the same date, stays and is named', async () => {
  const zip = await edited(
    await backUp(),
    ({items}) => (items[2].note = 'By hand'),
  );
  await markChart();
  await Repository.renameCategory(saved.ai, 'ML');
  expect((await tapRestore(zip)).question).toBe(
    'Nothing to restore Newer here, and so kept: the category “ML” and “Chart 📈”. Different in the backup but no newer, and so kept: “Link”.',
  );
});

describe('a category that was renamed, and a new one with its old name, are two', () => {
  let zip;
  beforeEach(async () => {
    await install();
    const [receipts] = await addPath('Receipts');
    await addLink(receipts, {title: 'Old'});
    zip = await backupAfter(async () => {
      await Repository.renameCategory(receipts, 'Last year');
      await addLink(...(await addPath('Receipts')), {title: 'New'});
    });
  });

  test('with the newer name', async () => {
    expect((await tapRestore(zip)).question).toMatch(
      /^Add 1 item and 1 category\? Newer in the backup: the category “Receipts”/,
    );
    expect(outline()).toEqual(['Last year/Old', 'Receipts/New']);
  });

  test('with my own name', async () => {
    expect((await tapRestore(zip, KEEP_MINE)).result).toContain(
      'to fit in here: the category “Receipts (2)”.',
    );
    expect(outline()).toEqual(['Receipts (2)/New', 'Receipts/Old']);
  });
});

test('categories that traded names and places come out as they are in the backup', async () => {
  const [other] = await addPath('Other');
  const [last] = await addPath('Last');
  await addLink(other, {title: 'Traded'});
  let expected;
  const zip = await backupAfter(async () => {
    await Repository.moveCategory(saved.ai, null);
    await Repository.moveCategory(saved.research, saved.ai);
    await Repository.renameCategory(other, 'Spare');
    await Repository.renameCategory(last, 'Other');
    await Repository.renameCategory(other, 'Last');
    expected = outline();
  });
  await tapRestore(zip);
  expect(outline()).toEqual(expected);
});

test('a move that would make a loop here is left, and named', async () => {
  const [other] = await addPath('Other');
  const zip = await backupAfter(() =>
    Repository.moveCategory(other, saved.research),
  );
  await Repository.moveCategory(saved.research, other);
  expect((await tapRestore(zip)).question).toMatch(
    /^Nothing to restore .*cannot take it here: the category “Other”/,
  );
});

test('a category that was merged by name is still known after a rename, on any phone', async () => {
  await addPath('Empty');
  const [zip, goBack] = [await backUp(), await keepPhone()];
  await install();
  const ids = [...(await addPath('research')), ...(await addPath('EMPTY'))];
  await tapRestore(zip);
  expect((await tapRestore(zip)).question).toMatch(/Everything/);
  await Repository.renameCategory(ids[0], 'Work');
  await Repository.renameCategory(ids[1], 'Void');
  expect((await tapRestore(zip)).question).toMatch(/^Nothing to restore/);

  const merged = await backUp();
  await install();
  await tapRestore(merged);
  expect((await tapRestore(zip)).question).toMatch(/^Nothing to restore/);
  await goBack();
  expect((await tapRestore(merged)).result).toBe('Took 2 newer versions.');
  expect(outline()).toContain('Work/AI/Link');
});
