'worklet';

import {rectOf} from '../geometry/rect';
import {magnify} from '../geometry/viewport';
import {planDirect} from '../ink/direct';
import {aimGrids} from '../ink/grids';
import {extendStopgap} from '../ink/stopgap';
import {swapInk} from '../ink/swap';
import {leastWidthAt} from '../marks/paint';
import {savedScale} from '../output/sizes';
import {fitsInFrame} from '../skia/uploads';
import {TOOLS} from '../tools/tools';
import {announceRest} from '../touch/gesture';
import {glideOn, hasCome} from '../touch/glide';
import {reportLoneTap} from '../touch/taps';
import {endSlide} from './pages';
import {visiblePart} from './scene';
import {takeDueSteps} from './steps';

// Fingers that stay this still get a sharp picture before they lift.
const REST_MS = 200;

const isAtRest = (scene, now) =>
  !scene.glide &&
  (!scene.gesture || hasCome(scene, scene.movedAt + REST_MS, now));

function sharpen(scene) {
  const {ink, photo, limits, screen, density} = scene;
  const view = magnify(scene.view, density);
  const visible = visiblePart(scene);
  if (visible.w > 0 && visible.h > 0) {
    ink.leastWidth = leastWidthAt(savedScale(limits.frame));
    aimGrids(scene, {
      view,
      visible,
      backdrops: [limits.frame, rectOf(photo)],
      shortSide: Math.min(screen.w, screen.h) * density,
    });
  }
  scene.isSharp = true;
}

/** Runs what goes on with no finger moving. Returns whether more is to come. */
function followMotion(scene, now) {
  const {gesture} = scene;
  if (takeDueSteps(scene, now)) {
    announceRest(scene);
  }
  if (scene.glide) {
    glideOn(scene, now);
  }
  endSlide(scene);
  reportLoneTap(scene, now);
  const action = gesture?.action;
  const isHolding =
    action && TOOLS[action.tool].hold?.(scene, action.state, now);
  return Boolean(isHolding || scene.glide || scene.steps.length > 0);
}

/** Moves time on. Returns whether it needs the very next frame. */
export function advance(scene, now) {
  scene.wakesAt = Infinity;
  const isMoving = followMotion(scene, now);
  if (!scene.isSharp && isAtRest(scene, now)) {
    sharpen(scene);
  }
  swapInk(scene);
  planDirect(scene);
  const isExtending = extendStopgap(scene);
  const isUploading = !fitsInFrame(scene.uploads);
  scene.needsPaint = scene.needsPaint || isUploading;
  return isMoving || isExtending || isUploading;
}
