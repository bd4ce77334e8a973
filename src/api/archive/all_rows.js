// The archive as a whole, for backups. Each export runs under the lock, so no
// row changes while its callback works on the files.
import {listCategories, putCategories} from './categories';
import {transact} from './connection';
import {pathsOf} from './fields';
import {removeFiles} from './image_files';
import {putItems, SELECT_RECORDS, toItem} from './items';
import {upsert} from './rows';

// Few enough that handling them holds up no frame for long.
const ROWS_AT_ONCE = 200;

const batchesOf = rows =>
  Array.from({length: Math.ceil(rows.length / ROWS_AT_ONCE)}, (_, index) =>
    rows.slice(index * ROWS_AT_ONCE, (index + 1) * ROWS_AT_ONCE),
  );

/** An alias is the id of another archive's category that was merged into this one. */
async function readCategories(sql) {
  const aliases = await sql('SELECT * FROM CategoryAlias ORDER BY id');
  return (await listCategories(sql)).map(category => ({
    ...category,
    aliases: aliases
      .filter(({categoryId}) => categoryId === category.id)
      .map(({id}) => id),
  }));
}

async function writeCategories(sql, categories) {
  const batches = batchesOf(categories);
  // Their old names are given up first, since two may have traded names.
  for (const batch of batches) {
    await sql(
      `UPDATE Category SET nameKey = id WHERE id IN (${batch.map(() => '?')})`,
      batch.map(({id}) => id),
    );
  }
  for (const batch of batches) {
    await putCategories(sql, batch);
  }
  const aliases = categories.flatMap(category =>
    category.aliases.map(id => ({id, categoryId: category.id})),
  );
  for (const batch of batchesOf(aliases)) {
    await upsert(sql, 'CategoryAlias', 'id', batch);
  }
}

/** Runs `task` on every category and item, each after those it follows. */
export async function withAllRows(sql, task) {
  const items = [];
  let rows = [];
  do {
    rows = await sql(
      `${SELECT_RECORDS} WHERE serial > ? ORDER BY serial LIMIT ?`,
      [rows[rows.length - 1]?.serial ?? 0, ROWS_AT_ONCE],
    );
    items.push(...rows.map(toItem));
  } while (rows.length === ROWS_AT_ONCE);
  return task({categories: await readCategories(sql), items});
}

/**
 * Adds or replaces the `categories` and `items` that `plan(allRows)` gives, and
 * keeps its `settings`, all or none. The plan puts their files in place, and
 * its `onProgress` may throw to call it off.
 */
export const restoreRows = (sql, plan) =>
  withAllRows(sql, async before => {
    const {categories, items, settings, onProgress} = await plan(before);
    await transact(async () => {
      await writeCategories(sql, categories);
      const batches = batchesOf(items);
      for (const [index, batch] of batches.entries()) {
        onProgress?.(index / batches.length);
        await putItems(sql, batch);
      }
      if (settings) {
        await sql('UPDATE Upkeep SET restoredSettings = ?', [
          JSON.stringify(settings),
        ]);
      }
      onProgress?.(1);
    });

    const oldImages = new Map(before.items.map(({id, image}) => [id, image]));
    await removeFiles(
      items.flatMap(({id, image}) =>
        pathsOf(oldImages.get(id)).filter(old => !pathsOf(image).includes(old)),
      ),
    );
  });

/** A restore's settings, from its commit until Preferences has stored them. */
export async function restoredSettings(sql) {
  const [row] = await sql('SELECT restoredSettings FROM Upkeep');
  return JSON.parse(row.restoredSettings);
}

export async function forgetRestoredSettings(sql) {
  await sql('UPDATE Upkeep SET restoredSettings = NULL');
}
