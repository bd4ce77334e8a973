// What people mean to draw. Each takes dice, and gives what `touchesOf` takes.
import {curveOf, densely, rotated} from './thumb';

const TURN = 2 * Math.PI;

const eitherWay = (figure, {chance}) =>
  chance(0.5) ? figure : [...figure].reverse();

/** Once around from any start, with a gap or an overshoot, drifting in or out. */
function around(outline, dice) {
  const {between, chance} = dice;
  const points = densely(eitherWay(outline, dice));
  const start = chance(0.4) ? 0 : Math.floor(between(0, points.length));
  const count = Math.round(points.length * between(0.93, 1.14));
  const drift = between(-0.08, 0.08);
  const figure = curveOf(count, share =>
    points[(start + Math.round(share * count)) % points.length].map(
      value => value * (1 + drift * share),
    ),
  );
  return rotated(
    figure,
    chance(0.85) ? between(-0.06, 0.06) : between(0, TURN),
  );
}

function boxOf(w, h, skew, dice) {
  const [x, y] = [w / 2, h / 2];
  const corners = pairsOf(
    [-x, -y, x, -y, x, y, -x, y].map(at => at + dice.between(-skew, skew)),
  );
  return around([...corners, corners[0]], dice);
}

function ellipseOf(w, h, dice) {
  const [bulge, phase] = [dice.between(0, 0.04), dice.between(0, TURN)];
  const outline = curveOf(120, share => {
    const reach = (1 + bulge * Math.sin(3 * TURN * share + phase)) / 2;
    return [
      w * reach * Math.cos(TURN * share),
      h * reach * Math.sin(TURN * share),
    ];
  });
  return around(outline, dice);
}

export const SHAPES = {
  line({between}) {
    const length = between(90, 360);
    const bow = between(-0.05, 0.05) * length;
    const figure = curveOf(20, share => [
      share * length,
      4 * bow * share * (1 - share),
    ]);
    return {figure: rotated(figure, between(0, TURN))};
  },

  polyline(dice) {
    const {between, oneOf} = dice;
    const [long, side, end] = [
      between(110, 320),
      between(40, 150),
      between(12, 40),
    ];
    const corners = oneOf([
      [0, end, 0, 0, long, 0, long, end],
      [0, side, 0, 0, long, 0],
      [0, side, 0, 0, long, 0, long, -side],
      [0, 0, long / 2, side, long, 0],
      [0, 0, long / 2, long * 0.8, long, 0, 4, 0],
      [0, 0, end, end, end + long * 0.7, end - long * 0.7],
      [0, 0, side, 0, side, side, 2 * side, side, 2 * side, 2 * side],
    ]);
    const angle = (oneOf([0, 1, 2, 3]) * TURN) / 4 + between(-0.05, 0.05);
    return {
      figure: eitherWay(rotated(pairsOf(corners), angle), dice),
      roundingPx: 10,
    };
  },

  box(dice) {
    const [w, h] = [dice.between(80, 340), dice.between(28, 260)];
    return {
      figure: boxOf(w, h, 0.06 * Math.min(w, h), dice),
      roundingPx: Math.min(0.35 * w, 0.35 * h, 24),
    };
  },

  ellipse: dice => ({
    figure: ellipseOf(dice.between(80, 340), dice.between(32, 260), dice),
  }),

  arrow(dice) {
    const {between, oneOf} = dice;
    const length = between(90, 320);
    const size = between(18, Math.min(50, 0.4 * length));
    const [left, right] = [-1, 1].map(
      side =>
        rotated([[-size * between(0.8, 1.2), 0]], side * between(0.4, 0.85))[0],
    );
    const [first, second] = eitherWay([left, right], dice);
    const nearTip = [between(-4, 4), between(-3, 3)];
    const head = oneOf([
      [first, nearTip, second],
      [first, nearTip, second, nearTip],
      [first, second, nearTip],
    ]);
    const figure = rotated([[-length, 0], [0, 0], ...head], between(0, TURN));
    return {figure: eitherWay(figure, dice)};
  },
};

/** An arrow whose shaft bows by a share of its length, and whose barbs are a share of it. */
function wideArrow(bow, share, {between}) {
  const length = between(90, 200);
  const shaft = curveOf(20, at => [
    (at - 1) * length,
    4 * bow * length * at * (1 - at),
  ]);
  const [left, right] = [-1, 1].map(
    side =>
      rotated([[-share * length, 0]], side * between(0.6, 1) - 2 * bow)[0],
  );
  return {figure: rotated([...shaft, left, [0, 0], right], between(0, TURN))};
}

// A thumb slows down for what is small.
const slowly = (figure, px) => ({figure, roundingPx: px / 2, fastestPx: px});

/** Shapes that are easily missed, as [name, kind, draw]. */
export const HARD_SHAPES = [
  [
    'box around a line of text',
    'box',
    dice => slowly(boxOf(230, 26, 2.5, dice), 16),
  ],
  ['45 px box', 'box', dice => slowly(boxOf(45, 45, 2.5, dice), 10)],
  ['45 px circle', 'ellipse', dice => slowly(ellipseOf(45, 45, dice), 10)],
  ['24 px box', 'box', dice => slowly(boxOf(24, 24, 1, dice), 5)],
  ['24 px circle', 'ellipse', dice => slowly(ellipseOf(24, 24, dice), 5)],
  [
    '24 px line',
    'line',
    ({between}) => slowly(rotated(pairsOf([0, 0, 24, 0]), between(0, TURN)), 5),
  ],
  [
    'arrow with a bowed shaft',
    'arrow',
    dice => wideArrow(dice.between(0.1, 0.2), 0.3, dice),
  ],
  [
    'arrow with long barbs',
    'arrow',
    dice => wideArrow(0, dice.between(0.6, 0.9), dice),
  ],
];

