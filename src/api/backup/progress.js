import {stopIfCancelled} from '../../utils/cancelling';

// Short enough that Cancel answers at once, even with no JIT.
const RECORDS_AT_ONCE = 500;

/** Tells `onShare` how far a job is, from 0 to 1, and stops it on `signal`. */
export const trackProgress = (signal, onShare) => ({
  signal,
  show: onShare,
  reach(share) {
    stopIfCancelled(signal);
    onShare(share);
  },
  /** The progress of a step that takes the job from `start` to `end`. */
  part: (start, end) =>
    trackProgress(signal, share => onShare(start + share * (end - start))),
});

/** All that `work(batch, first, progress)` gives. The screen draws between batches. */
export async function inBatches(records, progress, work) {
  const results = [];
  for (let first = 0; first < records.length; first += RECORDS_AT_ONCE) {
    if (first > 0) {
      await new Promise(resolve => setTimeout(resolve));
    }
    const end = Math.min(first + RECORDS_AT_ONCE, records.length);
    const own = progress.part(first / records.length, end / records.length);
    own.reach(0);
    results.push(await work(records.slice(first, end), first, own));
  }
  return results.flat();
}
