// The disk, for every job. A `path` is relative to the app's private folder. A
// `file` is what can be read: here an absolute path, and in a browser a Blob.
/* global atob, btoa */
import RNFS from 'react-native-fs';

// Both systems refuse writes somewhat before they report no free space.
const UNUSABLE_BYTES = 64e6;

export const absolutePath = path => `${RNFS.DocumentDirectoryPath}/${path}`;

export const pathAt = uri => decodeURIComponent(uri.replace('file://', ''));

// Android finds no type for a name that holds any of these three unescaped.
const escapeName = name => encodeURIComponent(name).replace(/[!'~]/g, escape);

export const uriOf = file =>
  `file://${file.split('/').map(escapeName).join('/')}`;

/** Each call, on each system, has its own way to say so. */
const isNotFound = ({code, message}) =>
  /^(ENOENT|ENSCOCOAERRORDOMAIN260)$/.test(code) ||
  /^(File|Folder) does not exist$/.test(message);

const entriesOf = folder =>
  RNFS.readDir(folder).catch(error =>
    isNotFound(error) ? [] : Promise.reject(error),
  );

async function bytesIn(folder) {
  let bytes = 0;
  for (const entry of await entriesOf(folder)) {
    bytes += entry.isDirectory() ? await bytesIn(entry.path) : entry.size;
  }
  return bytes;
}

// The library's own UTF-8 is a loop in JavaScript, of seconds a megabyte on Hermes.
const base64Of = text => btoa(unescape(encodeURIComponent(text)));

export const appendText = (file, text) =>
  RNFS.appendFile(file, base64Of(text), 'base64');

const sizeOf = async file => (await RNFS.stat(file)).size;

/** Gives up something temporary. What stays behind goes in a later sweep. */
const release = file => RNFS.unlink(file).catch(() => {});

/** The folder that an iOS app shares with its extensions. */
export const groupFolder = group => RNFS.pathForGroup(group);

/** The files in a folder anywhere, by name. One that is absent has none. */
export const filesAt = async folder =>
  (await entriesOf(folder)).map(({path}) => path).sort();

/** Resolves to a temporary copy of what Android lends at a content address. */
export async function copyToCache(address, name) {
  const copy = `${RNFS.CachesDirectoryPath}/${name}`;
  try {
    await RNFS.copyFile(address, copy);
    return copy;
  } catch (error) {
    await release(copy);
    throw error;
  }
}

/** Runs `task(file)` on one of the app's own files, which Android keeps in a zip. */
export async function withAsset(path, task) {
  if (RNFS.MainBundlePath) {
    return task(`${RNFS.MainBundlePath}/${path}`);
  }
  const copy = `${RNFS.CachesDirectoryPath}/unpacked-asset`;
  try {
    await RNFS.copyFileAssets(path, copy);
    return await task(copy);
  } finally {
    await release(copy);
  }
}

export default {
  /** No system backup copies it. */
  makeFolder: path =>
    RNFS.mkdir(absolutePath(path), {NSURLIsExcludedFromBackupKey: true}),

  /** A folder that is absent lists as empty. */
  listNames: async folder =>
    (await entriesOf(absolutePath(folder))).map(({name}) => name),

  listFiles: async folder =>
    (await entriesOf(absolutePath(folder)))
      .filter(entry => entry.isFile())
      .map(({name, size, path}) => ({name, size, file: path})),

  bytesIn: folder => bytesIn(absolutePath(folder)),

  async locate(path) {
    const file = absolutePath(path);
    return {file, size: await sizeOf(file)};
  },

  /** An address for an <Image>, until it is released. */
  openUri: async path => ({uri: uriOf(absolutePath(path)), release() {}}),

  /** Takes what the pixel service encoded, which here is base64. */
  write: (path, {base64}) =>
    RNFS.writeFile(absolutePath(path), base64, 'base64'),

  writeText: (path, text) =>
    RNFS.writeFile(absolutePath(path), base64Of(text), 'base64'),

  readText: path => RNFS.readFile(absolutePath(path), 'utf8'),

  copyIn: (file, path) => RNFS.copyFile(file, absolutePath(path)),

  /** A rename, so a kill leaves the whole file in one place or the other. */
  async moveIn(file, path) {
    await RNFS.moveFile(file, absolutePath(path));
    return absolutePath(path);
  },

  /** Removes a file or a whole folder, if it is there. */
  remove: path =>
    RNFS.unlink(absolutePath(path)).catch(
      error => isNotFound(error) || Promise.reject(error),
    ),

  sizeOf,

  /** Equal for two files with the same bytes. */
  hashOf: file => RNFS.hash(file, 'sha256'),

  /** One character for each byte. */
  readRange: async (file, position, length) =>
    atob(await RNFS.read(file, length, position, 'base64')),

  /** What lies in the folders that the system may empty. */
  async listTemporary() {
    const folders = [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath];
    const entries = await Promise.all([...new Set(folders)].map(entriesOf));
    return entries
      .flat()
      .map(({name, path, mtime}) => ({name, file: path, modifiedAt: +mtime}));
  },

  /** Resolves to a file in the cache, which is all that Android lets others read. */
  async writeTemporary(folder, {name}, {base64}) {
    const file = `${RNFS.CachesDirectoryPath}/${folder}/${name}`;
    await RNFS.mkdir(`${RNFS.CachesDirectoryPath}/${folder}`);
    await RNFS.writeFile(file, base64, 'base64');
    return file;
  },

  release,

  /** With what iOS could purge: see the patch to react-native-fs. */
  freeBytes: async () => (await RNFS.getFSInfo()).usableSpace - UNUSABLE_BYTES,

  isNotFound,

  /** Android says so in words. iOS says ENOENT, so the disk has to be asked. */
  isDiskFull: async error =>
    /ENOSPC|disk is full/.test(error.message) ||
    (await RNFS.getFSInfo()).freeSpace < UNUSABLE_BYTES,
};
