import {Skia} from '@shopify/react-native-skia';
import Pens from '../../src/stores/Pens';
import {PEN_COLORS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, makeImage} from '../support/pixels';
import {line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const RED = [255, 59, 48];
// Yellow at 40% over white.
const TINT = [255, 239, 157];

const isNear = (a, b) => a.every((value, at) => Math.abs(value - b[at]) <= 1);
const saved = ({source, markup}) =>
  flattened(source, markup.strokes, markup.frame);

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

test.each([
  ['#000000', '#FFFFFF'],
  ['#FFFFFF', '#121212'],
])('keeps %s text on %s readable under every colour', (text, page) => {
  const source = makeImage(400, 400, page, target => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(text));
    target.drawRect({x: 100, y: 0, width: 4, height: 400}, paint);
  });
  const canvas = openCanvas({source});
  const rows = Object.values(PEN_COLORS).map((color, index) => {
    const y = 30 + 40 * index;
    canvas.pickUp('highlighter', {color});
    canvas.swipe(line([50, y], [350, y]));
    return y;
  });
  const {at} = saved(canvas);
  for (const y of rows) {
    expect(contrast(at(102, y), at(200, y))).toBeGreaterThan(4.5);
  }
});

test.each(['highlighter', 'eraser', 'crop'])(
  'the next image opens on the last pen as it was, after the %s',
  last => {
    const canvas = openCanvas();
    canvas.pickUp('pen', {color: PEN_COLORS.blue, size: 2});
    canvas.pickUp('highlighter', {color: PEN_COLORS.green, size: 16});
    canvas.press('chooseTool', last);
    canvas.close();
    expect(openCanvas({keepsPens: true}).markup.setup.tool).toEqual({
      name: 'highlighter',
      color: PEN_COLORS.green,
      width: 32,
    });
    expect(Pens.optionsOf('pen')).toEqual({color: PEN_COLORS.blue, width: 2});
  },
);
