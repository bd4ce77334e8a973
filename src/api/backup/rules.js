// What each field of a manifest may hold.
import {MAX_SAVED_SIDE_PX} from '../../canvas/output/sizes';
import {MAX_DEPTH} from '../../utils/category_tree';
import {isValidSetting} from '../Preferences';
import {MANIFEST_FIELDS, manifestFields} from './format';
import {damaged, outsideFolder} from './refusals';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const OUTSIDE = /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i;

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

export function assertInside(path) {
  if (OUTSIDE.test(path)) {
    throw outsideFolder(path);
  }
}

/** `place` names the record, and `fault` is a sentence about it, if any. */
export function refuse(place, fault) {
  if (fault) {
    throw damaged(`${place} is refused. ${fault}`);
  }
}

export function readFields(kind, record, place) {
  refuse(place, !isRecord(record) && `It has no ${kind} data`);
  const wrong = MANIFEST_FIELDS[kind].find(
    name => !RULES[name](record[name], kind),
  );
  refuse(place, wrong && `Its “${wrong}” is missing or not valid`);
  return manifestFields(kind, record);
}
