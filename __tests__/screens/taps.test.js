// A busy JS thread gets both taps of a double tap before it draws anything.
import {fireEvent, render, screen} from '@testing-library/react-native';
import Input from '../../src/components/controls/input';
import {raiseShield} from '../../src/components/controls/tap_shield';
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

test.each([150, 450])(
  'of taps %i ms apart, only the second of each pair is ignored',
  gapMs => {
    expect(counted(Array(2).fill([gapMs, 100]))).toBe(1);
    expect(counted(Array(10).fill([gapMs, 100]))).toBe(5);
  },
);

test.each([
  [900, 0],
  [60000, 1],
])(
  'a screen that comes %i ms after a tap lets %i through in its place',
  (ms, count) => {
    counted([[0, 100]]);
    jest.advanceTimersByTime(ms);
    raiseShield();
    expect(counted([[100, 100]])).toBe(count);
  },
);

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

test('a tap after typing counts, however soon', () => {
  counted([[0, 100]]);
  render(<Input testID="name" onChangeText={() => {}} />);
  fireEvent.changeText(screen.getByTestId('name'), 'Flats');
  raiseShield();
  expect(counted([[100, 100]])).toBe(1);
});
