import {Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import {makePreview, makeThumbnail} from '../../src/canvas/output/flatten';
import {savedSize, thumbnailSize} from '../../src/canvas/output/sizes';
import {cutPiece, sizeOf} from '../../src/canvas/skia/raster';
import {rectOf} from '../../src/canvas/geometry/rect';
import {overviewOf} from '../../src/canvas/photo/tile_grid';
import {fill} from '../editor/pages';
import {flattened} from '../support/photos';
import {isRed, makeImage, pixelsOf} from '../support/pixels';

const side = fc.integer({min: 1, max: 20000});
const savedWhole = source => flattened(source, [], rectOf(sizeOf(source)));

test('a saved image is capped at 4,096 px, keeps its shape and is never enlarged', () => {
  fc.assert(
    fc.property(side, side, (w, h) => {
      const {width, height} = savedSize({w, h});
      const scale = Math.min(1, 4096 / Math.max(w, h));
      expect(Math.max(width, height)).toBe(Math.min(4096, Math.max(w, h)));
      expect(Math.abs(width - w * scale)).toBeLessThan(1);
      expect(Math.abs(height - h * scale)).toBeLessThan(1);
    }),
  );
});

test.each([
  [4000, 3000, 320, 240],
  [1170, 2532, 148, 320],
  [295, 4096, 107, 320],
  [4096, 320, 320, 107],
  [9, 9, 9, 9],
])('the thumbnail of %i×%i is %i×%i', (width, height, ...expected) => {
  const size = thumbnailSize({width, height});
  expect([size.width, size.height]).toEqual(expected);
});

test('the thumbnail of a long image shows its top', () => {
  const image = makeImage(200, 2000, 'white', canvas =>
    fill(canvas, 'red', 0, 0, 200, 600),
  );
  expect(isRed(pixelsOf(makeThumbnail(Skia, image)).at(50, 315))).toBe(true);
});

test('shrinking a long image keeps its scale true along its length', () => {
  const saved = savedWhole(
    makeImage(1080, 15000, 'white', canvas =>
      fill(canvas, 'red', 0, 14980, 1080, 20),
    ),
  );
  expect([saved.width, saved.height]).toEqual([295, 4096]);
  expect([4089, 4092, 4095].map(y => isRed(saved.at(294, y)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a very thin image is saved whole', () => {
  const saved = savedWhole(
    makeImage(9000, 4, 'white', canvas => fill(canvas, 'red', 8900, 0, 100, 4)),
  );
  expect(isRed(saved.at(4090, 0))).toBe(true);
});

test('transparency is laid on white, on screen as in the file', () => {
  const source = makeImage(400, 400, '#00000080');
  const shown = pixelsOf(cutPiece(Skia, source, overviewOf(sizeOf(source))));
  expect([shown.at(9, 9), savedWhole(source).at(9, 9)]).toEqual([
    [127, 127, 127],
    [127, 127, 127],
  ]);
});

test('the preview is the crop, with its marks', () => {
  const source = makeImage(2000, 2000, 'white', canvas =>
    fill(canvas, 'blue', 1000, 1000, 400, 1000),
  );
  const frame = {x: 1000, y: 1000, w: 800, h: 400};
  const points = [1600, 900, 1600, 1500];
  const stroke = {tool: 'pen', color: 'red', width: 20, points, clip: frame};
  const {width, height, at} = pixelsOf(
    makePreview(Skia, source, [stroke], frame),
  );
  expect([width, height]).toEqual([400, 200]);
  expect([at(100, 100), at(250, 100), at(300, 100)]).toEqual([
    [0, 0, 255],
    [255, 255, 255],
    [255, 0, 0],
  ]);
});
