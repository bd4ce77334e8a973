// Brings images and links in, and keeps unsaved work until it is saved or
// discarded. See records.js for a record. What the picker and other apps hand
// over is a list of sources:
//   {load, name, note}  an image. `load()` gives its file, or throws
//   {share}             a link, as `{text, subject, url}`
//   {file, noteFile}    an image in the share inbox, which outlasts the app
//   {file, isLink}      a link there
import uuid from 'react-native-uuid';
import {importFailed} from '../../utils/import_problems';
import {textOfShare} from '../../utils/message';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import Picker from './Picker';
import ShareIn from './ShareIn';
import {check, prepare} from './prepare';
import {discard, keep, recordOfShare, restore, writeRecord} from './records';
import {
  inTurn,
  newPath,
  readJson,
  removeEdit,
  writeJson,
} from './waiting_folder';

// The picker, the system's decoder and a share all name their copies by a UUID.
const COPY_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/i;

// A file system's clock can be this coarse, and a share is copied at launch.
const CLOCK_STEP_MS = 2000;
const startedAt = Date.now() - CLOCK_STEP_MS;

/** Removes the temporary copies that earlier runs left behind. */
async function sweep() {
  for (const {name, file, modifiedAt} of await Disk.listTemporary()) {
    if (COPY_NAME.test(name) && modifiedAt < startedAt) {
      await Disk.release(file);
    }
  }
}

async function noteOf(id, {note, noteFile}) {
  if (!noteFile) {
    return note;
  }
  const path = await newPath(id, 'note');
  await Disk.copyIn(noteFile, path);
  return textOfShare(await readJson(path));
}

async function takeImage(id, source) {
  const note = await noteOf(id, source);
  const typed = note ? {note} : undefined;
  if (typed) {
    // First, so that no kill parts it from the image. Alone, it is dropped.
    await writeJson(id, 'json', typed).catch(() => {});
  }
  const given = source.file ?? (await source.load());
  try {
    const file = await Disk.moveIn(given, await newPath(id, 'image'));
    // A browser with no room for a copy goes on with the file that it was lent.
    return {file, typed, isLent: file === given};
  } catch (error) {
    // What is in the inbox stays there, for another try.
    if (!source.file) {
      await Disk.release(given);
    }
    throw error;
  }
}

async function takeLink(id, {share, file}) {
  if (share) {
    return recordOfShare(share);
  }
  const path = await newPath(id, 'json');
  await Disk.moveIn(file, path);
  return recordOfShare(await readJson(path));
}

async function takeSource(record, source) {
  const isImage = record.form === 'image';
  try {
    const taken = await (isImage ? takeImage : takeLink)(record.id, source);
    await writeRecord({...record, ...taken});
    return {...record, ...taken};
  } catch (cause) {
    const problem = await toProblem(cause);
    await removeEdit(record.id);
    const isKnown = !isImage || problem.kind === 'no-space';
    return {...record, problem: isKnown ? problem : importFailed(cause)};
  }
}

/**
 * Takes charge of `sources`, to be filed in `category`, and resolves to their
 * records. One that fails has a `problem`, and costs only itself.
 */
const receive = (sources, category) =>
  inTurn(async () => {
    const records = sources.map(({name, share, isLink}, index) => ({
      id: uuid.v4(),
      form: share || isLink ? 'link' : 'image',
      category,
      origin: {name, number: index + 1, total: sources.length},
    }));
    // What a kill would lose is listed first, for the next launch to name.
    const listId = uuid.v4();
    const atRisk = records.filter((_, index) => sources[index].load);
    await writeJson(listId, 'arriving', atRisk).catch(() => {});

    const results = [];
    for (const [index, record] of records.entries()) {
      results.push(await takeSource(record, sources[index]));
    }
    inTurn(() => removeEdit(listId));
    return results;
  });

export default {
  /** Resolves to the records that earlier runs left. Call it first, once. */
  restore() {
    // What stays behind goes at the next launch.
    sweep().catch(() => {});
    return restore();
  },

  /** Shows the system's picker, and resolves to the chosen sources. */
  pick: () => Picker.choose(),

  /** Gives `take` the sources that other apps share. Returns how to stop. */
  listen: take => ShareIn.subscribe(take),

  receive,
  check,
  prepare,
  keep,
  discard,
};
