import RNFS from 'react-native-fs';
import {staged} from './Disk';
import {assertRoom} from './room';

const POLL_MS = 250;

/**
 * react-native-fs neither reports on a copy nor stops one. So the copy is
 * watched, and after Cancel it runs out into a file that has been removed.
 */
async function copy({uri, size}, path, progress) {
  const copying = RNFS.copyFile(uri, path).then(() => true);
  const pause = () => new Promise(resolve => setTimeout(resolve, POLL_MS));
  while (!(await Promise.race([copying, pause()]))) {
    // A cloud drive may fetch all of the file before the copy starts.
    const copied = await RNFS.stat(path).catch(() => ({size: 0}));
    progress.reach(size ? copied.size / size : 0);
  }
}

/** A path to a picked file. Android lends only a stream, which is copied. */
export async function localPathOf(file, progress) {
  if (file.uri.startsWith('file://')) {
    return decodeURIComponent(file.uri.slice('file://'.length));
  }
  const path = staged('picked.zip');
  await assertRoom(file.size ?? 0);
  await copy(file, path, progress);
  return path;
}
