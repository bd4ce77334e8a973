import {transfer, wrap} from 'comlink';

let worker;

export default {
  async start() {
    worker ??= wrap(
      new Worker(new URL('./Background.worker.js', import.meta.url), {
        type: 'module',
      }),
    );
  },

  // A worker has a heap of its own, so the image travels as its pixels.
  async encode(image, quality) {
    const pixels = image.readPixels();
    await this.start();
    return worker.encode(
      transfer(pixels, [pixels.buffer]),
      image.getImageInfo(),
      quality,
    );
  },
};
