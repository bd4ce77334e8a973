import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {dragBox, fitRatio, RATIOS} from '../../src/canvas/crop/box';
import {handleAt, handlePoint, HANDLES} from '../../src/canvas/crop/handles';
import {
  centreOf,
  contains,
  inflate,
  nearestIn,
  shifted,
} from '../../src/canvas/geometry/rect';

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
  .map(([[x, w, width], [y, h, height], ratio, least]) => {
    const outer = {x, y, w, h};
    const bounds = {x: 0, y: 0, w: width, h: height};
    return {
      outer,
      box: ratio ? fitRatio(outer, ratio, centreOf(outer), bounds) : outer,
      rules: {bounds, ratio, least, pivot: centreOf(outer)},
    };
  });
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

describe('a finger', () => {
  const AREA = {x: 0, y: 0, w: 900, h: 900};
  const screenBox = fc.record({
    x: whole(32, 200),
    y: whole(32, 200),
    w: whole(6, 600),
    h: whole(6, 600),
  });
  const wobble = reach =>
    fc.record({x: whole(-reach, reach), y: whole(-reach, reach)});

  test('near the middle moves the box, however small it is', () => {
    fc.assert(
      fc.property(screenBox, wobble(13), (box, off) => {
        const finger = nearestIn(
          inflate(box, -1.5),
          shifted(centreOf(box), off),
        );
        expect(handleAt(box, AREA, finger)).toEqual(INSIDE);
      }),
    );
  });

  test('has 44 px to take each handle by, around where it is drawn', () => {
    fc.assert(
      fc.property(screenBox, fc.constantFrom(...HANDLES), (box, handle) => {
        const drawn = handlePoint(box, handle);
        const outward = by =>
          shifted(drawn, {x: handle.across * by, y: handle.down * by});
        const hits = Array.from({length: 100}, (_, at) => at - 49.75).filter(
          by => isDeepStrictEqual(handleAt(box, AREA, outward(by)), handle),
        );
        // A corner's target is a rectangle, which this crosses aslant.
        if (handle.across === 0 || handle.down === 0) {
          expect(hits).toHaveLength(44);
        }
        expect(hits[0]).toBeLessThan(0);
        expect(hits.at(-1)).toBeGreaterThan(21);
      }),
    );
  });

  test('takes a side anywhere along it, and nothing further out', () => {
    const box = {x: 100, y: 100, w: 300, h: 300};
    expect(handleAt(box, AREA, {x: 140, y: 95})).toEqual({across: 0, down: -1});
    expect(handleAt(box, AREA, {x: 140, y: 77})).toBeNull();
  });
});
