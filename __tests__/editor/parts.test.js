import {
  countOf,
  drawCover,
  drawLine,
  editAgain,
  fail,
  fileOf,
  hold,
  importImage,
  pixelsAt,
  pngOf,
  storedBytes,
  storedPath,
  storedPixels,
  storedRows,
} from './support';
import fc from 'fast-check';
import {reaction} from 'mobx';
import {readdirSync} from 'node:fs';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import Settings from '../../src/stores/Settings';
import {isRed, makeImage, pixelsOf} from '../support/pixels';
import {fill, noisePage, textPage} from './pages';

const [WIDTH, HEIGHT] = [100, 14000];
const PAGE = pngOf(textPage(WIDTH, HEIGHT));

const listed = async () => (await Repository.listItems({})).items;
const pathsOf = ({image}) => image.parts.map(({filePath}) => filePath);
const keptIn = (after, before) =>
  pathsOf(after).map(path => pathsOf(before).includes(path));

async function expectNothingStored() {
  expect([await listed(), readdirSync(storedPath('images'))]).toEqual([[], []]);
}

describe('a new page', () => {
  test('is one item whose files hold each row once, also past 8 MB', async () => {
    await Settings.change({webpQuality: 100});
    const edit = await importImage(pngOf(noisePage(300, HEIGHT)));
    const item = await edit.save();
    expect(await listed()).toMatchObject([
      {image: {width: 300, height: HEIGHT}},
    ]);
    expect(item.image.bytes).toBeGreaterThan(12e6);
    expect(storedRows(item).equals(pixelsOf(noisePage(300, HEIGHT)).data)).toBe(
      true,
    );
    expect(item.image.parts.map(({height}) => height)).toEqual(
      edit.encoding.parts.map(({h}) => h),
    );
  });

  test('has a mark across a cut in both parts', async () => {
    const edit = await importImage(PAGE);
    drawLine(edit, [90, 2000, 90, 5000]);
    const [above, below] = pathsOf(await edit.save()).map(pixelsAt);
    expect(isRed(above.at(90, above.height - 1))).toBe(true);
    expect(isRed(below.at(90, 0))).toBe(true);
  });

  test('can be one reduced image instead, also once parts were encoded', async () => {
    const edit = await importImage(PAGE);
    edit.openSheet();
    await edit.encoding.finish();
    edit.encoding.chooseParts(false);
    expect((await edit.save()).image.parts).toMatchObject([
      {width: 29, height: 4096},
    ]);
  });

  test('shows its progress only while Save waits for it', async () => {
    const edit = await importImage(PAGE);
    const shown = [];
    reaction(
      () => edit.encoding.progress?.done,
      done => shown.push(done),
    );
    edit.openSheet();
    expect(edit.encoding.progress).toBeNull();
    await edit.save();
    expect(shown).toEqual([0, 1, 2, 3, undefined]);
  });

  test.each([
    ['preview', 1],
    ['findCut', 2],
    ['encode', 1],
    ['encode', 4],
    ['encode', 5],
  ])(
    'saves no part after a failure in %s %i, and all on the next try',
    async (...job) => {
      const edit = await importImage(PAGE);
      fail(...job);
      await expect(edit.save()).rejects.toThrow('not enough memory');
      expect(edit.encoding.progress).toBeNull();
      await expectNothingStored();
      expect(pathsOf(await edit.save())).toHaveLength(4);
    },
  );

  test('is encoded as it is with no canvas, until that is cancelled', async () => {
    const locate = async () => ({file: fileOf(PAGE)});
    expect((await Pixels.encodeFile(locate, {quality: 80})).parts).toHaveLength(
      4,
    );

    const [gate, controller] = [hold('encode', 2), new AbortController()];
    const encoding = Pixels.encodeFile(locate, {
      quality: 80,
      signal: controller.signal,
    });
    await gate.reached;
    const begun = countOf('encode');
    controller.abort();
    gate.open();
    await expect(encoding).rejects.toMatchObject({kind: 'cancelled'});
    expect(countOf('encode')).toBe(begun);
  });
});

