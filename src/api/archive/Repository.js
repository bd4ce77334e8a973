// The archive: its rows and its files. Every call is async, returns plain
// objects and fails with a Problem. See docs/storage.md.
import * as allRows from './all_rows';
import * as categories from './categories';
import {
  open,
  reservedBytes,
  setAside,
  transact,
  transactToDelete,
  withLock,
} from './connection';
import {
  locateOverview,
  locatePart,
  locateThumbnail,
  openImageUri,
} from './image_check';
import * as imageFiles from './image_files';
import * as imageWords from './image_words';
import {
  countItems,
  findItems,
  isFoundBy,
  listItemIds,
  listItems,
} from './item_pages';
import * as items from './items';
import {removeSetAside, setAsideBytes} from './layout';
import {saveItem} from './saving';
import {damagedProblem, isIntact, toProblem, wipeErasedText} from './schema';

const locked =
  action =>
  (...args) =>
    withLock(sql => action(sql, ...args));

const inTransaction = action =>
  locked((sql, ...args) => transact(() => action(sql, ...args)));

/** Rows go first and files afterwards, so no row is ever without its files. */
const deleting =
  deleteRows =>
  async (...args) => {
    const {count, paths} = await withLock(() =>
      transactToDelete(sql => deleteRows(sql, ...args)),
    );
    await imageFiles.removeFiles(paths);
    return count;
  };

/**
 * Removes the files that no row names. The folder is listed before the rows are
 * read, so a listed file's save is by then either over or known to be under way.
 */
async function sweep() {
  const listed = await imageFiles.listImagePaths().catch(async error => {
    throw await toProblem(error);
  });
  const strays = await withLock(async sql => {
    const unnamed = (await items.unnamedAmong(sql, listed)).filter(
      path => !imageFiles.isBeingSaved(path),
    );
    // In a damaged database, they may belong to rows that cannot be read.
    if (unnamed.length > 0 && !(await isIntact(sql))) {
      throw damagedProblem();
    }
    return unnamed;
  });
  await imageFiles.removeFiles(strays);
}

export {damagedProblem, toProblem};

export default {
  open,
  sweep,
  wipeErasedText: locked(wipeErasedText),
  usage: locked(async sql => {
    const usage = await items.usage(sql);
    const bytes = usage.bytes + (await reservedBytes());
    return {...usage, bytes, setAsideBytes: await setAsideBytes()};
  }),
  setAside,
  removeSetAside: locked(removeSetAside),

  listCategories: locked(categories.listCategories),
  createCategory: inTransaction(categories.createCategory),
  renameCategory: inTransaction(categories.renameCategory),
  moveCategory: inTransaction(categories.moveCategory),
  dissolveCategory: inTransaction(categories.dissolveCategory),
  deleteCategory: deleting(categories.deleteCategory),

  listItems: locked(listItems),
  listItemIds: locked(listItemIds),
  countItems: locked(countItems),
  findItems: locked(findItems),
  isFoundBy: locked(isFoundBy),
  getItem: locked(items.getItem),
  listRecentCategoryIds: locked(items.listRecentCategoryIds),
  findDuplicates: locked(items.findDuplicates),
  saveItem,
  noteOpened: locked(items.noteOpened),
  moveItems: inTransaction(async (sql, ids, categoryId) => {
    await categories.assertCategory(sql, categoryId);
    return items.moveItems(sql, ids, categoryId);
  }),
  deleteItems: deleting(items.deleteItems),
  deleteItem: deleting((sql, id) => items.deleteItems(sql, [id])),

  countUnread: locked(imageWords.countUnread),
  nextUnread: locked(imageWords.nextUnread),
  noteReadFailed: locked(imageWords.noteReadFailed),
  storeWords: inTransaction(imageWords.storeWords),

  /** No row changes while `task(rows)` works on the files. */
  withAllRows: task =>
    withLock(sql => allRows.readAllRows(sql).then(task), {readsDamage: true}),
  restoreRows: locked(allRows.restoreRows),
  restoredSettings: locked(allRows.restoredSettings),
  forgetRestoredSettings: locked(allRows.forgetRestoredSettings),

  locateOverview,
  locatePart,
  locateThumbnail,
  openImageUri,
  listImageFiles: imageFiles.listImageFiles,
};
