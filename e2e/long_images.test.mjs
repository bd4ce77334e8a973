import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {
  canvasOf,
  chooseImage,
  importImage,
  pinch,
  sample,
  saveEdit,
  storedFiles,
  WITH_SAMPLES,
} from './support/editor.mjs';
import {fillIn, named} from './support/filing.mjs';
import {
  isDark,
  isNear,
  makeImage,
  readPixels,
  runsOf,
} from './support/images.mjs';

/** Asks until the answer is yes, since detail comes a few frames after a gesture. */
async function eventually(app, isMet, message) {
  for (let tries = 0; tries < 100 && !(await isMet()); tries++) {
    await app.page.waitForTimeout(200);
  }
  assert.ok(await isMet(), message);
}

/** Whether a row of pixels has black and white in turn, and not their mean. */
const showsHairlines = pixels =>
  runsOf(pixels, isDark).length > 20 &&
  runsOf(pixels, pixel => Math.min(...pixel) > 200).length > 20;

const pixelWorker = ({page}) =>
  page.workers().find(worker => /Background/.test(worker.url()));

const hairlines = (left, right, height) =>
  Array.from({length: (right - left) / 2}, (_, index) => [
    left + 2 * index,
    0,
    1,
    height,
    '#000000',
  ]);

test('a 1290×30000 page is saved in parts, and one-pixel lines are still sharp in the Viewer', async t => {
  const app = await openApp(t);
  const blocks = hairlines(500, 800, 30000);
  await importImage(app, makeImage({width: 1290, height: 30000, blocks}));
  await app.tap('editor-save');
  const inParts = app.byId('save-in-parts');
  assert.equal(await inParts.getAttribute('aria-checked'), 'true');
  assert.match(await inParts.innerText(), /8 parts\s+≈ 1290 × 3750 px/);
  assert.match(await app.byId('save-as-one').innerText(), /176 × 4096 px/);
  await app.byId('preview-part').nth(7).waitFor();

  await fillIn(app, {title: 'Essay', path: ['Inbox']});
  await app.tap('save');
  await named(app, 'item-row', 'Essay (2/8)').waitFor({timeout: 120000});
  const parts = [...(await storedFiles(app))]
    .filter(([name]) => !name.includes('thumb'))
    .map(([, bytes]) => readPixels(bytes));
  assert.deepEqual(
    parts.map(({width, height}) => [width, height]),
    Array(8).fill([1290, 3750]),
  );

  await named(app, 'item-row', 'Essay (2/8)').tap();
  const viewer = await canvasOf(app, 'viewer-canvas');
  await viewer.swipe(...pinch(viewer.middle, 40, 360));
  await eventually(
    app,
    async () => showsHairlines((await viewer.look()).row(viewer.middle[1])),
    'each line shows',
  );
});

test('a long page can be saved as one reduced image instead', async t => {
  const app = await openApp(t);
  await importImage(app, makeImage({width: 300, height: 9000}));
  await app.tap('editor-save');
  await app.byId('preview-part').nth(2).waitFor();
  await app.tap('save-as-one');
  assert.equal(await app.byId('preview-part').count(), 1);
  await app.page.getByRole('button', {name: 'Back'}).tap();
  const {image} = await saveEdit(app);
  assert.deepEqual([image.width, image.height], [137, 4096]);
});

test('an 8640×675 panorama shows in the Editor, the preview and the saved file', async t => {
  const app = await openApp(t);
  const blocks = [[8000, 0, 640, 675, '#C83C3C']];
  const canvas = await importImage(
    app,
    makeImage({width: 8640, height: 675, color: '#3C5AC8', blocks}),
  );
  const shown = (await canvas.look()).row(canvas.middle[1]);
  assert.ok(shown.slice(0, 715).every(pixel => isNear(pixel, '#3C5AC8')));
  assert.ok(shown.slice(730).every(pixel => isNear(pixel, '#C83C3C')));

  await app.tap('editor-save');
  await app.byText(/cropping keeps/i).waitFor();
  assert.equal(await app.byId('save-in-parts').count(), 0);
  await eventually(
    app,
    async () => {
      const {at, width} = readPixels(
        await app.byId('preview-part').screenshot(),
      );
      return (
        isNear(at(9, 20), '#3C5AC8') && isNear(at(width - 9, 20), '#C83C3C')
      );
    },
    'the preview shows both ends',
  );
  await app.page.getByRole('button', {name: 'Back'}).tap();
  const {image} = await saveEdit(app);
  assert.deepEqual([image.width, image.height], [4096, 320]);
  assert.ok(isNear(image.at(10, 160), '#3C5AC8'));
  assert.ok(isNear(image.at(4090, 160), '#C83C3C'));
});

test('a 108 MP image is halved on import', WITH_SAMPLES, async t => {
  const app = await openApp(t);
  await importImage(app, sample('large/108mp-12000x9000.jpg'));
  await app.tap('editor-save');
  // From 12,000 px, the sheet would warn that it is under half its size.
  assert.equal(
    await app.byId('output-size').innerText(),
    'Saved as WEBP, 4096 × 3072 px',
  );
});

test('when the worker fails, the Editor says so and tries again on a fresh one', async t => {
  const app = await openApp(t);
  await pixelWorker(app).evaluate(() => {
    globalThis.FileReaderSync = function () {
      throw new Error('there is not enough memory');
    };
  });
  await chooseImage(app, makeImage());
  await app.byText(/not enough memory/).waitFor();
  await app.tap('editor-retry');
  await app.byId('editor-canvas').waitFor();
  assert.equal((await saveEdit(app)).image.width, 800);
});

test('Cancel answers while the worker is still decoding', async t => {
  const app = await openApp(t);
  await pixelWorker(app).evaluate(() => {
    globalThis.FileReaderSync = function () {
      for (;;) {
        // Never ends.
      }
    };
  });
  await chooseImage(app, makeImage());
  await app.page.getByRole('progressbar', {name: 'Opening image'}).waitFor();
  await app.tap('editor-cancel');
  await app.byId('editor-cancel').waitFor({state: 'hidden'});
  await app.tap('add');
  await app.byId('add-link').waitFor();
});
