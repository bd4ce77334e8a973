import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();

/**
 * A PNG file of one colour, with `blocks` of [x, y, width, height, colour] on
 * it, in the shape that a file chooser takes.
 */
export function makeImage({
  width = 800,
  height = 600,
  color = '#FFFFFF',
  blocks = [],
  name = 'image.png',
} = {}) {
  const surface = CanvasKit.MakeSurface(width, height);
  const canvas = surface.getCanvas();
  const paint = new CanvasKit.Paint();
  canvas.clear(CanvasKit.parseColorString(color));
  for (const [x, y, w, h, fill] of blocks) {
    paint.setColor(CanvasKit.parseColorString(fill));
    canvas.drawRect(CanvasKit.XYWHRect(x, y, w, h), paint);
  }
  const image = surface.makeImageSnapshot();
  const buffer = Buffer.from(image.encodeToBytes());
  image.delete();
  surface.dispose();
  return {name, mimeType: 'image/png', buffer};
}

/** An image file's size, and its [r, g, b] at any pixel. */
export function readPixels(bytes) {
  const image = CanvasKit.MakeImageFromEncoded(bytes);
  const [width, height] = [image.width(), image.height()];
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Unpremul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  });
  image.delete();
  const at = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 3)];
  };
  return {
    width,
    height,
    at,
    row: y => Array.from({length: width}, (_, x) => at(x, y)),
    column: x => Array.from({length: height}, (_, y) => at(x, y)),
  };
}

export const isRed = ([r, g, b]) => r > 200 && g < 150 && b < 150;

export const isDark = pixel => Math.max(...pixel) < 110;

export const isNear = (pixel, hex, tolerance = 8) =>
  pixel.every(
    (value, channel) =>
      Math.abs(value - parseInt(hex.substr(1 + 2 * channel, 2), 16)) <=
      tolerance,
  );

/** The {start, length, middle} of each stretch of pixels that pass `test`. */
export function runsOf(pixels, test) {
  const marks = pixels.map(pixel => (test(pixel) ? '#' : ' ')).join('');
  return [...marks.matchAll(/#+/g)].map(({index, 0: {length}}) => ({
    start: index,
    length,
    middle: index + length / 2,
  }));
}
