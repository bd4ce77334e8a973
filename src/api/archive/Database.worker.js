import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';

// After a reload, the last page's worker takes a moment to let go.
const HANDOVER_MS = 2000;

const sqlite = loadSqlite();
let isClaimed = false;
let pool = null;
let connection = null;

/** Resolves to whether this worker got the lock, which it holds for life. */
const takeLock = name =>
  new Promise(resolve => {
    navigator.locks
      .request(name, {signal: AbortSignal.timeout(HANDOVER_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });

async function withFile({folder, name}, task) {
  const root = await navigator.storage.getDirectory();
  const archive = await root.getDirectoryHandle(folder);
  const handle = await archive.getFileHandle(name, {create: true});
  const file = await handle.createSyncAccessHandle();
  try {
    return task(file);
  } finally {
    file.close();
  }
}

// The pool keeps its files to itself, so their bytes are reached through SQL.
const readPage = page =>
  connection.selectValue('SELECT data FROM sqlite_dbpage WHERE pgno = ?', page);

expose({
  async claim(name) {
    isClaimed ||= await takeLock(name);
    return isClaimed;
  },

  async open({folder, name}) {
    pool = await (
      await sqlite
    ).installOpfsSAHPoolVfs({
      // A pool is remembered by its name, even after its folder has gone.
      name: crypto.randomUUID(),
      directory: `${folder}/database`,
      // The database, its journal, and one spare for SQLite's scratch files.
      initialCapacity: 3,
      // Without this, a failure to open deletes the database.
      preserveOnInitFailure: true,
    });
    connection = new pool.OpfsSAHPoolDb(`/${name}`);
  },

  close() {
    connection?.close();
    // Lets go of its files, so that they can be removed.
    pool?.pauseVfs();
    connection = pool = null;
  },

  execute: (statement, params) =>
    connection.selectObjects(statement, params.length ? params : undefined),

  readPages: (first, count) =>
    Array.from({length: count}, (_, index) =>
      String.fromCharCode.apply(null, readPage(first + index)),
    ),

  writeZeros(ranges) {
    connection.transaction(() => {
      for (const {page, start, end} of ranges) {
        connection.exec('UPDATE sqlite_dbpage SET data = ? WHERE pgno = ?', {
          bind: [readPage(page).fill(0, start, end), page],
        });
      }
    });
  },

  sizeOf: place => withFile(place, file => file.getSize()),
  resize: (place, bytes) => withFile(place, file => file.truncate(bytes)),
});
