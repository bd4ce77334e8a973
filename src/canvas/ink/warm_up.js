'worklet';

import {drawPiece, isCached, LAYERS, piecesOf} from '../marks/kinds';
import {layInk} from '../marks/paint';
import {isPhotoSharp} from '../photo/tiles';

// The GPU compiles a shader for each way of drawing when it first meets it,
// which would stall the first stroke. So as an image opens, each frame draws one
// sample where it cannot be seen.

// A dot, a line, and curves of few and many spans are each drawn another way.
const POINT_COUNTS = [1, 2, 3, 6, 24];

const wave = count =>
  Array.from({length: count}, (_, at) => [20 * at, 20 * Math.sin(at)]).flat();

const SAMPLES = LAYERS.filter(isCached).flatMap(tool =>
  POINT_COUNTS.map(count => ({
    tool,
    color: 'red',
    width: 8,
    points: wave(count),
  })),
);

/** A Viewer has no tool, and draws no ink. The photo and the fingers come first. */
export const needsWarmUp = scene =>
  scene.ink.warmedUp < SAMPLES.length &&
  Boolean(scene.tool) &&
  !scene.gesture &&
  isPhotoSharp(scene);

/** Draws the next sample from the origin, within `bounds`. */
export function drawWarmUp(canvas, {ink, brush}, bounds) {
  const sample = SAMPLES[ink.warmedUp++];
  layInk(canvas, sample.tool, brush, bounds, () =>
    piecesOf(sample).forEach(piece => drawPiece(canvas, piece, brush, 0)),
  );
}
