// Each way of storing items is one turn, so a sweep never sees it half done.
import uuid from 'react-native-uuid';
import {checkItem} from '../../utils/item_rules';
import {parseLink} from '../../utils/links';
import {Problem} from '../../utils/problem';
import {assertCategory} from './categories';
import {transact} from './connection';
import {toProblem} from './failures';
import {describeImage, removeFiles, writeFiles} from './image_files';
import {getItem, pathsOf, putItems} from './items';

const invalid = (message, field) => new Problem('invalid', message, {field});

async function assertSavable(sql, values) {
  const [field, message] = Object.entries(checkItem(values))[0] ?? [];
  if (field) {
    throw invalid(message, field);
  }
  if (values.categoryId) {
    await assertCategory(sql, values.categoryId);
  }
}

/**
 * Runs `task`, which writes images with the function that it is given and then,
 * in one transaction, their rows. If it fails they all go, so wherever this
 * stops, every row has its files.
 */
async function withNewFiles(task) {
  const written = [];
  async function writeImage(encoded) {
    const image = describeImage(encoded);
    written.push(image);
    await writeFiles(image, encoded);
    return image;
  }
  try {
    return await task(writeImage);
  } catch (error) {
    // Removing the files frees space, which would hide a full disk.
    const problem = await toProblem(error);
    await removeFiles(written.flatMap(pathsOf));
    throw problem;
  }
}

/** Stores items in one transaction, and gives them as they will be read. */
const commit = items =>
  transact(async sql => {
    await putItems(sql, items);
    const stored = [];
    for (const {id} of items) {
      stored.push(await getItem(sql, id));
    }
    return stored;
  });

/**
 * What every new item starts as. Only a page's parts share a date, since equal
 * dates list first to last even when the newest come first.
 */
async function blankItem(sql) {
  const now = Date.now();
  const [{createdAt}] = await sql(
    `SELECT ifnull(max(createdAt) + 1, ?) AS createdAt
    FROM Item WHERE createdAt BETWEEN ? AND ?`,
    [now, now, now + 1000],
  );
  return {note: '', createdAt, updatedAt: createdAt, lastOpenedAt: null};
}

/** The id that was asked for, unless taking it would overwrite an item. */
const freeId = async (sql, wanted) =>
  wanted && !(await getItem(sql, wanted)) ? wanted : uuid.v4();

/** The fields that are given and differ from what is stored. */
function changesTo(stored, {title, note, categoryId, url}) {
  const old = {...stored, url: stored?.link?.url};
  return Object.fromEntries(
    Object.entries({title: title?.trim(), note, categoryId, url}).filter(
      ([field, value]) => value !== undefined && value !== old[field],
    ),
  );
}

function withAddress(item, typed) {
  const link = parseLink(typed);
  return link.url === item.link?.url
    ? item
    : {...item, link, lastOpenedAt: null};
}

/**
 * Adds an item, under `newId` if that is given, or changes the one with `id`.
 * What is left out keeps its value and is not checked again, since it may have
 * been stored under older rules.
 */
export async function saveItem(sql, {id, newId, image, ...input}) {
  const stored = id && (await getItem(sql, id));
  if (id && !stored) {
    throw invalid('This item no longer exists');
  }
  const {type} = stored || input;
  const {url, ...changes} = changesTo(stored, input);
  await assertSavable(sql, {id, type, url, ...changes});
  if (type === 'image' && !image && !stored) {
    throw invalid('There is no image to save');
  }
  const start = stored
    ? {...stored, updatedAt: Date.now()}
    : {...(await blankItem(sql)), id: await freeId(sql, newId), type};
  const item = {
    ...(type === 'link' && url ? withAddress(start, url) : start),
    ...changes,
  };

  const [saved] = await withNewFiles(async writeImage =>
    commit([{...item, image: image && (await writeImage(image))}]),
  );
  await removeFiles(image ? pathsOf(stored?.image) : []);
  return saved;
}

/**
 * Adds an image for each title, all or none, the first under `newId`.
 * `encodePart(index)` is asked for one at a time, and must not wait for a turn.
 */
export async function saveParts(sql, {titles, newId, ...input}, encodePart) {
  const parts = titles.map(title => ({
    type: 'image',
    ...changesTo(null, {...input, title}),
  }));
  for (const part of parts) {
    await assertSavable(sql, part);
  }
  const blank = await blankItem(sql);
  const firstId = await freeId(sql, newId);

  return withNewFiles(async writeImage => {
    const items = [];
    for (const [index, part] of parts.entries()) {
      const image = await Promise.resolve(encodePart(index)).then(writeImage);
      items.push({...blank, ...part, id: index ? uuid.v4() : firstId, image});
    }
    return commit(items);
  });
}
