import * as frames from '../../src/canvas/advance';
import {paintScene} from '../../src/canvas/paint_scene';
import {makePhoto} from '../../src/canvas/photo';
import {rectOf} from '../../src/canvas/rect';
import * as scenes from '../../src/canvas/scene';
import * as fingers from '../../src/canvas/touch/fingers';
import Markup from '../../src/stores/models/Markup';
import {makeImage, pixelsOf} from '../support/pixels';
import {toUi} from '../support/ui_runtime';

jest.mock('../../src/api/Haptics', () => ({tap: jest.fn()}));

const ui = toUi({...scenes, ...frames, ...fingers, paintScene});
const FRAME_MS = 16;

export const line = ([x0, y0], [x1, y1], steps = 8) =>
  Array.from({length: steps + 1}, (_, step) => [
    x0 + ((x1 - x0) * step) / steps,
    y0 + ((y1 - y0) * step) / steps,
  ]);

/**
 * An Editor, or with `isViewer` a Viewer, that has no screen: a scene and a
 * store wired as the app wires them, under a clock that the test moves.
 */
export function openCanvas({
  width = 400,
  height = 400,
  screen = {width: 400, height: 400},
  density = 1,
  isViewer = false,
  source = makeImage(width, height),
} = {}) {
  const photo = makePhoto(source);
  const markup = Markup.create({bounds: rectOf(photo)});
  const scene = ui.createScene(photo, 0);
  let now = 1000;

  function sync() {
    const setup = isViewer ? {frame: markup.bounds, tool: null} : markup.setup;
    ui.configure(scene, {...setup, screen: rectOf(screen), density});
  }

  const touch =
    handle =>
    (...points) => {
      const touches = points.flatMap((at, id) =>
        at ? [{id, x: at[0], y: at[1]}] : [],
      );
      handle(scene, touches, now);
      if (!canvas.isStoreBusy && scene.outbox.length > 0) {
        canvas.catchUp();
      }
    };

  const canvas = {
    scene,
    markup,
    photo,
    isStoreBusy: false,
    // Each takes the fingers that change. A finger's id is its position.
    down: touch(ui.touchDown),
    move: touch(ui.touchMove),
    up: touch(ui.touchUp),
    cancel: touch(ui.touchCancel),
    zoomBy: (focus, factor) => ui.zoomBy(scene, focus, factor, now),

    catchUp() {
      scene.outbox.splice(0).forEach(markup.accept);
      sync();
    },

    wait(ms) {
      for (const end = now + ms; now < end;) {
        now = Math.min(now + FRAME_MS, end);
        ui.advance(scene, now);
      }
    },

    swipe(...paths) {
      const at = step => paths.map(path => path.at(step));
      canvas.down(...at(0));
      for (let step = 1; step < paths[0].length; step++) {
        now += FRAME_MS;
        canvas.move(...at(step));
      }
      canvas.up(...at(-1));
    },

    /** Calls an action of the store. */
    press(action, ...args) {
      markup[action](...args);
      sync();
    },

    resize(size) {
      screen = size;
      sync();
    },

    /** Paints a frame, in device pixels. */
    look() {
      ui.advance(scene, now);
      const image = makeImage(
        screen.width * density,
        screen.height * density,
        'gray',
        target => {
          target.scale(density, density);
          ui.paintScene(target, scene);
        },
      );
      return pixelsOf(image);
    },

    close: () => ui.releaseScene(scene),
  };

  markup.followHistory(({added, removed}) =>
    ui.changeInk(
      scene,
      added,
      removed.map(({id}) => id),
    ),
  );
  sync();
  return canvas;
}
