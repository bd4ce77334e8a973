// In a browser, a drop or a paste is the same event as a share on a phone.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/app.mjs';
import {canvasOf, importImage, saveEdit, share} from './support/editor.mjs';
import {addLink, answer, expectRows, fillIn} from './support/filing.mjs';
import {isNear, isRed, makeImage} from './support/images.mjs';
import {line} from './support/touch.mjs';

const [GREEN, BLUE, YELLOW] = ['#3CA050', '#3C5AC8', '#E6C83C'];
const WEB_PAGE = {buffer: Buffer.from('<html><body>Not found</body></html>')};

const imageOf = color => makeImage({width: 300, height: 300, color});

/** Waits until the Editor shows the image of this colour. */
async function expectEditing(app, color) {
  let pixel;
  for (let tries = 0; tries < 50; tries++) {
    const canvas = await canvasOf(app, 'editor-canvas');
    pixel = (await canvas.look()).at(...canvas.middle);
    if (isNear(pixel, color)) {
      return;
    }
  }
  assert.fail(`The Editor shows ${pixel}, not ${color}`);
}

async function saveAs(app, title) {
  await app.tap('editor-save');
  await fillIn(app, {title, path: ['Inbox']});
  await answer(app, 'save');
}

test('three images shared at once are edited in turn, and none comes back', async t => {
  const app = await openApp(t);
  await share(app, 'drop', ...[GREEN, BLUE, YELLOW].map(imageOf));

  await expectEditing(app, GREEN);
  await saveAs(app, 'Green');
  await expectEditing(app, BLUE);
  await app.tap('editor-cancel');
  await expectEditing(app, YELLOW);
  await saveAs(app, 'Yellow');
  await expectRows(app, 'item-row', [/Yellow/, /Green/]);

  await app.page.reload();
  await expectRows(app, 'item-row', [/Yellow/, /Green/]);
  assert.equal(await app.byId('editor-cancel').count(), 0);
});

test('an image shared during an edit waits for it', async t => {
  const app = await openApp(t);
  const canvas = await importImage(app, imageOf(GREEN));
  const [x, y] = canvas.middle;
  await canvas.swipe(line([x - 80, y], [x + 80, y]));

  await share(app, 'paste', imageOf(BLUE));
  assert.ok(isRed((await canvas.look()).at(x, y)), 'the edit is still open');
  await saveAs(app, 'First');

  // Its middle is blue, so it has none of the first image's ink.
  await expectEditing(app, BLUE);
  const {image} = await saveEdit(app, {title: 'Second', path: ['Inbox']});
  assert.ok(isNear(image.at(150, 150), BLUE));
  await expectRows(app, 'item-row', [/Second/, /First/]);
});

test('a shared file that is no image gets a message, and the next one opens', async t => {
  const app = await openApp(t);
  await share(app, 'drop', WEB_PAGE, imageOf(GREEN));

  await app.byText('This file is a web page, not an image.').waitFor();
  await app.tap('editor-close');
  await expectEditing(app, GREEN);
  await app.tap('editor-cancel');
  await app.byText('Nothing saved yet').waitFor();
});

const denyThePicker = page =>
  page.addInitScript(() => {
    HTMLInputElement.prototype.showPicker = () => {
      throw new DOMException('Denied', 'NotAllowedError');
    };
  });

test('check 12: denied photo access shows the message and Open settings, and links still work', async t => {
  const app = await openApp(t, {prepare: denyThePicker});
  await app.tap('add');
  await app.tap('add-image');

  await app.byText('Photo access is needed to import images').waitFor();
  assert.equal(await app.byId('open-settings').innerText(), 'Open settings');
  await answer(app, 'sheet-cancel');

  await addLink(app, {url: 'example.org', title: 'A page', path: ['Inbox']});
  await expectRows(app, 'item-row', [/A page/]);
});
