// Damage in the archive's files, in its database, and in the backup.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {device, quit} from '../support/phone';
import {launch, shownTitles} from '../support/stores';
import {CANCEL, playSheets, tapRestore} from './sheets';
import Repository from '../../src/api/archive/Repository';
import * as actions from '../../src/components/settings/backup_actions';
import Launch from '../../src/stores/Launch';
import Settings from '../../src/stores/Settings';
import {
  addImage,
  addParts,
  archivePath,
  imageOf,
  namedFiles,
  storedFiles,
} from '../storage/support';
import {readZip, writeZip} from '../support/zip_files';
import {
  backUp,
  furnish,
  HARMS,
  holdings,
  install,
  lyingEntry,
  userFiles,
  withFlippedBit,
  zeroOnePage,
} from './support';

let saved, page, zip, whole;
beforeEach(async () => {
  saved = await furnish();
  page = await addParts(saved.ai, 3);
  [zip, whole] = [await backUp(), await holdings()];
});

test.each(Object.keys(HARMS))(
  'an image, a thumbnail, a part and an overview that were %s are mended',
  async harm => {
    const paths = [
      saved.chart.image.filePath,
      saved.photo.image.thumbPath,
      page.image.parts[1].filePath,
      page.image.overviewPath,
    ];
    paths.forEach(path => HARMS[harm](archivePath(path)));
    const {question, result} = await tapRestore(zip);
    expect(question).toMatch(
      /^Mend 3 images\? .*“Chart 📈”, “..\/Photo” and “Page”/,
    );
    expect([result, await holdings()]).toEqual(['Mended 3 images.', whole]);
    // Under its old name, a cache could still show the damaged file.
    expect(storedFiles().filter(path => paths.includes(path))).toEqual([]);
    expect(storedFiles()).toEqual(namedFiles());
    expect((await tapRestore(zip)).question).toMatch(/Everything/);
  },
);

test('an older backup mends the same image, but never brings back an older one', async () => {
  await Repository.saveItem({id: saved.chart.id, note: 'Later'});
  const covered = await Repository.saveItem({
    id: saved.photo.id,
    image: imageOf(9),
  });
  [saved.chart, covered].forEach(({image}) =>
    fs.rmSync(archivePath(image.filePath)),
  );
  expect((await tapRestore(zip)).result).toMatch(
    /^Mended 1 image\. Still damaged here.*: “..\/Photo”\. Newer here/,
  );
  const [chart, photo] = await holdings();
  expect(chart).toMatchObject({note: 'Later', files: whole[0].files});
  expect(photo.files[0]).toBeNull();
});

test('a backup names each image that it could not save whole', async () => {
  HARMS.halved(archivePath(saved.chart.image.filePath));
  HARMS.emptied(archivePath(page.image.parts[2].filePath));
  HARMS.zeroed(archivePath(saved.photo.image.thumbPath));
  const told = playSheets();
  await actions.backUp();
  expect(told).toEqual([
    expect.stringMatching(
      /3 images not whole: .*“Chart 📈” and “Page”\.\s+Only the preview .*“..\/Photo”/,
    ),
  ]);
  expect(userFiles()).toHaveLength(1);
  expect((await tapRestore(await backUp())).question).toMatch(
    /^Nothing to restore Image .* in the backup: “Chart 📈” and “Page”/,
  );
});

describe.each(['ios', 'android'])('on %s, damage in a backup', os => {
  test('costs two images of 200, which a good copy then mends', async () => {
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
    const {question} = await tapRestore(await withFlippedBit(good, ...paths));
    expect(question).toMatch(
      /^Add 200 items .* damaged in the backup: “No. 70” and “No. 195”\./,
    );
    expect(namedFiles().filter(path => !storedFiles().includes(path))).toEqual(
      paths.sort(),
    );
    expect((await tapRestore(good)).result).toBe('Mended 2 images.');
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
    const {question} = await tapRestore(
      await writeZip(files.with(1, spoil(files[1]))),
    );
    expect(question).toMatch(
      /^Add 4 items .* damaged in the backup: “Chart 📈”\./,
    );
    const [chart, ...others] = await holdings();
    expect([chart.files[0], others]).toEqual([null, whole.slice(1)]);
  });
});

describe.each([
  [
    'is no database',
    true,
    () => fs.writeFileSync(archivePath('archive.sqlite'), 'x'.repeat(9000)),
  ],
  ['is missing', true, () => fs.rmSync(archivePath('archive.sqlite'))],
  ['has a page of zeros', false, zeroOnePage],
])('when the database %s', (_, isFoundAtLaunch, harm) => {
  const oldFiles = () =>
    fs.readdirSync(`${device.documents}/archive/images`).sort();
  const oldDatabase = () =>
    fs.readFileSync(`${device.documents}/archive/archive.sqlite`, 'base64');
  beforeEach(async () => {
    await addImage(saved.ai, {title: 'Not backed up'});
    quit();
    await harm();
    await launch();
    expect(Launch.needs_restore).toBe(isFoundAtLaunch);
  });

  test('a restore sets the archive aside whole, until the user removes it', async () => {
    const before = [oldFiles(), oldDatabase()];
    const {question} = await tapRestore(zip);
    expect(question).toMatch(
      /^Restore 4 items .* damaged\. It will be set aside/,
    );
    expect([Launch.is_open, shownTitles().length]).toEqual([true, 4]);

    quit();
    await launch();
    await Repository.sweep();
    expect([oldFiles(), oldDatabase()]).toEqual(before);
    await Settings.measureUsage();
    expect(Settings.usage.setAsideBytes).toBeGreaterThan(6000);
    await Settings.removeSetAside();
    expect(Settings.usage.setAsideBytes).toBeNull();
    expect(await holdings()).toEqual(whole);
  });

  test('declining leaves it in place, with Restore on offer', async () => {
    await tapRestore(zip, CANCEL);
    expect([Launch.is_open, Launch.needs_restore]).toEqual([false, true]);
    expect(archivePath()).toBe(`${device.documents}/archive`);
  });

  test('a backup saves nothing, and leads to Restore', async () => {
    const told = playSheets();
    await actions.backUp();
    expect(told).toEqual([
      expect.stringMatching(/^No backup .* is (damaged|missing)/),
    ]);
    expect([userFiles(), Launch.needs_restore]).toEqual([[], true]);
  });
});
