import {Buffer} from 'node:buffer';
import {randomBytes, randomUUID} from 'node:crypto';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {addImage, addPath} from '../storage/support';
import {dialog} from '../support/fakes/document_picker';
import {readZip, writeZip} from '../support/zip_files';
import {
  backUp,
  edited,
  everything,
  furnish,
  install,
  lyingEntry,
  restore,
  strays,
} from './support';

let zip, files;
beforeAll(async () => {
  await install();
  await furnish();
  zip = await backUp();
  files = await readZip(zip);
});

const plus = (...more) => writeZip([...files, ...more]);
const replacing = (index, ...file) =>
  writeZip(files.with(index, [files[index][0], ...file]));

const lyingManifest = (...claims) =>
  writeZip(files.with(0, lyingEntry('backup.json', ...claims)));

const inUtf16 = start => Buffer.from(`${start}${files[0][1]}`, 'utf16le');

/** The files from `first` on claim to be compressed by this method. */
const compressedBy = (compressionMethod, first) =>
  writeZip(
    files.map(([name, bytes], index) => [
      name,
      bytes,
      index < first
        ? {}
        : {
            passThrough: true,
            compressionMethod,
            crc32: 0,
            uncompressedSize: bytes.length,
          },
    ]),
  );

const NO_BACKUP = /not a backup from this app/;
const OUTSIDE = /names a path outside its own folder/;
const UNREADABLE = /damaged: its list of items cannot be read/;
const ENCODING = /not in UTF-8.*Save it as UTF-8/;
const COMPRESSION = /compression that the app cannot read.*zip it again/;

const FILES = [
  ['an empty file', () => '', NO_BACKUP],
  ['a picture', () => 'RIFF....WEBPVP8 ', NO_BACKUP],
  ['another zip', () => writeZip([['a.txt', 'a']]), NO_BACKUP],
  ['another app’s backup', () => replacing(0, '{"version": 9}'), NO_BACKUP],
  ['a manifest of null', () => replacing(0, 'null'), NO_BACKUP],
  ['half a backup', () => zip.subarray(0, zip.length / 2), /incomplete/],
  ['all but its last bytes', () => zip.subarray(0, -30), /incomplete/],
  [
    'half a manifest',
    () => replacing(0, files[0][1].subarray(0, 200)),
    UNREADABLE,
  ],
  ['a manifest in UTF-16', () => replacing(0, inUtf16('\ufeff')), ENCODING],
  [
    'UTF-16 the other way round',
    () => replacing(0, inUtf16('\ufeff').swap16()),
    ENCODING,
  ],
  [
    'plain letters in UTF-16',
    () => replacing(0, Buffer.from('{"format": 1}', 'utf16le')),
    ENCODING,
  ],
  [
    'a manifest in Latin-1',
    () => replacing(0, Buffer.from('{"é": 1}', 'latin1')),
    ENCODING,
  ],
  [
    'a changed bit in the manifest',
    () => Buffer.from(zip).fill('!', 200, 201),
    UNREADABLE,
  ],
  ['BZip2', () => compressedBy(12, 0), COMPRESSION],
  ['images in LZMA', () => compressedBy(14, 1), COMPRESSION],
  ['two backups', () => plus(['old/backup.json', '{}']), /more than one/],
  ['a password', () => writeZip(files, {password: 'a'}), /has a password/],
  ...['../a', 'a/../../b', '/a', 'a\\..\\..\\b', 'C:\\a'].map(name => [
    `the path ${name}`,
    () => plus([name, 'a']),
    OUTSIDE,
  ]),
  ['a folder outside', () => plus(['../a/']), OUTSIDE],
  ['a manifest beyond its header', () => lyingManifest(1000), UNREADABLE],
  ['a manifest of padding', () => lyingManifest(5e6), /far more than a backup/],
  [
    'a manifest too long to read',
    () => lyingManifest(3e8, 0),
    /at most 200 MB/,
  ],
];

describe.each(['ios', 'android'])('on %s, a restore refuses', os => {
  test.each(FILES)('%s', async (_, make, message) => {
    await install(os);
    await addImage(...(await addPath('Mine')));
    const before = everything();
    await expect(restore(await make())).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringMatching(message),
    });
    expect([everything(), strays(), dialog.lent.size]).toEqual([before, [], 0]);
  });
});

