// react-native-fs over a temporary folder, with each system's own errors as
// RNFSManager.m and RNFSManager.java give them.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {device} from './device';

const DISK_BYTES = 64e9;

const nativeError = (code, message) =>
  Object.assign(new Error(message), {code});
const noSuchFile = path =>
  nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
const onEach = errors => errors[device.os];

export default {
  get DocumentDirectoryPath() {
    return device.documents;
  },

  async mkdir(path, options = {}) {
    await device.beforeStep('mkdir');
    fs.mkdirSync(path, {recursive: true});
    if (device.os === 'ios' && options.NSURLIsExcludedFromBackupKey) {
      device.excludedFromBackup.push(path);
    }
  },

  /** Not atomic: a failure can leave part of the file. */
  async writeFile(path, contents, encoding) {
    const bytes = Buffer.from(contents, encoding);
    await device.beforeStep('create file');
    const room = Math.min(bytes.length, device.freeBytes);
    device.freeBytes -= room;
    fs.writeFileSync(path, bytes.subarray(0, room / 2));
    await device.beforeStep('finish file');
    fs.writeFileSync(path, bytes.subarray(0, room));
    if (room < bytes.length) {
      throw onEach({
        ios: noSuchFile(path),
        android: nativeError(
          'EUNSPECIFIED',
          'write failed: ENOSPC (No space left on device)',
        ),
      });
    }
  },

  async readFile(path, encoding) {
    await device.beforeStep('read file');
    if (!fs.existsSync(path)) {
      throw noSuchFile(path);
    }
    return fs.readFileSync(path, encoding);
  },

  async readdir(path) {
    await device.beforeStep('list folder');
    return fs.readdirSync(path);
  },

  async unlink(path) {
    await device.beforeStep('remove file');
    if (!fs.existsSync(path)) {
      throw onEach({
        ios: noSuchFile(path),
        android: nativeError('EUNSPECIFIED', 'File does not exist'),
      });
    }
    device.freeBytes += fs.statSync(path).size;
    fs.rmSync(path, {recursive: true});
  },

  getFSInfo: async () => ({
    totalSpace: DISK_BYTES,
    freeSpace: Math.min(device.freeBytes, DISK_BYTES),
  }),
};
