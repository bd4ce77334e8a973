import {Skia} from '@shopify/react-native-skia';
import Pens from '../../src/stores/Pens';
import {HIGHLIGHTER_COLORS, PEN_COLORS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, makeImage} from '../support/pixels';
import {line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const RED = [255, 59, 48];
// Yellow on white.
const TINT = [255, 252, 115];

const isNear = (a, b) => a.every((value, at) => Math.abs(value - b[at]) <= 1);
const saved = ({source, markup}) =>
  flattened(source, markup.marks, markup.frame);

function contrast(...colors) {
  const linear = value =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  const [a, b] = colors.map(
    ([r, g, blue]) =>
      0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(blue) + 0.05,
  );
  return Math.max(a / b, b / a);
}

test('starts yellow and 16 px wide', () => {
  const canvas = openCanvas();
  canvas.pickUp('highlighter');
  canvas.swipe(line([50, 200], [350, 200]));
  const {at} = canvas.look();
  expect([192, 207].every(y => isNear(at(200, y), TINT))).toBe(true);
  expect([at(200, 191), at(200, 208)]).toEqual([WHITE, WHITE]);
});

test('has no darker spot at a join, a crossing or a second pass, while drawn, at rest and saved', () => {
  const size = {width: 700, height: 200};
  const canvas = openCanvas({...size, screen: size});
  const darkestBlue = ({data}) =>
    data.reduce((least, value) => Math.min(least, value));
  const loops = Array.from({length: 150}, (_, at) => [
    60 + at * 4 + 40 * Math.cos(at / 3),
    100 + 40 * Math.sin(at / 3),
  ]);
  canvas.pickUp('highlighter');
  canvas.swipe(line([20, 100], [680, 100], 90));
  canvas.down(loops[0]);
  loops.forEach((point, at) => {
    canvas.move(point);
    if (at % 37 === 0) {
      expect(darkestBlue(canvas.look())).toBeGreaterThanOrEqual(TINT[2] - 1);
    }
  });
  canvas.up(loops.at(-1));
  expect(darkestBlue(canvas.look())).toBeGreaterThanOrEqual(TINT[2] - 1);
  expect(darkestBlue(saved(canvas))).toBeGreaterThanOrEqual(TINT[2] - 1);
  expect(countDifferences(canvas.look(), saved(canvas), 40)).toBe(0);
});

test('lies under the pen, even when drawn later', () => {
  const canvas = openCanvas();
  canvas.swipe(line([200, 50], [200, 350]));
  canvas.pickUp('highlighter');
  canvas.down([50, 200]);
  canvas.move([350, 200]);
  const live = canvas.look();
  canvas.up([350, 200]);
  for (const {at} of [live, canvas.look(), saved(canvas)]) {
    expect(at(200, 200)).toEqual(RED);
    expect(isNear(at(190, 200), TINT)).toBe(true);
  }
});

test('erases and undoes like the pen', () => {
  const canvas = openCanvas();
  canvas.pickUp('highlighter');
  canvas.swipe(line([50, 200], [350, 200]));
  canvas.press('chooseTool', 'eraser');
  canvas.swipe([[200, 219]]);
  expect(canvas.look().at(100, 200)).toEqual(WHITE);
  canvas.press('undo');
  expect(isNear(canvas.look().at(100, 200), TINT)).toBe(true);
});

/** Each colour on one page as it is saved under one highlight, and as it was. */
function highlight(colors, ink) {
  const source = makeImage(400, 400, 'white', page => {
    const paint = Skia.Paint();
    colors.forEach((color, x) => {
      paint.setColor(Skia.Color(`rgb(${color})`));
      page.drawRect({x, y: 0, width: 1, height: 400}, paint);
    });
  });
  const canvas = openCanvas({source});
  canvas.pickUp('highlighter', {color: ink});
  canvas.swipe(line([0, 200], [400, 200]));
  const file = saved(canvas);
  expect(countDifferences(canvas.look(), file, 1)).toBe(0);
  return colors.map((plain, x) => ({plain, tinted: file.at(x, 200)}));
}

test('under yellow, text of any colour keeps two thirds of its contrast or 7:1, on light and dark grounds at once', () => {
  const levels = [0, 51, 102, 153, 204, 255];
  const grey = level => [level, level, level];
  const grounds = [
    ...[255, 242, 232, 0, 17, 28, 38, 51].map(grey),
    [244, 236, 216],
    [13, 17, 23],
    [21, 32, 43],
  ];
  const texts = [
    ...levels.flatMap(r => levels.flatMap(g => levels.map(b => [r, g, b]))),
    ...Array.from({length: 64}, (_, step) => grey(4 * step)),
    [42, 111, 219],
  ];
  const all = highlight([...grounds, ...texts], HIGHLIGHTER_COLORS.yellow);
  for (const ground of all.slice(0, grounds.length)) {
    const faded = all.filter(
      ({plain, tinted}) =>
        contrast(tinted, ground.tinted) <
        Math.min((2 / 3) * contrast(plain, ground.plain), 7),
    );
    expect({ground, faded}).toEqual({ground, faded: []});
  }
});

test('yellow stands out from black by 1.8:1, and is not brown', () => {
  const [{plain, tinted}] = highlight([[0, 0, 0]], HIGHLIGHTER_COLORS.yellow);
  expect(contrast(tinted, plain)).toBeGreaterThanOrEqual(1.8);
  expect(tinted[1] / tinted[0]).toBeGreaterThan(0.9);
});

test('has the six hues of the pen, and neither black nor white', () => {
  expect([...Object.keys(HIGHLIGHTER_COLORS), 'black', 'white']).toEqual(
    Object.keys(PEN_COLORS),
  );
});

test.each(Object.entries(HIGHLIGHTER_COLORS))(
  '%s shows on a light, a dark and a mid ground, and leaves plain text 7:1',
  (_, ink) => {
    const all = highlight([WHITE, [17, 17, 17], [128, 128, 128]], ink);
    for (const {tinted} of all) {
      expect(Math.max(...tinted) - Math.min(...tinted)).toBeGreaterThan(18);
    }
    expect(contrast(all[0].tinted, all[1].tinted)).toBeGreaterThan(7);
  },
);

test.each(['highlighter', 'eraser', 'crop'])(
  'the next image opens on the last pen as it was, after the %s',
  last => {
    const canvas = openCanvas();
    canvas.pickUp('pen', {color: PEN_COLORS.blue, size: 2});
    canvas.pickUp('highlighter', {color: HIGHLIGHTER_COLORS.green, size: 16});
    canvas.press('chooseTool', last);
    canvas.close();
    expect(openCanvas({keepsPens: true}).markup.setup.tool).toEqual({
      name: 'highlighter',
      color: HIGHLIGHTER_COLORS.green,
      width: 32,
    });
    expect(Pens.optionsOf('pen')).toEqual({color: PEN_COLORS.blue, width: 2});
  },
);
