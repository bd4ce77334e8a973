import {piecesOf} from './ink/curve';
import {drawPiece, makeInkPaint, releasePiece} from './ink/paint';
import {savedSize} from './output_size';
import {render} from './photo';
import {overlaps, rectOf} from './rect';
import {pin} from './viewport';

/** The image to save: `frame` of the source, with the strokes on it. */
export function flatten(photo, strokes, frame) {
  const size = savedSize(frame);
  const view = pin(frame, {x: 0, y: 0}, size.scale);
  return render(photo.source, view, rectOf(size), canvas => {
    const paint = makeInkPaint();
    strokes
      .flatMap(piecesOf)
      .filter(piece => overlaps(piece.bounds, frame))
      .forEach(piece => {
        drawPiece(canvas, piece, paint);
        releasePiece(piece);
      });
    paint.dispose();
  });
}
