// What the screen shows while the background has yet to paint, and what it costs.
import {JsiSkCanvas} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import {JsiSkPathBuilder} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkPathBuilder';
import {act} from '@testing-library/react-native';
import {PEN_COLORS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, isRed} from '../support/pixels';
import {inkThread, line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

afterEach(() => jest.restoreAllMocks());

/** The first arguments of a canvas method's calls during `action`, by thread. */
function callsOf(method, action) {
  const calls = {ui: [], background: []};
  const real = JsiSkCanvas.prototype[method];
  const spy = jest.spyOn(JsiSkCanvas.prototype, method);
  spy.mockImplementation(function (...args) {
    calls[inkThread.isRunning ? 'background' : 'ui'].push(args[0]);
    return real.apply(this, args);
  });
  action();
  spy.mockRestore();
  return calls;
}

/** A black blot of `count` strokes around the middle, and a background that stalls. */
function openBlotted(count, options) {
  const canvas = openCanvas(options);
  canvas.pickUp('pen', {color: PEN_COLORS.black, size: 16});
  for (let index = 0; index < count; index++) {
    const y = 180 + (index % 40);
    canvas.swipe(line([150, y], [250, y], 2));
  }
  canvas.pickUp('pen', {color: PEN_COLORS.red});
  canvas.frame();
  inkThread.isSlow = true;
  return canvas;
}

function expectScreenIsFile(canvas) {
  const {marks, frame} = canvas.markup;
  const saved = flattened(canvas.source, marks, frame);
  expect(countDifferences(canvas.look(), saved, 40)).toBe(0);
}

const upright = (x, steps = 200) => line([x, 20], [x, 380], steps);

test.each([
  ['a zoom', canvas => canvas.zoomBy({x: 200, y: 200}, 4)],
  ['two undos', canvas => [canvas.press('undo'), canvas.press('undo')]],
  ['a turn of the screen', canvas => canvas.resize({width: 500, height: 300})],
  ['opening Crop', canvas => canvas.press('chooseTool', 'crop')],
])('%s is repainted in the background, with ink on show', (_, change) => {
  const canvas = openBlotted(60);
  const {ui, background} = callsOf('drawPath', () => {
    change(canvas);
    canvas.finishInk(() => {
      const {width, height, at} = canvas.look();
      expect(at(width / 2, height / 2)).toEqual(BLACK);
    });
  });
  expect(background.length).toBeGreaterThan(10);
  expect(ui).toHaveLength(0);
});

test('ink is exactly sharp once a repaint ends', () => {
  const canvas = openBlotted(40);
  canvas.zoomBy({x: 200, y: 172}, 8);
  expect(canvas.look().at(200, 173)).not.toEqual(BLACK);
  canvas.finishInk();
  const {at} = canvas.look();
  expect([at(200, 171), at(200, 172)]).toEqual([WHITE, BLACK]);
  expect(canvas.scene.ink.grids).toHaveLength(2);
});

test.each([
  ['before it is painted', () => {}],
  ['once it is painted', canvas => canvas.finishInk()],
  [
    'after a zoom',
    canvas => [canvas.zoomBy({x: 200, y: 200}, 2), canvas.finishInk()],
  ],
  [
    'after a later one was undone',
    canvas => {
      canvas.swipe(upright(100));
      canvas.finishInk();
      canvas.press('undo');
      canvas.finishInk();
    },
  ],
])('the last stroke is undone in the next frame, %s', (_, meanwhile) => {
  const canvas = openBlotted(60);
  canvas.swipe(upright(200));
  meanwhile(canvas);
  expect(isRed(canvas.look().at(200, 200))).toBe(true);
  canvas.press('undo');
  canvas.finishInk(() => {
    const {at} = canvas.look();
    expect([at(200, 200), at(200, 60)]).toEqual([BLACK, WHITE]);
  });
});

test('among a few marks, erase, undo and redo wait for no background', () => {
  const canvas = openBlotted(0);
  canvas.swipe(upright(100, 8));
  canvas.pickUp('highlighter');
  canvas.swipe(line([20, 300], [380, 300]));
  canvas.pickUp('pen', {color: PEN_COLORS.blue});
  canvas.swipe(line([20, 100], [380, 100]));
  canvas.swipe(upright(300, 8));
  canvas.finishInk();
  canvas.press('chooseTool', 'eraser');
  canvas.swipe([[100, 300]]);
  expect(canvas.markup.marks).toHaveLength(2);
  expectScreenIsFile(canvas);
  canvas.finishInk();
  for (const step of ['undo', 'undo', 'undo', 'redo', 'redo']) {
    canvas.press(step);
    expectScreenIsFile(canvas);
  }
});

test('a repaint for a view that the fingers have left waits', () => {
  const canvas = openBlotted(40, {density: 3});
  canvas.zoomBy({x: 200, y: 200}, 8);
  canvas.frame();
  canvas.down([100, 100], [100, 200]);
  canvas.move([150, 100], [150, 200]);
  inkThread.waiting.shift().answer();
  canvas.frame();
  expect(inkThread.waiting).toEqual([]);
});

test('an eraser that keeps moving does not hold back the repaint', () => {
  const canvas = openBlotted(30);
  const columns = Array.from({length: 8}, (_, at) => 150 + 14 * at);
  canvas.pickUp('pen', {size: 2});
  columns.forEach(x => canvas.swipe(upright(x, 1)));
  canvas.finishInk();
  canvas.press('chooseTool', 'eraser');
  canvas.down([100, 30]);
  for (const x of columns.slice(0, -1)) {
    canvas.move([x, 30]);
    inkThread.waiting.shift()?.answer();
    canvas.frame();
  }
  expect(canvas.look().at(columns[3], 300)).toEqual(WHITE);
});

test('drawing costs no more as it goes on, however late the other threads are', () => {
  const canvas = openBlotted(10, {
    width: 600,
    screen: {width: 600, height: 400},
  });
  const paths = [
    line([580, 20], [420, 380], 130),
    ...[200, 250, 300].map(x => upright(x, 30)),
  ];
  const counts = paths.flatMap(path => {
    canvas.down(path[0]);
    const work = path.map(point =>
      callsOf('drawPath', () => [canvas.move(point), canvas.frame()]),
    );
    canvas.up(path.at(-1));
    return work.map(({ui}) => ui.length);
  });
  expect(Math.max(...counts)).toBeLessThanOrEqual(4);
  expect(isRed(canvas.look().at(500, 200))).toBe(true);
  const stalled = canvas.look();
  canvas.finishInk();
  expect(countDifferences(stalled, canvas.look(), 40)).toBe(0);
});

test('the ink under a new stroke is not redrawn', () => {
  const canvas = openBlotted(60);
  canvas.swipe(upright(100, 2));
  canvas.finishInk();
  const {background} = callsOf('drawPath', () => {
    canvas.swipe(upright(200, 2));
    canvas.finishInk();
  });
  expect(background).toHaveLength(2);
});

test('a tile has only the spans that can touch it', () => {
  const canvas = openBlotted(0);
  canvas.swipe(upright(200, 20));
  canvas.finishInk();
  const cubicTo = jest.spyOn(JsiSkPathBuilder.prototype, 'cubicTo');
  canvas.zoomBy({x: 200, y: 200}, 8);
  canvas.finishInk();
  expect(cubicTo).toHaveBeenCalledTimes(4);
});

test('no frame uploads more than its share, also for a grid out of sight', () => {
  const canvas = openBlotted(0, {density: 3});
  const seen = new Set([canvas.source]);
  let most = 0;
  function countUploads() {
    const {ui} = callsOf('drawImageOptions', canvas.frame);
    const fresh = [...new Set(ui)].filter(image => !seen.has(image));
    fresh.forEach(image => seen.add(image));
    const areas = fresh.map(image => image.width() * image.height());
    most = Math.max(
      most,
      areas.reduce((sum, area) => sum + area, 0),
    );
  }
  canvas.zoomBy({x: 200, y: 200}, 1.05);
  canvas.swipe([
    [0, 0],
    [400, 0],
    [0, 400],
    [400, 400],
  ]);
  canvas.finishInk(countUploads);
  canvas.zoomBy({x: 200, y: 200}, 0.5);
  canvas.finishInk(countUploads);
  expect(seen.size).toBeGreaterThan(18);
  expect(most * 4).toBeLessThanOrEqual(4.5e6);
});

test('the highlighter’s layers are no larger than its ink', () => {
  const canvas = openBlotted(1);
  canvas.pickUp('highlighter');
  canvas.swipe(line([100, 30], [200, 30]));
  canvas.finishInk();
  canvas.down([100, 370]);
  canvas.move([150, 370]);
  const clip = jest.spyOn(JsiSkCanvas.prototype, 'clipRect');
  const {saveLayer} = JsiSkCanvas.prototype;
  const sizes = new Set();
  jest.spyOn(JsiSkCanvas.prototype, 'saveLayer').mockImplementation(function (
    ...args
  ) {
    sizes.add(clip.mock.lastCall[0]);
    return saveLayer.apply(this, args);
  });
  canvas.frame();
  const areas = [...sizes].map(({width, height}) => width * height);
  expect(areas).toHaveLength(2);
  expect(Math.max(...areas)).toBeLessThan(130 * 30);
});

test('a background that fails gives a message, and keeps the edit', () => {
  const canvas = openBlotted(1);
  canvas.swipe(upright(300));
  canvas.down([100, 20]);
  canvas.move([100, 380]);
  act(() => inkThread.waiting[0].fail(new Error('there is not enough memory')));
  canvas.catchUp();
  expect(canvas.tree.getByText(/not enough memory/)).toBeTruthy();
  expect(canvas.markup.marks).toHaveLength(3);
});
