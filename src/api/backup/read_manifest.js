// Checks every field of a manifest, which anyone may have edited.
import {storedNameRefusal} from '../../utils/category_tree';
import {storedTextRefusal} from '../../utils/item_rules';
import {describeLink} from '../../utils/links';
import {mapFiles, pathsOf} from '../archive/fields';
import {FORMAT, isTime, MANIFEST_NAME, readFields, VERSION} from './format';
import {inBatches} from './progress';
import * as refusals from './refusals';

const {assertInside, refuse} = refusals;

// No release has stored an address with no host, a space or a control character.
const ADDRESS = /^https?:\/\/(?![/\\?#])[!-~\x80-\uffff]+$/;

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

function readImage(record, place, paths) {
  const image = readFields('image', record, place);
  image.parts = image.parts.map(part => readFields('part', part, place));
  const isUneven = image.parts.some(({width}) => width !== image.width);
  refuse(place, isUneven && 'Its parts are not all as wide as it is');
  for (const path of pathsOf(image)) {
    assertInside(path);
    refuse(place, paths.has(path) && 'The backup names one file twice');
    paths.add(path);
  }
  // This works out the whole image's size from its parts.
  return mapFiles(image, file => file);
}

function readLink(record, place) {
  const {url} = readFields('link', record, place);
  refuse(place, !ADDRESS.test(url) && 'Its link is no http or https address');
  return describeLink(url);
}

function readItem(record, place, {categoryIds, itemIds, paths}) {
  const item = readFields('item', record, place);
  claimId(itemIds, item, place);
  refuse(place, storedTextRefusal(item));
  refuse(place, !categoryIds.has(item.categoryId) && 'Its category is missing');
  return {
    ...item,
    image: item.type === 'image' ? readImage(record.image, place, paths) : null,
    link: item.type === 'link' ? readLink(record.link, place) : null,
  };
}

function parse(text) {
  try {
    // Notepad may have put a byte order mark first.
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch (cause) {
    // Plain letters in UTF-16 are also valid UTF-8, with a zero beside each.
    if (text.slice(0, 2).replace('\0', '') === '{' && text.length > 1) {
      throw refusals.notUtf8(cause);
    }
    throw text.includes(FORMAT)
      ? refusals.unreadableManifest(cause)
      : refusals.notABackup(cause);
  }
}

/** Version 1 had one file to an image, no thumbnail sizes and no aliases. */
function fromVersion1({settings, categories, items}, sizeOf) {
  const imageOf = image => ({
    ...image,
    thumbBytes: sizeOf(image.thumbPath),
    thumbStart: null,
    overviewPath: null,
    overviewBytes: null,
    parts: [image],
  });
  return {
    settings,
    categories: categories.map(category => ({...category, aliases: []})),
    items: items.map(item =>
      item?.image ? {...item, image: imageOf(item.image)} : item,
    ),
  };
}

/**
 * The `{createdAt, settings, categories, items}` of a manifest's text, or a refusal.
 * `sizeOf(path)` is the size of a file beside it.
 */
export async function readManifest(text, sizeOf, progress) {
  const manifest = parse(text);
  if (manifest?.format !== FORMAT) {
    throw refusals.notABackup();
  }
  if (manifest.version > VERSION) {
    throw refusals.fromNewerVersion();
  }
  if (![1, VERSION].includes(manifest.version)) {
    throw refusals.damaged('it gives no known version');
  }
  if (![manifest.categories, manifest.items].every(Array.isArray)) {
    throw refusals.damaged('its list of items or of categories is missing');
  }

  const records =
    manifest.version === 1 ? fromVersion1(manifest, sizeOf) : manifest;
  const settings = readFields('settings', records.settings, 'a setting');
  const {categories, ids: categoryIds} = readCategories(records.categories);
  const known = {
    categoryIds,
    itemIds: new Set(),
    paths: new Set([MANIFEST_NAME]),
  };
  const items = await inBatches(records.items, progress, (batch, first) =>
    batch.map((record, index) =>
      readItem(record, `item ${first + index + 1}`, known),
    ),
  );
  const createdAt = isTime(manifest.createdAt) ? manifest.createdAt : null;
  return {createdAt, settings, categories, items};
}
