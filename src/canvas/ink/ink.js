'worklet';

import {union} from '../geometry/rect';
import {boundsAround, isCached, layerOf, piecesOf} from '../marks/kinds';
import {dropGrids} from './grids';

// The UI thread's copy of the marks, which tools and the store change. Nothing
// here paints: a change is noted, and repaint.js has the background paint it.

/** `nextId` is above that of any mark that the store may pass on. */
export const createInk = nextId => ({
  nextId,
  /** By their marks' ids. One that is undone or erased stays, hidden. */
  entries: [],
  /** The entries of layers that every frame draws afresh. */
  uncached: [],
  /** The entries that the tiles may not show as they now are. */
  changed: new Set(),
  /** Those of them that were shown or hidden since the last frame. */
  toggled: [],
  /** The pieces under the finger, which every move replaces. */
  tip: [],
  leastWidth: 0,
  /** See grids.js. */
  grids: [],
  gridCount: 0,
  /** See direct.js. */
  cutout: null,
  /** The newest entry in the tiles, which has images of its own there. */
  newest: null,
  /** What the background was last told: the newest entry, and where any ink lies. */
  asked: {newest: null, bounds: null},
  /** The {tiles, isUpdate, isPainted} of the job under way. */
  job: null,
  /** How many of warm_up.js's samples have been drawn. */
  warmedUp: 0,
});

function addEntry(ink, mark, pieces, isShown) {
  const entry = {
    mark,
    order: Number(mark.id),
    layer: layerOf(mark),
    pieces,
    bounds: pieces.length > 0 ? boundsAround(pieces) : null,
    isKept: isShown,
    isUnderEraser: false,
    isShown,
    /** Whether frames draw those of its pieces that the tiles lack. */
    isDirect: isShown,
    // How many pieces the background has, was last asked to paint, and has on show.
    sent: 0,
    asked: 0,
    cached: 0,
  };
  ink.entries[entry.order] = entry;
  if (!isCached(entry.layer)) {
    ink.uncached.push(entry);
    ink.uncached.sort((a, b) => a.order - b.order);
  }
}

/** Sets `isKept`, which is the store's word, or `isUnderEraser`. */
export function flagMarks({ink}, ids, flags) {
  for (const id of ids) {
    const entry = Object.assign(ink.entries[id], flags);
    const isShown = entry.isKept && !entry.isUnderEraser;
    if (isShown !== entry.isShown && isCached(entry.layer)) {
      ink.changed.add(entry);
      ink.toggled.push(entry);
    }
    entry.isShown = isShown;
  }
}

/** Follows the store. `added` and `removed` are ids, and `unknown` whole marks. */
export function changeInk(scene, {unknown, added, removed}) {
  unknown.forEach(mark => addEntry(scene.ink, mark, piecesOf(mark), false));
  flagMarks(scene, removed, {isKept: false});
  flagMarks(scene, added, {isKept: true});
  scene.needsPaint = true;
}

/** A new mark above all the others. It shows as its pieces are added. */
export function startMark({ink}, fields) {
  const mark = {id: String(ink.nextId++), ...fields};
  addEntry(ink, mark, [], true);
  return mark;
}

export function addPiece({ink}, mark, piece) {
  const entry = ink.entries[mark.id];
  entry.pieces.push(piece);
  entry.bounds = union(entry.bounds ?? piece.bounds, piece.bounds);
  if (isCached(entry.layer)) {
    ink.changed.add(entry);
  }
}

export function setTip({ink}, pieces) {
  ink.tip = pieces;
}

/** Takes back the tip and every piece of a new mark, which may then get others. */
export function clearMark(scene, mark) {
  setTip(scene, []);
  flagMarks(scene, [mark.id], {isKept: false});
  addEntry(scene.ink, mark, [], true);
}

export const leastWidthOf = ({ink}) => ink.leastWidth;

/** The {mark, pieces, bounds} of each shown mark whose bounds overlap `rect`. */
export function marksNear({ink: {entries}}, {x, y, w, h}) {
  const near = [];
  // With no JIT, a call for each of thousands of marks would take much of a frame.
  for (let at = 0; at < entries.length; at++) {
    const bounds = entries[at]?.isShown && entries[at].bounds;
    if (
      bounds &&
      bounds.y < y + h &&
      y < bounds.y + bounds.h &&
      bounds.x < x + w &&
      x < bounds.x + bounds.w
    ) {
      near.push(entries[at]);
    }
  }
  return near;
}

export const releaseInk = scene => dropGrids(scene, () => true);
