import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage, isEnabled, pinch, saveEdit} from './support/editor.mjs';
import {eventually} from './support/eventually.mjs';
import {isDark, isNear, isRed, makeImage, runsOf} from './support/images.mjs';
import {assertNear, bandsOf, drag, untilStill} from './support/looking.mjs';
import {line} from './support/touch.mjs';

const MARGIN = 32;
const BLUE = '#3C5AC8';
const GREEN = '#3CA050';
const HANDLE = '#FF8800';

const longPage = blocks => makeImage({width: 1080, height: 15000, blocks});

/** Greener to the right and bluer downward, so a colour tells its place. */
const MAP = makeImage({
  width: 1600,
  height: 1200,
  blocks: Array.from({length: 100 * 75}, (_, cell) => {
    const [x, y] = [cell % 100, Math.floor(cell / 100)];
    return [16 * x, 16 * y, 16, 16, `rgb(20,${40 + 2 * x},${20 + 3 * y})`];
  }),
});

/** The rectangle inside the handles, whose four corners must all be there. */
async function framedBy(canvas) {
  const {at, row} = await canvas.look();
  const isHandle = pixel => isNear(pixel, HANDLE, 12);
  const rows = Array.from({length: canvas.height}, (_, y) => ({
    y,
    handles: runsOf(row(y), isHandle),
  })).filter(({handles}) => handles.length === 3);
  const [first, , last] = rows[1].handles;
  const [left, right] = [
    first.start / 2 + 4,
    (last.start + last.length) / 2 - 4,
  ];
  const [top, bottom] = [rows[0].y + 4, rows.at(-1).y - 3];
  return {left, top, right, bottom, at};
}

/** Applies and saves the box, and checks the file against what the handles framed. */
async function saveFramed(app, canvas) {
  const {left, top, right, bottom, at} = await framedBy(canvas);
  const [width, height] = [right - left, bottom - top];
  await app.tap('crop-apply');
  const {image} = await saveEdit(app);
  assertNear((image.height * width) / image.width, height, 3);
  for (const share of [0.03, 0.97]) {
    const shown = at(left + share * width, top + share * height);
    image
      .at(share * image.width, share * image.height)
      .forEach((value, channel) => assertNear(value, shown[channel], 6));
  }
  return image;
}

async function openCrop(t, ratio = 'free') {
  const app = await openApp(t);
  const canvas = await importImage(app, MAP);
  await app.tap('tool-crop');
  await app.tap(`crop-${ratio}`);
  await untilStill(canvas);
  const dragBy = ([x, y], [across, down]) =>
    drag(app, canvas, line([x, y], [x + across, y + down], 3));
  return {app, canvas, dragBy};
}

test('after a pinch to 5×, Crop and Apply keep the part in view', async t => {
  const app = await openApp(t);
  const canvas = await importImage(app, MAP);
  await drag(app, canvas, ...pinch([140, canvas.middle[1]], 50, 250, 3));
  assert.equal(await app.byId('zoom-fit').innerText(), '5×');
  await app.tap('tool-crop');
  await untilStill(canvas);
  assertNear((await saveFramed(app, canvas)).width, 1600 / 5, 2);
});

test('a second crop, after a pinch to 4×, keeps only the part in view and shows it at 1×', async t => {
  const {app, canvas} = await openCrop(t, '1:1');
  await app.tap('crop-apply');
  await drag(app, canvas, ...pinch(canvas.middle, 50, 200, 3));
  await app.tap('tool-crop');
  await untilStill(canvas);
  await app.tap('crop-apply');
  await untilStill(canvas);
  assert.equal(await app.byId('zoom-fit').count(), 0);
  assertNear((await saveEdit(app)).image.width, 1200 / 4, 2);
});

test('the other tools and Save wait, and Cancel returns to the same view', async t => {
  const app = await openApp(t);
  const canvas = await importImage(app, MAP);
  await drag(app, canvas, ...pinch([140, canvas.middle[1]], 50, 150, 3));
  const row = async () => (await canvas.look()).row(canvas.middle[1]);
  const before = await row();
  await app.tap('tool-crop');
  await app.tap('crop-1:1');
  for (const id of ['tool-cover', 'editor-save', 'undo']) {
    assert.equal(await app.byId(id).count(), 0);
  }
  await app.tap('crop-cancel');
  await eventually(async () => assert.deepEqual(await row(), before));
  assert.equal(await app.byId('zoom-fit').innerText(), '3×');
  assert.equal(await isEnabled(app, 'undo'), false);
});

