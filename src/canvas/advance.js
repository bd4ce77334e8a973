'worklet';

import {loadStrokes, markStrokes} from './ink/board';
import {aimLayers, repaintLayers} from './ink/layers';
import {leastWidthAt} from './ink/paint';
import {savedScale} from './output_size';
import {rectOf} from './rect';
import {visiblePart} from './scene';
import {followMotion, isAtRest} from './touch/motion';
import {magnify} from './viewport';

// How long a frame may spend repainting ink. Less while something moves, so
// that it still keeps up with the finger.
const BUDGET_MS = 12;
const MOVING_BUDGET_MS = 4;

/** Follows the store. `added` and `removed` list strokes by their order. */
export function changeInk(scene, {unknown, added, removed}) {
  loadStrokes(scene.board, unknown);
  markStrokes(scene.board, removed, {isKept: false});
  markStrokes(scene.board, added, {isKept: true});
  scene.needsPaint = true;
}

function sharpen(scene) {
  const {board, photo, limits, screen, density} = scene;
  const view = magnify(scene.view, density);
  const visible = visiblePart(scene);
  if (visible.w > 0 && visible.h > 0) {
    board.leastWidth = leastWidthAt(savedScale(limits.frame));
    aimLayers(board, {
      view,
      visible,
      backdrops: [limits.frame, rectOf(photo)],
      shortSide: Math.min(screen.w, screen.h) * density,
    });
  }
  scene.isSharp = true;
}

/** Moves time on. Returns whether it should be called again next frame. */
export function advance(scene, now) {
  const isMoving = followMotion(scene, now);
  if (!scene.isSharp && isAtRest(scene, now)) {
    sharpen(scene);
  }
  const budget = scene.gesture || scene.glide ? MOVING_BUDGET_MS : BUDGET_MS;
  const isPainted = repaintLayers(scene.board, {
    isMoving: !scene.isSharp,
    hasTime: () => Date.now() - now < budget,
    onChange: () => (scene.needsPaint = true),
  });
  return isMoving || !scene.isSharp || !isPainted;
}
