'worklet';

import {inflate, intersection, overlaps, roundOut} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';
import {boundsAround, drawPiece} from '../marks/kinds';
import {applyView, clipTo, drawImage} from '../skia/drawing';
import {makeClearSurface, withDisposal} from '../skia/raster';

/** Anti-aliasing spills this far past a piece's bounds. */
export const FRINGE_PX = 2;

const spillOf = ({view, leastWidth}) =>
  FRINGE_PX + (leastWidth * view.scale) / 2;

/** The pixels of a grid that ink within `bounds` can touch. */
export const pixelsUnder = (grid, bounds) =>
  roundOut(inflate(rectToScreen(grid.view, bounds), spillOf(grid)));

/** The part of the image whose ink can touch `pixels` of a grid. */
export const areaAround = (grid, pixels) =>
  rectToImage(grid.view, inflate(pixels, spillOf(grid) - 0.5));

/** Those of some pieces or marks that can touch `pixels` of a grid. */
export function touching(grid, pixels, all) {
  const near = areaAround(grid, pixels);
  return all.filter(({bounds}) => overlaps(bounds, near));
}

export const startsWith = (pieces, first) =>
  first.every((piece, at) => piece === pieces[at]);

function missingFrom(pieces, others) {
  const present = new Set(pieces);
  return others.filter(piece => !present.has(piece));
}

/** Takes a canvas that shows the pieces `before` to one that shows `pieces`. */
function redraw(canvas, brush, tile, before, pieces) {
  let pixels = tile.rect;
  let due = pieces.slice(before.length);
  if (!startsWith(pieces, before)) {
    const changed = missingFrom(pieces, before).concat(
      missingFrom(before, pieces),
    );
    pixels = intersection(pixels, pixelsUnder(tile, boundsAround(changed)));
    due = touching(tile, pixels, pieces);
    clipTo(canvas, pixels);
    canvas.clear(brush.Skia.Color('transparent'));
  }
  const near = areaAround(tile, pixels);
  applyView(canvas, tile.view);
  due.forEach(piece => drawPiece(canvas, piece, brush, tile.leastWidth, near));
}

/**
 * Paints `pieces` in no more of a tile than they need, redrawing only what
 * differs from `last`, which is what this gave before. `image` is for the
 * screen, and `base` has the same pixels, for the next repaint.
 */
export function paintTile(brush, tile, pieces, last) {
  const rect = intersection(tile.rect, pixelsUnder(tile, boundsAround(pieces)));
  return withDisposal(makeClearSurface(brush.Skia, rect), surface => {
    const canvas = surface.getCanvas();
    canvas.translate(-rect.x, -rect.y);
    if (last) {
      drawImage(canvas, last.base, last.rect);
    }
    redraw(canvas, brush, tile, last?.pieces ?? [], pieces);
    const image = surface.makeImageSnapshot();
    return {rect, pieces, image, base: surface.makeImageSnapshot()};
  });
}
