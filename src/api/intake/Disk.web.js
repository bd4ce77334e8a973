let folder;

const fileNamed = async name => (await folder.getFileHandle(name)).getFile();

async function write(name, contents) {
  const handle = await folder.getFileHandle(name, {create: true});
  const stream = await handle.createWritable();
  await stream.write(contents);
  await stream.close();
}

/** A file is a Blob here, and a temporary one needs no clearing up. */
export default {
  sizeOf: async file => file.size,

  readRange: (file, position, length) =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result);
      reader.onerror = () => reject(reader.error);
      reader.readAsBinaryString(file.slice(position, position + length));
    }),

  async release() {},

  async sweep() {},

  async prepare() {
    const root = await navigator.storage.getDirectory();
    folder = await root.getDirectoryHandle('waiting', {create: true});
  },

  listNames: () => Array.fromAsync(folder.keys()),

  fileNamed,

  /** With no room for a copy, the lent file can still be edited until a reload. */
  moveIn: (file, name) =>
    write(name, file).then(
      () => fileNamed(name),
      () => file,
    ),

  writeText: write,

  readText: async name => (await fileNamed(name)).text(),

  remove: name => folder.removeEntry(name),
};
