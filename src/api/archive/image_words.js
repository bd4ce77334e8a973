// The words in each image, or that it still waits for them. A row names the
// `files` that it is about, so nothing read from a replaced picture is stored.
import {searchTextOf} from '../../utils/search';
import {getItem} from './items';

// As the index ImageWords_waiting has it.
const WAITING = 'ImageWords WHERE words IS NULL AND failures < 2';
const THAT_PICTURE = 'itemId = ? AND files = ?';

export const countUnread = async sql =>
  (await sql(`SELECT count(*) AS count FROM ${WAITING}`))[0].count;

/** The newest picture that waits, as {id, files, image}, or null. */
export async function nextUnread(sql) {
  const [row] = await sql(
    `SELECT itemId AS id, files FROM ${WAITING}
    ORDER BY savedAt DESC, rowid DESC LIMIT 1`,
  );
  return row ? {...row, image: (await getItem(sql, row.id)).image} : null;
}

export async function noteReadFailed(sql, {id, files}) {
  await sql(
    `UPDATE ImageWords SET failures = failures + 1 WHERE ${THAT_PICTURE}`,
    [id, files],
  );
}

/** Resolves to the item with its words, or to null if its picture has gone. */
export async function storeWords(sql, {id, files}, {headline, words, places}) {
  const [isThere] = await sql(
    `UPDATE ImageWords SET headline = ?, words = ?, places = ?
    WHERE ${THAT_PICTURE} RETURNING itemId`,
    [headline, words, JSON.stringify(places), id, files],
  );
  if (!isThere) {
    return null;
  }
  const item = await getItem(sql, id);
  await sql('UPDATE Item SET searchText = ? WHERE id = ?', [
    searchTextOf(item),
    id,
  ]);
  return item;
}
