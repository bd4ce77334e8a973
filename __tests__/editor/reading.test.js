import {
  countOf,
  drawLine,
  editAgain,
  fail,
  importImage,
  pngOf,
  settle,
  storedPath,
  view,
} from './support';
import fc from 'fast-check';
import {readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import {bandsOf} from '../../src/api/pixels/Source';
import {tilesOf} from '../../src/canvas/photo/tile_grid';
import Settings from '../../src/stores/Settings';
import {countDifferences, makeImage, pixelsOf} from '../support/pixels';
import {fill} from './pages';
import {skia} from './phone_skia';

// Each row is one step from the last, so a row out of place shows at any zoom.
const PAGE = pngOf(
  makeImage(60, 22001, 'white', canvas => {
    for (let y = 0; y < 22001; y++) {
      fill(canvas, `rgb(${Math.abs((y % 400) - 200)}, 90, 0)`, 0, y, 60, 1);
    }
  }),
);

let page;
beforeEach(async () => {
  await Settings.change({webpQuality: 100});
  const edit = await importImage(PAGE);
  page = await edit.save();
  edit.close();
  await settle();
});

/** Cuts each tile in turn, as scrolling does. Gives the gaps that were met. */
async function scrollThrough({photo}, afterEachTile) {
  const gaps = new Map();
  for (const tile of tilesOf(photo, 1)) {
    (await Pixels.cutTile(tile, gap => gaps.set(gap.area.y, gap))).dispose();
    afterEachTile?.();
  }
  return [...gaps.values()];
}

test('each row of any tile comes from one part', () => {
  const heights = fc.array(fc.integer({min: 1, max: 4096}), {minLength: 1});
  fc.assert(
    fc.property(heights, fc.integer({min: 0, max: 5}), (each, level) => {
      let height = 0;
      const parts = each.map(h => ({
        area: {x: 0, y: (height += h) - h, w: 99, h},
      }));
      for (const tile of tilesOf({width: 99, height}, 2 ** -level)) {
        const bands = bandsOf(tile, parts);
        const bottoms = bands.map(({top, piece}) => top + piece.height);
        expect([0, ...bottoms]).toEqual([
          ...bands.map(({top}) => top),
          tile.height,
        ]);
        expect(bands.every(({piece}) => piece.area.h > 0)).toBe(true);
      }
    }),
  );
});

test('at every level, the tiles of a stored page are those of the file that it came from', async () => {
  const edits = [await importImage(PAGE), await editAgain(page)];
  for (const level of [1, 0.5, 0.25]) {
    const [whole, inParts] = edits.map(({photo}) => tilesOf(photo, level));
    for (const [index, tile] of whole.entries()) {
      const images = [
        await Pixels.cutTile(tile),
        await Pixels.cutTile(inParts[index]),
      ];
      expect(countDifferences(...images.map(pixelsOf), 1 / level - 1)).toBe(0);
    }
  }
});

test('it opens with no part decoded, and scrolling decodes each once and holds three', async () => {
  const before = countOf('decode');
  const edit = await editAgain(page);
  expect(edit.photo.overview.area).toEqual(edit.frame);
  expect(countOf('decode') - before).toBe(1);
  const held = [];
  await scrollThrough(edit, () => held.push(skia.live.size));
  // The overview is the one more.
  expect([countOf('decode') - before, Math.max(...held)]).toEqual([
    6 + 1,
    3 + 1,
  ]);
});

test('without its overview it opens from its parts', async () => {
  rmSync(storedPath(page.image.overviewPath));
  expect((await editAgain(page)).photo.overview.area.h).toBe(22001);
});

test('with no part left it does not open', async () => {
  page.image.parts.forEach(({filePath}) => rmSync(storedPath(filePath)));
  expect((await view(page)).failure.message).toBe('Image file not found');
});

test('a part that there was no memory for is no gap, and is read on the next try', async () => {
  const edit = await editAgain(page);
  fail('decode', 2);
  await expect(scrollThrough(edit)).rejects.toThrow('not enough memory');
  expect(await scrollThrough(edit)).toEqual([]);
});

describe.each([
  ['missing', 0, 'file-missing', rmSync],
  ['cut short', 2, 'file-damaged', path => truncateSync(path, 99)],
  [
    'undecodable',
    5,
    'file-damaged',
    path => writeFileSync(path, readFileSync(path).fill(255, 40)),
  ],
])('a part that is %s', (_, index, kind, spoil) => {
  beforeEach(() => spoil(storedPath(page.image.parts[index].filePath)));

  test('is reported in its place', async () => {
    const {parts} = page.image;
    const y = parts.slice(0, index).reduce((sum, {height}) => sum + height, 0);
    expect(await scrollThrough(await view(page))).toEqual([
      {kind, area: {x: 0, y, w: 60, h: parts[index].height}},
    ]);
  });

  test('stops an edit: as it opens, or as it is saved if only decoding tells', async () => {
    const edit = await editAgain(page);
    drawLine(edit, [0, 5000, 60, 5000]);
    const refusal = edit.failure ?? (await edit.save().catch(error => error));
    expect(refusal.message).toMatch(/part of this page is missing or damaged/);
    expect(Boolean(edit.failure)).toBe(index < 5);
    expect((await Repository.getItem(page.id)).image).toEqual(page.image);
  });
});
