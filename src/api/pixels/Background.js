import {Skia} from '@shopify/react-native-skia';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';
import {makeSurface, sizeOf, withDisposal} from '../../canvas/skia/raster';
import {JOBS} from './jobs';

function decode(path) {
  'worklet';
  // Added by this project's patch to Skia. It maps the file, and copies nothing.
  const data = Skia.Data.fromFile(path);
  if (!data) {
    throw new Error('its file could not be read');
  }
  const lazy = withDisposal(data, () => Skia.Image.MakeImageFromEncoded(data));
  if (!lazy) {
    return null;
  }
  const size = sizeOf(lazy);
  // A lazy image is decoded anew for every tile, and needs its file for that.
  const image = withDisposal(lazy, () => lazy.makeNonTextureImage());
  if (!image) {
    // Damage and lack of memory both give null. This throws for the second.
    makeSurface(Skia, size).dispose();
  }
  return image;
}

/** As base64, which Skia makes and react-native-fs takes in native code. */
function encode(image, format, quality) {
  'worklet';
  const base64 = image.encodeToBase64(format, quality);
  if (!base64) {
    throw new Error('it could not be encoded');
  }
  const padding = base64.slice(-2).split('=').length - 1;
  return {base64, length: (base64.length / 4) * 3 - padding};
}

function runJob(name, id, input) {
  'worklet';
  // What a worklet captures is copied, so its state lives on the runtime.
  globalThis.pixelSources = globalThis.pixelSources ?? new Map();
  const host = {Skia, sources: globalThis.pixelSources, decode, encode};
  return JOBS[name](host, id, input);
}

function freeAll() {
  'worklet';
  globalThis.pixelSources?.forEach(source => source.dispose());
}

/** A thread apart from those that take the user's input: a worklet runtime. */
export function startThread(name) {
  const runtime = createWorkletRuntime({name, enableEventLoop: false});
  return {
    ready: Promise.resolve(),
    run: (...job) => runOnRuntimeAsync(runtime, runJob, ...job),
    // The runtime itself goes only when it is collected.
    stop: () => runOnRuntimeAsync(runtime, freeAll),
  };
}
