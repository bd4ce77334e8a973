import Disk, {absolutePath, pathAt} from '../disk/Disk';
import {assertRoom} from './room';

const POLL_MS = 250;

/**
 * react-native-fs does not report on a copy, so it is watched. After Cancel the
 * staging folder is removed, and that stops the patched library's copy.
 */
async function copy({uri, size}, path, progress) {
  const copying = Disk.copyIn(uri, path).then(() => true);
  const pause = () => new Promise(resolve => setTimeout(resolve, POLL_MS));
  while (!(await Promise.race([copying, pause()]))) {
    // A cloud drive may fetch all of the file before the copy starts.
    const copied = await Disk.locate(path).catch(() => ({size: 0}));
    progress.reach(size ? copied.size / size : 0);
  }
}

/** A path to a picked file. Android lends only a stream, which is copied to `path`. */
export async function localPathOf(file, path, progress) {
  if (file.uri.startsWith('file://')) {
    return pathAt(file.uri);
  }
  await assertRoom(file.size ?? 0);
  await copy(file, path, progress);
  return absolutePath(path);
}
