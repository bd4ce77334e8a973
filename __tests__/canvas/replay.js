// The real canvas component with no screen: its touches, frames and threads are
// the test's to drive, under a phone's rules for worklets.
import {act, fireEvent, render} from '@testing-library/react-native';
import {observer} from 'mobx-react-lite';
import {applySnapshot, getSnapshot} from 'mobx-state-tree';
import {Dimensions} from 'react-native';
import {useManualGesture} from 'react-native-gesture-handler';
import {rectOf} from '../../src/canvas/geometry/rect';
import {fitsInFrame} from '../../src/canvas/skia/uploads';
import {zoomBy} from '../../src/canvas/touch/fingers';
import PhotoCanvas from '../../src/components/canvas/photo_canvas';
import useWheel from '../../src/components/canvas/use_wheel';
import Markup from '../../src/stores/models/Markup';
import Pens from '../../src/stores/Pens';
import {jsThreadQueue} from '../editor/thread_fakes';
import {photoOf} from '../support/photos';
import {makeImage, pixelsOf} from '../support/pixels';
import {native, toUi} from '../support/ui_runtime';
import {inkThread} from './ink_thread';

jest.mock(
  'react-native-worklets',
  () => require('../editor/thread_fakes').worklets,
);
jest.mock(
  'react-native-reanimated',
  () => require('../editor/thread_fakes').reanimated,
);
jest.mock(
  'react-native-gesture-handler',
  () => require('../editor/thread_fakes').gestureHandler,
);
jest.mock('../../src/api/pixels/ink_painter', () => require('./ink_thread'));
jest.mock('../../src/api/Haptics', () => ({tap: jest.fn()}));
jest.mock('../../src/components/canvas/use_wheel', () => jest.fn());
jest.mock('../../src/components/controls/icon', () => () => null);

export {inkThread};

const FRAME_MS = 16;
const FIRST_PENS = getSnapshot(Pens);

/** Stands still unless a test moves it, so a frame is never out of time. */
export const clock = {now: 1000};
const frameRequests = new Set();

Date.now = () => clock.now;
global.requestAnimationFrame = callback =>
  frameRequests.add(callback) && callback;
global.cancelAnimationFrame = callback => frameRequests.delete(callback);

const timers = new Set();

/** Runs `work` with the UI thread's timers, which go by the clock. */
function withUiTimers(work) {
  const real = {setTimeout, clearTimeout};
  global.setTimeout = (callback, ms) => {
    const timer = {callback, at: clock.now + ms};
    return timers.add(timer) && timer;
  };
  global.clearTimeout = timer => timers.delete(timer);
  work();
  Object.assign(global, real);
}

export const line = ([x0, y0], [x1, y1], steps = 8) =>
  Array.from({length: steps + 1}, (_, step) => [
    x0 + ((x1 - x0) * step) / steps,
    y0 + ((y1 - y0) * step) / steps,
  ]);

const Canvas = observer(({markup, setup = markup.setup, ...props}) => (
  <PhotoCanvas {...{markup, setup, ...props}} label="Canvas" testID="canvas" />
));

/**
 * An Editor, or with `isViewer` or a `setup` of its own a Viewer. With a null
 * `screen` it is not laid out yet. Other options are props of the canvas.
 */
