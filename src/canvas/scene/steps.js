'worklet';

import {centreOf, contains, inflate, nearestIn, union} from '../geometry/rect';
import {centreOn, rectToImage, scaleToFit} from '../geometry/viewport';
import {glideTo, restingView} from '../touch/glide';

// Undo and Redo are always seen. A step that is off screen waits in the scene's
// `steps` while the view glides to it.

// A step's ink is judged by this many points along each of this many marks.
const SPOTS_PER_MARK = 32;
const MOST_MARKS = 4;
// Ink that is brought into view stays this clear of the screen's edges.
const MARGIN_PX = 24;
// The glide, and a moment to see what is about to change.
const WAIT_MS = 350;
// A moment to see that it has changed, before the view moves on.
const LINGER_MS = 150;

function spotsAlong({points, clip}) {
  const spans = points.length / 2 - 1;
  return Array.from({length: SPOTS_PER_MARK}, (_, index) => {
    const along = (spans * (index + 0.5)) / SPOTS_PER_MARK;
    const [from, to] = [2 * Math.floor(along), 2 * Math.ceil(along)];
    const mix = (a, b) => points[a] + (points[b] - points[a]) * (along % 1);
    const spot = {x: mix(from, to), y: mix(from + 1, to + 1)};
    return clip ? nearestIn(clip, spot) : spot;
  });
}

/** A few image points on a step's ink. Its bounds can be in view with none of it. */
export function spotsOf({added, removed}) {
  const marks = [...added, ...removed];
  const stride = Math.ceil(marks.length / MOST_MARKS);
  return marks.filter((_, index) => index % stride === 0).flatMap(spotsAlong);
}

/** The glide that brings `spots` into view, or null if some are there. */
function glideToSpots(scene, spots) {
  const {limits, view, gesture} = scene;
  if (spots.length === 0 || !view || gesture?.isOnCanvas) {
    return null;
  }
  const rest = restingView(scene);
  const seen = [view, rest].map(shown => rectToImage(shown, limits.area));
  if (spots.some(spot => seen.every(part => contains(part, spot)))) {
    return null;
  }
  const bounds = spots.map(spot => ({...spot, w: 0, h: 0})).reduce(union);
  const fit = scaleToFit(bounds, inflate(limits.area, -MARGIN_PX));
  const scale = Math.min(rest.scale, Math.max(fit, limits.least));
  return glideTo(view, centreOn(limits, centreOf(bounds), scale));
}

/** Makes the changes that are due. Returns whether it has set the view gliding. */
export function takeDueSteps(scene, now) {
  while (now >= scene.steps[0]?.dueAt) {
    const [step, next] = scene.steps;
    const glide = step.isAimedAt ? null : glideToSpots(scene, step.spots);
    if (glide) {
      scene.glide = glide;
      Object.assign(step, {isAimedAt: true, dueAt: now + WAIT_MS});
      return true;
    }
    scene.steps.shift().change();
    if (next && step.isAimedAt) {
      next.dueAt = now + LINGER_MS;
    }
  }
  return false;
}

/** For when a new layout or crop box may have sent the view elsewhere. */
export function aimAgain({steps}) {
  steps.forEach(step => Object.assign(step, {isAimedAt: false, dueAt: 0}));
}

/** Calls `change` once some of `spots` are in view, after any step before it. */
export function showStep(scene, spots, change) {
  if (scene.steps.length > 0 || glideToSpots(scene, spots)) {
    scene.steps.push({spots, change, isAimedAt: false, dueAt: 0});
  } else {
    change();
  }
}

/** A finger must find the ink as the store has it. */
export function takeAllSteps(scene) {
  scene.steps.splice(0).forEach(step => step.change());
}
