import {wrap} from 'comlink';

export default {
  host: 'browser',

  /** In a worker of its own, whose memory is given back as it ends. */
  redraw(file, options) {
    const worker = new Worker(
      new URL('./SystemDecoder.worker.js', import.meta.url),
      {type: 'module'},
    );
    return new Promise((resolve, reject) => {
      worker.onerror = reject;
      wrap(worker)(file, options).then(resolve, reject);
    }).finally(() => worker.terminate());
  },
};
