'worklet';

import {TOOLS} from '../tools/tools';
import {glideOn} from './glide';
import {reportLoneTap} from './taps';

// Fingers that stay this still get a sharp picture before they lift.
const REST_MS = 200;

/** Runs what goes on with no finger moving. Returns whether more is to come. */
export function followMotion(scene, now) {
  const {gesture} = scene;
  if (scene.glide) {
    glideOn(scene, now);
  }
  scene.isSliding = scene.isSliding && Boolean(scene.glide || gesture);
  reportLoneTap(scene, now);
  const action = gesture?.action;
  const isHolding =
    action && TOOLS[action.tool].hold?.(scene, action.state, now);
  return Boolean(isHolding || scene.glide || scene.lastTap);
}

export const isAtRest = ({glide, gesture, movedAt}, now) =>
  !glide && (!gesture || now - movedAt >= REST_MS);
