// Stands in for api/pixels/ink_painter.js. It runs the real jobs under a phone's
// rules for worklets, at once, or else when the test says.
import {Skia} from '@shopify/react-native-skia';
import {JOBS} from '../../src/api/pixels/jobs';
import {toUi} from '../support/ui_runtime';

export const inkThread = {
  /** While set, each job waits in `waiting` for its `answer()` or `fail(error)`. */
  isSlow: false,
  waiting: [],
  answered: 0,
  isRunning: false,
  reset: () => Object.assign(inkThread, {isSlow: false, waiting: []}),
};

export function openInkPainter() {
  const host = {Skia, sources: new Map()};

  function run(name, input) {
    inkThread.isRunning = true;
    try {
      return toUi(toUi(JOBS[name])(host, 1, toUi(input)));
    } finally {
      inkThread.isRunning = false;
    }
  }

  return {
    // Not a promise, which a test could only wait for.
    paint: job => ({
      then(resolve, fail) {
        function answer() {
          inkThread.answered++;
          let images;
          try {
            images = run('paintInk', job);
          } catch (error) {
            return fail(error);
          }
          resolve(images);
        }
        if (inkThread.isSlow) {
          inkThread.waiting.push({job, answer, fail});
        } else {
          answer();
        }
      },
    }),
    close: () => run('free'),
  };
}
