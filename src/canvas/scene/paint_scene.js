'worklet';

import {applyView, clipTo} from '../skia/drawing';
import {centreOf} from '../geometry/rect';
import {drawInk} from '../ink/draw_ink';
import {drawWarmUp, needsWarmUp} from '../ink/warm_up';
import {drawPhoto} from '../photo/tiles';
import {drawUploads} from '../skia/uploads';
import {visiblePart} from './scene';
import {drawSurround} from './surround';
import {TOOLS} from '../tools/tools';

const SPECK = {x: 0, y: 0, w: 2, h: 2};

/** Gives the GPU work ahead of time, in a speck that the photo then hides. */
function drawUnseen(canvas, scene, visible) {
  const scale = 1 / scene.view.scale;
  canvas.save();
  applyView(canvas, {...centreOf(visible), scale});
  clipTo(canvas, SPECK);
  drawUploads(canvas, scene.uploads);
  if (needsWarmUp(scene)) {
    drawWarmUp(canvas, scene, SPECK);
  }
  canvas.restore();
}

/** Draws one frame on a canvas in screen px: photo, ink, then the tool. */
export function paintScene(canvas, scene) {
  const {view, tool} = scene;
  const action = scene.gesture?.action;
  const visible = visiblePart(scene);
  const scale = view.scale * scene.density;

  if (visible.w > 0 && visible.h > 0) {
    canvas.save();
    applyView(canvas, view);
    clipTo(canvas, scene.limits.frame);
    if (scene.uploads.length > 0 || needsWarmUp(scene)) {
      drawUnseen(canvas, scene, visible);
    }
    drawPhoto(canvas, scene, scale, visible);
    drawInk(canvas, scene, scale, visible);
    canvas.restore();
  } else {
    // Nothing could hide them, so they go up when they are first shown.
    scene.uploads.length = 0;
  }
  TOOLS[action?.tool ?? tool?.name]?.draw?.(canvas, scene, action?.state);
  drawSurround(canvas, scene);
  scene.needsPaint = false;
}
