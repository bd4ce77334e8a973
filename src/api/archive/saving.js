// Each way of storing items is one turn, so a sweep never sees it half done.
import uuid from 'react-native-uuid';
import {checkItem} from '../../utils/item_rules';
import {describeLink, parseLink} from '../../utils/links';
import {Problem} from '../../utils/problem';
import {addCategories, assertCategory, listCategories} from './categories';
import {transact} from './connection';
import {toProblem} from './failures';
import {describeImage, removeFiles, writeFiles} from './image_files';
import {getItem, pathsOf, putItem} from './items';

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
 * Runs `task`, which writes files and then, in one transaction, their rows. It
 * names each image with `newAsset` before writing it, and if it fails they all
 * go. Wherever this stops, every row has its files.
 */
async function withNewFiles(task) {
  const assets = [];
  function newAsset(image) {
    assets.push(describeImage(image));
    return assets[assets.length - 1];
  }
  try {
    return await task(newAsset);
  } catch (error) {
    // Removing the files frees space, which would hide a full disk.
    const problem = await toProblem(error);
    await removeFiles(assets.flatMap(pathsOf));
    throw problem;
  }
}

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

/** The fields that are given and differ from what is stored. */
function changesTo(stored, {title, note, categoryId, url}) {
  const old = {...stored, url: stored?.link?.url};
  return Object.fromEntries(
    Object.entries({title: title?.trim(), note, categoryId, url}).filter(
      ([field, value]) => value !== undefined && value !== old[field],
    ),
  );
}

function linkAfter(stored, typed) {
  const kept = stored?.link && describeLink(stored.link.url);
  const link = typed === undefined ? kept : parseLink(typed);
  return link?.url === kept?.url ? {link} : {link, lastOpenedAt: null};
}

/**
 * Adds an item or, given an `id`, changes one. What is left out keeps its value
 * and is not checked again, since it may have been stored under older rules.
 */
export async function saveItem(sql, {id, image, ...input}) {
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
  const record = {
    ...(stored
      ? {...stored, updatedAt: Date.now()}
      : {...(await blankItem(sql)), id: uuid.v4(), type}),
    ...changes,
    ...(type === 'link' && linkAfter(stored, url)),
  };

  const item = await withNewFiles(async newAsset => {
    const asset = image && newAsset(image);
    if (asset) {
      await writeFiles(asset, image);
    }
    return transact(async () => {
      await putItem(sql, {...record, asset});
      return getItem(sql, record.id);
    });
  });
  await removeFiles(image ? pathsOf(stored?.image) : []);
  return item;
}

/**
 * Adds an image for each title, all or none. `encodePart(index)` is asked for
 * one at a time, and must not wait for another turn.
 */
export async function saveParts(sql, {titles, ...input}, encodePart) {
  const parts = titles.map(title => ({
    type: 'image',
    ...changesTo(null, {...input, title}),
  }));
  for (const part of parts) {
    await assertSavable(sql, part);
  }
  return withNewFiles(async newAsset => {
    // A function of its own, so that no variable outlives the part's bytes.
    async function writePart(index) {
      const image = await encodePart(index);
      const asset = newAsset(image);
      await writeFiles(asset, image);
      return {...parts[index], id: uuid.v4(), asset};
    }
    const records = [];
    for (const index of parts.keys()) {
      records.push(await writePart(index));
    }
    return transact(async () => {
      const blank = await blankItem(sql);
      const items = [];
      for (const record of records) {
        await putItem(sql, {...blank, ...record});
        items.push(await getItem(sql, record.id));
      }
      return items;
    });
  });
}

/**
 * Adds categories and items with the ids and dates that they are given, all or
 * none. `plan` is shown what the archive holds, and answers with what to add
 * and with `placeFiles(item, {filePath, thumbPath})`, which brings in an image.
 */
export async function addRows(sql, plan) {
  const ids = await sql('SELECT id FROM Item');
  const {categories, items, placeFiles, onProgress} = await plan({
    categories: await listCategories(sql),
    itemIds: new Set(ids.map(({id}) => id)),
  });
  await withNewFiles(async newAsset => {
    const records = [];
    for (const item of items) {
      const {image, link} = item;
      const asset =
        image &&
        newAsset({
          ...image,
          bytes: {length: image.bytes},
          thumbBytes: {length: image.thumbBytes},
        });
      if (asset) {
        await placeFiles(item, asset);
      }
      records.push({...item, asset, link: link && describeLink(link.url)});
    }
    await transact(async () => {
      await addCategories(sql, categories);
      for (const [index, record] of records.entries()) {
        await putItem(sql, record);
        onProgress?.((index + 1) / records.length);
      }
    });
  });
}
