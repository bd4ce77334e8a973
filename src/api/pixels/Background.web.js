import {transfer, wrap} from 'comlink';

let starting;

const startWorker = () =>
  new Promise((resolve, reject) => {
    const worker = new Worker(
      new URL('./Background.worker.js', import.meta.url),
      {type: 'module'},
    );
    const remote = wrap(worker);
    worker.onerror = reject;
    remote.load().then(() => resolve({remote}), reject);
  });

export default {
  start: () => (starting ??= startWorker()),

  // A worker has a heap of its own, so the image travels as its pixels.
  async encode(image, quality) {
    const {remote} = await this.start();
    const pixels = image.readPixels();
    return remote.encode(
      transfer(pixels, [pixels.buffer]),
      image.getImageInfo(),
      quality,
    );
  },
};