/** Sets a field by its path, such as "items.2.link.url". */
const setting = (path, value) => manifest => {
  const keys = path.split('.');
  const last = keys.pop();
  const owner = keys.reduce((record, key) => record[key], manifest);
  owner[last] = typeof value === 'function' ? value(manifest) : value;
};

const NOT_HTTP = /item 3 .*no http or https address/;

test.each([
  ['version', 3, /newer version/],
  ['version', '1', /no known version/],
  ['items', {}, /list of items or of categories is missing/],
  ['settings', null, /no settings data/],
  ['settings.webpQuality', 101, /“webpQuality”/],
  ['settings.sort', 'size', /“sort”/],
  ['categories.0', 'Research', /category 1 .*no category data/],
  ['categories.0.name', ' ', /Enter a name/],
  ['categories.0.name', 'a'.repeat(61), /at most 60/],
  ['categories.0.parentId', ({categories}) => categories[1].id, /parent/],
  ['categories.1.parentId', randomUUID(), /category 2 .*parent/],
  ['categories.1.depth', 3, /“depth”/],
  ['categories.1.sortOrder', 0.5, /“sortOrder”/],
  ['items.0', null, /item 1 .*no item data/],
  ['items.0.id', "'; DROP TABLE Item", /“id”/],
  ['items.1.id', ({items}) => items[0].id, /item 2 .*used twice/],
  ['items.0.type', 'video', /“type”/],
  ['items.0.type', 'link', /no link data/],
  ['items.0.title', '', /Enter a title/],
  ['items.0.title', 7, /“title”/],
  ['items.0.title', 'a'.repeat(121), /at most 120/],
  ['items.0.note', 'a'.repeat(5001), /at most 5,?000/],
  ['items.0.note', undefined, /“note”/],
  ['items.0.categoryId', randomUUID(), /category is missing/],
  ['items.0.createdAt', '2027', /“createdAt”/],
  ['items.0.lastOpenedAt', 1e16, /“lastOpenedAt”/],
  ['items.0.image.width', 4097, /“width”/],
  ['categories.0.aliases', ['a'], /“aliases”/],
  ['items.0.image.parts', [], /“parts”/],
  ['items.0.image.parts.0', null, /no part data/],
  ['items.0.image.parts.0.height', 4097, /“height”/],
  ['items.0.image.parts.0.width', 5, /not all as wide/],
  ['items.0.image.format', 'png', /“format”/],
  ['items.0.image.parts.0.filePath', '../archive.sqlite', OUTSIDE],
  ['items.0.image.thumbPath', '/data/a.webp', OUTSIDE],
  ['items.0.image.thumbPath', 'backup.json', /one file twice/],
  ['items.1.image', ({items}) => items[0].image, /one file twice/],
  ...[
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)//https://example.org',
    'file:///a',
    'intent://example.org',
    'example.org',
    ' https://example.org',
    'https://',
    'https://example.org/\nfile:///a',
  ].map(url => ['items.2.link.url', url, NOT_HTTP]),
])('%s of %p is refused before the question', async (path, value, message) => {
  await install();
  const confirm = jest.fn();
  const restoring = restore(await edited(zip, setting(path, value)), {confirm});
  await expect(restoring).rejects.toThrow(message);
  expect(confirm).not.toHaveBeenCalled();
});

test('what the first release could store is taken, and keys are made afresh', async () => {
  const url = `https://www.intranet/${randomBytes(5000).toString('hex')}`;
  const old = await edited(zip, ({categories, items: [, , link]}) => {
    categories[1].name = '\u200b';
    Object.assign(link, {title: '\u200b', searchText: 'planted'});
    link.link = {url, domain: 'bank.example'};
  });
  await install();
  await restore(old);
  const {items} = await Repository.listItems({search: 'intranet'});
  expect(items).toMatchObject([
    {title: '\u200b', link: {url, domain: 'intranet'}},
  ]);
  expect((await Repository.listItems({search: 'planted'})).items).toEqual([]);
});

test('a link’s domain and the backup’s date may be left out', async () => {
  const bare = await edited(zip, manifest => {
    delete manifest.createdAt;
    delete manifest.items[2].link.domain;
  });
  await install();
  expect(await restore(bare)).toMatchObject({createdAt: null});
  expect((await Repository.listItems({type: 'link'})).items).toMatchObject([
    {link: {domain: 'example.org'}},
  ]);
});
