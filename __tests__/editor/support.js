// Edits on the phone's own files, with the background thread under its rules.
// Import this before any of the app's modules.
import {device} from '../support/phone';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import uuid from 'react-native-uuid';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import {rectOf} from '../../src/canvas/geometry/rect';
import Categories from '../../src/stores/Categories';
import Settings from '../../src/stores/Settings';
import Encoding from '../../src/stores/models/Encoding';
import {failureOf} from '../../src/utils/open_failure';
import {decode, makeImage} from '../support/pixels';
import {skia} from './phone_skia';
import {background} from './thread_fakes';

jest.mock('react-native-worklets', () => require('./thread_fakes').worklets);
jest.mock('../../src/api/Haptics', () => ({tap() {}}));

/** The names of the jobs that the background was given, in order. */
export const jobs = [];
export const countOf = name => jobs.filter(job => job === name).length;

const sources = [];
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

/** An edit of `source`, which is saved as the Editor saves it. */
async function startEdit(source, id) {
  sources.push(source);
  const encoding = Encoding.create();
  const edit = {
    source,
    encoding,
    marks: [],
    close: source.close,
    openSheet: () => encoding.start(source, edit),
    async save({signal, isCopy} = {}) {
      edit.openSheet();
      const image = await encoding.finish(signal);
      const item = {type: 'image', title: 'Page', categoryId, image};
      return Repository.saveItem(isCopy ? item : {...item, id}, {signal});
    },
  };
  try {
    edit.photo = await source.ready;
    edit.frame = rectOf(edit.photo);
  } catch (error) {
    edit.failure = failureOf(error);
  }
  return edit;
}

export const importFile = locate => startEdit(Pixels.open(locate));

/** `more` is what else the import found: an `orientation`, a `divisor`. */
export function importImage(bytes = pngOf(makeImage(200, 100)), more) {
  const file = fileOf(bytes);
  return importFile(async () => ({file, ...more}));
}

export const editAgain = ({id, image}) =>
  startEdit(Pixels.openStored(image, Repository, {isForEditing: true}), id);

export const view = ({image}) =>
  startEdit(Pixels.openStored(image, Repository));

function addMark(edit, mark) {
  const id = String(edit.marks.length);
  edit.marks = [...edit.marks, {id, clip: edit.frame, ...mark}];
}

export const drawLine = (edit, points, width = 10) =>
  addMark(edit, {tool: 'pen', color: '#FF3B30', width, points});

export const drawCover = (edit, points) =>
  addMark(edit, {tool: 'cover', color: '#000000', width: 0, points});

export const storedPath = path => join(device.documents, 'archive', path);

export const storedBytes = path => readFileSync(storedPath(path));

export const pixelsAt = path => decode(new Uint8Array(storedBytes(path)));

export const storedPixels = ({image}) => pixelsAt(image.filePath);

/** All the rows of a page, as its files hold them. */
export const storedRows = ({image}) =>
  Buffer.concat(image.parts.map(({filePath}) => pixelsAt(filePath).data));

export const previewOf = ({encoding}) =>
  decode(
    new Uint8Array(Buffer.from(encoding.preview_uri.split(',')[1], 'base64')),
  );

beforeEach(async () => {
  faults = new Map();
  jobs.length = 0;
  skia.calls.length = 0;
  skia.mostPixels = Infinity;
  background.beforeJob = name => {
    jobs.push(name);
    return faults.get(`${name} ${countOf(name)}`)?.();
  };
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
  sources.splice(0).forEach(source => source.close());
  await settle();
  const left = skia.live.size;
  skia.live.clear();
  expect(left).toBe(0);
});
