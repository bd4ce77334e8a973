'worklet';

import {contains, inflate, nearestIn} from '../geometry/rect';
import {clipTo} from '../skia/drawing';
import {nextSpanNear, piecesOf} from './curve';
import {isHit} from './hit';

const SPOT_COUNT = 32;

/** The spans of a curve within `gap` of a rect, or null if there are none. */
function buildPath(builder, curve, rect, gap) {
  let at = rect ? nextSpanNear(curve, 0, rect, gap) : 0;
  if (at < 0) {
    return null;
  }
  for (let end = -1; at >= 0 && at < curve.length - 2;) {
    if (at !== end) {
      builder.moveTo(curve[at], curve[at + 1]);
    }
    builder.cubicTo(
      curve[at + 2],
      curve[at + 3],
      curve[at + 4],
      curve[at + 5],
      curve[at + 6],
      curve[at + 7],
    );
    end = at + 6;
    at = rect ? nextSpanNear(curve, end, rect, gap) : end;
  }
  return builder.detach();
}

function draw(canvas, piece, {Skia, paint, builder}, leastWidth, within) {
  const {color, width, clip} = piece.mark;
  const path = buildPath(builder, piece.curve, within, width / 2);
  if (!path) {
    return;
  }
  const isCut = clip && !contains(clip, inflate(piece.bounds, leastWidth));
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

function spotsOf({points, clip}) {
  const spans = points.length / 2 - 1;
  return Array.from({length: SPOT_COUNT}, (_, index) => {
    const along = (spans * (index + 0.5)) / SPOT_COUNT;
    const [from, to] = [2 * Math.floor(along), 2 * Math.ceil(along)];
    const mix = (a, b) => points[a] + (points[b] - points[a]) * (along % 1);
    const spot = {x: mix(from, to), y: mix(from + 1, to + 1)};
    return clip ? nearestIn(clip, spot) : spot;
  });
}

const wave = count =>
  Array.from({length: count}, (_, at) => [20 * at, 20 * Math.sin(at)]).flat();

// A dot, a level line, a sloping one, and curves of few and many spans.
const samples = [[0, 0, 20, 0], ...[1, 2, 3, 6, 24].map(wave)];

/** Ink of the stroke's width along the curve through its points. */
export const stroke = {piecesOf, draw, isHit, spotsOf, samples, isCached: true};
