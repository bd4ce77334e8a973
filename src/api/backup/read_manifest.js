// Checks every field of a manifest, which anyone may have edited.
import {storedNameRefusal} from '../../utils/category_tree';
import {storedTextRefusal} from '../../utils/item_rules';
import {describeLink} from '../../utils/links';
import {isValidSetting} from '../Preferences';
import {FIELDS, fieldsOf, FORMAT, VERSION} from './format';
import {inBatches} from './progress';
import {damaged, fromNewerVersion, notABackup, outsideFolder} from './refusals';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const OUTSIDE = /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i;
// No release has stored an address with no host, a space or a control character.
const ADDRESS = /^https?:\/\/(?![/\\?#])[!-~\x80-\uffff]+$/;

// As far as a Date reaches.
const LATEST = 8.64e15;
// More than a lossless image of the largest size takes.
const MAX_IMAGE_BYTES = 100e6;

const isText = value => typeof value === 'string';
const isId = value => isText(value) && UUID.test(value);
const isRecord = value => value?.constructor === Object;
const between = (least, most) => value =>
  Number.isInteger(value) && value >= least && value <= most;
const isTime = between(-LATEST, LATEST);
const isSide = between(1, 4096);
const orNull = accepts => value => value === null || accepts(value);
const setting = name => value => isValidSetting(name, value);

const RULES = {
  id: isId,
  name: isText,
  parentId: orNull(isId),
  depth: between(0, 2),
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
  width: isSide,
  height: isSide,
  bytes: between(0, MAX_IMAGE_BYTES),
  format: value => value === 'webp',
  quality: setting('webpQuality'),
  url: isText,
  domain: isText,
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
function refuse(place, fault) {
  if (fault) {
    throw damaged(`${place} is refused. ${fault}`);
  }
}

function readFields(kind, record, place) {
  refuse(place, !isRecord(record) && `It has no ${kind} data`);
  const wrong = FIELDS[kind].find(name => !RULES[name](record[name]));
  refuse(place, wrong && `Its “${wrong}” is missing or not valid`);
  return fieldsOf(kind, record);
}

function claimId(ids, {id}, place) {
  refuse(place, ids.has(id) && 'Its id is used twice');
  ids.add(id);
}

function readCategories(records) {
  const placeOf = index => `category ${index + 1}`;
  const categories = records.map((record, index) =>
    readFields('category', record, placeOf(index)),
  );
  const depths = new Map(categories.map(({id, depth}) => [id, depth]));
  depths.set(null, -1);
  const ids = new Set();
  categories.forEach((category, index) => {
    const place = placeOf(index);
    claimId(ids, category, place);
    refuse(place, storedNameRefusal(category.name));
    // This also rules out a loop.
    const isPlaced = depths.get(category.parentId) === category.depth - 1;
    refuse(place, !isPlaced && 'Its parent is not one level above it');
  });
  return {categories, ids};
}

function readImage(record, place) {
  const image = readFields('image', record, place);
  [image.filePath, image.thumbPath].forEach(assertInside);
  return image;
}

function readLink(record, place) {
  const {url} = readFields('link', record, place);
  refuse(place, !ADDRESS.test(url) && 'Its link is no http or https address');
  return describeLink(url);
}

function readItem(record, place, {categoryIds, itemIds}) {
  const item = readFields('item', record, place);
  claimId(itemIds, item, place);
  refuse(place, storedTextRefusal(item));
  refuse(place, !categoryIds.has(item.categoryId) && 'Its category is missing');
  return {
    ...item,
    image: item.type === 'image' ? readImage(record.image, place) : null,
    link: item.type === 'link' ? readLink(record.link, place) : null,
  };
}

function parse(text) {
  try {
    // Notepad may have put a byte order mark first.
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch (cause) {
    throw text.includes(FORMAT)
      ? damaged('its list of items cannot be read', cause)
      : notABackup(cause);
  }
}

/** The `{settings, categories, items}` of a manifest's text, or a refusal. */
export async function readManifest(text, progress) {
  const manifest = parse(text);
  if (manifest?.format !== FORMAT) {
    throw notABackup();
  }
  if (manifest.version > VERSION) {
    throw fromNewerVersion();
  }
  if (manifest.version !== VERSION) {
    throw damaged('it gives no known version');
  }
  if (![manifest.categories, manifest.items].every(Array.isArray)) {
    throw damaged('its list of items or of categories is missing');
  }

  const settings = readFields('settings', manifest.settings, 'a setting');
  const {categories, ids: categoryIds} = readCategories(manifest.categories);
  const known = {categoryIds, itemIds: new Set()};
  const batches = await inBatches(manifest.items, progress, (batch, first) =>
    batch.map((record, index) =>
      readItem(record, `item ${first + index + 1}`, known),
    ),
  );
  return {settings, categories, items: batches.flat()};
}
