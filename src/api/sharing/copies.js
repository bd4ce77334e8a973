// The temporary copies that other apps are given. Android never says when one
// has been read, so they stay until they are old or their item changes.
import {damagedFile} from '../../utils/stored_problems';
import Repository from '../archive/Repository';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import Pixels from '../pixels/Pixels';
import {fileNames} from './file_names';

// A mail app may read its attachment only when the message is sent.
const KEPT_MS = 24 * 60 * 60 * 1000;
const LOSSLESS_QUALITY = 100;

// Never WEBP, which some apps turn into a sticker.
const PNG = {type: 'image/png', extension: 'png', isLossless: true};
const JPEG = {type: 'image/jpeg', extension: 'jpg', isLossless: false};

const folderFor = ({id, updatedAt}) =>
  `shared_${Date.now()}_${updatedAt}_${id}`;
const FOLDER = /^shared_(\d+)_(\d+)_(.+)$/;

async function isOutdated(folder) {
  const [, madeAt, updatedAt, id] = folder.match(FOLDER);
  return (
    Math.abs(Date.now() - madeAt) > KEPT_MS ||
    (await Repository.getItem(id))?.updatedAt !== Number(updatedAt)
  );
}

async function removeCopies(isToGo) {
  for (const {name, file} of await Disk.listTemporary()) {
    if (FOLDER.test(name) && (await isToGo(name))) {
      await Disk.release(file);
    }
  }
}

/** Never rejects: what stays behind goes the next time. */
export const sweep = () => removeCopies(isOutdated).catch(() => {});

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
export async function makeCopies(item, signal) {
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
