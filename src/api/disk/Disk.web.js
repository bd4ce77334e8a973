// The origin's private file system. See Disk.js for what each call means.

// Each step down a path is a round trip to the browser's storage process.
const openFolders = new Map();

async function walkTo(path, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  openFolders.set(path, folder);
  return folder;
}

export const openFolder = async path => openFolders.get(path) ?? walkTo(path);

async function inParent(path, task) {
  const names = path.split('/');
  const name = names.pop();
  return task(await openFolder(names.join('/')), name);
}

const handleOf = (path, options) =>
  inParent(path, (folder, name) => folder.getFileHandle(name, options));

const fileAt = async path => (await handleOf(path)).getFile();

const isNotFound = error => error.name === 'NotFoundError';

const handlesIn = path =>
  openFolder(path)
    .then(folder => Array.fromAsync(folder.values()))
    .catch(error => (isNotFound(error) ? [] : Promise.reject(error)));

async function bytesIn(folder) {
  const sizes = (await handlesIn(folder)).map(async handle =>
    handle.kind === 'file'
      ? (await handle.getFile()).size
      : bytesIn(`${folder}/${handle.name}`),
  );
  return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
}

async function copyIn(file, path) {
  const handle = await handleOf(path, {create: true});
  const writable = await handle.createWritable();
  // Written whole, its bytes stay out of the page's memory. A failure aborts it.
  await writable.write(file);
  await writable.close();
}

const write = (path, contents) => copyIn(new Blob([contents]), path);

// A download that has started keeps its Blob.
const DOWNLOAD_START_MS = 60000;

/** Puts a file among the user's downloads. */
export function download(file, name) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(URL.revokeObjectURL, DOWNLOAD_START_MS, link.href);
}

export default {
  makeFolder: path => walkTo(path, {create: true}),

  listNames: async folder => (await handlesIn(folder)).map(({name}) => name),

  async listFiles(folder) {
    const handles = await handlesIn(folder);
    const files = await Promise.all(
      handles.filter(({kind}) => kind === 'file').map(each => each.getFile()),
    );
    return files.map(file => ({name: file.name, size: file.size, file}));
  },

  bytesIn,

  async locate(path) {
    const file = await fileAt(path);
    return {file, size: file.size};
  },

  async openUri(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return {uri, release: () => URL.revokeObjectURL(uri)};
  },

  write,

  writeText: write,

  readText: async path => (await fileAt(path)).text(),

  copyIn,

  /** With no room for a copy, the lent file can still be used until a reload. */
  moveIn: (file, path) =>
    copyIn(file, path).then(
      () => fileAt(path),
      () => file,
    ),

  remove: path =>
    inParent(path, (folder, name) =>
      folder.removeEntry(name, {recursive: true}),
    ).catch(error => isNotFound(error) || Promise.reject(error)),

  sizeOf: async file => file.size,

  async hashOf(file) {
    const hash = await crypto.subtle.digest(
      'SHA-256',
      await file.arrayBuffer(),
    );
    return new Uint8Array(hash).join();
  },

  readRange: (file, position, length) =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result);
      reader.onerror = () => reject(reader.error);
      reader.readAsBinaryString(file.slice(position, position + length));
    }),

  // A temporary file is in memory, and goes with the page.
  listTemporary: async () => [],

  writeTemporary: async (folder, {name, type}, bytes) =>
    new File([bytes], name, {type}),

  async release() {},

  async freeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },

  isNotFound,

  /** Chromium reports a full quota under each of these names. */
  isDiskFull: async error =>
    /QuotaExceededError|AbortError|SQLITE_(FULL|IOERR)/.test(String(error)),
};