test('a square that is moved right and then left is whole in view', async t => {
  const {app, canvas, dragBy} = await openCrop(t, '1:1');
  await dragBy(canvas.middle, [50, 0]);
  await dragBy(canvas.middle, [-100, 0]);
  const {width, height} = await saveFramed(app, canvas);
  assert.deepEqual([width, height], [1200, 1200]);
});

test('a small box moves with each drag of its middle, and stays in view', async t => {
  const {app, canvas, dragBy} = await openCrop(t);
  const {left, right, bottom} = await framedBy(canvas);
  await dragBy([right, bottom], [-0.75 * (right - left), -150]);
  await dragBy(canvas.middle, [150, 0]);
  await dragBy(canvas.middle, [150, 0]);
  const image = await saveFramed(app, canvas);
  const [, green] = image.at(0, 0);
  assertNear(image.width, 400, 4);
  assertNear(8 * (green - 40), (300 * image.width) / (right - left), 32);
});

test('a small 16:9 that is widened by its bottom handle is whole in view', async t => {
  const {app, canvas, dragBy} = await openCrop(t, '16:9');
  const {right, bottom} = await framedBy(canvas);
  await dragBy([right, bottom], [-240, -135]);
  await dragBy([canvas.middle[0], bottom], [0, 120]);
  assertNear((await saveFramed(app, canvas)).width, 700, 20);
});

/** From the top of a long page, two fingers bring `row` to the canvas's middle. */
async function scrollTo(app, canvas, row) {
  const by = (row * canvas.width) / 1080 - canvas.height / 2;
  const drags = Math.ceil(by / 600);
  for (let done = 0; done < drags; done++) {
    const paths = [150, 240].map(x => line([x, 620], [x, 620 - by / drags], 1));
    await drag(app, canvas, ...paths);
  }
}

test('Crop opens on the marked place of a long page, and two drags keep it at full size', async t => {
  const app = await openApp(t);
  const hairlines = Array.from({length: 20}, (_, at) => [
    700,
    6500 + 4 * at,
    300,
    1,
    '#000000',
  ]);
  const canvas = await importImage(
    app,
    longPage([[0, 6400, 600, 500, BLUE], ...hairlines]),
  );
  await scrollTo(app, canvas, 6650);
  await canvas.swipe(line([180, canvas.middle[1]], [205, canvas.middle[1]]));
  const [before] = await bandsOf(canvas, BLUE);

  await app.tap('tool-crop');
  await untilStill(canvas);
  const [shown] = await bandsOf(canvas, BLUE);
  assertNear(shown.middle, before.middle, 1);
  assert.ok(shown.height > 0.8 * before.height);

  // A thumb lands off the handle, and drifts.
  const {top} = await framedBy(canvas);
  await drag(app, canvas, line([230, top + 14], [255, shown.top + 14], 3));
  const {bottom} = await framedBy(canvas);
  const [passage] = await bandsOf(canvas, BLUE);
  await drag(
    app,
    canvas,
    line([160, bottom - 12], [140, passage.bottom - 12], 3),
  );

  await app.tap('crop-apply');
  const {image} = await saveEdit(app);
  assert.equal(image.width, 1080);
  assertNear(image.height, 500, 8);
  assert.ok(isNear(image.at(100, 8), BLUE) && isNear(image.at(100, 488), BLUE));
  assert.ok(isRed(image.at(530, 250)));
  assert.deepEqual(
    runsOf(image.column(800), isDark).map(({length}) => length),
    hairlines.map(() => 1),
  );
});

