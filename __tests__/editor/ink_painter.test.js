// The ink's thread, through the phone's own files.
import {fail, fileOf, hold, pngOf, settle} from './support';
import Pixels from '../../src/api/pixels/Pixels';
import {isRed, makeImage, pixelsOf} from '../support/pixels';
import {skia} from './phone_skia';

const TILE = {
  gridId: 0,
  view: {x: 0, y: 0, scale: 1},
  leastWidth: 2,
  rect: {x: 0, y: 0, w: 100, h: 100},
};
const COLUMNS = [20, 50, 80];

/** Adds the line in one of the columns, and gives the columns that then have ink. */
async function addLine(painter, id) {
  const x = COLUMNS[id];
  const stroke = {tool: 'pen', color: 'red', width: 8, points: [x, 0, x, 100]};
  const changes = [{unknown: [{id, ...stroke}], added: [id], removed: []}];
  const job = {changes, gridIds: [TILE.gridId], tiles: [TILE]};
  const [[{image, rect}]] = await painter.paint(job);
  const {at} = pixelsOf(
    makeImage(100, 100, 'white', to => to.drawImage(image, rect.x, rect.y)),
  );
  image.dispose();
  return COLUMNS.filter(column => isRed(at(column, 50)));
}

let painter;

beforeEach(() => {
  painter = Pixels.openInkPainter();
});

async function expectAllFreed() {
  await painter.close();
  await settle();
  expect(skia.live.size).toBe(0);
}

test('ink is painted while a decode holds up the other thread', async () => {
  const gate = hold('decode');
  const file = fileOf(pngOf(makeImage(100, 100)));
  const source = Pixels.open(async () => ({file}));
  await gate.reached;
  expect(await addLine(painter, 0)).toEqual([20]);
  source.close();
  gate.open();
  await expectAllFreed();
});

test('after a failure, a fresh thread has all the ink of every canvas', async () => {
  const other = Pixels.openInkPainter();
  await addLine(painter, 0);
  await addLine(other, 1);
  fail('paintInk');
  expect(await addLine(painter, 2)).toEqual([20, 80]);
  expect(await addLine(other, 2)).toEqual([50, 80]);
  other.close();
  await expectAllFreed();
});

test('a second failure in a row names its cause', async () => {
  await addLine(painter, 0);
  fail('paintInk', 1);
  fail('paintInk', 2);
  await expect(addLine(painter, 1)).rejects.toThrow('not enough memory');
  await expectAllFreed();
});
