import {forEachFile} from '../../utils/queue';
import Repository from '../archive/Repository';
import {inArchive} from '../archive/layout';
import {checkStoredFiles} from './images';
import {planMerge} from './merge/plan';
import {assertRoom} from './room';

// A row, its indexes and the journal, against the same item in the manifest.
const ROW_BYTES_PER_MANIFEST_BYTE = 6;

const EMPTY_ARCHIVE = {
  categories: [],
  items: [],
  listed: new Map(),
  wholePaths: new Set(),
};

/** Whether a restore has to set the archive aside, given why it cannot be used. */
export const needsSettingAside = ({kind}) =>
  kind === 'damaged' || kind === 'missing';

async function withCheckedFiles(rows, backup, progress) {
  const ids = new Set(backup.items.map(({id}) => id));
  const shared = rows.items.filter(({id}) => ids.has(id));
  return {...rows, ...(await checkStoredFiles(shared, progress))};
}

async function readArchive(backup, progress) {
  try {
    await Repository.checkDatabase();
    return await Repository.withAllRows(rows =>
      withCheckedFiles(rows, backup, progress),
    );
  } catch (problem) {
    if (needsSettingAside(problem)) {
      return EMPTY_ARCHIVE;
    }
    throw problem;
  }
}

const rowBytesOf = ({items}, backup) =>
  (ROW_BYTES_PER_MANIFEST_BYTE * backup.manifestBytes * items.length) /
  Math.max(1, backup.items.length);

/** A plan whose files are all unpacked and whole. Rejects if it would not fit. */
async function prepare(backup, here, choice, progress) {
  const plan = await planMerge(backup, here, choice, progress.part(0, 0.1));
  const files = plan.files.map(({file}) => file).filter(backup.isPacked);
  await assertRoom(
    files.reduce((sum, {bytes}) => sum + bytes, rowBytesOf(plan, backup)),
  );
  await backup.unpack(files, progress.part(0.1, 1));
  return files.every(backup.holds)
    ? plan
    : prepare(backup, here, choice, progress.part(1, 1));
}

/** What a restore that takes the newer versions would do, and if it `setsAside`. */
export async function previewRestore(backup, progress) {
  const here = await readArchive(backup, progress.part(0, 0.2));
  const choice = {takesNewer: true};
  const {summary} = await prepare(backup, here, choice, progress.part(0.2, 1));
  return {...summary, setsAside: here === EMPTY_ARCHIVE};
}

/**
 * New files under new names, then all rows in one transaction, under one lock.
 * Wherever it stops, all that is left over is files that no row names.
 */
async function merge(backup, choice, progress) {
  let plan;
  try {
    await Repository.restoreRows(async rows => {
      const here = await withCheckedFiles(rows, backup, progress.part(0, 0.05));
      plan = await prepare(backup, here, choice, progress.part(0.05, 0.1));
      const {files, categories, items, summary} = plan;
      await forEachFile(files, ({file, path}, index) => {
        progress.part(0.1, 0.6).reach(index / files.length);
        return backup.place(file, inArchive(path));
      });
      const onProgress = progress.part(0.6, 1).reach;
      return {categories, items, settings: summary.settings, onProgress};
    });
  } catch (problem) {
    // If this fails too, the next launch sweeps.
    await Repository.sweep().catch(() => {});
    throw problem;
  }
  return plan.summary;
}

export async function restore(backup, {setsAside, ...choice}, progress) {
  const run = () => merge(backup, choice, progress);
  return {...(await (setsAside ? Repository.setAside(run) : run())), setsAside};
}
