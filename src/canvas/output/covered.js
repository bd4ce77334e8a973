'worklet';

import {
  fromEdges,
  inflate,
  intersection,
  overlaps,
  tilesOver,
} from '../geometry/rect';
import {boundsOf, isCover} from '../marks/kinds';
import {drawMarks} from '../marks/paint';
import {clipTo} from '../skia/drawing';
import {drawArea, fitTo, placed, render, withDisposal} from '../skia/raster';

// Resampling spreads a pixel to its neighbours, and so past a cover's edge. So
// covers go on a full-size copy of the source, and only that is resampled. The
// copy is made a square at a time, as a whole one could take 200 MB.

// Both halve evenly, so that the squares' mipmaps line up and leave no seam.
const SQUARE_PX = 1024;
const MARGIN_PX = 32;
// In px of the result: far more than any filter spreads a pixel.
const SPREAD_PX = 16;

/** The whole px of a piece that a rect of the source becomes. */
function placeOf({x, y, w, h}, {area, width, height}) {
  const across = at => Math.round(((at - area.x) * width) / area.w);
  const down = at => Math.round(((at - area.y) * height) / area.h);
  return fromEdges(across(x), down(y), across(x + w), down(y + h));
}

function coveredCopy(Skia, source, covers, area) {
  const piece = {area, width: area.w, height: area.h, scale: 1};
  return render(Skia, piece, canvas => {
    drawArea(canvas, source, piece);
    drawMarks(Skia, canvas, covers, area, 1);
  });
}

/** As `drawArea`, but no pixel under a cover among `marks` has any effect. */
export function drawCoveredArea(Skia, canvas, source, marks, piece) {
  const step = Math.max(
    piece.area.w / piece.width,
    piece.area.h / piece.height,
  );
  const sampled = inflate(piece.area, SPREAD_PX * step);
  const covers = marks.filter(
    mark => isCover(mark) && overlaps(boundsOf(mark), sampled),
  );
  if (covers.length === 0) {
    drawArea(canvas, source, piece);
    return;
  }
  for (const square of tilesOver(piece.area, SQUARE_PX, SQUARE_PX)) {
    const area = intersection(inflate(square, MARGIN_PX), piece.area);
    withDisposal(coveredCopy(Skia, source, covers, area), copy => {
      canvas.save();
      clipTo(canvas, placeOf(square, piece));
      drawArea(canvas, placed(copy, area), piece);
      canvas.restore();
    });
  }
  fitTo(canvas, piece);
}
