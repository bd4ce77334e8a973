'worklet';

import {applyView, clipTo} from '../skia/drawing';
import {drawInk} from '../ink/draw_ink';
import {drawPhoto} from '../photo/tiles';
import {visiblePart} from './scene';
import {drawSurround} from './surround';
import {TOOLS} from '../tools/tools';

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
    drawPhoto(canvas, scene, scale, visible);
    drawInk(canvas, scene.board, scale, visible);
    canvas.restore();
  }
  TOOLS[action?.tool ?? tool?.name]?.draw?.(canvas, scene, action?.state);
  drawSurround(canvas, scene);
  scene.needsPaint = false;
}
