// The one way to the database. Tasks hold a lock, because quick-sqlite runs
// statements in no order and a transaction must not take in another task's.
import {Problem} from '../../utils/problem';
import {createQueue} from '../../utils/queue';
import Disk from '../disk/Disk';
import Database from './Database';
import {
  chooseLastFolder,
  chooseNewFolder,
  currentFolder,
  finishFolder,
  IMAGE_FOLDER,
  inArchive,
} from './layout';
import {
  isOutdated,
  migrate,
  readVersion,
  setPageFormat,
  toProblem,
} from './schema';

const RESERVE_FILE = 'reserve';
// A journal of 32 pages, which is twice what deleting an item usually takes.
const RESERVE_BYTES = 256 * 1024;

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

const inTurn = createQueue();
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

export const reservedBytes = () =>
  Disk.locate(inArchive(RESERVE_FILE)).then(
    ({size}) => size,
    () => 0,
  );

/** On a full disk there is none to be had, and the next launch tries again. */
async function keepReserve() {
  if ((await reservedBytes()) < RESERVE_BYTES) {
    const filling = '0'.repeat(RESERVE_BYTES);
    await Disk.writeText(inArchive(RESERVE_FILE), filling).catch(() => {});
  }
}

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
    await Disk.remove(inArchive(RESERVE_FILE));
    return transact(task).finally(keepReserve);
  }
}

/** The folder of images is made after the tables, so it shows that there were some. */
async function assertNew() {
  if ((await Disk.listNames(currentFolder())).includes(IMAGE_FOLDER)) {
    throw new Problem(
      'missing',
      'The archive’s database is missing or empty. Nothing has been reset or removed.',
    );
  }
}

async function connect(chooseFolder, onProgress) {
  await Database.claim();
  await Database.close();
  await chooseFolder();
  await Disk.makeFolder(currentFolder());
  await Database.open();
  const version = await readVersion(sql);
  for (const setting of SETTINGS) {
    await sql(`PRAGMA ${setting}`);
  }
  if (version === 0) {
    await assertNew();
    await setPageFormat(sql);
  }
  if (isOutdated(version)) {
    await transact(() => migrate(sql, version, onProgress));
  }
  await Disk.makeFolder(inArchive(IMAGE_FOLDER));
  await keepReserve();
}

/** Opens the archive in the folder that `chooseFolder` takes. */
const openIn = (chooseFolder, onProgress = () => {}) =>
  inTurn(async () => {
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

/**
 * Opens an empty archive, and resolves as `fill()` does. Only then does the new
 * archive take the old one's place: after a failure or a kill, it goes.
 */
export async function setAside(fill) {
  try {
    await openIn(chooseNewFolder);
    const result = await fill();
    await finishFolder();
    return result;
  } catch (error) {
    const problem = await toProblem(error);
    // If the old one does not open, each later call says why.
    await openIn(chooseLastFolder).catch(() => {});
    throw problem;
  }
}

/**
 * Runs `task(sql)` with nothing else in between. Rejects with a Problem. Only a
 * task that `readsDamage` runs on a database that is known to be damaged.
 */
export const withLock = (task, {readsDamage} = {}) =>
  inTurn(async () => {
    if (refusal && !(readsDamage && refusal.kind === 'damaged')) {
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
