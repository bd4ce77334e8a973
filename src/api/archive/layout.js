// Where an archive's files are. See docs/storage.md.
//
// Archives are the folders `archive`, `archive-2` and so on. The last is in
// use, and the others are set aside. So setting one aside moves no file.
import Disk from '../disk/Disk';

export const DATABASE_FILE = 'archive.sqlite';
export const IMAGE_FOLDER = 'images';

const FIRST_FOLDER = 'archive';
const isArchive = name => /^archive(-\d+)?$/.test(name);
const numberOf = folder => Number(folder.split('-')[1] ?? 1);
// While this lies beside an archive's folder, that archive does not count.
const UNFINISHED = '.unfinished';

let current = FIRST_FOLDER;

export const currentFolder = () => current;

/** The path on the disk of a path inside the archive that is in use. */
export const inArchive = path => `${current}/${path}`;

/** Takes the last archive that was finished, and removes any that was not. */
export async function chooseLastFolder() {
  const names = new Set(await Disk.listNames(''));
  for (const marker of [...names].filter(name => name.endsWith(UNFINISHED))) {
    const folder = marker.slice(0, -UNFINISHED.length);
    await Disk.remove(folder);
    await Disk.remove(marker);
    names.delete(folder);
  }
  current = [...names]
    .filter(isArchive)
    .reduce((a, b) => (numberOf(a) > numberOf(b) ? a : b), FIRST_FOLDER);
}

/** Takes a new folder, which counts only after `finishFolder`. */
export async function chooseNewFolder() {
  await chooseLastFolder();
  const next = `${FIRST_FOLDER}-${numberOf(current) + 1}`;
  await Disk.makeFolder(next + UNFINISHED);
  current = next;
}

export const finishFolder = () => Disk.remove(current + UNFINISHED);

const foldersSetAside = async () =>
  (await Disk.listNames('')).filter(
    name => isArchive(name) && numberOf(name) < numberOf(current),
  );

/** The size of all that is set aside, or null if nothing is. */
export async function setAsideBytes() {
  const sizes = await Promise.all((await foldersSetAside()).map(Disk.bytesIn));
  return sizes.length > 0 ? sizes.reduce((sum, size) => sum + size) : null;
}

export async function removeSetAside() {
  await Promise.all((await foldersSetAside()).map(Disk.remove));
}
