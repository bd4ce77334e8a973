// The native half of onnxruntime-react-native, as its OnnxruntimeModule, JsiMain.cpp,
// InferenceSessionHostObject.cpp and TensorUtils.cpp have it. Its JavaScript is
// the real one, and the real models run on the WebAssembly build.
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {NativeModules} from 'react-native';
import {device} from './device';

const ARRAYS = {uint8: Uint8Array, int32: Int32Array, float32: Float32Array};

// It imports a module as it starts, which Jest's own `require` would not allow.
function loadEngine() {
  const {createRequire} = process.getBuiltinModule('node:module');
  const engine = createRequire(__filename)('onnxruntime-web');
  engine.env.wasm.numThreads = 1;
  return engine;
}

const loaded = new Map();

/** A model's {inputNames, outputNames, run(bytes, dims)}. Each is loaded once. */
async function loadReally(bytes) {
  const {InferenceSession, Tensor} = loadEngine();
  if (!loaded.has(bytes.length)) {
    loaded.set(bytes.length, await InferenceSession.create(bytes));
  }
  const session = loaded.get(bytes.length);
  const {inputNames, outputNames} = session;
  const run = (pixels, dims) =>
    session.run({pixels: new Tensor('uint8', pixels, dims)});
  return {inputNames, outputNames, run};
}

export const onnx = {
  /** The sessions that hold a model. */
  live: new Set(),
  load: loadReally,
};

let TensorClass;

/** The library rejects with a bare string. */
const onItsThread = task =>
  task().catch(error => Promise.reject(error.message));

const described = names => names?.map(name => ({name, isTensor: false})) ?? [];

function createInferenceSession() {
  let model = null;
  return {
    get inputMetadata() {
      return described(model?.inputNames);
    },

    get outputMetadata() {
      return described(model?.outputNames);
    },

    loadModel(path) {
      return onItsThread(async () => {
        await device.beforeStep('load model');
        model = await onnx.load(readFileSync(path));
        onnx.live.add(this);
      });
    },

    run: ({pixels: {cpuData, dims}}) =>
      onItsThread(async () => {
        const running = model;
        if (!running) {
          throw new Error('Session is released');
        }
        await device.beforeStep('infer');
        // It reads from the start of the buffer, whatever the array's offset.
        const pixels = Buffer.from(cpuData.buffer, 0, cpuData.length);
        const outputs = Object.entries(await running.run(pixels, dims));
        return Object.fromEntries(
          outputs.map(([name, {type, data, dims: shape}]) => [
            name,
            new TensorClass(type, new ARRAYS[type](data), shape),
          ]),
        );
      }),

    dispose() {
      model = null;
      onnx.live.delete(this);
    },
  };
}

/** Without this, the app runs as it does with the library unlinked. */
export function linkOnnxRuntime() {
  NativeModules.Onnxruntime = {
    install() {
      global.OrtApi = {
        createInferenceSession,
        listSupportedBackends: () => [{name: 'cpu'}],
        initOrtOnce: (_, Tensor) => (TensorClass = Tensor),
      };
      return true;
    },
  };
}
