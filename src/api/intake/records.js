// A record is all that outlasts a kill of one unsaved edit:
//   id        also the id of the item that it makes
//   form      'image', 'link' or 'details'
//   typed     the fields that were changed
//   initial   all the fields as they were before that
//   category  the category that a new item starts in
//   itemId    the stored item that is being changed
//   marked    the file of that item's image, once it has unsaved marks or a crop
//   file      a new item's unmarked image, which lies beside the record
//   origin    that image's `name`, if known, and its `number` among `total`
import {fieldsOfShare} from '../../utils/message';
import Disk from '../disk/Disk';
import {
  inTurn,
  list,
  readJson,
  removeAll,
  removeEdit,
  writeJson,
} from './waiting_folder';

const unwritten = new Map();

/** Throws if the shared text does not hold one address. */
export const recordOfShare = share => ({
  form: 'link',
  typed: fieldsOfShare(share),
});

/** Writes the new record beside the old, which then goes. Never rejects. */
export async function writeRecord(record) {
  const {id, form, typed, initial, category, itemId, marked, origin} = record;
  try {
    const stored = {form, typed, initial, category, itemId, marked, origin};
    const path = await writeJson(id, 'json', stored);
    const own = await list(file => file.id === id && file.path !== path);
    await removeAll(own.filter(({kind}) => kind !== 'image'));
  } catch {
    // The form still holds the text, and Save reports a disk that fails.
  }
}

/** Keystrokes share a write. */
export function keep(record) {
  const isQueued = unwritten.has(record.id);
  unwritten.set(record.id, record);
  if (!isQueued) {
    inTurn(() => {
      const latest = unwritten.get(record.id);
      unwritten.delete(record.id);
      return latest && writeRecord(latest);
    });
  }
}

/** Never rejects: at worst the edit is offered once more. */
export function discard({id}) {
  unwritten.delete(id);
  return inTurn(() => removeEdit(id));
}

async function readRecord({path}) {
  const stored = await readJson(path);
  if ('text' in stored) {
    return recordOfShare(stored);
  }
  // The first release stored only the typed fields, and only beside an image.
  return stored.form ? stored : {typed: stored};
}

/** A kill can cut any file short. */
const wholeOnes = async reads =>
  (await Promise.allSettled(reads)).map(({value}) => value).filter(Boolean);

/**
 * The records that earlier runs left, oldest first. That of an image which
 * was lost on its way in has no `file`.
 */
export const restore = () =>
  inTurn(async () => {
    const files = await list();
    const ofKind = (kind, id) =>
      files.filter(file => file.kind === kind && (!id || file.id === id));
    const announced = await wholeOnes(
      ofKind('arriving').map(({path}) => readJson(path)),
    );
    const records = new Map(ofKind('image').map(({id}) => [id, {}]));
    const add = (id, fields) =>
      records.set(id, {...records.get(id), ...fields, id});

    announced.flat().forEach(record => add(record.id, record));
    for (const id of new Set(ofKind('json').map(file => file.id))) {
      add(id, (await wholeOnes(ofKind('json', id).map(readRecord))).pop());
    }
    for (const {id, path} of ofKind('image')) {
      const {file, size} = await Disk.locate(path);
      // A browser's copy is empty until all of it has been written.
      add(id, size > 0 && {form: 'image', file});
    }
    await removeAll(files.filter(({id}) => !records.get(id)?.form));
    return [...records.values()].filter(({form}) => form);
  });
