// AsyncStorage's default instance, which is its legacy storage.
import {device} from './device';

// iOS rewrites its manifest as a new file, and Android's SQLite needs a page.
const BYTES_TO_WRITE = 4096;

// AsyncStorage.mm rejects every failed write with the same words.
const DISK_FULL = {
  ios: 'Failed to set key-value pairs',
  android: 'database or disk is full (code 13 SQLITE_FULL)',
};

async function setMany(entries) {
  await device.beforeStep('write settings');
  if (device.freeBytes < BYTES_TO_WRITE) {
    throw new Error(DISK_FULL[device.os]);
  }
  Object.entries(entries).forEach(entry => device.settings.set(...entry));
}

export default {
  async getItem(key) {
    await device.beforeStep('read setting');
    return device.settings.get(key) ?? null;
  },

  setMany,

  setItem: (key, value) => setMany({[key]: value}),

  async removeItem(key) {
    await device.beforeStep('remove setting');
    device.settings.delete(key);
  },
};
