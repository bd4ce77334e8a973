// Jest's Skia is the browser's. This makes it behave as a phone's does, as
// JsiSkDataFactory.h, JsiSkImageFactory.h and JsiSkImage.h have it, and keeps count.
import {Skia} from '@shopify/react-native-skia';
import {existsSync, readFileSync} from 'node:fs';

export const skia = {
  /** Which thread is running: the fakes of the threads set it. */
  thread: 'js',
  /** The names of the heavy calls so far, each with its thread. */
  calls: [],
  /** The background's images and surfaces that are not yet disposed of. */
  live: new Set(),
  /** The most pixels that one image or surface can be given memory for. */
  mostPixels: Infinity,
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

/** What a phone makes of a PNG with a sound header, whose pixels do not decode. */
function headerOnly(bytes) {
  return bytes.toString('latin1', 12, 16) === 'IHDR'
    ? {
        width: () => bytes.readUInt32BE(16),
        height: () => bytes.readUInt32BE(20),
        makeNonTextureImage: () => null,
        dispose() {},
      }
    : null;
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

  // Only the header is read here. Bad pixels, or no memory for them, show later.
  around(Skia.Image, 'MakeImageFromEncoded', (real, _, data) => {
    note('decode');
    const image = track(real());
    return image ? lazy.add(image) && image : headerOnly(Buffer.from(data.ref));
  });
  around(images, 'makeNonTextureImage', (_, {constructor, CanvasKit, ref}) =>
    ref.width() * ref.height() > skia.mostPixels
      ? null
      : track(new constructor(CanvasKit, ref.clone())),
  );
  around(Skia.Surface, 'Make', (real, _, width, height) =>
    width * height > skia.mostPixels ? null : track(real()),
  );
  around(surfaces, 'dispose', (real, made) => [skia.live.delete(made), real()]);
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
