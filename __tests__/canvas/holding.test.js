import Haptics from '../../src/api/Haptics';
import {flattened} from '../support/photos';
import {countDifferences, isRed} from '../support/pixels';
import {line, openCanvas} from './replay';

jest.mock('../../src/api/Haptics', () => ({tap: jest.fn()}));

const WHITE = [255, 255, 255];
const PAUSE = 600;
const curve = (count, at) => Array.from({length: count + 1}, (_, n) => at(n));

/** From corner to corner in steps of about 2 px, each side bowed by `bow` px. */
const thumb = (corners, bow = 0) =>
  corners.slice(1).flatMap((to, side) => {
    const from = corners[side];
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const steps = Math.ceil(length / 2);
    return line(from, to, steps).map(([x, y], at) => {
      const off = (bow * Math.sin((at * Math.PI) / steps)) / length;
      return [x - off * (to[1] - from[1]), y + off * (to[0] - from[0])];
    });
  });

const pairs = (...numbers) =>
  curve(numbers.length / 2 - 1, at => numbers.slice(2 * at, 2 * at + 2));

/** One touch of paths and of pauses in ms. `lift()` gives the saved pixels. */
function draw(steps, tool = 'pen') {
  const canvas = openCanvas();
  let finger = steps[0][0];
  canvas.pickUp(tool);
  Haptics.tap.mockClear();
  canvas.down(finger);
  for (const step of steps) {
    if (Array.isArray(step)) {
      step.forEach(point => [canvas.wait(16), canvas.move(point)]);
      finger = step.at(-1);
    } else {
      canvas.wait(step);
    }
  }
  canvas.lift = () => {
    const shown = canvas.look();
    canvas.up(finger);
    const {marks, frame, history} = canvas.markup;
    const saved = flattened(canvas.source, marks, frame);
    expect([marks.length, history.undoStack.length]).toEqual([1, 1]);
    expect(countDifferences(shown, saved, 80)).toBe(0);
    return saved;
  };
  return canvas;
}

/** The ink is on all of the lines through `corners`, and within `px` of them. */
function expectInkAlong({width, height, data}, corners, px = 1) {
  const wanted = thumb(corners);
  const inked = curve(width * height - 1, at => at)
    .filter(at => data[4 * at + 1] < 150)
    .map(at => [(at % width) + 0.5, Math.floor(at / width) + 0.5]);
  const farFrom =
    (points, gap) =>
    ([x, y]) =>
      !points.some(at => (at[0] - x) ** 2 + (at[1] - y) ** 2 <= gap ** 2);
  expect(wanted.find(farFrom(inked, px))).toBeUndefined();
  expect(inked.find(farFrom(wanted, 2 + px))).toBeUndefined();
}

const SWEEP = thumb(pairs(50, 200, 250, 210), 9);
const BOX = pairs(60, 80, 320, 80, 320, 260, 60, 260, 60, 80);

test.each(['pen', 'highlighter'])(
  'a held %s stroke turns straight and level, with a light tap, as one step',
  tool => {
    const canvas = draw([thumb(pairs(50, 200, 350, 215), 12), 400], tool);
    expect(canvas.look().at(200, 219)).not.toEqual(WHITE);
    expect(Haptics.tap).not.toHaveBeenCalled();
    canvas.wait(120);
    expect(canvas.look().at(200, 219)).toEqual(WHITE);
    canvas.wait(1000);
    expect(Haptics.tap).toHaveBeenCalledTimes(1);
    const {at} = canvas.lift();
    expect(at(200, 219)).toEqual(WHITE);
    expect(at(340, 200)).not.toEqual(WHITE);
    canvas.press('undo');
    expect(canvas.look().at(200, 200)).toEqual(WHITE);
  },
);

