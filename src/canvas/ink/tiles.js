'worklet';

import {FilterMode, MipmapMode, Skia} from '@shopify/react-native-skia';
import {applyView, clipTo, makeSurface} from '../drawing';
import {
  inflate,
  intersection,
  overlaps,
  roundOut,
  tilesOver,
  union,
} from '../rect';
import {rectToImage, rectToScreen} from '../viewport';
import {piecesIn} from './grid';
import {drawPiece} from './paint';

// The pieces of one grid as pixels, at one view. A change repaints only the
// pixels that it touches, and only those tiles go to the GPU again.

const TILE_SIDE_PX = 512;
// Anti-aliasing and hairlines spill this far past a piece's bounds.
const FRINGE_PX = 2;

export const createTiles = (grid, view, region) => ({
  grid,
  view,
  all: tilesOver(region, TILE_SIDE_PX, TILE_SIDE_PX).map(rect => ({
    rect,
    dirty: rect,
    surface: null,
    image: null,
  })),
});

function forEachTileUnder(tiles, piece, visit) {
  const covered = roundOut(
    inflate(rectToScreen(tiles.view, piece.bounds), FRINGE_PX),
  );
  for (const tile of tiles.all) {
    if (overlaps(tile.rect, covered)) {
      visit(tile, intersection(tile.rect, covered));
    }
  }
}

function dropSnapshot(tile) {
  tile.image?.dispose();
  tile.image = null;
}

function releaseTile(tile) {
  dropSnapshot(tile);
  tile.surface?.dispose();
  tile.surface = null;
}

/** Draws pieces over the tile, or in place of what it has in `replaced`. */
function paintTile(tile, view, pieces, paint, replaced) {
  dropSnapshot(tile);
  const isNew = !tile.surface;
  tile.surface = tile.surface ?? makeSurface(tile.rect);
  const canvas = tile.surface.getCanvas();
  if (isNew) {
    canvas.clear(Skia.Color('transparent'));
  }
  canvas.save();
  canvas.translate(-tile.rect.x, -tile.rect.y);
  if (replaced) {
    clipTo(canvas, replaced);
    canvas.clear(Skia.Color('transparent'));
  }
  applyView(canvas, view);
  pieces.forEach(piece => drawPiece(canvas, piece, paint));
  canvas.restore();
}

/** Adds a piece that lies above all the others, repainting none of them. */
export function stamp(tiles, piece, paint) {
  forEachTileUnder(tiles, piece, tile =>
    paintTile(tile, tiles.view, [piece], paint),
  );
}

/** Has the pixels under a piece repainted when they are next shown. */
export function invalidate(tiles, piece) {
  forEachTileUnder(tiles, piece, (tile, covered) => {
    tile.dirty = union(tile.dirty ?? covered, covered);
  });
}

function refresh({grid, view}, tile, paint) {
  if (tile.dirty) {
    const piecesOver = rect =>
      piecesIn(grid, rectToImage(view, inflate(rect, FRINGE_PX)));
    const pieces = piecesOver(tile.dirty);
    if (pieces.length > 0 || piecesOver(tile.rect).length > 0) {
      paintTile(tile, view, pieces, paint, tile.dirty);
    } else {
      releaseTile(tile);
    }
    tile.dirty = null;
  }
  tile.image = tile.image ?? tile.surface?.makeImageSnapshot();
}

/** Draws the tiles within `visible` on a canvas in image coordinates. */
export function drawTiles(canvas, tiles, visible, paint) {
  const {view} = tiles;
  const wanted = rectToScreen(view, visible);
  const onShow = tiles.all.filter(({rect}) => overlaps(rect, wanted));
  onShow.forEach(tile => refresh(tiles, tile, paint));
  const inked = onShow.filter(({image}) => image);
  if (inked.length === 0) {
    return;
  }
  canvas.save();
  canvas.scale(1 / view.scale, 1 / view.scale);
  canvas.translate(-view.x, -view.y);
  for (const {image, rect} of inked) {
    canvas.drawImageOptions(
      image,
      rect.x,
      rect.y,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }
  canvas.restore();
}

export const releaseTiles = tiles => tiles.all.forEach(releaseTile);
