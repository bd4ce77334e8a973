// What a restore does to an archive. Pure: it reads and changes nothing. In this
// folder, `mine` is a record of the archive and `theirs` one of the backup.
import {inBatches} from '../progress';
import {mergeCategories} from './categories';
import {createFilePlan} from './files';
import {mergeItem} from './items';

/** docs/backup.md explains each case. A list holds `{title, isCategory}`. */
const emptySummary = () => ({
  itemCount: 0,
  categoryCount: 0,
  presentCount: 0,
  mended: [],
  newerThere: [],
  newerHere: [],
  differing: [],
  unmovable: [],
  adjusted: [],
  lost: [],
  lostPreviews: [],
  unmended: [],
});

/**
 * `here` is `{categories, items, listed, wholePaths}`. Gives the `categories` and
 * `items` to write, the `files` to bring as `{file, path}`, and a `summary`.
 */
export async function planMerge(backup, here, {takesNewer}, progress) {
  const summary = emptySummary();
  const files = createFilePlan(backup, here);
  const merging = {summary, files, takesNewer};
  const {categories, homes} = mergeCategories(
    backup.categories,
    here.categories,
    merging,
  );

  const mine = new Map(here.items.map(item => [item.id, item]));
  const batches = await inBatches(backup.items, progress, batch =>
    batch.flatMap(item => {
      const theirs = {...item, categoryId: homes.get(item.categoryId)};
      return mergeItem(theirs, mine.get(item.id), merging) ?? [];
    }),
  );

  const defaultCategoryId =
    homes.get(backup.settings.defaultCategoryId) ?? null;
  const settings =
    mine.size === 0 ? {...backup.settings, defaultCategoryId} : null;
  return {
    categories,
    items: batches.flat(),
    files: files.brought,
    summary: {...summary, settings, takesNewer},
  };
}
