import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {device} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import Backups from '../../src/api/backup/Backups';
import {
  addImage,
  addMany,
  addPath,
  archivePath,
  imageOf,
  thumbnailOf,
  titlesOf,
} from '../storage/support';
import {dialog, inUserFiles} from '../support/fakes/document_picker';
import {listZip, readZip, writeZip} from '../support/zip_files';
import {
  backUp,
  everything,
  furnish,
  install,
  manifestOf,
  restore,
  SETTINGS,
  strays,
  userFiles,
  watcher,
} from './support';

test.each([
  ['ios', 'android'],
  ['android', 'ios'],
])('every row and file goes from %s to %s', async (from, to) => {
  await install(from);
  const {ai} = await furnish();
  const thumbnail = {...thumbnailOf(), start: 250};
  await addImage(ai, {image: {...imageOf(1, 3), thumbnail}});
  const [before, order] = [everything(), await titlesOf()];
  const settings = {...SETTINGS, defaultCategoryId: ai};
  const zip = await backUp(settings);
  expect([everything(), strays()]).toEqual([before, []]);

  await install(to);
  expect(await restore(zip)).toMatchObject({settings});
  expect([everything(), await titlesOf()]).toEqual([before, order]);
  expect([strays(), dialog.lent.size]).toEqual([[], 0]);

  expect(await restore(zip)).toMatchObject({
    absent: [],
    later: [],
    earlier: [],
    repaired: [],
  });
  expect(everything()).toEqual(before);
});

