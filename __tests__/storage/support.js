import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {device, query, quit} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {transact, withLock} from '../../src/api/archive/connection';
import {putItems} from '../../src/api/archive/items';

const lastArchive = () =>
  fs
    .readdirSync(device.documents)
    .filter(name => /^archive-\d+$/.test(name))
    .sort()
    .pop() ?? 'archive';

export const archivePath = (...parts) =>
  join(device.documents, lastArchive(), ...parts);

export const storedFiles = () =>
  fs
    .readdirSync(archivePath('images'))
    .map(name => `images/${name}`)
    .sort();

export const namedFiles = () =>
  [
    ...query('SELECT filePath FROM ImagePart'),
    ...query('SELECT thumbPath, overviewPath FROM ImageAsset'),
  ]
    .flatMap(Object.values)
    .filter(Boolean)
    .sort();

/** Ends the app as a kill would, and gives the contents of all its files. */
function filesOnDisk() {
  quit();
  return fs
    .readdirSync(device.appFolder, {recursive: true})
    .map(name => join(device.appFolder, name))
    .filter(path => fs.statSync(path).isFile())
    .map(path => fs.readFileSync(path));
}

export const textOnDisk = () => Buffer.concat(filesOnDisk()).toString('latin1');
export const bytesOnDisk = () => Buffer.concat(filesOnDisk()).length;

/** Puts an archive that an earlier release wrote where the app will find it. */
export function installFixture(version) {
  const fixture = name => join(__dirname, version, name);
  fs.cpSync(fixture('images'), archivePath('images'), {recursive: true});
  const database = gunzipSync(fs.readFileSync(fixture('archive.sqlite.gz')));
  fs.writeFileSync(archivePath('archive.sqlite'), database);
}

const contentsOf = bytes => ({
  base64: bytes.toString('base64'),
  length: bytes.length,
});

/** A stored file, in the form in which it was given to be saved. */
export const readStored = path =>
  contentsOf(fs.readFileSync(archivePath(path)));

/** Stands in for an encoded image: a WEBP's header, and then `mark` over and over. */
function webpOf(mark, length, {width, height}) {
  const bytes = Buffer.alloc(length, `${mark} abcdefghijklmnopqrstuvwxyz `);
  bytes.write('RIFF....WEBPVP8 ');
  bytes.writeUInt32LE(length - 8, 4);
  bytes.writeUInt16LE(width, 26);
  bytes.writeUInt16LE(height, 28);
  return {bytes: contentsOf(bytes), width, height};
}

export const partOf = (mark = 1, size = {width: 600, height: 400}) =>
  webpOf(mark, 1000, size);

export const thumbnailOf = (mark = 1) =>
  webpOf(mark, 100, {width: 320, height: 213});

/** An image to save. Its parts hold `mark`, `mark + 1` and so on. */
export const imageOf = (mark = 1, partCount = 1, size = undefined) => ({
  quality: 80,
  parts: Array.from({length: partCount}, (_, index) =>
    partOf(mark + index, size),
  ),
  thumbnail: thumbnailOf(mark),
  overview: partCount > 1 ? thumbnailOf(mark + 100) : null,
});

/** Nested categories, each inside the one before. */
export async function addPath(...names) {
  const ids = [];
  for (const name of names) {
    ids.push(
      (await Repository.createCategory({name, parentId: ids.at(-1)})).id,
    );
  }
  return ids;
}

export const addImage = (categoryId, fields) =>
  Repository.saveItem({
    type: 'image',
    title: 'Image',
    note: '',
    categoryId,
    image: imageOf(),
    ...fields,
  });

export const addParts = (categoryId, count) =>
  addImage(categoryId, {title: 'Page', note: 'Long', image: imageOf(1, count)});

/** What reading makes of a picture that says `words`. */
export const readingOf = words => ({
  words,
  headline: words.split('\n')[0],
  places: [{start: 0, y: 10, h: 20, centres: [5, 15]}],
});

/** Stores `words` for the newest picture that waits, and resolves to its item. */
export const readNext = async words =>
  Repository.storeWords(await Repository.nextUnread(), readingOf(words));

export const addLink = (categoryId, fields) =>
  Repository.saveItem({
    type: 'link',
    title: 'Link',
    note: '',
    categoryId,
    url: 'example.org/page',
    ...fields,
  });

/** Adds `count` links in one transaction, with the fields that `describe` gives. */
export async function addMany(count, describe) {
  const items = Array.from({length: count}, (_, index) => ({
    id: randomUUID(),
    type: 'link',
    title: 'Link',
    note: '',
    createdAt: index,
    updatedAt: index,
    link: {url: `https://example.org/${index}`, domain: 'example.org'},
    ...describe(index),
  }));
  await withLock(() =>
    transact(async sql => {
      for (let first = 0; first < count; first += 500) {
        await putItems(sql, items.slice(first, first + 500));
      }
    }),
  );
  return items;
}

export async function titlesOf(filters) {
  const {items} = await Repository.listItems(filters);
  return items.map(item => item.title);
}

export async function relaunch() {
  quit();
  await Repository.open();
  await Repository.sweep();
}
