// New keys for search, order, names and duplicates, and a record of erasures.
import {freeName} from '../../../utils/category_tree';
import {linkKey} from '../../../utils/links';
import {searchTextOf} from '../../../utils/search';
import {nameKey, sortKey} from '../../../utils/text';

// Few enough that folding them holds up no frame for long.
const ITEMS_AT_ONCE = 250;
// The rest of the wait goes to the indexes, the commit and the rebuild.
const ITEMS_SHARE = 0.8;

// Building an index once is much quicker than keeping it up to date.
const OLD_INDEXES = [
  'Category_name',
  'Item_categoryId',
  'Item_createdAt_search',
  'Item_titleKey',
  'Item_titleKey_search',
  'LinkData_urlKey',
];

const INDEXES = [
  "CREATE UNIQUE INDEX Category_name ON Category (ifnull(parentId, ''), nameKey)",
  'CREATE INDEX Item_categoryId ON Item (categoryId, type)',
  'CREATE INDEX Item_searchText ON Item (categoryId, type, searchText)',
  'CREATE INDEX Item_titleKey ON Item (titleKey, serial, type, categoryId)',
  'CREATE INDEX LinkData_urlKey ON LinkData (urlKey)',
];

const NOTE_ERASURE = 'BEGIN UPDATE Upkeep SET needsRebuild = TRUE; END';
const UPKEEP = [
  'CREATE TABLE Upkeep (needsRebuild INTEGER NOT NULL)',
  // Version 1 left deleted text in its free pages.
  'INSERT INTO Upkeep VALUES (TRUE)',
  `CREATE TRIGGER Item_erased AFTER DELETE ON Item ${NOTE_ERASURE}`,
  `CREATE TRIGGER Item_rewritten AFTER UPDATE OF title, note ON Item
    WHEN (old.title, old.note) <> (new.title, new.note) ${NOTE_ERASURE}`,
  `CREATE TRIGGER LinkData_rewritten AFTER UPDATE OF url ON LinkData
    WHEN old.url <> new.url ${NOTE_ERASURE}`,
  `CREATE TRIGGER Category_erased AFTER DELETE ON Category ${NOTE_ERASURE}`,
  `CREATE TRIGGER Category_rewritten AFTER UPDATE OF name ON Category
    WHEN old.name <> new.name ${NOTE_ERASURE}`,
];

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
      `SELECT serial, id, title, note, url, domain
      FROM Item LEFT JOIN LinkData ON itemId = id
      WHERE serial > ? ORDER BY serial LIMIT ?`,
      [lastSerial, ITEMS_AT_ONCE],
    );
    await updateAll(
      sql,
      'Item',
      ['serial', 'titleKey', 'searchText'],
      items.map(({serial, title, note, domain}) => [
        serial,
        sortKey(title),
        searchTextOf({title, note, link: {domain}}),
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

export default async function rekey(sql, onProgress) {
  const [{total}] = await sql('SELECT count(*) AS total FROM Item');
  // For a small archive, the progress would only flash by.
  const report = total > ITEMS_AT_ONCE ? onProgress : () => {};
  report(0);
  for (const index of OLD_INDEXES) {
    await sql(`DROP INDEX ${index}`);
  }
  await rekeyCategories(sql);
  await rekeyItems(sql, total, report);
  for (const statement of [...INDEXES, ...UPKEEP]) {
    await sql(statement);
  }
  report((ITEMS_SHARE + 1) / 2);
}
