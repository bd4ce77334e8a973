import {AlphaType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ImageFactory';
import {ColorType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ColorType';
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {wrap} from 'comlink';

// A worker has a heap of its own, so an image comes back as its pixels.
function toImage({pixels, width, height}) {
  // Not the package's root, which needs Skia loaded before this file is.
  const {Data, Image} = JsiSkApi(globalThis.CanvasKit);
  return Image.MakeImage(
    {
      width,
      height,
      alphaType: AlphaType.Opaque,
      colorType: ColorType.RGBA_8888,
    },
    Data.fromBytes(pixels),
    pixels.length / height,
  );
}

export function startThread() {
  const worker = new Worker(
    new URL('./Background.worker.js', import.meta.url),
    {type: 'module'},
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
      const result = await orAbort(remote.run(...job));
      return result?.pixels ? toImage(result) : result;
    },
    stop: async () => worker.terminate(),
  };
}
