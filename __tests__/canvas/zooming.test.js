import fc from 'fast-check';
import {scrollbarOf} from '../../src/canvas/touch/scrollbar';
import {
  rectToScreen,
  toImage,
  toScreen,
} from '../../src/canvas/geometry/viewport';
import {line, openCanvas} from './replay';

const near = ({x, y}) => ({x: expect.closeTo(x, 4), y: expect.closeTo(y, 4)});
const middleOf = ([x0, y0], [x1, y1]) => ({x: (x0 + x1) / 2, y: (y0 + y1) / 2});
const spread = (from, to) => [
  line([200 - from, 200], [200 - to, 200]),
  line([200 + from, 200], [200 + to, 200]),
];
const finger = fc.tuple(
  fc.integer({min: 0, max: 400}),
  fc.integer({min: 0, max: 400}),
);
const pair = fc.tuple(finger, finger);

function openZoomed(options) {
  const canvas = openCanvas(options);
  canvas.swipe(...spread(20, 80));
  canvas.wait(1000);
  return canvas;
}

function doubleTap(canvas, point) {
  canvas.swipe([point]);
  canvas.wait(100);
  canvas.swipe([point]);
  canvas.wait(1000);
}

describe.each([
  ['Editor', false],
  ['Viewer', true],
])('in the %s', (_, isViewer) => {
  test('the point between the fingers stays between them, and the view springs back', () => {
    const canvas = openCanvas({isViewer});
    const {scene} = canvas;
    fc.assert(
      fc.property(pair, fc.array(pair, {minLength: 1}), (start, moves) => {
        const held = toImage(scene.view, middleOf(...start));
        canvas.down(...start);
        for (const fingers of moves) {
          canvas.move(...fingers);
          expect(toScreen(scene.view, held)).toEqual(
            near(middleOf(...fingers)),
          );
        }
        canvas.up(...moves.at(-1));
        canvas.wait(1000);
        const {x, y, w, h} = rectToScreen(scene.view, scene.limits.frame);
        expect(scene.view.scale).toBeLessThan(8.0001);
        expect(Math.max(x, y, 400 - x - w, 400 - y - h)).toBeLessThan(0.01);
      }),
    );
  });

  test('lifting or adding a finger moves nothing, past the limits too', () => {
    const canvas = openCanvas({isViewer});
    canvas.down([190, 200], [210, 200]);
    canvas.move([10, 100], [390, 250]);
    const {view} = canvas.scene;
    expect(view.scale).toBeGreaterThan(8);
    canvas.up(null, [390, 250]);
    canvas.wait(500);
    canvas.move([10.001, 100]);
    canvas.down(null, [300, 300]);
    canvas.move(null, [300.0001, 300]);
    expect(canvas.scene.view).toEqual({
      scale: expect.closeTo(view.scale, 3),
      x: expect.closeTo(view.x, 1),
      y: expect.closeTo(view.y, 1),
    });
  });
});

