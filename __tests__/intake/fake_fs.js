// The calls of react-native-fs that only importing makes.
import fs from 'node:fs';
import {appGroup} from '../../app.json';
import {device} from '../support/fakes/device';
import archiveCalls from '../support/fakes/fs';

const inApp = name => `${device.appFolder}/${name}`;

export default {
  ...archiveCalls,
  CachesDirectoryPath: inApp('App Caches'),
  TemporaryDirectoryPath: inApp('tmp/'),

  exists: async path => fs.existsSync(path),

  stat: async path => ({size: fs.statSync(path).size}),

  async read(path, length, position, encoding) {
    const bytes = fs.readFileSync(path);
    if (device.os === 'android' && bytes.length === 0) {
      throw new Error('length=-1');
    }
    return bytes.subarray(position, position + length).toString(encoding);
  },

  readDir: async folder =>
    fs
      .readdirSync(folder)
      .map(name => {
        const path = `${folder}/${name}`;
        return {name, path, mtime: fs.statSync(path).mtime};
      })
      .reverse(), // Neither system promises an order.

  /** A failure can leave part of the copy. */
  async copyFile(source, path) {
    const from = source.replace('content://', inApp('provider/'));
    fs.writeFileSync(path, '');
    await device.beforeStep('copy file');
    fs.copyFileSync(from, path);
  },

  /** A rename, which keeps the date. */
  async moveFile(source, path) {
    await device.beforeStep('move file');
    fs.renameSync(source, path);
  },

  async pathForGroup(group) {
    if (group !== appGroup) {
      throw new Error(`ENOENT: no directory for group '${group}' found`);
    }
    return inApp('group');
  },
};
