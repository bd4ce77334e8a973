import {linkKey} from '../../utils/link_key';
import {parseLink} from '../../utils/links';
import {searchTextOf} from '../../utils/search';
import {sortKey} from '../../utils/text';
import {FIELDS, fieldsOf} from './fields';
import {pairsOf, upsert} from './rows';

const PARTS = `(
  SELECT json_group_array(json_object(${pairsOf('part')})) FROM (
    SELECT * FROM ImagePart WHERE itemId = ImageAsset.itemId ORDER BY position
  )
)`;

export const IMAGE = `json_object(${pairsOf('image')}, 'parts', json(${PARTS}))`;

// An item crosses from SQLite as one text, which is quicker than twenty values.
// Only a search's rows need all that was read in their images.
export const selectOf = ({withWords}) => `
  SELECT serial, createdAt, titleKey, headline,
  ${withWords ? 'words, places,' : ''} json_object(
    ${pairsOf('item')},
    'image', iif(type = 'image', ${IMAGE}, NULL),
    'link', iif(type = 'link', json_object(${pairsOf('link')}), NULL)
  ) AS item
  FROM Item
  LEFT JOIN ImageAsset ON ImageAsset.itemId = id
  LEFT JOIN LinkData ON LinkData.itemId = id
  LEFT JOIN ImageWords ON ImageWords.itemId = id`;

export const toItem = ({item, headline, words, places}) =>
  headline || words
    ? {...JSON.parse(item), headline, words, places}
    : JSON.parse(item);

async function selectItems(sql, clauses, params) {
  const rows = await sql(`${selectOf({withWords: true})} ${clauses}`, params);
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

/** The latest first, by the order of saving, since a date may lie in the future. */
export async function listRecentCategoryIds(sql, count) {
  // With the types named, each category's last item takes two looks in an index.
  const rows = await sql(
    `SELECT id FROM Category WHERE ownCount > 0
    ORDER BY (
      SELECT max(serial) FROM Item
      WHERE categoryId = Category.id AND type IN ('image', 'link')
    ) DESC LIMIT ?`,
    [count],
  );
  return rows.map(({id}) => id);
}

async function putImages(sql, items) {
  await upsert(
    sql,
    'ImageAsset',
    'itemId',
    items.map(({id, image}) => ({itemId: id, ...fieldsOf('image', image)})),
  );
  const parts = JSON.stringify(
    Object.fromEntries(items.map(({id, image}) => [id, image.parts])),
  );
  await sql(
    'DELETE FROM ImagePart WHERE itemId IN (SELECT key FROM json_each(?))',
    [parts],
  );
  await sql(
    `INSERT INTO ImagePart (itemId, position, ${FIELDS.part})
    SELECT item.key, part.key,
      ${FIELDS.part.map(field => `part.value ->> '${field}'`)}
    FROM json_each(?) AS item, json_each(item.value) AS part`,
    [parts],
  );
}

/** For each image: the JSON of [itemId, files, savedAt]. */
const picturesOf = items =>
  JSON.stringify(
    items.map(({id, image, updatedAt}) => [
      id,
      image.parts.map(({filePath}) => filePath).join(),
      updatedAt,
    ]),
  );

/** By id, the words that were read in pictures that stay as they are. */
async function keptWords(sql, items) {
  const rows = await sql(
    `SELECT itemId, words FROM json_each(?) CROSS JOIN ImageWords
    ON itemId = value ->> 0 AND files = value ->> 1`,
    [picturesOf(items)],
  );
  return new Map(rows.map(({itemId, words}) => [itemId, words]));
}

/** A picture that is new or changed has no words, and waits to be read. */
const resetWords = (sql, items) =>
  sql(
    `INSERT INTO ImageWords (itemId, files, savedAt)
    SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE TRUE
    ON CONFLICT (itemId) DO UPDATE SET
      files = excluded.files, savedAt = excluded.savedAt, failures = 0,
      headline = NULL, words = NULL, places = NULL
    WHERE files <> excluded.files`,
    [picturesOf(items)],
  );

/** Inserts or updates items as they are read, and derives their keys. */
export async function putItems(sql, items) {
  const links = items.filter(({link}) => link);
  const images = items.filter(({image}) => image);
  const words = images.length > 0 ? await keptWords(sql, images) : null;
  await upsert(
    sql,
    'Item',
    'id',
    items.map(item => ({
      ...fieldsOf('item', item),
      titleKey: sortKey(item.title),
      searchText: searchTextOf({...item, words: words?.get(item.id)}),
    })),
  );
  await upsert(
    sql,
    'LinkData',
    'itemId',
    links.map(({id, link}) => ({
      itemId: id,
      ...fieldsOf('link', link),
      urlKey: linkKey(link.url),
    })),
  );
  if (images.length > 0) {
    await putImages(sql, images);
    await resetWords(sql, images);
  }
}

export async function noteOpened(sql, id) {
  await sql('UPDATE Item SET lastOpenedAt = ? WHERE id = ?', [Date.now(), id]);
}

const FILES = `(
  SELECT itemId, filePath AS path FROM ImagePart
  UNION ALL SELECT itemId, thumbPath FROM ImageAsset
  UNION ALL SELECT itemId, overviewPath FROM ImageAsset WHERE overviewPath NOT NULL
)`;

async function selectPaths(sql, source, params) {
  const [{paths}] = await sql(
    `SELECT json_group_array(path) AS paths FROM ${source}`,
    params,
  );
  return JSON.parse(paths);
}

/** Those of `paths` that no row names. SQLite compares them, on its own thread. */
export const unnamedAmong = (sql, paths) =>
  selectPaths(
    sql,
    `(SELECT value AS path FROM json_each(?) EXCEPT SELECT path FROM ${FILES})`,
    [JSON.stringify(paths)],
  );

// Any number of ids as one value. Those that are gone are passed over.
const IDS = '(SELECT value FROM json_each(?1))';

const countChanged = async sql =>
  (await sql('SELECT changes() AS count'))[0].count;

/** Resolves to how many were not in that category already. */
export async function moveItems(sql, ids, categoryId) {
  await sql(
    `UPDATE Item SET categoryId = ?2 WHERE id IN ${IDS} AND categoryId <> ?2`,
    [JSON.stringify(ids), categoryId],
  );
  return countChanged(sql);
}

/** Resolves to the `count` of items, and the `paths` of the files that they had. */
export async function deleteItems(sql, ids) {
  const params = [JSON.stringify(ids)];
  const paths = await selectPaths(
    sql,
    `${FILES} WHERE itemId IN ${IDS}`,
    params,
  );
  await sql(`DELETE FROM Item WHERE id IN ${IDS}`, params);
  return {count: await countChanged(sql), paths};
}

/** The bytes of the database and the images. It opens no image. */
export async function usage(sql) {
  const [totals] = await sql(
    `SELECT
      (SELECT total(bytes + thumbBytes) + total(overviewBytes) FROM ImageAsset)
        + page_count * page_size AS bytes,
      (SELECT count(*) FROM Item WHERE type = 'image') AS images,
      (SELECT count(*) FROM Item WHERE type = 'link') AS links
    FROM pragma_page_count, pragma_page_size`,
  );
  return totals;
}
