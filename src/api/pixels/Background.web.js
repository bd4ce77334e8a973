import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {wrap} from 'comlink';
import {mapImages} from './images.web';
import {PIXEL_FORMAT} from './jobs';

function toImage({pixels, width, height}) {
  // Not the package's root, which needs Skia loaded before this file is.
  const {Data, Image} = JsiSkApi(globalThis.CanvasKit);
  return Image.MakeImage(
    {width, height, ...PIXEL_FORMAT},
    Data.fromBytes(pixels),
    pixels.length / height,
  );
}

export function startThread(name) {
  const worker = new Worker(
    new URL('./Background.worker.js', import.meta.url),
    {name, type: 'module'},
  );
  const remote = wrap(worker);
  let abort;
  worker.onerror = () => abort(new Error('its worker stopped'));
  const orAbort = call =>
    new Promise((resolve, reject) => {
      abort = reject;
      call.then(resolve, reject);
    });
  const ready = orAbort(remote.load());

  return {
    ready,
    async run(...job) {
      await ready;
      return mapImages(await orAbort(remote.run(...job)), toImage);
    },
    stop: async () => worker.terminate(),
  };
}