/** A loop around a line of text, whose ends are half circles. */
export function roundEnded(dice) {
  const [x, y] = [dice.between(60, 140), dice.between(13, 22)];
  const end = curveOf(20, share => [
    x + y * Math.sin(Math.PI * share),
    y * Math.cos(Math.PI * share),
  ]);
  return slowly(around([...end, ...rotated(end, Math.PI), end[0]], dice), 16);
}

export function pairsOf(numbers) {
  return numbers.flatMap((x, at) => (at % 2 ? [] : [[x, numbers[at + 1]]]));
}

// One stroke each, without the I, O and 0 that are shapes. A pair of digits is a
// point on a grid of 10 by 10.
const LETTERS = {
  A: '09 50 99 75 25',
  B: '09 00 60 82 64 14 75 97 79 09',
  C: '91 60 30 03 06 39 69 98',
  D: '00 09 59 87 94 82 50 00',
  E: '90 00 04 64 04 09 99',
  G: '91 60 30 03 06 39 79 95 55',
  J: '70 77 59 29 07',
  L: '00 09 99',
  M: '09 10 56 80 99',
  N: '09 00 99 90',
  P: '09 00 60 92 74 05',
  R: '09 00 60 92 64 05 99',
  Q: '50 21 03 06 28 59 88 96 93 81 50 66 99',
  S: '91 60 20 02 24 75 97 79 39 08',
  T: '59 50 00 90',
  U: '00 06 28 59 78 96 90',
  V: '00 59 90',
  W: '00 29 53 79 90',
  Z: '00 90 09 99',
  a: '84 43 15 18 49 87 83 88 99',
  b: '00 09 05 54 87 59 09',
  e: '16 85 73 33 15 18 49 88',
  h: '10 19 16 44 75 79',
};
const DIGITS = [
  '22 50 59',
  '12 30 70 92 75 09 99',
  '11 50 82 44 86 88 49 08',
  '79 70 06 96',
  '80 20 14 53 86 78 49 08',
  '70 32 06 28 59 87 75 45 17',
  '00 90 39',
  '81 50 11 23 76 88 49 18 26 73 81',
  '81 50 11 13 44 81 86 69',
];

function glyph(grid, {between}) {
  const height = between(16, 64);
  const width = height * between(0.5, 0.9);
  const slant = between(-0.05, 0.25);
  const figure = grid
    .split(' ')
    .map(([x, y]) => [(x * width - slant * y * height) / 9, (y * height) / 9]);
  return {figure, roundingPx: 6, fastestPx: 8};
}

export const OTHERS = {
  letter: dice => glyph(dice.oneOf(Object.values(LETTERS)), dice),

  digit: dice => glyph(dice.oneOf(DIGITS), dice),

  dot: ({between}) =>
    slowly(
      curveOf(6, () => [between(0, 12), between(0, 12)]),
      4,
    ),

  'question mark'({between}) {
    const [size, hook, neck] = [
      between(22, 50),
      between(0.4, 0.65),
      between(0.1, 0.2),
    ];
    const bowl = curveOf(30, share => {
      const angle = TURN * (hook + (1 + neck - hook) * share);
      return [size * Math.cos(angle), size * Math.sin(angle)];
    });
    const stem = pairsOf([0, 1.2 * size, 0, between(1.8, 2.6) * size]);
    return slowly([...bowl, ...stem], 12);
  },

  word({between, oneOf}) {
    const cell = between(1.5, 5);
    const figure = Array.from({length: oneOf([2, 3, 4, 6, 8])}).flatMap(
      (_, at) =>
        oneOf(Object.values(LETTERS))
          .split(' ')
          .map(([x, y]) => [(8 * at + 0.7 * x) * cell, y * cell]),
    );
    return {figure, roundingPx: 6, fastestPx: 8};
  },

  scribble({between, oneOf}) {
    const [width, height] = [between(60, 300), between(15, 120)];
    const passes = Math.round(between(5, 16));
    const sway = share => (Math.round(share * passes) % 2) + between(-0.1, 0.1);
    const circling = (share, reach) => [
      reach * Math.cos((TURN * passes * share) / 2),
      reach * Math.sin((TURN * passes * share) / 2),
    ];
    const figure = oneOf([
      () => curveOf(passes, share => [width * sway(share), height * share]),
      () =>
        curveOf(passes + 2, share => [
          width * share,
          height * Math.cos(Math.PI * share * (passes + 2)),
        ]),
      () => curveOf(passes + 2, () => [between(0, width), between(0, height)]),
      () => curveOf(200, share => circling(share, height * share)),
      () =>
        curveOf(200, share => {
          const [x, y] = circling(share, height / 2);
          return [x + width * share, y];
        }),
    ])();
    return {figure, roundingPx: 8};
  },

  curve({between, oneOf}) {
    const size = between(50, 160);
    const sweep = between(0.22, 0.75) * TURN;
    const [waves, height] = [between(1, 3), between(0.15, 0.3) * size];
    const figure = oneOf([
      curveOf(60, share => [
        size * Math.cos(sweep * share),
        size * Math.sin(sweep * share),
      ]),
      curveOf(90, share => [
        2 * size * share,
        (height / waves) * Math.sin(TURN * waves * share),
      ]),
    ]);
    return {figure: rotated(figure, between(0, TURN)), fastestPx: 14};
  },
};
