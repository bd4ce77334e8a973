import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage, isEnabled, pinch, saveEdit} from './support/editor.mjs';
import {isDark, isNear, isRed, makeImage, runsOf} from './support/images.mjs';
import {line} from './support/touch.mjs';

const MARGIN = 32;
const BLUE = '#3C5AC8';
const GREEN = '#3CA050';
const HANDLE = '#FF8800';

const longPage = blocks => makeImage({width: 1080, height: 15000, blocks});

function assertNear(actual, expected, within) {
  assert.ok(Math.abs(actual - expected) <= within, `${actual} for ${expected}`);
}

/** The stretches of one colour down a column of the canvas, in its points. */
async function bandsOf(canvas, color, x = canvas.width / 3) {
  const isOfColor = color.call ? color : pixel => isNear(pixel, color, 12);
  return runsOf((await canvas.look()).column(x), isOfColor).map(
    ({start, length}) => ({top: start / 2, bottom: (start + length) / 2}),
  );
}

/** Waits until the canvas has stopped gliding. */
async function untilStill(canvas) {
  const look = async () => {
    const {row, column} = await canvas.look();
    return String([row(canvas.height / 2), column(canvas.width / 2)]);
  };
  for (let [last, next] = [null, await look()]; last !== next;) {
    [last, next] = [next, await look()];
  }
}

/** One finger per path. They rest before they lift, so nothing is flung. */
async function drag(app, canvas, ...paths) {
  const at = step => paths.map(path => canvas.onPage(path[step]));
  await app.fingers.down(...at(0));
  for (let step = 1; step < paths[0].length; step++) {
    await app.fingers.move(...at(step));
  }
  await canvas.look();
  await app.page.waitForTimeout(150);
  await app.fingers.up();
  await untilStill(canvas);
}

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
  assertNear(shown.top + shown.bottom, before.top + before.bottom, 2);
  assert.ok(shown.bottom - shown.top > 0.8 * (before.bottom - before.top));
  const handles = await bandsOf(canvas, HANDLE, canvas.middle[0]);
  assertNear(handles[0].bottom, MARGIN, 2);
  assertNear(handles[1].top, canvas.height - MARGIN, 2);

  // A thumb lands off the handle, and drifts.
  await drag(app, canvas, line([230, MARGIN + 14], [255, shown.top + 14], 3));
  const [{bottom}] = await bandsOf(canvas, BLUE);
  await drag(
    app,
    canvas,
    line([160, canvas.height - MARGIN - 12], [140, bottom - 12], 3),
  );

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
  await app.tap('tool-crop');
  await untilStill(canvas);
  const by =
    ((3100 * (canvas.width - 2 * MARGIN)) / 1080 + MARGIN - canvas.middle[1]) /
    2;
  for (const x of [180, 210]) {
    await drag(app, canvas, line([x, 500], [x, 500 - by], 2));
  }
  await drag(app, canvas, ...pinch(canvas.middle, 80, 200, 3));
  await app.tap('crop-1:1');
  await untilStill(canvas);
  const [square] = await bandsOf(canvas, GREEN);
  assertNear(square.bottom - square.top, canvas.width - 2 * MARGIN, 5);

  await app.tap('crop-apply');
  await app.tap('tool-crop');
  assert.equal(await app.byId('crop-1:1').getAttribute('aria-checked'), 'true');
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
  await drag(app, canvas, line([x, MARGIN], [x, MARGIN + 600 * scale], 2));
  await drag(
    app,
    canvas,
    line([x, canvas.height - MARGIN], [x, MARGIN + 180 * scale], 2),
  );
  await drag(
    app,
    canvas,
    line([x + 6, y + 13], [x + 20, y + 13 + 500 * scale], 3),
  );
  const {image} = await saveEdit(app);
  assertNear(image.height, 180, 2);
  assert.ok(
    image
      .column(540)
      .slice(4, -4)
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
  await app.tap('editor-save');
  await app.byText(/4,?000\s?×\s?2,?250/).waitFor();

  await app.tap('back');
  await app.tap('tool-crop');
  await app.tap('crop-reset');
  assert.equal(await isEnabled(app, 'crop-reset'), false);
  await app.tap('editor-save');
  await app.byText(/4,?000\s?×\s?3,?000/).waitFor();
});

test('the left half of a screenshot has a scroll mark, and pinches out whole', async t => {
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
