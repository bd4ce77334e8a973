import fc from 'fast-check';
import {rectToScreen, toImage, toScreen} from '../../src/canvas/viewport';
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
    expect(canvas.markup.strokes).toHaveLength(2);
    expect(canvas.scene.view.scale).toBe(1);
  });

  test('has sharp ink once the fingers rest, before they lift', () => {
    const canvas = openCanvas();
    canvas.swipe(line([200, 100], [200, 300]));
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
    canvas.press('chooseWidth', 16);
    canvas.swipe(line([100, 100], [100, 300]));
    canvas.swipe(...spread(20, 80));
    canvas.wait(1000);
    canvas.down([0, 150], [0, 250]);
    canvas.move([300, 150], [300, 250]);
    expect(canvas.look().at(100, 200)).toEqual([255, 59, 48]);
  });
});
