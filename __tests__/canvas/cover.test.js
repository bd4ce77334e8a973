import {Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import {toSkiaRect} from '../../src/canvas/geometry/rect';
import {drawFlattened} from '../../src/canvas/output/flatten';
import {placed, render, withDisposal} from '../../src/canvas/skia/raster';
import {HIGHLIGHTER_COLORS, PEN_COLORS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, isRed, makeImage, pixelsOf} from '../support/pixels';
import {line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
const saved = ({source, markup}) =>
  flattened(source, markup.marks, markup.frame);

function fill(canvas, color, rect) {
  withDisposal(Skia.Paint(), paint => {
    paint.setColor(Skia.Color(color));
    canvas.drawRect(toSkiaRect(rect), paint);
  });
}

function expectBlock(pixels, rect, color = 'black') {
  const wanted = makeImage(400, 400, 'white', page => fill(page, color, rect));
  expect(countDifferences(pixels, pixelsOf(wanted), 0)).toBe(0);
}

function openCovered(from = [100, 100], to = [300, 200]) {
  const canvas = openCanvas();
  canvas.pickUp('cover');
  canvas.swipe(line(from, to));
  return canvas;
}

test('a drag makes a black box of whole px, which follows the finger, as one step', () => {
  const canvas = openCanvas();
  canvas.pickUp('cover');
  canvas.down([299.4, 199.4]);
  canvas.move([60, 70]);
  expectBlock(canvas.look(), {x: 60, y: 70, w: 240, h: 130});
  canvas.up([100.6, 100.6]);
  expectBlock(canvas.look(), {x: 100, y: 100, w: 200, h: 100});
  expectBlock(saved(canvas), {x: 100, y: 100, w: 200, h: 100});
  canvas.press('undo');
  expect(canvas.markup.can_undo).toBe(false);
  expect(canvas.look().at(200, 150)).toEqual(WHITE);
});

test('a drag along a line hides the line, in the chosen colour', () => {
  const canvas = openCanvas();
  canvas.pickUp('cover', {color: PEN_COLORS.blue});
  canvas.swipe(line([50, 200], [350, 202]));
  expectBlock(saved(canvas), {x: 50, y: 191, w: 300, h: 20}, PEN_COLORS.blue);
});

test.each([
  ['back and forth', [100, 100, 300, 120, 110, 140, 290, 160, 105, 103]],
  ['out and back', [100, 100, 300, 160, 102, 101]],
  ['up and down', [100, 130, 140, 100, 180, 160, 220, 100, 300, 130]],
  ['round and round', [100, 100, 300, 100, 300, 160, 100, 160, 101, 104]],
])('a scribble %s covers all that it passed over', (_, pairs) => {
  const canvas = openCanvas();
  const corners = pairs.flatMap((x, at) =>
    at % 2 ? [] : [[x, pairs[at + 1]]],
  );
  canvas.pickUp('cover');
  canvas.swipe(corners.slice(1).flatMap((to, at) => line(corners[at], to)));
  expectBlock(saved(canvas), {x: 100, y: 100, w: 200, h: 60});
});

test('a side within 16 px of the image’s edge reaches it', () => {
  const box = {x: 0, y: 17, w: 400, h: 383};
  expectBlock(saved(openCovered([16, 17], [385, 390])), box);
});

test('a tap, a drag beside the image and the start of a pinch make none', () => {
  const canvas = openCanvas({height: 100});
  canvas.pickUp('cover');
  canvas.swipe(line([200, 200], [202, 201]));
  canvas.swipe(line([50, 20], [350, 100]));
  canvas.down([190, 200]);
  canvas.move([205, 200]);
  canvas.down(null, [300, 200]);
  canvas.up([205, 200], [300, 200]);
  expect(canvas.markup.can_undo).toBe(false);
  expect(canvas.look().at(200, 200)).toEqual(WHITE);
});

test('what was out of sight stays uncovered', () => {
  const canvas = openCanvas();
  canvas.zoomBy({x: 0, y: 0}, 2);
  canvas.pickUp('cover');
  canvas.swipe(line([100, 300], [200, 490]));
  expectBlock(saved(canvas), {x: 50, y: 150, w: 50, h: 50});
});

test('pen ink shows over it, and a highlight does not, whichever came first', () => {
  const canvas = openCanvas();
  const drawBoth = x => {
    canvas.pickUp('pen');
    canvas.swipe(line([x, 50], [x, 350]));
    canvas.pickUp('highlighter');
    canvas.swipe(line([x + 30, 50], [x + 30, 350]));
  };
  drawBoth(130);
  canvas.pickUp('cover');
  canvas.swipe(line([100, 100], [300, 200]));
  drawBoth(230);
  for (const {at} of [canvas.look(), saved(canvas)]) {
    expect([at(130, 150), at(230, 150)].every(isRed)).toBe(true);
    expect([at(160, 150), at(260, 150)]).toEqual([BLACK, BLACK]);
  }
});

test.each([
  ['passes over it', [50, 150], BLACK],
  ['starts 2 px beside it', [98, 150], BLACK],
  ['starts on it', [102, 150], WHITE],
])('an erase that %s', (_, start, left) => {
  const canvas = openCovered();
  canvas.press('chooseTool', 'eraser');
  canvas.swipe(line(start, [350, 150]));
  expect(canvas.look().at(200, 150)).toEqual(left);
  expect(saved(canvas).at(200, 150)).toEqual(left);
});

describe('an erase on a cover', () => {
  function toolsLeft(tool, path) {
    const canvas = openCovered();
    canvas.pickUp(tool);
    canvas.swipe(line([200, 120], [200, 180]));
    canvas.press('chooseTool', 'eraser');
    canvas.swipe(path);
    expect(countDifferences(canvas.look(), saved(canvas), 40)).toBe(0);
    return canvas.markup.marks.map(mark => mark.tool);
  }

  test.each([
    ['a tap on a stroke takes only that', 'pen', [[200, 150]], 'cover'],
    ['so does a swipe across it', 'pen', line([150, 150], [250, 150]), 'cover'],
    ['a tap beside it takes the cover', 'pen', [[150, 150]], 'pen'],
    [
      'a hidden highlight is not taken',
      'highlighter',
      [[200, 150]],
      'highlighter',
    ],
    ['a second cover goes first', 'cover', [[200, 150]], 'cover'],
  ])('%s', (_, tool, path, left) => {
    expect(toolsLeft(tool, path)).toEqual([left]);
  });
});

describe('in a file', () => {
  const [WIDTH, HEIGHT] = [141, 1301];
  const coverOf = ({x, y, w, h}) => ({
    tool: 'cover',
    color: '#000000',
    points: [x, y, x + w, y + h],
  });

  /** `area` of a ruled page at `scale`, which has a box of some colour on it. */
  function flatten(marks, [color, box], area, scale) {
    const page = makeImage(WIDTH, HEIGHT, 'white', canvas => {
      for (let y = 0; y < HEIGHT; y += 7) {
        fill(canvas, 'gray', {x: 0, y, w: WIDTH, h: 3});
      }
      fill(canvas, color, box);
    });
    const width = Math.ceil(area.w * scale);
    const piece = {area, scale, width, height: Math.ceil(area.h * scale)};
    return withDisposal(page, () =>
      pixelsOf(
        render(Skia, piece, canvas =>
          drawFlattened(Skia, canvas, placed(page), marks, piece, scale),
        ),
      ),
    );
  }

  const spanOf = length =>
    fc
      .uniqueArray(fc.nat(length), {minLength: 2, maxLength: 2})
      .map(([a, b]) => [Math.min(a, b), Math.abs(a - b)]);
  const rects = fc
    .tuple(spanOf(WIDTH), spanOf(HEIGHT - 1))
    .map(([[x, w], [y, h]]) => ({x, y, w, h}));

  test('no pixel under it has any effect, at any scale and in any crop', () => {
    fc.assert(
      fc.property(
        rects,
        rects,
        fc.integer({min: 3, max: 100}),
        (box, crop, percent) => {
          const marks = [
            coverOf(box),
            {
              ...coverOf(box),
              tool: 'highlighter',
              color: HIGHLIGHTER_COLORS.yellow,
              width: 30,
            },
          ];
          const below = {...crop, y: box.y + box.h, h: HEIGHT - box.y - box.h};
          for (const area of [crop, below]) {
            const [a, b] = ['red', 'cyan'].map(secret =>
              flatten(marks, [secret, box], area, percent / 100),
            );
            expect(countDifferences(a, b, 0)).toBe(0);
          }
        },
      ),
      {numRuns: 30},
    );
  });

  test.each([1, 0.7])(
    'the rest is as with no cover at scale %d, with no seam',
    scale => {
      const box = {x: 0, y: 0, w: 1, h: 1};
      const area = {x: 3, y: 5, w: WIDTH - 3, h: HEIGHT - 5};
      const [covered, plain] = [[coverOf(box)], []].map(marks =>
        flatten(marks, ['red', box], area, scale),
      );
      expect(countDifferences(covered, plain, 10)).toBe(0);
    },
  );
});
