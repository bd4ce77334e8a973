// The real sheet library, over a Modal whose native side the test plays.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import './still_sheets';
import '../support/phone';
import {ask} from '../../src/components/sheets/ask';
import {currentSheet} from '../../src/components/sheets/present';
import SheetHost from '../../src/components/sheets/sheet_host';

jest.useFakeTimers();

const CLOSING_MS = 400;
const YES = {id: 'yes', label: 'Yes'};

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const modal = () => screen.UNSAFE_getByType(Modal);
const appear = () => act(() => modal().props.onShow());
const pressBack = () => act(() => modal().props.onRequestClose());
const isCovered = () =>
  screen.queryAllByTestId('touch-blocker', {includeHiddenElements: true})
    .length > 0;

function open(question) {
  const onAnswer = jest.fn();
  act(() => {
    ask(question).then(onAnswer);
  });
  return onAnswer;
}

beforeEach(() => {
  render(
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      <SheetHost />
    </SafeAreaInsetsContext>,
  );
});

afterEach(async () => {
  currentSheet()?.close();
  await wait(CLOSING_MS);
  jest.restoreAllMocks();
});

test('an answer, and the next sheet, wait until the last modal is gone', async () => {
  const onAnswer = open({title: 'First', choices: [YES]});
  open({title: 'Second'});
  appear();
  fireEvent.press(screen.getByText('Yes'));
  await wait(250);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(onAnswer).not.toHaveBeenCalled();
  expect(isCovered()).toBe(true);

  await wait(CLOSING_MS);
  expect(onAnswer).toHaveBeenCalledWith('yes');
  expect(screen.getByText('Second')).toBeTruthy();
});

test('Android’s Back cancels a sheet, unless its change is under way', async () => {
  const onCancelled = open({title: 'First', choices: [YES]});
  pressBack();
  await wait(CLOSING_MS);
  expect(onCancelled).toHaveBeenCalledWith(undefined);
  expect(isCovered()).toBe(false);

  let finish;
  const action = () => new Promise(resolve => (finish = resolve));
  const onAnswer = open({title: 'Second', choices: [{...YES, action}]});
  fireEvent.press(screen.getByText('Yes'));
  pressBack();
  await wait(CLOSING_MS);
  expect(screen.getByText('Second')).toBeTruthy();
  finish();
  await wait(CLOSING_MS);
  expect(onAnswer).toHaveBeenCalledWith('yes');
});

test('a sheet that iOS dropped is presented again, until it appears', async () => {
  open({title: 'Lost'});
  const dropped = modal().instance;
  await wait(1100);
  const shown = modal().instance;
  expect(shown === dropped).toBe(false);

  appear();
  await wait(5000);
  expect(modal().instance === shown).toBe(true);
});

test('a sheet that cannot be drawn is cancelled, and the next says why', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onAnswer = open({title: 'Broken', choices: [null]});
  await wait(CLOSING_MS);
  expect(onAnswer).toHaveBeenCalledWith(undefined);
  expect(screen.getByText('That could not be shown')).toBeTruthy();
});

test('sheets count as open until the asker has acted on the answer', async () => {
  let wasOpen;
  open({title: 'First'}).mockImplementation(() => {
    wasOpen = Boolean(currentSheet());
  });
  pressBack();
  await wait(CLOSING_MS);
  expect([wasOpen, currentSheet()]).toEqual([true, null]);
});
