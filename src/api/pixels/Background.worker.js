import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {expose} from 'comlink';
import {encode} from '../../canvas/encode';

const BYTES_PER_PIXEL = 4;

let Skia;

expose({
  async load() {
    Skia = JsiSkApi(await loadCanvasKit({locateFile: () => canvasKitUrl}));
  },

  encode(pixels, info, quality) {
    const image = Skia.Image.MakeImage(
      info,
      Skia.Data.fromBytes(pixels),
      info.width * BYTES_PER_PIXEL,
    );
    try {
      return encode(Skia, image, quality);
    } finally {
      image.dispose();
    }
  },
});
