'worklet';

import {Skia} from '@shopify/react-native-skia';
import {PALETTES} from '../../utils/theme';
import {handleFrame, handlePoint, HANDLES} from '../crop/box';
import {draggedBox, followFinger, scrollFor, startDrag} from '../crop/drag';
import {
  boxInView,
  openingView,
  shownBox,
  viewAfterDrag,
  viewOfBox,
} from '../crop/view';
import {clipOut} from '../skia/drawing';
import {centreOf, inflate, sameRect, toSkiaRect} from '../geometry/rect';
import {glideTo, moveView, restingView} from '../touch/glide';
import {panBy, rectToScreen, sameView, toImage} from '../geometry/viewport';
import {outline} from './outline';

// Keeps the handles away from the screen's sides, where system gestures live.
const MARGIN_PX = 32;
const HANDLE_LENGTH_PX = 18;
const HANDLE_WIDTH_PX = 4;
const HANDLE_COLOR = PALETTES.light.accent;

function setBox(scene, box) {
  scene.limits = {...scene.limits, subject: box};
}

const down = ({limits, view}, finger, now) =>
  startDrag(limits, view, finger, now);

function reshape(scene, drag) {
  setBox(scene, draggedBox(drag, scene.limits, scene.view, scene.tool.ratio));
}

function move(scene, drag, finger) {
  followFinger(drag, finger);
  reshape(scene, drag);
}

function hold(scene, drag, now) {
  const {limits, view} = scene;
  const shift = scrollFor(drag, limits, view, now);
  const panned = shift && panBy(limits, view, shift);
  if (panned && !sameView(panned, view)) {
    moveView(scene, panned, now);
    reshape(scene, drag);
  }
  return Boolean(shift);
}

function up(scene, drag) {
  const {limits, view, tool} = scene;
  if (!sameRect(limits.subject, drag.box)) {
    scene.outbox.push({box: limits.subject, revision: tool.revision});
    scene.glide = glideTo(view, viewAfterDrag(limits, view, drag.seen));
  }
}

function cancel(scene, drag) {
  setBox(scene, drag.box);
}

/** The store has set the box: by a ratio, a reset or an undo. */
function revise(scene) {
  const near = toImage(scene.view, centreOf(scene.limits.area));
  setBox(scene, scene.tool.subject);
  scene.glide = glideTo(scene.view, viewOfBox(scene.limits, near));
}

/** The store centres a ratio on the part of the box in view. */
function rest(scene) {
  const part = boxInView(scene.limits, restingView(scene));
  scene.outbox.push({middleInView: centreOf(part)});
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

function draw(canvas, {brush, limits, view}) {
  const {paint} = brush;
  const box = rectToScreen(view, limits.subject);
  const shown = shownBox(limits, view);
  canvas.save();
  clipOut(canvas, box);
  canvas.drawColor(Skia.Color('#00000088'));
  canvas.restore();
  outline(paint, 'white', 1, () => canvas.drawRect(toSkiaRect(box), paint));
  const frame = inflate(handleFrame(shown), HANDLE_WIDTH_PX / 2);
  outline(paint, HANDLE_COLOR, HANDLE_WIDTH_PX, () =>
    HANDLES.forEach(handle => drawHandle(canvas, paint, frame, handle)),
  );
}

export const crop = {
  label: 'Crop',
  margin: MARGIN_PX,
  ownView: openingView,
  revise,
  rest,
  down,
  move,
  hold,
  up,
  cancel,
  draw,
};
