import {idsFoundBy, readAll, save} from './support';
import fs from 'node:fs';
import {drawScreenshot} from '../../e2e/support/screenshots.mjs';
import {drawCover, editAgain} from '../editor/support';
import {textOnDisk} from '../storage/support';
import {linkOnnxRuntime} from '../support/fakes/onnxruntime';
import {device} from '../support/phone';

linkOnnxRuntime();

const SLIDE = drawScreenshot({
  width: 400,
  height: 260,
  lines: [
    ['14:02', 16, 24, 16],
    ['uni.example/bio', 130, 56, 16],
    ['Glycolysis', 16, 116, 32],
    ['Feeds the Krebs cycle in mito-', 16, 160, 18],
    ['chondria. Room 4471', 16, 186, 18],
  ],
});

test.each(['ios', 'android'])('on %s a saved picture is read', async os => {
  device.os = os;
  const {id} = await save(SLIDE.buffer);
  const cached = fs.readdirSync(device.caches);
  expect(await readAll()).toMatchObject([{id, headline: 'Glycolysis'}]);
  expect(await idsFoundBy('krebs 4471 mitochondria')).toEqual([id]);
  expect(fs.readdirSync(device.caches)).toEqual(cached);
});

test('a word that is covered by a replacement is in no search and no file', async () => {
  await save(SLIDE.buffer);
  const [item] = await readAll();
  const edit = await editAgain(item);
  const {x, y, w, h} = SLIDE.boxOf('Krebs');
  drawCover(edit, [x - 2, y - 2, x + w + 2, y + h + 2]);
  await edit.save();
  await readAll();
  expect(await idsFoundBy('cycle 4471')).toEqual([item.id]);
  expect(await idsFoundBy('krebs')).toEqual([]);
  expect(textOnDisk()).not.toMatch(/krebs/i);
});

test('a long dark page is read to its last line, across its parts', async () => {
  const lines = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Omega'].map(
    (text, index) => [text, 8, 20 + index * 1492, 18],
  );
  const page = drawScreenshot({width: 96, height: 6000, lines, isDark: true});
  expect((await save(page.buffer)).image.parts).toHaveLength(2);
  expect(await readAll()).toMatchObject([
    {words: 'Alpha\nBravo\nCharlie\nDelta\nOmega'},
  ]);
});
