'worklet';

import {centreOf, contains, inflate, union} from '../geometry/rect';
import {centreOn, rectToImage, scaleToFit} from '../geometry/viewport';
import {changeInk, learnMark} from '../ink/ink';
import {spotsOf} from '../marks/kinds';
import {glideTo, restingView} from '../touch/glide';

// Undo and Redo are always seen. A step that is off screen waits in the scene's
// `steps` for its turn, in which the view glides to it.

// A step's ink is judged by this many of its marks.
const MOST_MARKS = 4;
// Ink that runs off the screen is seen only if it comes this far in.
const MARGIN_PX = 24;
// The steps that wait share this time, from the last tap on.
const TURNS_MS = 480;
// Within a turn: when the glide ends, and when the ink changes.
const GLIDE_SHARE = 0.5;
const CHANGE_SHARE = 0.7;

/** A few image points on a step's ink. Its bounds can be in view with none of it. */
function spotsOfStep({ink}, {added, removed}) {
  const ids = added.concat(removed);
  const stride = Math.ceil(ids.length / MOST_MARKS);
  return ids
    .filter((_, index) => index % stride === 0)
    .flatMap(id => spotsOf(ink.entries[id].mark));
}

function isSeen(spots, {area}, view) {
  const [whole, middle] = [area, inflate(area, -MARGIN_PX)].map(part =>
    rectToImage(view, part),
  );
  return (
    spots.some(spot => contains(middle, spot)) ||
    spots.every(spot => contains(whole, spot))
  );
}

/** The glide that brings `spots` into view, or null if they are seen. */
function glideToSpots(scene, spots, ms) {
  const {limits, view, gesture} = scene;
  if (!view || gesture?.isOnCanvas) {
    return null;
  }
  const rest = restingView(scene);
  if (isSeen(spots, limits, view) && isSeen(spots, limits, rest)) {
    return null;
  }
  const bounds = spots.map(spot => ({...spot, w: 0, h: 0})).reduce(union);
  const fit = scaleToFit(bounds, inflate(limits.area, -MARGIN_PX));
  const scale = Math.min(rest.scale, Math.max(fit, limits.least));
  return glideTo(view, centreOn(limits, centreOf(bounds), scale), ms);
}

/** Makes the changes that are due. Returns whether it has set the view gliding. */
export function takeDueSteps(scene, now) {
  const {steps, glide: before} = scene;
  while (now >= steps[0]?.dueAt) {
    const [step, next] = steps;
    const turn = (steps[steps.length - 1].endsBy - now) / steps.length;
    const glide =
      !step.turnEnds &&
      glideToSpots(scene, step.spots, Math.max(turn * GLIDE_SHARE, 1));
    if (glide) {
      scene.glide = glide;
      step.dueAt = now + turn * CHANGE_SHARE;
      step.turnEnds = now + turn;
    } else {
      changeInk(scene, steps.shift().change);
      Object.assign(next ?? {}, {dueAt: step.turnEnds});
    }
  }
  return scene.glide !== before;
}

/** For when a new layout or crop box may have sent the view elsewhere. */
export function aimAgain({steps}) {
  steps.forEach(step => Object.assign(step, {dueAt: 0, turnEnds: 0}));
}

/**
 * Makes a change of ink.js, after any step before it, and in view if it
 * `mustBeSeen`. `unknown` are the marks in it that the scene has yet to hear of.
 */
export function showStep(scene, change, now) {
  change.unknown.forEach(mark => learnMark(scene, mark));
  const spots = change.mustBeSeen ? spotsOfStep(scene, change) : [];
  if (scene.steps.length > 0 || glideToSpots(scene, spots)) {
    const endsBy = now + TURNS_MS;
    scene.steps.push({spots, change, endsBy, dueAt: 0, turnEnds: 0});
  } else {
    changeInk(scene, change);
  }
}

/** A finger must find the ink as the store has it. */
export function takeAllSteps(scene) {
  scene.steps.splice(0).forEach(({change}) => changeInk(scene, change));
}
