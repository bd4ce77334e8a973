import Haptics from '../../src/api/Haptics';
import {flattened} from '../support/photos';
import {countDifferences, isRed} from '../support/pixels';
import {line, openCanvas} from './replay';

jest.mock('../../src/api/Haptics', () => ({tap: jest.fn()}));

const WHITE = [255, 255, 255];
const upright = x => line([x, 50], [x, 350]);
const wave = count =>
  Array.from({length: count}, (_, at) => [
    20 + at * 2.4,
    200 + 80 * Math.sin(at / 9),
  ]);

describe('the pen', () => {
  test('starts under the finger and ends where it lifts', () => {
    const canvas = openCanvas({width: 800, height: 800});
    canvas.down([50, 60]);
    expect(isRed(canvas.look().at(50, 60))).toBe(true);
    canvas.move([150, 60]);
    canvas.up([150, 200]);
    expect(canvas.markup.marks).toMatchObject([
      {tool: 'pen', width: 8, points: [100, 120, 300, 120, 300, 400]},
    ]);
    expect(isRed(canvas.look().at(150, 200))).toBe(true);
  });

  test('makes a round dot of a tap', () => {
    const canvas = openCanvas();
    canvas.pickUp('pen', {size: 16});
    canvas.swipe([[100, 100]]);
    const {at} = canvas.look();
    expect([at(106, 100), at(100, 93)].every(isRed)).toBe(true);
    expect(at(107, 107)).toEqual(WHITE);
  });

  test.each([2, 24, 25, 49, 150])(
    'changes no pixel as it lifts from %i points',
    count => {
      const canvas = openCanvas();
      const [first, ...rest] = wave(count);
      canvas.down(first);
      rest.forEach(point => canvas.move(point));
      const live = canvas.look();
      canvas.up(rest.at(-1));
      expect(countDifferences(live, canvas.look(), 2)).toBe(0);
    },
  );

  test('draws finer ink when zoomed in', () => {
    const canvas = openCanvas();
    canvas.zoomBy({x: 200, y: 200}, 4);
    canvas.swipe(upright(200));
    expect(canvas.markup.marks[0].width).toBe(1);
  });

  test('keeps quick strokes, in order, while the store is busy', () => {
    const canvas = openCanvas();
    canvas.isStoreBusy = true;
    [100, 200, 300].forEach(x => canvas.swipe(upright(x)));
    expect(isRed(canvas.look().at(300, 200))).toBe(true);
    canvas.catchUp();
    expect(canvas.markup.marks.map(({points}) => points[0])).toEqual([
      100, 200, 300,
    ]);
  });

  test('makes no step of a stroke beside the image, or of one that the system takes', () => {
    const canvas = openCanvas({height: 100});
    canvas.swipe(line([50, 20], [350, 20]));
    canvas.down([100, 200]);
    canvas.move([300, 200]);
    canvas.cancel();
    expect(canvas.markup.can_undo).toBe(false);
    expect(canvas.look().at(200, 200)).toEqual(WHITE);
  });

  test('saves what was on screen, after a zoom, a crop and a turn of the screen', () => {
    const canvas = openCanvas({width: 600, height: 400});
    canvas.zoomBy({x: 200, y: 200}, 3);
    canvas.swipe(wave(120));
    canvas.press('chooseTool', 'crop');
    canvas.press(canvas.markup.cropping.reset);
    canvas.press(canvas.markup.cropping.chooseRatio, '1:1');
    canvas.press('applyCrop');
    canvas.resize({width: 700, height: 300});
    canvas.swipe(line([250, 40], [450, 250]));
    canvas.resize({width: 400, height: 400});
    const {marks, frame} = canvas.markup;
    const saved = flattened(canvas.source, marks, frame);
    expect(isRed(saved.at(200, 193))).toBe(true);
    expect(countDifferences(canvas.look(), saved, 3)).toBe(0);
  });
});

describe('the eraser', () => {
  function openWith(...paths) {
    const canvas = openCanvas();
    paths.forEach(path => canvas.swipe(path));
    canvas.press('chooseTool', 'eraser');
    return canvas;
  }

  test('removes strokes as it passes between its samples, as one step', () => {
    const canvas = openWith(upright(100), upright(200), upright(300));
    canvas.down([50, 200]);
    canvas.move([350, 200]);
    expect(canvas.look().at(200, 100)).toEqual(WHITE);
    canvas.up([350, 200]);
    expect(canvas.markup.marks).toHaveLength(0);
    canvas.press('undo');
    expect(canvas.markup.marks).toHaveLength(3);
  });

  test.each([
    [113.9, 0],
    [114.1, 1],
  ])(
    'reaches 12 px from the edge of the ink: at x = %d, %i stay',
    (x, count) => {
      const canvas = openWith(upright(100));
      canvas.swipe([[x, 200]]);
      expect(canvas.markup.marks).toHaveLength(count);
    },
  );

  test('makes no step of a miss inside a bounding box', () => {
    const canvas = openWith(line([50, 50], [350, 350]));
    Haptics.tap.mockClear();
    canvas.swipe(line([300, 80], [320, 120]));
    expect(canvas.markup.history.undoStack).toHaveLength(1);
    expect(Haptics.tap).not.toHaveBeenCalled();
  });

  test('leaves ink that a crop hides', () => {
    const canvas = openWith(line([100, 10], [300, 10]));
    canvas.press('chooseTool', 'crop');
    canvas.press(canvas.markup.cropping.chooseRatio, '16:9');
    canvas.press('applyCrop');
    canvas.press('chooseTool', 'eraser');
    canvas.swipe(line([200, 0], [200, 400]));
    expect(canvas.markup.marks).toHaveLength(1);
  });

  test('is undone in the same stacking order, with a light tap for each', () => {
    const canvas = openWith(upright(200));
    canvas.pickUp('pen', {color: '#000000'});
    canvas.swipe(line([50, 200], [350, 200]));
    canvas.press('chooseTool', 'eraser');
    Haptics.tap.mockClear();
    canvas.swipe([[200, 60]]);
    canvas.press('undo');
    const {at} = canvas.look();
    expect(isRed(at(200, 100))).toBe(true);
    expect(at(200, 200)).toEqual([0, 0, 0]);
    expect(Haptics.tap).toHaveBeenCalledTimes(2);
  });
});

describe('history', () => {
  test('leaves 10 strokes after 60 strokes and 60 undos', () => {
    const canvas = openCanvas();
    for (let count = 0; count < 60; count++) {
      canvas.swipe(upright(20 + count * 6));
    }
    for (let count = 0; count < 60; count++) {
      canvas.press('undo');
    }
    const {at} = canvas.look();
    expect(canvas.markup.marks).toHaveLength(10);
    expect(isRed(at(74, 200))).toBe(true);
    expect(at(80, 200)).toEqual(WHITE);
  });

  test('holds the strokes themselves, and no copies', () => {
    const canvas = openCanvas();
    [100, 200].forEach(x => canvas.swipe(upright(x)));
    const {marks, undoStack} = canvas.markup.history;
    expect(undoStack.map(({added}) => added.length)).toEqual([1, 1]);
    expect(undoStack[0].added[0]).toBe(marks[0]);
  });
});
