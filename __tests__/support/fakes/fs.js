// react-native-fs over a temporary folder, with each system's own behaviour and
// errors as FS.common.js, RNFSManager.m and RNFSManager.java give them.
import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {dirname, resolve} from 'node:path';
import {appGroup} from '../../../app.json';
import {device} from './device';

const DISK_BYTES = 64e9;
// Android holds what passes through in a small Java heap, about 3.7 times over.
const ANDROID_BYTES_AT_ONCE = 70e6;
const ENCODINGS = {utf8: 'utf8', ascii: 'latin1', base64: 'base64'};

const nativeError = (code, message) =>
  Object.assign(new Error(message), {code});
const noSuchFile = path =>
  nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
const javaError = message => nativeError('EUNSPECIFIED', message);
const cocoaError = (code, message) =>
  nativeError(`ENSCOCOAERRORDOMAIN${code}`, message);
const cocoaMissing = code => cocoaError(code, 'The file doesn’t exist.');
const onEach = errors => errors[device.os];

/** The scheme is cut off, but nothing is unescaped. */
const plain = path => path.replace(/^file:\/\//, '');

/** Android opens streams through its content resolver. */
const streamed = path =>
  device.os === 'android'
    ? plain(path).replace(/^content:\/\//, `${device.provider}/`)
    : plain(path);

function existing(path, ios = noSuchFile(path), android = noSuchFile(path)) {
  if (!fs.existsSync(path)) {
    throw onEach({ios, android});
  }
  return path;
}

function holdInMemory(length) {
  if (device.os === 'android' && length > ANDROID_BYTES_AT_ONCE) {
    throw new Error('java.lang.OutOfMemoryError, which ends the app');
  }
}

function describe(path) {
  const stats = fs.statSync(path);
  return {
    path,
    size: stats.size,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

function sizeOf(path) {
  const stats = fs.statSync(path);
  return stats.isFile()
    ? stats.size
    : fs
        .readdirSync(path)
        .reduce((sum, name) => sum + sizeOf(`${path}/${name}`), 0);
}

/** Not atomic: a failure at `step`, or a full disk, leaves part of the bytes. */
async function put(path, bytes, {step, flag = 'w', iosFull}) {
  existing(dirname(path), noSuchFile(path), noSuchFile(path));
  if (flag === 'w' && fs.existsSync(path)) {
    device.freeBytes += sizeOf(path);
  }
  const room = Math.min(bytes.length, device.freeBytes);
  const half = Math.floor(room / 2);
  device.freeBytes -= room;
  const file = fs.openSync(path, flag);
  try {
    fs.writeSync(file, bytes.subarray(0, half));
    await device.beforeStep(step);
    fs.writeSync(file, bytes.subarray(half, room));
  } finally {
    fs.closeSync(file);
  }
  if (room < bytes.length) {
    throw onEach({
      ios: iosFull,
      android: javaError('write failed: ENOSPC (No space left on device)'),
    });
  }
}

function bytesOf(contents, encoding = 'utf8') {
  const bytes = Buffer.from(contents, ENCODINGS[encoding]);
  holdInMemory(bytes.length);
  return bytes;
}

/** Android replaces a file that is in the way. */
function refuseToReplace(path) {
  if (device.os === 'ios' && fs.existsSync(path)) {
    throw cocoaError(516, 'An item with the same name already exists.');
  }
}

const RNFS = {
  get DocumentDirectoryPath() {
    return device.documents;
  },

  get CachesDirectoryPath() {
    return device.caches;
  },

  get TemporaryDirectoryPath() {
    return onEach({ios: `${device.temporary}/`, android: device.caches});
  },

  get MainBundlePath() {
    return onEach({ios: resolve('assets')});
  },

  async copyFileAssets(asset, path) {
    await put(path, fs.readFileSync(`assets/${asset}`), {step: 'copy asset'});
  },

  async pathForGroup(group) {
    if (group !== appGroup) {
      const message = `ENOENT: no directory for group '${group}' found`;
      throw nativeError('ENOENT', message);
    }
    return device.group;
  },

  async mkdir(path, options = {}) {
    await device.beforeStep('mkdir');
    fs.mkdirSync(plain(path), {recursive: true});
    if (device.os === 'ios' && options.NSURLIsExcludedFromBackupKey) {
      device.excludedFromBackup.push(plain(path));
    }
  },

  stat: async path =>
    describe(
      existing(
        plain(path),
        cocoaMissing(260),
        javaError('File does not exist'),
      ),
    ),

  async readDir(path) {
    await device.beforeStep('list folder');
    const folder = existing(
      plain(path).replace(/\/$/, ''),
      cocoaMissing(260),
      javaError('Folder does not exist'),
    );
    return fs
      .readdirSync(folder)
      .map(name => ({name, ...describe(`${folder}/${name}`)}))
      .reverse(); // Neither system promises an order.
  },

  async readFile(path, encoding = 'utf8') {
    await device.beforeStep('read file');
    const file = existing(streamed(path));
    holdInMemory(sizeOf(file));
    return fs.readFileSync(file, ENCODINGS[encoding]);
  },

  async hash(path, algorithm) {
    await device.beforeStep('read hash');
    const bytes = fs.readFileSync(existing(plain(path)));
    return createHash(algorithm).update(bytes).digest('hex');
  },

  /** A length of 0 means the rest on iOS, and nothing on Android. */
  async read(path, length = 0, position = 0, encoding = 'utf8') {
    await device.beforeStep('read range');
    const file = existing(streamed(path));
    const rest = Math.max(0, sizeOf(file) - position);
    holdInMemory(length);
    if (device.os === 'android' && length > 0 && rest === 0) {
      throw javaError('length=-1');
    }
    const wanted = length || onEach({ios: rest, android: 0});
    const bytes = Buffer.alloc(Math.min(wanted, rest));
    const descriptor = fs.openSync(file);
    fs.readSync(descriptor, bytes, 0, bytes.length, position);
    fs.closeSync(descriptor);
    return bytes.toString(ENCODINGS[encoding]);
  },

  async writeFile(path, contents, encoding) {
    const bytes = bytesOf(contents, encoding);
    await device.beforeStep('create file');
    await put(streamed(path), bytes, {
      step: 'finish file',
      iosFull: noSuchFile(path),
    });
  },

  appendFile: async (path, contents, encoding) =>
    put(streamed(path), bytesOf(contents, encoding), {
      step: 'append to file',
      flag: 'a',
      iosFull: nativeError('ERNFS0', 'The operation couldn’t be completed.'),
    }),

  /** On Android it stops once the copy has been removed. */
  async copyFile(source, path) {
    await device.beforeStep('open source');
    const from = existing(streamed(source), cocoaMissing(260));
    refuseToReplace(plain(path));
    await put(streamed(path), fs.readFileSync(from), {
      step: 'copy file',
      iosFull: cocoaError(640, 'There isn’t enough space.'),
    });
    if (device.os === 'android' && !fs.existsSync(plain(path))) {
      throw javaError('The copy was removed');
    }
  },

  /** A rename, which keeps the date and needs no room. */
  async moveFile(source, path) {
    await device.beforeStep('move file');
    const from = existing(plain(source), cocoaMissing(4));
    existing(dirname(plain(path)), cocoaMissing(4));
    refuseToReplace(plain(path));
    fs.renameSync(from, plain(path));
  },

  async unlink(path) {
    await device.beforeStep('remove file');
    const found = existing(
      plain(path),
      noSuchFile(path),
      javaError('File does not exist'),
    );
    device.freeBytes += sizeOf(found);
    fs.rmSync(found, {recursive: true});
  },

  getFSInfo: async () => ({
    totalSpace: DISK_BYTES,
    freeSpace: Math.min(device.freeBytes, DISK_BYTES),
    usableSpace: Math.min(device.freeBytes + device.purgeableBytes, DISK_BYTES),
  }),
};

export default RNFS;
