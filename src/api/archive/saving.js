// A save writes new files, then the rows in one short transaction, and then
// removes the old files. Wherever it stops, every row has its files.
import uuid from 'react-native-uuid';
import {stopIfCancelled} from '../../utils/cancelling';
import {checkItem} from '../../utils/item_rules';
import {parseLink} from '../../utils/links';
import {Problem} from '../../utils/problem';
import {sideBySide} from '../../utils/queue';
import Disk from '../disk/Disk';
import {assertCategory} from './categories';
import {transact, withLock} from './connection';
import {describeImage, pathsOf} from './fields';
import {locatePart} from './image_check';
import {removeFiles, withNewFiles} from './image_files';
import {getItem, putItems} from './items';
import {inArchive} from './layout';
import {nextUpdatedAt} from './rows';

const invalid = (message, field) => new Problem('invalid', message, {field});

/** The fields that are given and differ from what is stored. */
function changesTo(stored, {title, note, categoryId, url}) {
  const old = {...stored, url: stored?.link?.url};
  return Object.fromEntries(
    Object.entries({title: title?.trim(), note, categoryId, url}).filter(
      ([field, value]) => value !== undefined && value !== old[field],
    ),
  );
}

/** The `stored` item, if any, and the `changes` to it, provided that they are valid. */
async function check(sql, {id, image, ...input}) {
  const stored = id ? await getItem(sql, id) : null;
  if (id && !stored) {
    throw invalid('This item no longer exists');
  }
  const {type} = stored ?? input;
  const changes = changesTo(stored, input);
  const [refusal] = Object.entries(checkItem({id, type, ...changes}));
  if (refusal) {
    throw invalid(refusal[1], refusal[0]);
  }
  if (changes.categoryId) {
    await assertCategory(sql, changes.categoryId);
  }
  if (type === 'image' && !image && !stored) {
    throw invalid('There is no image to save');
  }
  return {stored, changes};
}

/** It gets a date of its own, since equal dates list oldest first in every order. */
async function newItem(sql, {newId, type}) {
  const now = Date.now();
  const [{createdAt}] = await sql(
    `SELECT ifnull(max(createdAt) + 1, ?) AS createdAt
    FROM Item WHERE createdAt BETWEEN ? AND ?`,
    [now, now, now + 1000],
  );
  const id = newId && !(await getItem(sql, newId)) ? newId : uuid.v4();
  return {id, type, note: '', createdAt, updatedAt: createdAt};
}

/** Another address has not been opened, unless the form says when. */
function withAddress(item, {url, lastOpenedAt = null}) {
  const link = parseLink(url);
  return link.url === item.link?.url ? item : {...item, link, lastOpenedAt};
}

/** Resolves to the item as it was `stored`, and as it is now `saved`. */
async function writeRows(sql, input) {
  const {stored, changes} = await check(sql, input);
  const {url, ...fields} = changes;
  const start = stored ?? (await newItem(sql, input));
  const item = {
    ...(start.type === 'link' && url ? withAddress(start, input) : start),
    ...fields,
    image: input.image ?? start.image,
  };
  const differsFrom = other => JSON.stringify(item) !== JSON.stringify(other);
  if (differsFrom(stored)) {
    // Where an item is filed is no part of its version, so a move keeps its date.
    const isChanged =
      stored && differsFrom({...stored, categoryId: item.categoryId});
    const updatedAt = isChanged ? nextUpdatedAt(stored) : item.updatedAt;
    await putItems(sql, [{...item, updatedAt}]);
  }
  return {stored, saved: await getItem(sql, item.id)};
}

/**
 * Writes the files of `{quality, parts, thumbnail, overview}`, and resolves to
 * the item's `image`. Each file is encoded `bytes`: a part's with its `width`
 * and `height`, and the thumbnail's with its `start`.
 *
 * A part can also be a stored one. Its file is kept if it is among `ownPaths`,
 * and else copied, so that no two items share a file.
 */
async function writeImage(image, {ownPaths, newPath, signal}) {
  async function store(source, ending) {
    stopIfCancelled(signal);
    if (ownPaths.includes(source.filePath)) {
      return source;
    }
    const filePath = newPath(ending);
    if (source.filePath) {
      const {file} = await locatePart(source);
      await Disk.copyIn(file, inArchive(filePath));
      return {...source, filePath};
    }
    await Disk.write(inArchive(filePath), source.bytes);
    return {...source, filePath, bytes: source.bytes.length};
  }

  async function storeParts() {
    const parts = [];
    for (const part of image.parts) {
      parts.push(await store(part, '.webp'));
    }
    return parts;
  }

  const [parts, thumbnail, overview] = await sideBySide([
    storeParts(),
    store(image.thumbnail, '.thumb.webp'),
    image.overview && store(image.overview, '.overview.webp'),
  ]);
  return describeImage({parts, thumbnail, overview, quality: image.quality});
}

/** The database is free for others while the files are written. */
async function writeFilesAndRows(input, signal) {
  const {stored} = await withLock(sql => check(sql, input));
  const ownPaths = pathsOf(stored?.image);
  return withNewFiles(async newPath => {
    const image = await writeImage(input.image, {ownPaths, newPath, signal});
    return commit(signal, async sql => {
      const written = await writeRows(sql, {...input, image});
      // The files that were to be kept may have gone meanwhile.
      if (pathsOf(written.stored?.image).join() !== ownPaths.join()) {
        throw invalid('This image was replaced while it was being saved');
      }
      return written;
    });
  });
}

function commit(signal, task) {
  return withLock(() => {
    stopIfCancelled(signal);
    return transact(task);
  });
}

/**
 * Adds an item, under `newId` if that is free, or changes the one with `id`.
 * What is left out keeps its value and is not checked again, since it may have
 * been stored under older rules. `writeImage` says what `image` is.
 */
export async function saveItem(input, {signal} = {}) {
  const {stored, saved} = await (input.image
    ? writeFilesAndRows(input, signal)
    : commit(signal, sql => writeRows(sql, input)));
  const kept = pathsOf(saved.image);
  await removeFiles(
    pathsOf(stored?.image).filter(path => !kept.includes(path)),
  );
  return saved;
}
