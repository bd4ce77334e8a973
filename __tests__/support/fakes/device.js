import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const root = join(mkdtempSync(join(tmpdir(), 'phone-')), 'apps');
afterAll(() => rmSync(join(root, '..'), {recursive: true}));

/** What the fake libraries share. Tests set these to stage a fault. */
export const device = {
  wipe(os = 'ios') {
    rmSync(root, {recursive: true, force: true});
    Object.assign(device, {
      os,
      appFolder: join(root, 'first'),
      freeBytes: Infinity,
      excludedFromBackup: [],
      settings: new Map(),
      /** Awaited before each native call. It may throw, or hold the call up. */
      beforeStep() {},
    });
    mkdirSync(device.documents, {recursive: true});
  },

  get documents() {
    return join(device.appFolder, 'Documents');
  },
};

device.wipe();
