'worklet';

import {Skia} from '@shopify/react-native-skia';
import {scheduleOnRN} from 'react-native-worklets';
import {paintScene} from '../../canvas/paint_scene';
import {advance} from '../../canvas/advance';
import {releaseScene} from '../../canvas/scene';

// A stage runs a scene on the UI thread. It paints at most once a frame, into
// the shared value `picture`, and hands finished actions to the JS thread.

export function recordPicture(recorder, paint) {
  paint(recorder.beginRecording());
  return recorder.finishRecordingAsPicture();
}

export const createStage = (scene, picture, onAction, onShown) => ({
  scene,
  picture,
  onAction,
  onShown,
  recorder: Skia.PictureRecorder(),
  painted: null,
  frameRequest: null,
});

function present(stage) {
  const previous = stage.painted;
  stage.painted = recordPicture(stage.recorder, canvas =>
    paintScene(canvas, stage.scene),
  );
  stage.picture.value = stage.painted;
  if (previous) {
    previous.dispose();
  } else {
    scheduleOnRN(stage.onShown);
  }
}

function requestFrame(stage) {
  function onFrame() {
    const wantsAnother = advance(stage.scene, Date.now());
    stage.frameRequest = wantsAnother ? requestAnimationFrame(onFrame) : null;
    if (stage.scene.needsPaint) {
      present(stage);
    }
  }
  stage.frameRequest = stage.frameRequest ?? requestAnimationFrame(onFrame);
}

/** Calls `change(scene, now)`, then sees to whatever that has made due. */
export function perform(stage, change) {
  if (!stage) {
    return;
  }
  const {scene} = stage;
  change(scene, Date.now());
  scene.outbox
    .splice(0)
    .forEach(action => scheduleOnRN(stage.onAction, action));
  if (scene.view && (scene.needsPaint || scene.glide)) {
    requestFrame(stage);
  }
}

export function closeStage(stage, blank) {
  cancelAnimationFrame(stage.frameRequest);
  stage.picture.value = blank;
  stage.painted?.dispose();
  stage.recorder.dispose();
  releaseScene(stage.scene);
}
