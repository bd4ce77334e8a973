// Derives every key anew by today's rules, as the last step of a migration.
import {freeName} from '../../utils/category_tree';
import {linkKey} from '../../utils/link_key';
import {searchTextOf} from '../../utils/search';
import {nameKey, sortKey} from '../../utils/text';

// Few enough that folding them holds up no frame for long.
const ITEMS_AT_ONCE = 250;
// The rest of the wait goes to the indexes and the commit.
const ITEMS_SHARE = 0.8;

const KEY_COLUMNS = /nameKey|titleKey|searchText|urlKey/;

/** Changes many rows in one statement. Each of `rows` starts with its key. */
async function updateAll(sql, table, [key, ...columns], rows) {
  if (rows.length > 0) {
    const row = `(${[key, ...columns].map(() => '?')})`;
    await sql(
      `UPDATE ${table}
      SET ${columns.map((column, at) => `${column} = column${at + 2}`)}
      FROM (VALUES ${rows.map(() => row)}) WHERE ${key} = column1`,
      rows.flat(),
    );
  }
}

/** Of siblings that now clash, the first keeps its name and the rest get numbers. */
async function rekeyCategories(sql) {
  const families = new Map();
  for (const category of await sql(
    'SELECT id, name, parentId FROM Category ORDER BY sortOrder',
  )) {
    const {parentId} = category;
    families.set(parentId, [...(families.get(parentId) ?? []), category]);
  }
  for (const siblings of families.values()) {
    const taken = new Set(siblings.map(({name}) => nameKey(name)));
    const kept = new Set();
    const rows = siblings.map(({id, name: old}) => {
      const name = kept.has(nameKey(old)) ? freeName(old, taken) : old;
      [kept, taken].forEach(keys => keys.add(nameKey(name)));
      return [id, name, nameKey(name)];
    });
    await updateAll(sql, 'Category', ['id', 'name', 'nameKey'], rows);
  }
}

async function rekeyItems(sql, total, onProgress) {
  let lastSerial = 0;
  for (let done = 0; done < total; done += ITEMS_AT_ONCE) {
    const items = await sql(
      `SELECT serial, id, title, note, url, domain, words FROM Item
      LEFT JOIN LinkData ON LinkData.itemId = id
      LEFT JOIN ImageWords ON ImageWords.itemId = id
      WHERE serial > ? ORDER BY serial LIMIT ?`,
      [lastSerial, ITEMS_AT_ONCE],
    );
    await updateAll(
      sql,
      'Item',
      ['serial', 'titleKey', 'searchText'],
      items.map(({serial, title, note, url, domain, words}) => [
        serial,
        sortKey(title),
        searchTextOf({title, note, words, link: url && {url, domain}}),
      ]),
    );
    await updateAll(
      sql,
      'LinkData',
      ['itemId', 'urlKey'],
      items.filter(({url}) => url).map(({id, url}) => [id, linkKey(url)]),
    );
    lastSerial = items[items.length - 1].serial;
    onProgress((ITEMS_SHARE * (done + items.length)) / total);
  }
}

export async function rekey(sql, onProgress) {
  const [{total}] = await sql('SELECT count(*) AS total FROM Item');
  // For a small archive, the progress would only flash by.
  const report = total > ITEMS_AT_ONCE ? onProgress : () => {};
  report(0);
  // Building an index once is much quicker than keeping it up to date.
  const indexes = await sql(
    "SELECT name, sql AS creation FROM sqlite_schema WHERE type = 'index'",
  );
  const ofKeys = indexes.filter(({creation}) => KEY_COLUMNS.test(creation));
  for (const {name} of ofKeys) {
    await sql(`DROP INDEX ${name}`);
  }
  await rekeyCategories(sql);
  await rekeyItems(sql, total, report);
  for (const {creation} of ofKeys) {
    await sql(creation);
  }
  report((ITEMS_SHARE + 1) / 2);
}
