// react-native-quick-sqlite over sql.js, which is the same SQLite 3.39. The
// database is in memory while open, and closing writes what was committed.
import fs from 'node:fs';
import {dirname, join} from 'node:path';
import initSqlJs from 'sql.js';
import {device} from './device';

let SQL;
beforeAll(async () => {
  SQL = await initSqlJs();
});

let current = null;

/** Runs a statement on the open database, behind the app's back. */
export function query(statement, params = []) {
  const prepared = current.database.prepare(statement);
  try {
    prepared.bind(params.map(value => value ?? null));
    const rows = [];
    while (prepared.step()) {
      rows.push(prepared.getAsObject());
    }
    return rows;
  } finally {
    prepared.free();
  }
}

export function closeDatabase() {
  if (current) {
    fs.writeFileSync(current.path, current.database.export());
    current.database.close();
    current = null;
  }
}

let isBusy = false;

async function executeAsync(statement, params) {
  if (isBusy) {
    throw new Error('Two statements at once would run in no order');
  }
  isBusy = true;
  try {
    await device.beforeStep(statement);
    const rows = query(statement, params);
    return {rows: {_array: rows, length: rows.length}};
  } catch ({message}) {
    throw new Error(
      `[react-native-quick-sqlite] SQL execution error: ${message}`,
    );
  } finally {
    isBusy = false;
  }
}

export function open({name, location}) {
  const path = join(device.documents, location, name);
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.appendFileSync(path, '');
  const bytes = Uint8Array.from(fs.readFileSync(path));
  current = {path, database: new SQL.Database(bytes)};
  return {executeAsync, close: closeDatabase};
}