describe('with an archive', () => {
  let saved;
  beforeEach(async () => {
    await install();
    saved = await furnish();
  });

  test('the zip holds its images as they are, and a manifest that names them', async () => {
    fs.writeFileSync(archivePath('images/deleted.webp'), 'secret');
    const zip = await backUp();
    const files = new Map(await readZip(zip));
    const {chart, link, ai, research} = saved;
    const manifest = await manifestOf(zip);
    const time = expect.any(Number);
    const dates = {createdAt: time, updatedAt: time};

    expect(manifest).toEqual({
      format: 'web-screenshot-notes-backup',
      version: 2,
      createdAt: time,
      settings: SETTINGS,
      categories: [
        {id: research, name: 'Research', parentId: null, depth: 0},
        {id: ai, name: 'AI', parentId: research, depth: 1},
      ].map(category => ({...category, sortOrder: 0, aliases: [], ...dates})),
      items: [
        {
          id: chart.id,
          type: 'image',
          title: 'Chart 📈',
          note: 'Текст\n"50%"',
          categoryId: ai,
          ...dates,
          lastOpenedAt: null,
          image: {
            filePath: chart.image.filePath.replace('images/', ''),
            thumbPath: chart.image.thumbPath.replace('images/', ''),
            width: 600,
            height: 400,
            bytes: 1000,
            thumbBytes: 100,
            thumbStart: null,
            overviewPath: null,
            overviewBytes: null,
            parts: [
              {
                filePath: chart.image.filePath.replace('images/', ''),
                width: 600,
                height: 400,
                bytes: 1000,
              },
            ],
            format: 'webp',
            quality: 80,
          },
          link: null,
        },
        expect.objectContaining({title: '../Photo'}),
        expect.objectContaining({
          id: link.id,
          lastOpenedAt: time,
          image: null,
          link: {url: 'https://www.example.org/a?b=c', domain: 'example.org'},
        }),
      ],
    });
    expect(files.get(manifest.items[0].image.filePath)).toEqual(
      fs.readFileSync(archivePath(chart.image.filePath)),
    );
    expect([...files.keys()]).toEqual([
      'backup.json',
      ...Array(4).fill(expect.stringMatching(/^[\da-f-]+(\.thumb)?\.webp$/)),
    ]);
    const methods = (await listZip(zip)).map(each => each.compressionMethod);
    expect(new Set(methods)).toEqual(new Set([0]));
  });

  test('a backup is one moment, whatever is asked for while it runs', async () => {
    const before = everything();
    let changes;
    device.beforeStep = async step => {
      if (step === 'zip file' && !changes) {
        changes = Repository.deleteCategory(saved.ai);
        await new Promise(resolve => setTimeout(resolve, 50));
      }
    };
    const zip = await backUp();
    await changes;
    await install();
    await restore(zip);
    expect(everything()).toEqual(before);
  });

  test('a missing image is reported, and its title and note are kept', async () => {
    fs.rmSync(archivePath(saved.chart.image.filePath));
    const before = everything();
    const missing = {lost: [{title: 'Chart 📈'}]};
    const summary = await Backups.backUp(SETTINGS, watcher());
    expect(summary).toMatchObject(missing);
    const zip = fs.readFileSync(inUserFiles(summary.fileName));
    await install();
    expect(await restore(zip)).toMatchObject(missing);
    expect(everything()).toEqual(before);
  });

  test('backing out of a dialog or the question changes and leaves nothing', async () => {
    const zip = await backUp();
    dialog.backsOut = true;
    expect(await Backups.backUp(SETTINGS, watcher())).toBeNull();
    expect(await Backups.pickFile()).toBeNull();
    expect([userFiles(), strays()]).toEqual([[], []]);

    dialog.backsOut = false;
    await install('android');
    const empty = everything();
    expect(await restore(zip, {confirm: () => null})).toBeNull();
    expect([everything(), strays()]).toEqual([empty, []]);
  });

  const REZIPPED = {
    Finder: files => [
      ['Backup #2/'],
      ['Backup #2/.DS_Store', 'Bud1'],
      ...files.flatMap(([name, bytes]) => [
        [`Backup #2/${name}`, bytes],
        [`__MACOSX/Backup #2/._${name}`, 'attributes'],
      ]),
    ],
    Explorer: files => [
      ...files.map(([name, bytes]) => [`März/März/${name}`, bytes]).reverse(),
      ['März/März/Thumbs.db', 'thumbnails'],
      ['März/desktop.ini', '[ViewState]'],
    ],
    'someone who adds a video': files => [
      ...files,
      ['Holiday.mp4', Buffer.alloc(20e6), {level: 0}],
    ],
    'PowerShell, after Notepad': files =>
      files.map(([name, bytes]) => [
        `Backup\\${name}`,
        name.endsWith('.json')
          ? `\ufeff${String(bytes).replaceAll('\n', '\r\n')}`
          : bytes,
      ]),
  };

  test.each(Object.keys(REZIPPED))(
    'zipped again by %s, it restores the same',
    async tool => {
      const before = everything();
      const zip = await writeZip(REZIPPED[tool](await readZip(await backUp())));
      await install('android');
      await restore(zip);
      expect([everything(), strays()]).toEqual([before, []]);
    },
  );

  test('progress rises through each stage', async () => {
    const zip = await backUp();
    const shares = {};
    const onProgress = (stage, share) => (shares[stage] ??= []).push(share);
    await Backups.backUp(SETTINGS, watcher({onProgress}));
    await install();
    await restore(zip, {onProgress});
    const {saving, ...measured} = shares;
    expect(saving).toEqual([0]);
    expect(Object.keys(measured)).toEqual(['packing', 'reading', 'restoring']);
    for (const list of Object.values(measured)) {
      const percents = list.map(share => Math.round(share * 100));
      expect(percents).toEqual([...percents].sort((a, b) => a - b));
      expect(percents.at(-1)).toBeGreaterThanOrEqual(80);
      expect(percents.at(-1)).toBeLessThanOrEqual(100);
    }
  });
});

test('megabytes of text in any script come back, however they were cut up', async () => {
  await install('android');
  const [categoryId] = await addPath('Inbox');
  await addMany(600, index => ({categoryId, note: '😀я,'.repeat(index * 2)}));
  await addImage(categoryId, {note: '😀'.repeat(5000)});
  const before = everything();
  const zip = await writeZip(await readZip(await backUp()));
  await install();
  await restore(zip);
  expect(everything()).toEqual(before);
});
