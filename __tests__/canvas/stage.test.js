// The canvas's components. Everything bound for the UI thread passes through
// `toUi`, which throws on any function that it reaches and that is no worklet.
import {Skia} from '@shopify/react-native-skia';
import {act, fireEvent, renderHook} from '@testing-library/react-native';
import {photoOf} from '../support/photos';
import {countDifferences, isRed, makeImage, pixelsOf} from '../support/pixels';
import {toUi} from '../support/ui_runtime';
import {clock, line, openCanvas} from './replay';

// After the replay, which puts the thread fakes in place.
const {useTapGesture} = require('react-native-gesture-handler');
const useRepeatingPress =
  require('../../src/components/editor/use_repeating_press').default;

const upright = x => line([x, 10], [x, 390], 60);
const startsOf = ({markup}) => markup.marks.map(({points}) => points[0]);

function tapperOf(onPress) {
  renderHook(() => useRepeatingPress(onPress));
  const tap = toUi(useTapGesture.mock.lastCall[0]);
  return whileDown => {
    tap.onBegin();
    whileDown?.();
    tap.onActivate();
    tap.onFinalize();
  };
}

afterEach(() => jest.restoreAllMocks());

test('warming the shaders up shows nothing, and ends within half a second', () => {
  const size = {width: 100, height: 100};
  const canvas = openCanvas({...size, screen: size, warmsUp: true});
  const photo = pixelsOf(makeImage(size.width, size.height));
  for (let frame = 0; frame < 30; frame++) {
    expect(countDifferences(canvas.look(), photo, 0)).toBe(0);
    clock.now += 16;
  }
  expect(canvas.scene.ink.warmedUp).toBeGreaterThan(10);
  expect(canvas.frame()).toBe(false);
  canvas.swipe(line([10, 50], [90, 50], 4));
  expect(startsOf(canvas)).toEqual([10]);
});

test('a missing directive is found, however deep', () => {
  const plain = () => 1;
  function inner() {
    'worklet';
    return plain();
  }
  function outer() {
    'worklet';
    return inner();
  }
  expect(() => toUi(outer)).toThrow('inner > plain is not a worklet');
});

test('the canvas has its test id once it shows, and then asks for no frames', () => {
  const canvas = openCanvas();
  expect(canvas.tree.queryByTestId('canvas')).toBeNull();
  expect(canvas.frame()).toBe(false);
  expect(canvas.tree.getByTestId('canvas')).toBeTruthy();
});

test('a finger that rests asks for no frames until its hold is due', () => {
  const canvas = openCanvas();
  canvas.down([100, 10]);
  line([100, 10], [103, 390]).forEach(point => canvas.move(point));
  expect(canvas.frame()).toBe(false);
  canvas.wait(600);
  expect(canvas.actions).toEqual([{tidied: true}]);
});

test('a stroke reaches the store once, as it lifts', () => {
  const canvas = openCanvas();
  canvas.frame();
  canvas.down([100, 10]);
  upright(100).forEach(point => [canvas.move(point), canvas.wait(16)]);
  expect(canvas.actions).toHaveLength(0);
  canvas.up([100, 390]);
  expect(canvas.actions).toHaveLength(1);
});

test('while the JS thread is busy, undo still takes the stroke just before it', () => {
  const canvas = openCanvas();
  const tapUndo = tapperOf(canvas.markup.undo);
  canvas.isStoreBusy = true;
  canvas.swipe(upright(100));
  canvas.swipe(upright(200));
  tapUndo();
  canvas.swipe(upright(300));
  canvas.catchUp();
  expect(startsOf(canvas)).toEqual([100, 300]);
});

test('a touch that comes before the layout does nothing', () => {
  const canvas = openCanvas({screen: null});
  canvas.swipe(upright(100));
  expect(canvas.actions).toEqual([]);
});

