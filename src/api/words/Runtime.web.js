// ONNX Runtime in a worker. Only ending that gives WebAssembly's memory back, so
// each one starts from files that the page holds, and requests nothing.
import wasm from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import librarySource from 'onnxruntime-web/wasm?raw';
import detector from '../../../assets/models/detector.onnx?url';
import recogniser from '../../../assets/models/recogniser.onnx?url';
import workerSource from './Runtime.worker.js?raw';

const [libraryUrl, workerUrl] = [librarySource, workerSource].map(source =>
  URL.createObjectURL(new Blob([source], {type: 'text/javascript'})),
);
let files = null;

/** For the page to call as it loads. `download(url)` resolves to a Blob. */
export function loadFiles(download) {
  files = Promise.all([wasm, detector, recogniser].map(download));
  // The first reading reports it.
  files.catch(() => {});
}

function call(worker, message, transfer) {
  worker.postMessage(message, transfer);
  return new Promise((resolve, reject) => {
    worker.onmessage = ({data}) =>
      data.error ? reject(new Error(data.error)) : resolve(data.result);
    worker.onerror = () => reject(new Error('its worker stopped'));
  });
}

export function startRuntime() {
  const starting = files.then(
    () => new Worker(workerUrl, {name: 'words', type: 'module'}),
  );
  return {
    ready: Promise.all([starting, files]).then(([worker, blobs]) =>
      call(worker, ['load', libraryUrl, ...blobs]),
    ),

    run: async (model, pixels, dims) =>
      call(await starting, ['run', model, pixels, dims], [pixels.buffer]),

    async stop() {
      // Not awaited, since the files may still be on their way.
      starting.then(
        worker => worker.terminate(),
        () => {},
      );
    },
  };
}