test('1:1 is a square over the part that was zoomed in on, and Crop reopens with it', async t => {
  const app = await openApp(t);
  const canvas = await importImage(
    app,
    longPage([[0, 2400, 1080, 1400, GREEN]]),
  );
  await scrollTo(app, canvas, 3100);
  await app.tap('tool-crop');
  await drag(app, canvas, ...pinch(canvas.middle, 80, 200, 3));
  await app.tap('crop-1:1');
  await untilStill(canvas);
  const [square] = await bandsOf(canvas, GREEN);
  assertNear(square.height, canvas.width - 2 * MARGIN, 5);

  await app.tap('crop-apply');
  await app.tap('tool-crop');
  assert.equal(await app.byId('crop-1:1').getAttribute('aria-checked'), 'true');
  await app.tap('crop-apply');
  const {image} = await saveEdit(app);
  assert.deepEqual([image.width, image.height], [1080, 1080]);
  assert.ok(image.column(540).every(pixel => isNear(pixel, GREEN)));
});

test('a three-line box is moved by its middle', async t => {
  const app = await openApp(t);
  const canvas = await importImage(
    app,
    longPage([
      [0, 600, 1080, 180, BLUE],
      [0, 1100, 1080, 180, GREEN],
    ]),
  );
  await app.tap('tool-crop');
  await untilStill(canvas);
  const scale = (canvas.width - 2 * MARGIN) / 1080;
  const [x, y] = canvas.middle;
  const offered = await framedBy(canvas);
  await drag(
    app,
    canvas,
    line([x, offered.top], [x, offered.top + 600 * scale], 2),
  );
  const {top, bottom} = await framedBy(canvas);
  await drag(app, canvas, line([x, bottom], [x, top + 180 * scale], 2));
  await drag(
    app,
    canvas,
    line([x + 6, y + 13], [x + 20, y + 13 + 500 * scale], 3),
  );
  await app.tap('crop-apply');
  const {image} = await saveEdit(app);
  assertNear(image.height, 180, 4);
  assert.ok(
    image
      .column(540)
      .slice(8, -8)
      .every(pixel => isNear(pixel, GREEN)),
  );
});

test('trying ratios with moves between them never shrinks the box, and Reset widens it', async t => {
  const app = await openApp(t);
  const canvas = await importImage(app, makeImage({width: 4000, height: 3000}));
  await app.tap('tool-crop');
  const [x, y] = canvas.middle;
  for (const ratio of ['1:1', '16:9', '1:1', '16:9']) {
    await app.tap(`crop-${ratio}`);
    await untilStill(canvas);
    await drag(app, canvas, line([x, y], [x + 14, y + 12], 2));
  }
  await app.tap('crop-apply');
  await app.tap('editor-save');
  await app.byText(/4,?000\s?×\s?2,?250/).waitFor();

  await app.tap('back');
  await app.tap('tool-crop');
  await app.tap('crop-reset');
  assert.equal(await isEnabled(app, 'crop-reset'), false);
  await app.tap('crop-apply');
  await app.tap('editor-save');
  await app.byText(/4,?000\s?×\s?3,?000/).waitFor();
});

test('the left half of a screenshot has a scrollbar, and pinches out whole', async t => {
  const app = await openApp(t);
  const blocks = [
    [0, 0, 1170, 100, BLUE],
    [0, 2432, 1170, 100, BLUE],
  ];
  const canvas = await importImage(
    app,
    makeImage({width: 1170, height: 2532, color: '#000000', blocks}),
  );
  await app.tap('tool-crop');
  await untilStill(canvas);
  const [x, y] = canvas.middle;
  const right = x + ((canvas.height - 2 * MARGIN) * 585) / 2532;
  await drag(app, canvas, line([right, y], [x, y], 2));
  await app.tap('crop-apply');
  await untilStill(canvas);

  const isMark = ([red]) => red > 150;
  const marks = () => bandsOf(canvas, isMark, canvas.width - 5);
  const [atTop] = await marks();
  assertNear(atTop.top, 4, 2);
  await drag(
    app,
    canvas,
    ...[150, 240].map(at => line([at, 500], [at, 200], 1)),
  );
  assert.ok((await marks())[0].top > 100);

  await drag(app, canvas, ...pinch(canvas.middle, 300, 80, 3));
  assert.equal((await bandsOf(canvas, BLUE, x)).length, 2);
  assert.deepEqual(await marks(), []);
});
