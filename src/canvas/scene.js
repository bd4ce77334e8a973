'worklet';

import {releaseCloseUp} from './close_up';
import {createBoard, releaseBoard} from './ink/board';
import {releaseLayers, resetLayers} from './ink/layers';
import {inflate, intersection, rectOf, sameRect} from './rect';
import {interrupt, moveView} from './touch/fingers';
import {carryOver, homeView, limitsFor, magnify, rectToImage} from './viewport';

// A scene is all that the Editor or the Viewer shows. It lives on the UI
// thread, where touches change it in place, and it knows nothing of React.

// Keeps crop handles away from the screen's sides, where system gestures live.
const CROP_MARGIN_PX = 32;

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

/** Swaps in another rendition of the same image, leaving the view alone. */
export function showPhoto(scene, photo) {
  scene.photo = photo;
  scene.needsPaint = true;
}

export function releaseScene(scene) {
  releaseCloseUp(scene);
  releaseLayers(scene.board);
  releaseBoard(scene.board);
}
