import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {importImage} from './support/editor.mjs';
import {createNamed, expectRows, named} from './support/filing.mjs';
import {fillArchive} from './support/filled_archive.mjs';
import {makeImage} from './support/images.mjs';

test('the picture comes first, the keyboard waits, and Save asks for a category', async t => {
  const app = await openApp(t);
  const boxOf = id => app.byId(id).boundingBox();
  await importImage(app, makeImage({width: 1200, height: 900}));
  await app.tap('editor-save');
  const picture = await boxOf('preview-part');
  assert.ok(picture.y + picture.height < (await boxOf('field-title')).y);
  assert.ok(picture.width > 360);
  await app.page.waitForFunction(
    () =>
      document.querySelector('[data-testid=preview-part] img')?.naturalWidth ===
      1080,
  );
  assert.equal(await app.page.locator('input:focus').count(), 0);

  await app.tap('field-title');
  await app.page.waitForFunction(
    () => document.activeElement.selectionStart === 0,
  );
  await app.page.keyboard.type('Chart');
  const {height} = await boxOf('field-note');
  await app.byId('field-note').fill('One\nTwo\nThree');
  assert.ok((await boxOf('field-note')).height >= height + 40);

  await app.tap('save');
  await app.tap('category-new');
  assert.equal(await app.page.getByRole('alert').count(), 0);
  await createNamed(app, 'Inbox');
  await app.tap('save');
  await named(app, 'item-row', 'Chart').waitFor();
});

test('the last three other categories are one tap away', async t => {
  const app = await openApp(t);
  const paths = ['A', 'B', 'C', 'D', 'E'];
  await fillArchive(
    app,
    paths,
    paths.map(path => ({title: path, path})),
  );
  await importImage(app, makeImage());
  await app.tap('editor-save');
  await named(app, 'field-category', 'E').waitFor();
  await expectRows(app, 'recent-category', [/^D$/, /^C$/, /^B$/]);
  await named(app, 'recent-category', 'C').tap();
  await app.tap('save');
  await named(app, 'crumb', 'C').waitFor();
});
