import {
  countOf,
  drawLine,
  fail,
  hold,
  importImage,
  pngOf,
  settle,
  storedPath,
  storedPixels,
} from './support';
import {Skia} from '@shopify/react-native-skia';
import {reaction} from 'mobx';
import {readdirSync} from 'node:fs';
import Repository from '../../src/api/archive/Repository';
import Settings from '../../src/stores/Settings';
import {isRed, pixelsOf} from '../support/pixels';
import {textPage} from './pages';
import {skia} from './phone_skia';

const [WIDTH, HEIGHT] = [100, 10000];
const PAGE = pngOf(textPage(WIDTH, HEIGHT));

const listed = async () => (await Repository.listItems({})).items;

async function expectNothingStored() {
  expect([await listed(), readdirSync(storedPath('images'))]).toEqual([[], []]);
}

test('a long page becomes items that hold each of its rows once', async () => {
  await Settings.change({webpQuality: 100});
  const session = await importImage(PAGE);
  session.draft.change('title', 'Essay');
  session.draft.change('note', 'Read this');
  const [first] = await session.save();
  const items = await listed();
  expect(items.map(({title, note}) => [title, note])).toEqual(
    [1, 2, 3].map(part => [`Essay (${part}/3)`, 'Read this']),
  );
  expect([first.id, items[0].id]).toEqual(Array(2).fill(session.original.id));
  const joined = Buffer.concat(items.map(item => storedPixels(item).data));
  expect(joined.equals(pixelsOf(textPage(WIDTH, HEIGHT)).data)).toBe(true);
  expect(items.map(({image}) => image.height)).toEqual(
    session.output.preview.parts.map(({h}) => h),
  );
});

test('a mark across a cut shows in both parts', async () => {
  const session = await importImage(PAGE);
  drawLine(session, [90, 2000, 90, 5000]);
  await session.save();
  const [above, below] = (await listed()).map(storedPixels);
  expect(isRed(above.at(90, above.height - 1))).toBe(true);
  expect(isRed(below.at(90, 0))).toBe(true);
});

test('one reduced image is the other choice, also once parts were encoded', async () => {
  const session = await importImage(PAGE);
  session.draft.change('title', 'Essay');
  session.prepareToSave();
  await settle();
  expect(countOf('encode')).toBe(3);
  session.output.chooseParts(false);
  await session.save();
  expect(await listed()).toMatchObject([
    {title: 'Essay', image: {width: 41, height: 4096}},
  ]);
  expect(countOf('survey')).toBe(1);
});

test('a title with no room for the suffix is refused, not cut', async () => {
  const session = await importImage(PAGE);
  session.draft.change('title', 'a'.repeat(115));
  expect(await session.save()).toBeNull();
  expect(session.draft.errors.title).toBeTruthy();
  session.draft.change('title', 'a'.repeat(114));
  expect((await session.save())[0].title).toHaveLength(120);
});

test('progress counts the parts, and only one has pixels at a time', async () => {
  const session = await importImage(PAGE);
  const atRest = skia.live.size;
  const [shown, held] = [[], []];
  reaction(
    () => session.progress?.done,
    done => [shown.push(done), held.push(skia.live.size)],
  );
  await session.save();
  expect(shown).toEqual([0, 1, 2, undefined]);
  expect(Math.max(...held)).toBe(atRest);
});

test('large parts are not encoded ahead of their turn', async () => {
  const session = await importImage(PAGE);
  const images = Object.getPrototypeOf(Skia.Image.MakeNull());
  const encoding = jest.spyOn(images, 'encodeToBase64');
  encoding.mockReturnValue('A'.repeat(12e6));
  session.prepareToSave();
  await settle();
  encoding.mockRestore();
  expect(countOf('encode')).toBe(1);
  await session.save();
  expect([countOf('encode'), (await listed()).length]).toEqual([3, 3]);
});

test.each([
  ['survey', 1],
  ['encode', 1],
  ['encode', 3],
])('a failure in %s %i saves no part, and the next try all', async (...job) => {
  const session = await importImage(PAGE);
  const gate = hold('survey');
  fail(...job);
  const saving = session.save();
  gate.open();
  expect(await saving).toBeNull();
  expect(session.draft.failure).toMatch(/not enough memory/);
  expect(session.progress).toBeNull();
  await expectNothingStored();
  await session.save();
  expect(await listed()).toHaveLength(3);
});

test('closing the edit among its parts saves none', async () => {
  const session = await importImage(PAGE);
  const gate = hold('encode', 3);
  const saving = session.save();
  await gate.reached;
  await settle();
  session.close();
  gate.open();
  expect(await saving).toBeNull();
  await expectNothingStored();
});

test('a crop that changes the number of parts in mid-save stores none of the old number', async () => {
  const session = await importImage(PAGE);
  const {markup} = session;
  const gate = hold('encode');
  const saving = session.save();
  await gate.reached;
  await settle();
  markup.chooseTool('crop');
  const box = {x: 0, y: 0, w: WIDTH, h: 500};
  markup.accept({box, revision: markup.cropping.revision});
  gate.open();
  expect(await saving).toBeNull();
  await expectNothingStored();
  expect((await session.save()).image.height).toBe(500);
});
