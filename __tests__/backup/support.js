import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {basename, join} from 'node:path';
import {deflateRawSync} from 'node:zlib';
import {device, query, quit, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {pathsOf} from '../../src/api/archive/fields';
import Backups from '../../src/api/backup/Backups';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
  storedFiles,
} from '../storage/support';
import {dialog, inUserFiles} from '../support/fakes/document_picker';
import {attempt} from '../support/interruptions';
import {listZip, readZip, writeZip} from '../support/zip_files';

export const SETTINGS = {webpQuality: 65, defaultCategoryId: null, sort: 'old'};

// The wait for iOS's dialog to slide away would be most of these tests' time.
const wait = setTimeout;
global.setTimeout = (then, ms) => wait(then, ms === 500 ? 0 : ms);

/** A user who agrees to everything, and cancels nothing. */
export const watcher = overrides => ({
  signal: new AbortController().signal,
  onProgress() {},
  confirm: () => ({absent: true, later: true, earlier: true}),
  ...overrides,
});

/** Runs `job(watcher)`, and taps Cancel during step number `at`. */
export function cancelledAt(at, job) {
  const controller = new AbortController();
  return attempt(
    () => job({signal: controller.signal}),
    index => index === at && controller.abort(),
  );
}

export async function install(os) {
  reinstall(os);
  await Repository.open();
}

/** Research > AI, with two images and a link that has been opened. */
export async function furnish() {
  const [research, ai] = await addPath('Research', 'AI');
  const chart = await addImage(ai, {title: 'Chart 📈', note: 'Текст\n"50%"'});
  const photo = await addImage(research, {
    title: '../Photo',
    image: imageOf(2),
  });
  const link = await addLink(ai, {url: 'www.example.org/a?b=c'});
  await Repository.noteOpened(link.id);
  return {research, ai, chart, photo, link};
}

export const userFiles = () => fs.readdirSync(inUserFiles(''));

/** The bytes of a new backup, which is then taken off the phone. */
export async function backUp(settings = SETTINGS) {
  const {fileName} = await Backups.backUp(settings, watcher());
  const bytes = fs.readFileSync(inUserFiles(fileName));
  fs.rmSync(inUserFiles(fileName));
  return bytes;
}

export function offerFile(bytes) {
  dialog.picks = 'My 100% #1.zip';
  fs.writeFileSync(inUserFiles(dialog.picks), bytes);
}

export async function restore(bytes, overrides) {
  offerFile(bytes);
  return Backups.restore(await Backups.pickFile(), watcher(overrides));
}

export async function manifestOf(bytes) {
  return JSON.parse(new Map(await readZip(bytes)).get('backup.json'));
}

/** The backup again, after `change(manifest)` has edited its manifest. */
export async function edited(bytes, change) {
  const files = new Map(await readZip(bytes));
  const manifest = JSON.parse(files.get('backup.json'));
  change(manifest);
  return writeZip(files.set('backup.json', JSON.stringify(manifest)));
}

/** Every column of every row, derived ones too, and every file's bytes. */
export const everything = () => ({
  categories: query('SELECT * FROM Category ORDER BY id'),
  // Deleting leaves gaps among the serials, so only their order is kept.
  items: query('SELECT * FROM Item ORDER BY serial').map(row => ({
    ...row,
    serial: null,
  })),
  images: query('SELECT * FROM ImageAsset ORDER BY itemId'),
  parts: query('SELECT * FROM ImagePart ORDER BY itemId, position'),
  aliases: query('SELECT * FROM CategoryAlias ORDER BY id'),
  links: query('SELECT * FROM LinkData ORDER BY itemId'),
  files: storedFiles().map(path => [
    path,
    fs.readFileSync(archivePath(path), 'base64'),
  ]),
});

/** The items, each with its files' bytes in place of their names. */
export async function holdings() {
  const read = path =>
    fs.existsSync(path) ? fs.readFileSync(path, 'base64') : null;
  const {items} = await Repository.withAllRows(rows => rows);
  return items.map(({image, ...item}) => ({
    ...item,
    files: pathsOf(image).map(path => read(archivePath(path))),
  }));
}

/** Each item as "Root/Child/Title". */
export function outline() {
  const {categories, items} = everything();
  const pathOf = id => {
    const {parentId, name} = categories.find(each => each.id === id);
    return parentId ? `${pathOf(parentId)}/${name}` : name;
  };
  return items.map(item => `${pathOf(item.categoryId)}/${item.title}`).sort();
}

/** Gives a function that puts the phone back as it is now. */
export async function keepPhone() {
  quit();
  const {os} = device;
  const copy = fs.mkdtempSync(join(device.appFolder, '../../kept-'));
  fs.cpSync(device.documents, copy, {recursive: true});
  await Repository.open();
  return async () => {
    reinstall(os);
    fs.cpSync(copy, device.documents, {recursive: true});
    await Repository.open();
  };
}

/** A backup of another phone, which had the same archive and then `change`. */
export async function backupAfter(change) {
  const goBack = await keepPhone();
  await change();
  const zip = await backUp();
  await goBack();
  return zip;
}

export const HARMS = {
  removed: path => fs.rmSync(path),
  emptied: path => fs.truncateSync(path),
  halved: path => fs.truncateSync(path, Math.floor(fs.statSync(path).size / 2)),
  zeroed: path => fs.writeFileSync(path, fs.readFileSync(path).fill(0)),
  'zeroed inside': path =>
    fs.writeFileSync(path, fs.readFileSync(path).fill(0, 40)),
};

/** Spoils the first page of a table or an index. No launch reads this index. */
export async function zeroOnePage(name = 'LinkData_urlKey') {
  await Repository.open();
  const [{rootpage: page, page_size: size}] = query(
    `SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size
    WHERE name = ?`,
    [name],
  );
  quit();
  const path = archivePath('archive.sqlite');
  fs.writeFileSync(
    path,
    fs.readFileSync(path).fill(0, (page - 1) * size, page * size),
  );
}

/** The backup with one bit changed in the middle of each of these stored files. */
export async function withFlippedBit(zip, ...paths) {
  const bytes = Buffer.from(zip);
  for (const {filename, offset} of await listZip(zip)) {
    if (paths.some(path => basename(path) === filename)) {
      const at = bytes.indexOf('RIFF', offset) + 50;
      bytes[at] += bytes[at] % 2 ? -1 : 1;
    }
  }
  return bytes;
}

/** A file for `writeZip`: millions of zeros, under a header that gives this size. */
export const lyingEntry = (name, uncompressedSize, level) => [
  name,
  deflateRawSync(Buffer.alloc(5e6), {level}),
  {passThrough: true, compressionMethod: 8, crc32: 0, uncompressedSize},
];

/** Whatever the app keeps on the phone besides the archive's own files. */
export const strays = () =>
  fs
    .readdirSync(device.appFolder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .filter(({name}) => !/^(archive\.sqlite|reserve$)/.test(name))
    .filter(({parentPath}) => !/archive[-\d]*\/images$/.test(parentPath))
    .map(({name}) => name);
