'worklet';

import {FilterMode, MipmapMode, Skia} from '@shopify/react-native-skia';
import {applyView, clipTo} from '../skia/drawing';
import {
  inflate,
  intersection,
  overlaps,
  roundOut,
  tilesOver,
  union,
} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';
import {drawPiece} from '../marks/paint';

// A tier is one tool's older or recent ink as pixels, at one view, in tiles. A
// change repaints only the pixels that it touches, and only those tiles go to
// the GPU again. A repaint may take many frames, and meanwhile the tile shows
// its last snapshot.

const TILE_SIDE_PX = 512;
// Anti-aliasing spills this far past a piece's bounds.
const FRINGE_PX = 2;

/** `piecesIn(rect)` gives the tier's pieces near a part of the image. */
export const createTier = ({view, region, leastWidth}, piecesIn) => ({
  view,
  leastWidth,
  piecesIn,
  spill: FRINGE_PX + (leastWidth * view.scale) / 2,
  tiles: tilesOver(region, TILE_SIDE_PX, TILE_SIDE_PX).map(rect => ({
    rect,
    dirty: rect,
    /** The pieces that are being drawn within an `area`, and which is `next`. */
    job: null,
    surface: null,
    image: null,
  })),
});

const coveredBy = ({view, spill}, {bounds}) =>
  roundOut(inflate(rectToScreen(view, bounds), spill));

/** Has the pixels under a piece repainted. A job under way ends first. */
export function invalidate(tier, piece) {
  const covered = coveredBy(tier, piece);
  for (const tile of tier.tiles) {
    if (overlaps(tile.rect, covered)) {
      const area = intersection(tile.rect, covered);
      tile.dirty = union(tile.dirty ?? area, area);
    }
  }
}

/** Has pieces added above all the others, which then need no repainting. */
export function stamp(tier, pieces) {
  for (const tile of tier.tiles) {
    const over = pieces.filter(piece =>
      overlaps(tile.rect, coveredBy(tier, piece)),
    );
    if (over.length > 0 && (tile.job || tile.dirty)) {
      tile.dirty = tile.rect;
    } else if (over.length > 0) {
      tile.job = {area: tile.rect, pieces: over, next: 0, clears: false};
    }
  }
}

/** In ordinary memory, since a GPU surface belongs to the thread that made it. */
function makeSurface({w, h}) {
  const surface = Skia.Surface.Make(w, h);
  if (!surface) {
    throw new Error('there is not enough memory');
  }
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface;
}

function releaseTile(tile) {
  tile.image?.dispose();
  tile.surface?.dispose();
  tile.image = tile.surface = null;
}

function startRepaint({view, spill, piecesIn}, tile) {
  const piecesOver = rect => piecesIn(rectToImage(view, inflate(rect, spill)));
  const area = tile.dirty;
  const pieces = piecesOver(area);
  tile.dirty = null;
  if (pieces.length > 0 || (tile.surface && piecesOver(tile.rect).length > 0)) {
    tile.job = {area, pieces, next: 0, clears: true};
  } else {
    releaseTile(tile);
  }
}

/** Draws at least one piece of a tile's job, and shows the tile once it is done. */
function carryOn({view, leastWidth}, tile, brush, hasTime) {
  const {job, rect} = tile;
  tile.surface = tile.surface ?? makeSurface(rect);
  const canvas = tile.surface.getCanvas();
  canvas.save();
  canvas.translate(-rect.x, -rect.y);
  clipTo(canvas, job.area);
  if (job.clears && job.next === 0) {
    canvas.clear(Skia.Color('transparent'));
  }
  applyView(canvas, view);
  do {
    const piece = job.pieces[job.next++];
    // It may have been erased since the job began.
    if (piece?.isDry) {
      drawPiece(canvas, piece, brush, leastWidth);
    }
  } while (job.next < job.pieces.length && hasTime());
  canvas.restore();
  if (job.next >= job.pieces.length) {
    const snapshot = tile.surface.makeImageSnapshot();
    tile.image?.dispose();
    tile.image = snapshot;
    tile.job = null;
  }
}

/**
 * Paints what is due for as long as `hasTime()`, and calls `onChange` for each
 * tile that then looks different. Returns whether all is done.
 */
export function repaint(tier, brush, hasTime, onChange) {
  for (const tile of tier.tiles) {
    while (tile.job || tile.dirty) {
      if (!hasTime()) {
        return false;
      }
      const {image} = tile;
      if (tile.job) {
        carryOn(tier, tile, brush, hasTime);
      } else {
        startRepaint(tier, tile);
      }
      if (tile.image !== image) {
        onChange();
      }
    }
  }
  return true;
}

export const hasInk = ({tiles}) => tiles.some(({image}) => image);

/** Draws the tiles within `visible` on a canvas in image coordinates. */
export function drawTier(canvas, {view, tiles}, visible) {
  const wanted = rectToScreen(view, visible);
  const inked = tiles.filter(tile => tile.image && overlaps(tile.rect, wanted));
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

export const releaseTier = ({tiles}) => tiles.forEach(releaseTile);
