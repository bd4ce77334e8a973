// A damaged archive is kept whole beside the one that takes its place.
import Disk from '../disk/Disk';
import {openIn} from './connection';
import {toProblem} from './failures';
import {
  chooseLastFolder,
  chooseNewFolder,
  finishFolder,
  foldersSetAside,
} from './layout';

/**
 * Opens an empty archive, and resolves as `fill()` does. Only then does the new
 * archive take the old one's place: after a failure or a kill, it goes.
 */
export async function setAside(fill) {
  try {
    await openIn(chooseNewFolder);
    const result = await fill();
    await finishFolder();
    return result;
  } catch (error) {
    const problem = await toProblem(error);
    // If the old one does not open, each later call says why.
    await openIn(chooseLastFolder).catch(() => {});
    throw problem;
  }
}

/** The size of all that is set aside, or null if nothing is. */
export async function setAsideBytes() {
  const sizes = await Promise.all((await foldersSetAside()).map(Disk.bytesIn));
  return sizes.length > 0 ? sizes.reduce((sum, size) => sum + size) : null;
}

export async function removeSetAside() {
  try {
    await Promise.all((await foldersSetAside()).map(Disk.remove));
  } catch (error) {
    throw await toProblem(error);
  }
}
