'worklet';

import {applyView, clipTo} from '../skia/drawing';
import {drawOverview} from '../photo/tiles';
import {clamp} from '../geometry/rect';
import {outline} from '../tools/outline';
import {pageInSight} from '../touch/pages';
import {isTall, rectToImage} from '../geometry/viewport';

// What a scene shows around its own image.

// Shows on a white page and on a black one.
const MARK_COLOR = '#B4B8C0';
const MARK_WIDTH_PX = 3;
const MARK_INSET_PX = 5;
const MARK_LEAST_PX = 32;

/** Where the scroll mark of a long page runs, as {x, top, bottom}, or null. */
export function scrollMark({limits: {frame, area}, view, screen}) {
  const shown = rectToImage(view, area);
  if (!isTall(frame) || shown.h >= frame.h - 1) {
    return null;
  }
  const track = screen.h - 2 * MARK_INSET_PX;
  const length = Math.max((track * shown.h) / frame.h, MARK_LEAST_PX);
  const place = clamp((shown.y - frame.y) / (frame.h - shown.h), 0, 1);
  const top = MARK_INSET_PX + place * (track - length);
  return {x: screen.w - MARK_INSET_PX, top, bottom: top + length};
}

function drawPage(canvas, {photo, limits, view}) {
  canvas.save();
  applyView(canvas, view);
  clipTo(canvas, limits.frame);
  drawOverview(canvas, photo);
  canvas.restore();
}

/** Draws on a canvas in screen px. */
export function drawSurround(canvas, scene) {
  const page = pageInSight(scene);
  const mark = scrollMark(scene);
  if (page) {
    drawPage(canvas, page);
  } else if (mark) {
    const {paint} = scene.brush;
    outline(paint, MARK_COLOR, MARK_WIDTH_PX, () =>
      canvas.drawLine(mark.x, mark.top, mark.x, mark.bottom, paint),
    );
  }
}
