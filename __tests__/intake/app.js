// The phone's whole app on the fakes, as a user meets it. The canvas, the
// list and a sheet's native modal are stood in for. Import this first.
import {device, filesIn} from './support';
import '@testing-library/react-native/dont-cleanup-after-each';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {applySnapshot} from 'mobx-state-tree';
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {AppState, BackHandler} from 'react-native';
import Preferences from '../../src/api/Preferences';
import Repository from '../../src/api/archive/Repository';
import {currentSheet} from '../../src/components/sheets/present';
import Root from '../../src/screens/Root';
import Archive from '../../src/stores/Archive';
import {restartEditor} from '../../src/stores/Editor';
import Launch from '../../src/stores/Launch';
import {leaveShare} from '../support/fakes/share_menu';
import {query, quit} from '../support/phone';
import {makeImage} from '../support/pixels';

jest.mock(
  'react-native-worklets',
  () => require('../editor/thread_fakes').worklets,
);
jest.mock(
  'react-native-reanimated',
  () => require('../editor/thread_fakes').reanimated,
);
jest.mock('react-native-gesture-handler', () => ({
  ...require('../editor/thread_fakes').gestureHandler,
  GestureHandlerRootView: 'View',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/api/Haptics', () => ({tap() {}}));
jest.mock('../../src/components/canvas/photo_canvas', () => {
  const {View} = require('react-native');
  return ({children, photo, testID}) =>
    children(<View testID={testID} photo={photo} />);
});
jest.mock('../../src/components/editor/history_buttons', () => 'History');
jest.mock('../../src/components/items/encoding_summary', () => 'Summary');
jest.mock('../../src/components/archive/item_list', () => {
  const {useNavigation} = require('@react-navigation/native');
  const {View} = require('react-native');
  return () => <View testID="list" navigation={useNavigation()} />;
});
jest.mock('../../src/screens/settings/SettingsTab', () => () => null);

jest.mock('../../src/components/sheets/sheet_scroll', () => ({
  SheetScroll: 'Scroll',
}));
jest.mock('react-native-actions-sheet', () => {
  const {useImperativeHandle, useState} = require('react');
  const {device: phone} = require('../support/fakes/device');
  return function ActionSheet({ref, onOpen, onClose, children}) {
    // A modal that is presented under a closing picker never appears.
    const [isLost] = useState(Date.now() < phone.picker?.closesAt);
    useImperativeHandle(ref, () => ({
      show: isLost ? () => {} : onOpen,
      hide: onClose,
    }));
    return !isLost && children;
  };
});

// A new process has a new store.
jest.mock('../../src/stores/Editor', () => {
  const {getType} = require('mobx-state-tree');
  const {default: first} = jest.requireActual('../../src/stores/Editor');
  const module = {__esModule: true, default: first};
  module.restartEditor = () => (module.default = getType(first).create());
  return module;
});

jest.useFakeTimers();

// Longer than a double tap, and than a lost sheet takes to show again.
const CALM_MS = 1600;
const FIRST_WIDTH = 10;
// Cancel and Back are in one place. The other controls each have their own.
const SAME_PLACE = {back: 'editor-cancel', 'editor-cancel': 'back'};
const places = new Map();
const listeners = {back: new Set(), change: new Set()};

const listenTo = set => (_, listener) => {
  set.add(listener);
  return {remove: () => set.delete(listener)};
};

// In steps, since React renders only between them.
export async function wait(ms = CALM_MS) {
  for (const step of [0, 0, 0, ms / 4, ms / 4, ms / 4, ms / 4, 0]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
}

export const find = id => screen.queryByTestId(id);
export const valueOf = id => find(id).props.value;
export const isSheetOpen = () => Boolean(currentSheet());

/** Images are told apart by a number, which shows in their width. */
export const image = number =>
  Buffer.from(makeImage(FIRST_WIDTH + number, 8).encodeToBytes());

/** The image in the Editor, also under its Save sheet, or else null. */
export function openImage() {
  const canvas = screen.queryByTestId('editor-canvas', {
    includeHiddenElements: true,
  });
  return canvas && canvas.props.photo.width - FIRST_WIDTH;
}

export const savedImages = () =>
  query('SELECT width FROM ImageAsset').map(({width}) => width - FIRST_WIDTH);

export const savedItems = async () =>
  (await Repository.listItems({sort: 'old'})).items;

/** The unmarked originals, wherever on the device they are. */
export const keptImages = () =>
  [device.appFolder, device.group]
    .filter(fs.existsSync)
    .flatMap(filesIn)
    .map(path => fs.readFileSync(path))
    .filter(bytes => bytes.toString('latin1', 1, 4) === 'PNG')
    .map(bytes => bytes.readUInt32BE(16) - FIRST_WIDTH)
    .sort((a, b) => a - b);

function press(id) {
  const place = id === 'back' ? 'editor-cancel' : id;
  places.set(place, places.get(place) ?? 100 * (places.size + 1));
  const nativeEvent = {pageX: places.get(place), pageY: 100};
  fireEvent.press(screen.getByTestId(id), {nativeEvent});
}

export async function tap(...ids) {
  for (const id of ids) {
    press(id);
    await wait();
  }
}

/** The second tap goes to whatever has come to be in that place. */
export async function tapTwice(id) {
  press(id);
  await wait(200);
  const next = [id, SAME_PLACE[id]].find(other => other && find(other));
  if (next && !isSheetOpen()) {
    press(next);
  }
  await wait();
}

export async function type(id, text) {
  fireEvent.changeText(screen.getByTestId(id), text);
  await wait(0);
}

/** Android's Back, which a sheet's modal takes for itself. */
export async function pressBack(ms) {
  act(() => {
    if (isSheetOpen()) {
      currentSheet().close();
    } else {
      [...listeners.back].reverse().some(listener => listener());
    }
  });
  await wait(ms);
}

export async function returnToApp() {
  act(() => listeners.change.forEach(listener => listener('active')));
  await wait();
}

export function share(...numbers) {
  leaveShare(...numbers.map(image));
  return returnToApp();
}

export async function pick(...photos) {
  await tap('add', 'add-image');
  device.picker.choose(
    ...photos.map(photo => (Number.isInteger(photo) ? image(photo) : photo)),
  );
  await wait();
}

/** Leaves an archive with a default category, so that Save needs no typing. */
export async function withCategory() {
  await Repository.open();
  const {id} = await Repository.createCategory({name: 'Inbox', parentId: null});
  await Preferences.store({defaultCategoryId: id});
  quit();
}

export async function launch() {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(listenTo(listeners.back));
  AppState.addEventListener.mockImplementation(listenTo(listeners.change));
  restartEditor();
  applySnapshot(Archive, {});
  applySnapshot(Launch, {});
  render(<Root />);
  await wait();
}

/** From its `steps`th native call on, the app can change nothing more. */
export function dieAfter(steps) {
  device.beforeStep = () => {
    if (steps-- <= 0) {
      throw new Error('killed');
    }
  };
}

export async function kill() {
  dieAfter(0);
  screen.unmount();
  do {
    currentSheet()?.close();
    await wait();
  } while (isSheetOpen());
  quit();
}

export async function relaunch() {
  await kill();
  await launch();
}
