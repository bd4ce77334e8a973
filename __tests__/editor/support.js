// Edits on the phone's own files, with the background thread under its rules.
// Import this before any of the app's modules.
import {device} from '../support/phone';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import uuid from 'react-native-uuid';
import Repository from '../../src/api/archive/Repository';
import Intake from '../../src/api/intake/Intake';
import Categories from '../../src/stores/Categories';
import Settings from '../../src/stores/Settings';
import EditSession from '../../src/stores/models/EditSession';
import {draftSnapshot} from '../../src/stores/models/ItemDraft';
import {decode, makeImage} from '../support/pixels';
import {skia} from './phone_skia';
import {background} from './thread_fakes';

jest.mock('react-native-worklets', () => require('./thread_fakes').worklets);
jest.mock('../../src/api/Haptics', () => ({tap() {}}));
jest.mock('../../src/api/intake/Intake', () => ({prepare: jest.fn()}));

/** The names of the jobs that the background was given, in order. */
export const jobs = [];
export const countOf = name => jobs.filter(job => job === name).length;

const sessions = [];
let faults;
let categoryId;

/** Lets all run that is not held. No job waits on a timer. */
export const settle = () => new Promise(resolve => setTimeout(resolve, 0));

/** Holds up the `nth` job of this name from now. Gives how to let it run. */
export function hold(name, nth = 1) {
  const gate = {};
  const passing = new Promise(resolve => (gate.open = resolve));
  gate.reached = new Promise(resolve => {
    faults.set(`${name} ${countOf(name) + nth}`, () => {
      resolve();
      return passing;
    });
  });
  return gate;
}

/** Makes the `nth` job of this name from now throw. */
export const fail = (name, nth = 1) =>
  faults.set(`${name} ${countOf(name) + nth}`, () => {
    throw new Error('there is not enough memory');
  });

export function fileOf(bytes) {
  const path = join(device.caches, uuid.v4());
  writeFileSync(path, bytes);
  return path;
}

export function pngOf(image) {
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
}

function start(fields, item) {
  const draft = draftSnapshot({type: 'image', item});
  const session = EditSession.create({...fields, draft});
  session.draft.change('category', categoryId);
  sessions.push(session);
  return session;
}

export const startImport = (bytes = pngOf(makeImage(200, 100)), more) =>
  start({original: {id: uuid.v4(), file: fileOf(bytes), ...more}});

async function opened(session) {
  await session.open();
  return session;
}

export const importImage = (...args) => opened(startImport(...args));

export const editAgain = item =>
  opened(start({stored_path: item.image.filePath}, item));

export function drawLine({markup}, points, width = 10) {
  const order = markup.next_order;
  const stroke = {id: String(order), order, tool: 'pen', color: '#FF3B30'};
  markup.accept({stroke: {...stroke, width, points, clip: markup.frame}});
}

export const storedPath = path => join(device.documents, 'archive', path);

export const storedBytes = path => readFileSync(storedPath(path));

export const storedPixels = ({image}) =>
  decode(new Uint8Array(storedBytes(image.filePath)));

beforeEach(async () => {
  faults = new Map();
  jobs.length = 0;
  skia.calls.length = 0;
  background.beforeJob = name => {
    jobs.push(name);
    return faults.get(`${name} ${countOf(name)}`)?.();
  };
  Intake.prepare.mockReset();
  Intake.prepare.mockImplementation(async ({file, orientation = 1}) => ({
    file,
    orientation,
    release() {},
  }));
  await Repository.open();
  ({id: categoryId} = await Repository.createCategory({
    name: 'Inbox',
    parentId: null,
  }));
  await Categories.load();
  await Settings.change({webpQuality: 80});
});

// Whatever a test did, closing its edits leaves no pixels behind.
afterEach(async () => {
  sessions.splice(0).forEach(session => session.close());
  await settle();
  const left = skia.live.size;
  skia.live.clear();
  expect(left).toBe(0);
});
