// The one check that a stored file is whole: its size and its header agree with
// its row. A row is one of `filesOf(image)`.
import {imageDimensionsFromData} from 'image-dimensions';
import {damagedFile, missingFile} from '../../utils/stored_problems';
import Disk from '../disk/Disk';
import {toProblem} from '../disk/failures';
import {overviewOf, thumbnailOf} from './fields';
import {inArchive} from './layout';

// As far as the width and height, in each of WEBP's three layouts.
export const HEADER_BYTES = 30;
// The length in a header leaves out "RIFF" and itself.
const UNCOUNTED_BYTES = 8;

/** `header` is the file's first HEADER_BYTES, one character for each. */
function agreesWithRow({size, header}, row) {
  const bytes = Uint8Array.from(header, byte => byte.charCodeAt(0));
  const found = bytes.length >= HEADER_BYTES && imageDimensionsFromData(bytes);
  return (
    found?.type === 'webp' &&
    size === row.bytes &&
    size === new DataView(bytes.buffer).getUint32(4, true) + UNCOUNTED_BYTES &&
    found.width === (row.width ?? found.width) &&
    found.height === (row.height ?? found.height)
  );
}

/** Reads the file's `header`, unless that is at hand. */
export const isWhole = async ({file, size, header}, row) =>
  size >= HEADER_BYTES &&
  agreesWithRow(
    {size, header: header ?? (await Disk.readRange(file, 0, HEADER_BYTES))},
    row,
  );

async function failToRead(cause) {
  throw Disk.isNotFound(cause) ? missingFile(cause) : await toProblem(cause);
}

/** A part's `{file, size}`, provided that it is whole. */
export async function locatePart(part) {
  const located = await Disk.locate(inArchive(part.filePath)).catch(failToRead);
  if (!(await isWhole(located, part).catch(failToRead))) {
    throw damagedFile();
  }
  return located;
}

export const locateThumbnail = image => locatePart(thumbnailOf(image));

export const locateOverview = image => locatePart(overviewOf(image));

/** Unchecked, for a list's many thumbnails: one that is damaged fails to load. */
export const openImageUri = path =>
  Disk.openUri(inArchive(path)).catch(failToRead);
