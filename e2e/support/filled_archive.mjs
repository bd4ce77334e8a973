// Many categories and links at once, by restoring a backup that holds them.
import {Buffer} from 'node:buffer';
import {TextReader, Uint8ArrayWriter, ZipWriter} from '@zip.js/zip.js';
import {answer} from './filing.mjs';

const TIME = Date.UTC(2024, 0, 1);

const idOf = number =>
  `${String(number).padStart(8, '0')}-0000-4000-8000-000000000000`;

const idOfPath = (path, paths) => (path ? idOf(paths.indexOf(path)) : null);

function categoryOf(path, sortOrder, paths) {
  const names = path.split(' > ');
  return {
    id: idOfPath(path, paths),
    name: names.at(-1),
    parentId: idOfPath(names.slice(0, -1).join(' > '), paths),
    depth: names.length - 1,
    sortOrder,
    createdAt: TIME,
    updatedAt: TIME,
  };
}

const itemOf = ({url, title, path}, index, paths) => ({
  id: idOf(paths.length + index),
  type: 'link',
  title,
  note: '',
  categoryId: idOfPath(path, paths),
  createdAt: TIME - index,
  updatedAt: TIME,
  lastOpenedAt: null,
  image: null,
  link: {url: url ?? 'https://example.org/page', domain: 'example.org'},
});

export const numberedLinks = (count, path) =>
  Array.from({length: count}, (_, index) => ({
    title: `Link ${index + 1}`,
    path,
  }));

/** A path reads "Work > Admin". `links` are `{title, path, url}`, newest first. */
export async function fillArchive(app, paths, links = []) {
  const manifest = {
    format: 'web-screenshot-notes-backup',
    version: 1,
    createdAt: TIME,
    settings: {webpQuality: 80, defaultCategoryId: null, sort: 'new'},
    categories: paths.map(categoryOf),
    items: links.map((link, index) => itemOf(link, index, paths)),
  };
  const zip = new ZipWriter(new Uint8ArrayWriter(), {useWebWorkers: false});
  await zip.add('backup.json', new TextReader(JSON.stringify(manifest)));
  const buffer = Buffer.from(await zip.close());

  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('empty-restore');
  await (
    await chooser
  ).setFiles({name: 'backup.zip', mimeType: 'application/zip', buffer});
  await answer(app, 'restore-confirm');
  await app.byId('add').tap({trial: true});
}
