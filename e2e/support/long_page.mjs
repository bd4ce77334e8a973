// A 1290×30000 page on which a wrong row, a seam or a blur can be seen.
import {makeImage} from './images.mjs';

export const [WIDTH, HEIGHT] = [1290, 30000];
/** Down the middle there is only this. No surround or empty surface is near it. */
export const GROUND = '#3C78C8';
export const LAST_LINE = '#28C850';
export const RULER_X = 1100;
const RULER_STEP_PX = 1000;
const RULER_STEP_GREY = 8;

/** Which thousand rows a pixel of the ruler is from. */
export const thousandOf = ([, grey]) => Math.round(grey / RULER_STEP_GREY);

export function makeLongPage() {
  const hairlines = Array.from({length: 300}, (_, x) => [
    ...[300 + x, 0, 1, HEIGHT],
    x % 2 ? '#FFFFFF' : '#000000',
  ]);
  const ruler = Array.from({length: HEIGHT / RULER_STEP_PX}, (_, step) => [
    ...[RULER_X - 80, step * RULER_STEP_PX, 160, RULER_STEP_PX],
    `rgb(${Array(3).fill(step * RULER_STEP_GREY)})`,
  ]);
  const lastLine = [0, HEIGHT - 20, 280, 20, LAST_LINE];
  const blocks = [...hairlines, ...ruler, lastLine];
  return makeImage({width: WIDTH, height: HEIGHT, color: GROUND, blocks});
}

/** Runs in the page: looks down the middle of the canvas in every frame. */
function watchMiddle() {
  const gl = [...document.querySelectorAll('canvas')]
    .at(-1)
    .getContext('webgl2');
  const {drawingBufferWidth: width, drawingBufferHeight: height} = gl;
  // At either end of the page, the room under a bar is empty.
  const margin = Math.round(height / 5);
  const column = [width / 2, margin, 1, height - 2 * margin];
  const pixels = new Uint8Array(column[3] * 4);
  const seen = {frames: 0, colors: new Set(), isOver: false};

  (function inspect() {
    gl.readPixels(...column, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    new Uint32Array(pixels.buffer).forEach(color => seen.colors.add(color));
    seen.frames++;
    requestAnimationFrame(() => seen.isOver || inspect());
  })();

  return () => {
    seen.isOver = true;
    const colors = [...seen.colors].map(color => [
      ...new Uint8Array(Uint32Array.of(color).buffer, 0, 3),
    ]);
    return {frames: seen.frames, colors};
  };
}

/** Needs `watchFrames`. Resolves to how to stop, which gives {frames, colors}. */
export async function watchGround({page}) {
  const stop = await page.evaluateHandle(watchMiddle);
  return () => stop.evaluate(call => call());
}
