// The one owner of images' source pixels, from decode to encode. They stay on a
// background thread, which runs the jobs of jobs.js one at a time, in order.
import {scheduleOnUI} from 'react-native-worklets';
import {thumbnailFrame} from '../../canvas/output/sizes';
import {overviewOf} from '../../canvas/photo/tile_grid';
import {damagedImage} from '../../utils/import_problems';
import {createQueue} from '../../utils/queue';
import {openInkPainter} from './ink_painter';
import {currentThread, isCurrent, runJob} from './thread';

const enqueue = createQueue();
/** How to ask for a job on each open source, by its id. */
const askers = new Map();
let lastId = 0;

function disposeOf(image) {
  'worklet';
  image.dispose();
}

/**
 * Opens the image that `locate()` resolves to: {file, orientation, release}.
 * Every promise here gives null once the source is closed.
 */
function open(locate) {
  const id = ++lastId;
  let holder = null;
  let overviewImage = null;
  let isClosed = false;

  async function decode({file, orientation, release}) {
    try {
      if (isClosed) {
        return null;
      }
      const size = await runJob('decode', id, {file, orientation});
      if (!size) {
        throw damagedImage();
      }
      holder = currentThread();
      return size;
    } finally {
      release?.();
    }
  }

  async function makePhoto(located) {
    const size = await decode(located);
    if (isClosed) {
      return null;
    }
    const piece = overviewOf(size);
    overviewImage = await runJob('cut', id, piece);
    const overview = {...piece, image: overviewImage};
    return isClosed ? null : {sourceId: id, ...size, overview};
  }

  /** A job cannot be stopped, but one that is no longer wanted never starts. */
  const ask = (name, input, isWanted = () => true) =>
    enqueue(async () => {
      const isDue = () => !isClosed && isWanted();
      if (isDue() && !isCurrent(holder)) {
        await decode(await locate());
      }
      const result = isDue() ? await runJob(name, id, input) : null;
      if (isClosed) {
        result?.dispose?.();
        return null;
      }
      return result;
    });

  async function free() {
    if (isCurrent(holder)) {
      // A thread that fails here is given up, which frees the pixels too.
      await runJob('free', id).catch(() => {});
    }
    if (overviewImage) {
      // Behind whatever the UI thread has still to draw with it.
      scheduleOnUI(disposeOf, overviewImage);
    }
  }

  askers.set(id, ask);
  return {
    /** The photo for a canvas: see canvas/photo_tiles.js. */
    ready: locate()
      .then(located => enqueue(() => makePhoto(located)))
      .catch(error => (isClosed ? null : Promise.reject(error))),

    survey: (edit, isWanted) => ask('survey', edit, isWanted),

    encode: (edit, isWanted) => ask('encode', edit, isWanted),

    close() {
      if (askers.delete(id)) {
        isClosed = true;
        enqueue(free);
      }
    },
  };
}

/** The same for a stored image's thumbnail, as a photo of that image's `size`. */
function openThumbnail(locate, {width, height}) {
  const source = open(locate);
  const area = thumbnailFrame({width, height});
  const enlarge = ({overview}) => ({
    sourceId: null,
    width,
    height,
    overview: {...overview, area},
  });
  return {
    ...source,
    ready: source.ready.then(photo => photo && enlarge(photo)),
  };
}

/** The image of a tile, which the caller then owns; or null if its source is closed. */
const cutTile = async tile => askers.get(tile.sourceId)?.('cut', tile) ?? null;

export default {open, openThumbnail, cutTile, openInkPainter};
