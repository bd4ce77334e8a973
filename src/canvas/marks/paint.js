'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
// So the enums come from a file of their own, and Skia as an argument.
import {
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/module/skia/types/Paint/Paint';
import {PENS} from '../../utils/pen';
import {clipTo} from '../skia/drawing';
import {contains, inflate, overlaps} from '../geometry/rect';
import {boundsAround, piecesOf} from './curve';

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
  return {Skia, paint, glaze: Skia.Paint()};
}

export function releaseBrush({paint, glaze}) {
  paint.dispose();
  glaze.dispose();
}

function buildPath(Skia, curve) {
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(curve[0], curve[1]);
  for (let at = 2; at < curve.length; at += 6) {
    builder.cubicTo(...curve.slice(at, at + 6));
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Draws for the screen and the saved file alike. The piece keeps its path. */
export function drawPiece(canvas, piece, {Skia, paint}, leastWidth) {
  const {color, width, clip} = piece.stroke;
  const isCut = clip && !contains(clip, inflate(piece.bounds, leastWidth));
  piece.path = piece.path ?? buildPath(Skia, piece.curve);
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(Math.max(width, leastWidth));
  if (isCut) {
    canvas.save();
    clipTo(canvas, clip);
  }
  canvas.drawPath(piece.path, paint);
  if (isCut) {
    canvas.restore();
  }
}

export function releasePiece(piece) {
  piece.path?.dispose();
  piece.path = null;
}

/** Lays down all that `draw` draws within `bounds`, at the tool's opacity. */
export function layInk(canvas, tool, {glaze}, bounds, draw) {
  const {opacity} = PENS[tool];
  if (opacity === 1) {
    draw();
    return;
  }
  // A clip sizes the layer: on a phone, saveLayer frees a plain rect too early.
  canvas.save();
  clipTo(canvas, bounds);
  glaze.setAlphaf(opacity);
  canvas.saveLayer(glaze);
  draw();
  canvas.restore();
  canvas.restore();
}

/**
 * Draws the strokes over `frame` as the screen shows them, on a canvas in image
 * coordinates whose pixels are saved at `scale`.
 */
export function drawStrokes(Skia, canvas, strokes, frame, scale) {
  const brush = makeBrush(Skia);
  const leastWidth = leastWidthAt(scale);
  const near = inflate(frame, leastWidth);
  for (const tool of Object.keys(PENS)) {
    const pieces = strokes
      .filter(stroke => stroke.tool === tool)
      .flatMap(piecesOf)
      .filter(piece => overlaps(piece.bounds, near));
    if (pieces.length > 0) {
      const bounds = inflate(boundsAround(pieces), leastWidth);
      layInk(canvas, tool, brush, bounds, () =>
        pieces.forEach(piece => {
          drawPiece(canvas, piece, brush, leastWidth);
          releasePiece(piece);
        }),
      );
    }
  }
  releaseBrush(brush);
}
