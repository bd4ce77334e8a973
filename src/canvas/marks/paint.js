'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
// So the enums come from a file of their own, and Skia as an argument.
import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/module/skia/types/Paint/Paint';
import {inflate, overlaps} from '../geometry/rect';
import {
  boundsAround,
  drawPiece,
  isTint,
  layerOf,
  LAYERS,
  piecesOf,
} from './kinds';
import {applyTint, makeTint, releaseTint} from './tint';

// In px of the saved image. Thinner ink would fade away in the file.
const LEAST_WIDTH_PX = 2;

/** The thinnest ink, in image px, for an image that is saved at `scale`. */
export const leastWidthAt = scale => LEAST_WIDTH_PX / scale;

export function makeBrush(Skia) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return {
    Skia,
    paint,
    fill: Skia.Paint(),
    builder: Skia.PathBuilder.Make(),
    tint: makeTint(Skia),
  };
}

export function releaseBrush({paint, fill, builder, tint}) {
  builder.dispose();
  fill.dispose();
  paint.dispose();
  releaseTint(tint);
}

/** Lays a layer's ink, which `draw` draws opaque within `bounds`, on the image. */
export function layInk(canvas, layer, {tint}, bounds, draw) {
  if (isTint(layer)) {
    applyTint(canvas, tint, bounds, draw);
  } else {
    draw();
  }
}

/**
 * Draws the marks over `frame` as the screen shows them, on a canvas in image
 * coordinates whose pixels are saved at `scale`.
 */
export function drawMarks(Skia, canvas, marks, frame, scale) {
  const brush = makeBrush(Skia);
  const leastWidth = leastWidthAt(scale);
  const near = inflate(frame, leastWidth);
  for (const layer of LAYERS) {
    const pieces = marks
      .filter(mark => layerOf(mark) === layer)
      .flatMap(piecesOf)
      .filter(piece => overlaps(piece.bounds, near));
    if (pieces.length > 0) {
      const bounds = inflate(boundsAround(pieces), leastWidth);
      layInk(canvas, layer, brush, bounds, () =>
        pieces.forEach(piece => drawPiece(canvas, piece, brush, leastWidth)),
      );
    }
  }
  releaseBrush(brush);
}
