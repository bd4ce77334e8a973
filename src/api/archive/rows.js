// Table and column names come from our code. Only values come from users.

/** Inserts a row, or updates the one that has the same `key` column. */
export function upsert(sql, table, key, row) {
  const columns = Object.keys(row);
  const updates = columns
    .filter(column => column !== key)
    .map(column => `${column} = excluded.${column}`);
  return sql(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
    ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
    Object.values(row),
  );
}

/** The ids of a category and its descendants. Takes that id as a parameter. */
export const SUBTREE_IDS = `(
  WITH RECURSIVE subtree (id) AS (
    SELECT ?
    UNION
    SELECT Category.id FROM Category JOIN subtree ON parentId = subtree.id
  )
  SELECT id FROM subtree
)`;
