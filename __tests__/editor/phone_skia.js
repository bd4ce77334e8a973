// Jest's Skia is the browser's. This makes it behave as a phone's does, as
// JsiSkDataFactory.h, JsiSkImageFactory.h and JsiSkImage.h have it, and keeps count.
import {Skia} from '@shopify/react-native-skia';
import {existsSync, readFileSync} from 'node:fs';

export const skia = {
  /** Which thread is running: the fakes of the threads set it. */
  thread: 'js',
  /** The names of the heavy calls so far, each with its thread. */
  calls: [],
  /** The images that the background made, and that are not yet disposed of. */
  live: new Set(),
};

const note = name => skia.calls.push(`${name} on ${skia.thread}`);

function around(object, method, wrapper) {
  const real = object[method];
  object[method] = function (...args) {
    return wrapper(() => real.apply(this, args), this, ...args);
  };
}

function track(image) {
  if (image && skia.thread === 'background') {
    skia.live.add(image);
  }
  return image;
}

let isInstalled = false;

export function behaveAsPhone() {
  if (isInstalled) {
    return;
  }
  isInstalled = true;
  const surface = Skia.Surface.Make(1, 1);
  const [surfaces, canvases, images] = [
    surface,
    surface.getCanvas(),
    surface.makeImageSnapshot(),
  ].map(Object.getPrototypeOf);
  const lazy = new WeakSet();

  Skia.Data.fromFile = path => {
    const bytes = existsSync(path) && new Uint8Array(readFileSync(path));
    return bytes?.length ? Skia.Data.fromBytes(bytes) : null;
  };

  around(Skia.Image, 'MakeImageFromEncoded', real => {
    note('decode');
    const image = track(real());
    return image && lazy.add(image) && image;
  });
  around(images, 'makeNonTextureImage', (_, {constructor, CanvasKit, ref}) =>
    track(new constructor(CanvasKit, ref.clone())),
  );
  around(surfaces, 'makeImageSnapshot', real => track(real()));
  around(images, 'dispose', (real, image) => [skia.live.delete(image), real()]);
  around(images, 'encodeToBytes', real => {
    note('encode');
    return real();
  });
  around(canvases, 'drawImageOptions', (real, _, image) => {
    note('draw');
    if (lazy.has(image) && skia.live.has(image)) {
      throw new Error('a lazy image was drawn, which decodes it once more');
    }
    return real();
  });
}
