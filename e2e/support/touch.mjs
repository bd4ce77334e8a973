import {setTimeout} from 'node:timers/promises';

export const PHONE_DENSITY = 2;

export const PHONE = {
  viewport: {width: 390, height: 844},
  deviceScaleFactor: PHONE_DENSITY,
  hasTouch: true,
  isMobile: true,
};

/** `steps` + 1 evenly spaced points from one [x, y] to another. */
export const line = ([x0, y0], [x1, y1], steps = 8) =>
  Array.from({length: steps + 1}, (_, step) => [
    x0 + ((x1 - x0) * step) / steps,
    y0 + ((y1 - y0) * step) / steps,
  ]);

export const nextFrames = page =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

/** Stops the clock that times gestures, so that a busy machine cannot slow one. */
export async function stopClock(page) {
  const clock = await page.evaluateHandle(() => {
    const stopped = {at: Date.now(), real: Date.now};
    Date.now = () => stopped.at;
    return stopped;
  });
  return {
    async pass(ms) {
      await nextFrames(page);
      // The page's timers are real, and those that were due end before this one.
      await clock.evaluate((stopped, by) => {
        stopped.at += by;
        return new Promise(resolve => window.setTimeout(resolve, by));
      }, ms);
    },
    start: () =>
      clock.evaluate(({at, real}) => {
        const lag = real() - at;
        Date.now = () => real() - lag;
      }),
  };
}

const isUncovered = points =>
  points.every(
    at => document.elementFromPoint(...at)?.dataset.testid !== 'touch-blocker',
  );

/** Real touches. Points are [x, y] in the page; a finger's id is its index. */
export async function makeFingers(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, points) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.flatMap((at, id) =>
        at ? [{x: at[0], y: at[1], id}] : [],
      ),
    });

  const fingers = {
    /** Lists every finger that is down, the new ones included. */
    down: (...points) => send('touchStart', points),
    move: (...points) => send('touchMove', points),
    /** Lifts the listed fingers, or all of them. */
    up: (...points) => send('touchEnd', points),
    cancel: () => send('touchCancel', []),

    /** Taps one place twice, whatever has come to be there by then. */
    async tapTwice(point, gapMs = 120) {
      const tap = () => Promise.all([fingers.down(point), fingers.up()]);
      await Promise.all([tap(), setTimeout(gapMs).then(tap)]);
    },

    /** One finger per path, all moving in step, once no tap's cover is there. */
    async slide(...paths) {
      const at = step => paths.map(path => path[step]);
      await page.waitForFunction(isUncovered, at(0));
      await fingers.down(...at(0));
      for (let step = 1; step < paths[0].length; step++) {
        await fingers.move(...at(step));
      }
    },

    /** The same, and then they lift. */
    async swipe(...paths) {
      await fingers.slide(...paths);
      await fingers.up();
      await nextFrames(page);
    },
  };
  return fingers;
}
