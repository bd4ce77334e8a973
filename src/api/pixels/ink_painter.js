import {createQueue} from '../../utils/queue';
import {inkThread} from './thread';

const {currentThread, runJob, isCurrent} = inkThread;
const enqueue = createQueue();
let lastId = 0;

/** Paints one canvas's ink in the background: see canvas/ink/repaint.js. */
export function openInkPainter() {
  const id = ++lastId;
  /** Every job's changes, which a fresh thread has to be told again. */
  const told = [];
  let holder = null;

  async function attempt(job) {
    const changes = isCurrent(holder) ? job.changes : told.flat();
    const images = await runJob('paintInk', id, {...job, changes});
    holder = currentThread();
    return images;
  }

  return {
    /** A job that fails is tried once more, on a fresh thread. */
    paint: job =>
      enqueue(() => {
        told.push(job.changes);
        return attempt(job).catch(() => attempt(job));
      }),

    // A thread that fails here is given up, which frees the pixels too.
    close: () =>
      enqueue(() => isCurrent(holder) && runJob('free', id)).catch(() => {}),
  };
}
