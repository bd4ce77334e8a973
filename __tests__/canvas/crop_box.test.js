import fc from 'fast-check';
import {
  dragBox,
  fitRatio,
  handleAt,
  handlePoint,
  HANDLES,
  RATIOS,
} from '../../src/canvas/crop_box';
import {contains} from '../../src/canvas/rect';

const whole = (min, max) => fc.integer({min, max});
const side = fc.oneof(whole(1, 12), whole(1, 15000));
const axis = side.chain(limit =>
  whole(1, limit).chain(length =>
    fc.tuple(whole(0, limit - length), fc.constant(length), fc.constant(limit)),
  ),
);
const scene = fc
  .tuple(
    axis,
    axis,
    fc.constantFrom(...Object.values(RATIOS)),
    fc.double({min: 0.1, max: 900, noNaN: true}),
  )
  .map(([[x, w, width], [y, h, height], ratio, least]) => ({
    outer: {x, y, w, h},
    box: fitRatio({x, y, w, h}, ratio),
    rules: {bounds: {x: 0, y: 0, w: width, h: height}, ratio, least},
  }));
const offset = fc.double({min: -20000, max: 20000, noNaN: true});
const shift = fc.record({x: offset, y: offset});
const INSIDE = {across: 0, down: 0};
const grabbed = fc.constantFrom(INSIDE, ...HANDLES);
const RUNS = {numRuns: 1000};

function expectSound(box, within, ratio) {
  expect(Object.values(box).every(Number.isInteger)).toBe(true);
  expect(Math.min(box.w, box.h)).toBeGreaterThanOrEqual(1);
  expect(contains(within, box)).toBe(true);
  expect(
    Math.abs(box.h - box.w / (ratio ?? box.w / box.h)),
  ).toBeLessThanOrEqual(0.5);
}

test('a ratio gives the largest box of its shape inside the one set by hand', () => {
  fc.assert(
    fc.property(scene, ({outer, box, rules}) => {
      expectSound(box, outer, rules.ratio);
      expect(box.w === outer.w || box.h === outer.h).toBe(true);
    }),
    RUNS,
  );
});

test('any drag leaves whole pixels inside the image, in the locked ratio', () => {
  fc.assert(
    fc.property(scene, grabbed, shift, ({box, rules}, handle, by) => {
      const dragged = dragBox(box, handle, by, rules);
      expectSound(dragged, rules.bounds, rules.ratio);
      expect(dragged.w).toBeGreaterThanOrEqual(Math.min(box.w, rules.least));
    }),
    RUNS,
  );
});

test('a handle does not jump when grabbed', () => {
  fc.assert(
    fc.property(scene, grabbed, ({box, rules}, handle) => {
      expect(dragBox(box, handle, {x: 0, y: 0}, rules)).toEqual(box);
    }),
    RUNS,
  );
});

test('the opposite corner stays put, so the box never flips', () => {
  const corners = HANDLES.filter(({across, down}) => across && down);
  fc.assert(
    fc.property(
      scene,
      fc.constantFrom(...corners),
      shift,
      ({box, rules}, corner, by) => {
        const opposite = {across: -corner.across, down: -corner.down};
        expect(handlePoint(dragBox(box, corner, by, rules), opposite)).toEqual(
          handlePoint(box, opposite),
        );
      },
    ),
    RUNS,
  );
});

test('dragging inside moves the box, up to the edge', () => {
  const rules = {bounds: {x: 0, y: 0, w: 500, h: 500}};
  expect(
    dragBox({x: 100, y: 100, w: 200, h: 50}, INSIDE, {x: 900, y: -30.4}, rules),
  ).toEqual({x: 300, y: 70, w: 200, h: 50});
});

test.each([
  [
    {x: 79, y: 79},
    {across: -1, down: -1},
  ],
  [{x: 77, y: 100}, null],
  [
    {x: 300, y: 109},
    {across: 1, down: 0},
  ],
  [
    {x: 300, y: 106},
    {across: 1, down: -1},
  ],
  [{x: 150, y: 115}, INSIDE],
])('a finger at %j holds %j', (finger, handle) => {
  expect(handleAt({x: 100, y: 100, w: 200, h: 30}, finger)).toEqual(handle);
});
