// The format's versions. docs/storage.md explains each table.
import {Problem} from '../../utils/problem';
import version1 from './versions/version_1';
import version2 from './versions/version_2';

// Each leads from the version before it, on SQLite 3.39, the phone's.
const MIGRATIONS = [version1, version2];

export const damagedProblem = cause =>
  new Problem(
    'damaged',
    'The archive’s database is damaged. Nothing has been reset or removed.',
    {cause},
  );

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

/**
 * The steps from `version` to the newest. Run each as one transaction, so that
 * the archive is always wholly in one version.
 */
export const migrationsFrom = (version, onProgress) =>
  MIGRATIONS.slice(version).map((migrate, index) => async sql => {
    await migrate(sql, onProgress);
    await sql(`PRAGMA user_version = ${version + index + 1}`);
  });

/** Reads every page of the database, so it is slow on a large archive. */
export async function assertIntact(sql) {
  const [{quick_check: verdict}] = await sql('PRAGMA quick_check(1)');
  if (verdict !== 'ok') {
    throw damagedProblem(new Error(verdict));
  }
}

/**
 * Writes the database anew, if text was erased since the last time.
 *
 * `secure_delete` clears a row where it stands. But when SQLite moves rows
 * between pages it can leave copies in a page's unused middle: about one
 * deleted row in a thousand survives so.
 */
export async function rebuildIfNeeded(sql) {
  const [{needsRebuild}] = await sql('SELECT needsRebuild FROM Upkeep');
  if (needsRebuild) {
    // Only a VACUUM applies these two. A page holds most notes in one piece,
    // and each commit gives back the pages that it frees.
    await sql('PRAGMA page_size = 8192');
    await sql('PRAGMA auto_vacuum = FULL');
    await sql('VACUUM');
    await sql('UPDATE Upkeep SET needsRebuild = FALSE');
  }
}
