'worklet';

import {applyView, clipTo} from './drawing';
import {drawInk} from './ink/layers';
import {drawSlices} from './photo';
import {visiblePart} from './scene';
import {TOOLS} from './tools/tools';

/** Draws one frame on a canvas in screen px: photo, ink, then the tool. */
export function paintScene(canvas, scene) {
  const {view, tool} = scene;
  const action = scene.gesture?.action;
  const visible = visiblePart(scene);

  canvas.save();
  applyView(canvas, view);
  clipTo(canvas, scene.limits.frame);
  drawSlices(canvas, scene.photo.slices, visible);
  drawSlices(canvas, scene.closeUp, visible);
  drawInk(canvas, scene.board, view.scale * scene.density, visible);
  canvas.restore();

  if (tool) {
    canvas.save();
    TOOLS[action?.tool ?? tool.name].draw?.(canvas, scene, action?.state);
    canvas.restore();
  }
  scene.needsPaint = false;
}
