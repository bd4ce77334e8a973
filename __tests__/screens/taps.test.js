// A busy JS thread gets both taps of a double tap before it draws anything.
import {fireEvent, render, screen} from '@testing-library/react-native';
import Tappable from '../../src/components/controls/tappable';

jest.useFakeTimers();
afterEach(() => jest.runAllTimers());

/** How many of the taps count. Each is [ms since the last, x]. */
function counted(taps, props) {
  const onPress = jest.fn();
  render(<Tappable onPress={onPress} {...props} />);
  for (const [gapMs, pageX] of taps) {
    jest.advanceTimersByTime(gapMs);
    const nativeEvent = {pageX, pageY: pageX && 100};
    fireEvent.press(screen.getByRole('button'), {nativeEvent});
  }
  return onPress.mock.calls.length;
}

const drumming = Array(8).fill([150, 100]);

test('taps that follow each other in one place are one', () => {
  expect(counted(drumming)).toBe(1);
});

test('a tap counts after a pause, or in another place', () => {
  const taps = [
    [0, 100],
    [600, 100],
    [50, 144],
  ];
  expect(counted(taps)).toBe(3);
});

test('every tap counts on a control that repeats, and every key press', () => {
  expect(counted(drumming, {canRepeat: true})).toBe(8);
  expect(counted(Array(3).fill([50]))).toBe(3);
});
