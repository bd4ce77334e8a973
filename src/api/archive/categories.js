import uuid from 'react-native-uuid';
import {
  childrenOf,
  depthUnder,
  moveRefusal,
  nameRefusal,
  nestingRefusal,
  planDissolve,
} from '../../utils/category_tree';
import {Problem} from '../../utils/problem';
import {nameKey} from '../../utils/text';
import {SUBTREE_IDS, upsert} from './rows';

const GONE = 'That category no longer exists';

function refuse(message, field = 'name') {
  if (message) {
    throw new Problem('invalid', message, {field});
  }
}

export const listCategories = sql =>
  sql(
    `SELECT id, name, parentId, depth, sortOrder, createdAt, updatedAt, ownCount
    FROM Category ORDER BY depth, sortOrder`,
  );

export async function assertCategory(sql, id) {
  const rows = await sql('SELECT 1 FROM Category WHERE id = ?', [id]);
  refuse(rows.length === 0 && GONE, 'category');
}

function find(categories, id) {
  const category = categories.find(each => each.id === id);
  refuse(!category && GONE);
  return category;
}

/** The place after the last child of `parentId`. */
function lastPlaceUnder(categories, parentId) {
  if (parentId !== null) {
    find(categories, parentId);
  }
  const last = childrenOf(categories, parentId).pop();
  return {
    parentId,
    depth: depthUnder(categories, parentId),
    sortOrder: last ? last.sortOrder + 1 : 0,
  };
}

// `ownCount` belongs to the triggers.
const put = (sql, {id, name, parentId, depth, sortOrder, createdAt}, now) =>
  upsert(sql, 'Category', 'id', {
    id,
    name,
    nameKey: nameKey(name),
    parentId,
    depth,
    sortOrder,
    createdAt,
    updatedAt: now,
  });

/** Stores a category in a new place, and its descendants at their new depth. */
async function relocate(sql, category, changes) {
  await sql(
    `UPDATE Category SET depth = depth + ? WHERE id IN ${SUBTREE_IDS}`,
    [changes.depth - category.depth, category.id],
  );
  await put(sql, {...category, ...changes}, Date.now());
}

/** Adds categories as they are given, parents first, each after its siblings. */
export async function addCategories(sql, given) {
  const categories = await listCategories(sql);
  for (const {id, name, parentId, createdAt, updatedAt} of given) {
    const place = lastPlaceUnder(categories, parentId);
    refuse(nestingRefusal(categories, parentId));
    const category = {id, name, ...place, createdAt, updatedAt, ownCount: 0};
    await put(sql, category, updatedAt);
    categories.push(category);
  }
  return categories.slice(categories.length - given.length);
}

export async function createCategory(sql, {name, parentId = null}) {
  refuse(nameRefusal(await listCategories(sql), {name, parentId}));
  const now = Date.now();
  const [category] = await addCategories(sql, [
    {
      id: uuid.v4(),
      name: name.trim(),
      parentId,
      createdAt: now,
      updatedAt: now,
    },
  ]);
  return category;
}

export async function renameCategory(sql, id, name) {
  const categories = await listCategories(sql);
  const renamed = {...find(categories, id), name: name.trim()};
  refuse(nameRefusal(categories, renamed));
  await put(sql, renamed, Date.now());
}

export async function moveCategory(sql, id, parentId) {
  const categories = await listCategories(sql);
  const category = find(categories, id);
  const place = lastPlaceUnder(categories, parentId);
  refuse(moveRefusal(categories, id, parentId));
  if (parentId !== category.parentId) {
    await relocate(sql, category, place);
  }
}

/** Deletes a category and keeps its contents. A root's items need `itemsTo`. */
export async function dissolveCategory(sql, id, {itemsTo} = {}) {
  const categories = await listCategories(sql);
  const {parentId, ownCount} = find(categories, id);
  if (ownCount > 0) {
    const target = itemsTo ?? parentId;
    refuse([null, id].includes(target) && 'Choose where its items should go');
    find(categories, target);
    await sql('UPDATE Item SET categoryId = ? WHERE categoryId = ?', [
      target,
      id,
    ]);
  }

  // It goes first, since one of its children may have the same name.
  await sql('DELETE FROM Category WHERE id = ?', [id]);
  const place = lastPlaceUnder(categories, parentId);
  for (const [index, child] of planDissolve(categories, id).entries()) {
    await relocate(sql, find(categories, child.id), {
      ...place,
      sortOrder: place.sortOrder + index,
      name: child.name,
    });
  }
}

/** Deletes a category, its descendants, and the items of them all. */
export async function deleteCategory(sql, id) {
  await sql(`DELETE FROM Item WHERE categoryId IN ${SUBTREE_IDS}`, [id]);
  await sql(`DELETE FROM Category WHERE id IN ${SUBTREE_IDS}`, [id]);
}
