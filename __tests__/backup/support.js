import fs from 'node:fs';
import {device, query, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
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
import {readZip, writeZip} from '../support/zip_files';

export const SETTINGS = {webpQuality: 65, defaultCategoryId: null, sort: 'old'};

// The wait for iOS's dialog to slide away would be most of these tests' time.
const wait = setTimeout;
global.setTimeout = (then, ms) => wait(then, ms === 500 ? 0 : ms);

/** A user who agrees to everything, and cancels nothing. */
export const watcher = overrides => ({
  signal: new AbortController().signal,
  onProgress() {},
  confirm: () => true,
  ...overrides,
});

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
  await Repository.markOpened(link.id);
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
  links: query('SELECT * FROM LinkData ORDER BY itemId'),
  files: storedFiles().map(path => [
    path,
    fs.readFileSync(archivePath(path), 'base64'),
  ]),
});

/** Whatever the app keeps on the phone besides the archive's own files. */
export const strays = () =>
  fs
    .readdirSync(device.appFolder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .filter(({name}) => !/^(archive\.sqlite|reserve$)/.test(name))
    .filter(({parentPath}) => parentPath !== archivePath('images'))
    .map(({name}) => name);