describe('holding gives', () => {
  test('a box', () => {
    expectInkAlong(draw([thumb(BOX, 4), PAUSE]).lift(), BOX, 4);
    expect(Haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('a bracket that keeps its 12 px ends', () => {
    const bracket = pairs(112, 50, 100, 50, 100, 350, 112, 350);
    expectInkAlong(draw([thumb(bracket), PAUSE]).lift(), bracket);
    expect(Haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('a closed ellipse of an open, uneven loop', () => {
    const ring = (count, wobble) =>
      curve(count, n => {
        const off = wobble * Math.sin(n / 2);
        return [
          200 + (120 + off) * Math.cos(n / 10),
          200 + (70 + off) * Math.sin(n / 10),
        ];
      });
    expectInkAlong(draw([ring(60, 3), PAUSE]).lift(), ring(63, 0), 1.5);
  });

  test('an arrow', () => {
    const arrow = pairs(50, 200, 300, 206, 270, 186, 300, 206, 270, 224);
    const {at} = draw([thumb(arrow, 1), PAUSE]).lift();
    const inked = curve(399, y => y + 0.5).filter(y => isRed(at(280, y)));
    const shaft = curve(399, y => y + 0.5).filter(y => isRed(at(60, y)));
    expect(inked.at(-1) - inked[0]).toBeGreaterThan(20);
    expect(
      Math.abs(inked[0] + inked.at(-1) - shaft[0] - shaft.at(-1)),
    ).toBeLessThan(2);
  });

  test('a line, though the resting finger trembles', () => {
    const tremor = curve(36, n => [
      250 + 2 * Math.sin(n),
      210 + 2 * Math.cos(n * 1.7),
    ]);
    expectInkAlong(draw([SWEEP, tremor]).lift(), pairs(50, 200, 250, 200), 2);
  });
});

describe('a pause loses nothing:', () => {
  test.each([
    ['going on lengthens the line', [360, 222], [360, 200]],
    ['going back shortens it', [150, 204], [150, 200]],
    ['a turn draws on from the corner', [250, 330], [250, 200, 250, 330]],
    ['a turn past the line makes no hook', [250, 80], [250, 200, 250, 80]],
    ['a leg of 10 px is kept', [250, 220], [250, 200, 250, 212]],
    ['it grows, then turns', [340, 210, 340, 330], [340, 200, 340, 330]],
    ['it shrinks, then turns', [155, 210, 155, 330], [155, 200, 155, 330]],
  ])('%s', (_, finger, ink) => {
    const canvas = draw([SWEEP, PAUSE, thumb(pairs(250, 210, ...finger))]);
    expectInkAlong(canvas.lift(), pairs(50, 200, ...ink));
  });

  test('a small arrowhead is kept', () => {
    const arrow = pairs(50, 200, 250, 200, 237, 192.5, 250, 200, 237, 207.5);
    const head = arrow.slice(2).flatMap((to, at) => line(arrow[at + 1], to, 2));
    const canvas = draw([thumb(arrow.slice(0, 2), 5), PAUSE, head]);
    expectInkAlong(canvas.lift(), arrow, 1.5);
  });

  test('a gentle turn is drawn too', () => {
    const [start, corner, end] = pairs(50, 200, 200, 200, 350, 255);
    const canvas = draw([
      thumb([start, corner], 5),
      PAUSE,
      thumb([corner, end]),
    ]);
    expectInkAlong(canvas.lift(), [start, corner, end], 1.5);
  });

  test.each([[[1]], [[1, 4]], [[2, 4]], [[1, 2, 3, 4]]])(
    'a box with pauses at corners %j is whole',
    pauses => {
      const steps = [1, 2, 3, 4].flatMap(side => [
        thumb(BOX.slice(side - 1, side + 1)),
        pauses.includes(side) ? PAUSE : 0,
      ]);
      expectInkAlong(draw(steps).lift(), BOX, 2.5);
      expect(Haptics.tap).toHaveBeenCalledTimes(pauses.length);
    },
  );

  test('a box that is drawn on from keeps its tail', () => {
    const canvas = draw([thumb(BOX), PAUSE, thumb(pairs(60, 80, 20, 20))]);
    expectInkAlong(canvas.lift(), [...BOX, [20, 20]], 1.5);
  });
});

test('a slow line that never rests stays as it is drawn', () => {
  const slow = line([50, 200], [150, 206], 300);
  expectInkAlong(draw([slow]).lift(), pairs(50, 200, 150, 206));
});

test.each([
  ['a dot', pairs(200, 200, 200, 201)],
  ['a dash of 16 px', line([200, 200], [216, 202])],
  ['a small L', [...line([200, 200], [200, 240]), [212, 240], [225, 240]]],
  ['an arc', curve(30, n => [100 + 5 * n, 200 - 25 * Math.sin(n / 9.55)])],
  [
    'a wavy underline',
    curve(120, n => [50 + 2 * n, 200 + 4 * Math.sin(n / 2)]),
  ],
  [
    'a written word',
    curve(150, n => [
      40 + 2 * n + 7 * Math.cos(n / 2),
      200 + 7 * Math.sin(n / 2),
    ]),
  ],
])('%s stays as it is drawn', (_, path) => {
  const canvas = draw([path, 1500]);
  expect(canvas.frame()).toBe(false);
  expectInkAlong(canvas.lift(), path, 1.5);
  expect(Haptics.tap).not.toHaveBeenCalled();
});
