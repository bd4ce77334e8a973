'worklet';

import {contains, inflate} from '../geometry/rect';
import {clipTo} from '../skia/drawing';
import {piecesOf} from './curve';
import {isHit} from './hit';

function buildPath(Skia, curve) {
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(curve[0], curve[1]);
  for (let at = 2; at < curve.length; at += 6) {
    builder.cubicTo(
      curve[at],
      curve[at + 1],
      curve[at + 2],
      curve[at + 3],
      curve[at + 4],
      curve[at + 5],
    );
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

function draw(canvas, piece, {Skia, paint}, leastWidth) {
  const {color, width, clip} = piece.mark;
  const isCut = clip && !contains(clip, inflate(piece.bounds, leastWidth));
  const path = buildPath(Skia, piece.curve);
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(Math.max(width, leastWidth));
  if (isCut) {
    canvas.save();
    clipTo(canvas, clip);
  }
  canvas.drawPath(path, paint);
  path.dispose();
  if (isCut) {
    canvas.restore();
  }
}

/** Ink of the stroke's width along the curve through its points. */
export const stroke = {piecesOf, draw, isHit, isCached: true};
