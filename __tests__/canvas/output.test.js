import {Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import {encode} from '../../src/canvas/encode';
import {flatten} from '../../src/canvas/flatten';
import {savedSize, thumbnailSize} from '../../src/canvas/output_size';
import {makePhoto, releasePhoto} from '../../src/canvas/photo';
import {rectOf} from '../../src/canvas/rect';
import {decode, isRed, makeImage, pixelsOf} from '../support/pixels';
import {toUi} from '../support/ui_runtime';
import {line, openCanvas} from './replay';

const side = fc.integer({min: 1, max: 20000});

function fill(canvas, color, x, y, width, height) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect({x, y, width, height}, paint);
}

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

test('shrinking a long image keeps its scale true along its length', () => {
  const source = makeImage(1080, 15000, 'white', canvas =>
    fill(canvas, 'red', 0, 14980, 1080, 20),
  );
  const photo = makePhoto(source);
  const saved = pixelsOf(flatten(photo, [], rectOf(photo)));
  releasePhoto(photo);
  expect([saved.width, saved.height]).toEqual([295, 4096]);
  expect([4089, 4092, 4095].map(y => isRed(saved.at(294, y)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a very thin image is saved whole', () => {
  const photo = makePhoto(
    makeImage(9000, 4, 'white', canvas => fill(canvas, 'red', 8900, 0, 100, 4)),
  );
  const saved = pixelsOf(flatten(photo, [], rectOf(photo)));
  expect(isRed(saved.at(4090, 0))).toBe(true);
});

test('transparency is laid on white, on screen as in the file', () => {
  const canvas = openCanvas({source: makeImage(400, 400, '#00000080')});
  const saved = pixelsOf(flatten(canvas.photo, [], canvas.markup.frame));
  expect([canvas.look().at(9, 9), saved.at(9, 9)]).toEqual([
    [127, 127, 127],
    [127, 127, 127],
  ]);
});

test('at quality 100 the image is lossless and its thumbnail is not, and shows the top', () => {
  const image = makeImage(200, 2000, 'white', canvas =>
    fill(canvas, 'red', 0, 0, 200, 600),
  );
  const {bytes, thumbBytes} = toUi(encode)(Skia, image, 100);
  const chunkOf = file =>
    Buffer.from(file)
      .toString('latin1')
      .match(/VP8[ L]/)[0];
  expect([chunkOf(bytes), chunkOf(thumbBytes)]).toEqual(['VP8L', 'VP8 ']);
  expect(isRed(decode(thumbBytes).at(50, 315))).toBe(true);
});

describe('a 48 MP image', () => {
  const screen = {width: 390, height: 690};
  let canvas;

  beforeAll(() => {
    const source = makeImage(8000, 6000, 'white', target => {
      for (let x = 3900; x < 4100; x += 2) {
        fill(target, 'black', x, 2000, 1, 600);
      }
    });
    canvas = openCanvas({source, screen, density: 3});
  });
  afterAll(() => releasePhoto(canvas.photo));

  test('takes ink as thick as a screenshot does, and shows it in the saved file', () => {
    const inkOf = each => {
      each.swipe(line([150, 300], [150, 400]));
      const {strokes, frame} = each.markup;
      const saved = pixelsOf(flatten(each.photo, strokes, frame));
      const across = ({width, height, at}) =>
        Array.from({length: width}, (_, x) => at(x, height / 2)).filter(isRed)
          .length;
      return [across(each.look()), across(saved)];
    };
    expect(
      inkOf(openCanvas({width: 1170, height: 2532, screen, density: 3})),
    ).toEqual([12, 14]);
    expect(inkOf(canvas)).toEqual([12, 42]);
  });

  test('shows single pixels at rest, from images of at most 4,096 px', () => {
    canvas.zoomBy({x: 195, y: 300}, 8);
    const {at} = canvas.look();
    const greys = Array.from({length: 30}, (_, x) => at(570 + x, 1000)[0]);
    expect(Math.max(...greys) - Math.min(...greys)).toBeGreaterThan(200);
    const shown = [...canvas.photo.slices, ...canvas.scene.closeUp];
    expect(
      Math.max(...shown.flatMap(({image}) => [image.width(), image.height()])),
    ).toBeLessThanOrEqual(4096);
  });
});
