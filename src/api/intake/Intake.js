import {readHeader} from '../../utils/image_header';
import {
  cannotDecode,
  copyFailed,
  notAnImage,
  tooLarge,
} from '../../utils/import_problems';
import Originals from './Originals';
import SystemDecoder from './SystemDecoder';

const MILLION = 1e6;
const MAX_MEGABYTES = 200;
const MAX_MEGAPIXELS = 250;
const MAX_EDITED_MEGAPIXELS = 50;
// Holds nearly every header, and spares reading a huge file that Skia never sees.
const START_BYTES = 256 * 1024;
const SKIA_TYPES = ['png', 'jpeg', 'webp', 'gif'];

const orCopyFailed = reading =>
  reading.catch(cause => {
    throw copyFailed(cause);
  });

/** The file's header, provided that it is an image within the limits. */
async function inspect(original) {
  const size = await orCopyFailed(Originals.sizeOf(original));
  if (size === 0) {
    throw notAnImage([]);
  }
  if (size > MAX_MEGABYTES * MILLION) {
    throw tooLarge(size / MILLION, MAX_MEGABYTES, 'MB');
  }
  const start = await orCopyFailed(Originals.readStart(original, START_BYTES));
  const header =
    readHeader(start) ??
    readHeader(await orCopyFailed(Originals.readAll(original)));
  if (!header) {
    throw notAnImage(start);
  }
  const megapixels = (header.width * header.height) / MILLION;
  if (megapixels > MAX_MEGAPIXELS) {
    throw tooLarge(megapixels, MAX_MEGAPIXELS, 'megapixels');
  }
  return header;
}

/** 1, 2 or 4: what each side is divided by to make the image editable. */
function divisorFor({width, height}) {
  let divisor = 1;
  while ((width * height) / divisor ** 2 > MAX_EDITED_MEGAPIXELS * MILLION) {
    divisor *= 2;
  }
  return divisor;
}

/**
 * Resolves to `{file, orientation, release()}`. Skia can decode `file`, a path
 * or in a browser a Blob, at a size that it can edit. `orientation` is the EXIF
 * value that Skia will not apply itself. Release it once it has been read.
 */
async function prepare(original) {
  const header = await inspect(original);
  const divisor = divisorFor(header);
  const needsSystem =
    divisor > 1 ||
    !SKIA_TYPES.includes(header.type) ||
    (header.hasProfile && SystemDecoder.convertsProfiles);
  if (!needsSystem) {
    return {file: Originals.fileOf(original), orientation: 1, release() {}};
  }
  const redrawn = await SystemDecoder.redraw(original, {
    longestSide: Math.floor(Math.max(header.width, header.height) / divisor),
    lossless: !header.isOpaquePhoto,
  }).catch(cause => {
    throw cannotDecode(header.type, SystemDecoder.host, cause);
  });
  return {
    file: Originals.fileOf(redrawn),
    orientation: 1,
    release: () => Originals.discard(redrawn),
  };
}

export default {
  prepare,

  /** The original as bytes that Skia can decode, at a size that it can edit. */
  async read(original) {
    const {file, release} = await prepare(original);
    return orCopyFailed(Originals.readFile(file)).finally(release);
  },
};
