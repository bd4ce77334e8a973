'worklet';

import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {overlaps} from '../rect';
import {piecesOf, spanAt} from './curve';

export function makeInkPaint() {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function buildPath({stroke, first, end}) {
  const builder = Skia.PathBuilder.Make();
  const [x, y] = spanAt(stroke, first);
  builder.moveTo(x, y);
  for (let index = first; index < end; index++) {
    const span = spanAt(stroke, index);
    builder.quadTo(span[2], span[3], span[4], span[5]);
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Draws for the screen and the saved file alike. The piece keeps its path. */
export function drawPiece(canvas, piece, paint) {
  piece.path = piece.path ?? buildPath(piece);
  paint.setColor(Skia.Color(piece.stroke.color));
  paint.setStrokeWidth(piece.stroke.width);
  canvas.drawPath(piece.path, paint);
}

export function releasePiece(piece) {
  piece.path?.dispose();
  piece.path = null;
}

/** Draws the strokes over `frame`, on a canvas in image coordinates. */
export function drawStrokes(_, canvas, strokes, frame) {
  const paint = makeInkPaint();
  for (const piece of strokes.flatMap(piecesOf)) {
    if (overlaps(piece.bounds, frame)) {
      drawPiece(canvas, piece, paint);
      releasePiece(piece);
    }
  }
  paint.dispose();
}
