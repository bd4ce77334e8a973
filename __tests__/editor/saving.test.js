import {
  countOf,
  drawLine,
  editAgain,
  fail,
  hold,
  importImage,
  settle,
  storedBytes,
  storedPixels,
} from './support';
import Repository from '../../src/api/archive/Repository';
import Settings from '../../src/stores/Settings';
import {device} from '../support/phone';
import {isRed} from '../support/pixels';
import {background} from './thread_fakes';

// The image and its thumbnail.
const FILES = 2;

const drawAt = (edit, x) => drawLine(edit, [x, 0, x, 100]);
const savedCount = async () => (await Repository.usage()).images;

test('Save uses the encode that began as the sheet opened', async () => {
  const edit = await importImage();
  drawAt(edit, 50);
  edit.openSheet();
  await settle();
  expect(countOf('encode')).toBe(FILES);
  expect(isRed(storedPixels(await edit.save()).at(50, 50))).toBe(true);
  expect(countOf('encode')).toBe(FILES);
});

test('the row has the size of its files in bytes, whatever their base64 is padded with', async () => {
  for (const x of [20, 40, 60, 80, 100, 120]) {
    const edit = await importImage();
    drawLine(edit, [0, 0, x, 100]);
    const {image} = await edit.save();
    expect(image.bytes).toBe(storedBytes(image.filePath).length);
  }
});

test('an outdated encode is skipped, or dropped if it had begun', async () => {
  const edit = await importImage();
  const first = hold('encode');
  edit.openSheet();
  await first.reached;
  for (const x of [30, 70, 110]) {
    drawAt(edit, x);
    edit.openSheet();
  }
  const saving = edit.save();
  first.open();
  const {at} = storedPixels(await saving);
  expect([30, 70, 110].filter(x => !isRed(at(x, 50)))).toEqual([]);
  expect([countOf('encode'), edit.encoding.failure]).toEqual([1 + FILES, null]);
});

test('going back from the sheet stops the work, and a crop made then is saved', async () => {
  const edit = await importImage();
  edit.openSheet();
  edit.encoding.stop();
  await settle();
  expect([countOf('encode'), edit.encoding.failure]).toEqual([0, null]);
  edit.frame = {x: 10, y: 10, w: 60, h: 40};
  const {width, height} = storedPixels(await edit.save());
  expect([width, height]).toEqual([60, 40]);
});

test('the quality is the setting at the moment of saving', async () => {
  const edit = await importImage();
  edit.openSheet();
  await settle();
  await Settings.change({webpQuality: 100});
  const {image} = await edit.save();
  const chunkOf = path =>
    storedBytes(path)
      .toString('latin1')
      .match(/VP8[ L]/);
  expect(image.quality).toBe(100);
  expect(chunkOf(image.filePath)[0]).toBe('VP8L');
  expect(chunkOf(image.thumbPath)[0]).toBe('VP8 ');
});

test.each(['preview', 'encode'])(
  'a failed %s is shown on the sheet, and Save tries again on a fresh thread',
  async job => {
    const edit = await importImage();
    const threads = background.runtimes.length;
    drawAt(edit, 50);
    fail(job);
    edit.openSheet();
    await settle();
    expect(edit.encoding.failure).toMatch(/not enough memory/);

    expect(isRed(storedPixels(await edit.save()).at(50, 50))).toBe(true);
    expect(background.runtimes).toHaveLength(threads + 1);
    expect([countOf('decode'), edit.encoding.failure]).toEqual([2, null]);
  },
);

test('a cancelled save ends at once, though its job cannot be stopped', async () => {
  const edit = await importImage();
  const [gate, controller] = [hold('encode'), new AbortController()];
  const saving = edit.save({signal: controller.signal});
  await gate.reached;
  controller.abort();
  await expect(saving).rejects.toMatchObject({kind: 'cancelled'});
  gate.open();
  await settle();
  expect(await savedCount()).toBe(0);
});

test('after a full disk, Save works once there is room, and encodes nothing again', async () => {
  const edit = await importImage();
  drawAt(edit, 50);
  device.freeBytes = 0;
  await expect(edit.save()).rejects.toThrow(/^Not enough space/);
  device.freeBytes = Infinity;
  expect(isRed(storedPixels(await edit.save()).at(50, 50))).toBe(true);
  expect(countOf('encode')).toBe(FILES);
});

test('Edit again encodes only if the image changed, and keeps the item', async () => {
  const first = await (await importImage()).save();
  expect((await (await editAgain(first)).save()).image).toEqual(first.image);
  await settle();
  // Only a thumbnail, which a copy would need.
  expect(countOf('encode')).toBe(FILES + 1);

  const marking = await editAgain(first);
  drawAt(marking, 50);
  const marked = await marking.save();
  expect(marked).toMatchObject({id: first.id, createdAt: first.createdAt});
  expect(isRed(storedPixels(marked).at(50, 50))).toBe(true);
  expect(() => storedPixels(first)).toThrow('ENOENT');
});
