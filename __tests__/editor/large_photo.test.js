import {countOf, hold, importImage, pngOf, settle} from './support';
import {line, openCanvas} from '../canvas/replay';
import Pixels from '../../src/api/pixels/Pixels';
import {flattened} from '../support/photos';
import {isRed, makeImage} from '../support/pixels';
import {fill} from './pages';
import {skia} from './phone_skia';

const ON_A_PHONE = {screen: {width: 390, height: 690}, density: 3};
const MIDDLE = {x: 195, y: 345};

const hairlines = makeImage(6000, 4000, 'white', canvas => {
  for (let x = 2900; x < 3100; x += 2) {
    fill(canvas, 'black', x, 1500, 1, 1000);
  }
});
const PHOTO = pngOf(hairlines);

async function openEditor() {
  const {photo} = await importImage(PHOTO);
  return openCanvas({photo, cutTile: Pixels.cutTile, ...ON_A_PHONE});
}

function contrastOf(canvas) {
  const {at} = canvas.look();
  const greys = Array.from({length: 30}, (_, x) => at(570 + x, 1035)[0]);
  return Math.max(...greys) - Math.min(...greys);
}

test('a 24 MP photo comes to show single pixels, with at most one new tile a frame', async () => {
  const canvas = await openEditor();
  canvas.zoomBy(MIDDLE, 8);
  expect(contrastOf(canvas)).toBeLessThan(20);
  for (let frame = 0; frame < 12; frame++) {
    const before = countOf('cut');
    canvas.frame();
    await settle();
    expect(countOf('cut') - before).toBeLessThanOrEqual(1);
  }
  expect(contrastOf(canvas)).toBeGreaterThan(200);
  canvas.tree.unmount();
});

test('a stroke is taken while a tile is being cut, and leaving then frees that tile', async () => {
  const gate = hold('cut', 2);
  const canvas = await openEditor();
  const atRest = skia.live.size;
  canvas.frame();
  await gate.reached;
  canvas.swipe(line([100, 300], [100, 400]));
  expect(canvas.markup.marks).toHaveLength(1);

  canvas.tree.unmount();
  gate.open();
  await settle();
  expect(skia.live.size).toBe(atRest);
});

test('ink is as thick on a large photo as on a screenshot, and is in the file', () => {
  function thicknessOn(width, height) {
    const canvas = openCanvas({width, height, ...ON_A_PHONE});
    canvas.swipe(line([150, 300], [150, 400]));
    const {marks, frame} = canvas.markup;
    const across = ({width: count, height: rows, at}) =>
      Array.from({length: count}, (_, x) => at(x, rows / 2)).filter(isRed)
        .length;
    const shown = canvas.look();
    canvas.close();
    return [shown, flattened(canvas.source, marks, frame)].map(across);
  }
  expect(thicknessOn(1170, 2532)).toEqual([12, 14]);
  expect(thicknessOn(6000, 4000)).toEqual([12, 42]);
});
