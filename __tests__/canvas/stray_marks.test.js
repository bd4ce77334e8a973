import {line, openCanvas} from './replay';

const LONG = {photo: {width: 400, height: 8000, overview: null}};
const upright = x => line([x, 100], [x, 300]);

describe.each(['pen', 'highlighter', 'cover', 'eraser'])(
  'with the %s',
  tool => {
    /** One stroke to undo and one to redo, on a long page. */
    function openWithHistory() {
      const canvas = openCanvas(LONG);
      [100, 300].forEach(x => canvas.swipe(upright(x)));
      canvas.press('undo');
      canvas.press('chooseTool', tool);
      return canvas;
    }

    test.each([
      [15, 200, 0],
      [39, 450, 0],
      [120, 299, 0],
      [41, 300, 1],
    ])(
      'a slide of %i px and %i ms before a pinch makes %i steps',
      (px, ms, steps) => {
        const canvas = openWithHistory();
        const end = [100 + 0.6 * px, 200 + 0.8 * px];
        canvas.down([100, 200]);
        canvas.move(end);
        canvas.wait(ms);
        canvas.down(null, [end[0] + 50, end[1]]);
        canvas.move(null, [end[0] + 150, end[1]]);
        canvas.up(null, [end[0] + 150, end[1]]);
        // The finger that stays draws nothing.
        canvas.move([90, 150]);
        canvas.up([90, 150]);
        const {undoStack, redoStack} = canvas.markup.history;
        expect([undoStack.length, redoStack.length]).toEqual([
          1 + steps,
          1 - steps,
        ]);
        expect(canvas.scene.view.scale).toBeCloseTo(3);
      },
    );

    test.each([
      [
        'first',
        [
          [200, -20],
          [100, 200],
        ],
      ],
      [
        'second',
        [
          [100, 200],
          [200, -20],
        ],
      ],
    ])('a pinch whose %s finger is on the top bar only zooms', (_, fingers) => {
      const canvas = openWithHistory();
      const {history} = canvas.markup;
      const spread = fingers.map(([x, y]) => [x, y < 0 ? y : 380]);
      canvas.down(fingers[0]);
      canvas.down(null, fingers[1]);
      canvas.move(...spread);
      canvas.up(...spread);
      expect(canvas.markup.history).toBe(history);
      expect(canvas.scene.view.scale).toBeGreaterThan(1.5);
    });

    test('a tap that stops a fling does nothing else', () => {
      const canvas = openWithHistory();
      const {history} = canvas.markup;
      canvas.swipe(...[150, 250].map(x => line([x, 300], [x, 260], 4)));
      canvas.wait(50);
      const {view} = canvas.scene;
      canvas.swipe(line([100, 100], [104, 105], 2));
      canvas.wait(1000);
      expect(canvas.markup.history).toBe(history);
      expect(canvas.scene.view).toEqual(view);
    });
  },
);

test('a stroke that stops a fling is drawn from where the finger landed', () => {
  const canvas = openCanvas(LONG);
  canvas.swipe(...[150, 250].map(x => line([x, 300], [x, 200], 4)));
  canvas.wait(50);
  canvas.swipe(line([100, 100], [200, 100], 25));
  const [{points}] = canvas.markup.marks;
  expect(points.slice(0, 2)).toEqual([100, 100 - canvas.scene.view.y]);
});

test('ink lands under the finger on a canvas that lies below and beside bars', () => {
  const canvas = openCanvas({screen: {x: 60, y: 50, width: 400, height: 400}});
  canvas.swipe([[160, 250]]);
  canvas.swipe([[30, 250]]);
  expect(canvas.markup.marks.map(({points}) => points.slice(0, 2))).toEqual([
    [100, 200],
  ]);
});
