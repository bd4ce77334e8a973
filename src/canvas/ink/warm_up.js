'worklet';

import {drawPiece, layerOf, piecesOf, SAMPLES} from '../marks/kinds';
import {layInk} from '../marks/paint';
import {isPhotoSharp} from '../photo/tiles';
import {eraser} from '../tools/eraser';

// The GPU compiles a shader for each way of drawing when it first meets it,
// which would stall the first stroke. So as an image opens, each frame draws one
// sample where it cannot be seen.

/** A Viewer has no tool, and draws no ink. The photo and the fingers come first. */
export const needsWarmUp = scene =>
  scene.ink.warmedUp < SAMPLES.length &&
  Boolean(scene.tool) &&
  !scene.gesture &&
  isPhotoSharp(scene);

/** Draws the next sample within `bounds`, and with the last, the eraser's ring. */
export function drawWarmUp(canvas, {ink, brush}, bounds) {
  const sample = SAMPLES[ink.warmedUp++];
  layInk(canvas, layerOf(sample), brush, bounds, () =>
    piecesOf(sample).forEach(piece => drawPiece(canvas, piece, brush, 0)),
  );
  if (ink.warmedUp === SAMPLES.length) {
    eraser.draw(canvas, {brush}, {finger: bounds});
  }
}
