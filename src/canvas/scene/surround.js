'worklet';

import {Skia} from '@shopify/react-native-skia';
import {VIEWER_PALETTE} from '../../utils/theme';
import {drawOverview} from '../photo/tiles';
import {applyView, clipTo} from '../skia/drawing';
import {outline} from '../tools/outline';
import {scrollMark} from '../touch/scroll_mark';
import {pageInSight} from './pages';

// What a scene shows around its own image.

// Shows on a white page and on a black one.
const MARK_COLOR = '#B4B8C0';
const MARK_WIDTH_PX = 4;
const HELD_MARK_WIDTH_PX = 8;
const PAGE_GROUND = VIEWER_PALETTE.background;

/** Either page may be zoomed in, and so wider than its `slot` of the screen. */
function drawPage(canvas, {photo, limits, view, slot}) {
  canvas.save();
  clipTo(canvas, slot);
  canvas.drawColor(Skia.Color(PAGE_GROUND));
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
    const isHeld = scene.gesture?.scrollMark;
    outline(
      paint,
      MARK_COLOR,
      isHeld ? HELD_MARK_WIDTH_PX : MARK_WIDTH_PX,
      () => canvas.drawLine(mark.x, mark.top, mark.x, mark.bottom, paint),
    );
  }
}
