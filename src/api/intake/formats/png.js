import {bstr as crc32} from 'crc-32';
import {cutShortImage, damagedImage} from '../../../utils/import_problems';
import {bigEndian, littleEndian} from './reader';

const SIGNATURE_BYTES = 8;
// A chunk's length and type come before its data, and a checksum after it.
const [HEAD_BYTES, CHECKSUM_BYTES] = [8, 4];
const LAST_CHUNK = '\0\0\0\0IEND\xaeB`\x82';
const EXIF_CHUNK = /eXIf(MM\0\*|II\*\0)/;
// Enough for a profile's name, or for the first directory of EXIF tags.
const CHUNK_START_BYTES = 4096;
const [ORIENTATION_TAG, TAG_BYTES] = [0x0112, 12];
const [COLOUR_TYPE_AT, GREY] = [9, '\0'];
const [INTERLACING_AT, INTERLACED] = [12, '\x01'];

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

/** Hops as far as a chunk of `lastType`, and has `visit` read each one before it. */
async function hopChunks(file, lastType, visit) {
  for (let position = SIGNATURE_BYTES; ;) {
    const head = await file.at(position, HEAD_BYTES);
    const [length, type] = [bigEndian(head.slice(0, 4)), head.slice(4)];
    const start = position + HEAD_BYTES;
    position = start + length + CHECKSUM_BYTES;
    file.assertReaches(position);
    if (type === lastType) {
      return;
    }
    // An unfinished download can have its full size, and end in zeros.
    if (!/^[a-z]{4}$/i.test(type)) {
      throw cutShortImage();
    }
    await visit(type, start, start + length);
  }
}

/** Reads all of the pixels' bytes, which takes a phone a tenth of a second a MB. */
const assertChecksums = file =>
  hopChunks(file, 'IEND', async (type, start, end) => {
    if (type === 'IDAT') {
      let sum = crc32(type);
      for (let position = start; position < end;) {
        const bytes = (await file.from(position)).slice(0, end - position);
        sum = crc32(bytes, sum);
        position += bytes.length;
      }
      const stored = bigEndian(await file.at(end, CHECKSUM_BYTES));
      // The library's sums are signed.
      if ((stored - sum) % 2 ** 32 !== 0) {
        throw damagedImage();
      }
    }
  });

export async function readPng(file) {
  const tail = await file.tail();
  const chunks = new Map();
  const lastType = tail.endsWith(LAST_CHUNK) ? 'IDAT' : 'IEND';
  await hopChunks(file, lastType, async (type, start, end) => {
    if (!chunks.has(type)) {
      const wanted = Math.min(end - start, CHUNK_START_BYTES);
      chunks.set(type, await file.at(start, wanted));
    }
  });
  // Some programs write EXIF after the pixels.
  const lateExif = tail.search(EXIF_CHUNK);
  const header = chunks.get('IHDR') ?? '';
  const profile = chunks.get('iCCP') ?? chunks.get('cICP');
  // Elsewhere, damage leaves the last row blank. Here it is black, or was drawn first.
  if (
    header[COLOUR_TYPE_AT] === GREY ||
    header[INTERLACING_AT] === INTERLACED
  ) {
    await assertChecksums(file);
  }
  return {
    assertWhole: () => assertChecksums(file),
    width: bigEndian(header.slice(0, 4)),
    height: bigEndian(header.slice(4, 8)),
    hasProfile: profile !== undefined && !profile.startsWith('sRGB'),
    orientation: orientationIn(
      chunks.get('eXIf') ?? (lateExif < 0 ? '' : tail.slice(lateExif + 4)),
    ),
  };
}
