// Damage in the archive's files, and in the backup's.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import '../support/stores';
import {playSheets, tapRestore} from './sheets';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import * as actions from '../../src/components/settings/backup_actions';
import {damagedFile} from '../../src/utils/stored_problems';
import {
  addImage,
  addParts,
  archivePath,
  imageOf,
  namedFiles,
  partOf,
  storedFiles,
} from '../storage/support';
import {readZip, writeZip} from '../support/zip_files';
import {
  backUp,
  backupAfter,
  furnish,
  HARMS,
  holdings,
  install,
  lyingEntry,
  userFiles,
  withFlippedBit,
} from './support';

let saved, page, zip, whole;
beforeEach(async () => {
  saved = await furnish();
  page = await addParts(saved.ai, 3);
  [zip, whole] = [await backUp(), await holdings()];
});

test.each(Object.keys(HARMS))(
  'an image, a thumbnail, a part and an overview that were %s are repaired',
  async harm => {
    const paths = [
      saved.chart.image.filePath,
      saved.photo.image.thumbPath,
      page.image.parts[1].filePath,
      page.image.overviewPath,
    ];
    paths.forEach(path => HARMS[harm](archivePath(path)));
    const {question, lists, result} = await tapRestore(zip);
    expect(await holdings()).toEqual(whole);
    expect(question).toMatch(/^Repair 3 images\?/);
    expect(lists).toEqual({repaired: ['Chart 📈', '../Photo', 'Page']});
    expect(result).toBe('Repaired 3 images.');
    // Under its old name, a cache could still show the damaged file.
    expect(storedFiles().filter(path => paths.includes(path))).toEqual([]);
    expect(storedFiles()).toEqual(namedFiles());
    expect((await tapRestore(zip)).question).toMatch(/Everything/);
  },
);

test('an older backup repairs the files that an edit has kept', async () => {
  const parts = [page.image.parts[0], partOf(9)];
  await Repository.saveItem({id: saved.chart.id, note: 'Later'});
  await Repository.saveItem({id: page.id, image: {...imageOf(9, 2), parts}});
  const before = await holdings();
  [saved.chart, page].forEach(({image}) =>
    fs.rmSync(archivePath(image.filePath)),
  );
  expect((await tapRestore(zip)).result).toBe('Repaired 2 images.');
  expect(await holdings()).toEqual(before);
});

describe('where the bytes differ, and both files pass the check', () => {
  const chartPath = () => archivePath(saved.chart.image.filePath);
  const scramble = path =>
    fs.writeFileSync(
      path,
      fs.readFileSync(path).fill('SCRAMBLED BY THE DISK 0123456789', 100, 400),
    );

  test('zeros that were backed up replace no whole image', async () => {
    const spoiled = await backupAfter(() =>
      HARMS['zeroed inside'](chartPath()),
    );
    const {question, lists} = await tapRestore(spoiled);
    expect([question, lists]).toEqual([
      'Nothing to restore',
      {lost: ['Chart 📈']},
    ]);
    expect(await holdings()).toEqual(whole);
  });

  test('the one that does not decode is the damaged one', async () => {
    jest.spyOn(Pixels, 'open').mockImplementation(locate => ({
      ready: locate().then(({file}) => {
        if (fs.readFileSync(file).includes('SCRAMBLED')) {
          throw damagedFile();
        }
      }),
      close() {},
    }));
    scramble(chartPath());
    const spoiled = await backUp();
    expect((await tapRestore(zip)).result).toBe('Repaired 1 image.');
    expect((await tapRestore(spoiled)).lists).toEqual({lost: ['Chart 📈']});
    expect(await holdings()).toEqual(whole);
  });

  test('with no sign of which is damaged, the backup’s comes once as a copy', async () => {
    scramble(chartPath());
    const before = await holdings();
    expect((await tapRestore(zip)).lists).toEqual({
      later: ['Chart 📈: Its picture differs'],
    });
    expect(await holdings()).toMatchObject([
      ...before,
      {files: whole[0].files},
    ]);
    expect((await tapRestore(zip)).question).toMatch(/already here/);
  });
});

test('a backup names each image that it could not save whole', async () => {
  HARMS.halved(archivePath(saved.chart.image.filePath));
  HARMS.emptied(archivePath(page.image.parts[2].filePath));
  HARMS.zeroed(archivePath(saved.photo.image.thumbPath));
  const told = playSheets();
  await actions.backUp();
  expect(told).toEqual([
    expect.stringMatching(
      /without 2 whole images: .*\n“Chart 📈”\n“..\/Photo” \(only its preview\)\n“Page”$/,
    ),
  ]);
  expect(userFiles()).toHaveLength(1);
  expect(await tapRestore(await backUp())).toMatchObject({
    question: 'Nothing to restore',
    lists: {lost: ['Chart 📈', '../Photo: Only its preview', 'Page']},
  });
});

describe.each(['ios', 'android'])('on %s, damage in a backup', os => {
  test('costs two images of 200, which a good copy then repairs', async () => {
    const items = [];
    for (let number = 0; number < 196; number++) {
      items.push(
        await addImage(saved.ai, {
          title: `No. ${number}`,
          image: imageOf(number + 1),
        }),
      );
    }
    const [good, all] = [await backUp(), await holdings()];
    const paths = [70, 195].map(number => items[number].image.filePath);
    await install(os);
    const {question, lists} = await tapRestore(
      await withFlippedBit(good, ...paths),
    );
    expect(question).toMatch(/^Add 200 items/);
    expect(lists.lost).toEqual(['No. 70', 'No. 195']);
    expect(namedFiles().filter(path => !storedFiles().includes(path))).toEqual(
      paths.sort(),
    );
    expect((await tapRestore(good)).result).toBe('Repaired 2 images.');
    expect(await holdings()).toEqual(all);
  });

  test.each([
    ['cut short', ([name]) => [name, 'RIFF']],
    ['all zeros', ([name, bytes]) => [name, Buffer.alloc(bytes.length)]],
    ['larger than its header says', ([name]) => lyingEntry(name, 1000)],
    ['larger than the manifest says', ([name]) => lyingEntry(name, 5e6)],
  ])('costs only an image that is %s', async (_, spoil) => {
    const files = await readZip(zip);
    await install(os);
    const {lists} = await tapRestore(
      await writeZip(files.with(1, spoil(files[1]))),
    );
    expect(lists.lost).toEqual(['Chart 📈']);
    const [chart, ...others] = await holdings();
    expect([chart.files[0], others]).toEqual([null, whole.slice(1)]);
  });
});
