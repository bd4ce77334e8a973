import {
  cannotDecode,
  importFailed,
  tooLarge,
} from '../../utils/import_problems';
import Disk from '../disk/Disk';
import SystemDecoder from './SystemDecoder';
import {inspect} from './formats/inspect';
import {createReader} from './formats/reader';

const MILLION = 1e6;
const MAX_MEGABYTES = 200;
const MAX_MEGAPIXELS = 250;
const MAX_EDITED_MEGAPIXELS = 50;
const SKIA_TYPES = ['png', 'jpeg', 'webp', 'gif'];

function failToRead(cause) {
  throw importFailed(cause);
}

/** What the file holds, provided that it is a whole image within the limits. */
export async function check(file) {
  const size = await Disk.sizeOf(file).catch(failToRead);
  if (size > MAX_MEGABYTES * MILLION) {
    throw tooLarge(size / MILLION, MAX_MEGABYTES, 'MB');
  }
  const image = await inspect(
    createReader(size, (position, length) =>
      Disk.readRange(file, position, length).catch(failToRead),
    ),
  );
  const megapixels = (image.width * image.height) / MILLION;
  if (megapixels > MAX_MEGAPIXELS) {
    throw tooLarge(megapixels, MAX_MEGAPIXELS, 'megapixels');
  }
  return image;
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
 * Resolves to `{file, orientation, divisor, release()}`. Skia can decode `file`,
 * whose sides are the original's over `divisor`. `orientation` is the EXIF
 * value that Skia will not apply itself. Release it once it has been read.
 * Any `assertWhole()` tells damage from transparency, where the pixels end blank.
 */
export async function prepare({file}) {
  const image = await check(file);
  const {orientation, assertWhole} = image;
  const divisor = divisorFor(image);
  const needsSystem =
    divisor > 1 || !SKIA_TYPES.includes(image.type) || image.hasProfile;
  if (!needsSystem) {
    return {file, orientation, divisor, assertWhole, release() {}};
  }
  const redrawn = await SystemDecoder.redraw(file, {
    longestSide: Math.floor(Math.max(image.width, image.height) / divisor),
    lossless: !image.isOpaquePhoto,
  }).catch(cause => {
    throw cannotDecode(image.type, SystemDecoder.host, cause);
  });
  return {
    file: redrawn,
    orientation: 1,
    divisor,
    assertWhole,
    release: () => Disk.release(redrawn),
  };
}
