'worklet';

import {union} from '../geometry/rect';
import {boundsAround} from '../marks/kinds';
import {uploadSoon} from '../skia/uploads';
import {discardUnless, invalidate} from './grids';

// The background paints the tiles, one job at a time. An update tells it what
// has changed, and repaints every tile on show that this touches. Between
// updates, new grids are painted a few tiles a job. swap.js shows the results.

// Few, since an update has to wait for the job before it.
const NEW_TILES_PER_JOB = 2;

export const shownCount = entry => (entry.isShown ? entry.pieces.length : 0);

/** Where the tiles differ from an entry. */
function changedPart({pieces, bounds, asked, isShown}) {
  const isLonger = isShown && asked > 0;
  return isLonger ? boundsAround(pieces.slice(asked)) : bounds;
}

/** Each piece crosses once, and without the points of its whole mark. */
function takeChange(entry) {
  const {mark, order, pieces, sent, isShown} = entry;
  entry.sent = pieces.length;
  entry.asked = shownCount(entry);
  if (sent === pieces.length) {
    return {order, isShown};
  }
  const bare = {...mark, points: null};
  const added = pieces.slice(sent).map(piece => ({...piece, mark: bare}));
  return {order, isShown, from: sent, added};
}

function newestEntry({entries, uncached}) {
  for (let at = entries.length - 1; at >= 0; at--) {
    const entry = entries[at];
    if (entry && shownCount(entry) > 0 && !uncached.includes(entry)) {
      return entry;
    }
  }
  return null;
}

function takeChanges(ink, entries) {
  const newest = newestEntry(ink);
  const moved = newest === ink.asked.newest ? [] : [newest, ink.asked.newest];
  const part = [
    ...entries.map(changedPart),
    ...moved.filter(Boolean).map(({bounds}) => bounds),
  ].reduce(union);
  ink.grids.forEach(grid => invalidate(grid, part));
  ink.asked = {newest, bounds: union(ink.asked.bounds ?? part, part)};
  return entries.map(takeChange);
}

const dirtyTiles = grids =>
  grids.flatMap(({tiles}) => tiles.filter(({isDirty}) => isDirty));

/** A new grid waits while the view moves, since it may never be needed. */
function newTiles({ink, isSharp}) {
  // The sharp grid is the last, so that those that it replaces can go at once.
  const grids = ink.grids.filter(({isReady}) => isSharp && !isReady).reverse();
  return dirtyTiles(grids).slice(0, NEW_TILES_PER_JOB);
}

/** The job to give the background now, or null. See painter.js. */
export function takeInkJob(scene) {
  const {ink} = scene;
  const onShow = ink.grids.filter(({isReady}) => isReady);
  if (ink.job || onShow.length === 0) {
    return null;
  }
  const untold = Array.from(ink.changed).filter(
    entry => shownCount(entry) !== entry.asked,
  );
  const isUpdate = untold.length > 0;
  const changes = isUpdate ? takeChanges(ink, untold) : [];
  const tiles = isUpdate ? dirtyTiles(onShow) : newTiles(scene);
  if (!isUpdate && tiles.length === 0) {
    return null;
  }
  tiles.forEach(tile => (tile.isDirty = false));
  ink.job = {tiles, isUpdate, isPainted: false};
  return {
    changes,
    newest: ink.asked.newest?.order,
    gridIds: ink.grids.map(({id}) => id),
    tiles: tiles.map(({rect, grid: {id, view, leastWidth}}) => ({
      gridId: id,
      view,
      leastWidth,
      rect,
    })),
  };
}

/** Takes charge of the images that a job gave, in a list for each of its tiles. */
export function receiveInk(scene, results) {
  const {ink, uploads} = scene;
  ink.job.tiles.forEach((tile, index) => {
    const fresh = results[index].filter(({image}) => image);
    if (!ink.grids.includes(tile.grid)) {
      discardUnless(scene, fresh, []);
      return;
    }
    const unchanged = ({name}) => tile.painted.find(old => old.name === name);
    const painted = results[index].map(one =>
      one.image ? one : unchanged(one),
    );
    discardUnless(scene, tile.painted, [...painted, ...tile.grid.shown]);
    tile.painted = painted;
    fresh.forEach(({image}) => uploadSoon(uploads, image));
  });
  ink.job = ink.job.isUpdate ? {...ink.job, isPainted: true} : null;
}
