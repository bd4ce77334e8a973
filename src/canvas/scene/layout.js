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

/** At `place`, or with none at 1×, reading on from what was at the top `before`. */
const viewFrom = (limits, before, place) =>
  place
    ? viewAt(limits, place)
    : homeView(limits, toImage(before.view, before.limits.area));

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

/**
 * Fits `frame` on the scene's screen, for `tool`. The same frame keeps its place,
 * and any other is shown at 1×. So is what a tool with a view of its own leaves,
 * unless there is a place to `returnTo`.
 */
export function layOut(scene, {frame, tool, returnTo}) {
  const {margin = 0, ownView} = TOOLS[tool?.name] ?? {};
  const area = inflate(scene.screen, -margin);
  if (!scene.view) {
    scene.limits = limitsFor(frame, scene.screen);
    moveView(scene, viewAt(scene.limits, scene.place), 0);
  }
  const isSameFrame = sameRect(scene.limits.frame, frame);
  if (isSameFrame && sameRect(scene.limits.area, area)) {
    return;
  }
  interrupt(scene);
  const hadOwnView = Boolean(TOOLS[scene.tool?.name]?.ownView);
  const before = {limits: scene.limits, view: scene.view};
  const subject = ownView ? before.limits.subject : null;
  scene.limits = {...limitsFor(frame, area), subject};
  scene.glide = null;
  if (ownView) {
    moveView(scene, ownView(scene, before, hadOwnView ? null : tool), 0);
  } else if (hadOwnView) {
    moveView(scene, viewFrom(scene.limits, before, returnTo), 0);
  } else {
    const place = isSameFrame && placeOf(before.limits, before.view);
    moveView(scene, viewFrom(scene.limits, before, place), 0);
    scene.glide = glideToMovedEnd(scene, before);
  }
}
