'worklet';

import {distance} from '../geometry/rect';
import {hasCome, toggleZoom} from './glide';

// Taps on a scene that has no tool. With one, they would swallow dots.

const TAP_MS = 300;
export const TAP_SLOP_PX = 10;
const DOUBLE_TAP_GAP_MS = 300;
const DOUBLE_TAP_SLOP_PX = 44;

export const isTap = ({pinchFocus, travelled, startedAt}, now) =>
  !pinchFocus && travelled <= TAP_SLOP_PX && now - startedAt <= TAP_MS;

/** Returns the glide that a double tap asks for, if this completes one. */
export function takeTap(scene, gesture, now) {
  const {focus, startedAt, earlierTap, stoppedFling} = gesture;
  if (
    earlierTap &&
    startedAt - earlierTap.at < DOUBLE_TAP_GAP_MS &&
    distance(earlierTap, focus) <= DOUBLE_TAP_SLOP_PX
  ) {
    return toggleZoom(scene, focus);
  }
  scene.lastTap = {...focus, at: now, stoppedFling};
  return null;
}

/** Tells the store of a tap once no second one can follow it. */
export function reportLoneTap(scene, now) {
  const tap = scene.lastTap;
  if (tap && hasCome(scene, tap.at + DOUBLE_TAP_GAP_MS, now)) {
    scene.lastTap = null;
    if (!tap.stoppedFling) {
      scene.outbox.push({tap: true});
    }
  }
}
