import {cutShortImage} from '../../../utils/import_problems';
import {bigEndian, littleEndian} from './reader';

const SIGNATURE_BYTES = 8;
// A chunk's length and type come before its data, and a checksum after it.
const [HEAD_BYTES, CHECKSUM_BYTES] = [8, 4];
const LAST_CHUNK = '\0\0\0\0IEND\xaeB`\x82';
const EXIF_CHUNK = /eXIf(MM\0\*|II\*\0)/;
// Enough for a profile's name, or for the first directory of EXIF tags.
const CHUNK_START_BYTES = 4096;
const [ORIENTATION_TAG, TAG_BYTES] = [0x0112, 12];

function orientationIn(exif) {
  const toNumber = exif.startsWith('II') ? littleEndian : bigEndian;
  const numberAt = (start, length) =>
    toNumber(exif.slice(start, start + length));
  const directory = numberAt(4, 4);
  const firstTag = directory + 2;
  const end = firstTag + numberAt(directory, 2) * TAG_BYTES;
  for (let tag = firstTag; tag < Math.min(end, exif.length); tag += TAG_BYTES) {
    if (numberAt(tag, 2) === ORIENTATION_TAG) {
      const value = numberAt(tag + 8, 2);
      return value >= 1 && value <= 8 ? value : 1;
    }
  }
  return 1;
}

/** Hops as far as a chunk of `lastType`. Gives how each one before it starts. */
async function chunksBefore(file, lastType) {
  const chunks = new Map();
  for (let position = SIGNATURE_BYTES; ;) {
    const head = await file.at(position, HEAD_BYTES);
    const [length, type] = [bigEndian(head.slice(0, 4)), head.slice(4)];
    const start = position + HEAD_BYTES;
    position = start + length + CHECKSUM_BYTES;
    file.assertReaches(position);
    if (type === lastType) {
      return chunks;
    }
    // An unfinished download can have its full size, and end in zeros.
    if (!/^[a-z]{4}$/i.test(type)) {
      throw cutShortImage();
    }
    if (!chunks.has(type)) {
      const wanted = Math.min(length, CHUNK_START_BYTES);
      chunks.set(type, await file.at(start, wanted));
    }
  }
}

export async function readPng(file) {
  const tail = await file.tail();
  const chunks = await chunksBefore(
    file,
    tail.endsWith(LAST_CHUNK) ? 'IDAT' : 'IEND',
  );
  // Some programs write EXIF after the pixels.
  const lateExif = tail.search(EXIF_CHUNK);
  const header = chunks.get('IHDR') ?? '';
  const profile = chunks.get('iCCP') ?? chunks.get('cICP');
  return {
    width: bigEndian(header.slice(0, 4)),
    height: bigEndian(header.slice(4, 8)),
    hasProfile: profile !== undefined && !profile.startsWith('sRGB'),
    orientation: orientationIn(
      chunks.get('eXIf') ?? (lateExif < 0 ? '' : tail.slice(lateExif + 4)),
    ),
  };
}
