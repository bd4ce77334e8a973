import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {device, query, quit} from '../support/phone';
import Repository from '../../src/api/archive/Repository';

export const archivePath = (...parts) =>
  join(device.documents, 'archive', ...parts);

export const storedFiles = () =>
  fs
    .readdirSync(archivePath('images'))
    .map(name => `images/${name}`)
    .sort();

export const namedFiles = () =>
  query('SELECT filePath, thumbPath FROM ImageAsset')
    .flatMap(Object.values)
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

/** Stands in for an encoded image. Repository never looks inside one. */
export const imageOf = (mark = 1) => ({
  bytes: contentsOf(Buffer.alloc(1000, mark)),
  thumbBytes: contentsOf(Buffer.alloc(100, mark)),
  width: 600,
  height: 400,
  quality: 80,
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

export const partTitles = count =>
  Array.from({length: count}, (_, index) => `Page (${index + 1}/${count})`);

export const addParts = (categoryId, count, encodePart = imageOf) =>
  Repository.saveParts(
    {titles: partTitles(count), note: 'Long', categoryId},
    encodePart,
  );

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
  await Repository.addRows(() => ({categories: [], items}));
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
  await Repository.rebuildIfNeeded();
}
