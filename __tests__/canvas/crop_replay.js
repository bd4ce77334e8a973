import {handlePoint, shownBox} from '../../src/canvas/crop/handles';
import {rectToScreen, toScreen} from '../../src/canvas/geometry/viewport';
import {line, openCanvas} from './replay';

export const LONG_PAGE = {width: 1080, height: 15000};
export const PHOTO = {width: 4000, height: 3000};

export const SCREEN = {width: 390, height: 680};
/** Where Crop keeps its handles. */
export const AREA = {x: 32, y: 32, w: 326, h: 616};
export const HEAD = AREA.y;
export const FOOT = AREA.y + AREA.h;
export const MIDDLE = [195, 340];

const GLIDE_MS = 300;

/** An Editor on a phone's screen, with a photo of `size` that has no pixels. */
export function openEditor(size) {
  const canvas = openCanvas({
    photo: {...size, overview: null},
    screen: SCREEN,
  });
  const {scene, markup} = canvas;

  /** One finger per path, which rests before it lifts and so flings nothing. */
  function carry(...paths) {
    canvas.down(...paths.map(path => path[0]));
    paths[0].forEach((_, step) =>
      canvas.move(...paths.map(path => path[step])),
    );
    canvas.wait(120);
    canvas.up(...paths.map(path => path.at(-1)));
    canvas.wait(GLIDE_MS);
  }

  const editor = Object.assign(canvas, {
    box: () => markup.cropping.box,
    boxOnScreen: () =>
      rectToScreen(scene.view, scene.limits.subject ?? editor.box()),
    onScreen: (x, y) => Object.values(toScreen(scene.view, {x, y})),
    openCrop: () => canvas.press('chooseTool', 'crop'),
    drag: (from, to) => carry(line(from, to, 3)),

    /** Where a handle or its sign is, or with (0, 0) the box's middle. */
    handle(across, down) {
      const shown = shownBox(editor.boxOnScreen(), scene.limits.area);
      return Object.values(handlePoint(shown, {across, down}));
    },

    dragBy([x, y], [across, down]) {
      editor.drag([x, y], [x + across, y + down]);
    },

    /** Spreads two fingers around a point. */
    pinch([x, y], factor) {
      carry(...[-20, 20].map(by => line([x + by, y], [x + by * factor, y], 1)));
    },

    /** The pixels of the screen that have the handles' colour, as rects. */
    handlePixels() {
      const {data, width, height} = canvas.look();
      const found = [];
      for (let y = 0; y < height; y += 2) {
        for (let x = 0; x < width; x += 2) {
          const red = 4 * (y * width + x);
          if (data[red] - data[red + 2] > 200) {
            found.push({x, y, w: 1, h: 1});
          }
        }
      }
      return found;
    },

    chooseRatio(ratio) {
      canvas.press(() => markup.cropping.chooseRatio(ratio));
      canvas.wait(GLIDE_MS);
    },

    /** Brings a row of the image to the screen's middle, with two fingers. */
    scrollTo(row) {
      const [, y] = editor.onScreen(0, row);
      const to = 2 * MIDDLE[1] - y;
      carry(...[150, 250].map(x => line([x, MIDDLE[1]], [x, to], 1)));
    },

    keepRows(top, bottom) {
      editor.drag(editor.handle(0, -1), editor.onScreen(540, top));
      editor.drag(editor.handle(0, 1), editor.onScreen(540, bottom));
    },
  });
  return editor;
}
