'worklet';

import {placeOf} from '../geometry/place';
import {endSlide} from '../scene/pages';
import {takeDueSteps} from '../scene/steps';
import {TOOLS} from '../tools/tools';
import {glideOn, restingView} from './glide';
import {reportLoneTap} from './taps';

/** Lets the store and the tool know where the view will come to rest. */
export function announceRest(scene) {
  const view = restingView(scene);
  const place = placeOf(scene.limits, view);
  if (['x', 'y', 'zoom'].some(key => place[key] !== scene.place?.[key])) {
    scene.place = place;
    scene.outbox.push({place});
  }
  TOOLS[scene.tool?.name]?.rest?.(scene, view);
}

/** Runs what goes on with no finger moving. Returns whether more is to come. */
export function followMotion(scene, now) {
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
  return Boolean(
    isHolding || scene.glide || scene.lastTap || scene.steps.length > 0,
  );
}
