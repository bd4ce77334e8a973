// react-native-quick-sqlite over sql.js, which is the same SQLite 3.39. While it
// is open, the database and its journal are in sql.js's own file system, where
// they take up the device's free bytes. Closing copies the journal out as it
// stands. The database's bytes are always those of its file on the device.
import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {device} from './device';

const SUFFIXES = ['', '-journal'];
// As Emscripten numbers them.
const ERRNO = {io: 29, noSpace: 51};

let SQL;
let current = null;
let writesLeft = Infinity;

/** Only the debug build leaves its file system a name to be found by. */
function loadSqlJs() {
  const path = require.resolve('sql.js/dist/sql-wasm-debug.js');
  const source = fs
    .readFileSync(path, 'utf8')
    .replace('var FS = {', 'var FS = Module.files = {');
  // eslint-disable-next-line no-new-func
  const load = new Function(
    'require',
    '__dirname',
    `${source};return initSqlJs`,
  );
  return load(require, dirname(path))();
}

const openFiles = () =>
  SUFFIXES.map(suffix => ({
    inside: `/${current.database.filename}${suffix}`,
    outside: current.path + suffix,
  }));

const existsInside = path => SQL.files.analyzePath(path).exists;

/** Makes a call that changes a file answer to the device. */
function meter(name, growthOf) {
  const call = SQL.files[name];
  SQL.files[name] = (...args) => {
    if (current) {
      const growth = growthOf(...args);
      if (writesLeft-- <= 0) {
        throw new SQL.files.ErrnoError(ERRNO.io);
      }
      if (growth > device.freeBytes) {
        throw new SQL.files.ErrnoError(ERRNO.noSpace);
      }
      device.freeBytes -= growth;
    }
    return call(...args);
  };
}

/** After a call on the open database, does the same to its file on the device. */
function mirror(name, repeat) {
  const call = SQL.files[name];
  SQL.files[name] = (target, ...args) => {
    const [bytesOrLength, from, length, at = target.position] = args;
    const result = call(target, ...args);
    if (current && (target.node ?? target).name === current.database.filename) {
      repeat(current.descriptor, bytesOrLength, from, length, at);
    }
    return result;
  };
}

beforeAll(async () => {
  SQL = await loadSqlJs();
  mirror('read', fs.readSync);
  mirror('write', fs.writeSync);
  mirror('truncate', fs.ftruncateSync);
  meter('write', ({node, position}, _bytes, _from, length, at = position) =>
    Math.max(0, at + length - node.usedBytes),
  );
  meter('truncate', (node, length) => length - node.usedBytes);
  meter('unlink', path =>
    existsInside(path) ? -SQL.files.stat(path).size : 0,
  );
});

/** The process dies inside a statement, after `count` more writes to a file. */
export function dieAfterWrites(count) {
  writesLeft = count;
}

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

/** As a kill would: an open transaction is left for the journal to undo. */
export function closeDatabase() {
  if (!current) {
    return;
  }
  const files = openFiles();
  const [, journal] = files;
  fs.rmSync(journal.outside, {force: true});
  if (existsInside(journal.inside)) {
    fs.writeFileSync(journal.outside, SQL.files.readFile(journal.inside));
  }
  const {database, descriptor} = current;
  fs.closeSync(descriptor);
  current = null;
  writesLeft = Infinity;
  database.close();
  files
    .filter(({inside}) => existsInside(inside))
    .forEach(({inside}) => SQL.files.unlink(inside));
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
  const database = new SQL.Database(Uint8Array.from(fs.readFileSync(path)));
  if (fs.existsSync(`${path}-journal`)) {
    const journal = Uint8Array.from(fs.readFileSync(`${path}-journal`));
    SQL.files.writeFile(`/${database.filename}-journal`, journal);
  }
  current = {path, database, descriptor: fs.openSync(path, 'r+')};
  return {executeAsync, close: closeDatabase};
}
