import {device} from './device';

export default {
  async getItem(key) {
    await device.beforeStep('read setting');
    return device.settings.get(key) ?? null;
  },

  async setMany(entries) {
    await device.beforeStep('write settings');
    Object.entries(entries).forEach(entry => device.settings.set(...entry));
  },
};