describe('the Viewer', () => {
  test('double-taps to 3× around the tap, and from any zoom to 1×', () => {
    const canvas = openCanvas({isViewer: true});
    doubleTap(canvas, [100, 150]);
    expect(canvas.scene.view).toEqual({scale: 3, x: -200, y: -300});
    canvas.swipe(...spread(40, 80));
    doubleTap(canvas, [100, 150]);
    expect(canvas.scene.view).toEqual({scale: 1, x: 0, y: 0});
  });

  test('tells of a tap only once no second can follow, and of no other touch', () => {
    const canvas = openCanvas({isViewer: true});
    canvas.swipe(line([100, 150], [103, 152], 2));
    canvas.wait(250);
    expect(canvas.actions).toEqual([]);
    canvas.wait(100);
    expect(canvas.actions).toEqual([{tap: true}]);
    expect(canvas.scene.view).toEqual({scale: 1, x: 0, y: 0});

    doubleTap(canvas, [100, 150]);
    canvas.swipe(line([300, 300], [250, 250], 4));
    canvas.wait(50);
    // This one only stops the fling.
    canvas.swipe([[200, 200]]);
    canvas.wait(1000);
    expect(canvas.actions).toHaveLength(1);
  });

  test('takes a tap right after a fling that had nowhere to go', () => {
    const canvas = openCanvas({isViewer: true});
    canvas.swipe(line([200, 300], [200, 100], 4));
    canvas.wait(50);
    canvas.swipe([[200, 200]]);
    canvas.wait(400);
    expect(canvas.actions).toEqual([{tap: true}]);
  });

  test('flings as far as the edge', () => {
    const canvas = openZoomed({isViewer: true});
    canvas.swipe(line([100, 200], [300, 200], 4));
    expect(canvas.scene.view.x).toBe(-400);
    canvas.wait(1000);
    expect(canvas.scene.view.x).toBeCloseTo(0);
  });

  test('stops a fling at a touch', () => {
    const canvas = openZoomed({isViewer: true});
    canvas.swipe(line([100, 200], [200, 200]));
    canvas.wait(50);
    const {view} = canvas.scene;
    canvas.down([200, 200]);
    canvas.wait(1000);
    expect(view.x).toBeGreaterThan(-500);
    expect(canvas.scene.view).toBe(view);
  });

  test('does not fling from a finger that had stopped', () => {
    const canvas = openZoomed({isViewer: true});
    canvas.down([100, 200]);
    canvas.move([150, 200]);
    canvas.move([200, 200]);
    canvas.wait(300);
    canvas.up([200, 200]);
    canvas.wait(1000);
    expect(canvas.scene.view.x).toBe(-500);
  });
});

describe('the Editor', () => {
  test('takes a double tap as two dots', () => {
    const canvas = openCanvas();
    doubleTap(canvas, [100, 150]);
    expect(canvas.markup.marks).toHaveLength(2);
    expect(canvas.scene.view.scale).toBe(1);
  });

  test('knows its zoom, and returns to 1× when asked', () => {
    const canvas = openZoomed();
    const {viewpoint} = canvas.markup;
    expect(viewpoint.zoom).toBe(4);
    canvas.press(viewpoint.resetZoom);
    canvas.wait(300);
    expect([viewpoint.zoom, canvas.scene.view]).toEqual([
      1,
      {scale: 1, x: 0, y: 0},
    ]);
  });

  test('is never left zoomed by less than its button shows', () => {
    const canvas = openCanvas();
    canvas.swipe(...spread(100, 104));
    canvas.wait(1000);
    expect(canvas.scene.view.scale).toBe(1);
  });

  test('flings with two fingers that lift one after the other', () => {
    const canvas = openZoomed();
    canvas.down([100, 150], [100, 250]);
    for (const x of [120, 140, 160, 180]) {
      canvas.wait(16);
      canvas.move([x, 150], [x, 252]);
    }
    canvas.up([180, 150]);
    canvas.wait(16);
    canvas.up(null, [180, 252]);
    const {x} = canvas.scene.view;
    canvas.wait(1000);
    expect(canvas.scene.view.x).toBeGreaterThan(x + 200);
  });

  test('does not fling from a pinch around a still finger', () => {
    const canvas = openCanvas();
    canvas.swipe(
      line([200, 200], [200, 200], 4),
      line([240, 200], [360, 200], 4),
    );
    const {view} = canvas.scene;
    canvas.wait(1000);
    expect(canvas.scene.view).toEqual(view);
  });

  test.each([
    ['the tool', canvas => canvas.press('chooseTool', 'crop')],
    ['the screen', canvas => canvas.resize({width: 300, height: 400})],
  ])('ends a stroke where it is when %s changes under it', (_, change) => {
    const canvas = openCanvas();
    canvas.down([100, 100]);
    canvas.move([200, 100]);
    change(canvas);
    const {view} = canvas.scene;
    canvas.move([200, 300]);
    canvas.up([200, 300]);
    expect(canvas.markup.marks.map(({points}) => points.slice(-2))).toEqual([
      [200, 100],
    ]);
    expect(canvas.scene.view).toEqual(view);
  });

  test('lets go of a pinch when the screen changes under it', () => {
    const canvas = openCanvas();
    canvas.down([180, 200], [220, 200]);
    canvas.move([150, 200], [250, 200]);
    canvas.resize({width: 300, height: 400});
    const {view} = canvas.scene;
    canvas.move([149, 200], [251, 200]);
    expect(canvas.scene.view).toEqual(view);
  });

  test('has sharp ink once the fingers rest, before they lift', () => {
    const canvas = openCanvas();
    canvas.swipe(line([200, 100], [200, 300]));
    canvas.frame();
    canvas.down([180, 200], [220, 200]);
    canvas.move([40, 200], [360, 200]);
    const greenAcrossEdge = () =>
      [215, 216].map(x => canvas.look().at(x, 200)[1]);
    expect(greenAcrossEdge()).not.toEqual([59, 255]);
    canvas.wait(250);
    expect(greenAcrossEdge()).toEqual([59, 255]);
  });

  test('keeps showing ink that a pan brings in from off screen', () => {
    const canvas = openCanvas();
    canvas.pickUp('pen', {size: 16});
    canvas.swipe(line([100, 100], [100, 300]));
    canvas.swipe(...spread(20, 80));
    canvas.wait(1000);
    canvas.down([0, 150], [0, 250]);
    canvas.move([300, 150], [300, 250]);
    expect(canvas.look().at(100, 200)).toEqual([255, 59, 48]);
  });
});

