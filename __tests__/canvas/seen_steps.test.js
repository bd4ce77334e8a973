import {toImage, toScreen} from '../../src/canvas/geometry/viewport';
import {PEN_COLORS} from '../../src/utils/pen';
import {line, openCanvas} from './replay';

function openLongPage() {
  const canvas = openCanvas({
    photo: {width: 400, height: 8000, overview: null},
  });
  canvas.pickUp('pen', {size: 16});
  return Object.assign(canvas, {
    underline: () => canvas.swipe(line([100, 200], [300, 200])),

    scrollBy(px) {
      const at = y => [150, 250].map(x => [x, y]);
      canvas.down(...at(200));
      canvas.move(...at(200 - px));
      canvas.wait(120);
      canvas.up(...at(200 - px));
    },

    /** What shows at a row of the image: 'ink', 'bare', or null off screen. */
    shownAt(row) {
      const {at} = canvas.look();
      const {x, y} = toScreen(canvas.scene.view, {x: 200, y: row});
      if (y < 0 || y >= 399) {
        return null;
      }
      const [red, green] = at(x, y);
      return red > green + 20 ? 'ink' : 'bare';
    },

    /** For each row, what it shows in turn during the next `ms`. */
    watch(ms, ...rows) {
      const seen = rows.map(() => []);
      for (let left = ms; left > 0; left -= 64) {
        rows.forEach((row, index) => seen[index].push(canvas.shownAt(row)));
        canvas.wait(64);
      }
      return seen.map(states =>
        states.filter((state, at) => state && state !== states[at - 1]),
      );
    },
  });
}

test('a stroke that is off screen comes into view, and only then goes or returns', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.scrollBy(3000);
  canvas.press('undo');
  expect(canvas.watch(600, 200)).toEqual([['ink', 'bare']]);
  canvas.scrollBy(3000);
  canvas.press('redo');
  expect(canvas.watch(600, 200)).toEqual([['bare', 'ink']]);
});

test('two quick taps show each step in turn', () => {
  const canvas = openLongPage();
  for (const px of [2000, 2000]) {
    canvas.underline();
    canvas.scrollBy(px);
  }
  canvas.press('undo');
  canvas.press('undo');
  expect(canvas.watch(1000, 2200, 200)).toEqual([
    ['ink', 'bare'],
    ['ink', 'bare'],
  ]);
});

test('after eight quick taps each step was seen, and the view is soon still', () => {
  const canvas = openLongPage();
  const rows = Array.from({length: 8}, (_, at) => 200 + 900 * at);
  rows.forEach(() => [canvas.underline(), canvas.scrollBy(900)]);
  const seen = rows.map(() => new Set());
  function watch(ms) {
    for (let left = ms; left > 0; left -= 16) {
      canvas.wait(16);
      const {y} = toImage(canvas.scene.view, {x: 0, y: 200});
      const at = rows.findIndex(row => Math.abs(row - y) < 30);
      seen[at]?.add(canvas.shownAt(rows[at]));
    }
  }
  rows.forEach((_, tap) => [canvas.press('undo'), watch(tap < 7 ? 96 : 496)]);
  expect(canvas.frame()).toBe(false);
  expect(seen).toEqual(rows.map(() => new Set(['ink', 'bare'])));
});

test('a finger that lands finds every waiting step made', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.swipe(line([100, 100], [300, 100]));
  canvas.scrollBy(3000);
  canvas.press('undo');
  canvas.press('undo');
  canvas.scrollBy(-3000);
  expect([100, 200].map(canvas.shownAt)).toEqual(['bare', 'bare']);
});

test.each(['pen', 'cover'])(
  'a %s mark with 5 px at the edge is brought in first',
  tool => {
    const canvas = openLongPage();
    canvas.pickUp(tool, {color: PEN_COLORS.red});
    canvas.swipe(line([100, 150], [300, 250]));
    canvas.scrollBy(245);
    canvas.press('undo');
    expect(canvas.watch(600, 200)).toEqual([['ink', 'bare']]);
  },
);

test('a mark that is whole at the edge goes at once', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.scrollBy(188);
  const {view} = canvas.scene;
  canvas.press('undo');
  expect(canvas.watch(400, 200)).toEqual([['bare']]);
  expect(canvas.scene.view).toBe(view);
});

test('a zoom into the corner of a cover has it in view', () => {
  const canvas = openCanvas();
  canvas.press('chooseTool', 'cover');
  canvas.swipe(line([50, 50], [350, 350]));
  canvas.zoomBy({x: 340, y: 60}, 4);
  canvas.press('undo');
  expect(canvas.scene.steps).toEqual([]);
});

test('a step that is partly in view shows at once, and moves nothing', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.zoomBy({x: 200, y: 200}, 6);
  const {view} = canvas.scene;
  canvas.press('undo');
  expect(canvas.watch(400, 200)).toEqual([['bare']]);
  expect(canvas.scene.view).toBe(view);
});

test('a box drawn around the part in view is off screen, and is shown whole', () => {
  const canvas = openCanvas();
  const corners = [
    [60, 60],
    [340, 60],
    [340, 340],
    [60, 340],
    [60, 60],
  ];
  canvas.swipe(corners.slice(1).flatMap((to, at) => line(corners[at], to)));
  canvas.zoomBy({x: 200, y: 200}, 4);
  canvas.press('undo');
  canvas.wait(600);
  expect(canvas.scene.view.scale).toBeLessThan(400 / 280);
  expect(canvas.markup.viewpoint.zoom).toBe(1.3);
});

test('an erase of strokes that lie screens apart is shown whole', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.scrollBy(800);
  canvas.underline();
  canvas.press('accept', {erasedIds: canvas.markup.marks.map(({id}) => id)});
  canvas.scrollBy(3000);
  canvas.press('undo');
  canvas.wait(600);
  expect([200, 1000].map(canvas.shownAt)).toEqual(['ink', 'ink']);
});

test('a finger that lands on the way finds the step already made', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.scrollBy(3000);
  canvas.press('undo');
  canvas.wait(300);
  expect(canvas.shownAt(200)).toBe('ink');
  canvas.down([50, 50]);
  expect(canvas.shownAt(200)).toBe('bare');
});

test('a finger that holds Undo, on a bar, does not stop the view', () => {
  const canvas = openLongPage();
  canvas.underline();
  canvas.scrollBy(3000);
  canvas.down([30, 440]);
  canvas.press('undo');
  canvas.wait(64);
  canvas.up([30, 440]);
  expect(canvas.watch(600, 200)).toEqual([['ink', 'bare']]);
});
