import {parseLink} from '../../utils/links';
import {searchTextOf} from '../../utils/search';
import {sortKey} from '../../utils/text';
import Database from './Database';
import {SUBTREE_IDS, upsert} from './rows';

export const SELECT_ITEMS = `
  SELECT serial, id, type, title, titleKey, note, categoryId,
    createdAt, updatedAt, lastOpenedAt,
    filePath, thumbPath, width, height, bytes, thumbBytes, format, quality,
    url, domain
  FROM Item
  LEFT JOIN ImageAsset ON ImageAsset.itemId = id
  LEFT JOIN LinkData ON LinkData.itemId = id`;

const fieldsOf = item => ({
  id: item.id,
  type: item.type,
  title: item.title,
  note: item.note,
  categoryId: item.categoryId,
  createdAt: item.createdAt,
  updatedAt: item.updatedAt,
  lastOpenedAt: item.lastOpenedAt ?? null,
});

export function toItem(row) {
  const {filePath, thumbPath, width, height, format, quality} = row;
  const sizes = {bytes: row.bytes, thumbBytes: row.thumbBytes};
  return {
    ...fieldsOf(row),
    image: filePath
      ? {filePath, thumbPath, width, height, ...sizes, format, quality}
      : null,
    link: row.url ? {url: row.url, domain: row.domain} : null,
  };
}

async function selectItems(sql, clauses, params) {
  const rows = await sql(`${SELECT_ITEMS} ${clauses}`, params);
  return rows.map(toItem);
}

export async function getItem(sql, id) {
  const [item = null] = await selectItems(sql, 'WHERE id = ?', [id]);
  return item;
}

/** Every item, in the order in which they were saved. */
export const allItems = sql => selectItems(sql, 'ORDER BY serial');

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

/**
 * Inserts or updates an item's rows. `link` comes from parseLink, and `asset`
 * has ImageAsset's columns. An image without `asset` keeps the one it has.
 */
export async function putItem(sql, item) {
  const {id: itemId, link, asset} = item;
  await upsert(sql, 'Item', 'id', {
    ...fieldsOf(item),
    titleKey: sortKey(item.title),
    searchText: searchTextOf(item),
  });
  if (link) {
    const {url, domain, key: urlKey} = link;
    await upsert(sql, 'LinkData', 'itemId', {itemId, url, urlKey, domain});
  }
  if (asset) {
    await upsert(sql, 'ImageAsset', 'itemId', {itemId, ...asset});
  }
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
