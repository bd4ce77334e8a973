import {
  drawLine,
  editAgain,
  importImage,
  pixelsAt,
  pngOf,
  previewOf,
} from './support';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import {thumbnailFrame} from '../../src/canvas/output/sizes';
import {isRed, makeImage} from '../support/pixels';
import {fill} from './pages';

const importBlank = (width, height) =>
  importImage(pngOf(makeImage(width, height)));
const thumbnailOf = ({image}) => pixelsAt(image.thumbPath);
const isRedInMiddle = ({width, height, at}) => isRed(at(width / 2, height / 2));

test.each([
  [800, 600, 320, 240],
  [585, 1266, 148, 320],
  [300, 900, 107, 320],
  [295, 2000, 148, 320],
  [2000, 320, 320, 148],
  [9, 9, 9, 9],
])(
  'the thumbnail of %i×%i is %i×%i, as its row expects',
  async (w, h, ...expected) => {
    const item = await (await importBlank(w, h)).save();
    const {width, height} = thumbnailOf(item);
    expect([width, height]).toEqual(expected);
    const shape = thumbnailFrame(item.image);
    expect(shape.w / shape.h).toBeCloseTo(width / height, 1);
  },
);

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
  expect([isRed(at(50, 1)), isRed(at(50, 318))]).toEqual([true, true]);
});

test.each([
  ['page', [200, 9000], [100, 8000], [100, 5000]],
  ['panorama', [5000, 200], [4000, 100], [2500, 100]],
])(
  'a %s’s thumbnail shows the mark nearest its start',
  async (_, size, ...dots) => {
    const edit = await importBlank(...size);
    drawLine(edit, [...dots[0], ...dots[0]], 2);
    drawLine(edit, [...dots[1], ...dots[1]], 60);
    const {width, height, at} = thumbnailOf(await edit.save());
    expect(isRed(at(width / 2 + 10, height / 2 + 10))).toBe(true);
  },
);

test('after Edit again the thumbnail shows the first mark, be it old or new', async () => {
  async function mark(edit, y, width) {
    drawLine(edit, [0, y, 200, y], width);
    return edit.save();
  }
  const first = await mark(await importBlank(200, 9000), 3000, 30);
  const below = await mark(await editAgain(first), 8000, 30);
  expect(below.image.thumbStart).toBe(first.image.thumbStart);
  const above = await mark(await editAgain(below), 1000, 30);
  expect(above.image.thumbStart).toBe(first.image.thumbStart - 2000);
  expect(isRedInMiddle(thumbnailOf(above))).toBe(true);
});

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
  expect([width, height]).toEqual([320, 160]);
  expect([at(80, 80), at(200, 80), isRed(at(240, 80))]).toEqual([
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
      68,
      1536,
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
