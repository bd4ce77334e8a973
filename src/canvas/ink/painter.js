'worklet';

import {boundsAround, layerOf, LAYERS, piecesOf} from '../marks/kinds';
import {makeBrush, releaseBrush} from '../marks/paint';
import {paintTile, startsWith, touching} from './paint_tile';

// The background's copy of one canvas's ink, and of the tiles that it painted.

function keepGrids(grids, ids) {
  grids.forEach((held, id) => {
    if (!ids.includes(id)) {
      held.forEach(({base}) => base.dispose());
      grids.delete(id);
    }
  });
  ids.forEach(id => grids.set(id, grids.get(id) ?? new Map()));
}

function createPainter(Skia) {
  const brush = makeBrush(Skia);
  /** By a grid's id, what was last painted for each image's name. */
  const grids = new Map();
  function dispose() {
    keepGrids(grids, []);
    releaseBrush(brush);
  }
  // `marks` are {id, layer, pieces, bounds, isKept}, by id.
  return {brush, grids, marks: [], dispose};
}

function follow({marks}, {unknown, added, removed}) {
  for (const mark of unknown) {
    const {id} = mark;
    const pieces = piecesOf(mark);
    const bounds = boundsAround(pieces);
    marks[id] = {id, layer: layerOf(mark), pieces, bounds, isKept: false};
  }
  added.forEach(id => (marks[id].isKept = true));
  removed.forEach(id => (marks[id].isKept = false));
}

/** Null if there is no ink. Its `image` is null if the last one still holds. */
function imageOf({brush, grids}, tile, name, marks) {
  const held = grids.get(tile.gridId);
  const last = held.get(name);
  const all = marks.flatMap(mark => mark.pieces);
  const pieces = touching(tile, tile.rect, all);
  if (
    last?.pieces.length === pieces.length &&
    startsWith(pieces, last.pieces)
  ) {
    return {name, image: null};
  }
  const next = pieces.length > 0 ? paintTile(brush, tile, pieces, last) : null;
  last?.base.dispose();
  if (!next) {
    held.delete(name);
    return null;
  }
  held.set(name, next);
  return {name, image: next.image, rect: next.rect};
}

/**
 * Does a job of repaint.js for canvas `id`. Gives each tile's images: one for each
 * layer that has ink there, and one for the newest mark, so that its undo waits
 * for nothing.
 */
export function paintInk({Skia, sources}, id, job) {
  const painter = sources.get(id) ?? createPainter(Skia);
  sources.set(id, painter);
  job.changes.forEach(change => follow(painter, change));
  keepGrids(painter.grids, job.gridIds);
  const kept = painter.marks.filter(({isKept}) => isKept);
  return job.tiles.map(tile => {
    const near = touching(tile, tile.rect, kept);
    return LAYERS.flatMap(layer =>
      [false, true].flatMap(isNewest => {
        const name = [tile.rect.x, tile.rect.y, layer, isNewest].join();
        const marks = near.filter(
          mark => mark.layer === layer && (mark.id === job.newest) === isNewest,
        );
        const painted = imageOf(painter, tile, name, marks);
        return painted ? [{...painted, layer, isNewest}] : [];
      }),
    );
  });
}
