'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {fromEdges, inflate, intersection, overlaps} from '../geometry/rect';
import {boundsOf, isCover} from '../marks/kinds';
import {drawMarks} from '../marks/paint';
import {clipTo} from '../skia/drawing';
import {placed, render, withDisposal} from '../skia/raster';

// Resampling spreads a pixel to its neighbours, and so past a cover's edge. So
// covers go on a full-size copy of the source, and only that is resampled. The
// copy is made a square at a time, as a whole one could take 200 MB.

// Both halve evenly, so that the squares' mipmaps line up and leave no seam.
const SQUARE_PX = 1024;
const MARGIN_PX = 32;
// In px of the result: far more than any filter spreads a pixel.
const SPREAD_PX = 16;

/** Makes `area` of an image fill a canvas of this size. */
function fitTo(canvas, {area, width, height}) {
  canvas.scale(width / area.w, height / area.h);
  canvas.translate(-area.x, -area.y);
}

/** Draws `piece.area` of the source at the piece's size, and leaves the canvas so. */
function drawArea(canvas, source, piece) {
  const {area, scale} = piece;
  // Down to half size, plain filtering skips no pixel. Mipmaps are made of the
  // whole source, so they are quicker only for the whole.
  const isWhole = area.w === source.area.w && area.h === source.area.h;
  const needsNone = isWhole ? scale > 0.5 : scale >= 0.5;
  // One mipmap is several times quicker than a blend of two.
  const mipmaps = needsNone ? MipmapMode.None : MipmapMode.Nearest;
  fitTo(canvas, piece);
  const {x, y} = source.area;
  canvas.drawImageOptions(source.image, x, y, FilterMode.Linear, mipmaps);
}

function squaresOver(rect) {
  const squares = [];
  for (let y = rect.y; y < rect.y + rect.h; y += SQUARE_PX) {
    for (let x = rect.x; x < rect.x + rect.w; x += SQUARE_PX) {
      squares.push(intersection({x, y, w: SQUARE_PX, h: SQUARE_PX}, rect));
    }
  }
  return squares;
}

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
  for (const square of squaresOver(piece.area)) {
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
