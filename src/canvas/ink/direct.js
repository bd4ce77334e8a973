'worklet';

import {contains, inflate, overlaps, union} from '../geometry/rect';
import {boundsAround} from '../marks/kinds';
import {isKept, marksNear} from './ink';
import {dropStopgap} from './stopgap';

// What frames draw themselves until the tiles catch up, so that a change shows
// at once however slow the background is:
//
// - New marks are drawn over the tiles.
// - The newest mark's images are left out as soon as it goes.
// - Where an older mark comes or goes, the tiles are cut out, and the pieces in
//   that cutout are drawn instead. Amid dense ink this would drop frames, so
//   there the change waits for the tiles.

// Each takes a phone about half a ms.
const MOST_PIECES = 5;
// An enlarged grid blurs ink this many of its pixels past its bounds.
const BLUR_PX = 3;

const isOlder = ({newest}, {mark, isCached}) =>
  isCached && mark.id < newest?.mark.id;

const differsFromTiles = ({state}) => state !== 'tiled' && state !== 'gone';

function cutoutAround({grids, leastWidth}, entries) {
  const scale = Math.min(...grids.map(({view}) => view.scale));
  return inflate(boundsAround(entries), leastWidth / 2 + BLUR_PX / scale);
}

/** The pieces to draw in a cutout, or null if there are over `most`. */
export function piecesIn(scene, cutout, most = Infinity) {
  const near = inflate(cutout, scene.ink.leastWidth / 2);
  const isNear = ({bounds}) => overlaps(bounds, near);
  const pieces = [];
  marksNear(scene, near, entry => {
    if (entry.state !== 'waiting' && isOlder(scene.ink, entry)) {
      pieces.push(...entry.pieces.filter(isNear));
    }
    return pieces.length > most;
  });
  return pieces.length > most ? null : pieces;
}

const toDraw = ({mark, pieces, stopgap}, tip = []) => ({
  mark,
  grids: stopgap ? [stopgap.grid] : [],
  pieces: pieces.slice(stopgap?.count).concat(tip),
});

/** The {mark, grids, pieces} to draw over the tiles, the lowest first. */
export function marksOnTop(ink) {
  const {direct, cutout, live, tip} = ink;
  const isInCutout = entry =>
    cutout && isOlder(ink, entry) && contains(cutout, entry.bounds);
  return direct
    .filter(entry => !isInCutout(entry))
    .map(entry => toDraw(entry))
    .concat(live ? toDraw(live, tip) : []);
}

const setStates = (entries, state) =>
  entries.forEach(entry => (entry.state = state));

function tryOnTop(ink, entries) {
  const count = ink.direct
    .filter(({state, isCached}) => state === 'direct' && isCached)
    .concat(entries)
    .reduce(
      (sum, {pieces, stopgap}) => sum + pieces.length - (stopgap?.count ?? 0),
      0,
    );
  setStates(entries, count <= MOST_PIECES ? 'direct' : 'waiting');
}

function tryCutout(scene, entries) {
  const {ink} = scene;
  const around = cutoutAround(ink, entries);
  const cutout = union(ink.cutout ?? around, around);
  const returning = entries.filter(({state}) => state === 'waiting');
  setStates(returning, 'direct');
  if (piecesIn(scene, cutout, MOST_PIECES)) {
    ink.cutout = cutout;
  } else {
    setStates(returning, 'waiting');
  }
}

/** Keeps the cutout only around what the tiles still have wrong. */
export function shrinkCutout(ink) {
  if (ink.cutout) {
    const left = Array.from(ink.changed).filter(
      entry =>
        differsFromTiles(entry) &&
        isOlder(ink, entry) &&
        contains(ink.cutout, entry.bounds),
    );
    ink.cutout = left.length > 0 ? cutoutAround(ink, left) : null;
  }
}

/** Decides which of the marks that just came or went need not wait. */
function planToggled(scene, toggled) {
  const {ink} = scene;
  if (toggled.some(isKept)) {
    // Dense ink may have returned to the cutout. The tiles then still have it.
    shrinkCutout(ink);
  }
  const [uncached, onTop, older] = [[], [], []];
  for (const entry of toggled.filter(differsFromTiles)) {
    if (isOlder(ink, entry)) {
      older.push(entry);
    } else if (entry.state === 'waiting') {
      (entry.isCached ? onTop : uncached).push(entry);
    }
  }
  setStates(uncached, 'direct');
  tryOnTop(ink, onTop);
  if (older.length > 0) {
    tryCutout(scene, older);
  }
  ink.direct.push(...toggled.filter(({state}) => state === 'direct'));
  ink.direct.sort((a, b) => a.mark.id - b.mark.id);
}

/** Call before a paint. */
export function planDirect(scene) {
  const {ink} = scene;
  const isDirect = ({state}) => state === 'direct';
  ink.direct.forEach(entry => isDirect(entry) || dropStopgap(scene, entry));
  ink.direct = ink.direct.filter(isDirect);
  if (ink.toggled.size > 0) {
    planToggled(scene, Array.from(ink.toggled.keys()));
    ink.toggled.clear();
  }
}