test('closing frees every surface, snapshot, path and picture', () => {
  const alive = new Set();
  function track(owner, method, onMade = () => {}) {
    const make = owner[method].bind(owner);
    jest.spyOn(owner, method).mockImplementation((...args) => {
      const made = make(...args);
      alive.add(made.ref);
      onMade(made);
      return made;
    });
  }
  track(Skia.PathBuilder, 'Make', made => track(made, 'detach'));
  const canvas = openCanvas();
  track(Skia.Surface, 'Make', made => track(made, 'makeImageSnapshot'));
  for (const tool of ['pen', 'highlighter']) {
    canvas.pickUp(tool);
    canvas.swipe(upright(100));
    canvas.swipe(upright(200));
    canvas.zoomBy({x: 200, y: 200}, 1.5);
    canvas.wait(50);
    canvas.press('undo');
  }
  canvas.down([50, 50]);
  upright(50).forEach(point => [canvas.move(point), canvas.wait(16)]);
  canvas.wait(600);
  expect(alive.size).toBeGreaterThan(50);
  canvas.close();
  expect([...alive].filter(ref => !ref.isDeleted())).toHaveLength(0);
});

test('running out of memory for ink gives a message, and keeps the edit', () => {
  const canvas = openCanvas();
  canvas.swipe(upright(100));
  canvas.frame();
  const make = jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);
  canvas.pickUp('highlighter');
  canvas.down([200, 10]);
  upright(200).forEach(point => canvas.move(point));
  expect(canvas.frame()).toBe(false);
  expect(canvas.tree.getByText(/not enough memory/)).toBeTruthy();
  expect(startsOf(canvas)).toEqual([100, 200]);

  make.mockRestore();
  canvas.press('undo');
  fireEvent.press(canvas.tree.getByTestId('canvas-retry'));
  canvas.attach();
  canvas.cancel([200, 390]);
  canvas.press('redo');
  canvas.pickUp('pen');
  canvas.swipe(upright(300));
  const {at} = canvas.look();
  expect([100, 300].every(x => isRed(at(x, 200)))).toBe(true);
  expect(at(200, 200)[2]).toBeLessThan(170);
  expect(canvas.markup.marks.map(({id}) => id)).toEqual([0, 1, 2]);
});

test.each([
  ['once', 'mockImplementationOnce', [100, 200]],
  ['every time', 'mockImplementation', [100]],
])(
  'a touch that throws %s gives a message, and keeps the edit',
  (_, how, kept) => {
    const canvas = openCanvas();
    canvas.swipe(upright(100));
    canvas.down([200, 10]);
    canvas.move([200, 100]);
    jest.spyOn(Math, 'sqrt')[how](() => {
      throw new Error('out of range');
    });
    canvas.move([200, 200]);
    expect(canvas.tree.getByText(/out of range/)).toBeTruthy();
    expect(startsOf(canvas)).toEqual(kept);
  },
);

test('after a hold, which repeats, a tap still counts', () => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'requestAnimationFrame', 'cancelAnimationFrame'],
  });
  const canvas = openCanvas();
  const onPress = jest.fn();
  const tap = tapperOf(onPress);
  tap(() => [canvas.catchUp(), jest.advanceTimersByTime(800)]);
  canvas.catchUp();
  expect(onPress).toHaveBeenCalledTimes(2);
  tap();
  canvas.catchUp();
  jest.advanceTimersByTime(800);
  expect(onPress).toHaveBeenCalledTimes(3);
  jest.useRealTimers();
});

/** A photo whose overview is too small for any view. */
function photoInTiles() {
  const {overview} = photoOf(makeImage(40, 40));
  const size = {width: 4000, height: 4000};
  return {...size, sourceId: 1, overview: {...overview, scale: 0.01}};
}

test('a pinch asks for no tiles of the scales that it passes, and a pan does', () => {
  const cutTile = jest.fn(() => new Promise(() => {}));
  const canvas = openCanvas({photo: photoInTiles(), cutTile});
  canvas.down([190, 200], [210, 200]);
  for (let gap = 12; gap < 80; gap *= 1.07) {
    canvas.move([200 - gap, 200], [200 + gap, 200]);
    canvas.wait(32);
  }
  expect(cutTile).not.toHaveBeenCalled();
  for (let y = 200; y < 300; y += 10) {
    canvas.move([120, y], [280, y]);
    canvas.wait(32);
  }
  expect(cutTile.mock.calls.map(([tile]) => tile.scale)).toEqual([1]);
});

test('a failed tile keeps the stroke under the finger', async () => {
  const cutTile = () => Promise.reject(new Error('there is not enough memory'));
  const canvas = openCanvas({photo: photoInTiles(), cutTile});
  canvas.down([200, 200]);
  await act(async () => canvas.frame());
  canvas.catchUp();
  expect(canvas.tree.getByText(/Your edit is kept/)).toBeTruthy();
  expect(startsOf(canvas)).toEqual([2000]);
});
