import {
  drawLine,
  editAgain,
  fail,
  fileOf,
  hold,
  importImage,
  jobs,
  pngOf,
  settle,
  storedPath,
  storedPixels,
} from './support';
import {rmSync, truncateSync, writeFileSync} from 'node:fs';
import Pixels from '../../src/api/pixels/Pixels';
import {rectOf} from '../../src/canvas/geometry/rect';
import {tilesOf} from '../../src/canvas/photo/tile_grid';
import {device} from '../support/phone';
import {isRed, makeImage} from '../support/pixels';
import {fill} from './pages';
import {skia} from './phone_skia';
import {background} from './thread_fakes';

const largePng = () => pngOf(makeImage(1200, 1000));

// The fake thread rebuilds each job from its source, as a phone does, and
// throws on any function that it reaches and that is not a worklet.
test('decoding, cutting, flattening and encoding happen only in the background', async () => {
  await importImage();
  const bytes = largePng();
  const steps = [];
  device.beforeStep = step => steps.push(step);
  skia.calls.length = 0;

  const edit = await importImage(bytes);
  drawLine(edit, [0, 0, 99, 99]);
  (await Pixels.cutTile(tilesOf(edit.photo, 1)[0])).dispose();
  await editAgain(await edit.save());
  expect(new Set(skia.calls)).toEqual(
    new Set(['decode', 'draw', 'encode'].map(call => `${call} on background`)),
  );
  // Only the stored file's header is read in JavaScript.
  expect(steps.filter(step => step.startsWith('read'))).toEqual(['read range']);
});

describe('closing an image frees its pixels, and starts no more work on it', () => {
  const cutTile = (_, photo) => Pixels.cutTile(tilesOf(photo, 1)[0]);
  const encode = (source, photo) =>
    source
      .encode({marks: [], frame: rectOf(photo), quality: 80})
      .image.catch(({kind}) => kind);

  test.each([
    {step: 'decoding', job: ['decode', 1]},
    {step: 'cutting the overview', job: ['cut', 1]},
    {step: 'cutting a tile', job: ['cut', 2], begin: cutTile},
    {step: 'previewing', job: ['preview', 1], begin: encode, end: 'cancelled'},
    {step: 'encoding', job: ['encode', 1], begin: encode, end: 'cancelled'},
  ])('while $step', async ({job, begin, end = null}) => {
    const gate = hold(...job);
    const file = fileOf(largePng());
    const source = Pixels.open(async () => ({file}));
    const work = source.ready.then(photo => photo && begin(source, photo));
    await gate.reached;
    const threads = background.runtimes.length;
    source.close();
    jobs.length = 0;
    gate.open();
    expect(await work).toBe(end);
    await settle();
    expect(skia.live.size).toBe(0);
    expect(new Set(jobs)).toEqual(new Set(['free']));
    expect(background.runtimes).toHaveLength(threads);
  });

  test('while its file is prepared', async () => {
    const release = jest.fn();
    const source = Pixels.open(async () => ({
      file: fileOf(largePng()),
      release,
    }));
    source.close();
    expect([await source.ready, jobs]).toEqual([null, []]);
    expect(release).toHaveBeenCalledTimes(1);
  });
});

test('an image that waits behind another is never decoded once it is closed', async () => {
  const file = fileOf(largePng());
  const gate = hold('decode');
  const sources = [1, 2, 3].map(() => Pixels.open(async () => ({file})));
  await gate.reached;
  sources[1].close();
  gate.open();
  const photos = await Promise.all(sources.map(({ready}) => ready));
  expect(photos.map(photo => photo?.width)).toEqual([1200, undefined, 1200]);
  expect(jobs.filter(job => job === 'decode')).toHaveLength(2);
  sources.forEach(source => source.close());
});

test.each([
  [1, [5, 5], 60],
  [2, [55, 5], 60],
  [3, [55, 35], 60],
  [4, [5, 35], 60],
  [5, [5, 5], 40],
  [6, [35, 5], 40],
  [7, [35, 55], 40],
  [8, [5, 55], 40],
])(
  'orientation %i puts the first pixels at %j, also when decoded again',
  async (...expected) => {
    const [orientation, corner, width] = expected;
    const bytes = pngOf(
      makeImage(60, 40, 'white', canvas => fill(canvas, 'red', 0, 0, 12, 12)),
    );
    const edit = await importImage(bytes, {orientation});
    const first = storedPixels(await edit.save());
    edit.encoding.stop();
    fail('preview');
    await expect(edit.save()).rejects.toThrow('not enough memory');
    for (const saved of [first, storedPixels(await edit.save())]) {
      expect([saved.width, isRed(saved.at(...corner))]).toEqual([width, true]);
    }
  },
);

describe('a failure to open', () => {
  const damaged = {
    message: 'This image is damaged or incomplete.',
    isRetryable: false,
  };

  test('lasts if the file is no image', async () => {
    const edit = await importImage(Uint8Array.of(1, 2, 3));
    expect(edit.failure).toMatchObject(damaged);
  });

  test('lasts if its header is sound and its pixels are not', async () => {
    const bytes = Buffer.from(largePng());
    bytes.fill(0, bytes.indexOf('IDAT'));
    expect((await importImage(bytes)).failure).toMatchObject(damaged);
  });

  test('passes, and says so, if there is no memory for its pixels', async () => {
    const bytes = largePng();
    skia.mostPixels = 1e6;
    expect((await importImage(bytes)).failure).toMatchObject({
      message: expect.stringContaining('not enough memory'),
      isRetryable: true,
    });
  });

  test.each([
    ['the thread', () => fail('decode')],
    ['the overview', () => fail('cut')],
    ['mapping the file', () => ({file: ''})],
  ])('passes if %s failed, and the next try works', async (_, stage) => {
    const {failure} = await importImage(undefined, stage());
    expect(failure.isRetryable).toBe(true);
    expect((await importImage()).photo.width).toBe(200);
  });

  test.each(['ios', 'android'])(
    'lasts on %s if the stored file is damaged, empty or missing',
    async os => {
      device.os = os;
      const item = await (await importImage()).save();
      const path = storedPath(item.image.filePath);
      const expectFailure = async kind =>
        expect((await editAgain(item)).failure).toMatchObject({
          kind,
          isRetryable: false,
        });
      writeFileSync(path, 'not an image');
      await expectFailure('file-damaged');
      truncateSync(path);
      await expectFailure('file-damaged');
      rmSync(path);
      await expectFailure('file-missing');
    },
  );
});
