// The one owner of images' source pixels, from decode to encode. They stay on a
// background thread. Every image is a page of one or more parts.
import {scheduleOnUI} from 'react-native-worklets';
import {rectOf} from '../../canvas/geometry/rect';
import {countParts} from '../../canvas/output/plan';
import {shownSquareOf, thumbnailAreaOf} from '../../canvas/output/thumbnail';
import {overviewOf} from '../../canvas/photo/tile_grid';
import {isLasting} from '../../utils/open_failure';
import Source, {inTurn} from './Source';
import {lostPart} from '../../utils/stored_problems';
import {encodeOutput} from './encode_output';
import {openInkPainter} from './ink_painter';
import {runJob} from './thread';

/** The sources that tiles can be cut from, by id. */
const sources = new Map();

function disposeOf(image) {
  'worklet';
  image.dispose();
}

async function cutOverview(source, size) {
  const piece = overviewOf(size);
  const image = await source.draw('cut', piece, {}, {onLostPart() {}});
  return {...piece, image};
}

/** A small file's source, as the overview of an `area` of a larger image. */
async function readOverview(small, area) {
  const overview = await cutOverview(small, await small.measure());
  return {...overview, area, scale: overview.width / area.w};
}

/**
 * An open image. `ready` gives the photo for a canvas (see canvas/photo/tiles.js),
 * or null once it is closed. For `encode`, see encode_output.js.
 */
function opened(opening, source, shownSquare) {
  sources.set(source.id, source);
  return {
    ready: opening.then(
      photo => (source.isClosed ? null : photo),
      error => (source.isClosed ? null : Promise.reject(error)),
    ),

    /** Its pixels' scale against the file that was brought in. */
    importScale: () => 1 / source.divisor,

    countParts: output => countParts(output, source.parts),

    encode: (output, options) =>
      encodeOutput({source, shownSquare}, output, options),

    close() {
      if (sources.delete(source.id)) {
        // Behind whatever the UI thread has still to draw with the overview.
        Promise.all([opening, source.close()]).then(
          ([{overview}]) => scheduleOnUI(disposeOf, overview.image),
          () => {},
        );
      }
    },
  };
}

/** Opens the file that `locate()` resolves to: see intake/prepare.js. */
function open(locate) {
  const source = new Source([{locate}]);
  const opening = source.measure().then(async size => ({
    sourceId: source.id,
    ...size,
    overview: await cutOverview(source, size),
  }));
  return opened(opening, source);
}

function partsOf(image, files) {
  let bottom = 0;
  return image.parts.map(stored => {
    const area = {...rectOf(stored), y: bottom};
    bottom += stored.height;
    return {area, stored, locate: () => files.locatePart(stored)};
  });
}

/** Rejects if no part can be found. */
const locateAny = ([first, ...rest]) =>
  first
    .locate()
    .catch(error =>
      rest.length > 0 ? locateAny(rest) : Promise.reject(error),
    );

const locateAll = parts =>
  Promise.all(parts.map(({locate}) => locate())).catch(error =>
    Promise.reject(isLasting(error) ? lostPart(error) : error),
  );

/**
 * Opens an item's image, whose files are located by `files`: the repository. A
 * page with a lost part can be read, but an edit would keep the gap for good.
 */
function openStored(image, files, {isForEditing} = {}) {
  const {width, height, parts} = image;
  const source = new Source(partsOf(image, files));
  const fromParts = () => cutOverview(source, image);

  // With its stored overview, a long page opens with no part decoded.
  async function findOverview() {
    await (isForEditing ? locateAll : locateAny)(source.parts);
    const small = new Source([{locate: () => files.locateOverview(image)}]);
    return readOverview(small, rectOf(image))
      .catch(error => (isLasting(error) ? fromParts() : Promise.reject(error)))
      .finally(() => {
        small.close();
      });
  }

  const opening = (parts.length > 1 ? findOverview() : fromParts()).then(
    overview => ({sourceId: source.id, width, height, overview}),
  );
  return opened(opening, source, shownSquareOf(image));
}

/** The same from its small files alone: at once, and with no detail. */
function openSmall(image, files) {
  const {width, height} = image;
  const [locate, area] = image.overviewPath
    ? [files.locateOverview, rectOf(image)]
    : [files.locateThumbnail, thumbnailAreaOf(image)];
  const small = new Source([{locate: () => locate(image)}]);
  const opening = readOverview(small, area).then(overview => ({
    sourceId: null,
    width,
    height,
    overview,
  }));
  return opened(opening, small);
}

/**
 * The image of a tile, which the caller then owns; or null if its source is
 * closed. `onGap({area, kind})` is told of each lost part that the tile shows.
 */
async function cutTile(tile, onGap) {
  const source = sources.get(tile.sourceId);
  const onLostPart = ({area, problem}) => onGap?.({area, kind: problem.kind});
  const image = await source
    ?.draw('cut', tile, {}, {onLostPart})
    .catch(error => (source.isClosed ? null : Promise.reject(error)));
  if (!source || source.isClosed) {
    image?.dispose();
    return null;
  }
  return image;
}

/** Opens an item's image for its pixels alone. A lost part is blank. */
function openRaw(image, files) {
  // It is gone through once, from the top.
  const source = new Source(partsOf(image, files), {mostDecoded: 1});
  return {
    pixelsOf: (piece, signal) =>
      source.draw('rawPixels', piece, {}, {signal, onLostPart() {}}),
    close: () => source.close(),
  };
}

/** Encodes a file as it is, with no canvas. */
async function encodeFile(locate, {quality, signal}) {
  const source = new Source([{locate}]);
  try {
    const frame = rectOf(await source.measure());
    const output = {marks: [], frame, quality, isInParts: true};
    return await encodeOutput({source}, output, {signal}).image;
  } finally {
    source.close();
  }
}

/** See jobs.js. */
const convert = input => inTurn(() => runJob('convert', null, input));

export default {
  open,
  openStored,
  openSmall,
  openRaw,
  cutTile,
  encodeFile,
  convert,
  openInkPainter,
};
