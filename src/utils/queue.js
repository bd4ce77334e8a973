/**
 * Gives `enqueue(task)`, which runs tasks one at a time, in order, and settles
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
