import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {createCipheriv} from 'node:crypto';
import {makeImage} from '../support/pixels';

const LINE_PX = 30;
const LINE_PITCH_PX = 46;

export function fill(canvas, color, x, y, width, height) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect({x, y, width, height}, paint);
  paint.dispose();
}

/** Whether a cut above row `y` of a `textPage` goes through a line. */
export const isInLine = y =>
  y % LINE_PITCH_PX > 0 && y % LINE_PITCH_PX < LINE_PX;

/** Lines of slanted "letters", beside a border that runs the page's length. */
export const textPage = (width, height, ground = 'white', ink = 'black') =>
  makeImage(width, height, ground, canvas => {
    fill(canvas, ink, 0, 0, 4, height);
    for (let y = 0; y < height; y++) {
      if (y % LINE_PITCH_PX < LINE_PX) {
        fill(canvas, ink, 20 + ((y * 7) % 40), y, 30, 1);
      }
    }
  });

/** No row is like the one above it. */
export const photoPage = (width, height) =>
  makeImage(width, height, 'gray', canvas => {
    for (let y = 0; y < height; y += 2) {
      fill(canvas, '#304050', 0, y, width, 1);
    }
  });

/** Seeded noise, which no encoder can shrink. */
export function noisePage(width, height) {
  const key = Buffer.alloc(16);
  const pixels = new Uint8Array(
    createCipheriv('aes-128-ctr', key, key).update(
      Buffer.alloc(width * height * 4),
    ),
  );
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    pixels[alpha] = 255;
  }
  return Skia.Image.MakeImage(
    {
      width,
      height,
      alphaType: AlphaType.Opaque,
      colorType: ColorType.RGBA_8888,
    },
    Skia.Data.fromBytes(pixels),
    width * 4,
  );
}
