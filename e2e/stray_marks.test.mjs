import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage, isEnabled, saveEdit} from './support/editor.mjs';
import {eventually} from './support/eventually.mjs';
import {isRed, makeImage, runsOf} from './support/images.mjs';
import {assertNear, bandsOf, drag, untilStill} from './support/looking.mjs';
import {line, stopClock} from './support/touch.mjs';

const BLUE = '#3C5AC8';
const GREEN = '#3CA050';

/** As wide as the screen, so at 1× a point of the canvas is a pixel. */
const PAGE = makeImage({
  width: 390,
  height: 4000,
  blocks: [
    [0, 600, 390, 20, GREEN],
    [0, 3980, 390, 20, BLUE],
  ],
});

/** The Editor on a long page, with a line drawn under each of `rows`. */
async function openUnderlined(t, ...rows) {
  const app = await openApp(t);
  const canvas = await importImage(app, PAGE);
  for (const y of rows) {
    await canvas.swipe(line([100, y], [300, y], 2));
  }
  return {app, canvas};
}

/** Saves, and checks that the file has those lines and no other ink. */
async function expectSaved(app, ...rows) {
  const {image} = await saveEdit(app);
  const all = Array.from({length: image.height}, (_, y) => image.row(y));
  const inked = runsOf(all, row => row.some(isRed));
  assert.equal(inked.length, rows.length);
  inked.forEach(({middle, length}, at) => {
    assertNear(middle, rows[at], 1);
    assertNear(length, 4, 2);
  });
}

const scrollToEnd = (app, canvas) =>
  drag(app, canvas, line([380, 40], [372, canvas.height - 10], 4));

test('dragging the scrollbar scrolls, and leaves no ink', async t => {
  const {app, canvas} = await openUnderlined(t, 200);
  await scrollToEnd(app, canvas);
  assertNear((await bandsOf(canvas, BLUE))[0].bottom, canvas.height, 1);
  await expectSaved(app, 200);
});

test('Undo brings a stroke that is off screen into view, and only then takes it', async t => {
  const {app, canvas} = await openUnderlined(t, 200, 300);
  const expectLines = count =>
    eventually(async () =>
      assert.equal((await bandsOf(canvas, isRed)).length, count),
    );
  await drag(app, canvas, ...[150, 250].map(x => line([x, 620], [x, 20], 2)));
  await expectLines(0);

  const clock = await stopClock(app.page);
  await app.tap('undo');
  await clock.pass(300);
  await expectLines(2);
  await clock.start();
  await expectLines(1);
  await expectSaved(app, 200);
});

test('a pinch whose first finger slides 15 px for 0.2 s only zooms, with the pen or the eraser', async t => {
  const {app, canvas} = await openUnderlined(t, 200, 300);
  const {fingers} = app;
  await app.tap('undo');
  for (const tool of ['tool-pen', 'tool-eraser']) {
    await app.tap(tool);
    const slide = line([150, 195], [150, 210], 3).map(canvas.onPage);
    await fingers.slide(slide);
    await app.page.waitForTimeout(200);
    await fingers.down(slide.at(-1), canvas.onPage([230, 210]));
    await fingers.move(slide.at(-1), canvas.onPage([310, 210]));
    await fingers.up();
    assert.ok(await isEnabled(app, 'redo'));
    await app.byId('zoom-fit').getByText('2×').tap();
    await untilStill(canvas);
  }
  await expectSaved(app, 200);
});

test('a pinch with one finger on the top bar zooms, and neither draws nor presses', async t => {
  const {app} = await openUnderlined(t, 200);
  const {x, y} = await app.byId('editor-save').boundingBox();
  const onSave = line([x + 20, y + 20], [x + 20, y + 20], 3);
  const downward = line([x + 20, y + 320], [x + 20, y + 620], 3);
  await app.fingers.swipe(onSave, downward);
  await app.byId('zoom-fit').getByText('2×').waitFor();
  await app.fingers.swipe(downward, onSave);
  await app.byId('zoom-fit').getByText('4×').waitFor();
  await expectSaved(app, 200);
});

test('a tap stops a fling, and leaves no dot', async t => {
  const {app, canvas} = await openUnderlined(t, 200);
  const at = y => [150, 250].map(x => canvas.onPage([x, y]));
  const scrolled = async () => 610 - (await bandsOf(canvas, GREEN))[0].middle;
  const clock = await stopClock(app.page);
  await app.fingers.down(...at(500));
  for (const y of [470, 440, 410]) {
    await clock.pass(16);
    await app.fingers.move(...at(y));
  }
  await app.fingers.up();
  await clock.pass(100);
  const flung = await scrolled();
  assert.ok(flung > 200);

  await canvas.swipe([[200, 500]]);
  await clock.pass(1000);
  assert.equal(await scrolled(), flung);
  await clock.start();
  await expectSaved(app, 200);
});
