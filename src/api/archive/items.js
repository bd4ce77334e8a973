import {linkKey, parseLink} from '../../utils/links';
import {searchTextOf} from '../../utils/search';
import {sortKey} from '../../utils/text';
import Database from './Database';
import {SUBTREE_IDS, upsert} from './rows';

const ITEM_FIELDS = [
  'id',
  'type',
  'title',
  'note',
  'categoryId',
  'createdAt',
  'updatedAt',
  'lastOpenedAt',
];
const IMAGE_FIELDS = [
  'filePath',
  'thumbPath',
  'width',
  'height',
  'bytes',
  'thumbBytes',
  'format',
  'quality',
];
const LINK_FIELDS = ['url', 'domain'];

const pairsOf = fields => fields.map(field => `'${field}', ${field}`);

// An item crosses from SQLite as one text, which is quicker than twenty values.
export const SELECT_ITEMS = `
  SELECT serial, createdAt, titleKey, json_object(
    ${pairsOf(ITEM_FIELDS)},
    'image', iif(type = 'image', json_object(${pairsOf(IMAGE_FIELDS)}), NULL),
    'link', iif(type = 'link', json_object(${pairsOf(LINK_FIELDS)}), NULL)
  ) AS item
  FROM Item
  LEFT JOIN ImageAsset ON ImageAsset.itemId = id
  LEFT JOIN LinkData ON LinkData.itemId = id`;

export const toItem = row => JSON.parse(row.item);

const pick = (source, fields) =>
  Object.fromEntries(fields.map(field => [field, source[field] ?? null]));

async function selectItems(sql, clauses, params) {
  const rows = await sql(`${SELECT_ITEMS} ${clauses}`, params);
  return rows.map(toItem);
}

export async function getItem(sql, id) {
  const [item = null] = await selectItems(sql, 'WHERE id = ?', [id]);
  return item;
}

/** The saved links that a typed address would duplicate, newest first. */
export const findDuplicates = (sql, url, {exceptId = null} = {}) =>
  selectItems(sql, 'WHERE urlKey = ? AND id IS NOT ? ORDER BY createdAt DESC', [
    parseLink(url).key,
    exceptId,
  ]);

export async function newestCategoryId(sql) {
  const [newest] = await sql(
    'SELECT categoryId FROM Item ORDER BY createdAt DESC LIMIT 1',
  );
  return newest?.categoryId ?? null;
}

/** Inserts or updates items as they are read, and derives their keys. */
export async function putItems(sql, items) {
  const links = items.filter(({link}) => link);
  const images = items.filter(({image}) => image);
  await upsert(
    sql,
    'Item',
    'id',
    items.map(item => ({
      ...pick(item, ITEM_FIELDS),
      titleKey: sortKey(item.title),
      searchText: searchTextOf(item),
    })),
  );
  await upsert(
    sql,
    'LinkData',
    'itemId',
    links.map(({id, link}) => ({
      itemId: id,
      ...pick(link, LINK_FIELDS),
      urlKey: linkKey(link.url),
    })),
  );
  await upsert(
    sql,
    'ImageAsset',
    'itemId',
    images.map(({id, image}) => ({itemId: id, ...pick(image, IMAGE_FIELDS)})),
  );
}

export async function deleteItem(sql, id) {
  await sql('DELETE FROM Item WHERE id = ?', [id]);
}

export async function markOpened(sql, id) {
  await sql('UPDATE Item SET lastOpenedAt = ? WHERE id = ?', [Date.now(), id]);
}

export const pathsOf = image =>
  image ? [image.filePath, image.thumbPath] : [];

export async function allPaths(sql) {
  const rows = await sql('SELECT filePath, thumbPath FROM ImageAsset');
  return rows.flatMap(pathsOf);
}

export async function pathsInCategory(sql, categoryId) {
  const rows = await sql(
    `SELECT filePath, thumbPath FROM Item JOIN ImageAsset ON itemId = id
    WHERE categoryId IN ${SUBTREE_IDS}`,
    [categoryId],
  );
  return rows.flatMap(pathsOf);
}

/** The bytes of all the archive's files. It opens no image. */
export async function usage(sql) {
  const [totals] = await sql(
    `SELECT
      (SELECT total(bytes + thumbBytes) FROM ImageAsset)
        + page_count * page_size + ? AS bytes,
      (SELECT count(*) FROM Item WHERE type = 'image') AS images,
      (SELECT count(*) FROM Item WHERE type = 'link') AS links
    FROM pragma_page_count, pragma_page_size`,
    [await Database.reservedBytes()],
  );
  return totals;
}
