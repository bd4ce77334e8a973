export const MAX_STEPS = 50;

// A step holds only what changed, so history shares its marks:
// {added, removed} are lists of marks, and {cropFrom, cropTo} rects or null.

export const EMPTY_HISTORY = {
  marks: [],
  crop: null,
  undoStack: [],
  redoStack: [],
};

const reversed = ({added, removed, cropFrom, cropTo}) => ({
  added: removed,
  removed: added,
  cropFrom: cropTo,
  cropTo: cropFrom,
});

function applied(marks, {added, removed, cropTo}) {
  const gone = new Set(removed);
  return {
    marks: marks
      .filter(mark => !gone.has(mark))
      .concat(added)
      .sort((a, b) => a.id - b.id),
    crop: cropTo,
  };
}

/** The history after a new step. What the change leaves out stays as it is. */
export function record(
  history,
  {added = [], removed = [], crop = history.crop},
) {
  const step = {added, removed, cropFrom: history.crop, cropTo: crop};
  return {
    ...applied(history.marks, step),
    undoStack: [...history.undoStack, step].slice(-MAX_STEPS),
    redoStack: [],
  };
}

/** Takes the newest step of one stack back, and files that on the other. */
function rewind(history, from, to) {
  const step = reversed(history[from].at(-1));
  return {
    step,
    history: {
      ...applied(history.marks, step),
      [from]: history[from].slice(0, -1),
      [to]: [...history[to], step],
    },
  };
}

export const undo = history => rewind(history, 'undoStack', 'redoStack');

export const redo = history => rewind(history, 'redoStack', 'undoStack');
