// The folder of images. Paths here are as rows hold them: `images/<name>`.
import uuid from 'react-native-uuid';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import {IMAGE_FOLDER, inArchive} from './layout';

/** The files of saves under way, which no row names yet. */
const unsaved = new Set();

const pathOf = name => `${IMAGE_FOLDER}/${name}`;

export const listImagePaths = async () =>
  (await Disk.listNames(inArchive(IMAGE_FOLDER))).map(pathOf);

/** Each file's `{file, size}`, by its path. */
export async function listImageFiles() {
  const files = await Disk.listFiles(inArchive(IMAGE_FOLDER));
  return new Map(files.map(({name, ...located}) => [pathOf(name), located]));
}

export const isBeingSaved = path => unsaved.has(path);

/** Never rejects: a file that stays behind goes in the next launch's sweep. */
export async function removeFiles(paths) {
  await Promise.allSettled(paths.map(path => Disk.remove(inArchive(path))));
}

/**
 * Runs `task(newPath)`, which writes files and then their rows. The sweep spares
 * those files meanwhile, and if the task fails they all go. A name is never
 * used twice, so no cache can go stale.
 */
export async function withNewFiles(task) {
  const paths = [];
  function newPath(ending) {
    const path = pathOf(uuid.v4() + ending);
    paths.push(path);
    unsaved.add(path);
    return path;
  }
  try {
    return await task(newPath);
  } catch (error) {
    const problem = await toProblem(error);
    await removeFiles(paths);
    throw problem;
  } finally {
    paths.forEach(path => unsaved.delete(path));
  }
}
