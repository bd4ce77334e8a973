'worklet';

import {sharpenPhoto} from './close_up';
import {addStrokes, removeStrokes} from './ink/board';
import {sharpenInk} from './ink/layers';
import {visiblePart} from './scene';
import {moveView} from './touch/fingers';
import {hasEnded, viewDuring} from './touch/glide';
import {magnify} from './viewport';

// Fingers that stay this still get a sharp picture before they lift.
const REST_MS = 200;

/** Follows a change that the store made: an undo or a redo. */
export function changeInk(scene, added, removedIds) {
  removeStrokes(scene.board, removedIds);
  addStrokes(scene.board, added);
  scene.needsPaint = true;
}

function sharpen(scene) {
  const view = magnify(scene.view, scene.density);
  const visible = visiblePart(scene);
  if (visible.w > 0 && visible.h > 0) {
    sharpenPhoto(scene, view.scale, visible);
    sharpenInk(scene.board, view, visible);
  }
  scene.isSharp = true;
  scene.needsPaint = true;
}

/** Moves time on. Returns whether it should be called again next frame. */
export function advance(scene, now) {
  const {glide, gesture} = scene;
  if (glide) {
    moveView(scene, viewDuring(glide, scene.limits, now), now);
    scene.glide = hasEnded(glide, now) ? null : glide;
  }
  const isHeld = Boolean(gesture?.grip) && now - scene.movedAt < REST_MS;
  if (!scene.isSharp && !scene.glide && !isHeld) {
    sharpen(scene);
  }
  return !scene.isSharp;
}
