'worklet';

import {union} from '../geometry/rect';
import {boundsAround} from '../marks/kinds';
import {uploadSoon} from '../skia/uploads';
import {discardUnless, invalidate} from './grids';
import {isKept} from './ink';

// The background paints the tiles, one job at a time. An update tells it what
// has changed, and repaints every tile on show that this touches. Between
// updates, new grids are painted a few tiles a job. swap.js shows the results.

// Few, since an update has to wait for the job before it.
const NEW_TILES_PER_JOB = 2;

function newestEntry({entries}) {
  for (let at = entries.length - 1; at >= 0; at--) {
    if (entries[at]?.isCached && isKept(entries[at])) {
      return entries[at];
    }
  }
  return null;
}

/** What to tell the background of `entries`. Each mark's points cross once. */
function takeChange(ink, entries) {
  const {told} = ink;
  const newest = newestEntry(ink);
  const moved = newest === told.newest ? [] : [newest, told.newest];
  const part = boundsAround(entries.concat(moved.filter(Boolean)));
  ink.grids.forEach(grid => invalidate(grid, part));
  told.newest = newest;
  told.bounds = union(told.bounds ?? part, part);

  const change = {unknown: [], added: [], removed: []};
  for (const {mark} of entries) {
    if (told.isKept[mark.id] === undefined) {
      change.unknown.push(mark);
    }
    told.isKept[mark.id] = !told.isKept[mark.id];
    (told.isKept[mark.id] ? change.added : change.removed).push(mark.id);
  }
  return change;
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
  const onShow = ink.job ? [] : ink.grids.filter(({isReady}) => isReady);
  if (onShow.length === 0) {
    return null;
  }
  const untold = Array.from(ink.changed).filter(
    entry => isKept(entry) !== Boolean(ink.told.isKept[entry.mark.id]),
  );
  const isUpdate = untold.length > 0;
  const changes = isUpdate ? [takeChange(ink, untold)] : [];
  const tiles = isUpdate ? dirtyTiles(onShow) : newTiles(scene);
  if (!isUpdate && tiles.length === 0) {
    return null;
  }
  tiles.forEach(tile => (tile.isDirty = false));
  ink.job = {tiles, isUpdate, isPainted: false};
  return {
    changes,
    newest: ink.told.newest?.mark.id,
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
