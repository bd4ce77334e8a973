import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  StyleSheet,
  Text,
} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import ErrorBoundary from '../../src/components/frame/error_boundary';
import Page from '../../src/components/frame/page';

afterEach(() => jest.restoreAllMocks());

test('an error on a screen is shown, and the screen can be tried again or left', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) {
      throw new Error('no such row');
    }
    return <Text>Working</Text>;
  }
  const onLeave = jest.fn();
  render(
    <ErrorBoundary onLeave={onLeave}>
      <Screen />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/no such row/)).toBeTruthy();
  fireEvent.press(screen.getByText('Go back'));
  expect(onLeave).toHaveBeenCalled();

  isBroken = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Working')).toBeTruthy();
});

test('a page’s footer ends at the top of the keyboard', async () => {
  const insets = {top: 47, right: 0, bottom: 34, left: 0};
  render(
    <SafeAreaInsetsContext value={insets}>
      <Page title="Save" footer={<Text>Save</Text>} />
    </SafeAreaInsetsContext>,
  );
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  await act(async () => {
    const layout = {x: 0, y: 0, width: 390, height: 844};
    await page().props.onLayout({nativeEvent: {layout}, persist() {}});
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenY: 844 - 336, height: 336},
    });
  });
  const {paddingBottom} = StyleSheet.flatten(page().props.style);
  expect(paddingBottom + insets.bottom).toBe(336);
});
