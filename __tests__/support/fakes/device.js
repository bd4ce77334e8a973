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
      /** What iOS would remove from other apps' caches to make room. */
      purgeableBytes: 0,
      excludedFromBackup: [],
      settings: new Map(),
      /** The photo picker, once it has been opened. */
      picker: null,
      /** On Android, the share that the app has not read yet. */
      intent: null,
      /** Awaited before each native call. It may throw, or hold the call up. */
      beforeStep() {},
    });
    [device.documents, device.caches, device.temporary].forEach(folder =>
      mkdirSync(folder, {recursive: true}),
    );
  },

  get documents() {
    return join(device.appFolder, 'Documents');
  },

  // With a space, which a file's address has to escape.
  get caches() {
    return join(device.appFolder, 'App Caches');
  },

  get temporary() {
    return join(device.appFolder, 'tmp');
  },

  /** On iOS, what the app has in common with its share extension. */
  get group() {
    return join(root, 'group');
  },

  /** On Android, `content://name` is the file `name` in here. */
  get provider() {
    return join(root, 'provider');
  },
};

device.wipe();
