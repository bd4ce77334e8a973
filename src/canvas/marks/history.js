export const MAX_STEPS = 50;

// A step holds only what changed, so history shares its strokes:
// {added, removed} are lists of strokes, and {cropFrom, cropTo} rects or null.

export const BLANK_EDIT = {
  strokes: [],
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

function applied(strokes, {added, removed, cropTo}) {
  const gone = new Set(removed);
  return {
    strokes: strokes
      .filter(stroke => !gone.has(stroke))
      .concat(added)
      .sort((a, b) => a.id - b.id),
    crop: cropTo,
  };
}

/** The edit after a new step. What the change leaves out stays as it is. */
export function record(edit, {added = [], removed = [], crop = edit.crop}) {
  const step = {added, removed, cropFrom: edit.crop, cropTo: crop};
  return {
    ...applied(edit.strokes, step),
    undoStack: [...edit.undoStack, step].slice(-MAX_STEPS),
    redoStack: [],
  };
}

/** Takes the newest step of one stack back, and files that on the other. */
function rewind(edit, from, to) {
  const step = reversed(edit[from].at(-1));
  return {
    step,
    edit: {
      ...applied(edit.strokes, step),
      [from]: edit[from].slice(0, -1),
      [to]: [...edit[to], step],
    },
  };
}

export const undo = edit => rewind(edit, 'undoStack', 'redoStack');

export const redo = edit => rewind(edit, 'redoStack', 'undoStack');
