import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {
  importImage,
  sample,
  saveEdit,
  WITH_SAMPLES,
} from './support/editor.mjs';
import {isDark, isNear, makeImage, runsOf} from './support/images.mjs';
import {line} from './support/touch.mjs';

test('a crop from the middle of a 15,000 px screenshot is saved 1,080 px wide, and sharp', async t => {
  const app = await openApp(t);
  const hairlines = Array.from({length: 20}, (_, index) => [
    100,
    7400 + 4 * index,
    800,
    1,
    '#000000',
  ]);
  const canvas = await importImage(
    app,
    makeImage({width: 1080, height: 15000, blocks: hairlines}),
  );
  await app.tap('tool-crop');
  const [x, middle] = canvas.middle;
  const halfKept = ((canvas.height - 64) / 15000) * 1000;
  await canvas.swipe(line([x, 32], [x, middle - halfKept], 2));
  await canvas.swipe(line([x, canvas.height - 32], [x, middle + halfKept], 2));
  const {image} = await saveEdit(app);
  assert.equal(image.width, 1080);
  assert.ok(Math.abs(image.height - 2000) < 30);
  assert.deepEqual(
    runsOf(image.column(500), isDark).map(({length}) => length),
    hairlines.map(() => 1),
  );
});

test('an 8640×675 panorama shows in the Editor and in the saved file', async t => {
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
  await app.page.getByRole('button', {name: 'Back'}).tap();
  const {image} = await saveEdit(app);
  assert.deepEqual([image.width, image.height], [4096, 320]);
  assert.ok(isNear(image.at(10, 160), '#3C5AC8'));
  assert.ok(isNear(image.at(4090, 160), '#C83C3C'));
});

test('a 108 MP image is halved on import', WITH_SAMPLES, async t => {
  const app = await openApp(t);
  const canvas = await importImage(app, sample('large/108mp-12000x9000.jpg'));
  await app.tap('tool-crop');
  const [x, y] = canvas.middle;
  await canvas.swipe(line([canvas.width - 32, y], [x, y], 2));
  await canvas.swipe(
    line([(32 + x) / 2, y + 122.25], [(32 + x) / 2, y - 61.125], 2),
  );
  await app.tap('editor-save');
  await app.byText(/3,?000\s?×\s?1,?125/).waitFor();
});
