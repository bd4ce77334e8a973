/** @jest-environment node */
import fc from 'fast-check';
import {RECOGNISING} from '../../../src/canvas/shapes/recognise';
import {HARD_SHAPES, OTHERS, pairsOf, roundEnded, SHAPES} from './figures';
import {curveOf, densely, diceOf, rotated, strokeOf, touchesOf} from './thumb';

const shapeOf = (points, px) =>
  RECOGNISING.reduce((found, stage) => found && stage(found, px), points);

// The thresholds were tuned on seeds below this one.
const FIRST_SEED = 100000;
const STROKES = 300;
const DEGREE = Math.PI / 180;

const touchesFor = (draw, seed) => {
  const dice = diceOf(seed);
  return touchesOf(draw(dice), dice);
};

function shareOf(draw, ...wanted) {
  const kinds = Array.from(
    {length: STROKES},
    (_, at) => shapeOf(strokeOf(touchesFor(draw, FIRST_SEED + at)), 1)?.kind,
  );
  return kinds.filter(found => wanted.includes(found)).length / STROKES;
}

/** What a steady hand's figure becomes, with each point once and in whole px. */
function tidied(figure) {
  const shape = shapeOf(strokeOf(densely(figure)), 1);
  const points = pairsOf(
    shape?.points.map(value => Math.round(value) + 0) ?? [],
  );
  return {
    kind: shape?.kind,
    points: points.filter(
      (point, at) => String(point) !== String(points[at - 1]),
    ),
  };
}

const gapTo = (line, [x, y]) =>
  Math.min(
    ...densely(line).map(point => Math.hypot(point[0] - x, point[1] - y)),
  );

const boxOf = (w, h) => pairsOf([0, 0, w, 0, w, h, 0, h, 0, 0]);
const ellipseOf = (x, y, turns = 1) =>
  curveOf(90, share => [
    x * Math.cos(360 * DEGREE * turns * share),
    y * Math.sin(360 * DEGREE * turns * share),
  ]);
const between = (min, max) => fc.integer({min, max});

test.each(Object.keys(SHAPES))(
  'a thumb’s %s is recognised 95 times in 100',
  kind => {
    expect(shareOf(SHAPES[kind], kind)).toBeGreaterThanOrEqual(0.95);
  },
);

test.each(HARD_SHAPES)(
  'a thumb’s %s is recognised 95 times in 100',
  (_, kind, draw) => {
    expect(shareOf(draw, kind)).toBeGreaterThanOrEqual(0.95);
  },
);

test('a round-ended loop stays as drawn or becomes an ellipse, 97 times in 100', () => {
  expect(shareOf(roundEnded, undefined, 'ellipse')).toBeGreaterThanOrEqual(
    0.97,
  );
});

test.each(['letter', 'digit', 'question mark', 'word', 'scribble', 'dot'])(
  'a %s stays as drawn 99 times in 100',
  name => {
    expect(shareOf(OTHERS[name], undefined)).toBeGreaterThanOrEqual(0.99);
  },
);

test('an arc or a wave stays as drawn, unless it is all but straight', () => {
  expect(shareOf(OTHERS.curve, undefined)).toBeGreaterThanOrEqual(0.97);
});

test('a stroke gives the same shape at every zoom', () => {
  const draws = fc.constantFrom(...Object.values({...SHAPES, ...OTHERS}));
  fc.assert(
    fc.property(
      draws,
      fc.nat(9999),
      fc.constantFrom(0.25, 16),
      (draw, seed, px) => {
        const touches = touchesFor(draw, seed);
        const shape = shapeOf(strokeOf(touches, px), px);
        expect(shape?.points.map(value => value / px)).toEqual(
          shapeOf(strokeOf(touches), 1)?.points,
        );
      },
    ),
  );
});

test('any stroke stays as it is, or becomes a shape that lies around it', () => {
  const grid = between(0, 6).map(cell => 50 * cell);
  const figures = fc.array(fc.tuple(grid, grid), {minLength: 1, maxLength: 7});
  fc.assert(
    fc.property(figures, figure => {
      for (const point of tidied(figure).points) {
        expect(gapTo(figure, point)).toBeLessThan(100);
      }
    }),
    {numRuns: 300},
  );
});

test.each([
  ['box', boxOf],
  ['ellipse', (w, h) => ellipseOf(w / 2, h / 2)],
])('a true %s keeps its place and its size', (kind, figureOf) => {
  fc.assert(
    fc.property(
      between(160, 360),
      between(24, 140),
      between(10, 80),
      (w, h, degrees) => {
        const figure = rotated(figureOf(w, h), degrees * DEGREE);
        const shape = tidied(figure);
        expect(shape.kind).toBe(kind);
        expect(
          Math.max(...shape.points.map(point => gapTo(figure, point))),
        ).toBeLessThan(3);
      },
    ),
    {numRuns: 30},
  );
});

