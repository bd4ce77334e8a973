import {device} from '../support/phone';
import {Skia} from '@shopify/react-native-skia';
import {when} from 'mobx';
import Background from '../../src/api/pixels/Background';
import Intake from '../../src/api/intake/Intake';
import Originals from '../../src/api/intake/Originals';
import ShareIn from '../../src/api/intake/ShareIn';
import Repository from '../../src/api/archive/Repository';
import {encode} from '../../src/canvas/encode';
import Editor from '../../src/stores/Editor';
import {decode, isRed, makeImage} from '../support/pixels';

jest.mock('react-native-worklets', () => require('./thread_fakes').worklets);
jest.mock('../../src/api/pixels/Background', () => ({
  start: async () => {},
  encode: jest.fn(),
}));
jest.mock('../../src/api/Haptics', () => ({tap() {}}));
jest.mock('../../src/api/intake/Intake', () => ({read: jest.fn()}));
jest.mock('../../src/api/intake/Originals', () => ({
  discard: jest.fn(),
  sweep() {},
}));
jest.mock('../../src/api/intake/Picker', () => ({}));
jest.mock('../../src/api/intake/ShareIn', () => ({subscribe: jest.fn()}));

const ORIGINAL = {uri: 'file:///picked.png'};
const settle = () => new Promise(resolve => setTimeout(resolve, 50));
const storedPixels = async item =>
  decode(await Repository.readImage(item.image.filePath));

let categoryId;

async function opened() {
  const {session} = Editor;
  await when(() => Boolean(session.photo ?? session.failure));
  session.draft.change('category', categoryId);
  return session;
}

function importImage() {
  Editor.receive(ORIGINAL);
  return opened();
}

function drawAt({markup}, x) {
  const order = markup.next_order;
  markup.accept({
    stroke: {
      id: String(order),
      order,
      color: '#FF3B30',
      width: 10,
      points: [x, 0, x, 100],
    },
  });
}

/** Makes each encode wait until the test calls its entry in the list. */
function holdEncodes() {
  const finishers = [];
  Background.encode.mockImplementation(
    (...args) =>
      new Promise(resolve =>
        finishers.push(() => resolve(encode(Skia, ...args))),
      ),
  );
  return finishers;
}

beforeEach(async () => {
  jest.clearAllMocks();
  Intake.read.mockResolvedValue(makeImage(200, 100).encodeToBytes());
  Background.encode.mockImplementation(async (...args) =>
    encode(Skia, ...args),
  );
  await Repository.open();
  ({id: categoryId} = await Repository.createCategory({
    name: 'Inbox',
    parentId: null,
  }));
});

afterEach(() => Editor.session && Editor.endSession());

test('Save uses the encode that began as the sheet opened, and makes one item of two taps', async () => {
  const session = await importImage();
  drawAt(session, 50);
  session.prepareToSave();
  await settle();
  expect(Background.encode).toHaveBeenCalledTimes(1);
  const [item] = await Promise.all([session.save(), session.save()]);
  expect(Background.encode).toHaveBeenCalledTimes(1);
  expect(isRed((await storedPixels(item)).at(50, 50))).toBe(true);
  expect((await Repository.usage()).images).toBe(1);
});

test('encodes run one at a time, and an outdated one is skipped or dropped', async () => {
  const finishers = holdEncodes();
  const session = await importImage();
  for (const x of [30, 70, 110]) {
    drawAt(session, x);
    session.prepareToSave();
    await settle();
  }
  const saving = session.save();
  for (const index of [0, 1, 2]) {
    await settle();
    expect(finishers).toHaveLength(index + 1);
    expect((await Repository.usage()).images).toBe(0);
    if (index === 1) {
      drawAt(session, 150);
    }
    finishers[index]();
  }
  const {at} = await storedPixels(await saving);
  expect([30, 70, 110, 150].map(x => isRed(at(x, 50)))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('saving goes on when the other thread fails', async () => {
  Background.encode.mockRejectedValue(new Error('no runtime'));
  const item = await (await importImage()).save();
  expect(item.image).toMatchObject({width: 200, height: 100, format: 'webp'});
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
  expect(isRed((await storedPixels(item)).at(50, 50))).toBe(true);
});

test('Edit again encodes only if the image changed, and keeps the item', async () => {
  const first = await (await importImage()).save();
  const editAgain = async change => {
    Editor.endSession();
    Editor.editAgain(first);
    const session = await opened();
    change(session);
    return session.save();
  };

  const renamed = await editAgain(session =>
    session.draft.change('title', 'Renamed'),
  );
  expect(renamed).toMatchObject({title: 'Renamed', image: first.image});
  expect(Background.encode).toHaveBeenCalledTimes(1);

  const marked = await editAgain(session => drawAt(session, 50));
  expect(marked).toMatchObject({id: first.id, createdAt: first.createdAt});
  expect(isRed((await storedPixels(marked)).at(50, 50))).toBe(true);
  await expect(storedPixels(first)).rejects.toThrow('Image file not found');
});

test('cancelling a slow import decodes nothing, and discards the original', async () => {
  Editor.receive(ORIGINAL);
  const {session} = Editor;
  const decoding = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  Editor.endSession();
  await settle();
  expect(session.photo).toBeNull();
  expect(decoding).not.toHaveBeenCalled();
  expect(Originals.discard).toHaveBeenCalledWith(ORIGINAL);
});

test('a file that cannot be decoded says so', async () => {
  Intake.read.mockResolvedValue(Uint8Array.of(1, 2, 3));
  expect((await importImage()).failure).toBe(
    'This image is damaged or incomplete.',
  );
});

test('the next share is asked for only once no edit is open or waiting', async () => {
  Editor.listenForShares();
  const [{whenFree}] = ShareIn.subscribe.mock.lastCall;
  await importImage();
  Editor.receive(ORIGINAL);
  const onFree = jest.fn();
  whenFree().then(onFree);

  Editor.endSession();
  await opened();
  expect(onFree).not.toHaveBeenCalled();
  Editor.endSession();
  await settle();
  expect(onFree).toHaveBeenCalled();
});
