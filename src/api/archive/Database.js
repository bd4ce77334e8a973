import RNFS from 'react-native-fs';
import {open} from 'react-native-quick-sqlite';
import {
  ARCHIVE_FOLDER,
  DATABASE_FILE,
  RESERVE_BYTES,
  RESERVE_FILE,
} from './layout';

let connection = null;

const reserve = () =>
  `${RNFS.DocumentDirectoryPath}/${ARCHIVE_FOLDER}/${RESERVE_FILE}`;

const reservedBytes = async () =>
  (await RNFS.exists(reserve())) ? (await RNFS.stat(reserve())).size : 0;

/** One SQLite connection. Only connection.js uses it, a statement at a time. */
export default {
  async open() {
    // On both systems `location` is relative to react-native-fs's
    // DocumentDirectoryPath, so this lands beside the images.
    connection ??= open({name: DATABASE_FILE, location: ARCHIVE_FOLDER});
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
      // Base64 for zeros, at four characters to three bytes.
      const zeros = 'AAAA'.repeat(Math.ceil(RESERVE_BYTES / 3));
      await RNFS.writeFile(reserve(), zeros, 'base64');
    }
  },

  async releaseReserve() {
    if ((await reservedBytes()) > 0) {
      await RNFS.unlink(reserve());
    }
  },
};
