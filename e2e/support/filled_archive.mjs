// Many categories and links at once, by restoring a backup that holds them.
import {Buffer} from 'node:buffer';
import {TextReader, Uint8ArrayWriter, ZipWriter} from '@zip.js/zip.js';
import {answer} from './filing.mjs';

const TIME = Date.UTC(2024, 0, 1);

function categoryOf(id, sortOrder) {
  const names = id.split(' > ');
  return {
    id,
    name: names.at(-1),
    parentId: names.slice(0, -1).join(' > ') || null,
    depth: names.length - 1,
    sortOrder,
    createdAt: TIME,
    updatedAt: TIME,
  };
}

const itemOf = ({url, ...fields}, index) => ({
  id: `link-${index}`,
  type: 'link',
  note: '',
  createdAt: TIME - index,
  updatedAt: TIME,
  lastOpenedAt: null,
  image: null,
  link: {url: url ?? 'https://example.org/page', domain: 'example.org'},
  ...fields,
});

export const numberedLinks = (count, categoryId) =>
  Array.from({length: count}, (_, index) => ({
    title: `Link ${index + 1}`,
    categoryId,
  }));

/** A category's id is its path, such as "Work > Admin". `links` are newest first. */
export async function fillArchive(app, paths, links = []) {
  const manifest = {
    format: 'web-screenshot-notes-backup',
    version: 1,
    createdAt: TIME,
    settings: {webpQuality: 80, defaultCategoryId: null, sort: 'new'},
    categories: paths.map(categoryOf),
    items: links.map(itemOf),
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
