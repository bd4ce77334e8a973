import fc from 'fast-check';
import {fitRatio, RATIOS} from '../../src/canvas/crop/box';
import {handlePoint, HANDLES} from '../../src/canvas/crop/handles';
import {
  centreOf,
  contains,
  distance,
  inflate,
  intersection,
  overlaps,
  rectOf,
  sameRect,
} from '../../src/canvas/geometry/rect';
import {
  isTall,
  rectToImage,
  rectToScreen,
} from '../../src/canvas/geometry/viewport';
import {
  AREA,
  FOOT,
  HEAD,
  LONG_PAGE,
  openEditor,
  PHOTO,
  SCREEN,
} from './crop_replay';
import {line} from './replay';

const whole = (min, max) => fc.integer({min, max});
const size = fc.constantFrom(
  LONG_PAGE,
  PHOTO,
  {width: 1170, height: 2532},
  {width: 8640, height: 675},
  {width: 40, height: 30},
);
const point = fc.tuple(whole(0, 390), whole(0, 680));
// A finger that began on the canvas can slide off it.
const anywhere = fc.tuple(whole(0, 390), whole(-60, 780));
const ratio = fc.constantFrom(...Object.keys(RATIOS));
const step = (name, fields) => fc.record({name: fc.constant(name), ...fields});

const handleOf = (editor, {across, down}) => editor.handle(across, down);

/**
 * Every pixel of a handle on screen lies on an edge of the box that Apply would
 * take. With `isWhole`, all eight are there.
 */
function expectHandlesOnBox(editor, isWhole) {
  const pixels = editor.handlePixels();
  const box = rectToScreen(editor.scene.view, editor.box());
  const isOnEdge = at =>
    contains(inflate(box, 5), at) && !contains(inflate(box, -1), at);
  expect(pixels.filter(at => !isOnEdge(at))).toEqual([]);
  const isDrawn = handle =>
    pixels.some(at => distance(at, handlePoint(box, handle)) < 6);
  expect(isWhole ? HANDLES.filter(isDrawn) : HANDLES).toEqual(HANDLES);
}

test('after any pinches, drags and ratios, the handles are on the rectangle that is saved', () => {
  const held = {to: anywhere, ms: fc.constantFrom(0, 50, 400)};
  const anyStep = fc.oneof(
    step('handle', {handle: fc.constantFrom(...HANDLES), ...held}),
    step('middle', held),
    step('finger', {from: point, ...held}),
    step('fling', {from: point, to: anywhere}),
    step('pinch', {
      paths: fc.tuple(fc.tuple(point, point), fc.tuple(point, point)),
    }),
    step('ratio', {ratio}),
    step('reset', {}),
    step('reopen', {}),
    step('turn', {}),
  );
  const steps = fc.array(fc.tuple(anyStep, fc.constantFrom(0, 60, 1000)), {
    maxLength: 12,
  });

  fc.assert(
    fc.property(
      size,
      point,
      fc.constantFrom(1, 2, 5, 8),
      steps,
      (image, focus, zoom, played) => {
        const editor = openEditor(image);
        const {scene, markup} = editor;
        function watch(ms) {
          for (let left = ms; left >= 0; left -= 32) {
            const isInSight = overlaps(editor.boxOnScreen(), scene.screen);
            // An offered box is ahead of a fling, at where that will end.
            expect(isInSight || !scene.limits.subject).toBe(true);
            editor.wait(Math.min(left, 32));
          }
        }
        function hold(from, {to, ms}) {
          editor.down(from);
          for (const at of line(from, to, 3)) {
            editor.move(at);
            watch(0);
          }
          watch(ms);
          editor.up(to);
        }
        const play = {
          handle: given => hold(handleOf(editor, given.handle), given),
          middle: given => hold(handleOf(editor, {across: 0, down: 0}), given),
          finger: given => hold(given.from, given),
          fling: ({from, to}) => editor.swipe(line(from, to, 3)),
          // Two fingers keep their hold on the image, and the view springs back.
          pinch({paths}) {
            editor.swipe(...paths);
            editor.wait(300);
          },
          ratio: given => editor.chooseRatio(given.ratio),
          reset: () => editor.press(markup.cropping.reset),
          reopen() {
            editor.press('applyCrop');
            editor.openCrop();
          },
          turn: () =>
            editor.resize({width: scene.screen.h, height: scene.screen.w}),
        };

        editor.pinch(focus, zoom);
        editor.openCrop();
        expectHandlesOnBox(editor, true);
        for (const [given, pause] of played) {
          const before = editor.box();
          play[given.name](given);
          watch(pause);
          const box = editor.box();
          const isByHand = !sameRect(box, before) && scene.limits.subject;
          if (pause === 1000) {
            expectHandlesOnBox(editor, isByHand && !isTall(box));
          }
        }
        editor.wait(1000);
        expectHandlesOnBox(editor, false);
        const framed = editor.box();
        editor.press('applyCrop');
        expect(markup.frame).toEqual(framed);
        editor.close();
      },
    ),
    {numRuns: 30},
  );
});

