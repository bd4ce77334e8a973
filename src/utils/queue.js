/**
 * Gives `inTurn(task)`, which runs tasks one at a time, in order, and settles
 * as its task does. A failure does not hold up the next task.
 */
export function createQueue() {
  const forget = () => {};
  let last = Promise.resolve();
  return task => {
    const turn = last.then(task);
    // Keeps no result alive: one may be a whole encoded image.
    last = turn.then(forget, forget);
    return turn;
  };
}

/** As `Promise.all`, but a failure waits for the rest, so no write outlives the clean-up. */
export const sideBySide = tasks =>
  Promise.allSettled(tasks).then(() => Promise.all(tasks));

// Each file is several round trips to native code.
export const FILES_AT_ONCE = 8;

function* shared(files) {
  yield* files.entries();
}

/** Runs `work(file, index)` on a few files at a time, and on no more after a failure. */
export async function forEachFile(files, work) {
  // A loop that throws closes the generator, which ends the other loops.
  const waiting = shared(files);
  const lanes = Array.from({length: FILES_AT_ONCE}, async () => {
    for (const [index, file] of waiting) {
      await work(file, index);
    }
  });
  await sideBySide(lanes);
}
