import {Problem} from '../../utils/problem';
import Disk from './Disk';

/**
 * What to tell the user about an error from the disk. Ask before clearing up,
 * since freeing space would hide a full disk.
 */
export async function toProblem(cause) {
  if (cause instanceof Problem) {
    return cause;
  }
  if (await Disk.isDiskFull(cause).catch(() => false)) {
    const message = 'Not enough space. Free some on this device and try again.';
    return new Problem('no-space', message, {cause});
  }
  const message = `The device’s storage failed: ${cause.message}`;
  return new Problem('storage', message, {cause});
}
