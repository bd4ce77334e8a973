import {Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import * as photoTiles from '../../src/canvas/photo/tiles';
import {drawCoveredArea} from '../../src/canvas/output/covered';
import {placed, render, sizeOf} from '../../src/canvas/skia/raster';
import {contains, inflate} from '../../src/canvas/geometry/rect';
import {overviewOf, tilesOf} from '../../src/canvas/photo/tile_grid';
import {fill} from '../editor/pages';
import {countDifferences, makeImage, pixelsOf} from '../support/pixels';
import {toUi} from '../support/ui_runtime';

const ui = toUi({...photoTiles});
const SCREEN_PX = 200;
const side = fc.integer({min: 1, max: 30000});

/** A screen of `source`, where `draw` is given the canvas, the scale and what shows. */
function paint({x, y, scale}, draw) {
  const visible = {x, y, w: SCREEN_PX / scale, h: SCREEN_PX / scale};
  return pixelsOf(
    makeImage(SCREEN_PX, SCREEN_PX, 'magenta', canvas => {
      canvas.scale(scale, scale);
      canvas.translate(-x, -y);
      draw(canvas, scale, visible);
    }),
  );
}

function show(source, sourceId = 1) {
  const cut = piece =>
    render(Skia, piece, canvas =>
      drawCoveredArea(Skia, canvas, placed(source), [], piece),
    );
  const piece = overviewOf(sizeOf(source));
  const overview = {...piece, image: cut(piece)};
  const photo = {sourceId, ...sizeOf(source), overview};
  const scene = {photo, photoTiles: ui.createPhotoTiles(), uploads: []};
  const look = view =>
    paint(view, (canvas, ...shown) => ui.drawPhoto(canvas, scene, ...shown));
  const given = [];
  function sharpen(view) {
    look(view);
    for (let tile; (tile = ui.takeTileRequest(scene)); look(view)) {
      given.push(cut(tile));
      ui.receiveTile(scene, tile, given.at(-1));
    }
    return look(view);
  }
  const liveCount = () => given.filter(({ref}) => !ref.isDeleted()).length;
  return {scene, cut, look, sharpen, given, liveCount};
}

const stripes = (width, height) =>
  makeImage(width, height, 'white', canvas => {
    for (let at = 0; at < Math.max(width, height); at += 3) {
      fill(canvas, 'black', at, 0, 1, height);
      fill(canvas, 'blue', 0, at, width, 1);
    }
  });

test('no piece is more than a frame should upload, and a level’s tiles cover the photo once', () => {
  fc.assert(
    fc.property(side, side, fc.constantFrom(1, 0.5, 0.25), (w, h, scale) => {
      const photo = {width: w, height: h};
      const {width, height} = overviewOf(photo);
      expect(width * height).toBeLessThanOrEqual(1024 * 1024);
      expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
      const tiles = tilesOf(photo, scale);
      const isSound = tile =>
        Math.max(tile.width, tile.height) <= 1026 &&
        contains(inflate(tile.area, 1e-6), tile.rect);
      expect(tiles.every(isSound)).toBe(true);
      const covered = tiles.reduce((sum, {rect}) => sum + rect.w * rect.h, 0);
      expect(covered / (w * h)).toBeCloseTo(1, 9);
    }),
  );
});

test('where four tiles meet, the screen is the source, with no seam', () => {
  const source = stripes(2001, 1501);
  const view = {x: 985.3, y: 735.7, scale: 7};
  const direct = paint(view, canvas =>
    canvas.drawImageOptions(source, 0, 0, 1, 0),
  );
  const {look, sharpen, scene} = show(source);
  expect(countDifferences(look(view), direct, 8)).toBeGreaterThan(1000);
  expect(ui.isPhotoSharp(scene)).toBe(false);
  expect(countDifferences(sharpen(view), direct, 2)).toBe(0);
  expect(ui.isPhotoSharp(scene)).toBe(true);
});

test('no frame is blank, and a photo of odd size has no pale edge', () => {
  const {look, sharpen} = show(makeImage(4103, 1107, 'black'));
  for (const scale of [0.4, 1]) {
    const [x, y] = [4103, 1107].map(edge => edge - SCREEN_PX / scale);
    for (const {data} of [look({x, y, scale}), sharpen({x, y, scale})]) {
      expect(data.some((value, at) => at % 4 < 3 && value > 0)).toBe(false);
    }
  }
});

test('one tile is asked for at a time, what is in view first, and none that the overview has', () => {
  const {scene, look} = show(stripes(3000, 1500));
  look({x: 0, y: 0, scale: 0.25});
  expect([ui.takeTileRequest(scene), ui.isPhotoSharp(scene)]).toEqual([
    null,
    true,
  ]);
  const view = {x: 2010, y: 760, scale: 2};
  look(view);
  expect(contains(ui.takeTileRequest(scene).rect, view)).toBe(true);
  look(view);
  expect(ui.takeTileRequest(scene)).toBeNull();
});

test('scrolling a long page holds few tiles, and releasing the scene none', () => {
  const {scene, sharpen, given, liveCount} = show(makeImage(300, 20000));
  for (let y = 0; y < 19800; y += 900) {
    sharpen({x: 0, y, scale: 1});
  }
  expect(given).toHaveLength(20);
  expect(liveCount()).toBeLessThanOrEqual(10);
  ui.releasePhotoTiles(scene);
  expect(liveCount()).toBe(0);
});

test('a tile that comes after its photo has gone is freed, and never drawn', () => {
  const view = {x: 0, y: 0, scale: 1};
  const {scene, look, cut} = show(makeImage(1500, 1500, 'red'));
  look(view);
  const tile = ui.takeTileRequest(scene);
  scene.photo = show(makeImage(1500, 1500, 'blue'), 2).scene.photo;
  look(view);
  const late = cut(tile);
  ui.receiveTile(scene, tile, late);
  expect(late.ref.isDeleted()).toBe(true);
  expect(look(view).at(9, 9)).toEqual([0, 0, 255]);
  expect(ui.takeTileRequest(scene).sourceId).toBe(2);
});
