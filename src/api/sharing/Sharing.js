// Hands an item to the system's share sheet. The app itself sends nothing.
//
// Other apps are given temporary copies. Android never says when one has been
// read, so it stays until it is old, or its item's picture or title has gone.
import {str as crc32} from 'crc-32';
import {Problem} from '../../utils/problem';
import {damagedFile} from '../../utils/stored_problems';
import Repository from '../archive/Repository';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import Pixels from '../pixels/Pixels';
import ShareSheet from './ShareSheet';
import {fileNames} from './file_names';

// A mail app may read its attachment only when the message is sent.
const KEPT_MS = 24 * 60 * 60 * 1000;
const LOSSLESS_QUALITY = 100;

// Never WEBP, which some apps turn into a sticker.
const PNG = {type: 'image/png', extension: 'png', isLossless: true};
const JPEG = {type: 'image/jpeg', extension: 'jpg', isLossless: false};

// A changed picture gets new files.
const stampOf = ({title, image}) =>
  Math.abs(crc32([title, ...image.parts.map(part => part.filePath)].join()));

const folderFor = item => `shared_${Date.now()}_${stampOf(item)}_${item.id}`;
const FOLDER = /^shared_(\d+)_(\d+)_(.+)$/;

async function isOutdated(folder) {
  const [, madeAt, stamp, id] = folder.match(FOLDER);
  const isOld = Math.abs(Date.now() - madeAt) > KEPT_MS;
  const item = isOld ? null : await Repository.getItem(id);
  return !item || stampOf(item) !== Number(stamp);
}

async function removeCopies(isToGo) {
  for (const {name, file} of await Disk.listTemporary()) {
    if (FOLDER.test(name) && (await isToGo(name))) {
      await Disk.release(file);
    }
  }
}

/** Never rejects: what stays behind goes the next time. */
const sweep = () => removeCopies(isOutdated).catch(() => {});

async function writeCopies({title, image: {parts, quality}}, folder, signal) {
  const {type, extension, isLossless} =
    quality === LOSSLESS_QUALITY ? PNG : JPEG;
  const names = fileNames(title, extension, parts.length);
  // All are checked first, so that damage is reported without a wait.
  const stored = await Promise.all(parts.map(Repository.locatePart));
  const files = [];
  for (const [index, {file}] of stored.entries()) {
    const bytes = await Pixels.convert({file, isLossless});
    if (signal.aborted) {
      break;
    }
    if (!bytes) {
      throw damagedFile();
    }
    files.push(
      await Disk.writeTemporary(folder, {name: names[index], type}, bytes),
    );
  }
  return {files, type};
}

/** An image's parts as `{files, type}`, all or none. Null after the signal. */
async function makeCopies(item, signal) {
  const folder = folderFor(item);
  const discard = () => removeCopies(name => name === folder).catch(() => {});
  try {
    const copies = await writeCopies(item, folder, signal);
    if (!signal.aborted) {
      return copies;
    }
  } catch (error) {
    if (!signal.aborted) {
      throw await toProblem(error).finally(discard);
    }
  }
  await discard();
  return null;
}

export default {
  /** Resolves to what `offer` takes, or to null once the signal is aborted. */
  prepare: async (item, signal) =>
    item.link
      ? {url: item.link.url, title: item.title}
      : makeCopies(item, signal),

  /** May never settle, and does not tell whether the user went through with it. */
  offer: contents =>
    ShareSheet.open(contents).catch(cause => {
      throw new Problem(
        'refused',
        `The system could not share it: ${cause.message}`,
        {cause},
      );
    }),

  sweep,
};
