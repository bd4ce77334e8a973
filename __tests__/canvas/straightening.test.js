import Haptics from '../../src/api/Haptics';
import {line, openCanvas} from './replay';

jest.mock('../../src/api/Haptics', () => ({tap: jest.fn()}));

const WHITE = [255, 255, 255];
const curve = (count, at) => Array.from({length: count + 1}, (_, n) => at(n));

/** A thumb's sweep, which bows by 12 px. */
const sweep = (from, to) =>
  line(from, to, 60).map(([x, y], at) => {
    const bow = 12 * Math.sin((at * Math.PI) / 60);
    const isLevel = Math.abs(to[0] - from[0]) > Math.abs(to[1] - from[1]);
    return isLevel ? [x, y + bow] : [x + bow, y];
  });

function drawAndHold(path, ms, tool = 'pen') {
  const canvas = openCanvas();
  canvas.pickUp(tool);
  Haptics.tap.mockClear();
  canvas.down(path[0]);
  path.forEach(point => [canvas.wait(16), canvas.move(point)]);
  canvas.wait(ms);
  return canvas;
}

const liftAt = (canvas, point) => {
  canvas.up(point);
  return canvas.markup.strokes.at(-1).points;
};

test.each(['pen', 'highlighter'])(
  'a held %s stroke turns straight and level, with a light tap, as one step',
  tool => {
    const canvas = drawAndHold(sweep([50, 200], [350, 215]), 400, tool);
    expect(canvas.look().at(200, 219)).not.toEqual(WHITE);
    expect(Haptics.tap).not.toHaveBeenCalled();
    canvas.wait(120);
    const {at} = canvas.look();
    expect(at(200, 219)).toEqual(WHITE);
    expect(at(340, 200)).not.toEqual(WHITE);
    canvas.wait(1000);
    expect(Haptics.tap).toHaveBeenCalledTimes(1);
    expect(liftAt(canvas, [350, 215])).toEqual([50, 200, 350, 200]);
    canvas.press('undo');
    expect(canvas.markup.can_undo).toBe(false);
    expect(canvas.look().at(200, 200)).toEqual(WHITE);
  },
);

test.each([
  ['4.9° from level', [350, 225.7], [350, 200]],
  ['5.1° from level', [350, 226.8], [350, 226.8]],
  ['4.9° from upright', [65.4, 20], [50, 20]],
  ['5.1° from upright', [66.1, 20], [66.1, 20]],
])('its end follows the finger to %s', (_, finger, end) => {
  const canvas = drawAndHold(sweep([50, 200], [250, 380]), 600);
  canvas.move(finger);
  const {at} = canvas.look();
  expect(at(...end)).not.toEqual(WHITE);
  expect(at(250, 380)).toEqual(WHITE);
  expect(liftAt(canvas, finger)).toEqual([50, 200, ...end]);
});

test('a resting finger may tremble', () => {
  const canvas = drawAndHold(line([50, 200], [110, 200]), 0);
  for (let frame = 0; frame < 36; frame++) {
    canvas.move([110 + 2 * Math.sin(frame), 200 + 2 * Math.cos(frame * 1.7)]);
    canvas.wait(16);
  }
  expect(liftAt(canvas, [110, 200])).toEqual([50, 200, 110, 200]);
});

test('a slow line that never rests stays as it is drawn', () => {
  const canvas = drawAndHold(line([50, 200], [150, 200], 300), 0);
  expect(liftAt(canvas, [150, 200]).length).toBeGreaterThan(100);
});

test.each([
  ['a dot', [[200, 200]]],
  ['the stem of a letter', line([200, 200], [201, 230])],
  [
    'a tick',
    [...line([100, 190], [110, 202]), ...line([110, 202], [150, 150])],
  ],
  ['an arc', curve(30, n => [100 + 5 * n, 200 - 25 * Math.sin(n / 9.55)])],
  [
    'a wavy underline',
    curve(120, n => [50 + 2 * n, 200 + 4 * Math.sin(n / 2)]),
  ],
  ['a line and back', [...line([50, 200], [350, 200]), [250, 203]]],
  [
    'a loop',
    curve(40, n => [
      200 + 60 * Math.cos(n / 6.4),
      200 + 60 * Math.sin(n / 6.4),
    ]),
  ],
  [
    'a written word',
    curve(150, n => [
      40 + 2 * n + 7 * Math.cos(n / 2),
      200 + 7 * Math.sin(n / 2),
    ]),
  ],
])('%s never straightens', (_, path) => {
  const canvas = drawAndHold(path, 1500);
  expect(canvas.actions).toEqual([]);
  expect(canvas.frame()).toBe(false);
});
