// What the picker and other apps hand over is a list of sources:
//   {load, name}   an image. `load()` gives its file, or throws
//   {share}        a link, as `{text, subject}`
//   {file, isLink} an image or a link in the share inbox, which outlasts the app
import uuid from 'react-native-uuid';
import {importFailed} from '../../utils/import_problems';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import {recordOfShare, writeRecord} from './records';
import {
  enqueue,
  newPath,
  readJson,
  removeEdit,
  writeJson,
} from './waiting_folder';

async function takeImage(id, source) {
  const given = source.file ?? (await source.load());
  try {
    const file = await Disk.moveIn(given, await newPath(id, 'image'));
    // A browser with no room for a copy goes on with the file that it was lent.
    return {file, isLent: file === given};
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

async function take(record, source) {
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
export const receive = (sources, category) =>
  enqueue(async () => {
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
      results.push(await take(record, sources[index]));
    }
    enqueue(() => removeEdit(listId));
    return results;
  });
