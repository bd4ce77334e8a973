/* global FileReaderSync */
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {expose, transfer} from 'comlink';
import {withDisposal, sizeOf} from '../../canvas/skia/raster';
import {JOBS} from './jobs';

const host = {
  Skia: null,
  sources: new Map(),

  decode(blob) {
    const {Data, Image} = host.Skia;
    const bytes = new FileReaderSync().readAsArrayBuffer(blob);
    return Image.MakeImageFromEncoded(Data.fromBytes(bytes));
  },

  encode: (image, format, quality) => image.encodeToBytes(format, quality),
};

function toPixels(image) {
  const pixels = image.readPixels();
  return transfer({pixels, ...sizeOf(image)}, [pixels.buffer]);
}

expose({
  async load() {
    host.Skia = JsiSkApi(await loadCanvasKit({locateFile: () => canvasKitUrl}));
  },

  run(name, id, input) {
    const result = JOBS[name](host, id, input);
    return result?.readPixels ? withDisposal(result, toPixels) : result;
  },
});
