import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {
  chooseImage,
  importImage,
  sample,
  storedFiles,
  WITH_SAMPLES,
} from './support/editor.mjs';
import {fillIn} from './support/filing.mjs';

test(
  'an image with a hole is refused and named, alone and in a batch',
  WITH_SAMPLES,
  async t => {
    const hole = sample('../cases/images/hole.png');
    const app = await openApp(t);
    await chooseImage(app, hole);
    await app.byText('This image is damaged or incomplete').waitFor();
    await app.tap('editor-close');

    await importImage(app, [sample('../cases/images/turned.png'), hole]);
    await app.tap('editor-save');
    await fillIn(app, {path: ['Inbox']});
    await app.tap('save-rest');
    await app.tap('save');
    await app.byText(/damaged or incomplete[^]*hole\.png/).waitFor();
    assert.equal((await storedFiles(app)).size, 2);
  },
);
