'worklet';

import {
  addStrokes,
  createBoard,
  releaseBoard,
  removeStrokes,
} from './ink/board';
import {releaseLayers, resetLayers, sharpenInk} from './ink/layers';
import {closeUpOf, releaseSlices} from './photo';
import {inflate, intersection, rectOf, sameRect} from './rect';
import {interrupt, moveView} from './touch/fingers';
import {hasEnded, viewDuring} from './touch/glide';
import {carryOver, homeView, limitsFor, magnify, rectToImage} from './viewport';

// A scene is all that the Editor or the Viewer shows. It lives on the UI
// thread, where touches change it in place, and it knows nothing of React.

// Keeps crop handles away from the screen's sides, where system gestures live.
const CROP_MARGIN_PX = 32;
// Fingers that stay this still get a sharp picture before they lift.
const REST_MS = 200;

/** `nextOrder` is above that of any stroke that the scene may be given. */
export const createScene = (photo, nextOrder) => ({
  photo,
  closeUp: [],
  board: createBoard(rectOf(photo), nextOrder),
  screen: null,
  density: 1,
  limits: null,
  view: null,
  tool: null,
  box: null,
  gesture: null,
  glide: null,
  lastTap: null,
  movedAt: 0,
  isSharp: false,
  needsPaint: false,
  /** Finished actions, in order, for the store. */
  outbox: [],
});

/** The part of the frame that is on screen. */
export const visiblePart = ({limits, view, screen}) =>
  intersection(limits.frame, rectToImage(view, screen));

/**
 * Shows `frame` of the photo on `screen`, with `tool` for one finger: null, or
 * {name} and that tool's options.
 */
export function configure(scene, {screen, density, frame, tool}) {
  const isCropping = tool?.name === 'crop';
  const before = scene.limits;
  const isSamePart =
    before &&
    sameRect(before.frame, frame) &&
    isCropping === Boolean(scene.box);
  if (
    !isSamePart ||
    !sameRect(scene.screen, screen) ||
    scene.density !== density
  ) {
    interrupt(scene);
    const limits = limitsFor(
      frame,
      inflate(screen, isCropping ? -CROP_MARGIN_PX : 0),
      isCropping,
    );
    moveView(
      scene,
      isSamePart ? carryOver(scene.view, before, limits) : homeView(limits),
      0,
    );
    Object.assign(scene, {screen, density, limits, glide: null});
    resetLayers(scene.board, frame, magnify(homeView(limits), density));
  }
  if (isCropping || scene.box) {
    scene.needsPaint = true;
  }
  scene.tool = tool;
  scene.box = isCropping ? tool.box : null;
}

function setCloseUp(scene, slices) {
  if (slices !== scene.closeUp) {
    releaseSlices(scene.closeUp);
    scene.closeUp = slices;
  }
}

/** Swaps in another rendition of the same image, leaving the view alone. */
export function showPhoto(scene, photo) {
  scene.photo = photo;
  scene.needsPaint = true;
}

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
    setCloseUp(
      scene,
      closeUpOf(scene.photo, scene.closeUp, view.scale, visible),
    );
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

export function releaseScene(scene) {
  setCloseUp(scene, []);
  releaseLayers(scene.board);
  releaseBoard(scene.board);
}
