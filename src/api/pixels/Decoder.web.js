import {Skia} from '@shopify/react-native-skia';

export default {
  decode: bytes => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
};
