'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {inflate, intersection, overlaps, roundOut} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';
import {boundsAround, drawPiece} from '../marks/kinds';
import {applyView, clipTo} from '../skia/drawing';
import {makeSurface, withDisposal} from '../skia/raster';

/** Anti-aliasing spills this far past a piece's bounds. */
export const FRINGE_PX = 2;

const spillOf = ({view, leastWidth}) =>
  FRINGE_PX + (leastWidth * view.scale) / 2;

/** The pixels of a grid that ink within `bounds` can touch. */
export const pixelsUnder = (grid, bounds) =>
  roundOut(inflate(rectToScreen(grid.view, bounds), spillOf(grid)));

/** Those of some pieces or marks that can touch `pixels` of a grid. */
export function touching(grid, pixels, all) {
  const near = rectToImage(grid.view, inflate(pixels, spillOf(grid) - 0.5));
  return all.filter(({bounds}) => overlaps(bounds, near));
}

export const startsWith = (pieces, first) =>
  first.every((piece, at) => piece === pieces[at]);

function missingFrom(pieces, others) {
  const present = new Set(pieces);
  return others.filter(piece => !present.has(piece));
}

/** Readies a canvas that shows `before` to show `pieces`, and gives those to draw. */
function clearChanged(Skia, canvas, tile, before, pieces) {
  if (startsWith(pieces, before)) {
    return pieces.slice(before.length);
  }
  const changed = missingFrom(pieces, before).concat(
    missingFrom(before, pieces),
  );
  const pixels = pixelsUnder(tile, boundsAround(changed));
  clipTo(canvas, pixels);
  canvas.clear(Skia.Color('transparent'));
  return touching(tile, pixels, pieces);
}

/**
 * Paints `pieces` in no more of a tile than they need, redrawing only what
 * differs from `last`, which is what this gave before. `image` is for the
 * screen, and `base` has the same pixels, for the next repaint.
 */
export function paintTile(brush, tile, pieces, last) {
  const {Skia} = brush;
  const rect = intersection(tile.rect, pixelsUnder(tile, boundsAround(pieces)));
  const size = {width: rect.w, height: rect.h};
  return withDisposal(makeSurface(Skia, size), surface => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(-rect.x, -rect.y);
    if (last) {
      const {x, y} = last.rect;
      canvas.drawImageOptions(
        last.base,
        x,
        y,
        FilterMode.Nearest,
        MipmapMode.None,
      );
    }
    const due = clearChanged(Skia, canvas, tile, last?.pieces ?? [], pieces);
    applyView(canvas, tile.view);
    due.forEach(piece => drawPiece(canvas, piece, brush, tile.leastWidth));
    const image = surface.makeImageSnapshot();
    return {rect, pieces, image, base: surface.makeImageSnapshot()};
  });
}
