/* global FileReaderSync */
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {expose, transfer} from 'comlink';
import {withDisposal, sizeOf} from '../../canvas/skia/raster';
import {mapImages} from './images.web';
import {JOBS, PIXEL_FORMAT} from './jobs';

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

expose({
  async load() {
    host.Skia = JsiSkApi(await loadCanvasKit({locateFile: () => canvasKitUrl}));
  },

  run(name, id, input) {
    const buffers = [];
    function toPixels(image) {
      const size = sizeOf(image);
      const pixels = image.readPixels(0, 0, {...size, ...PIXEL_FORMAT});
      buffers.push(pixels.buffer);
      return {pixels, ...size};
    }
    const result = mapImages(JOBS[name](host, id, input), image =>
      withDisposal(image, toPixels),
    );
    return buffers.length > 0 ? transfer(result, buffers) : result;
  },
});
