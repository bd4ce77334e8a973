import {open} from 'react-native-quick-sqlite';
import {currentFolder, DATABASE_FILE} from './layout';

let connection = null;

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
};
