// Import this before any of the app's modules. The real Repository then runs on
// in-memory SQLite and a temporary folder, which are empty for each test.
import {device} from './fakes/device';
import {closeDatabase} from './fakes/quick_sqlite';

jest.mock('react-native-fs', () => require('./fakes/fs'));
jest.mock('react-native-quick-sqlite', () => require('./fakes/quick_sqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./fakes/async_storage'),
);
jest.mock('react-native-zip-archive', () => require('./fakes/zip_archive'));
jest.mock('@react-native-documents/picker', () =>
  require('./fakes/document_picker'),
);
jest.mock('react-native-share', () => require('./fakes/share'));

export {device};
export {shareSheets} from './fakes/share';
export {query} from './fakes/quick_sqlite';

/** Ends the app's process: what was not committed is lost, and faults end. */
export function quit() {
  closeDatabase();
  device.beforeStep = () => {};
}

/** A phone on which the app has never run. */
export function reinstall(os) {
  quit();
  device.wipe(os);
}

beforeEach(() => reinstall());
