// Each file is several round trips to native code.
export const FILES_AT_ONCE = 8;

function* shared(files) {
  yield* files.entries();
}

/**
 * Runs `work(file, index)` on a few files at a time. After a failure it starts
 * no more, and waits for the rest, so that no write outlives the clean-up.
 */
export async function forEachFile(files, work) {
  // A loop that throws closes the generator, which ends the other loops.
  const waiting = shared(files);
  const lanes = Array.from({length: FILES_AT_ONCE}, async () => {
    for (const [index, file] of waiting) {
      await work(file, index);
    }
  });
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