export function openCanvas({
  width = 400,
  height = 400,
  screen = {width: 400, height: 400},
  density = 1,
  source = makeImage(width, height),
  photo = photoOf(source),
  isViewer = false,
  setup = isViewer ? {frame: rectOf(photo), tool: null} : undefined,
  keepsPens = false,
  warmsUp = false,
  ...props
} = {}) {
  if (!keepsPens) {
    act(() => applySnapshot(Pens, FIRST_PENS));
  }
  if (Dimensions.get('window').scale !== density) {
    const window = {...Dimensions.get('window'), scale: density};
    act(() => Dimensions.set({window}));
  }
  jsThreadQueue.length = 0;
  timers.clear();
  inkThread.reset();
  const markup = setup ? undefined : Markup.create({bounds: rectOf(photo)});
  const actions = [];
  const held = new Set();
  let picture, touches, changeScene;

  global.SkiaViewApi = {
    setJsiProperty: native((id, name, value) => (picture = value)),
  };

  function onAction(action) {
    actions.push(action);
    markup?.accept(action);
  }

  const element = () => (
    <Canvas {...{photo, setup, markup, onAction, ...props}} />
  );

  function runStore() {
    while (!canvas.isStoreBusy && jsThreadQueue.length > 0) {
      act(() => {
        jsThreadQueue.shift()();
      });
    }
  }

  const touch =
    (name, track) =>
    (...points) => {
      const changedTouches = points.flatMap((at, id) =>
        at ? [{id, x: at[0], y: at[1]}] : [],
      );
      changedTouches.forEach(({id}) => track?.(id));
      touches[name]({changedTouches, numberOfTouches: held.size});
      runStore();
    };

  const canvas = {
    markup,
    photo,
    source,
    actions,
    /** The React tree, to query. */
    tree: render(element()),
    scene: null,
    /** While set, what the UI thread sends waits for `catchUp`. */
    isStoreBusy: false,
    // Each takes the fingers that change. A finger's id is its position.
    down: touch('onTouchesDown', id => held.add(id)),
    move: touch('onTouchesMove'),
    up: touch('onTouchesUp', id => held.delete(id)),
    cancel: touch('onTouchesCancel', id => held.delete(id)),

    /** Takes hold of the stage that has just mounted. */
    attach() {
      touches = toUi(useManualGesture.mock.lastCall[0]);
      changeScene = useWheel.mock.lastCall[1];
      const keep = native(scene => (canvas.scene = scene));
      changeScene(scene => {
        'worklet';
        keep(scene);
      });
      canvas.scene.ink.warmedUp = warmsUp ? 0 : Infinity;
      if (screen) {
        canvas.resize(screen);
      }
    },

    zoomBy(focus, factor) {
      changeScene(zoomBy, [focus, factor]);
      runStore();
    },

    catchUp() {
      canvas.isStoreBusy = false;
      runStore();
    },

    /**
     * Runs the frame that is due, if one is, and those that the ink's thread
     * answers in. Returns whether it asks for more.
     */
    frame() {
      const {answered} = inkThread;
      const wasUploading = !fitsInFrame(canvas.scene.uploads);
      [...timers]
        .filter(timer => timer.at <= clock.now && timers.delete(timer))
        .forEach(({callback}) => callback());
      const due = [...frameRequests];
      frameRequests.clear();
      withUiTimers(() => due.forEach(callback => callback()));
      runStore();
      const isDue = frameRequests.size > 0;
      const isRepainting = inkThread.answered > answered || wasUploading;
      return isDue && isRepainting && !inkThread.isSlow
        ? canvas.frame()
        : isDue;
    },

    /** Has a slow background answer a job a frame, until none is left. */
    finishInk(runFrame = canvas.frame) {
      runFrame();
      while (inkThread.waiting.length > 0 || frameRequests.size > 0) {
        clock.now += FRAME_MS;
        inkThread.waiting.shift()?.answer();
        runFrame();
      }
    },

    wait(ms) {
      for (const end = clock.now + ms; clock.now < end;) {
        clock.now = Math.min(clock.now + FRAME_MS, end);
        canvas.frame();
      }
    },

    swipe(...paths) {
      const at = step => paths.map(path => path.at(step));
      canvas.down(...at(0));
      for (let step = 1; step < paths[0].length; step++) {
        clock.now += FRAME_MS;
        canvas.move(...at(step));
      }
      canvas.up(...at(-1));
    },

    /** Calls a function, or an action of the store by name, as a tap would. */
    press(action, ...args) {
      jsThreadQueue.push(() => (markup?.[action] ?? action)(...args));
      runStore();
    },

    /** Takes up the pen or the highlighter, with any {color, size}. */
    pickUp(tool, {color = Pens[tool].color, size = Pens[tool].size} = {}) {
      canvas.press(() => {
        markup.chooseTool(tool);
        Pens[tool].chooseColor(color);
        Pens[tool].chooseSize(size);
      });
    },

    /** Renders a Viewer again, with another `photo` or `setup`. */
    show(next) {
      ({photo = photo, setup = setup} = next);
      canvas.tree.rerender(element());
      runStore();
    },

    resize(layout) {
      screen = layout;
      fireEvent(canvas.tree.getByLabelText('Canvas'), 'layout', {
        nativeEvent: {layout},
      });
      runStore();
    },

    /** What the view shows after the next frame, in device pixels. */
    look() {
      canvas.frame();
      const image = makeImage(
        screen.width * density,
        screen.height * density,
        'gray',
        target => {
          target.scale(density, density);
          target.drawPicture(picture);
        },
      );
      return pixelsOf(image);
    },

    close: () => canvas.tree.unmount(),
  };

  canvas.attach();
  return canvas;
}
