// The database as a whole: its versions, its damage and its erased text.
// docs/storage.md explains each table.
import {Problem} from '../../utils/problem';
import {toProblem as toDiskProblem} from '../disk/failures';
import {rekey} from './rekey';
import version1 from './versions/version_1';
import version2 from './versions/version_2';
import version3 from './versions/version_3';
import version4 from './versions/version_4';

// The statements that lead to each version from the one before, on SQLite 3.39,
// the phone's. They import nothing, so no change to the app changes them.
const MIGRATIONS = [version1, version2, version3, version4];

// quick-sqlite passes on SQLite's messages, but not its codes. The later ones
// mean that the schema is not what its version says.
const DAMAGE =
  /malformed|not a database|unsupported file format|no such (table|column|index|trigger)|has no column|(table|index|trigger) \S+ already exists|duplicate column|foreign key mismatch/;

export const damagedProblem = cause =>
  new Problem(
    'damaged',
    'The archive’s database is damaged. Nothing has been reset or removed.',
    {cause},
  );

/** What to tell the user about an error from the database or the disk. */
export const toProblem = async cause =>
  !(cause instanceof Problem) && DAMAGE.test(cause.message)
    ? damagedProblem(cause)
    : toDiskProblem(cause);

/** The database's version, 0 while it is blank. Throws if it is not ours to use. */
export async function readVersion(sql) {
  // Asked alone, since this SQLite may not be able to parse a newer schema.
  const [{user_version: version}] = await sql('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Problem(
      'newer',
      'This archive was saved by a newer version of the app. Update the app to open it. Nothing has been changed.',
    );
  }
  const objects = await sql('SELECT 1 FROM sqlite_schema LIMIT 1');
  if (version < 0 || (version === 0) !== (objects.length === 0)) {
    throw damagedProblem();
  }
  return version;
}

export const isOutdated = version => version < MIGRATIONS.length;

/** From `version` straight through to the newest. Run it as one transaction. */
export async function migrate(sql, version, onProgress) {
  for (const statement of MIGRATIONS.slice(version).flat()) {
    await sql(statement);
  }
  if (version > 0) {
    await rekey(sql, onProgress);
  }
  await sql(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Reads every page of the database, so it is slow on a large archive. */
export async function isIntact(sql) {
  try {
    const [{integrity_check: verdict}] = await sql('PRAGMA integrity_check(1)');
    const orphans = await sql('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
    return verdict === 'ok' && orphans.length === 0;
  } catch (error) {
    return DAMAGE.test(error.message) ? false : Promise.reject(error);
  }
}

/**
 * Pages that hold most notes in one piece, and that a commit gives back once
 * they are free. A database takes these while it is blank, or in a VACUUM.
 */
export async function setPageFormat(sql) {
  await sql('PRAGMA page_size = 8192');
  await sql('PRAGMA auto_vacuum = FULL');
}

/**
 * `secure_delete` clears a row where it stands, but SQLite can leave copies
 * behind when it moves rows. So after an erasure the database is written anew.
 */
export async function wipeErasedText(sql) {
  const [isDue] = await sql(
    'SELECT 1 FROM Upkeep, pragma_auto_vacuum WHERE needsWipe OR NOT auto_vacuum',
  );
  if (isDue) {
    await setPageFormat(sql);
    await sql('VACUUM');
    await sql('UPDATE Upkeep SET needsWipe = FALSE');
  }
}
