'worklet';

import {loadStrokes, markStrokes} from '../ink/board';
import {aimLayers, repaintLayers} from '../ink/layers';
import {leastWidthAt} from '../marks/paint';
import {savedScale} from '../output/sizes';
import {rectOf} from '../geometry/rect';
import {visiblePart} from './scene';
import {followMotion} from '../touch/motion';
import {magnify} from '../geometry/viewport';

// How long a frame may spend repainting ink. Less while something moves, so
// that it still keeps up with the finger.
const BUDGET_MS = 12;
const MOVING_BUDGET_MS = 4;
// Fingers that stay this still get a sharp picture before they lift.
const REST_MS = 200;

/** Follows the store. `added` and `removed` list strokes by their order. */
export function changeInk(scene, {unknown, added, removed}) {
  loadStrokes(scene.board, unknown);
  markStrokes(scene.board, removed, {isKept: false});
  markStrokes(scene.board, added, {isKept: true});
  scene.needsPaint = true;
}

const isAtRest = ({glide, gesture, movedAt}, now) =>
  !glide && (!gesture || now - movedAt >= REST_MS);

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
