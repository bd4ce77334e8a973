'worklet';

import {placeOf, viewAt} from '../geometry/place';
import {
  centreOf,
  contains,
  inflate,
  intersection,
  sameRect,
} from '../geometry/rect';
import {
  centreOn,
  homeView,
  limitsFor,
  rectToImage,
  sameView,
  toImage,
} from '../geometry/viewport';
import {TOOLS} from '../tools/tools';
import {interrupt} from '../touch/fingers';
import {glideTo, moveView} from '../touch/glide';

// Keeps the user's place when the frame, the screen or the tool's margin changes.

/** The same place in the same frame. Any other is refitted, and read on from there. */
function viewWithin(limits, before, returnTo) {
  return returnTo && sameRect(returnTo.limits.frame, limits.frame)
    ? viewAt(limits, placeOf(returnTo.limits, returnTo.view))
    : homeView(limits, toImage(before.view, before.limits.area));
}

/** Undoing a long page's crop may change nothing in view but for an end far away. */
function glideToMovedEnd({limits, view}, before) {
  const kept = intersection(limits.frame, before.limits.frame);
  const seen = rectToImage(view, inflate(limits.area, -1));
  const isUnseen =
    !sameRect(limits.frame, before.limits.frame) &&
    sameView(view, before.view) &&
    contains(kept, seen);
  const y = limits.frame.y === before.limits.frame.y ? kept.y + kept.h : kept.y;
  const end = {x: centreOf(seen).x, y};
  return isUnseen ? glideTo(view, centreOn(limits, end, view.scale)) : null;
}

/** Fits `frame` on the scene's screen, for `tool`. */
export function layOut(scene, frame, tool) {
  const {margin = 0, ownView} = TOOLS[tool?.name] ?? {};
  const area = inflate(scene.screen, -margin);
  if (!scene.view) {
    scene.limits = limitsFor(frame, scene.screen);
    moveView(scene, viewAt(scene.limits, scene.place), 0);
  }
  if (
    sameRect(scene.limits.frame, frame) &&
    sameRect(scene.limits.area, area)
  ) {
    return;
  }
  interrupt(scene);
  const hadOwnView = Boolean(TOOLS[scene.tool?.name]?.ownView);
  const before = {limits: scene.limits, view: scene.view};
  const subject = ownView ? before.limits.subject : null;
  scene.limits = {...limitsFor(frame, area), subject};
  scene.glide = null;
  if (ownView) {
    scene.beforeTool = hadOwnView ? scene.beforeTool : before;
    moveView(scene, ownView(scene, before, hadOwnView ? null : tool), 0);
  } else {
    const returnTo = hadOwnView ? scene.beforeTool : before;
    moveView(scene, viewWithin(scene.limits, before, returnTo), 0);
    scene.glide = glideToMovedEnd(scene, before);
  }
}
