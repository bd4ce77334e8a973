// Changes to any number of items at once. Ids that are gone are passed over.
import {pathsWhere} from './items';

// As one value, since a statement takes only so many.
const IDS = '(SELECT value FROM json_each(?1))';

const countChanged = async sql =>
  (await sql('SELECT changes() AS count'))[0].count;

/** Resolves to how many were not in that category already. */
export async function moveItems(sql, ids, categoryId) {
  await sql(
    `UPDATE Item SET categoryId = ?2, updatedAt = max(?3, updatedAt + 1)
    WHERE id IN ${IDS} AND categoryId <> ?2`,
    [JSON.stringify(ids), categoryId, Date.now()],
  );
  return countChanged(sql);
}

/** Resolves to the `count` of items, and the `paths` of the files that they had. */
export async function deleteItems(sql, ids) {
  const params = [JSON.stringify(ids)];
  const paths = await pathsWhere(sql, `itemId IN ${IDS}`, params);
  await sql(`DELETE FROM Item WHERE id IN ${IDS}`, params);
  return {count: await countChanged(sql), paths};
}
