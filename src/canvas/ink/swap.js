'worklet';

import {fitsInFrame} from '../skia/uploads';
import {shrinkCutout} from './direct';
import {dropGrids, showPainted} from './grids';
import {shownCount} from './repaint';

// Puts what the background has painted on show. All of an update is swapped in
// within one frame, so every tile of every grid always shows the same marks.

/**
 * Whether the painted update would bring back a mark that has since gone from
 * the screen, or take one that has since returned. Its newest mark can do
 * neither, since that has images of its own.
 */
const isOutdated = ink =>
  Array.from(ink.changed).some(
    entry =>
      entry !== ink.asked.newest &&
      (entry.asked !== entry.cached || entry === ink.newest) &&
      entry.asked > 0 !== entry.isShown,
  );

function swapInUpdate(scene) {
  const {ink} = scene;
  ink.grids
    .filter(({isReady}) => isReady)
    .forEach(grid => showPainted(scene, grid));
  ink.changed.forEach(entry => {
    entry.cached = entry.asked;
    if (entry.cached === shownCount(entry)) {
      ink.changed.delete(entry);
    }
  });
  ink.newest = ink.asked.newest;
  ink.job = null;
  shrinkCutout(ink);
  scene.needsPaint = true;
}

function swapInNewGrids(scene) {
  const {grids, job} = scene.ink;
  const isPainted = tile => !tile.isDirty && !job?.tiles.includes(tile);
  for (const grid of grids) {
    if (!grid.isReady && grid.tiles.every(isPainted)) {
      showPainted(scene, grid);
      scene.needsPaint = scene.needsPaint || grid.shown.length > 0;
    }
  }
  if (grids.every(({isReady}) => isReady)) {
    dropGrids(scene, ({isWanted}) => !isWanted);
  }
}

/** Call before a paint, which uploads the last of what this shows. */
export function swapInk(scene) {
  const {ink, uploads} = scene;
  if (ink.job?.isPainted && isOutdated(ink)) {
    // The next update paints on from it.
    ink.job = null;
  } else if (fitsInFrame(uploads)) {
    if (ink.job?.isPainted) {
      swapInUpdate(scene);
    }
    if (!ink.job?.isUpdate) {
      swapInNewGrids(scene);
    }
  }
}

/** Whether no mark is still waiting to be seen. */
export const isInkShown = ({ink}) =>
  Array.from(ink.changed).every(
    entry => entry.isDirect || entry.cached >= shownCount(entry),
  );
