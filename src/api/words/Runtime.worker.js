// Runs from its source text, so it can import no file.
const sessions = {};
let library;

const CALLS = {
  async load(libraryUrl, wasm, detector, recogniser) {
    library = await import(libraryUrl);
    library.env.wasm.numThreads = 1;
    library.env.wasm.wasmBinary = await wasm.arrayBuffer();
    for (const [model, file] of Object.entries({detector, recogniser})) {
      sessions[model] = await library.InferenceSession.create(
        await file.arrayBuffer(),
      );
    }
  },

  async run(model, pixels, dims) {
    const input = new library.Tensor('uint8', pixels, dims);
    const outputs = await sessions[model].run({pixels: input});
    return Object.fromEntries(
      Object.entries(outputs).map(([name, {data}]) => [name, data]),
    );
  },
};

self.onmessage = ({data: [name, ...args]}) =>
  CALLS[name](...args).then(
    result => self.postMessage({result}),
    error => self.postMessage({error: String(error)}),
  );
