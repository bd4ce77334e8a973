'worklet';

import {FilterMode, MipmapMode} from '@shopify/react-native-skia';
import {clipTo} from '../skia/drawing';
import {discardImage, uploadNext} from '../skia/uploads';
import {centreOf, distance, inflate, overlaps} from '../geometry/rect';
import {levelFor, tilesOf} from './tile_grid';

// A photo is {sourceId, width, height, overview}. Its overview is small and
// always there, so no frame is blank. Detail comes in tiles, which the
// background cuts from the source. They are asked for one at a time, after a
// paint, so that no frame uploads more than one.

// Tiles this near the screen are fetched too, so that a pan finds them ready.
const AHEAD_DEVICE_PX = 256;
// Kept beyond those in use, so that zooming back out is sharp at once.
const SPARE_TILES = 8;

export const createPhotoTiles = () => ({
  sourceId: null,
  /** By key, the most recently drawn last. */
  held: new Map(),
  grid: null,
  next: null,
  asked: null,
  isSharp: false,
  /** See gaps.js. */
  gaps: new Map(),
  gapsInView: [],
});

export function releasePhotoTiles({photoTiles, uploads}) {
  photoTiles.held.forEach(({image}) => discardImage(uploads, image));
  Object.assign(photoTiles, createPhotoTiles());
}

/** The tiles around `visible` that add to the overview at `scale`. */
function tilesNear({photo, photoTiles}, scale, visible) {
  const level = levelFor(scale);
  if (!photo.sourceId || Math.min(scale, level) <= photo.overview.scale) {
    return [];
  }
  if (photoTiles.grid?.[0].scale !== level) {
    photoTiles.grid = tilesOf(photo, level);
  }
  const near = inflate(visible, AHEAD_DEVICE_PX / scale);
  return photoTiles.grid.filter(({rect}) => overlaps(rect, near));
}

function keepOnly(held, wanted, uploads) {
  for (const {key} of wanted) {
    const tile = held.get(key);
    if (held.delete(key)) {
      held.set(key, tile);
    }
  }
  for (const key of held.keys()) {
    if (held.size > wanted.length + SPARE_TILES) {
      discardImage(uploads, held.get(key).image);
      held.delete(key);
    }
  }
}

function nearestOf(tiles, visible) {
  const away = ({rect}) => distance(centreOf(rect), centreOf(visible));
  return tiles.sort((a, b) => away(a) - away(b))[0] ?? null;
}

function drawPiece(canvas, {image, area, width, height, rect}, mipmaps) {
  canvas.save();
  if (rect) {
    clipTo(canvas, rect);
  }
  canvas.translate(area.x, area.y);
  canvas.scale(area.w / width, area.h / height);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmaps);
  canvas.restore();
}

/** Draws the photo as it is with no tiles, on a canvas in image coordinates. */
export const drawOverview = (canvas, {overview}) =>
  overview && drawPiece(canvas, overview, MipmapMode.Linear);

/**
 * Draws the photo within `visible` on a canvas in image coordinates, at
 * `scale` device px to one of its own, and notes which tile it lacked.
 */
export function drawPhoto(canvas, scene, scale, visible) {
  const {photo, photoTiles} = scene;
  if (photoTiles.sourceId !== photo.sourceId) {
    releasePhotoTiles(scene);
    photoTiles.sourceId = photo.sourceId;
  }
  const {held} = photoTiles;
  const isInView = ({rect}) => overlaps(rect, visible);
  const wanted = tilesNear(scene, scale, visible);
  const lacking = wanted.filter(({key}) => !held.has(key));
  keepOnly(held, wanted, scene.uploads);
  photoTiles.isSharp = !lacking.some(isInView);
  photoTiles.next = nearestOf(
    photoTiles.isSharp ? lacking : lacking.filter(isInView),
    visible,
  );

  const isCovered = wanted.length > 0 && photoTiles.isSharp;
  if (!isCovered) {
    drawOverview(canvas, photo);
  }
  // While some are lacking, those of other levels are better than the overview.
  const tiles = photoTiles.isSharp
    ? wanted.filter(isInView).map(({key}) => held.get(key))
    : [...held.values()].filter(isInView);
  tiles.forEach(tile => drawPiece(canvas, tile, MipmapMode.None));
}

/** Whether the last paint had all the detail that the screen can show. */
export const isPhotoSharp = ({photo, photoTiles}) =>
  photoTiles.isSharp && !photo.isOpening;

/** The tile to ask the background for after a paint, or null. */
export function takeTileRequest({photoTiles}) {
  const tile = photoTiles.asked ? null : photoTiles.next;
  photoTiles.asked = photoTiles.asked ?? tile;
  photoTiles.next = null;
  return tile;
}

/** Takes charge of the image that was cut for `tile`, or of null for none. */
export function receiveTile(scene, tile, image) {
  const {photoTiles} = scene;
  if (photoTiles.asked?.key !== tile.key) {
    image?.dispose();
    return;
  }
  photoTiles.asked = null;
  if (image) {
    photoTiles.held.set(tile.key, {...tile, image});
    uploadNext(scene.uploads, image);
    scene.needsPaint = true;
  }
}
