// Work is counted in pieces drawn into tiles, each of which takes a ms here.
import {JsiSkCanvas} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import {PEN_COLORS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, isRed} from '../support/pixels';
import {clock, line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
const BLUE = [10, 132, 255];
const MOST_IN_A_FRAME = 16;

const {drawPath} = JsiSkCanvas.prototype;
let drawn = 0;
let msPerPiece = 0;
JsiSkCanvas.prototype.drawPath = function (...args) {
  drawn++;
  clock.now += msPerPiece;
  drawPath.apply(this, args);
};

function piecesDrawnBy(action) {
  const before = drawn;
  action();
  return drawn - before;
}

/** Runs frames until none is due, and gives the work of each. */
function finish(canvas, afterEach = () => {}) {
  const frames = [];
  for (let isDue = true; isDue;) {
    frames.push(piecesDrawnBy(() => (isDue = canvas.frame())));
    clock.now += 16;
    afterEach();
  }
  return frames;
}

/** A black blot of `count` strokes, around the middle. */
function openBlotted(count) {
  msPerPiece = 0;
  const canvas = openCanvas();
  canvas.pickUp('pen', {color: PEN_COLORS.black, size: 16});
  for (let index = 0; index < count; index++) {
    const y = 180 + (index % 40);
    canvas.swipe(line([150, y], [250, y], 2));
    canvas.frame();
  }
  canvas.pickUp('pen', {color: PEN_COLORS.red});
  msPerPiece = 1;
  return canvas;
}

function expectScreenIsFile(canvas) {
  const {strokes, frame} = canvas.markup;
  const saved = flattened(canvas.source, strokes, frame);
  expect(countDifferences(canvas.look(), saved, 40)).toBe(0);
}

test.each([
  ['a zoom', canvas => canvas.zoomBy({x: 200, y: 200}, 4)],
  ['an undo', canvas => canvas.press('undo')],
  ['a turn of the screen', canvas => canvas.resize({width: 500, height: 300})],
  ['opening Crop', canvas => canvas.press('chooseTool', 'crop')],
  ['the 101st stroke', canvas => canvas.swipe([[20, 20]])],
])('%s repaints a little in each frame, with ink on show', (_, change) => {
  const canvas = openBlotted(100);
  expect(piecesDrawnBy(() => change(canvas))).toBe(0);
  const frames = finish(canvas, () => {
    const {width, height, at} = canvas.look();
    expect(at(width / 2, height / 2)).toEqual(BLACK);
  });
  expect(frames.length).toBeGreaterThan(4);
  expect(Math.max(...frames)).toBeLessThanOrEqual(MOST_IN_A_FRAME);
});

test('ink is exactly sharp once a repaint ends', () => {
  const canvas = openBlotted(80);
  canvas.zoomBy({x: 200, y: 172}, 8);
  expect(canvas.look().at(200, 173)).not.toEqual(BLACK);
  finish(canvas);
  const {at} = canvas.look();
  expect([at(200, 171), at(200, 172)]).toEqual([WHITE, BLACK]);
  expect(canvas.scene.board.layers).toHaveLength(2);
});

test('a stroke and a pinch that begin during a repaint answer in the next frame', () => {
  const canvas = openBlotted(90);
  canvas.zoomBy({x: 200, y: 200}, 2);
  canvas.frame();
  canvas.swipe(line([200, 20], [200, 380], 60));
  const {at} = canvas.look();
  expect([20, 200, 380].every(y => isRed(at(200, y)))).toBe(true);

  canvas.down([100, 100], [100, 200]);
  canvas.move([150, 100], [150, 200]);
  expect(isRed(canvas.look().at(250, 200))).toBe(true);
  expect(canvas.scene.board.wet).not.toEqual([]);
});

test('a repaint for a view that the fingers have left waits', () => {
  const canvas = openBlotted(90);
  canvas.zoomBy({x: 200, y: 200}, 2);
  canvas.frame();
  canvas.down([100, 100], [100, 200]);
  canvas.move([150, 100], [150, 200]);
  expect(piecesDrawnBy(canvas.frame)).toBe(0);
});

test('strokes that are undone and redone during a repaint keep their order', () => {
  const canvas = openBlotted(90);
  canvas.press('undo');
  canvas.swipe(line([50, 60], [350, 60]));
  canvas.pickUp('pen', {color: PEN_COLORS.blue});
  canvas.swipe(line([200, 20], [200, 100]));
  canvas.press('undo');
  canvas.press('redo');
  finish(canvas, () => expect(canvas.look().at(200, 60)).toEqual(BLUE));
  expectScreenIsFile(canvas);
});

test('an eraser that keeps moving does not hold back the repaint', () => {
  const canvas = openBlotted(30);
  const columns = Array.from({length: 30}, (_, at) => 20 + 12 * at);
  canvas.pickUp('pen', {size: 4});
  columns.forEach(x => canvas.swipe(line([x, 20], [x, 380], 1)));
  finish(canvas);
  canvas.press('chooseTool', 'eraser');
  canvas.down([380, 30]);
  for (const x of columns.toReversed().slice(0, 25)) {
    canvas.move([x, 30]);
    canvas.frame();
  }
  expect(canvas.look().at(columns.at(-1), 300)).toEqual(WHITE);
});

test('undo repaints among 100 strokes at most, however many were drawn', () => {
  const canvas = openBlotted(260);
  const frames = piecesDrawnBy(() => [canvas.press('undo'), finish(canvas)]);
  expect(frames).toBeLessThan(100);
  expectScreenIsFile(canvas);
});

test('a move draws only the tip, however long the stroke', () => {
  const canvas = openBlotted(0);
  const path = line([20, 20], [380, 380], 300);
  canvas.down(path[0]);
  const work = path.map(point =>
    piecesDrawnBy(() => [canvas.move(point), canvas.frame()]),
  );
  expect(Math.max(...work)).toBe(2);
});
