import {drawLine, importImage, pngOf} from './support';
import fc from 'fast-check';
import {when} from 'mobx';
import {contains} from '../../src/canvas/geometry/rect';
import {countParts, cutIntoParts} from '../../src/canvas/output/plan';
import {partCountOf} from '../../src/canvas/output/sizes';
import {makeImage} from '../support/pixels';
import {fill, isInLine, photoPage, textPage} from './pages';

const PAGE = {x: 0, y: 0, w: 400, h: 15000};
const between = (min, max) => fc.integer({min, max});

const markOver = (top, bottom) => [200, top, 200, bottom];

async function cutsOf(image, lines = [], frame = PAGE) {
  const edit = await importImage(pngOf(image));
  lines.forEach(points => drawLine(edit, points, 8));
  edit.frame = frame;
  edit.openSheet();
  await when(() => Boolean(edit.encoding.parts));
  edit.close();
  return edit.encoding.parts.slice(1).map(({y}) => y);
}

test.each([
  [1080, 15000, 4],
  [1290, 30000, 8],
  [1080, 5462, 2],
  [1080, 5461, 1],
  [2000, 6000, 1],
  [15000, 1080, 1],
])('%i×%i is saved as %i', (w, h, count) => {
  const edit = {marks: [], frame: {x: 0, y: 0, w, h}, isInParts: true};
  expect(countParts(edit, [])).toBe(count);
});

test('parts cover the page exactly, at full width and within the cap', async () => {
  const frames = fc.record({
    x: between(0, 99),
    y: between(0, 9999),
    w: between(1, 1800),
    h: fc.oneof(
      between(4097, 60000),
      between(2, 14).map(count => count * 3968),
    ),
  });
  // Each cut goes to one end of its range, or to the middle.
  const choices = fc.infiniteStream(fc.constantFrom('first', 'even', 'last'));
  await fc.assert(
    fc.asyncProperty(frames, choices, async (frame, chosen) => {
      const stretch = {area: frame, count: partCountOf(frame)};
      const parts = await cutIntoParts(stretch, range => {
        expect(contains(frame, range.piece.area)).toBe(true);
        return range[chosen.next().value];
      });
      expect(parts).toHaveLength(partCountOf(frame));
      let next = frame.y;
      for (const {x, y, w, h} of parts) {
        expect([x, y, w]).toEqual([frame.x, next, frame.w]);
        expect(Number.isInteger(h) && h > 1000 && h <= 4096).toBe(true);
        next += h;
      }
      expect(next).toBe(frame.y + frame.h);
    }),
    {numRuns: 40},
  );
});

test.each([
  ['light', 'white', 'black'],
  ['dark', '#15181C', '#9AA0A6'],
])('on a %s page, cuts fall well between lines', async (_, ground, ink) => {
  const cuts = await cutsOf(textPage(400, 15000, ground, ink));
  expect(cuts).toHaveLength(3);
  expect(cuts.flatMap(y => [y - 4, y, y + 4]).filter(isInLine)).toEqual([]);
});

test('a cut goes between lines sooner than through the bars of a chart', async () => {
  const page = makeImage(400, 15000, 'white', canvas => {
    canvas.drawImage(textPage(400, 15000), 0, 0);
    fill(canvas, 'white', 0, 3500, 400, 500);
    [20, 80, 140, 200, 260].forEach(x =>
      fill(canvas, 'blue', x, 3500, 40, 500),
    );
  });
  const [cut] = await cutsOf(page);
  expect([cut > 3500 && cut < 4000, isInLine(cut)]).toEqual([false, false]);
});

test('a cropped page is cut by its own rows', async () => {
  const frame = {x: 10, y: 1234, w: 200, h: 9000};
  expect((await cutsOf(textPage(400, 15000), [], frame)).map(isInLine)).toEqual(
    [false, false],
  );
});

test('a cut goes round a mark, but through a mark sooner than a line', async () => {
  const [clear] = await cutsOf(textPage(400, 15000), [markOver(3400, 4200)]);
  expect([clear < 3396, isInLine(clear)]).toEqual([true, false]);
  const [through] = await cutsOf(textPage(400, 15000), [markOver(2000, 5000)]);
  expect(isInLine(through)).toBe(false);
});

test('a page that is all photograph is cut evenly, or clear of a mark', async () => {
  expect(await cutsOf(photoPage(400, 15000))).toEqual([3750, 7500, 11250]);
  const [cut] = await cutsOf(photoPage(400, 15000), [markOver(3600, 3800)]);
  expect(cut).toBeGreaterThanOrEqual(3804);
});
