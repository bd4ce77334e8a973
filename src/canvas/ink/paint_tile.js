'worklet';

// This runs in a Web Worker too, where the package's root cannot be imported.
import {
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {inflate, intersection, overlaps, roundOut} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';
import {drawPiece} from '../marks/kinds';
import {applyView, clipTo} from '../skia/drawing';
import {makeClearSurface} from '../skia/raster';

/** Anti-aliasing spills this far past a piece's bounds. */
export const FRINGE_PX = 2;

const spillOf = ({view, leastWidth}) =>
  FRINGE_PX + (leastWidth * view.scale) / 2;

/** The pixels of a grid that ink within `bounds` can touch. */
export const pixelsUnder = (grid, bounds) =>
  roundOut(inflate(rectToScreen(grid.view, bounds), spillOf(grid)));

/** The part of the image whose ink can touch `pixels` of a grid. */
const areaAround = (grid, pixels) =>
  rectToImage(grid.view, inflate(pixels, spillOf(grid) - 0.5));

/** Those of some pieces or marks that can touch `pixels` of a grid. */
export function touching(grid, pixels, all) {
  const near = areaAround(grid, pixels);
  return all.filter(({bounds}) => overlaps(bounds, near));
}

/**
 * Gives a `surface` for the `rect` of a tile that is `inked`. It has the `last`
 * {image, rect}, and `pieces` over that, or within any `cleared` pixels alone.
 */
export function paintTile(brush, tile, {inked, last, cleared, pieces}) {
  const {Skia} = brush;
  const rect = intersection(tile.rect, inked);
  const surface = makeClearSurface(Skia, {width: rect.w, height: rect.h});
  const canvas = surface.getCanvas();
  canvas.translate(-rect.x, -rect.y);
  if (last) {
    const {x, y} = last.rect;
    canvas.drawImageOptions(
      last.image,
      x,
      y,
      FilterMode.Nearest,
      MipmapMode.None,
    );
  }
  if (cleared) {
    clipTo(canvas, cleared);
    canvas.clear(Skia.Color('transparent'));
  }
  const near = areaAround(tile, intersection(rect, cleared ?? rect));
  applyView(canvas, tile.view);
  pieces.forEach(one => drawPiece(canvas, one, brush, tile.leastWidth, near));
  return {surface, rect};
}
