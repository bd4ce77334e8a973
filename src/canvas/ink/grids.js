'worklet';

import {
  contains,
  inflate,
  overlaps,
  roundOut,
  splitEvenly,
} from '../geometry/rect';
import {rectToImage, rectToScreen, sameView} from '../geometry/viewport';
import {discardImage} from '../skia/uploads';
import {pixelsUnder} from './paint_tile';

// A grid is the ink over a part of the image, in tiles of device pixels at one
// view. One matches the screen at rest, and is exactly sharp. Softer ones hold
// the whole frame and the whole image, so ink never vanishes in a pinch or as a
// crop widens. A grid shows once it is complete, and the ones that it replaces
// stay until then.

// Two span most phones. Ink that crosses an edge is drawn twice.
const TILE_SIDE_PX = 590;
const MAX_SIDE_PX = 4096;

/** Has the tiles under a part of the image repainted. */
export function invalidate(grid, bounds) {
  const pixels = pixelsUnder(grid, bounds);
  for (const tile of grid.tiles) {
    tile.isDirty = tile.isDirty || overlaps(tile.rect, pixels);
  }
}

export function createGrid(ink, view, part) {
  const region = roundOut(rectToScreen(view, part));
  const grid = {
    id: ink.gridCount++,
    view,
    area: rectToImage(view, region),
    leastWidth: ink.leastWidth,
    /** The {image, rect, layer, isNewest} that frames draw. */
    shown: [],
    isReady: false,
    isWanted: true,
  };
  grid.tiles = splitEvenly(region, TILE_SIDE_PX).map(rect => ({
    grid,
    rect,
    /** The latest images, which may not be shown yet. */
    painted: [],
    isDirty: false,
  }));
  return grid;
}

const spans = ({view, area}, rect) =>
  contains(inflate(area, 0.5 / view.scale), rect);

/** Disposes of the images of `old` that are not among `kept`. */
export const discardUnless = ({uploads}, old, kept) =>
  old
    .filter(painted => !kept.includes(painted))
    .forEach(({image}) => discardImage(uploads, image));

/** Puts the latest images of a grid's tiles on show. */
export function showPainted(scene, grid) {
  const latest = grid.tiles.flatMap(({painted}) => painted);
  discardUnless(scene, grid.shown, latest);
  grid.shown = latest;
  grid.isReady = true;
}

export function releaseGrid(scene, grid) {
  showPainted(scene, grid);
  discardUnless(scene, grid.shown, []);
}

export function dropGrids(scene, isUseless) {
  const {ink} = scene;
  for (const grid of ink.grids.filter(isUseless)) {
    releaseGrid(scene, grid);
    ink.grids.splice(ink.grids.indexOf(grid), 1);
  }
}

/**
 * Asks for a grid that matches `view` within `visible`, and for one over each
 * of `backdrops` that is about sharp enough to span the screen's `shortSide`.
 */
export function aimGrids(scene, {view, visible, backdrops, shortSide}) {
  const {ink} = scene;
  const wanted = [];
  function want(rect, isGood, newView) {
    const grid =
      [...wanted, ...ink.grids].find(
        found =>
          found.leastWidth === ink.leastWidth &&
          spans(found, rect) &&
          isGood(found.view),
      ) ?? createGrid(ink, newView, rect);
    wanted.push(grid);
  }

  want(visible, found => sameView(found, view), view);
  backdrops.forEach(rect => {
    const scale = Math.min(
      shortSide / Math.min(rect.w, rect.h),
      MAX_SIDE_PX / Math.max(rect.w, rect.h),
    );
    want(rect, found => found.scale >= scale / 2, {scale, x: 0, y: 0});
  });
  wanted
    .filter(grid => ink.told.bounds && !ink.grids.includes(grid))
    .forEach(grid => invalidate(grid, ink.told.bounds));
  ink.grids = Array.from(new Set([...wanted, ...ink.grids]));
  ink.grids.forEach(grid => (grid.isWanted = wanted.includes(grid)));
  dropGrids(scene, grid => !grid.isWanted && !grid.isReady);
}

/** The grids that best show `visible` at `scale`, each filling in around the last. */
export function gridsFor(ink, scale, visible) {
  // A shrunk grid shimmers, which is worse than the blur of an enlarged one.
  const misfit = ({view}) =>
    Math.max((view.scale / scale) ** 2, scale / view.scale);
  const grids = ink.grids
    .filter(grid => grid.isReady)
    .sort((a, b) => misfit(a) - misfit(b));
  const last = grids.findIndex(grid => spans(grid, visible));
  return last < 0 ? grids : grids.slice(0, last + 1);
}
