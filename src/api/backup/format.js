// The JSON file of a backup. docs/backup.md is its reference.
import {MAX_SAVED_SIDE_PX} from '../../canvas/output/sizes';
import {MAX_DEPTH} from '../../utils/category_tree';
import {isValidSetting} from '../Preferences';
import {FIELDS, mapFiles} from '../archive/fields';
import {nameOf} from './images';
import {inBatches} from './progress';
import {refuse} from './refusals';

export const MANIFEST_NAME = 'backup.json';
export const FORMAT = 'web-screenshot-notes-backup';
export const VERSION = 2;

// A restore holds it as one string, and Hermes has none much longer.
export const MAX_MANIFEST_BYTES = 200e6;

const MANIFEST_FIELDS = {
  ...FIELDS,
  settings: ['webpQuality', 'defaultCategoryId', 'sort'],
  category: [...FIELDS.category, 'aliases'],
  image: [...FIELDS.image, 'parts'],
};

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

// As far as a Date reaches.
const LATEST = 8.64e15;
// More than a lossless image of the largest size takes.
const MAX_FILE_BYTES = 100e6;

const isText = value => typeof value === 'string';
const isId = value => isText(value) && UUID.test(value);
const isRecord = value => value?.constructor === Object;
const between = (least, most) => value =>
  Number.isInteger(value) && value >= least && value <= most;
export const isTime = between(-LATEST, LATEST);
const isCount = between(0, Number.MAX_SAFE_INTEGER);
const isFileSize = between(0, MAX_FILE_BYTES);
const isSide = between(1, MAX_SAVED_SIDE_PX);
const orNull = accepts => value => value === null || accepts(value);
const setting = name => value => isValidSetting(name, value);

/** What each field may hold. */
const RULES = {
  id: isId,
  name: isText,
  parentId: orNull(isId),
  aliases: value => Array.isArray(value) && value.every(isId),
  depth: between(0, MAX_DEPTH),
  sortOrder: between(0, 2 ** 31),
  createdAt: isTime,
  updatedAt: isTime,
  type: value => value === 'image' || value === 'link',
  title: isText,
  note: isText,
  categoryId: isId,
  lastOpenedAt: orNull(isTime),
  filePath: isText,
  thumbPath: isText,
  thumbBytes: isFileSize,
  thumbStart: orNull(value => Number.isFinite(value) && value >= 0),
  overviewPath: orNull(isText),
  overviewBytes: orNull(isFileSize),
  parts: value => Array.isArray(value) && value.length > 0,
  width: isSide,
  height: (value, kind) => (kind === 'part' ? isSide : isCount)(value),
  bytes: (value, kind) => (kind === 'part' ? isFileSize : isCount)(value),
  format: value => value === 'webp',
  quality: setting('webpQuality'),
  url: isText,
  // It is worked out from the address.
  domain: () => true,
  webpQuality: setting('webpQuality'),
  defaultCategoryId: setting('defaultCategoryId'),
  sort: setting('sort'),
};

/** Only what the format names, so that nothing derived goes out or comes in. */
const manifestFields = (kind, record) =>
  record &&
  Object.fromEntries(MANIFEST_FIELDS[kind].map(name => [name, record[name]]));

export function readFields(kind, record, place) {
  refuse(place, !isRecord(record) && `It has no ${kind} data`);
  const wrong = MANIFEST_FIELDS[kind].find(
    name => !RULES[name](record[name], kind),
  );
  refuse(place, wrong && `Its “${wrong}” is missing or not valid`);
  return manifestFields(kind, record);
}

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
