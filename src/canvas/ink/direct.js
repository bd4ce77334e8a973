'worklet';

import {contains, inflate, overlaps, union} from '../geometry/rect';
import {boundsAround, isCached} from '../marks/kinds';
import {marksNear} from './ink';

// What frames draw themselves until the tiles catch up, so that a change shows
// at once however slow the background is:
//
// - New pieces are drawn over the tiles.
// - The newest mark's images are left out as soon as it is hidden.
// - Where an older mark comes or goes, the tiles are cut out, and the pieces in
//   that cutout are drawn instead. Amid dense ink this would drop frames, so
//   there the change waits for the tiles.

// Each takes a phone about 1 ms.
const MOST_PIECES = 5;
// An enlarged grid blurs ink this many of its pixels past its bounds.
const BLUR_PX = 3;

const isOlder = ({newest}, entry) => entry.order < newest?.order;

const differsFromTiles = entry => entry.isShown !== entry.cached > 0;

function cutoutAround({grids, leastWidth}, entries) {
  const scale = Math.min(...grids.map(({view}) => view.scale));
  return inflate(boundsAround(entries), leastWidth / 2 + BLUR_PX / scale);
}

/** The pieces to draw in a cutout, or null if there are over `most`. */
export function piecesIn(scene, cutout, most = Infinity) {
  const near = inflate(cutout, scene.ink.leastWidth / 2);
  const isNear = ({bounds}) => overlaps(bounds, near);
  const pieces = [];
  for (const entry of marksNear(scene, near)) {
    const isDue = entry.cached > 0 || (entry.isDirect && isCached(entry.layer));
    if (isDue && isOlder(scene.ink, entry)) {
      pieces.push(...entry.pieces.filter(isNear));
    }
    if (pieces.length > most) {
      return null;
    }
  }
  return pieces;
}

/** The pieces to draw over the tiles. */
export function piecesOnTop(ink) {
  const {cutout} = ink;
  const isInCutout = entry =>
    cutout && isOlder(ink, entry) && contains(cutout, entry.bounds);
  return Array.from(ink.changed)
    .filter(entry => entry.isDirect && !isInCutout(entry))
    .sort((a, b) => a.order - b.order)
    .concat(ink.uncached.filter(({isShown}) => isShown))
    .flatMap(({pieces, cached}) => pieces.slice(cached))
    .concat(ink.tip);
}

const setDirect = (entries, isDirect) =>
  entries.forEach(entry => (entry.isDirect = isDirect && entry.isShown));

function tryOnTop(ink, entries) {
  const count = entries.reduce(
    (sum, {pieces, cached}) => sum + pieces.length - cached,
    piecesOnTop({...ink, uncached: []}).length,
  );
  setDirect(entries, count <= MOST_PIECES);
}

function tryCutout(scene, entries) {
  const {ink} = scene;
  const around = cutoutAround(ink, entries);
  const cutout = union(ink.cutout ?? around, around);
  setDirect(entries, true);
  if (piecesIn(scene, cutout, MOST_PIECES)) {
    ink.cutout = cutout;
  } else {
    setDirect(entries, false);
  }
}

/** Keeps the cutout only around what the tiles still have wrong. */
export function shrinkCutout(ink) {
  const left = Array.from(ink.changed).filter(
    entry =>
      ink.cutout &&
      isOlder(ink, entry) &&
      differsFromTiles(entry) &&
      contains(ink.cutout, entry.bounds),
  );
  ink.cutout = left.length > 0 ? cutoutAround(ink, left) : null;
}

/** Decides which of the marks that were just shown or hidden need not wait. */
export function planDirect(scene) {
  const {ink} = scene;
  // One that went and returned between two frames stays as it was.
  const toggled = Array.from(new Set(ink.toggled.splice(0))).filter(
    ({bounds, isDirect, isShown}) => bounds && !(isDirect && isShown),
  );
  setDirect(toggled, false);
  const shown = toggled.filter(({isShown}) => isShown);
  if (shown.length > 0) {
    // Dense ink may have returned to the cutout. The tiles then still have it.
    shrinkCutout(ink);
    tryOnTop(
      ink,
      shown.filter(entry => !isOlder(ink, entry)),
    );
  }
  const older = toggled.filter(
    entry => isOlder(ink, entry) && differsFromTiles(entry),
  );
  if (older.length > 0) {
    tryCutout(scene, older);
  }
}
