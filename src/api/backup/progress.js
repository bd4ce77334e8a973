import {Problem} from '../../utils/problem';

// Short enough that Cancel answers at once, even with no JIT.
const RECORDS_AT_ONCE = 500;

/** Tells `onShare` how far a job is, from 0 to 1, and stops it on `signal`. */
export function trackProgress(signal, onShare) {
  function stopIfCancelled() {
    if (signal.aborted) {
      throw new Problem('cancelled', 'Cancelled');
    }
  }

  return {
    signal,
    stopIfCancelled,
    show: onShare,
    reach(share) {
      stopIfCancelled();
      onShare(share);
    },
    /** The progress of a step that takes the job from `start` to `end`. */
    part: (start, end) =>
      trackProgress(signal, share => onShare(start + share * (end - start))),
  };
}

/** The results of `work(batch)` for each batch. The screen draws in between. */
export async function inBatches(records, progress, work) {
  const results = [];
  for (let first = 0; first < records.length; first += RECORDS_AT_ONCE) {
    if (first > 0) {
      await new Promise(resolve => setTimeout(resolve));
    }
    progress.reach(first / records.length);
    results.push(work(records.slice(first, first + RECORDS_AT_ONCE), first));
  }
  return results;
}
