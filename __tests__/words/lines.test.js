/** @jest-environment node */
import fc from 'fast-check';
import {arrange} from '../../src/api/words/arrange';
import {readBands} from '../../src/api/words/read_lines';
import {centreOf, contains, inflate} from '../../src/canvas/geometry/rect';

/** Models that see `rects` as lines, each of which says its index as a letter. */
const seeing =
  (rects, leastScale = 0) =>
  (model, {area, width, height, scale}) => {
    if (model === 'recogniser') {
      const index = rects.findIndex(rect => contains(area, centreOf(rect)));
      const code = 0x4e00 + index;
      const score = seeing.scale >= leastScale ? 1 : 0.7;
      return {codes: [0, code, code, 0], scores: Array(4).fill(score)};
    }
    seeing.scale = scale;
    const mask = new Uint8Array(width * height);
    const across = x => Math.round((x * width) / area.w);
    const down = y => Math.round(((y - area.y) * height) / area.h);
    for (const {x, y, w, h} of rects.map(rect => inflate(rect, -rect.h / 3))) {
      for (let row = Math.max(0, down(y)); row < down(y + h); row++) {
        mask.fill(1, row * width + across(x), row * width + across(x + w));
      }
    }
    return {mask};
  };

test('every line of a page is read once, wherever the bands fall', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 720, max: 1440}),
      fc.array(fc.tuple(fc.integer({min: 50, max: 140}), fc.nat(150)), {
        minLength: 40,
        maxLength: 70,
      }),
      fc.constantFrom(0, 0.63),
      async (width, sizes, leastScale) => {
        let bottom = 0;
        const rects = sizes.map(([h, gap]) => {
          bottom += gap + h;
          return {x: 20, y: bottom - h, w: width - 40, h};
        });
        const page = {x: 0, y: 0, w: width, h: bottom};
        const bands = [];
        await readBands(seeing(rects, leastScale), page, bands);
        const read = bands.flat().map(({text}) => text.charCodeAt(0) - 0x4e00);
        expect(read.sort((a, b) => a - b)).toEqual([...rects.keys()]);
      },
    ),
    {numRuns: 25},
  ));

test('a sliver of a page is no larger to the detector than a screenshot', async () => {
  const sizes = [];
  function infer(_, {width, height}) {
    sizes.push(width * height);
    return {mask: new Uint8Array(1)};
  }
  await readBands(infer, {x: 0, y: 0, w: 2, h: 100000}, []);
  expect(Math.max(...sizes)).toBeLessThan(500e3);
});

test('small print that is read with doubt is read again, from closer', async () => {
  const bands = [];
  const rects = [{x: 20, y: 100, w: 900, h: 40}];
  await readBands(seeing(rects, 0.6), {x: 0, y: 0, w: 1170, h: 2532}, bands);
  expect(bands).toMatchObject([[{score: 1}]]);
});

test.each([
  [' · f1,350 or ∈17.90 ', '£1,350 or €17.90'],
  ['f8 at f2.8, half1,000', 'f8 at f2.8, half1,000'],
])(
  '“%s” is stored as “%s”, with a place for each letter',
  async (seen, text) => {
    const codes = [...seen].flatMap(letter => [letter.codePointAt(0), 0]);
    const detect = seeing([{x: 20, y: 100, w: 400, h: 40}]);
    const infer = (model, piece) =>
      model === 'detector'
        ? detect(model, piece)
        : {codes, scores: codes.map(() => 1)};
    const bands = [];
    await readBands(infer, {x: 0, y: 0, w: 448, h: 448}, bands);
    expect(bands).toMatchObject([[{text}]]);
    expect(bands[0][0].centres).toHaveLength(text.length);
  },
);

const lineOf = ([text, y, size = 50, {x = 40, score = 0.99} = {}]) => ({
  text,
  score,
  box: {x, y, w: size * (0.5 * text.length + 0.7), h: size * 1.4},
  centres: [...text].map((_, index) => x + index),
});
const arranged = (...lines) => arrange(lines.map(lineOf), {width: 1170});

test('a word goes on in the line below it, and not in the next column', () => {
  const {words, places} = arranged(
    ['an inter-', 100],
    ['新能源汽', 101, 50, {x: 700}],
    ['national fair', 170],
    ['车销量', 171, 50, {x: 700}],
    ['The end-', 240],
  );
  expect(words).toBe('an inter-national fair\nThe end-\n新能源汽车销量');
  expect(places.map(({start}) => words[start])).toEqual([...'anT新车']);
});

test.each([
  [
    'a narrow ending',
    [
      ['the most fulfi-', 100],
      ['lli', 170, 35],
    ],
    'fulfi-lli',
  ],
  [
    'a long address',
    [
      ['a.org/sardinha/recip', 100],
      ['es/42', 170],
    ],
    'recipes/42',
  ],
])('%s stays with its word', (_, lines, whole) => {
  expect(arranged(...lines).words).toContain(whole);
});

const BODY = [
  ['The quick brown fox jumps', 900],
  ['over the lazy dog again', 970],
];
const SMALL = BODY.map(([text, y]) => [text, y, 30]);
const UNSURE = BODY.map(line => [...line, 50, {score: 0.9}]);

test.each([
  ['a heading', 'Dal', [['Dal', 400, 80], ...BODY]],
  [
    'two lines',
    'Why we forget',
    [['Why we', 400, 80], ['forget', 505, 80], ...BODY],
  ],
  ['a price', '1,350 pcm', [['1,350 pcm', 400, 80], ...BODY]],
  [
    'a slide under larger bars',
    'Krebs',
    [
      ['9:41', 40, 60],
      ['Vodafone', 40, 60, {x: 700}],
      ['uni.example/bio', 160, 60],
      ['Krebs', 400, 45],
      ...SMALL,
    ],
  ],
  ['plain prose', null, BODY],
  ['a lock screen', null, [['14:02', 400, 200], ...BODY]],
  ['an address', null, [['AA shop.example', 160, 80], ...BODY]],
  ['an unknown script', null, [['ropon Ha', 400, 80], ...UNSURE]],
  ['a doubtful heading', null, [['WlkT', 400, 80, {score: 0.7}], ...BODY]],
  ['a heading far down', null, [...BODY, ['Comments', 5000, 80]]],
  ['nothing', null, []],
])('the headline of %s is %s', (_, headline, lines) => {
  expect(arranged(...lines).headline).toBe(headline);
});
