import {selectOf, toItem} from './items';
import {allOf, conditionOf} from './matching';
import {within} from './rows';

const PAGE_LENGTH = 50;
// Up to this many matches are picked out of an index by their serials. Among
// more, a page is soon filled by reading each item's text.
const FEW_MATCHES = 1000;

// In every order, equals stand as they were saved.
const ORDERS = {
  new: {column: 'createdAt', direction: 'DESC', beyond: '<'},
  old: {column: 'createdAt', direction: 'ASC', beyond: '>'},
  title: {column: 'titleKey', direction: 'ASC', beyond: '>'},
};

/** All that a query asks of an item, where `match` is its search. */
const filterOf = ({type, categoryId}, match) =>
  allOf([type && ['type = ?', [type]], within(categoryId), match]);

// The list is JSON, since a statement takes only so many values.
const isIn = (column, list) => [
  `${column} IN (SELECT value FROM json_each(?))`,
  [list],
];

/** A page of the items that pass `filter`, found through `index`. */
async function readPage(sql, query, filter, index) {
  const {sort, after, limit = PAGE_LENGTH} = query;
  const {column, direction, beyond} = ORDERS[sort ?? 'new'];
  const [where, params] = allOf([
    after && [
      `${column} ${beyond}= ? AND (${column} <> ? OR serial > ?)`,
      [after.value, after.value, after.serial],
    ],
    filter,
  ]);
  const order = `${column} ${direction}, serial`;

  // One row more than asked for tells whether another page follows.
  const rows = await sql(
    `${selectOf({withWords: query.search})}
    WHERE serial IN (
      SELECT serial FROM Item ${index ?? `INDEXED BY Item_${column}`}
      WHERE ${where} ORDER BY ${order} LIMIT ?
    )
    ORDER BY ${order}`,
    [...params, limit + 1],
  );
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(toItem),
    next:
      rows.length > limit ? {value: last[column], serial: last.serial} : null,
  };
}

/**
 * One page of items, and the cursor to pass as `after` for the next one.
 *
 * It walks the index of the chosen order until the page is full. The cursor is
 * a place in that index, not an offset, so saving or deleting shifts nothing.
 */
export const listItems = (sql, query = {}) =>
  readPage(sql, query, filterOf(query, conditionOf(query.search)));

/** The ids of all that a query lists, or of those `among` some, in no order. */
export async function listItemIds(sql, {among, ...query}) {
  const [where, params] = allOf([
    among && isIn('id', JSON.stringify(among)),
    filterOf(query, conditionOf(query.search)),
  ]);
  const [{ids}] = await sql(
    `SELECT json_group_array(id) AS ids FROM Item WHERE ${where}`,
    params,
  );
  return JSON.parse(ids);
}

/** Whether `search` finds the item with this id. */
export const isFoundBy = async (sql, id, search) =>
  (await listItemIds(sql, {search, among: [id]})).length > 0;

/**
 * One pass through an index in order of category. It answers in a single row,
 * since handing over a row for each category would take a third as long again.
 */
async function scanMatches(sql, match, {type = null, categoryId}) {
  const [where, params] = allOf([match]);
  const [inCategory, categoryParams] = allOf([within(categoryId)]);
  const [{groups, everywhere, listed, serials}] = await sql(
    `SELECT
      json_group_array(json_array(categoryId, count)) FILTER (WHERE isOfType) AS groups,
      total(count) AS everywhere,
      total(count * isOfType * isListed) AS listed,
      iif(total(count * isOfType * isListed) <= ?,
        group_concat(serials) FILTER (WHERE isOfType AND isListed), NULL) AS serials
    FROM (
      SELECT categoryId, ${inCategory} AS isListed,
        type = ifnull(?, type) AS isOfType, count(*) AS count,
        ${match ? 'group_concat(serial)' : 'NULL'} AS serials
      FROM Item INDEXED BY ${match ? 'Item_searchText' : 'Item_categoryId'}
      WHERE ${where} GROUP BY categoryId, type
    )`,
    [FEW_MATCHES, ...categoryParams, type, ...params],
  );
  const byCategory = new Map();
  for (const [id, count] of JSON.parse(groups)) {
    byCategory.set(id, (byCategory.get(id) ?? 0) + count);
  }
  const counts = {byCategory: Object.fromEntries(byCategory), everywhere};
  return {counts, listed, serials};
}

/**
 * `byCategory` counts the matches of that type directly inside each category,
 * and `everywhere` those of any type in the whole archive.
 */
export const countItems = async (sql, {type, search}) =>
  (await scanMatches(sql, conditionOf(search), {type})).counts;

/** A page with its `counts`, for the cost of reading the text once. */
export async function findItems(sql, query) {
  const match = conditionOf(query.search);
  const {counts, listed, serials} = await scanMatches(sql, match, query);
  if (listed === 0) {
    return {items: [], next: null, counts};
  }
  // To sort more than a page would read rows that may still be on disk.
  const index = listed <= PAGE_LENGTH ? 'NOT INDEXED' : undefined;
  const page = serials
    ? readPage(sql, query, isIn('serial', `[${serials}]`), index)
    : readPage(sql, query, filterOf(query, match));
  return {...(await page), counts};
}
