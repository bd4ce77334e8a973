// Table and column names come from our code. Only values come from users.
import {FIELDS} from './fields';

/** The arguments of `json_object` for a kind of record. */
export const pairsOf = kind =>
  FIELDS[kind].map(field => `'${field}', ${field}`);

/** Inserts rows of one shape, or updates those that have the same `key` column. */
export async function upsert(sql, table, key, rows) {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const places = `(${columns.map(() => '?')})`;
  const updates = columns
    .filter(column => column !== key)
    .map(column => `${column} = excluded.${column}`);
  await sql(
    `INSERT INTO ${table} (${columns}) VALUES ${rows.map(() => places)}
    ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
    rows.flatMap(row => columns.map(column => row[column])),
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

/** The condition that an item is in a category or below it, if one is given. */
export const within = categoryId =>
  categoryId && [`categoryId IN ${SUBTREE_IDS}`, [categoryId]];

/** Later than before even if the clock is not, so a restore knows which came later. */
export const nextUpdatedAt = ({updatedAt}) =>
  Math.max(Date.now(), updatedAt + 1);
