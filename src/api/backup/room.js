import Disk from '../disk/Disk';
import {noRoom} from './refusals';

export const totalSize = files => files.reduce((sum, {size}) => sum + size, 0);

export async function assertRoom(bytes) {
  const missingBytes = Math.ceil(bytes - (await Disk.freeBytes()));
  if (bytes > 0 && missingBytes > 0) {
    throw noRoom(missingBytes);
  }
}
