// The JSON file of a backup. docs/backup.md is its reference.
import {inBatches} from './progress';

export const MANIFEST_NAME = 'backup.json';
export const FORMAT = 'web-screenshot-notes-backup';
export const VERSION = 1;

// A restore holds it as one string, and Hermes has none much longer.
export const MAX_MANIFEST_BYTES = 200e6;

export const FIELDS = {
  settings: ['webpQuality', 'defaultCategoryId', 'sort'],
  category: [
    'id',
    'name',
    'parentId',
    'depth',
    'sortOrder',
    'createdAt',
    'updatedAt',
  ],
  item: [
    'id',
    'type',
    'title',
    'note',
    'categoryId',
    'createdAt',
    'updatedAt',
    'lastOpenedAt',
  ],
  image: [
    'filePath',
    'thumbPath',
    'width',
    'height',
    'bytes',
    'format',
    'quality',
  ],
  link: ['url', 'domain'],
};

/** Only what the format names, so that nothing derived goes out or comes in. */
export const fieldsOf = (kind, record) =>
  record && Object.fromEntries(FIELDS[kind].map(name => [name, record[name]]));

const itemFields = item => ({
  ...fieldsOf('item', item),
  image: fieldsOf('image', item.image),
  link: fieldsOf('link', item.link),
});

const linesOf = (records, toFields) =>
  records.map(record => `\n${JSON.stringify(toFields(record))}`).join(',');

/** The file's text in pieces, with a record on each line. */
export async function writeManifest({settings, categories, items}, progress) {
  const head = `{
"format": "${FORMAT}",
"version": ${VERSION},
"createdAt": ${Date.now()},
"settings": ${JSON.stringify(fieldsOf('settings', settings))},
"categories": [${linesOf(categories, each => fieldsOf('category', each))}
],
"items": [`;
  const body = await inBatches(
    items,
    progress,
    (batch, first) => (first > 0 ? ',' : '') + linesOf(batch, itemFields),
  );
  return [head, ...body, '\n]\n}\n'];
}
