import {Skia} from '@shopify/react-native-skia';

/** An image of one colour, with `paint(canvas)` done over it. */
export function makeImage(width, height, color = 'white', paint = () => {}) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color(color));
  paint(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Reads an image's pixels, and disposes of it. */
export function pixelsOf(image) {
  const [width, height] = [image.width(), image.height()];
  const data = image.readPixels();
  image.dispose();
  const at = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return Array.from(data.subarray(start, start + 3));
  };
  return {width, height, data, at};
}

export const decode = bytes =>
  pixelsOf(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)));

/** How many channel values differ by more than `tolerance`. */
export function countDifferences({data: a}, {data: b}, tolerance) {
  let count = 0;
  for (let index = 0; index < a.length; index++) {
    count += Math.abs(a[index] - b[index]) > tolerance ? 1 : 0;
  }
  return count;
}

export const isRed = ([r, g, b]) => r > 200 && g < 150 && b < 150;
