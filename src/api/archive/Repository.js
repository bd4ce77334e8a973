// The archive: its rows and its files. Every call is async, returns plain
// objects and fails with a Problem. See docs/storage.md.
import Files from './Files';
import {addRows, inventory, withAllRows} from './all_rows';
import {open, withLock, transact, transactToDelete} from './connection';
import * as categories from './categories';
import {toProblem} from './failures';
import {explainReadFailure, locateImage, removeFiles} from './image_files';
import {countItems, findItems, listItems} from './item_pages';
import * as items from './items';
import {saveItem, saveParts} from './saving';
import {assertIntact, rebuildIfNeeded} from './schema';

const locked =
  action =>
  (...args) =>
    withLock(sql => action(sql, ...args));

const inTransaction = action =>
  locked((sql, ...args) => transact(() => action(sql, ...args)));

/** Rows go first and files afterwards, so no row is ever without its files. */
async function deleteWithFiles(findPaths, deleteRows) {
  const paths = await withLock(() =>
    transactToDelete(async sql => {
      const found = await findPaths(sql);
      await deleteRows(sql);
      return found;
    }),
  );
  await removeFiles(paths);
}

/**
 * Removes the files that no row names. The folder is listed before the rows
 * are read, so by then any save that wrote a listed file has had its turn.
 */
async function sweep() {
  const listed = await Files.listImages().catch(async error => {
    throw await toProblem(error);
  });
  const strays = await withLock(async sql => {
    const named = new Set(await items.allPaths(sql));
    const unnamed = listed.filter(path => !named.has(path));
    if (unnamed.length > 0) {
      // In a damaged database, they may belong to rows that cannot be read.
      await assertIntact(sql);
    }
    return unnamed;
  });
  await removeFiles(strays);
}

export {toProblem};

export default {
  open,
  sweep,
  rebuildIfNeeded: locked(rebuildIfNeeded),
  usage: locked(items.usage),

  listCategories: locked(categories.listCategories),
  createCategory: inTransaction(categories.createCategory),
  renameCategory: inTransaction(categories.renameCategory),
  moveCategory: inTransaction(categories.moveCategory),
  dissolveCategory: inTransaction(categories.dissolveCategory),
  deleteCategory: id =>
    deleteWithFiles(
      sql => items.pathsInCategory(sql, id),
      sql => categories.deleteCategory(sql, id),
    ),

  listItems: locked(listItems),
  countItems: locked(countItems),
  findItems: locked(findItems),
  getItem: locked(items.getItem),
  newestCategoryId: locked(items.newestCategoryId),
  findDuplicates: locked(items.findDuplicates),
  saveItem: locked(saveItem),
  saveParts: locked(saveParts),
  markOpened: locked(items.markOpened),
  deleteItem: id =>
    deleteWithFiles(
      async sql => items.pathsOf((await items.getItem(sql, id))?.image),
      sql => items.deleteItem(sql, id),
    ),

  withAllRows: locked(withAllRows),
  inventory: locked(inventory),
  addRows: locked(addRows),

  locateImage,
  openImageUri: path => Files.openImageUri(path).catch(explainReadFailure),
};
