/* global btoa */
import RNFS from 'react-native-fs';
import {open} from 'react-native-quick-sqlite';
import Disk, {absolutePath} from '../disk/Disk';
import {
  currentFolder,
  DATABASE_FILE,
  inArchive,
  PAGE_BYTES,
  RESERVE_BYTES,
  RESERVE_FILE,
} from './layout';

let connection = null;

const zeros = length => btoa('\0'.repeat(length));

const databaseFile = () => absolutePath(inArchive(DATABASE_FILE));
const positionOf = page => (page - 1) * PAGE_BYTES;

const reservedBytes = () =>
  Disk.locate(inArchive(RESERVE_FILE)).then(
    ({size}) => size,
    () => 0,
  );

/** One SQLite connection, for use under connection.js's lock. */
export default {
  // A phone runs one copy of the app.
  async claim() {},

  async open() {
    // On both systems `location` starts where Disk's paths do.
    connection ??= open({name: DATABASE_FILE, location: currentFolder()});
  },

  async close() {
    connection?.close();
    connection = null;
  },

  async execute(statement, params) {
    const {rows} = await connection.executeAsync(statement, params);
    return rows._array;
  },

  /** Pages count from 1. Each comes as one character for each byte. */
  async readPages(first, count) {
    const bytes = await Disk.readRange(
      databaseFile(),
      positionOf(first),
      count * PAGE_BYTES,
    );
    return Array.from({length: count}, (_, index) =>
      bytes.slice(index * PAGE_BYTES, (index + 1) * PAGE_BYTES),
    );
  },

  /** The next commit flushes them to the disk with its own writes. */
  async writeZeros(ranges) {
    for (const {page, start, end} of ranges) {
      await RNFS.write(
        databaseFile(),
        zeros(end - start),
        positionOf(page) + start,
        'base64',
      );
    }
  },

  reservedBytes,

  async keepReserve() {
    if ((await reservedBytes()) < RESERVE_BYTES) {
      await Disk.write(inArchive(RESERVE_FILE), {base64: zeros(RESERVE_BYTES)});
    }
  },

  releaseReserve: () => Disk.remove(inArchive(RESERVE_FILE)),
};
