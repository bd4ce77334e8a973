'worklet';

import {fitsInFrame} from '../skia/uploads';
import {shrinkCutout} from './direct';
import {dropGrids, showPainted} from './grids';
import {isKept, setState} from './ink';

// Puts what the background has painted on show. All of an update is swapped in
// within one frame, so every tile of every grid always shows the same marks.
//
// The edit goes on while an update is painted. One that would now bring back a
// mark that has gone, or take one that has returned, is never shown. The next
// update paints on from it.

function isOutdated({changed, told, newest}) {
  // The newest mark has images of its own, which frames leave out once it goes.
  const isOffScreen = entry =>
    entry.state === 'gone' || (entry.state === 'leaving' && entry === newest);
  return Array.from(changed).some(entry =>
    told.isKept[entry.mark.id]
      ? isOffScreen(entry) && entry !== told.newest
      : entry.state === 'tiled',
  );
}

function swapInUpdate(scene) {
  const {ink} = scene;
  ink.grids
    .filter(({isReady}) => isReady)
    .forEach(grid => showPainted(scene, grid));
  ink.changed.forEach(entry => {
    // The newest mark left the screen as it was undone, so that needs no paint.
    const isUnseen = entry.state === 'leaving' && entry === ink.newest;
    scene.needsPaint = scene.needsPaint || !isUnseen;
    if (ink.told.isKept[entry.mark.id]) {
      setState(ink, entry, isKept(entry) ? 'tiled' : 'leaving');
    } else if (!isKept(entry)) {
      setState(ink, entry, 'gone');
    }
  });
  ink.newest = ink.told.newest;
  ink.job = null;
  shrinkCutout(ink);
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
  Array.from(ink.changed).every(({state}) => state !== 'waiting');
