// Import this first. The phone's import services then run on a temporary folder.
import fs from 'node:fs';
import {device} from '../support/fakes/device';

jest.mock('react-native-fs', () => require('../support/fakes/fs'));

export const RNFS = require('react-native-fs').default;
export {device};

beforeEach(() => device.wipe());

/** Writes a file as a library would, and gives its address. */
export function leaveFile(name, bytes, folder = RNFS.TemporaryDirectoryPath) {
  fs.writeFileSync(`${folder}/${name}`, bytes);
  return `file://${encodeURI(`${folder}/${name}`)}`;
}

export const cachedFiles = () => fs.readdirSync(RNFS.CachesDirectoryPath);
