'worklet';

import {Skia} from '@shopify/react-native-skia';
import {scheduleOnRN} from 'react-native-worklets';
import {takeInkJob} from '../../canvas/ink/repaint';
import {isInkShown} from '../../canvas/ink/swap';
import {advance} from '../../canvas/scene/advance';
import {needsWarmUp, paintScene} from '../../canvas/scene/paint_scene';
import {takeMovedGaps} from '../../canvas/photo/gaps';
import {isPhotoSharp, takeTileRequest} from '../../canvas/photo/tiles';
import {releaseScene} from '../../canvas/scene/scene';
import {interrupt} from '../../canvas/touch/fingers';
import {hasCome} from '../../canvas/touch/glide';

// A stage runs a scene on the UI thread. It paints at most once a frame, hands
// the picture straight to a Skia view, and tells the JS thread what happened.

// A view whose scale changes by this share in this time is passing through, and
// the photo's tiles for it would arrive only to be replaced.
const ZOOM_STEP = 0.1;
const ZOOM_PAUSE_MS = 150;

// A list crosses threads with a native call for each of its numbers, which for a
// long stroke takes several frames. A typed array crosses in one.

/** A copy of plain data, with each list of numbers in it converted. */
function mapNumberLists(data, convert) {
  function copyOf(value) {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    if (typeof value[0] === 'number') {
      return convert(value);
    }
    if (Array.isArray(value)) {
      return value.map(copyOf);
    }
    const copy = {};
    for (const key in value) {
      copy[key] = copyOf(value[key]);
    }
    return copy;
  }
  return copyOf(data);
}

export const pack = data =>
  mapNumberLists(data, list => new Float64Array(list));

export const unpack = data => mapNumberLists(data, list => Array.from(list));

/** `onEvent(name, detail)` belongs to the JS thread, and gets each detail packed. */
export const createStage = (scene, showPicture, onEvent) => ({
  scene,
  showPicture,
  onEvent,
  recorder: Skia.PictureRecorder(),
  picture: null,
  frameRequest: null,
  timer: {id: null, at: Infinity},
  zoomed: {scale: 0, at: 0},
  hasFailed: false,
});

const tell = (stage, name, detail) =>
  scheduleOnRN(stage.onEvent, name, pack(detail));

const emptyOutbox = stage =>
  stage.scene.outbox.splice(0).forEach(action => tell(stage, 'action', action));

function present(stage, now) {
  const {scene, recorder, picture: previous} = stage;
  paintScene(recorder.beginRecording(), scene);
  stage.picture = recorder.finishRecordingAsPicture();
  stage.showPicture(stage.picture);
  previous?.dispose();
  if (now < scene.shownAt && isPhotoSharp(scene) && isInkShown(scene)) {
    scene.shownAt = now;
    tell(stage, 'shown');
  }
  const gaps = takeMovedGaps(scene);
  if (gaps) {
    tell(stage, 'gapsMoved', gaps);
  }
}

function askForDetail(stage, now) {
  const {scene, zoomed} = stage;
  const {scale} = scene.view;
  if (Math.abs(zoomed.scale / scale - 1) > ZOOM_STEP) {
    stage.zoomed = {scale, at: now};
  }
  const isZooming =
    !scene.isSharp && !hasCome(scene, stage.zoomed.at + ZOOM_PAUSE_MS, now);
  const tile = isZooming ? null : takeTileRequest(scene);
  if (tile) {
    tell(stage, 'tileWanted', tile);
  }
}

function askForInk(stage) {
  const job = takeInkJob(stage.scene);
  if (job) {
    tell(stage, 'inkWanted', job);
  }
}

function fail(stage, error) {
  stage.hasFailed = true;
  try {
    // What a finger is doing is kept too, unless that is what throws.
    interrupt(stage.scene);
  } catch {}
  emptyOutbox(stage);
  tell(stage, 'failure', {message: error.message});
}

/** Gives what `work` gives. What it throws would end the app, so the stage fails. */
function guarded(stage, work) {
  try {
    const result = work(stage, Date.now());
    emptyOutbox(stage);
    return result;
  } catch (error) {
    fail(stage, error);
    return false;
  }
}

/** Returns whether another frame is due. */
function runFrame(stage, now) {
  const wantsAnother = advance(stage.scene, now);
  if (stage.scene.needsPaint || needsWarmUp(stage.scene)) {
    present(stage, now);
  }
  askForDetail(stage, now);
  askForInk(stage);
  return wantsAnother || needsWarmUp(stage.scene);
}

function requestFrame(stage) {
  const {scene, timer} = stage;
  function onTime() {
    timer.at = Infinity;
    requestFrame(stage);
  }
  function onFrame() {
    const isDue = !stage.hasFailed && guarded(stage, runFrame);
    stage.frameRequest = isDue ? requestAnimationFrame(onFrame) : null;
    if (!isDue && !stage.hasFailed && scene.wakesAt < timer.at) {
      clearTimeout(timer.id);
      timer.at = scene.wakesAt;
      timer.id = setTimeout(onTime, timer.at - Date.now());
    }
  }
  stage.frameRequest = stage.frameRequest ?? requestAnimationFrame(onFrame);
}

/** Calls `change(scene, now)`, then sees to whatever that has made due. */
export function perform(stage, change) {
  if (stage) {
    guarded(stage, ({scene}, now) => {
      change(scene, now);
      if (scene.view && !stage.hasFailed) {
        askForInk(stage);
        requestFrame(stage);
      }
    });
  }
}

export function closeStage(stage) {
  cancelAnimationFrame(stage.frameRequest);
  clearTimeout(stage.timer.id);
  stage.picture?.dispose();
  stage.recorder.dispose();
  releaseScene(stage.scene);
}
