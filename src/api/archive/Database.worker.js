import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import {ARCHIVE_FOLDER, DATABASE_FILE, RESERVE_FILE} from './layout';

// After a reload, the last page's worker takes a moment to let go.
const HANDOVER_MS = 2000;

const sqlite = loadSqlite();
let isClaimed = false;
let connection = null;

/** Resolves to whether this worker got the lock, which it holds for life. */
const takeLock = () =>
  new Promise(resolve => {
    navigator.locks
      .request(
        DATABASE_FILE,
        {signal: AbortSignal.timeout(HANDOVER_MS)},
        () => {
          resolve(true);
          return new Promise(() => {});
        },
      )
      .catch(() => resolve(false));
  });

async function withReserve(task) {
  const root = await navigator.storage.getDirectory();
  const archive = await root.getDirectoryHandle(ARCHIVE_FOLDER);
  const handle = await archive.getFileHandle(RESERVE_FILE, {create: true});
  const file = await handle.createSyncAccessHandle();
  try {
    return task(file);
  } finally {
    file.close();
  }
}

expose({
  async claim() {
    isClaimed ||= await takeLock();
    return isClaimed;
  },

  async open() {
    const pool = await (
      await sqlite
    ).installOpfsSAHPoolVfs({
      directory: `${ARCHIVE_FOLDER}/database`,
      // The database, its journal, and one spare for SQLite's scratch files.
      initialCapacity: 3,
      // Without this, a failure to open deletes the database.
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
    });
    connection ??= new pool.OpfsSAHPoolDb(`/${DATABASE_FILE}`);
  },

  close() {
    connection?.close();
    connection = null;
  },

  execute: (statement, params) =>
    connection.selectObjects(statement, params.length ? params : undefined),

  reservedBytes: () => withReserve(file => file.getSize()),
  resizeReserve: bytes => withReserve(file => file.truncate(bytes)),
});
