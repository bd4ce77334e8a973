'worklet';

import {inflate, intersection, overlaps, union} from '../geometry/rect';
import {rectToImage, rectToScreen} from '../geometry/viewport';
import {drawPiece, isTint, layerOf, LAYERS} from '../marks/kinds';
import {layInk} from '../marks/paint';
import {clipOut, clipTo, drawImage} from '../skia/drawing';
import {marksOnTop, piecesIn} from './direct';
import {gridsFor} from './grids';
import {FRINGE_PX} from './paint_tile';

/** Draws those of the grids' images that `isDue` picks, within `part`. */
function drawTiles(canvas, grids, part, isDue) {
  grids.forEach(({view, shown}, index) => {
    const pixels = rectToScreen(view, part);
    const due = shown.filter(one => isDue(one) && overlaps(one.rect, pixels));
    if (due.length > 0) {
      canvas.save();
      grids.slice(0, index).forEach(({area}) => clipOut(canvas, area));
      canvas.scale(1 / view.scale, 1 / view.scale);
      canvas.translate(-view.x, -view.y);
      due.forEach(({image, rect}) => drawImage(canvas, image, rect));
      canvas.restore();
    }
  });
}

function drawLayer(canvas, {ink, brush}, contents, part) {
  const {layer, grids, inCutout, onTop} = contents;
  const {cutout, leastWidth} = ink;
  const near = inflate(part, leastWidth);
  const drawImages = (of, isNewest) =>
    drawTiles(
      canvas,
      of,
      part,
      one => one.layer === layer && one.isNewest === isNewest,
    );
  const drawPieces = pieces =>
    pieces
      .filter(({bounds}) => overlaps(bounds, near))
      .forEach(piece => drawPiece(canvas, piece, brush, leastWidth));

  if (cutout) {
    canvas.save();
    clipOut(canvas, cutout);
    drawImages(grids, false);
    canvas.restore();
    canvas.save();
    clipTo(canvas, cutout);
    drawPieces(inCutout);
    canvas.restore();
  } else {
    drawImages(grids, false);
  }
  if (ink.newest?.state === 'tiled') {
    drawImages(grids, true);
  }
  for (const mark of onTop) {
    drawImages(mark.grids);
    drawPieces(mark.pieces);
  }
}

/** Rects that hold all of `rects`, and of which no two share a row. */
function bandsAround(rects) {
  const bands = [];
  for (const rect of rects.sort((a, b) => a.y - b.y)) {
    const last = bands[bands.length - 1];
    const joins = last && rect.y <= last.y + last.h;
    bands.push(joins ? union(bands.pop(), rect) : rect);
  }
  return bands;
}

/** A tint costs the GPU by area, so it is kept to where the layer has ink. */
function inkedParts(ink, {layer, grids, inCutout, onTop}, scale, visible) {
  const all = grids.concat(...onTop.map(mark => mark.grids));
  const images = all.flatMap(({view, shown}) =>
    shown
      .filter(one => one.layer === layer)
      .map(({rect}) => rectToImage(view, rect)),
  );
  const pieces = inCutout
    .concat(...onTop.map(mark => mark.pieces))
    .map(({bounds}) => inflate(bounds, ink.leastWidth / 2));
  return bandsAround(
    [...images, ...pieces]
      .map(rect => inflate(rect, FRINGE_PX / scale))
      .filter(rect => overlaps(rect, visible))
      .map(rect => intersection(rect, visible)),
  );
}

/** Draws the ink within `visible` on a canvas in image coordinates. */
export function drawInk(canvas, scene, scale, visible) {
  const {ink, brush} = scene;
  const grids = gridsFor(ink, scale, visible);
  const cut = ink.cutout ? piecesIn(scene, ink.cutout) : [];
  const top = marksOnTop(ink);
  LAYERS.forEach(layer => {
    const isOfLayer = ({mark}) => layerOf(mark) === layer;
    const inCutout = cut.filter(isOfLayer);
    const onTop = top.filter(isOfLayer);
    const hasTiles = ({shown}) => shown.some(one => one.layer === layer);
    if (inCutout.length + onTop.length > 0 || grids.some(hasTiles)) {
      const contents = {layer, grids, inCutout, onTop};
      const parts = isTint(layer)
        ? inkedParts(ink, contents, scale, visible)
        : [visible];
      parts.forEach(part =>
        layInk(canvas, layer, brush, part, () =>
          drawLayer(canvas, scene, contents, part),
        ),
      );
    }
  });
}
