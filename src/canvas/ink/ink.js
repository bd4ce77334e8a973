'worklet';

import {magnify} from '../geometry/viewport';
import {boundsAround, isCached, layerOf, piecesOf} from '../marks/kinds';
import {createGrid, dropGrids} from './grids';
import {dropStopgap} from './stopgap';

// The UI thread's copy of the marks, which tools and the store change. Nothing
// here paints: a change is noted, and repaint.js has the background paint it.
//
// Each mark has an entry, whose `state` says how it stands with the tiles on show:
//
// - tiled: the tiles have it.
// - direct: the tiles lack it, and frames draw it. See direct.js.
// - waiting: the tiles lack it, and it is too much for frames to draw.
// - leaving: it was undone or erased, but the tiles still have it.
// - gone: it was undone or erased, and the tiles lack it.

const AFTER_TOGGLE = {
  tiled: 'leaving',
  direct: 'gone',
  waiting: 'gone',
  leaving: 'tiled',
  gone: 'waiting',
};

export const isKept = ({state}) => state !== 'gone' && state !== 'leaving';

/** `nextId` is above that of any mark that the store may pass on. */
export const createInk = nextId => ({
  nextId,
  /** {mark, pieces, bounds, state, stopgap}, by the mark's id. */
  entries: [],
  /** The {mark, pieces, stopgap} under the finger, and the pieces that each move replaces. */
  live: null,
  tip: [],
  /** The ids that an eraser holds, each with whether the store has that mark. */
  underEraser: new Map(),
  /** The entries that came or went since the last frame, each with its state then. */
  toggled: new Map(),
  /** The entries that the tiles have yet to catch up with. */
  changed: new Set(),
  leastWidth: 0,
  /** See grids.js. */
  grids: [],
  gridCount: 0,
  /** See direct.js. */
  direct: [],
  cutout: null,
  /** The newest entry in the tiles, which has images of its own there. */
  newest: null,
  /** The background's last orders: whether to paint each id, the newest entry, and where. */
  told: {isKept: [], newest: null, bounds: null},
  /** The {tiles, isUpdate, isPainted} of the job under way. */
  job: null,
  /** How many of the GPU's samples have been drawn: see scene/paint_scene.js. */
  warmedUp: 0,
});

export function setState(ink, entry, state) {
  const {mark} = entry;
  entry.state = state;
  if (state === (ink.told.isKept[mark.id] ? 'tiled' : 'gone')) {
    ink.changed.delete(entry);
  } else if (entry.isCached) {
    ink.changed.add(entry);
  }
}

function addEntry(ink, {mark, pieces, stopgap = null}, state) {
  const bounds = boundsAround(pieces);
  const entry = {mark, pieces, bounds, stopgap, state};
  entry.isCached = isCached(layerOf(mark));
  ink.entries[mark.id] = entry;
  setState(ink, entry, state);
  return entry;
}

function setKept(scene, id, wanted) {
  const {ink} = scene;
  const entry = ink.entries[id];
  if (isKept(entry) !== wanted) {
    // One that goes and returns between two frames stays as it was.
    const before = ink.toggled.get(entry);
    if (!ink.toggled.delete(entry)) {
      ink.toggled.set(entry, entry.state);
    }
    setState(ink, entry, before ?? AFTER_TOGGLE[entry.state]);
    scene.needsPaint = true;
  }
}

/** Takes in a mark that was drawn before this scene opened. */
export const learnMark = ({ink}, mark) =>
  addEntry(ink, {mark, pieces: piecesOf(mark)}, 'gone');

/** Follows the store. `added` and `removed` are ids. */
export function changeInk(scene, {added, removed}) {
  const {ink} = scene;
  const follow = (id, isInStore) =>
    ink.underEraser.has(id)
      ? ink.underEraser.set(id, isInStore)
      : setKept(scene, id, isInStore);
  removed.forEach(id => follow(id, false));
  added.forEach(id => follow(id, true));
}

export function eraseMark(scene, entry) {
  scene.ink.underEraser.set(entry.mark.id, isKept(entry));
  setKept(scene, entry.mark.id, false);
}

export function cancelErase(scene) {
  const {underEraser} = scene.ink;
  underEraser.forEach((isInStore, id) => setKept(scene, id, isInStore));
  underEraser.clear();
}

/** Tells the store of what the eraser took. */
export function keepErase({ink: {underEraser}, outbox}) {
  if (underEraser.size > 0) {
    outbox.push({erasedIds: Array.from(underEraser.keys())});
    underEraser.clear();
  }
}

/** Takes back the tip and every piece of the live mark, which may then get others. */
export function clearMark(scene, mark) {
  const {ink, view, density} = scene;
  dropStopgap(scene, ink.live);
  const grid = mark.clip && createGrid(ink, magnify(view, density), mark.clip);
  ink.live = {mark, pieces: [], stopgap: grid ? {grid, count: 0} : null};
  ink.tip = [];
}

/** A live mark, above all the others. It shows as its pieces are added. */
export function startMark(scene, fields) {
  const mark = {id: scene.ink.nextId++, ...fields};
  clearMark(scene, mark);
  return mark;
}

export const addPiece = ({ink}, piece) => ink.live.pieces.push(piece);

export function setTip({ink}, pieces) {
  ink.tip = pieces;
}

/** Ends the live mark without its tip, and tells the store of it. */
export function keepMark({ink, outbox}) {
  ink.direct.push(addEntry(ink, ink.live, 'direct'));
  outbox.push({mark: ink.live.mark});
  ink.live = null;
  ink.tip = [];
}

/** The entry of each kept mark whose bounds overlap a rect, up to one that `isLast`. */
export function marksNear({ink: {entries}}, {x, y, w, h}, isLast) {
  const [right, bottom] = [x + w, y + h];
  const near = [];
  // With no JIT, a call for each of thousands of marks would take much of a frame.
  for (let at = 0; at < entries.length; at++) {
    const bounds = entries[at]?.bounds;
    if (
      bounds &&
      bounds.y < bottom &&
      bounds.x < right &&
      y < bounds.y + bounds.h &&
      x < bounds.x + bounds.w &&
      isKept(entries[at])
    ) {
      near.push(entries[at]);
      if (isLast?.(entries[at])) {
        break;
      }
    }
  }
  return near;
}

export function releaseInk(scene) {
  const {direct, live} = scene.ink;
  [...direct, live].forEach(holder => dropStopgap(scene, holder));
  dropGrids(scene, () => true);
}
