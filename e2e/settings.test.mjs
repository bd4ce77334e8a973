import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {addLink, createNamed, expectRows, named} from './support/filing.mjs';

/** The controls on show that are smaller than a thumb or have no name. */
const poorControls = page =>
  page
    .locator('button, input, textarea, [role=radio], [role=tab], [role=link]')
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const {width, height} = control.getBoundingClientRect();
          const name = control.ariaLabel || control.innerText;
          return Math.min(width, height) < 44 || !name;
        })
        .map(control => control.outerHTML),
    );

test('settings keep to their range, take effect and survive a restart', async t => {
  const app = await openApp(t);
  await app.tap('tab-settings');
  await app.byText('Everything stays on this device').waitFor();
  await app.byText('uninstalling the app or losing the phone').waitFor();
  assert.ok((await app.byId('privacy').boundingBox()).height < 120);
  const fills = await app
    .byId(/^(default-category|storage-used|privacy)$/)
    .evaluateAll(all => all.map(box => getComputedStyle(box).backgroundColor));
  assert.deepEqual(fills, Array(3).fill(fills[0]));
  for (const [button, steps, limit] of [
    ['up', 4, /^100$/],
    ['down', 10, /^50$/],
  ]) {
    for (let step = 0; step < steps; step++) {
      await app.tap(`quality-${button}`);
    }
    await expectRows(app, 'quality', [limit]);
    assert.ok(await app.byId(`quality-${button}`).isDisabled());
  }
  await app.tap('default-category');
  await app.tap('category-new');
  await createNamed(app, 'Inbox');

  await app.page.reload();
  await addLink(app, {url: 'example.org'});
  await named(app, 'crumb', 'Inbox').waitFor();
  await app.tap('tab-settings');
  await expectRows(app, 'quality', [/^50$/]);
  await expectRows(app, 'storage-used', [/^Total [\d.]+ KB Images 0 Links 1$/]);

  await app.tap('default-category');
  await app.tap('category-none');
  await named(app, 'default-category', 'None').waitFor();
});

test('fast taps on the quality stepper all count', async t => {
  const app = await openApp(t);
  await app.tap('tab-settings');
  await app.tap('quality-down');
  const {x, y, width, height} = await app.byId('quality-down').boundingBox();
  for (let tap = 0; tap < 4; tap++) {
    await app.fingers.down([x + width / 2, y + height / 2]);
    await app.fingers.up();
  }
  await expectRows(app, 'quality', [/^55$/]);
});

test('on a small phone, every control has a name and fits a thumb', async t => {
  const app = await openApp(t, {viewport: {width: 320, height: 568}});
  await addLink(app, {url: 'example.org', path: ['W'.repeat(60), 'AI']});
  for (const [step, arrival] of [
    ['tab-settings', 'quality'],
    ['tab-categories', 'category-row'],
    ['tab-archive', 'item-row'],
    ['add', 'add-link'],
    ['add-link', 'field-url'],
    ['field-category', 'category-new'],
    ['category-new', 'category-name'],
  ]) {
    await app.tap(step);
    await app.byId(arrival).first().waitFor();
    assert.deepEqual(await poorControls(app.page), [], `after ${step}`);
  }
});
