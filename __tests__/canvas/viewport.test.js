import fc from 'fast-check';
import {placeOf, viewAt} from '../../src/canvas/geometry/place';
import {centreOf} from '../../src/canvas/geometry/rect';
import {
  confine,
  limitsFor,
  rectToScreen,
  stretch,
  toImage,
  toScreen,
  unstretch,
  zoomTo,
} from '../../src/canvas/geometry/viewport';

const between = (min, max) => fc.double({min, max, noNaN: true});
const whole = (min, max) => fc.integer({min, max});
const point = fc.record({x: between(-2000, 2000), y: between(-2000, 2000)});
const view = fc.record({
  scale: between(0.01, 50),
  x: between(-9000, 9000),
  y: between(-9000, 9000),
});
const frame = fc.record({
  x: whole(0, 4000),
  y: whole(0, 4000),
  w: whole(1, 15000),
  h: whole(1, 15000),
});
const area = fc.record({
  x: whole(0, 40),
  y: whole(0, 40),
  w: whole(200, 1400),
  h: whole(200, 1400),
});
const limits = fc.tuple(frame, area).map(args => limitsFor(...args));

const near = ({x, y}) => ({x: expect.closeTo(x, 5), y: expect.closeTo(y, 5)});

test('screen to image and back is exact', () => {
  fc.assert(
    fc.property(view, point, (shown, at) => {
      expect(toScreen(shown, toImage(shown, at))).toEqual(near(at));
    }),
  );
});

test('a confined view is in its zoom range, and each axis is centred or has no gap', () => {
  fc.assert(
    fc.property(limits, view, point, (allowed, wanted, focus) => {
      const result = confine(allowed, wanted, focus);
      const shown = rectToScreen(result, allowed.frame);
      expect(result.scale).toBeGreaterThanOrEqual(allowed.least);
      expect(result.scale).toBeLessThanOrEqual(allowed.most);
      for (const [start, length] of ['xw', 'yh']) {
        const before = shown[start] - allowed.area[start];
        const after = allowed.area[length] - shown[length] - before;
        const error =
          shown[length] < allowed.area[length]
            ? Math.abs(before - after)
            : Math.max(before, after);
        expect(error).toBeLessThan(1e-5);
      }
    }),
  );
});

test('zooming in on an image that fills the screen keeps the focal point', () => {
  const allowed = limitsFor(
    {x: 0, y: 0, w: 4000, h: 3000},
    {x: 0, y: 0, w: 400, h: 300},
  );
  const home = viewAt(allowed);
  fc.assert(
    fc.property(
      between(0, 400),
      between(0, 300),
      between(0.1, 0.8),
      (x, y, scale) => {
        const zoomed = zoomTo(allowed, home, {x, y}, scale);
        expect(toScreen(zoomed, toImage(home, {x, y}))).toEqual(near({x, y}));
      },
    ),
  );
});

test('stretching stays near the limits, and can be undone', () => {
  fc.assert(
    fc.property(limits, between(0.02, 200), (allowed, zoom) => {
      const shown = stretch(allowed, allowed.least * zoom);
      expect(shown).toBeGreaterThan(allowed.least / 1.35);
      expect(shown).toBeLessThan(allowed.most * 1.35);
      expect(unstretch(allowed, shown) / allowed.least).toBeCloseTo(zoom, 6);
    }),
  );
});

describe('1×', () => {
  const phone = {x: 0, y: 0, w: 390, h: 700};
  const atHome = (w, h) => {
    const image = {x: 0, y: 0, w, h};
    return rectToScreen(viewAt(limitsFor(image, phone)), image);
  };

  test('fits the whole image, centred', () => {
    expect(atHome(3900, 3000)).toEqual({x: 0, y: 200, w: 390, h: 300});
  });

  test('fits the width of a tall image, from the top', () => {
    expect(atHome(780, 15000)).toEqual({x: 0, y: 0, w: 390, h: 7500});
  });

  test('is not the least zoom of a tall image, at which all of it shows', () => {
    expect(limitsFor({x: 0, y: 0, w: 780, h: 14000}, phone).least).toBe(0.05);
  });
});

test('turning the screen keeps the zoom and the middle', () => {
  const image = {x: 0, y: 0, w: 4000, h: 3000};
  const upright = limitsFor(image, {x: 0, y: 0, w: 400, h: 700});
  const turned = limitsFor(image, {x: 0, y: 0, w: 700, h: 300});
  const before = zoomTo(upright, viewAt(upright), {x: 150, y: 330}, 0.6);
  const after = viewAt(turned, placeOf(upright, before));
  expect(after.scale / turned.least).toBeCloseTo(6);
  expect(toImage(after, centreOf(turned.area))).toEqual(
    near(toImage(before, centreOf(upright.area))),
  );
});

test('a view’s place gives that view again', () => {
  fc.assert(
    fc.property(limits, view, point, (allowed, wanted, focus) => {
      const shown = confine(allowed, wanted, focus);
      const again = viewAt(allowed, placeOf(allowed, shown));
      expect(again.scale / shown.scale).toBeCloseTo(1, 9);
      expect(Math.hypot(again.x - shown.x, again.y - shown.y)).toBeLessThan(1);
    }),
  );
});

test('either end of a long page is still its end on a shorter screen', () => {
  const page = {x: 0, y: 0, w: 400, h: 9000};
  const [tall, short] = [700, 500].map(h =>
    limitsFor(page, {x: 0, y: 0, w: 400, h}),
  );
  const carried = y => viewAt(short, placeOf(tall, {scale: 1, x: 0, y})).y;
  expect([0, -8300].map(carried)).toEqual([0, -8500]);
});
