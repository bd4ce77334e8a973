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

const drawAt = (session, x) => drawLine(session, [x, 0, x, 100]);
const savedCount = async () => (await Repository.usage()).images;

function cropTo({markup}, box) {
  markup.chooseTool('crop');
  markup.accept({box, revision: markup.cropping.revision});
}

test('Save uses the encode that began as the sheet opened, and makes one item of two taps', async () => {
  const session = await importImage();
  drawAt(session, 50);
  session.prepareToSave();
  await settle();
  expect(countOf('encode')).toBe(1);
  const [item] = await Promise.all([session.save(), session.save()]);
  expect(countOf('encode')).toBe(1);
  expect(isRed(storedPixels(item).at(50, 50))).toBe(true);
  expect(await savedCount()).toBe(1);
  expect(item.id).toBe(session.original.id);
});

test('the row has the size of its files in bytes, whatever their base64 is padded with', async () => {
  for (const x of [20, 40, 60, 80, 100, 120]) {
    const session = await importImage();
    drawLine(session, [0, 0, x, 100]);
    const {image} = await session.save();
    expect(image.bytes).toBe(storedBytes(image.filePath).length);
  }
});

test('an outdated encode is skipped, or dropped if it had begun', async () => {
  const session = await importImage();
  const [first, second] = [hold('encode', 1), hold('encode', 2)];
  session.prepareToSave();
  await first.reached;
  for (const x of [30, 70, 110]) {
    drawAt(session, x);
    session.prepareToSave();
  }
  const saving = session.save();
  first.open();
  await second.reached;
  drawAt(session, 150);
  second.open();
  const {at} = storedPixels(await saving);
  expect([30, 70, 110, 150].filter(x => !isRed(at(x, 50)))).toEqual([]);
  expect(countOf('encode')).toBe(3);
});

test('a crop made after going back from the sheet is saved, and previewed', async () => {
  const session = await importImage();
  session.prepareToSave();
  await settle();
  const box = {x: 10, y: 10, w: 60, h: 40};
  cropTo(session, box);
  const {width, height} = storedPixels(await session.save());
  expect([width, height]).toEqual([60, 40]);
  expect(session.output.preview.frame).toEqual(box);
});

test('the quality is the setting at the moment of saving', async () => {
  const session = await importImage();
  session.prepareToSave();
  await settle();
  await Settings.change({webpQuality: 100});
  const {image} = await session.save();
  const chunkOf = path =>
    storedBytes(path)
      .toString('latin1')
      .match(/VP8[ L]/);
  expect(image.quality).toBe(100);
  expect(chunkOf(image.filePath)[0]).toBe('VP8L');
  expect(chunkOf(image.thumbPath)[0]).toBe('VP8 ');
});

test('a failed thread is reported, keeps the edit, and the next try has a fresh one', async () => {
  const session = await importImage();
  const threads = background.runtimes.length;
  drawAt(session, 50);
  fail('encode');
  expect(await session.save()).toBeNull();
  expect(session.draft.failure).toMatch(/not enough memory/);
  expect(await savedCount()).toBe(0);

  expect(isRed(storedPixels(await session.save()).at(50, 50))).toBe(true);
  expect(background.runtimes).toHaveLength(threads + 1);
  expect(countOf('decode')).toBe(2);
});

test('a failed preview says so, and does not stop the save', async () => {
  const session = await importImage();
  fail('survey');
  session.prepareToSave();
  await settle();
  expect(session.output.preview.failure).toMatch(/not enough memory/);
  expect(await session.save()).toMatchObject({image: {width: 200}});
});

test('a full disk keeps the edit and its text, and Save works once there is room', async () => {
  const session = await importImage();
  drawAt(session, 50);
  session.draft.change('note', 'Keep me');
  device.freeBytes = 0;
  expect(await session.save()).toBeNull();
  expect(session.draft.failure).toMatch(/^Not enough space/);
  device.freeBytes = Infinity;
  const item = await session.save();
  expect(item.note).toBe('Keep me');
  expect(isRed(storedPixels(item).at(50, 50))).toBe(true);
  expect(countOf('encode')).toBe(1);
});

test('Edit again encodes only if the image changed, and keeps the item', async () => {
  const first = await (await importImage()).save();
  const renaming = await editAgain(first);
  renaming.draft.change('title', 'Renamed');
  const renamed = await renaming.save();
  expect(renamed).toMatchObject({title: 'Renamed', image: first.image});
  expect(renaming.output.preview.uri).toMatch(/^data:image/);
  expect(countOf('encode')).toBe(1);

  const marking = await editAgain(renamed);
  drawAt(marking, 50);
  const marked = await marking.save();
  expect(marked).toMatchObject({id: first.id, createdAt: first.createdAt});
  expect(isRed(storedPixels(marked).at(50, 50))).toBe(true);
  expect(() => storedPixels(first)).toThrow('ENOENT');
});
