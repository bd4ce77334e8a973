import {formatBytes} from '../../utils/format';
import {Problem} from '../../utils/problem';
import Disk from './Disk';

const noSpace = (amount, cause) =>
  new Problem(
    'no-space',
    `Not enough space. Free ${amount} on this device and try again.`,
    {cause},
  );

export async function assertRoom(bytes) {
  const missingBytes = Math.ceil(bytes - (await Disk.freeBytes()));
  if (bytes > 0 && missingBytes > 0) {
    throw noSpace(formatBytes(missingBytes));
  }
}

/**
 * What to tell the user about an error from the disk. Ask before clearing up,
 * since freeing space would hide a full disk.
 */
export async function toProblem(cause) {
  if (cause instanceof Problem) {
    return cause;
  }
  if (await Disk.isDiskFull(cause).catch(() => false)) {
    return noSpace('some', cause);
  }
  const message = `The device’s storage failed: ${cause.message}`;
  return new Problem('storage', message, {cause});
}
