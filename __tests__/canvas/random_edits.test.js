import fc from 'fast-check';
import {applyView, clipTo} from '../../src/canvas/drawing';
import {piecesOf} from '../../src/canvas/ink/curve';
import {drawPiece, makeInkPaint} from '../../src/canvas/ink/paint';
import {rectToScreen, toImage} from '../../src/canvas/viewport';
import {PEN_COLORS, PEN_WIDTHS} from '../../src/utils/pen';
import {countDifferences, makeImage, pixelsOf} from '../support/pixels';
import {line, openCanvas} from './replay';

// Wider than one tile of cached ink.
const SCREEN = {width: 600, height: 160};
const MAX_STEPS = 50;

const whole = (min, max) => fc.integer({min, max});
const point = fc.tuple(whole(0, SCREEN.width), whole(0, SCREEN.height));
const command = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({name: fc.constant(name), ...fields}),
});
const anyCommand = fc.oneof(
  command('draw', 16, {
    from: point,
    to: point,
    steps: fc.constantFrom(1, 3, 60),
    color: fc.constantFrom(...Object.values(PEN_COLORS)),
    width: fc.constantFrom(...PEN_WIDTHS),
  }),
  command('erase', 2, {at: point}),
  command('crop', 1, {ratio: fc.constantFrom('1:1', '4:3', '16:9')}),
  command('zoom', 1, {at: point, factor: fc.constantFrom(0.1, 1.3, 4)}),
  command('undo', 3),
  command('redo', 2),
  command('look', 2),
);

/** Whole snapshots in a list: too slow for the app, and plainly right. */
function makeModel() {
  let states = [{marks: [], crop: null}];
  let at = 0;
  return {
    now: () => states[at],
    canUndo: () => at > 0,
    canRedo: () => at < states.length - 1,
    undo: () => (at = Math.max(at - 1, 0)),
    redo: () => (at = Math.min(at + 1, states.length - 1)),
    step(change) {
      states = [...states.slice(0, at + 1), {...states[at], ...change}].slice(
        -MAX_STEPS - 1,
      );
      at = states.length - 1;
    },
  };
}

/** From a point to the edge of a straight mark's ink. */
function gapTo({from, to, width}, {x, y}) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along =
    ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const t = Math.min(Math.max(along, 0), 1);
  return Math.hypot(from.x + t * dx - x, from.y + t * dy - y) - width / 2;
}

function renderAfresh({scene: {view}, markup: {frame, strokes}}) {
  const paint = makeInkPaint();
  const image = makeImage(SCREEN.width, SCREEN.height, 'gray', canvas => {
    applyView(canvas, view);
    clipTo(canvas, frame);
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    strokes.flatMap(piecesOf).forEach(piece => drawPiece(canvas, piece, paint));
  });
  return pixelsOf(image);
}

function playersFor(canvas, model) {
  const {scene, markup} = canvas;
  const inImage = ([x, y]) => toImage(scene.view, {x, y});
  // Keeps a finger far enough inside the image that hidden ink is out of reach.
  function onImage([x, y]) {
    const shown = rectToScreen(scene.view, markup.frame);
    const within = (value, start, length) =>
      Math.min(Math.max(value, start + 21), start + length - 21);
    return [within(x, shown.x, shown.w), within(y, shown.y, shown.h)];
  }

  return {
    draw({from, to, steps, color, width}) {
      const ends = [onImage(from), onImage(to)];
      canvas.press('chooseTool', 'pen');
      canvas.press('chooseColor', color);
      canvas.press('chooseWidth', width);
      canvas.swipe(line(...ends, steps));
      const mark = {
        color,
        width: width / scene.view.scale,
        from: inImage(ends[0]),
        to: inImage(ends[1]),
      };
      model.step({marks: [...model.now().marks, mark]});
    },
    erase({at}) {
      // Off the pixel grid, so that no gap is exactly the eraser's reach.
      const tip = onImage(at).map(value => value + 0.123);
      canvas.press('chooseTool', 'eraser');
      canvas.swipe([tip]);
      const marks = model
        .now()
        .marks.filter(
          mark => gapTo(mark, inImage(tip)) * scene.view.scale > 12,
        );
      if (marks.length < model.now().marks.length) {
        model.step({marks});
      }
    },
    crop({ratio}) {
      canvas.press('chooseTool', 'crop');
      canvas.press('chooseRatio', ratio);
      const {box} = markup;
      canvas.press('leaveCrop');
      if (JSON.stringify(box) !== JSON.stringify(model.now().crop)) {
        model.step({crop: box});
      }
    },
    zoom: ({at: [x, y], factor}) =>
      canvas.zoomBy({x: x + 0.37, y: y + 0.21}, factor),
    undo: () => [canvas.press('undo'), model.undo()],
    redo: () => [canvas.press('redo'), model.redo()],
    // Skia shades an edge a little differently where a tile's clip cuts it.
    look: () =>
      expect(countDifferences(canvas.look(), renderAfresh(canvas), 96)).toBe(0),
  };
}

test('random edits match a simple model, and the cached ink a fresh render', () => {
  const commands = fc.array(anyCommand, {minLength: 200, maxLength: 260});
  fc.assert(
    fc.property(commands, played => {
      const canvas = openCanvas({width: 1213, height: 317, screen: SCREEN});
      const model = makeModel();
      const players = playersFor(canvas, model);
      for (const {name, ...details} of [...played, {name: 'look'}]) {
        players[name](details);
        const {strokes, crop, can_undo, can_redo} = canvas.markup;
        const {marks} = model.now();
        expect(
          strokes.map(({color, width, points}) => [color, width, points[0]]),
        ).toEqual(marks.map(({color, width, from}) => [color, width, from.x]));
        expect([crop, can_undo, can_redo]).toEqual([
          model.now().crop,
          model.canUndo(),
          model.canRedo(),
        ]);
      }
      canvas.close();
    }),
    {numRuns: 5, endOnFailure: true},
  );
});
