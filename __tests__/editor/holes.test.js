// A download that was never finished can have its full size, and zeros inside.
import {fileOf, importFile, storedPixels} from './support';
import {AlphaType, Skia} from '@shopify/react-native-skia';
import {Buffer} from 'node:buffer';
import {crc32, deflateSync} from 'node:zlib';
import {prepare} from '../../src/api/intake/prepare';
import {JOBS, PIXEL_FORMAT} from '../../src/api/pixels/jobs';
import {be32, join} from '../intake/files';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));

const SIDE = 200;
// PNG's colour types, each with its bytes for a pixel.
const KINDS = {grey: [0, 1], RGB: [2, 3], RGBA: [6, 4]};

const chunk = (type, data) =>
  join(be32(data.length), type, data, be32(crc32(join(type, data))));

/** Noise, which is clear from `clearFrom` down, in one chunk of pixels. */
function pngOf([colourType, pixelBytes], clearFrom = SIDE) {
  const rows = Array.from({length: SIDE}, (_, y) =>
    Buffer.alloc(1 + SIDE * pixelBytes).map((zero, at) =>
      at > 0 && y < clearFrom ? 128 + (crc32(`${y} ${at}`) % 128) : 0,
    ),
  );
  return join(
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', join(be32(SIDE), be32(SIDE), [8, colourType, 0, 0, 0])),
    chunk('IDAT', deflateSync(join(...rows))),
    chunk('IEND', ''),
  );
}

const open = bytes => importFile(() => prepare({file: fileOf(bytes)}));

test.each(Object.keys(KINDS))(
  'a PNG in %s with a hole is refused',
  async kind => {
    const bytes = pngOf(KINDS[kind]);
    expect((await open(bytes)).failure).toBeUndefined();
    bytes.fill(0, Math.round(bytes.length / 4), Math.round(bytes.length / 2));
    expect((await open(bytes)).failure).toMatchObject({
      message: 'This image is damaged or incomplete.',
      isRetryable: false,
    });
  },
);

test('one that is meant to end clear is saved on white', async () => {
  const {at, data} = storedPixels(
    await (await open(pngOf(KINDS.RGBA, 50))).save(),
  );
  expect(at(100, 150)).toEqual([255, 255, 255]);
  expect(data.some((value, index) => index % 4 === 3 && value < 255)).toBe(
    false,
  );
});

// As a file whose rows run from the bottom, in passes, or turned, would leave it.
test.each([
  ['no row', () => false],
  ['the top rows', (x, y) => y < 9],
  ['every second row', (x, y) => y % 2 === 0],
  ['the first columns', x => x < 9],
])('an opaque image that lacks %s is kept only if whole', (_, isLost) => {
  const pixels = new Uint32Array(SIDE * SIDE).map((zero, at) =>
    isLost(at % SIDE, Math.floor(at / SIDE)) ? 0 : 0xff000000,
  );
  const image = Skia.Image.MakeImage(
    {...PIXEL_FORMAT, alphaType: AlphaType.Opaque, width: SIDE, height: SIDE},
    Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    4 * SIDE,
  );
  const host = {Skia, sources: new Map(), decode: () => image};
  expect(Boolean(JOBS.decode(host, 1, {}))).toBe(!pixels.includes(0));
});
