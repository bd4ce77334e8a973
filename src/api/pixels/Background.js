import {Skia} from '@shopify/react-native-skia';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';
import {encode} from '../../canvas/encode';

let runtime;

/** A thread for encoding, apart from those that take the user's input. */
export default {
  async start() {
    runtime ??= createWorkletRuntime({name: 'encoder'});
  },

  async encode(image, quality) {
    await this.start();
    return runOnRuntimeAsync(runtime, encode, Skia, image, quality);
  },
};
