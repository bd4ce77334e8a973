'worklet';

import {closeUpOf, releaseSlices} from './photo';

function setCloseUp(scene, slices) {
  if (slices !== scene.closeUp) {
    releaseSlices(scene.closeUp);
    scene.closeUp = slices;
  }
}

export const sharpenPhoto = (scene, scale, visible) =>
  setCloseUp(scene, closeUpOf(scene.photo, scene.closeUp, scale, visible));

export const releaseCloseUp = scene => setCloseUp(scene, []);
