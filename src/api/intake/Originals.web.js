const blobs = new Map();

const bytesOf = async blob => new Uint8Array(await blob.arrayBuffer());

/** A browser lends files instead of copying them, so none outlives the page. */
export default {
  hold(blob) {
    const uri = `original:${crypto.randomUUID()}`;
    blobs.set(uri, blob);
    return {uri};
  },

  fileOf: ({uri}) => blobs.get(uri),

  readFile: bytesOf,

  sizeOf: async ({uri}) => blobs.get(uri).size,

  readStart: async ({uri}, length) => bytesOf(blobs.get(uri).slice(0, length)),

  readAll: async ({uri}) => bytesOf(blobs.get(uri)),

  async discard({uri}) {
    blobs.delete(uri);
  },

  async sweep() {},
};
