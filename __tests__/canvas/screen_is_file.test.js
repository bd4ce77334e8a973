import {flattened} from '../support/photos';
import {countDifferences, isRed} from '../support/pixels';
import {line, openCanvas} from './replay';

const WHITE = [255, 255, 255];
const upright = x => line([x, 50], [x, 350]);
const saved = ({source, markup}) =>
  flattened(source, markup.marks, markup.frame);

/** How many px of red ink a row holds, counting faint ones by their share. */
const inkAcross = ({width, at}, y) =>
  Array.from({length: width}, (_, x) => (255 - at(x, y)[1]) / 196).reduce(
    (sum, share) => sum + share,
  );

function cropTo(canvas, choose) {
  canvas.press('chooseTool', 'crop');
  canvas.press(() => choose(canvas.markup.cropping));
  canvas.press('applyCrop');
  canvas.wait(500);
}

describe('the thinnest ink is 2 px of the file, there and on screen,', () => {
  test('at 8× on a small image', () => {
    const canvas = openCanvas({width: 200, height: 200});
    canvas.pickUp('pen', {size: 2});
    canvas.zoomBy({x: 200, y: 200}, 8);
    canvas.swipe(upright(200));
    expect(inkAcross(saved(canvas), 100)).toBeCloseTo(2, 1);
    expect(inkAcross(canvas.look(), 200) / 16).toBeCloseTo(2, 1);

    canvas.press('chooseTool', 'eraser');
    canvas.swipe([[227, 200]]);
    expect(canvas.markup.marks).toEqual([]);
  });

  test('and once a wider crop makes the file shrink', () => {
    const screen = {width: 400, height: 100};
    const canvas = openCanvas({width: 8192, height: 100, screen});
    cropTo(canvas, cropping => cropping.chooseRatio('1:1'));
    canvas.pickUp('pen', {size: 2});
    canvas.swipe(line([200, 10], [200, 90]));
    expect(inkAcross(saved(canvas), 50)).toBeCloseTo(2, 1);

    canvas.press('chooseTool', 'crop');
    canvas.press(canvas.markup.cropping.reset);
    canvas.press('applyCrop');
    canvas.zoomBy({x: 200, y: 50}, 100);
    canvas.wait(500);
    const {scale} = canvas.scene.view;
    expect(inkAcross(saved(canvas), 25)).toBeCloseTo(2, 1);
    expect(inkAcross(canvas.look(), 50) / scale / 2).toBeCloseTo(2, 0);
  });
});

describe.each([false, true])('with the store busy: %s,', isStoreBusy => {
  const STEPS = [['undo'], ['undo', 'redo'], ['undo', 'undo', 'redo']];

  test.each(STEPS.flatMap(steps => ['up', 'cancel'].map(end => [steps, end])))(
    '%j under an eraser, then %s, leaves the same ink on screen and in the file',
    (steps, end) => {
      const canvas = openCanvas();
      [100, 200, 300].forEach(x => canvas.swipe(upright(x)));
      canvas.press('chooseTool', 'eraser');
      canvas.isStoreBusy = isStoreBusy;
      canvas.down([350, 200]);
      canvas.move([150, 200]);
      steps.forEach(step => canvas.press(step));
      canvas[end]([150, 200]);
      canvas.catchUp();
      expect(countDifferences(canvas.look(), saved(canvas), 2)).toBe(0);
      expect(canvas.markup.marks).toHaveLength(
        end === 'up' ? 1 : steps.length === 2 ? 3 : 2,
      );
    },
  );
});

describe.each(['pen', 'highlighter'])('%s ink that was never shown', tool => {
  test('stays out when the crop is widened', () => {
    const canvas = openCanvas();
    cropTo(canvas, cropping => cropping.chooseRatio('16:9'));
    canvas.pickUp(tool);
    canvas.swipe(line([200, 20], [200, 380]));
    canvas.press('chooseTool', 'crop');
    canvas.press(canvas.markup.cropping.reset);
    canvas.press('applyCrop');
    canvas.press('chooseTool', 'eraser');
    canvas.wait(500);
    canvas.swipe([[200, 40]]);
    for (const {at} of [canvas.look(), saved(canvas)]) {
      expect([at(200, 85), at(200, 315)]).toEqual([WHITE, WHITE]);
      expect(at(200, 90)).not.toEqual(WHITE);
    }
  });

  test('is not left where a finger strayed over the toolbar', () => {
    const canvas = openCanvas();
    canvas.zoomBy({x: 200, y: 0}, 2);
    canvas.pickUp(tool);
    canvas.swipe(line([200, 300], [200, 490]));
    const {at} = saved(canvas);
    expect(at(200, 199)).not.toEqual(WHITE);
    expect(at(200, 210)).toEqual(WHITE);
  });
});

test.each([
  ['first', [200, 430], [200, 300]],
  ['second', [200, 300], [200, 430]],
])('a pinch whose %s finger lands on the toolbar draws nothing', (_, a, b) => {
  const canvas = openCanvas();
  const spread = ([x, y]) => [x, y < 400 ? y - 150 : y];
  canvas.down(a);
  canvas.wait(40);
  canvas.down(null, b);
  canvas.move(spread(a), spread(b));
  canvas.wait(300);
  canvas.up(spread(a), spread(b));
  expect(canvas.markup.can_undo).toBe(false);
  expect(isRed(canvas.look().at(200, 200))).toBe(false);
  expect(canvas.scene.view.scale).toBeGreaterThan(2);
});
