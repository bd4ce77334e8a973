import {open} from 'react-native-quick-sqlite';
import Disk from '../disk/Disk';
import {
  currentFolder,
  DATABASE_FILE,
  inArchive,
  RESERVE_BYTES,
  RESERVE_FILE,
} from './layout';

let connection = null;

/* global btoa */
const zeros = length => ({base64: btoa('\0'.repeat(length))});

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

  reservedBytes,

  async keepReserve() {
    if ((await reservedBytes()) < RESERVE_BYTES) {
      await Disk.write(inArchive(RESERVE_FILE), zeros(RESERVE_BYTES));
    }
  },

  releaseReserve: () => Disk.remove(inArchive(RESERVE_FILE)),
};
