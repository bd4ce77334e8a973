import {Problem} from '../../utils/problem';
import {startThread} from './Background';

/** A background thread, which starts with its first job and after a failure. */
function createThread(threadName) {
  let current = null;
  const currentThread = () => (current ??= startThread(threadName));

  /** A thread that fails is given up, with all that it holds. */
  async function runJob(name, id, input) {
    try {
      return await currentThread().run(name, id, input);
    } catch (cause) {
      current?.stop().catch(() => {});
      current = null;
      const message = `Work on this image failed: ${cause?.message ?? cause}.`;
      throw new Problem('background', message, {cause});
    }
  }

  const isRunning = thread => thread !== null && thread === current;
  return {currentThread, runJob, isRunning};
}

/** The thread that holds the sources, and runs jobs.js. */
export const {currentThread, runJob, isRunning} = createThread('pixels');

/** Paints ink, which could not wait seconds for a decode or an encode. */
export const inkThread = createThread('ink');
