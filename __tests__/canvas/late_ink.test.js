// The background's answers come late or never, among later strokes, undos and zooms.
import {act, fireEvent} from '@testing-library/react-native';
import fc from 'fast-check';
import {toScreen} from '../../src/canvas/geometry/viewport';
import {flattened} from '../support/photos';
import {countDifferences} from '../support/pixels';
import {inkThread, line, openCanvas} from './replay';

// Two tiles wide. Each mark starts at a spot of its own, along the top.
const SIZE = {width: 640, height: 100};
const SPOTS = 20;
const spotOf = index => ({x: 16 + 32 * index, y: 10});

const command = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({name: fc.constant(name), ...fields}),
});
const anyCommand = fc.oneof(
  command('draw', 4, {
    tool: fc.constantFrom('pen', 'pen', 'highlighter'),
    // A long mark has too many pieces to be drawn directly, and crosses others.
    isLong: fc.constantFrom(false, false, true),
    hasFrames: fc.boolean(),
  }),
  command('erase', 2, {pick: fc.nat(), end: fc.constantFrom('up', 'cancel')}),
  command('undo', 4),
  command('redo', 3),
  command('zoom', 1, {factor: fc.constantFrom(0.5, 1.002)}),
  command('answer', 5),
  command('finish', 1),
  command('fail', 1),
);

function playersFor(canvas, look) {
  const fingerOn = spot => Object.values(toScreen(canvas.scene.view, spot));
  return {
    draw({tool, isLong, hasFrames}) {
      const index = canvas.markup.next_id;
      if (index < SPOTS) {
        const [x, y] = fingerOn(spotOf(index));
        const across = line([x, 80], [x + (x < 320 ? 300 : -300), 90], 150);
        canvas.pickUp(tool, {size: 4});
        const path = [...line([x, y], [x, 80], 2), ...(isLong ? across : [])];
        canvas.down(path[0]);
        path.forEach((point, at) => {
          canvas.move(point);
          if (hasFrames && at % 10 === 0) {
            canvas.frame();
          }
        });
        canvas.up(path.at(-1));
        expect(look()[index]).toBe(true);
      }
    },
    erase({pick, end}) {
      const finger = fingerOn(spotOf(pick % (canvas.markup.next_id || 1)));
      canvas.press('chooseTool', 'eraser');
      canvas.down(finger);
      canvas[end](finger);
    },
    undo: () => canvas.press('undo'),
    redo: () => canvas.press('redo'),
    zoom: ({factor}) => canvas.zoomBy({x: 320, y: 50}, factor),
    answer: () => inkThread.waiting.shift()?.answer(),
    /** For good, so that the canvas is opened again from the store. */
    fail() {
      const job = inkThread.waiting.shift();
      if (job) {
        act(() => job.fail(new Error('its worker stopped')));
        canvas.catchUp();
        fireEvent.press(canvas.tree.getByTestId('canvas-retry'));
        canvas.attach();
        canvas.finishInk();
      }
    },
    finish: () => canvas.finishInk(look),
  };
}

test('a mark only ever comes or goes as the edit says, and ends as in the file', () => {
  const steps = fc.array(fc.tuple(anyCommand, fc.nat(3)), {minLength: 70});
  fc.assert(
    fc.property(steps, played => {
      const canvas = openCanvas({...SIZE, screen: SIZE});
      const {markup} = canvas;
      canvas.frame();
      inkThread.isSlow = true;
      let seen = Array(SPOTS).fill(false);

      function look() {
        const {at} = canvas.look();
        const kept = markup.marks.map(({id}) => id);
        seen = seen.map((was, index) => {
          const {x, y} = toScreen(canvas.scene.view, spotOf(index));
          const isSeen = at(x, y)[2] < 200;
          if (isSeen !== was && isSeen !== kept.includes(index)) {
            throw new Error(`Mark ${index} ${was ? 'vanished' : 'came back'}`);
          }
          return isSeen;
        });
        return seen;
      }

      const players = playersFor(canvas, look);
      for (const [{name, ...details}, frames] of played) {
        players[name](details);
        if (frames > 0) {
          look();
        }
      }
      players.zoom({factor: 0.5});
      players.finish();
      const saved = flattened(canvas.source, markup.marks, markup.frame);
      expect(countDifferences(canvas.look(), saved, 96)).toBe(0);
      canvas.close();
      canvas.source.dispose();
    }),
    {numRuns: 12, endOnFailure: true},
  );
});

test('dense ink that returns brings back no mark that went in the same frame', () => {
  const canvas = openCanvas({...SIZE, screen: SIZE});
  const look = () =>
    [0, 1, 2].map(index => canvas.look().at(spotOf(index).x, 10)[2] < 200);
  const {draw, undo, erase} = playersFor(canvas, look);
  [true, false, false].forEach(isLong => draw({tool: 'pen', isLong}));
  inkThread.isSlow = true;
  undo();
  undo();
  erase({pick: 0, end: 'up'});
  expect(look()).toEqual([false, false, false]);
  undo();
  expect(look()).toEqual([true, false, false]);
});
