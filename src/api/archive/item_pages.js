import {SELECT_ITEMS, toItem} from './items';
import {SUBTREE_IDS} from './rows';
import {patternOf} from './matching';

const PAGE_LENGTH = 50;

const ORDERS = {
  new: {column: 'createdAt', direction: 'DESC', beyond: '<'},
  old: {column: 'createdAt', direction: 'ASC', beyond: '>'},
  title: {column: 'titleKey', direction: 'ASC', beyond: '>'},
};

/**
 * One page of items, and the cursor to pass as `after` for the next one.
 *
 * It walks the index of the chosen order until the page is full, so nothing is
 * sorted and only the page's own rows are read. The cursor is a place in that
 * index, not an offset, so saving or deleting between pages shifts nothing.
 */
export async function listItems(sql, query = {}) {
  const {categoryId, type, search, sort, after, limit = PAGE_LENGTH} = query;
  const {column, direction, beyond} = ORDERS[sort ?? 'new'];
  const pattern = patternOf(search ?? '');
  const filters = [
    after && [`(${column}, serial) ${beyond} (?, ?)`, after],
    type && ['type = ?', [type]],
    pattern && ['searchText GLOB ?', [pattern]],
    categoryId && [`categoryId IN ${SUBTREE_IDS}`, [categoryId]],
  ].filter(Boolean);
  const where = filters.map(([condition]) => condition).join(' AND ') || 'TRUE';
  const index = pattern ? `Item_${column}_search` : `Item_${column}`;
  const order = `${column} ${direction}, serial ${direction}`;

  // One row more than asked for tells whether another page follows.
  const rows = await sql(
    `${SELECT_ITEMS}
    WHERE serial IN (
      SELECT serial FROM Item INDEXED BY ${index}
      WHERE ${where} ORDER BY ${order} LIMIT ?
    )
    ORDER BY ${order}`,
    [...filters.flatMap(([, params]) => params), limit + 1],
  );
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(toItem),
    next: rows.length > limit ? [last[column], last.serial] : null,
  };
}
