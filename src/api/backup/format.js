// The JSON file of a backup. docs/backup.md is its reference.
import {FIELDS, mapFiles} from '../archive/fields';
import {nameOf} from './images';
import {inBatches} from './progress';

export const MANIFEST_NAME = 'backup.json';
export const FORMAT = 'web-screenshot-notes-backup';
export const VERSION = 2;

// A restore holds it as one string, and Hermes has none much longer.
export const MAX_MANIFEST_BYTES = 200e6;

export const MANIFEST_FIELDS = {
  ...FIELDS,
  settings: ['webpQuality', 'defaultCategoryId', 'sort'],
  category: [...FIELDS.category, 'aliases'],
  image: [...FIELDS.image, 'parts'],
};

/** Only what the format names, so that nothing derived goes out or comes in. */
export const manifestFields = (kind, record) =>
  record &&
  Object.fromEntries(MANIFEST_FIELDS[kind].map(name => [name, record[name]]));

const besideManifest = file => ({...file, filePath: nameOf(file.filePath)});

const itemFields = item => ({
  ...manifestFields('item', item),
  image: manifestFields(
    'image',
    item.image && mapFiles(item.image, besideManifest),
  ),
  link: manifestFields('link', item.link),
});

const linesOf = (records, toFields) =>
  records.map(record => `\n${JSON.stringify(toFields(record))}`).join(',');

/** The file's text in pieces, with a record on each line. */
export async function writeManifest({settings, categories, items}, progress) {
  const head = `{
"format": "${FORMAT}",
"version": ${VERSION},
"createdAt": ${Date.now()},
"settings": ${JSON.stringify(manifestFields('settings', settings))},
"categories": [${linesOf(categories, each => manifestFields('category', each))}
],
"items": [`;
  const body = await inBatches(
    items,
    progress,
    (batch, first) => (first > 0 ? ',' : '') + linesOf(batch, itemFields),
  );
  return [head, ...body, '\n]\n}\n'];
}
