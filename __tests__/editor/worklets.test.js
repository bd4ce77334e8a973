import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useManualGesture, useTapGesture} from 'react-native-gesture-handler';
import {runOnRuntimeAsync} from 'react-native-worklets';
import Background from '../../src/api/pixels/Background';
import Photos from '../../src/api/pixels/Photos';
import {makePhoto} from '../../src/canvas/photo';
import {rectOf} from '../../src/canvas/rect';
import PhotoCanvas from '../../src/components/canvas/photo_canvas';
import HistoryButton from '../../src/components/editor/history_button';
import Markup from '../../src/stores/models/Markup';
import {makeImage} from '../support/pixels';
import {jsThreadQueue} from './thread_fakes';
import {toUi} from '../support/ui_runtime';

jest.mock('react-native-worklets', () => require('./thread_fakes').worklets);
jest.mock(
  'react-native-reanimated',
  () => require('./thread_fakes').reanimated,
);
jest.mock(
  'react-native-gesture-handler',
  () => require('./thread_fakes').gestureHandler,
);
jest.mock('../../src/api/Haptics', () => ({tap() {}}));
jest.mock('../../src/api/archive/Repository', () => ({}));
jest.mock('../../src/components/controls/icon', () => () => null);
jest.useFakeTimers();

const runJsThread = () =>
  act(() => jsThreadQueue.splice(0).forEach(task => task()));
const nextFrame = () => jest.advanceTimersByTime(20);

function openEditor({isLaidOut = true} = {}) {
  const photo = makePhoto(makeImage(400, 400));
  const markup = Markup.create({bounds: rectOf(photo)});
  render(
    <>
      <PhotoCanvas
        photo={photo}
        markup={markup}
        setup={markup.setup}
        label="Image"
        testID="canvas"
      />
      <HistoryButton
        name="undo"
        isEnabled={() => markup.can_undo}
        onPress={markup.undo}
      />
    </>,
  );
  if (isLaidOut) {
    fireEvent(screen.getByLabelText('Image'), 'layout', {
      nativeEvent: {layout: {width: 400, height: 400}},
    });
  }
  nextFrame();
  runJsThread();

  const touches = toUi(useManualGesture.mock.lastCall[0]);
  const tap = toUi(useTapGesture.mock.lastCall[0]);
  const eventAt = (x, y, numberOfTouches) => ({
    changedTouches: [{id: 0, x, y}],
    numberOfTouches,
  });
  return {
    photo,
    markup,
    stroke(x, whileDown = () => {}) {
      touches.onTouchesDown(eventAt(x, 10, 1));
      for (let y = 20; y < 390; y += 5) {
        touches.onTouchesMove(eventAt(x, y, 1));
        nextFrame();
        whileDown();
      }
      touches.onTouchesUp(eventAt(x, 390, 0));
    },
    tapUndo: () => [tap.onBegin(), tap.onActivate(), tap.onFinalize()],
  };
}

// The fakes pass everything that is bound for another thread through `toUi`,
// which throws on any function that it reaches and that is not a worklet.
test('all that the canvas runs on the UI thread is a worklet, from mount to release', () => {
  const {photo, markup, stroke} = openEditor();
  expect(screen.getByTestId('canvas')).toBeTruthy();
  stroke(100);
  runJsThread();
  expect(markup.strokes).toHaveLength(1);

  screen.unmount();
  Photos.release(photo);
  nextFrame();
  expect(() => photo.source.width()).toThrow();
});

test('the encoder is a worklet too', async () => {
  const encoded = await Background.encode(makeImage(40, 30), 80);
  expect(runOnRuntimeAsync).toHaveBeenCalled();
  expect(encoded).toMatchObject({width: 40, height: 30, quality: 80});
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

test('a stroke calls the JS thread once, as it lifts', () => {
  const {stroke} = openEditor();
  stroke(100, () => expect(jsThreadQueue).toHaveLength(0));
  expect(jsThreadQueue).toHaveLength(1);
  runJsThread();
});

test('while the JS thread is busy, undo still takes the stroke just before it', () => {
  const {markup, stroke, tapUndo} = openEditor();
  stroke(100);
  stroke(200);
  tapUndo();
  stroke(300);
  runJsThread();
  expect(markup.strokes.map(({points}) => points[0])).toEqual([100, 300]);
});

test('a touch that comes before the layout does nothing', () => {
  openEditor({isLaidOut: false}).stroke(100);
  expect(jsThreadQueue).toHaveLength(0);
});
