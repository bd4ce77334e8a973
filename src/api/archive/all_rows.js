// The archive as a whole, for backups. Each function is one turn, so no row or
// file changes while its callback works on the files.
import {listCategories, putCategories} from './categories';
import {transact} from './connection';
import {allPaths, putItems, SELECT_ITEMS, toItem} from './items';

// Few enough that handling them holds up no frame for long.
const ROWS_AT_ONCE = 200;

const batchesOf = rows =>
  Array.from({length: Math.ceil(rows.length / ROWS_AT_ONCE)}, (_, index) =>
    rows.slice(index * ROWS_AT_ONCE, (index + 1) * ROWS_AT_ONCE),
  );

/** Runs `task` on every category and item, each after those it follows. */
export async function withAllRows(sql, task) {
  const items = [];
  let rows = [];
  do {
    rows = await sql(
      `${SELECT_ITEMS} WHERE serial > ? ORDER BY serial LIMIT ?`,
      [rows[rows.length - 1]?.serial ?? 0, ROWS_AT_ONCE],
    );
    items.push(...rows.map(toItem));
  } while (rows.length === ROWS_AT_ONCE);
  return task({categories: await listCategories(sql), items});
}

/** What new rows must not collide with. */
export async function inventory(sql) {
  const items = await sql('SELECT id FROM Item');
  return {
    categories: await listCategories(sql),
    itemIds: new Set(items.map(({id}) => id)),
    imagePaths: new Set(await allPaths(sql)),
  };
}

/**
 * Adds the `categories` and `items` that `plan(inventory)` gives, as they are,
 * all or none. The plan puts their files in place, and its `onProgress` may
 * throw to call it off.
 */
export async function addRows(sql, plan) {
  const {categories, items, onProgress} = await plan(await inventory(sql));
  await transact(async () => {
    for (const batch of batchesOf(categories)) {
      await putCategories(sql, batch);
    }
    const batches = batchesOf(items);
    for (const [index, batch] of batches.entries()) {
      await putItems(sql, batch);
      onProgress?.((index + 1) / batches.length);
    }
  });
}
