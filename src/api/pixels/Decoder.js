import {Skia} from '@shopify/react-native-skia';

export default {
  /** The bytes as pixels in memory, or null if they are no whole image. */
  decode(bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const lazy = Skia.Image.MakeImageFromEncoded(data);
    // A phone would otherwise decode when it first draws: on the UI thread.
    const image = lazy && lazy.makeNonTextureImage();
    lazy?.dispose();
    data.dispose();
    return image;
  },
};
