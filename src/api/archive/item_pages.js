import {SELECT_ITEMS, toItem} from './items';
import {allOf, conditionOf} from './matching';
import {SUBTREE_IDS} from './rows';

const PAGE_LENGTH = 50;
// Sorting up to this many matches is quicker than walking an index to them.
const FEW_MATCHES = 1000;

// In every order, equals stand as they were saved: a page's parts first to last.
const ORDERS = {
  new: {column: 'createdAt', direction: 'DESC', beyond: '<'},
  old: {column: 'createdAt', direction: 'ASC', beyond: '>'},
  title: {column: 'titleKey', direction: 'ASC', beyond: '>'},
};

/** A page of the items that meet `match`, found through `index`. */
async function readPage(sql, query, {match, index}) {
  const {categoryId, type, sort, after, limit = PAGE_LENGTH} = query;
  const {column, direction, beyond} = ORDERS[sort ?? 'new'];
  const [where, params] = allOf([
    after && [
      `${column} ${beyond}= ? AND (${column} <> ? OR serial > ?)`,
      [after.value, after.value, after.serial],
    ],
    type && ['type = ?', [type]],
    categoryId && [`categoryId IN ${SUBTREE_IDS}`, [categoryId]],
    match,
  ]);
  const order = `${column} ${direction}, serial`;

  // One row more than asked for tells whether another page follows.
  const rows = await sql(
    `${SELECT_ITEMS}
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
  readPage(sql, query, {match: conditionOf(query.search)});

/**
 * One pass through an index in order of category. It answers in a single row,
 * since handing over a row for each category would take a third as long again.
 */
async function scanMatches(sql, match, type) {
  const [where, params] = allOf([match]);
  const [{byCategory, everywhere, serials}] = await sql(
    `SELECT
      json_group_object(categoryId, ofType) FILTER (WHERE ofType) AS byCategory,
      total(ofAnyType) AS everywhere,
      iif(total(ofAnyType) <= ?, group_concat(serials), NULL) AS serials
    FROM (
      SELECT categoryId, sum(type = ifnull(?, type)) AS ofType,
        count(*) AS ofAnyType, group_concat(${match ? 'serial' : 'NULL'}) AS serials
      FROM Item INDEXED BY ${match ? 'Item_searchText' : 'Item_categoryId'}
      WHERE ${where} GROUP BY categoryId
    )`,
    [FEW_MATCHES, type ?? null, ...params],
  );
  return {counts: {byCategory: JSON.parse(byCategory), everywhere}, serials};
}

/**
 * `byCategory` counts the matches of that type directly inside each category,
 * and `everywhere` those of any type in the whole archive.
 */
export const countItems = async (sql, {type, search}) =>
  (await scanMatches(sql, conditionOf(search), type)).counts;

/** A page with its `counts`, for the cost of reading the text once. */
export async function findItems(sql, query) {
  const match = conditionOf(query.search);
  const {counts, serials} = await scanMatches(sql, match, query.type);
  if (counts.everywhere === 0) {
    return {items: [], next: null, counts};
  }
  const source = serials
    ? {match: [`serial IN (${serials})`, []], index: 'NOT INDEXED'}
    : {match};
  return {...(await readPage(sql, query, source)), counts};
}
