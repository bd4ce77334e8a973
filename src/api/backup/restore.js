import Repository from '../archive/Repository';
import Disk from './Disk';
import {planMerge} from './merge';
import {assertRoom, totalSize} from './room';

// A row, its indexes and the journal, against the same item in the manifest.
const ROW_BYTES_PER_MANIFEST_BYTE = 6;

async function planFor(backup, here) {
  const stored = await Disk.listImages();
  const isTaken = path => here.imagePaths.has(path) || stored.has(path);
  return planMerge(backup, {...here, isTaken});
}

const summaryOf = ({items, categories, missingTitles, settings}, backup) => ({
  itemCount: items.length,
  categoryCount: categories.length,
  presentCount: backup.items.length - items.length,
  missingTitles,
  settings,
});

const bytesOf = ({items, files}, backup) => ({
  files: totalSize(files.map(({entry}) => entry)),
  rows:
    (ROW_BYTES_PER_MANIFEST_BYTE * backup.manifestBytes * items.length) /
    Math.max(1, backup.items.length),
});

/** What `addBackup` would add. Rejects if that would not fit. */
export async function previewBackup(backup) {
  const plan = await planFor(backup, await Repository.inventory());
  const {files, rows} = bytesOf(plan, backup);
  if (files + rows > 0) {
    await assertRoom(files + rows);
  }
  return summaryOf(plan, backup);
}

/**
 * Files, then all rows in one transaction, in one turn of the repository.
 * Wherever it stops, all that is left over is files that no row names.
 */
export async function addBackup(backup, progress) {
  let plan;
  try {
    await Repository.addRows(async here => {
      plan = await planFor(backup, here);
      const {files, rows} = bytesOf(plan, backup);
      const filesEnd = files / Math.max(1, files + rows);
      if (plan.files.length > 0) {
        await backup.extract(plan.files, progress.part(0, filesEnd));
      }
      const {categories, items} = plan;
      return {categories, items, onProgress: progress.part(filesEnd, 1).reach};
    });
  } catch (problem) {
    // If this fails too, the next launch sweeps.
    await Repository.sweep().catch(() => {});
    throw problem;
  }
  return summaryOf(plan, backup);
}
