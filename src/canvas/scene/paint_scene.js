'worklet';

import {Skia} from '@shopify/react-native-skia';
import {VIEWER_PALETTE} from '../../utils/theme';
import {centreOf, toSkiaRect} from '../geometry/rect';
import {drawInk} from '../ink/draw_ink';
import {drawPiece, layerOf, piecesOf, SAMPLES} from '../marks/kinds';
import {layInk} from '../marks/paint';
import {drawOverview, drawPhoto, isPhotoSharp} from '../photo/tiles';
import {applyView, clipTo} from '../skia/drawing';
import {drawUploads} from '../skia/uploads';
import {outline} from '../tools/outline';
import {TOOLS} from '../tools/tools';
import {hasCome} from '../touch/glide';
import {scrollbarOf} from '../touch/scrollbar';
import {pageBeside, pageInSight} from './pages';
import {visiblePart} from './scene';

const SPECK = {x: 0, y: 0, w: 2, h: 2};
// Shows on a white page and on a black one.
const SCROLLBAR_COLOR = '#B4B8C0';
const SCROLLBAR_WIDTH_PX = 4;
const HELD_SCROLLBAR_WIDTH_PX = 8;
const PAGE_GROUND = VIEWER_PALETTE.background;
const FOUND_TINT = `${VIEWER_PALETTE.accent}33`;
const FOUND_WIDTH_PX = 2;
const FOUND_RADIUS_PX = 3;

// The GPU compiles a shader for each way of drawing when it first meets it,
// which would stall the first stroke. So once an image is open, each frame draws
// one sample where it cannot be seen. That waits until the screen has slid in.
const WARM_UP_AFTER_MS = 250;

/** A Viewer has no tool, and draws no ink. The photo and the fingers come first. */
export const needsWarmUp = scene =>
  scene.ink.warmedUp < SAMPLES.length &&
  Boolean(scene.tool) &&
  !scene.gesture &&
  isPhotoSharp(scene) &&
  hasCome(scene, scene.shownAt + WARM_UP_AFTER_MS, Date.now());

/** Draws the next sample, and with the last, the eraser's ring. */
function drawWarmUp(canvas, {ink, brush}) {
  const sample = SAMPLES[ink.warmedUp++];
  layInk(canvas, layerOf(sample), brush, SPECK, () =>
    piecesOf(sample).forEach(piece => drawPiece(canvas, piece, brush, 0)),
  );
  if (ink.warmedUp === SAMPLES.length) {
    TOOLS.eraser.draw(canvas, {brush}, {finger: SPECK});
  }
}

/** Gives the GPU work ahead of time, in a speck that the photo then hides. */
function drawUnseen(canvas, scene, visible) {
  const scale = 1 / scene.view.scale;
  canvas.save();
  applyView(canvas, {...centreOf(visible), scale});
  clipTo(canvas, SPECK);
  drawUploads(canvas, scene.uploads);
  if (needsWarmUp(scene)) {
    drawWarmUp(canvas, scene);
  }
  canvas.restore();
}

/** Boxes the words that a search found, as thickly at any zoom. */
function drawFound(canvas, scene) {
  const {view, brush} = scene;
  for (const box of pageBeside(scene, 0).found ?? []) {
    const radius = FOUND_RADIUS_PX / view.scale;
    const shape = {rect: toSkiaRect(box), rx: radius, ry: radius};
    brush.fill.setColor(Skia.Color(FOUND_TINT));
    canvas.drawRRect(shape, brush.fill);
    brush.paint.setColor(Skia.Color(VIEWER_PALETTE.accent));
    brush.paint.setStrokeWidth(FOUND_WIDTH_PX / view.scale);
    canvas.drawRRect(shape, brush.paint);
  }
}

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

/** What a scene shows around its own image. */
function drawSurround(canvas, scene) {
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
    if (scene.pages) {
      drawFound(canvas, scene);
    }
    canvas.restore();
  } else {
    // Nothing could hide them, so they go up when they are first shown.
    scene.uploads.length = 0;
  }
  TOOLS[action?.tool ?? tool?.name]?.draw?.(canvas, scene, action?.state);
  drawSurround(canvas, scene);
  scene.needsPaint = false;
}
