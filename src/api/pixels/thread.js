import {Problem} from '../../utils/problem';
import {startThread} from './Background';

let current = null;

/** The thread that takes jobs now. The one after a failure is a fresh one. */
export const currentThread = () => (current ??= startThread());

/** Runs a job of jobs.js. A thread that fails is given up, with all it holds. */
export async function runJob(name, id, input) {
  try {
    return await currentThread().run(name, id, input);
  } catch (cause) {
    current?.stop().catch(() => {});
    current = null;
    const message = `Work on this image failed: ${cause?.message ?? cause}.`;
    throw new Problem('background', message, {cause});
  }
}

export const isCurrent = thread => thread !== null && thread === current;
