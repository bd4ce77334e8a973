'worklet';

import {
  intersection,
  offsetOf,
  overlaps,
  toSkiaRect,
  union,
} from '../geometry/rect';
import {drawPiece, layerOf} from '../marks/kinds';
import {applyView} from '../skia/drawing';
import {makeClearSurface} from '../skia/raster';
import {fitsInFrame, uploadSoon} from '../skia/uploads';
import {discardUnless, releaseGrid, showPainted} from './grids';
import {areaAround, pixelsUnder} from './paint_tile';

// A new mark's stopgap is a `grid` of its own, with its first `count` pieces,
// until the tiles have the mark. The UI thread paints it, so drawing costs the
// same however long the stroke is, and however busy the other threads are.

function paintPiece(scene, tile, piece, pixels) {
  const {brush, uploads} = scene;
  const {grid, rect: whole} = tile;
  tile.surface = tile.surface ?? makeClearSurface(brush.Skia, whole);
  const canvas = tile.surface.getCanvas();
  canvas.save();
  canvas.translate(-whole.x, -whole.y);
  applyView(canvas, grid.view);
  drawPiece(canvas, piece, brush, grid.leastWidth, areaAround(grid, whole));
  canvas.restore();

  const inked = union(tile.painted[0]?.rect ?? pixels, pixels);
  const rect = intersection(whole, inked);
  const part = toSkiaRect({...rect, ...offsetOf(whole, rect)});
  const image = tile.surface.makeImageSnapshot(part);
  discardUnless(scene, tile.painted, grid.shown);
  tile.painted = [{image, rect, layer: layerOf(piece.mark), piece}];
  uploadSoon(uploads, image);
  scene.needsPaint = true;
}

/** While a finger draws, paints one piece on one tile. Returns whether more is due. */
export function extendStopgap(scene) {
  const {direct, live, tip} = scene.ink;
  const isBehind = ({stopgap, pieces}) => stopgap?.count < pieces.length;
  const behind = tip.length > 0 && [...direct, live].find(isBehind);
  if (!behind) {
    return false;
  }
  const {stopgap, pieces} = behind;
  const piece = pieces[stopgap.count];
  const pixels = pixelsUnder(stopgap.grid, piece.bounds);
  const tile = stopgap.grid.tiles.find(
    ({rect, painted}) => overlaps(rect, pixels) && painted[0]?.piece !== piece,
  );
  if (tile) {
    paintPiece(scene, tile, piece, pixels);
  } else if (fitsInFrame(scene.uploads)) {
    showPainted(scene, stopgap.grid);
    stopgap.count++;
  }
  return true;
}

export function dropStopgap(scene, holder) {
  if (holder?.stopgap) {
    holder.stopgap.grid.tiles.forEach(({surface}) => surface?.dispose());
    releaseGrid(scene, holder.stopgap.grid);
    holder.stopgap = null;
  }
}