test('a nearly round ellipse becomes a circle', () => {
  for (const point of tidied(ellipseOf(104, 96)).points) {
    expect(Math.abs(Math.hypot(...point) - 100)).toBeLessThan(1);
  }
});

test.each([
  ['line', pairsOf([0, 0, 300, 0])],
  ['polyline', pairsOf([0, 0, 300, 0, 300, 200])],
  ['box', boxOf(300, 200)],
  ['arrow', pairsOf([0, 0, 300, 0, 270, 20, 300, 0, 270, -20])],
])('a %s goes level within 5°, and no further', (kind, figure) => {
  const riseAt = degrees => {
    const shape = tidied(rotated(figure, degrees * DEGREE));
    expect(shape.kind).toBe(kind);
    return shape.points[1][1] - shape.points[0][1];
  };
  expect([riseAt(-4.7), riseAt(4.7)]).toEqual([0, 0]);
  expect(riseAt(5.5)).toBeGreaterThan(25);
});

test('an arrow has an even head at the end where it was drawn', () => {
  const figure = pairsOf([0, 0, 200, 0, 165, 12, 200, 0, 180, -22]);
  for (const drawn of [figure, [...figure].reverse()]) {
    const [tail, tip, left, , right] = tidied(drawn).points;
    expect(tail).toEqual([0, 0]);
    expect(gapTo([tip], [200, 0])).toBeLessThan(3);
    expect(left).toEqual([right[0], -right[1]]);
    expect(gapTo([left], [172, 16])).toBeLessThan(4);
  }
});

test('an arrow with a bowed shaft runs from its tail to its tip', () => {
  const shaft = curveOf(20, at => [160 * at, 100 * at * (1 - at)]);
  const head = pairsOf([120, -5, 160, 0, 145, 38]);
  const {kind, points} = tidied([...shaft, ...head]);
  expect([kind, points[0]]).toEqual(['arrow', [0, 0]]);
  expect(gapTo([points[1]], [160, 0])).toBeLessThan(3);
});

test('a short side where a line crosses itself is no barb and no rounding', () => {
  const figure = pairsOf([0, 0, 160, 0, 148, 20, 148, -80]);
  const {kind, points} = tidied(figure);
  for (const corner of figure) {
    expect(gapTo(kind ? points : figure, corner)).toBeLessThan(3);
  }
});

test('a bracket keeps its ends', () => {
  const {kind, points} = tidied(pairsOf([0, 12, 0, 0, 300, 0, 300, 12]));
  expect([kind, ...points.flat()]).toEqual([
    'polyline',
    0,
    12,
    0,
    0,
    300,
    0,
    300,
    12,
  ]);
});

test.each([
  ['a line', (w, leg) => pairsOf([w, 0, 0, 0, 0, leg])],
  ['a box', (w, leg) => [...boxOf(w, 120), [-leg, 0]]],
  [
    'an arrow',
    (w, leg) => pairsOf([w - 30, 20, w, 0, w - 30, -20, w, 0, 0, 0, 0, leg]),
  ],
  ['an ellipse', (w, leg) => [...ellipseOf(w / 2, 70), [w / 2 + leg, 0]]],
])('a leg of 10 px at either end of %s is never dropped', (_, figureOf) => {
  fc.assert(
    fc.property(
      between(100, 700),
      between(10, 40),
      fc.boolean(),
      (w, leg, isFirst) => {
        const figure = figureOf(w, leg);
        const {kind, points} = tidied(isFirst ? [...figure].reverse() : figure);
        expect(gapTo(kind ? points : figure, figure.at(-1))).toBeLessThan(5);
      },
    ),
    {numRuns: 60},
  );
});

test.each([
  ['a dot', [[5, 5]]],
  ['a large C', ellipseOf(80, 80, 0.75)],
  [
    'a large 8',
    curveOf(90, share => [
      50 * Math.sin(12.57 * share),
      90 * Math.cos(6.28 * share),
    ]),
  ],
  ['three turns of a loop', ellipseOf(80, 50, 3)],
  ['a star', pairsOf([100, 0, 160, 180, 5, 70, 195, 70, 40, 180, 100, 0])],
  ['a line drawn twice', ellipseOf(60, 3)],
  ['a line and back', pairsOf([0, 0, 300, 0, 200, 3])],
  [
    'a wavy underline',
    curveOf(120, share => [240 * share, 4 * Math.sin(60 * share)]),
  ],
])('%s stays as drawn', (_, figure) => {
  expect(tidied(figure).kind).toBeUndefined();
});
