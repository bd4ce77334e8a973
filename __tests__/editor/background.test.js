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
  startImport,
  storedPath,
  storedPixels,
} from './support';
import {rmSync, truncateSync, writeFileSync} from 'node:fs';
import Repository from '../../src/api/archive/Repository';
import Intake from '../../src/api/intake/Intake';
import Pixels from '../../src/api/pixels/Pixels';
import {tilesOf} from '../../src/canvas/photo/tile_grid';
import {Problem} from '../../src/utils/problem';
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

  const session = await importImage(bytes);
  drawLine(session, [0, 0, 99, 99]);
  (await Pixels.cutTile(tilesOf(session.photo, 1)[0])).dispose();
  await editAgain(await session.save());
  expect(new Set(skia.calls)).toEqual(
    new Set(['decode', 'draw', 'encode'].map(call => `${call} on background`)),
  );
  expect(steps.filter(step => step.startsWith('read'))).toEqual([]);
});

describe('closing an edit frees its pixels, and touches none that were freed', () => {
  async function closeDuring(job, nth, begin) {
    const session = startImport(largePng());
    const gate = hold(job, nth);
    const work = session.open().then(() => session.photo && begin(session));
    await gate.reached;
    const threads = background.runtimes.length;
    session.close();
    jobs.length = 0;
    gate.open();
    const result = await work;
    await settle();
    expect(skia.live.size).toBe(0);
    expect(jobs).toEqual(['free']);
    expect([session.failure, background.runtimes.length]).toEqual([
      null,
      threads,
    ]);
    expect((await Repository.usage()).images).toBe(0);
    return result;
  }
  const save = session => session.save();
  const cutTile = ({photo}) => Pixels.cutTile(tilesOf(photo, 1)[0]);

  test.each(
    [
      ['decoding', 'decode', 1],
      ['cutting the overview', 'cut', 1],
      ['cutting a tile', 'cut', 2, cutTile],
      ['drawing the preview', 'survey', 1, save],
      ['encoding', 'encode', 1, save],
    ].map(([step, ...how]) => ({step, how})),
  )('while $step', async ({how}) => {
    expect(await closeDuring(...how)).toBeNull();
  });

  test('while its file is prepared', async () => {
    const release = jest.fn();
    Intake.prepare.mockResolvedValue({file: fileOf(largePng()), release});
    const session = startImport();
    const opening = session.open();
    session.close();
    await opening;
    expect([jobs, session.photo]).toEqual([[], null]);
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

test('a thumbnail opens as a photo of its image’s size, over the part it shows', async () => {
  const file = fileOf(pngOf(makeImage(107, 320)));
  const size = {width: 1080, height: 4000};
  const source = Pixels.openThumbnail(async () => ({file}), size);
  expect(await source.ready).toMatchObject({
    ...size,
    sourceId: null,
    overview: {width: 107, area: {x: 0, y: 0, w: 1080, h: 3240}},
  });
  source.close();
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
])('orientation %i puts the first pixels at %j', async (...expected) => {
  const [orientation, corner, width] = expected;
  const bytes = pngOf(
    makeImage(60, 40, 'white', canvas => fill(canvas, 'red', 0, 0, 12, 12)),
  );
  const session = await importImage(bytes, {orientation});
  const saved = storedPixels(await session.save());
  expect([saved.width, isRed(saved.at(...corner))]).toEqual([width, true]);
});

describe('a failure to open', () => {
  const damaged = {
    message: 'This image is damaged or incomplete.',
    isRetryable: false,
  };

  test('lasts if the file is no image', async () => {
    const session = await importImage(Uint8Array.of(1, 2, 3));
    expect(session.failure).toEqual(damaged);
  });

  test.each([
    ['the thread', () => fail('decode')],
    ['the overview', () => fail('cut')],
    [
      'the import',
      () => Intake.prepare.mockRejectedValueOnce(new Problem('import-failed')),
    ],
    [
      'mapping the file',
      () => Intake.prepare.mockResolvedValueOnce({file: ''}),
    ],
  ])('passes if %s failed, and the next try works', async (_, stage) => {
    stage();
    const session = await importImage();
    expect(session.failure.isRetryable).toBe(true);
    await session.open();
    expect([session.failure, session.photo.width]).toEqual([null, 200]);
  });

  test.each(['ios', 'android'])(
    'lasts on %s if the stored file is damaged, empty or missing',
    async os => {
      device.os = os;
      const item = await (await importImage()).save();
      const path = storedPath(item.image.filePath);
      writeFileSync(path, 'not an image');
      expect((await editAgain(item)).failure).toEqual(damaged);
      truncateSync(path);
      expect((await editAgain(item)).failure).toEqual(damaged);
      rmSync(path);
      expect((await editAgain(item)).failure).toEqual({
        message: 'Image file not found',
        isRetryable: false,
      });
    },
  );
});
