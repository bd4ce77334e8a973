'worklet';

import {PENS} from '../../utils/pen';
import {contains, inflate, roundOut} from '../geometry/rect';
import {rectToImage, rectToScreen, sameView} from '../geometry/viewport';
import {dryPiece, piecesIn} from './board';
import {createTier, hasInk, releaseTier, repaint} from './tiles';

// A layer is the dry ink over a part of the image, in device pixels at one
// view. One matches the screen at rest, and is exactly sharp. Softer ones hold
// the whole frame and the whole image, so ink never vanishes in a pinch or as a
// crop widens. A layer shows once it is complete, and the ones that it replaces
// stay until then.

const MAX_SIDE_PX = 4096;

function createLayer(board, view, rect) {
  const {leastWidth} = board;
  const region = roundOut(rectToScreen(view, rect));
  // Older ink comes first, so ink that settles is there before it leaves here.
  const tiers = Object.keys(PENS).flatMap(tool =>
    [false, true].map(isRecent => ({
      tool,
      isRecent,
      ...createTier({view, region, leastWidth}, near =>
        piecesIn(board, {tool, isRecent}, near),
      ),
    })),
  );
  const shown = rectToImage(view, region);
  return {view, shown, leastWidth, tiers, isReady: false, isWanted: true};
}

export const covers = ({view, shown}, rect) =>
  contains(inflate(shown, 0.5 / view.scale), rect);

function dropLayers(board, isUseless) {
  board.layers
    .filter(isUseless)
    .forEach(({tiers}) => tiers.forEach(releaseTier));
  board.layers = board.layers.filter(layer => !isUseless(layer));
}

/**
 * Asks for a layer that matches `view` within `visible`, and for one over each
 * of `backdrops` that is about sharp enough to span the screen's `shortSide`.
 */
export function aimLayers(board, {view, visible, backdrops, shortSide}) {
  const wanted = [];
  function want(rect, isGood, newView) {
    const layer =
      [...wanted, ...board.layers].find(
        found =>
          found.leastWidth === board.leastWidth &&
          covers(found, rect) &&
          isGood(found.view),
      ) ?? createLayer(board, newView, rect);
    wanted.push(layer);
  }

  want(visible, found => sameView(found, view), view);
  for (const rect of backdrops) {
    const scale = Math.min(
      shortSide / Math.min(rect.w, rect.h),
      MAX_SIDE_PX / Math.max(rect.w, rect.h),
    );
    want(rect, found => found.scale >= scale / 2, {scale, x: 0, y: 0});
  }
  board.layers = Array.from(new Set([...wanted, ...board.layers]));
  board.layers.forEach(layer => (layer.isWanted = wanted.includes(layer)));
  dropLayers(board, layer => !layer.isWanted && !layer.isReady);
}

function repaintAll(board, layers, hasTime, onChange) {
  return layers.every(layer =>
    layer.tiers.every(tier => repaint(tier, board.brush, hasTime, onChange)),
  );
}

/**
 * Paints what is due for as long as `hasTime()`, and calls `onChange` when the
 * ink would then look different. Returns whether all is done. A new layer waits
 * while the view `isMoving`, since it may never be needed.
 */
export function repaintLayers(board, {isMoving, hasTime, onChange}) {
  const onShow = board.layers.filter(layer => layer.isReady);
  if (!repaintAll(board, onShow, hasTime, onChange)) {
    return false;
  }
  // The sharp layer is the last, so that those that it replaces can go at once.
  for (const layer of board.layers.filter(({isReady}) => !isReady).reverse()) {
    const waits = isMoving && onShow.length > 0;
    if (waits || !repaintAll(board, [layer], hasTime, () => {})) {
      return false;
    }
    layer.isReady = true;
    if (layer.tiers.some(hasInk)) {
      onChange();
    }
  }
  dropLayers(board, layer => !layer.isWanted);
  while (board.wet.length > 0 && hasTime()) {
    dryPiece(board);
    repaintAll(board, board.layers, () => true, onChange);
  }
  return board.wet.length === 0;
}
