import fs from 'node:fs';
import {join} from 'node:path';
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

/** Stands in for an encoded image. Repository never looks inside one. */
export const imageOf = (mark = 1) => ({
  bytes: new Uint8Array(1000).fill(mark),
  thumbBytes: new Uint8Array(100).fill(mark),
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

export const addLink = (categoryId, fields) =>
  Repository.saveItem({
    type: 'link',
    title: 'Link',
    note: '',
    categoryId,
    url: 'example.org/page',
    ...fields,
  });

export async function titlesOf(filters) {
  const {items} = await Repository.listItems(filters);
  return items.map(item => item.title);
}

export async function relaunch() {
  quit();
  await Repository.open();
  await Repository.sweep();
}
