'worklet';

import {boundsAround, layerOf, LAYERS} from '../marks/kinds';
import {makeBrush, releaseBrush} from '../marks/paint';
import {paintTile, startsWith, touching} from './paint_tile';

// The background's copy of one canvas's ink, and of the tiles that it painted.

export const createPainter = Skia => ({
  brush: makeBrush(Skia),
  /** {order, layer, pieces, bounds, isShown}, by order. */
  marks: [],
  /** By a grid's id, what was last painted for each image's name. */
  grids: new Map(),
});

function follow(marks, {order, isShown, from, added}) {
  if (added) {
    const pieces = (marks[order]?.pieces ?? []).slice(0, from).concat(added);
    const layer = layerOf(added[0].mark);
    marks[order] = {order, layer, pieces, bounds: boundsAround(pieces)};
  }
  marks[order].isShown = isShown;
}

function keepGrids({grids}, ids) {
  grids.forEach((held, id) => {
    if (!ids.includes(id)) {
      held.forEach(({base}) => base.dispose());
      grids.delete(id);
    }
  });
  ids.forEach(id => grids.set(id, grids.get(id) ?? new Map()));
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
 * Does a job of repaint.js. Gives each tile's images: one for each layer that
 * has ink there, and one for the newest mark, so that its undo waits for nothing.
 */
export function paintJob(painter, {changes, newest, gridIds, tiles}) {
  changes.forEach(change => follow(painter.marks, change));
  keepGrids(painter, gridIds);
  const shown = painter.marks.filter(({isShown}) => isShown);
  return tiles.map(tile => {
    const near = touching(tile, tile.rect, shown);
    return LAYERS.flatMap(layer =>
      [false, true].flatMap(isNewest => {
        const name = [tile.rect.x, tile.rect.y, layer, isNewest].join();
        const marks = near.filter(
          mark => mark.layer === layer && (mark.order === newest) === isNewest,
        );
        const painted = imageOf(painter, tile, name, marks);
        return painted ? [{...painted, layer, isNewest}] : [];
      }),
    );
  });
}

export function releasePainter(painter) {
  keepGrids(painter, []);
  releaseBrush(painter.brush);
}
