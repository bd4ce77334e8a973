/** @jest-environment node */
import {device, filesIn} from './support';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import fc from 'fast-check';
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import RNFS from 'react-native-fs';
import Intake from '../../src/api/intake/Intake';
import {Problem} from '../../src/utils/problem';
import {
  bmp,
  chunk,
  exif,
  gif,
  heif,
  join,
  jpeg,
  png,
  segment,
  webp,
} from './files';

const SHARED = '../shared';
const CUT_SHORT = 'This image is incomplete';
const profile = name => ({early: segment('\xe2', `ICC_PROFILE\0 ${name}`)});
const P3 = profile('Display P3');
const THUMBNAIL = segment('\xe1', join('Exif\0\0', jpeg(16, 12)));
const VIDEO = join('\0\0\0\x18ftypmp42', '\xff\xda\x01\xff\x8c'.repeat(50));

// The system's answer is a file that says what it was asked for.
beforeEach(() => {
  device.os = 'android';
  ImageResizer.createResizedImage
    .mockReset()
    .mockImplementation(async (uri, width, height, format) => {
      fs.accessSync(new URL(uri));
      fs.writeFileSync(`${device.caches}/out`, `${format} ${width}x${height}`);
      return {uri: `file://${encodeURI(device.caches)}/out`};
    });
});

afterEach(() => jest.restoreAllMocks());

function originalOf(bytes) {
  const file = `${device.documents}/any name.jpg`;
  fs.writeFileSync(file, bytes);
  return {file};
}

/** 'as is', the turn that is left to make, or what the system was asked for. */
async function routeOf(bytes) {
  const original = originalOf(bytes);
  const {file, orientation, release} = await Intake.prepare(original);
  const made = file === original.file ? 'as is' : fs.readFileSync(file, 'utf8');
  await release();
  expect(fs.existsSync(original.file)).toBe(true);
  return orientation === 1 ? made : `${made}, turned ${orientation}`;
}

const outcomeOf = bytes => routeOf(bytes).catch(({message}) => message);

test.each([
  ['a screenshot', png(1170, 2532), 'as is'],
  ['a photo', jpeg(4000, 3000, {early: THUMBNAIL}), 'as is'],
  ['an sRGB photo', jpeg(40, 30, profile('sRGB IEC61966-2.1')), 'as is'],
  ['exactly 50 MP', jpeg(10000, 5000), 'as is'],
  [
    'a late header',
    jpeg(40, 30, {
      early: join(...Array(9).fill(segment('\xe1', 'x'.repeat(65000)))),
    }),
    'as is',
  ],
  [
    'a photo with no end marker before its video',
    join(jpeg(40, 30, {end: ''}), VIDEO),
    'as is',
  ],
  ['a turned PNG', png(40, 30, {early: exif(6)}), 'as is, turned 6'],
  [
    'a PNG with late EXIF',
    png(40, 30, {late: exif(3, 'II')}),
    'as is, turned 3',
  ],
  ['a PNG with no such turn', png(40, 30, {early: exif(9)}), 'as is'],
  [
    'a P3 screenshot',
    png(1170, 2532, {early: chunk('iCCP', 'P3')}),
    'PNG 2532x2532',
  ],
  [
    'a PNG that the system turns',
    png(40, 30, {early: join(chunk('cICP'), exif(6))}),
    'PNG 40x40',
  ],
  ['a P3 photo', jpeg(4032, 3024, P3), 'JPEG 4032x4032'],
  ['a P3 WEBP', webp(60, 40, 'Display P3'), 'PNG 60x60'],
  ['BMP', bmp(61, 40), 'PNG 61x61'],
  ['BMP from the top down', bmp(30, -40), 'PNG 40x40'],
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
])('%s is prepared', async (_, bytes, route) => {
  expect(await routeOf(bytes)).toBe(route);
  expect(filesIn(device.caches)).toEqual([]);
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

const WHOLE = {
  JPEG: jpeg(40, 30, {early: THUMBNAIL, scanBytes: 200000}),
  'progressive JPEG': jpeg(40, 30, {scans: 4, scanBytes: 50000}),
  'JPEG for the system': jpeg(12000, 9000, P3),
  PNG: png(40, 30, {chunks: 20}),
  WEBP: webp(40, 30),
  GIF: gif(40, 30),
  BMP: bmp(41, 30),
  HEIC: heif('heic', 40, 30),
};

describe.each(Object.entries(WHOLE))('a %s', (_, whole) => {
  test('is refused wherever it is cut short', async () => {
    const anywhere = fc.integer({min: 18, max: whole.length - 1});
    await fc.assert(
      fc.asyncProperty(anywhere, async length => {
        expect(await outcomeOf(whole.subarray(0, length))).toContain(CUT_SHORT);
      }),
      {examples: [[whole.length - 1], [Math.floor(whole.length / 2)]]},
    );
    expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
  });

  test('opens with any data after it', async () => {
    const route = await routeOf(whole);
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({size: 'large'}), async trailer => {
        expect(await routeOf(join(whole, trailer))).toBe(route);
      }),
      {numRuns: 20, examples: [[VIDEO], [Buffer.alloc(200000)]]},
    );
  });

  test('is read or explained when a header is corrupt', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(150), fc.nat(255), async (at, value) => {
        const bytes = Buffer.from(whole);
        bytes[at] = value;
        await routeOf(bytes).catch(error =>
          expect(error).toBeInstanceOf(Problem),
        );
      }),
    ));
});

