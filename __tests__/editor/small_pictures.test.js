import {
  drawCover,
  drawLine,
  editAgain,
  importImage,
  pixelsAt,
  pngOf,
  previewOf,
} from './support';
import fc from 'fast-check';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import {rectOf} from '../../src/canvas/geometry/rect';
import {
  planThumbnail,
  thumbnailAreaOf,
  thumbnailPositionOf,
} from '../../src/canvas/output/thumbnail';
import {isRed, makeImage} from '../support/pixels';
import {fill} from './pages';

const importBlank = (width, height) =>
  importImage(pngOf(makeImage(width, height)));
const thumbnailOf = ({image}) => pixelsAt(image.thumbPath);
const isRedInMiddle = ({width, height, at}) => isRed(at(width / 2, height / 2));

/** The top and bottom of what a square place shows of a stored image. */
function shownOf(image) {
  const {y, w, h} = thumbnailAreaOf(image);
  const top = y + (h - w) * thumbnailPositionOf(image);
  return [top, top + w];
}

/** Whether the thumbnail has red in the part of it that a square place shows. */
function showsRed(item) {
  const {width, height, at} = thumbnailOf(item);
  const top = Math.floor((height - width) * thumbnailPositionOf(item.image));
  return Array.from({length: width}).some((_, y) =>
    isRed(at(width / 2, top + y)),
  );
}

test.each([
  [800, 600, 320, 240],
  [585, 1266, 320, 693],
  [300, 900, 300, 900],
  [400, 2000, 320, 694],
  [2000, 320, 320, 51],
  [9, 9, 9, 9],
])('the thumbnail of %i×%i is %i×%i', async (w, h, ...expected) => {
  const {width, height} = thumbnailOf(await (await importBlank(w, h)).save());
  expect([width, height]).toEqual(expected);
});

test('with no mark, the thumbnail of a long image shows the start of its crop', async () => {
  const edit = await importImage(
    pngOf(
      makeImage(200, 2000, 'white', canvas =>
        fill(canvas, 'red', 0, 500, 200, 440),
      ),
    ),
  );
  edit.frame = {x: 0, y: 500, w: 200, h: 1400};
  const {at} = thumbnailOf(await edit.save());
  expect([isRed(at(50, 1)), isRed(at(50, 430))]).toEqual([true, true]);
});

test('a list shows the middle of a mark, wherever it is on a tall image', () => {
  const share = fc.double({min: 0, max: 1, noNaN: true});
  const ratio = fc.double({min: 1.01, max: 12, noNaN: true});
  fc.assert(
    fc.property(
      fc.integer({min: 100, max: 1500}),
      ratio,
      share,
      (width, tall, along) => {
        const size = {width, height: Math.round(width * tall)};
        const y = along * (size.height - 10);
        const {area, start} = planThumbnail(rectOf(size), [
          {x: 0, y, w: 10, h: 10},
        ]);
        const overviewPath = area.h < size.height ? 'overview' : null;
        const image = {...size, thumbStart: start || null, overviewPath};
        const [top, bottom] = shownOf(image);
        expect(thumbnailAreaOf(image)).toEqual(area);
        // A row's place is a twelfth taller than the square.
        const spare = overviewPath ? width / 12 + 5 : 0;
        expect(y + 5).toBeGreaterThanOrEqual(top - spare);
        expect(y + 5).toBeLessThanOrEqual(bottom + spare);
      },
    ),
  );
});

test.each([
  ['screenshot', 433],
  ['long page', 5000],
])(
  'with no mark, a list shows the first part of a %s that is not blank',
  async (_, height) => {
    const edit = await importImage(
      pngOf(
        makeImage(200, height, 'black', canvas => {
          fill(canvas, 'white', 10, 8, 40, 8);
          fill(canvas, 'red', 0, Math.round(0.6 * height), 200, 100);
        }),
      ),
    );
    expect(showsRed(await edit.save())).toBe(true);
  },
);

test.each([433, 9000])(
  'of an image %i px tall, a list shows the newest strokes, and a cover does not move it',
  async height => {
    async function mark(edit, share) {
      drawLine(edit, [0, share * height, 200, share * height], 10);
      return edit.save();
    }
    const first = await mark(await importBlank(200, height), 0.3);
    const second = await mark(await editAgain(first), 0.9);
    expect(shownOf(second.image)[0]).toBeGreaterThan(0.5 * height);
    expect(showsRed(second)).toBe(true);

    const edit = await editAgain(second);
    drawCover(edit, [20, 20, 70, 40]);
    const {image} = await edit.save();
    expect(image.thumbStart).toBe(second.image.thumbStart);
  },
);

test.each([
  ['archive 1’s screenshot', 2532, null, null, 0],
  ['archive 1’s long image', 4096, null, null, 0],
  ['archive 3’s page, marked in its middle', 9000, 3000, 'overview', 3682.5],
  ['archive 3’s page, marked at its end', 9000, 6465, 'overview', 7830],
])(
  'the thumbnail of %s keeps its meaning',
  (_, height, thumbStart, overviewPath, top) => {
    expect(shownOf({width: 1170, height, thumbStart, overviewPath})[0]).toBe(
      top,
    );
  },
);

test('the preview is the crop, with its marks', async () => {
  const edit = await importImage(
    pngOf(
      makeImage(1000, 1000, 'white', canvas =>
        fill(canvas, 'black', 300, 300, 320, 700),
      ),
    ),
  );
  drawLine(edit, [780, 200, 780, 900], 40);
  edit.frame = {x: 300, y: 300, w: 640, h: 320};
  await edit.save();
  const {width, height, at} = previewOf(edit);
  expect([width, height]).toEqual([640, 320]);
  expect([at(160, 160), at(400, 160), isRed(at(480, 160))]).toEqual([
    [0, 0, 0],
    [255, 255, 255],
    true,
  ]);
});

test('a long page’s preview and overview show all of it, with its marks', async () => {
  const edit = await importBlank(400, 9000);
  drawLine(edit, [0, 4500, 400, 4500], 90);
  const {image} = await edit.save();
  for (const picture of [previewOf(edit), pixelsAt(image.overviewPath)]) {
    expect([picture.width, picture.height, isRedInMiddle(picture)]).toEqual([
      85,
      1920,
      true,
    ]);
  }
});

test('a small file opens as a photo of its image’s size, over the area that it shows', async () => {
  const {image} = await (await importBlank(200, 2000)).save();
  const older = {...image, overviewPath: null};
  for (const [stored, h] of [
    [image, 2000],
    [older, 600],
  ]) {
    const source = Pixels.openSmall(stored, Repository);
    expect(await source.ready).toMatchObject({
      sourceId: null,
      height: 2000,
      overview: {area: {x: 0, y: 0, w: 200, h}},
    });
    source.close();
  }
});
