import {parseLink} from '../../utils/links';
import {sortKey} from '../../utils/text';
import {SUBTREE_IDS, upsert} from './rows';
import {searchTextOf} from './matching';

export const SELECT_ITEMS = `
  SELECT serial, id, type, title, titleKey, note, categoryId,
    createdAt, updatedAt, lastOpenedAt,
    filePath, thumbPath, width, height, bytes, format, quality, url, domain
  FROM Item
  LEFT JOIN ImageAsset ON ImageAsset.itemId = id
  LEFT JOIN LinkData ON LinkData.itemId = id`;

export function toItem(row) {
  const {filePath, thumbPath, width, height, bytes, format, quality} = row;
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    note: row.note,
    categoryId: row.categoryId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    lastOpenedAt: row.lastOpenedAt,
    image: filePath
      ? {filePath, thumbPath, width, height, bytes, format, quality}
      : null,
    link: row.url ? {url: row.url, domain: row.domain} : null,
  };
}

async function findItem(sql, condition, params) {
  const [row] = await sql(`${SELECT_ITEMS} WHERE ${condition} LIMIT 1`, params);
  return row ? toItem(row) : null;
}

export const getItem = (sql, id) => findItem(sql, 'id = ?', [id]);

export const findDuplicate = (sql, url, {exceptId = null} = {}) =>
  findItem(sql, 'urlKey = ? AND id IS NOT ?', [parseLink(url).key, exceptId]);

/**
 * Inserts or updates an item's rows. `link` comes from parseLink, and `asset`
 * has ImageAsset's columns. An image without `asset` keeps the one it has.
 */
export async function putItem(sql, {link, asset, ...item}) {
  const itemId = item.id;
  await upsert(sql, 'Item', 'id', {
    ...item,
    titleKey: sortKey(item.title),
    searchText: searchTextOf({...item, link}),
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

/** Bytes of images, thumbnails and used database pages. It opens no file. */
export async function usage(sql) {
  const [totals] = await sql(
    `SELECT
      (SELECT total(bytes + thumbBytes) FROM ImageAsset)
        + (page_count - freelist_count) * page_size AS bytes,
      (SELECT count(*) FROM Item WHERE type = 'image') AS images,
      (SELECT count(*) FROM Item WHERE type = 'link') AS links
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return totals;
}
