import {Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import {applyView, clipTo} from '../../src/canvas/skia/drawing';
import {drawMarks} from '../../src/canvas/marks/paint';
import {distance} from '../../src/canvas/geometry/rect';
import {rectToScreen, toImage} from '../../src/canvas/geometry/viewport';
import {PEN_COLORS, PEN_WIDTHS} from '../../src/utils/pen';
import {flattened} from '../support/photos';
import {countDifferences, makeImage, pixelsOf} from '../support/pixels';
import {line, openCanvas} from './replay';

// Of the screen and the image. It is wider than one tile of cached ink.
const SIZE = {width: 600, height: 160};
const MAX_STEPS = 50;
// Skia shades an edge a little differently where a tile's clip cuts it.
const TOLERANCE = 96;

const whole = (min, max) => fc.integer({min, max});
const point = fc.tuple(whole(0, SIZE.width), whole(0, SIZE.height));
const mostly = (usual, ...others) =>
  fc.oneof(
    {weight: 4, arbitrary: fc.constant(usual)},
    {weight: 1, arbitrary: fc.constantFrom(...others)},
  );
const gestureEnd = {
  meanwhile: mostly([], ['undo'], ['redo'], ['undo', 'redo']),
  end: mostly('up', 'up', 'cancel'),
};
const command = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({name: fc.constant(name), ...fields}),
});
const anyCommand = fc.oneof(
  command('draw', 18, {
    tool: fc.constantFrom('pen', 'highlighter'),
    from: point,
    to: point,
    steps: fc.constantFrom(1, 3, 60),
    color: fc.constantFrom(...Object.values(PEN_COLORS)),
    size: fc.constantFrom(...PEN_WIDTHS),
    holds: mostly(false, true),
    ...gestureEnd,
  }),
  command('erase', 3, {at: point, ...gestureEnd}),
  command('crop', 1, {ratio: fc.constantFrom('1:1', '4:3', '16:9', null)}),
  command('zoom', 1, {at: point, factor: fc.constantFrom(0.1, 1.3, 4)}),
  command('undo', 3),
  command('redo', 2),
  command('look', 2),
  command('save', 1),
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
  return (
    Math.hypot(from.x + t * dx - x, from.y + t * dy - y) -
    Math.max(width, 2) / 2
  );
}

function snapped([x0, y0], [x1, y1]) {
  const degrees =
    (Math.atan2(Math.abs(y1 - y0), Math.abs(x1 - x0)) * 180) / Math.PI;
  return [degrees >= 85 ? x0 : x1, degrees <= 5 ? y0 : y1];
}

/** The file's own drawing, at any view. */
function renderAfresh({scene: {view}, markup: {frame, marks: kept}}) {
  const image = makeImage(SIZE.width, SIZE.height, 'gray', canvas => {
    applyView(canvas, view);
    clipTo(canvas, frame);
    canvas.clear(Skia.Color('white'));
    drawMarks(Skia, canvas, kept, frame, 1);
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

  function travel(direction) {
    canvas.press(direction);
    model[direction]();
    canvas.wait(scene.steps.length > 0 ? 500 : 0);
  }

  /** A change of the crop under a finger ends its action there, and keeps it. */
  function endGesture(finger, {meanwhile, end}, commit) {
    let isOver = false;
    for (const direction of meanwhile) {
      const {crop} = model.now();
      canvas.frame();
      travel(direction);
      if (!isOver && crop !== model.now().crop) {
        isOver = true;
        commit();
      }
    }
    canvas[end](finger);
    if (!isOver && end === 'up') {
      commit();
    }
  }

  return {
    draw({tool, from, to, steps, color, size, holds, ...ending}) {
      const [start, finger] = [onImage(from), onImage(to)];
      const length = Math.hypot(finger[0] - start[0], finger[1] - start[1]);
      const straightens = holds && length > 50;
      const mark = {
        tool,
        color,
        width: (size * (tool === 'pen' ? 1 : 2)) / scene.view.scale,
        from: inImage(start),
        to: inImage(straightens ? snapped(start, finger) : finger),
      };
      canvas.pickUp(tool, {color, size});
      canvas.down(start);
      line(start, finger, steps).forEach(([x, y], step) => {
        const bow = straightens ? Math.sin((step * Math.PI) / steps) : 0;
        canvas.move([x + bow, y + bow]);
      });
      canvas.move(finger);
      canvas.wait(straightens ? 560 : 0);
      endGesture(finger, ending, () =>
        model.step({marks: [...model.now().marks, mark]}),
      );
    },
    erase({at, ...ending}) {
      // Off the pixel grid, so that no gap is exactly the eraser's reach.
      const finger = onImage(at).map(value => Math.abs(value - 0.123));
      const [tip, reach] = [inImage(finger), 12 / scene.view.scale];
      canvas.press('chooseTool', 'eraser');
      canvas.down(finger);
      const hit = model.now().marks.filter(mark => gapTo(mark, tip) <= reach);
      endGesture(finger, ending, () => {
        const marks = model.now().marks.filter(mark => !hit.includes(mark));
        if (marks.length < model.now().marks.length) {
          model.step({marks});
        }
      });
    },
    crop({ratio}) {
      const {cropping} = markup;
      canvas.press('chooseTool', 'crop');
      canvas.press(ratio ? cropping.chooseRatio : cropping.reset, ratio);
      const crop = ratio && cropping.box;
      canvas.press('applyCrop');
      if (JSON.stringify(crop) !== JSON.stringify(model.now().crop)) {
        model.step({crop});
      }
    },
    zoom: ({at: [x, y], factor}) =>
      canvas.zoomBy({x: x + 0.37, y: y + 0.21}, factor),
    undo: () => travel('undo'),
    redo: () => travel('redo'),
    look() {
      const shown = canvas.look();
      expect(countDifferences(shown, renderAfresh(canvas), TOLERANCE)).toBe(0);
    },
    save() {
      const {marks: kept, frame} = markup;
      canvas.resize({width: frame.w, height: frame.h});
      canvas.zoomBy({x: 0, y: 0}, 0.01);
      const saved = flattened(canvas.source, kept, frame);
      expect(countDifferences(canvas.look(), saved, TOLERANCE)).toBe(0);
      canvas.resize(SIZE);
    },
  };
}

function expectSameEdit(markup, model) {
  const {marks, crop} = model.now();
  const summary = ({tool, color, width}) => [tool, color, width];
  expect(markup.marks.map(summary)).toEqual(marks.map(summary));
  const strays = markup.marks.filter(({points}, index) => {
    const pointAt = at => ({x: points.at(at), y: points.at(at + 1)});
    const {from, to} = marks[index];
    return distance(pointAt(0), from) + distance(pointAt(-2), to) > 1e-6;
  });
  expect([strays, markup.crop, markup.can_undo, markup.can_redo]).toEqual([
    [],
    crop,
    model.canUndo(),
    model.canRedo(),
  ]);
}

test('random edits match a simple model, and the screen matches the file', () => {
  const commands = fc.array(anyCommand, {minLength: 220, maxLength: 260});
  fc.assert(
    fc.property(commands, played => {
      const canvas = openCanvas({...SIZE, screen: SIZE});
      const model = makeModel();
      const players = playersFor(canvas, model);
      for (const {name, ...details} of [...played, {name: 'save'}]) {
        players[name](details);
        expectSameEdit(canvas.markup, model);
      }
      canvas.close();
    }),
    {numRuns: 4, endOnFailure: true},
  );
});
