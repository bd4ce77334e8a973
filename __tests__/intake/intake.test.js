/** @jest-environment node */
import {cachedFiles, device, leaveFile, RNFS} from './support';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import fc from 'fast-check';
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import Intake from '../../src/api/intake/Intake';
import {Problem} from '../../src/utils/problem';
import {heif, jpeg, png} from './headers';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const SAMPLES = '../shared/samples';
const P3 = 'ICC_PROFILE\0 Display P3';

// The system's answer is a file that says what it was asked for.
beforeEach(() => {
  ImageResizer.createResizedImage
    .mockReset()
    .mockImplementation(async (uri, width, height, format) => ({
      uri: leaveFile(
        'out',
        `${format} ${width}x${height}`,
        RNFS.CachesDirectoryPath,
      ),
    }));
});

/** 'as is', or the format and bounds that the system was asked for. */
async function routeOf(bytes) {
  const read = await Intake.read({
    uri: leaveFile('any name.jpg', bytes, device.temporary),
  });
  return bytes.equals(read) ? 'as is' : Buffer.from(read).toString();
}

test.each([
  ['a screenshot', png(1170, 2532), 'as is'],
  ['a photo', jpeg(4000, 3000), 'as is'],
  ['an sRGB photo', jpeg(40, 30, 'ICC_PROFILE\0 sRGB IEC61966-2.1'), 'as is'],
  ['exactly 50 MP', jpeg(10000, 5000), 'as is'],
  ['a late header', jpeg(40, 30, ...Array(5).fill('x'.repeat(65000))), 'as is'],
  ['a P3 screenshot', png(1170, 2532, 'iCCP'), 'PNG 2532x2532'],
  ['a P3 photo', jpeg(4032, 3024, P3), 'JPEG 4032x4032'],
  ['HEIC', heif('heic', 4032, 3024), 'JPEG 4032x4032'],
  ['AVIF', heif('avif', 600, 400), 'JPEG 600x600'],
  [
    'transparent HEIC',
    heif('heic', 60, 40, 'urn:mpeg:hevc:2015:auxid:1'),
    'PNG 60x60',
  ],
  [
    'transparent AVIF',
    heif('avif', 60, 40, 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'),
    'PNG 60x60',
  ],
  ['108 MP', jpeg(9000, 12000), 'JPEG 6000x6000'],
  ['exactly 250 MP', png(25000, 10000), 'PNG 6250x6250'],
])('%s is read', async (_, bytes, route) => {
  expect(await routeOf(bytes)).toBe(route);
  expect(cachedFiles()).toEqual([]);
});

test('an image is halved until it has 50 MP or fewer, and no further', () => {
  const side = fc.integer({min: 5000, max: 15800});
  return fc.assert(
    fc.asyncProperty(side, side, async (width, height) => {
      const route = await routeOf(jpeg(width, height, P3));
      const scale = Number(route.split('x')[1]) / Math.max(width, height);
      const pixels = width * height * scale ** 2;
      expect([1, 2, 4]).toContain(Math.round(1 / scale));
      expect(pixels).toBeLessThanOrEqual(50e6);
      expect(scale === 1 || pixels > 12.4e6).toBe(true);
    }),
  );
});

test.each([
  ['', 'unreadable', 'This file is empty.'],
  ['<!DOCTYPE html><p>404', 'unreadable', 'a web page'],
  ['%PDF-1.7', 'unreadable', 'not a JPEG, PNG'],
  [jpeg(40, 30).subarray(0, 6), 'unreadable', 'damaged or incomplete'],
  [png(0, 30), 'unreadable', 'damaged or incomplete'],
  [png(25001, 10000), 'too-large', '251 megapixels. The limit is 250'],
])('bad file %# is refused before decoding', async (bytes, kind, words) => {
  device.os = 'android';
  await expect(routeOf(Buffer.from(bytes))).rejects.toMatchObject({
    kind,
    message: expect.stringContaining(words),
  });
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
});

test('a file over 200 MB is refused by its size', async () => {
  const uri = leaveFile('big', png(10, 10));
  fs.truncateSync(new URL(uri), 200e6 + 1);
  await expect(Intake.read({uri})).rejects.toThrow('201 MB. The limit is 200');
});

test('a copy that the picker failed to make is reported', async () => {
  const uri = `file://${RNFS.TemporaryDirectoryPath}gone.jpg`;
  await expect(Intake.read({uri})).rejects.toThrow('could not be read');
});

test('a format that the system lacks is named', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(
    new Error('Unable to load'),
  );
  await expect(routeOf(heif('avif', 600, 400))).rejects.toThrow(
    'This phone cannot decode this AVIF image',
  );
});

test('a corrupted header is read or explained, never a crash', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(png(40, 30), jpeg(40, 30, P3), heif('heic', 40, 30)),
      fc.nat(),
      fc.nat(255),
      async (intact, at, value) => {
        const bytes = Buffer.from(intact);
        bytes[at % bytes.length] = value;
        const outcome = await routeOf(bytes).catch(error => error);
        expect(typeof outcome === 'string' || outcome instanceof Problem).toBe(
          true,
        );
      },
    ),
  ));

(fs.existsSync(SAMPLES) ? test : test.skip)(
  'of the samples, only three need the system and three are refused',
  async () => {
    const unusual = {};
    for (const name of fs.readdirSync(SAMPLES, {recursive: true})) {
      if (/\.(png|jpg|gif|webp|heic)$/i.test(name)) {
        const bytes = fs.readFileSync(`${SAMPLES}/${name}`);
        const route = await routeOf(bytes).catch(({message}) => message);
        Object.assign(unusual, route !== 'as is' && {[name]: route});
      }
    }
    expect(unusual).toEqual({
      'formats/display-p3.png': 'PNG 600x600',
      'formats/photo.heic': 'JPEG 600x600',
      'large/108mp-12000x9000.jpg': 'JPEG 6000x6000',
      'unreadable/empty.png': 'This file is empty.',
      'unreadable/header-only.jpg': 'This image is damaged or incomplete.',
      'unreadable/web-page.jpg': 'This file is a web page, not an image.',
    });
  },
);
