import {open} from 'react-native-quick-sqlite';
import {ARCHIVE_FOLDER, DATABASE_FILE} from './layout';

let connection = null;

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
};
