'worklet';

import {Skia} from '@shopify/react-native-skia';
import {VIEWER_PALETTE} from '../../utils/theme';
import {drawOverview} from '../photo/tiles';
import {applyView, clipTo} from '../skia/drawing';
import {outline} from '../tools/outline';
import {scrollbarOf} from '../touch/scrollbar';
import {pageInSight} from './pages';

// What a scene shows around its own image.

// Shows on a white page and on a black one.
const SCROLLBAR_COLOR = '#B4B8C0';
const SCROLLBAR_WIDTH_PX = 4;
const HELD_SCROLLBAR_WIDTH_PX = 8;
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
  const bar = scrollbarOf(scene);
  if (page) {
    drawPage(canvas, page);
  } else if (bar) {
    const {paint} = scene.brush;
    const isHeld = scene.gesture?.scrollbar;
    outline(
      paint,
      SCROLLBAR_COLOR,
      isHeld ? HELD_SCROLLBAR_WIDTH_PX : SCROLLBAR_WIDTH_PX,
      () => canvas.drawLine(bar.x, bar.top, bar.x, bar.bottom, paint),
    );
  }
}
