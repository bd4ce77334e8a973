// Reads a canvas as a user does: by what it shows once it has come to rest.
import assert from 'node:assert/strict';
import {isNear, runsOf} from './images.mjs';
import {nextFrames, PHONE_DENSITY} from './touch.mjs';

export function assertNear(actual, expected, within) {
  assert.ok(Math.abs(actual - expected) <= within, `${actual} for ${expected}`);
}

/** The stretches of one colour down a column of the canvas, in its points. */
export async function bandsOf(canvas, color, x = canvas.width / 3) {
  const isOfColor = color.call ? color : pixel => isNear(pixel, color, 12);
  return runsOf((await canvas.look()).column(x), isOfColor).map(
    ({start, length, middle}) => ({
      top: start / PHONE_DENSITY,
      middle: middle / PHONE_DENSITY,
      bottom: (start + length) / PHONE_DENSITY,
      height: length / PHONE_DENSITY,
    }),
  );
}

/** Waits until the canvas has stopped gliding. */
export async function untilStill(canvas) {
  const look = async () => {
    const {row, column} = await canvas.look();
    return String([row(canvas.height / 2), column(canvas.width / 2)]);
  };
  for (let [last, next] = [null, await look()]; last !== next;) {
    [last, next] = [next, await look()];
  }
}

/** One finger per path. They rest before they lift, so nothing is flung. */
export async function drag(app, canvas, ...paths) {
  await app.fingers.slide(...paths.map(path => path.map(canvas.onPage)));
  await nextFrames(app.page);
  await app.page.waitForTimeout(150);
  await app.fingers.up();
  await untilStill(canvas);
}