describe('a long page', () => {
  const openLong = options =>
    openCanvas({
      photo: {
        width: 800,
        height: 8000,
        overview: null,
      },
      ...options,
    });

  test('opens at its top, as wide as the screen, and pinches out whole', () => {
    const canvas = openLong();
    expect(canvas.scene.view).toEqual({scale: 0.5, x: 0, y: 0});
    canvas.swipe(...spread(190, 15));
    canvas.wait(1000);
    expect(canvas.scene.view).toEqual({scale: 0.05, x: 180, y: 0});
    expect(scrollbarOf(canvas.scene)).toBeNull();
  });

  test('has a scrollbar that shows the place', () => {
    const canvas = openLong({isViewer: true});
    const isMarked = y => canvas.look().at(395, y)[0] > 170;
    expect([isMarked(20), isMarked(380)]).toEqual([true, false]);
    canvas.swipe(line([200, 390], [200, -4000]));
    expect([isMarked(20), isMarked(380)]).toEqual([false, true]);
  });

  test.each([
    ['Editor', false],
    ['Viewer', true],
  ])(
    'is scrolled by its scrollbar in the %s, which stays under the finger',
    (_, isViewer) => {
      const canvas = openLong({isViewer});
      canvas.down([388, 30]);
      canvas.move([380, 130]);
      expect(scrollbarOf(canvas.scene).top).toBeCloseTo(105);
      canvas.move([300, 450]);
      canvas.up([300, 450]);
      canvas.wait(1000);
      expect(canvas.scene.view).toEqual({scale: 0.5, x: 0, y: -3600});
      expect(canvas.actions).toEqual([]);
    },
  );

  test('takes ink that leaves its mark sideways, from the first point, and ink beside it', () => {
    const canvas = openLong();
    canvas.swipe(line([390, 30], [200, 34], 40));
    canvas.swipe(line([390, 200], [390, 300]));
    expect(canvas.markup.marks.map(({points}) => points.slice(0, 2))).toEqual([
      [780, 60],
      [780, 400],
    ]);
  });

  test('stays as wide as the screen when two fingers wobble as they scroll', () => {
    const canvas = openLong();
    canvas.swipe(line([150, 380], [158, 100]), line([250, 380], [250, 100]));
    canvas.wait(1000);
    expect(canvas.scene.view).toMatchObject({scale: 0.5, x: 0});
  });

  test('double-taps from the whole page back to 1×, at the tap', () => {
    const canvas = openLong({isViewer: true});
    canvas.zoomBy({x: 200, y: 0}, 0.01);
    doubleTap(canvas, [200, 300]);
    expect(canvas.scene.view).toEqual({scale: 0.5, x: 0, y: -2700});
  });
});
