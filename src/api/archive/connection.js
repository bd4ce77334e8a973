// The one way to the database. Tasks hold a lock, because quick-sqlite runs
// statements in no order and a transaction must not take in another task's.
import {Problem} from '../../utils/problem';
import {createQueue} from '../../utils/queue';
import Disk from '../disk/Disk';
import Database from './Database';
import {toProblem} from './failures';
import {listImagePaths} from './image_files';
import {
  chooseLastFolder,
  currentFolder,
  IMAGE_FOLDER,
  inArchive,
} from './layout';
import {applyPageFormat, isOutdated, migrate, readVersion} from './schema';

const SETTINGS = [
  'foreign_keys = ON',
  // In KiB, and filled only as needed: the search text of 100,000 items.
  'cache_size = -65536',
  // Erased text is overwritten, and its copy in the journal goes with the commit.
  'secure_delete = ON',
  'journal_mode = TRUNCATE',
  // On iOS, an old image could otherwise go before the commit reached the disk.
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
];

const sql = (statement, params = []) => Database.execute(statement, params);

const enqueue = createQueue();
// While set, the database is left alone and every task fails with this.
let refusal = new Problem('storage', 'The archive is not open.');
let reportDamage = null;

/** Runs `task` as one transaction. Call it only under the lock. */
export async function transact(task) {
  try {
    await sql('BEGIN IMMEDIATE');
    const result = await task(sql);
    await sql('COMMIT');
    return result;
  } catch (error) {
    // A full disk has rolled back already, and then this fails too.
    await sql('ROLLBACK').catch(() => {});
    throw error;
  }
}

// On a full disk there is none to be had, and the next launch tries again.
const keepReserve = () => Database.keepReserve().catch(() => {});

/**
 * A transaction that deletes. It needs room for its journal like any other, so
 * on a full disk it takes the room that was kept in reserve for it.
 */
export async function transactToDelete(task) {
  try {
    return await transact(task);
  } catch (error) {
    if ((await toProblem(error)).kind !== 'no-space') {
      throw error;
    }
    await Database.releaseReserve();
    return transact(task).finally(keepReserve);
  }
}

async function connect(chooseFolder, onProgress) {
  await Database.claim();
  await Database.close();
  await chooseFolder();
  await Disk.makeFolder(currentFolder());
  await Disk.makeFolder(inArchive(IMAGE_FOLDER));
  await Database.open();
  const version = await readVersion(sql);
  if (version === 0 && (await listImagePaths()).length > 0) {
    throw new Problem(
      'missing',
      'The archive’s database is missing, but its images are still here. Nothing has been reset or removed.',
    );
  }
  for (const setting of SETTINGS) {
    await sql(`PRAGMA ${setting}`);
  }
  if (isOutdated(version)) {
    await transact(() => migrate(sql, version, onProgress));
    // The archive can be used without it, and the next wipe tries again.
    await applyPageFormat(sql).catch(() => {});
  }
  await keepReserve();
}

/** Opens the archive in the folder that `chooseFolder` takes. */
export const openIn = (chooseFolder, onProgress = () => {}) =>
  enqueue(async () => {
    try {
      await connect(chooseFolder, onProgress);
      refusal = null;
    } catch (error) {
      refusal = await toProblem(error);
      throw refusal;
    }
  });

/**
 * Opens the archive, and creates or migrates it if need be. May be tried again.
 * A long migration calls `onProgress` with the share that is done, and a later
 * task that finds the database damaged calls `onDamage` with the Problem.
 */
export function open({onProgress, onDamage} = {}) {
  reportDamage = onDamage;
  return openIn(chooseLastFolder, onProgress);
}

/** Runs `task(sql)` with nothing else in between. Rejects with a Problem. */
export const withLock = task =>
  enqueue(async () => {
    if (refusal) {
      throw refusal;
    }
    try {
      return await task(sql);
    } catch (error) {
      const problem = await toProblem(error);
      if (problem.kind === 'damaged') {
        refusal = problem;
        reportDamage?.(problem);
      }
      throw problem;
    }
  });