test.each(['JPEG', 'PNG', 'GIF'])(
  'a %s whose download left zeros for its second half is refused',
  async name => {
    const bytes = Buffer.from(WHOLE[name]);
    bytes.fill(0, Math.floor(bytes.length / 2));
    expect(await outcomeOf(bytes)).toContain(CUT_SHORT);
  },
);

test.each([
  ['', 'unreadable', 'This file is empty.'],
  ['<!DOCTYPE html><p>404', 'unreadable', 'a web page'],
  ['%PDF-1.7', 'unreadable', 'not a JPEG, PNG'],
  ['BMW, a maker of cars', 'unreadable', 'not a JPEG, PNG'],
  [VIDEO, 'unreadable', 'not a JPEG, PNG'],
  [png(0, 30), 'unreadable', 'damaged'],
  [png(25001, 10000), 'too-large', '251 megapixels. The limit is 250'],
])('bad file %# is refused before decoding', async (bytes, kind, words) => {
  await expect(routeOf(bytes)).rejects.toMatchObject({
    kind,
    message: expect.stringContaining(words),
  });
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
});

test.each([
  ['a JPEG', () => jpeg(4000, 3000, {scanBytes: 20e6})],
  ['a motion photo', () => join(jpeg(4000, 3000, {scanBytes: 20e6}), VIDEO)],
  ['a PNG', () => png(4000, 3000, {chunks: 2500})],
  ['a file that is no image', () => Buffer.alloc(20e6, 'text')],
])('of %s of 20 MB, only the ends are read', async (_, make) => {
  const read = jest.spyOn(RNFS, 'read');
  const readFile = jest.spyOn(RNFS, 'readFile');
  await outcomeOf(make());
  const total = read.mock.calls.reduce((sum, [, length]) => sum + length, 0);
  expect(total).toBeGreaterThan(0);
  expect(total).toBeLessThan(200e3);
  expect(readFile).not.toHaveBeenCalled();
});

test('a file of 200 MB opens on Android, and a larger one is refused', async () => {
  const original = originalOf(png(10, 10));
  fs.truncateSync(original.file, 200e6);
  await expect(Intake.prepare(original)).resolves.toMatchObject(original);
  fs.truncateSync(original.file, 200e6 + 1);
  await expect(Intake.prepare(original)).rejects.toThrow(
    '201 MB. The limit is 200',
  );
});

test('a read that fails does not blame the image', async () => {
  device.beforeStep = () => Promise.reject(new Error('EIO'));
  await expect(routeOf(png(10, 10))).rejects.toMatchObject({
    kind: 'import-failed',
  });
});

test.each(['HEIC', 'AVIF'])('a system that lacks %s says so', async name => {
  ImageResizer.createResizedImage.mockRejectedValue(
    new Error('Unable to load'),
  );
  await expect(routeOf(heif(name.toLowerCase(), 600, 400))).rejects.toThrow(
    `This phone cannot decode this ${name} image`,
  );
});

(fs.existsSync(SHARED) ? test : test.skip)(
  'real files take the routes that they should',
  async () => {
    const unusual = {};
    for (const name of fs.readdirSync(SHARED, {recursive: true})) {
      if (/^(samples|cases)\/.*\.(png|jpg|gif|webp|heic|bmp)$/i.test(name)) {
        const route = await outcomeOf(fs.readFileSync(`${SHARED}/${name}`));
        Object.assign(
          unusual,
          route !== 'as is' && {[name.split('/').pop()]: route},
        );
      }
    }
    expect(unusual).toEqual({
      'display-p3.png': 'PNG 600x600',
      'p3-cicp.png': 'PNG 400x400',
      'hdr-pq.png': 'PNG 400x400',
      'photo.heic': 'JPEG 600x600',
      'plain.bmp': 'PNG 600x600',
      'turned.png': 'as is, turned 6',
      '108mp-12000x9000.jpg': 'JPEG 6000x6000',
      'cut-short.jpg': expect.stringContaining(CUT_SHORT),
      'cut-short.png': expect.stringContaining(CUT_SHORT),
      'header-only.jpg': expect.stringContaining(CUT_SHORT),
      'empty.png': 'This file is empty.',
      'web-page.jpg': 'This file is a web page, not an image.',
    });
  },
);