describe('a page that is edited again', () => {
  let page;
  beforeEach(async () => {
    await Settings.change({webpQuality: 100});
    page = await (await importImage(PAGE)).save();
  });

  test('keeps the files of the parts that no new mark touches', async () => {
    const cut = page.image.parts[0].height + page.image.parts[1].height;
    const edit = await editAgain(page);
    // Its points are all above the cut, and only its width reaches over.
    drawLine(edit, [60, cut - 3, 95, cut - 3]);
    const marked = await edit.save();
    expect(keptIn(marked, page)).toEqual([true, false, false, true]);
    const start = (cut * WIDTH + 90) * 4;
    expect(isRed(storedRows(marked).subarray(start, start + 3))).toBe(true);
    expect(readdirSync(storedPath('images'))).toHaveLength(6);
  });

  test('is saved as the same edit of the imported file would be', async () => {
    const rows = fc.integer({min: 0, max: HEIGHT});
    const edits = fc.record({
      x: fc.constantFrom(0, 0, 7),
      top: fc.integer({min: 0, max: 4000}),
      bottom: fc.integer({min: 10000, max: HEIGHT}),
      dots: fc.array(rows, {maxLength: 2}),
    });
    async function saved(edit, {x, top, bottom, dots}) {
      dots.forEach(y => drawCover(edit, [10, y, 50, y + 900]));
      edit.frame = {x, y: top, w: WIDTH - x, h: bottom - top - 1};
      const item = await edit.save({isCopy: true});
      expect(pathsOf(item)).toHaveLength(edit.encoding.part_count);
      return storedRows(item);
    }
    await fc.assert(
      fc.asyncProperty(edits, async changes => {
        const again = await saved(await editAgain(page), changes);
        expect(
          again.equals(await saved(await importImage(PAGE), changes)),
        ).toBe(true);
      }),
      {numRuns: 5},
    );
  });

  test('is cropped across a cut into one image', async () => {
    const edit = await editAgain(page);
    edit.frame = {x: 0, y: 3000, w: WIDTH, h: 1500};
    const rows = storedRows(page).subarray(3000 * WIDTH * 4, 4500 * WIDTH * 4);
    expect(storedRows(await edit.save()).equals(rows)).toBe(true);
  });

  test('is reduced to one image with no seam', async () => {
    const black = pngOf(makeImage(WIDTH, 10007, 'black'));
    const edit = await editAgain(await (await importImage(black)).save());
    edit.openSheet();
    edit.encoding.chooseParts(false);
    const {data, height} = storedPixels(await edit.save());
    expect(height).toBe(4096);
    expect(data.some((value, at) => at % 4 < 3 && value > 0)).toBe(false);
  });
});

describe('nothing under a cover has any effect on cuts, files or the preview', () => {
  // Rows with no text, where the first cut would go if it could see them.
  const withSecret = y =>
    pngOf(
      makeImage(WIDTH, 7000, 'white', canvas => {
        canvas.drawImage(textPage(WIDTH, 7000), 0, 0);
        fill(canvas, 'white', 10, y, 85, 150);
      }),
    );

  async function savedWith(secret, open, isInParts) {
    await Settings.change({webpQuality: 100});
    const edit = await open(withSecret(secret));
    drawCover(edit, [9, 1001, 97, 4303]);
    edit.openSheet();
    edit.encoding.chooseParts(isInParts);
    const item = await edit.save();
    const paths = [
      ...pathsOf(item),
      item.image.thumbPath,
      item.image.overviewPath,
    ];
    return Buffer.concat([
      ...paths.map(storedBytes),
      Buffer.from(edit.encoding.preview_uri),
    ]);
  }

  const stored = async png => editAgain(await (await importImage(png)).save());

  test.each([
    ['in parts', [3100, 3800], importImage, true],
    ['as one image', [1001, 4153], importImage, false],
    ['when a stored page is covered', [1001, 4153], stored, true],
  ])('%s', async (_, secrets, ...how) => {
    const first = await savedWith(secrets[0], ...how);
    expect(first.equals(await savedWith(secrets[1], ...how))).toBe(true);
  });
});
