import {Problem} from './problem';

const cancelled = () => new Problem('cancelled', 'Cancelled');

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(...signals) {
  if (signals.some(signal => signal?.aborted)) {
    throw cancelled();
  }
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export const unlessCancelled = (promise, signal) =>
  new Promise((resolve, reject) => {
    const stop = () => reject(cancelled());
    signal?.addEventListener('abort', stop);
    promise
      .then(resolve, reject)
      .then(() => signal?.removeEventListener('abort', stop));
    // Last, so that a later failure of `promise` is still handled.
    stopIfCancelled(signal);
  });
