'worklet';

import {overlaps, union} from '../geometry/rect';
import {layerOf} from '../marks/kinds';
import {withDisposal} from '../skia/raster';
import {fitsInFrame, uploadSoon} from '../skia/uploads';
import {discardUnless, showPainted} from './grids';
import {paintTile, pixelsUnder} from './paint_tile';

// A new mark's stopgap is a `grid` of its own, with its first `count` pieces,
// until the tiles have the mark. The UI thread paints it, so drawing costs the
// same however long the stroke is, and however busy the other threads are.

function paintPiece(scene, tile, piece, pixels) {
  const {view, leastWidth} = tile.grid;
  const [last] = tile.painted;
  const {surface, rect} = paintTile(
    scene.brush,
    {view, leastWidth, rect: tile.rect},
    {inked: union(last?.rect ?? pixels, pixels), last, pieces: [piece]},
  );
  const image = withDisposal(surface, () => surface.makeImageSnapshot());
  discardUnless(scene, tile.painted, tile.grid.shown);
  tile.painted = [{image, rect, layer: layerOf(piece.mark), piece}];
  uploadSoon(scene.uploads, image);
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
