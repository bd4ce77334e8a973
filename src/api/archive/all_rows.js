// The archive as a whole, for backups.
import {sideBySide} from '../../utils/queue';
import {putCategories} from './categories';
import {transact} from './connection';
import {mapFiles} from './fields';
import {removeFiles} from './image_files';
import {getItem, IMAGE, putItems} from './items';
import {pairsOf, upsert} from './rows';
import {isIntact} from './schema';

// Few enough that handling them holds up no frame for long.
const ROWS_AT_ONCE = 200;
// Many pages' worth. Where a table's end is lost, nothing else says where it was.
const MOST_UNREADABLE_IN_A_ROW = 2000;

/** A table's records by their key, from `read`, which gives null for damage. */
async function readTable(read, table, key, record) {
  const records = new Map();
  let [from, limit, misses] = [0, ROWS_AT_ONCE, 0];
  while (misses < MOST_UNREADABLE_IN_A_ROW) {
    const rows = await read(
      `SELECT rowid AS place, ${key} AS key, ${record} AS record
      FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
      [from, limit],
    );
    if (!rows) {
      // Rows are then tried one by one, and one that fails is stepped over.
      [from, limit, misses] = [limit > 1 ? from : from + 1, 1, misses + 1];
    } else if (rows.length > 0) {
      rows.forEach(row => records.set(row.key, JSON.parse(row.record)));
      [from, limit, misses] = [rows.at(-1).place + 1, ROWS_AT_ONCE, 0];
    } else {
      break;
    }
  }
  return records;
}

/**
 * Every category and item that can be read, each after those it follows. No
 * index is used, so damage to one costs nothing. An alias is the id of another
 * archive's category that was merged into this one.
 */
export async function readAllRows(sql) {
  const isDamaged = !(await isIntact(sql));
  const read = isDamaged ? (...query) => sql(...query).catch(() => null) : sql;
  const tableOf = (...columns) => readTable(read, ...columns);
  const asJson = kind => `json_object(${pairsOf(kind)})`;

  const categories = await tableOf('Category', 'id', asJson('category'));
  const aliases = await tableOf(
    'CategoryAlias',
    'id',
    'json_quote(categoryId)',
  );
  const items = await tableOf('Item', 'id', asJson('item'));
  const images = await tableOf('ImageAsset', 'itemId', IMAGE);
  const links = await tableOf('LinkData', 'itemId', asJson('link'));
  categories.forEach(category => (category.aliases = []));
  aliases.forEach((id, alias) => categories.get(id)?.aliases.push(alias));
  items.forEach((item, id) => {
    item.image = images.get(id) ?? null;
    item.link = links.get(id) ?? null;
  });
  return {
    isDamaged,
    categories: [...categories.values()].sort(
      (a, b) => a.depth - b.depth || a.sortOrder - b.sortOrder,
    ),
    items: [...items.values()].filter(item => item[item.type]),
  };
}

async function writeInBatches(rows, write) {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    await write(rows.slice(first, first + ROWS_AT_ONCE), first / rows.length);
  }
}

async function writeRows(sql, changes, onProgress) {
  const {categories, aliases = [], items, repairs = [], settings} = changes;
  await writeInBatches(categories, batch => putCategories(sql, batch));
  await writeInBatches(aliases, batch =>
    upsert(sql, 'CategoryAlias', 'id', batch),
  );
  await writeInBatches(items, (batch, share) => {
    onProgress?.(share);
    return putItems(sql, batch);
  });
  for (const {id, files} of repairs) {
    // As it is now, in case it has changed since the repair was planned.
    const item = await getItem(sql, id);
    const repaired = file => files.get(file.filePath) ?? file;
    if (item) {
      await putItems(sql, [{...item, image: mapFiles(item.image, repaired)}]);
    }
  }
  if (settings) {
    await sql('UPDATE Upkeep SET restoredSettings = ?', [
      JSON.stringify(settings),
    ]);
  }
}

/**
 * Adds `categories`, `aliases` and `items`, makes `repairs` and keeps `settings`,
 * all or none. A repair has an item's `id`, and new `files` by the damaged ones'
 * paths. The commit waits for `placeFiles()`. `onProgress` may throw to stop it.
 */
export async function restoreRows(sql, changes, {placeFiles, onProgress} = {}) {
  await transact(async () => {
    await sideBySide([placeFiles?.(), writeRows(sql, changes, onProgress)]);
    onProgress?.(1);
  });
  const {repairs = []} = changes;
  await removeFiles(repairs.flatMap(({files}) => [...files.keys()]));
}

/** A restore's settings, from its commit until Preferences has stored them. */
export async function restoredSettings(sql) {
  const [row] = await sql('SELECT restoredSettings FROM Upkeep');
  return JSON.parse(row.restoredSettings);
}

export async function forgetRestoredSettings(sql) {
  await sql('UPDATE Upkeep SET restoredSettings = NULL');
}
