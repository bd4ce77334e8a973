'worklet';

import {Skia} from '@shopify/react-native-skia';
import {PALETTES} from '../../utils/theme';
import {dragBox, handleAt, handlePoint, HANDLES} from '../crop_box';
import {clipOut} from '../drawing';
import {sameRect, toSkiaRect} from '../rect';
import {rectToScreen} from '../viewport';
import {outline} from './outline';

const LEAST_SIDE_PX = 24;
const HANDLE_LENGTH_PX = 18;
const HANDLE_COLOR = PALETTES.light.accent;

function down({view, box}, finger) {
  return {box, finger, handle: handleAt(rectToScreen(view, box), finger)};
}

function move(scene, grab, finger) {
  if (!grab.handle) {
    return;
  }
  const {scale} = scene.view;
  scene.box = dragBox(
    grab.box,
    grab.handle,
    {
      x: (finger.x - grab.finger.x) / scale,
      y: (finger.y - grab.finger.y) / scale,
    },
    {
      bounds: scene.limits.frame,
      ratio: scene.tool.ratio,
      least: LEAST_SIDE_PX / scale,
    },
  );
}

function up(scene, grab, finger) {
  move(scene, grab, finger);
  if (!sameRect(scene.box, grab.box)) {
    scene.outbox.push({box: scene.box});
  }
}

function cancel(scene, grab) {
  scene.box = grab.box;
}

/** A bracket at a corner, or a bar on a side. */
function drawHandle(canvas, paint, box, handle) {
  const {x, y} = handlePoint(box, handle);
  const {across, down: vertical} = handle;
  const w = Math.min(HANDLE_LENGTH_PX, box.w / 4);
  const h = Math.min(HANDLE_LENGTH_PX, box.h / 4);
  if (vertical !== 0) {
    canvas.drawLine(
      x - (w * (1 + across)) / 2,
      y,
      x + (w * (1 - across)) / 2,
      y,
      paint,
    );
  }
  if (across !== 0) {
    canvas.drawLine(
      x,
      y - (h * (1 + vertical)) / 2,
      x,
      y + (h * (1 - vertical)) / 2,
      paint,
    );
  }
}

function draw(canvas, scene) {
  const {paint} = scene.board;
  const box = rectToScreen(scene.view, scene.box);
  canvas.save();
  clipOut(canvas, box);
  canvas.drawColor(Skia.Color('#00000088'));
  canvas.restore();
  outline(paint, 'white', 1, () => canvas.drawRect(toSkiaRect(box), paint));
  outline(paint, HANDLE_COLOR, 4, () =>
    HANDLES.forEach(handle => drawHandle(canvas, paint, box, handle)),
  );
}

export const crop = {down, move, up, cancel, draw};