test('after any pinches, drags, Apply, Cancel and Undo, the Editor at 1× shows what is saved', () => {
  const anyStep = fc.oneof(
    step('pinch', {at: point, factor: fc.constantFrom(0.3, 2, 4)}),
    step('drag', {handle: fc.constantFrom(...HANDLES), to: point}),
    step('ratio', {ratio}),
    ...['open', 'open', 'apply', 'apply', 'cancel', 'undo'].map(name =>
      step(name, {}),
    ),
  );
  const steps = fc.array(anyStep, {minLength: 8, maxLength: 16});
  fc.assert(
    fc.property(size, steps, (image, played) => {
      const editor = openEditor(image);
      const {scene, markup} = editor;
      const kept = [rectOf(image)];
      let before;

      function expectOneX() {
        const {frame} = markup;
        const seen = intersection(
          scene.limits.frame,
          rectToImage(scene.view, scene.screen),
        );
        expect([markup.viewpoint.zoom, scene.limits.frame]).toEqual([1, frame]);
        // A tall one fills the width, and scrolls.
        const sides = isTall(frame) ? ['x', 'w'] : ['x', 'y', 'w', 'h'];
        sides.forEach(key => expect(seen[key]).toBeCloseTo(frame[key]));
      }
      const inCrop = {
        drag: ({handle, to}) => editor.drag(handleOf(editor, handle), to),
        ratio: given => editor.chooseRatio(given.ratio),
        apply() {
          expectHandlesOnBox(editor, false);
          kept.push(
            ...[editor.box()].filter(box => !sameRect(box, kept.at(-1))),
          );
          editor.press('applyCrop');
          expectOneX();
        },
        cancel() {
          editor.press('cancelCrop');
          Object.keys(before).forEach(key =>
            expect(scene.view[key]).toBeCloseTo(before[key]),
          );
        },
      };
      const outside = {
        open() {
          before = scene.view;
          editor.openCrop();
        },
        undo() {
          kept.splice(Math.max(kept.length - 1, 1));
          editor.press('undo');
        },
      };

      for (const given of played) {
        if (given.name === 'pinch') {
          editor.pinch(given.at, given.factor);
        }
        (markup.is_cropping ? inCrop : outside)[given.name]?.(given);
        editor.wait(300);
        expect(markup.frame).toEqual(kept.at(-1));
      }
      editor.press('cancelCrop');
      editor.press(markup.viewpoint.resetZoom);
      editor.wait(300);
      expectOneX();
      editor.close();
    }),
    {numRuns: 40},
  );
});

test('trying ratios never shrinks the box, also with moves between them', () => {
  const tries = fc.array(fc.tuple(ratio, point), {minLength: 4, maxLength: 8});
  fc.assert(
    fc.property(size, fc.option(point), tries, (image, corner, tried) => {
      const editor = openEditor(image);
      editor.openCrop();
      if (corner) {
        editor.drag(handleOf(editor, {across: 1, down: 1}), corner);
      }
      const byHand = editor.box();
      for (const [name, to] of tried) {
        const before = editor.box();
        editor.chooseRatio(name);
        const {w, h} = editor.box();
        const least = RATIOS[name]
          ? fitRatio(byHand, RATIOS[name], centreOf(byHand), rectOf(image))
          : before;
        expect(Math.min(w - least.w, h - least.h)).toBeGreaterThanOrEqual(0);
        editor.drag(handleOf(editor, {across: 0, down: 0}), to);
      }
      editor.close();
    }),
    {numRuns: 30},
  );
});

test('any passage, from one line to three screens, takes scrolling and two inexact drags', () => {
  const screenful = Math.round((SCREEN.height * 1080) / SCREEN.width);
  const passage = fc
    .oneof(whole(65, 400), whole(65, 3 * screenful))
    .chain(h => fc.tuple(whole(0, 15000 - h), fc.constant(h)));
  // How far off the handle a thumb lands, and how far sideways it drifts.
  const thumb = fc.tuple(whole(-80, 80), whole(-18, 18), whole(-40, 40));

  fc.assert(
    fc.property(
      passage,
      whole(-200, 200),
      thumb,
      thumb,
      ([y, h], off, ...thumbs) => {
        const editor = openEditor(LONG_PAGE);
        const rowOnScreen = row => editor.onScreen(0, row)[1];

        /** Drags an edge to a row, first waiting at the screen's edge for it to show. */
        function dragEdge(down, row, [across, miss, drift]) {
          // On a small box, a thumb further in than this means to move it.
          const along = -down * Math.min(miss, editor.boxOnScreen().h / 6);
          const [x, at] = handleOf(editor, {across: 0, down});
          const fingerFor = edge => [x + across + drift, edge + along];
          editor.down([x + across, at + along]);
          editor.move(fingerFor(at - 12 * down));
          for (
            let frames = 0;
            rowOnScreen(row) > FOOT - 8 && frames < 300;
            frames++
          ) {
            editor.move(fingerFor(FOOT + 40));
            editor.wait(16);
          }
          editor.move(fingerFor(rowOnScreen(row)));
          editor.wait(100);
          editor.up(fingerFor(rowOnScreen(row)));
          editor.wait(300);
        }

        editor.scrollTo(y + off);
        editor.openCrop();
        expect(rowOnScreen(y)).toBeGreaterThanOrEqual(HEAD - 0.01);
        dragEdge(-1, y, thumbs[0]);
        dragEdge(1, y + h, thumbs[1]);
        expect(editor.box()).toEqual({x: 0, y, w: 1080, h});
        // It is still at a size to be read.
        expect(editor.boxOnScreen().w).toBeGreaterThan(AREA.w * 0.6);
        editor.close();
      },
    ),
    {numRuns: 60},
  );
});
