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
});
