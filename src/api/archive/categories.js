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
import {FIELDS, fieldsOf} from './fields';
import {deleteItems, moveItems} from './items';
import {nextUpdatedAt, SUBTREE_IDS, upsert} from './rows';

const GONE = 'That category no longer exists';

function refuse(message, field = 'name') {
  if (message) {
    throw new Problem('invalid', message, {field});
  }
}

export const listCategories = sql =>
  sql(
    `SELECT ${FIELDS.category}, ownCount FROM Category ORDER BY depth, sortOrder`,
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

/** Inserts or updates categories. `ownCount` belongs to the triggers. */
export const putCategories = (sql, categories) =>
  upsert(
    sql,
    'Category',
    'id',
    categories.map(category => ({
      ...fieldsOf('category', category),
      nameKey: nameKey(category.name),
    })),
  );

const update = (sql, category) =>
  putCategories(sql, [{...category, updatedAt: nextUpdatedAt(category)}]);

/** Stores a category in a new place, and its descendants at their new depth. */
async function relocate(sql, category, changes) {
  await sql(
    `UPDATE Category SET depth = depth + ? WHERE id IN ${SUBTREE_IDS}`,
    [changes.depth - category.depth, category.id],
  );
  await update(sql, {...category, ...changes});
}

export async function createCategory(sql, {name, parentId = null}) {
  const categories = await listCategories(sql);
  const place = lastPlaceUnder(categories, parentId);
  refuse(nestingRefusal(categories, parentId));
  refuse(nameRefusal(categories, {name, parentId}));
  const now = Date.now();
  const category = {
    id: uuid.v4(),
    name: name.trim(),
    ...place,
    createdAt: now,
    updatedAt: now,
  };
  await putCategories(sql, [category]);
  return {...category, ownCount: 0};
}

export async function renameCategory(sql, id, name) {
  const categories = await listCategories(sql);
  const category = find(categories, id);
  const renamed = {...category, name: name.trim()};
  refuse(nameRefusal(categories, renamed));
  if (renamed.name !== category.name) {
    await update(sql, renamed);
  }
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

async function itemIdsIn(sql, categoryIds, param) {
  const items = await sql(
    `SELECT id FROM Item WHERE categoryId IN ${categoryIds}`,
    [param],
  );
  return items.map(({id}) => id);
}

/** Deletes a category and keeps its contents. A root's items need `itemsTo`. */
export async function dissolveCategory(sql, id, {itemsTo} = {}) {
  const categories = await listCategories(sql);
  const {parentId, ownCount} = find(categories, id);
  if (ownCount > 0) {
    const target = itemsTo ?? parentId;
    refuse([null, id].includes(target) && 'Choose where its items should go');
    find(categories, target);
    await moveItems(sql, await itemIdsIn(sql, '(?)', id), target);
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
  const deleted = await deleteItems(sql, await itemIdsIn(sql, SUBTREE_IDS, id));
  await sql(`DELETE FROM Category WHERE id IN ${SUBTREE_IDS}`, [id]);
  return deleted;
}
