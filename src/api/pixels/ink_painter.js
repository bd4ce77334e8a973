import {createQueue} from '../../utils/queue';
import {inkThread} from './thread';

const {currentThread, runJob, isRunning} = inkThread;
const inTurn = createQueue();
let lastId = 0;

/** Paints one canvas's ink in the background: see canvas/ink/repaint.js. */
export function openInkPainter() {
  const id = ++lastId;
  /** Every job's changes, which a fresh thread has to be told again. */
  const told = [];
  let holder = null;

  async function attempt(job) {
    const changes = isRunning(holder) ? job.changes : told.flat();
    const images = await runJob('paintInk', id, {...job, changes});
    holder = currentThread();
    return images;
  }

  return {
    /** A job that fails is tried once more, on a fresh thread. */
    paint: job =>
      inTurn(() => {
        told.push(job.changes);
        return attempt(job).catch(() => attempt(job));
      }),

    // A thread that fails here is given up, which frees the pixels too.
    close: () =>
      inTurn(() => isRunning(holder) && runJob('free', id)).catch(() => {}),
  };
}
