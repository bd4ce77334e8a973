// The archive: its rows and its files. Every call is async, returns plain
// objects and fails with a Problem. See docs/storage.md.
import Files from './Files';
import {addRows, inventory, withAllRows} from './all_rows';
import {open, takeTurn, transact, transactToDelete} from './connection';
import * as categories from './categories';
import {toProblem} from './failures';
import {explainReadFailure, locateImage, removeFiles} from './image_files';
import {countItems, findItems, listItems} from './item_pages';
import * as items from './items';
import {saveItem, saveParts} from './saving';
import {assertIntact, rebuildIfNeeded} from './schema';

const inTurn =
  action =>
  (...args) =>
    takeTurn(sql => action(sql, ...args));

const inTransaction = action =>
  inTurn((sql, ...args) => transact(() => action(sql, ...args)));

/** Rows go first and files afterwards, so no row is ever without its files. */
async function deleteWithFiles(findPaths, deleteRows) {
  const paths = await takeTurn(() =>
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
  const strays = await takeTurn(async sql => {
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
  rebuildIfNeeded: inTurn(rebuildIfNeeded),
  usage: inTurn(items.usage),

  listCategories: inTurn(categories.listCategories),
  createCategory: inTransaction(categories.createCategory),
  renameCategory: inTransaction(categories.renameCategory),
  moveCategory: inTransaction(categories.moveCategory),
  dissolveCategory: inTransaction(categories.dissolveCategory),
  deleteCategory: id =>
    deleteWithFiles(
      sql => items.pathsInCategory(sql, id),
      sql => categories.deleteCategory(sql, id),
    ),

  listItems: inTurn(listItems),
  countItems: inTurn(countItems),
  findItems: inTurn(findItems),
  getItem: inTurn(items.getItem),
  newestCategoryId: inTurn(items.newestCategoryId),
  findDuplicates: inTurn(items.findDuplicates),
  saveItem: inTurn(saveItem),
  saveParts: inTurn(saveParts),
  markOpened: inTurn(items.markOpened),
  deleteItem: id =>
    deleteWithFiles(
      async sql => items.pathsOf((await items.getItem(sql, id))?.image),
      sql => items.deleteItem(sql, id),
    ),

  withAllRows: inTurn(withAllRows),
  inventory: inTurn(inventory),
  addRows: inTurn(addRows),

  locateImage,
  openImageUri: path => Files.openImageUri(path).catch(explainReadFailure),
};
