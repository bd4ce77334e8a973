// ONNX Runtime on a phone. It infers on a thread of its own.
import {NativeModules} from 'react-native';
import {Problem} from '../../utils/problem';
import {createQueue} from '../../utils/queue';
import {withAsset} from '../disk/Disk';

const MODELS = ['detector', 'recogniser'];
// One core, so that the screen keeps the others. No two inputs have one shape.
const OPTIONS = {intraOpNumThreads: 1, enableMemPattern: false};

// A stopped runtime may still be loading from the files that the next one needs.
const inTurn = createQueue();
let library = null;

function loadLibrary() {
  // The package throws as it loads if this fails, and Metro then ends the app.
  if (!library && !NativeModules.Onnxruntime?.install()) {
    throw new Problem('unlinked', 'ONNX Runtime is not part of this build.');
  }
  return (library ??= require('onnxruntime-react-native'));
}

/** Loads the models. They hold their memory until `stop`. */
export function startRuntime() {
  const sessions = {};
  const ready = inTurn(async () => {
    const {InferenceSession} = loadLibrary();
    for (const model of MODELS) {
      // By path, since the library drops the options of a model in a buffer.
      sessions[model] = await withAsset(`models/${model}.onnx`, file =>
        InferenceSession.create(file, OPTIONS),
      );
    }
  });

  return {
    ready,

    /** `pixels` must fill its buffer, since the library ignores an offset. */
    async run(model, pixels, dims) {
      const input = new library.Tensor('uint8', pixels, dims);
      const outputs = await sessions[model].run({pixels: input});
      return Object.fromEntries(
        Object.entries(outputs).map(([name, {data}]) => [name, data]),
      );
    },

    stop: () =>
      inTurn(() =>
        Promise.allSettled(Object.values(sessions).map(each => each.release())),
      ),
  };
}
