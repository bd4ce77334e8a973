// The one way to the database. Tasks take turns, because quick-sqlite runs
// statements in no order and a transaction must not take in a stranger's.
import {Problem} from '../../utils/problem';
import {createQueue} from '../../utils/queue';
import Database from './Database';
import Files from './Files';
import {toProblem} from './failures';
import {createSchema, isBlank} from './schema';

const SETTINGS = [
  'foreign_keys = ON',
  // Only a new database takes this. Large pages keep a long note in one piece.
  'page_size = 16384',
  // In KiB, and filled only as needed: the search text of 100,000 items.
  'cache_size = -65536',
  // A journal that keeps its room lets items be deleted from a full disk.
  'journal_mode = PERSIST',
  'journal_size_limit = 1048576',
  // On iOS, an old image could otherwise go before the commit reached the disk.
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
];

const sql = (statement, params = []) => Database.execute(statement, params);

const enqueue = createQueue();
// While set, the database is left alone and every task fails with this.
let refusal = new Problem('storage', 'The archive is not open.');

/** Runs `task` as one transaction. Call it only during a turn. */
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

async function connect() {
  await Database.close();
  await Files.prepare();
  await Database.open();
  const isNew = await isBlank(sql);
  if (isNew && (await Files.listImages()).length > 0) {
    throw new Problem(
      'missing',
      'The archive’s database is missing, but its images are still here. Nothing has been reset or removed.',
    );
  }
  for (const setting of SETTINGS) {
    await sql(`PRAGMA ${setting}`);
  }
  if (isNew) {
    await transact(createSchema);
  }
}

/** Opens the database, or creates it in a new archive. May be tried again. */
export const open = () =>
  enqueue(async () => {
    try {
      await connect();
      refusal = null;
    } catch (error) {
      refusal = await toProblem(error);
      throw refusal;
    }
  });

/** Runs `task(sql)` with nothing else in between. Rejects with a Problem. */
export const takeTurn = task =>
  enqueue(async () => {
    if (refusal) {
      throw refusal;
    }
    try {
      return await task(sql);
    } catch (error) {
      const problem = await toProblem(error);
      refusal = problem.kind === 'damaged' ? problem : null;
      throw problem;
    }
  });
