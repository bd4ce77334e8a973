import {imageDimensionsFromData} from 'image-dimensions';
import {cutShortImage, damagedImage} from '../../../utils/import_problems';
import {bigEndian, littleEndian} from './reader';

// A HEIC's index takes a few thousand.
const MAX_INDEX_BYTES = 1e6;
// How HEIC and AVIF announce transparency.
const ALPHA_TAGS = /hevc:2015:auxid:1|auxiliary:alpha/;

const sizeIn = bytes =>
  imageDimensionsFromData(Uint8Array.from(bytes, byte => byte.charCodeAt(0)));

export async function readWebp(file) {
  const start = await file.from(0);
  file.assertReaches(8 + littleEndian(start.slice(4, 8)));
  // A profile can only be the second chunk.
  const hasProfile =
    start.startsWith('ICCP', 30) && !start.includes('sRGB IEC61966');
  return {...sizeIn(start.slice(0, 32)), hasProfile};
}

export async function readGif(file) {
  const byteAt = async position => bigEndian(await file.at(position, 1));
  const paletteBytes = flags => (flags < 128 ? 0 : 3 * 2 ** ((flags % 8) + 1));
  const size = sizeIn(await file.at(0, 10));
  if ((await file.tail()).endsWith('\0;')) {
    return size;
  }
  // Hops over frames (,) and extensions (!) as far as the end (;).
  let position = 13 + paletteBytes(await byteAt(10));
  for (let kind; (kind = await file.at(position, 1)) !== ';'; position++) {
    if (kind !== ',' && kind !== '!') {
      throw cutShortImage();
    }
    position +=
      kind === '!' ? 2 : 11 + paletteBytes(await byteAt(position + 9));
    for (let length; (length = await byteAt(position)) > 0;) {
      position += 1 + length;
    }
  }
  return size;
}

export async function readBmp(file) {
  const header = (await file.from(0)).slice(0, 38);
  const at = (start, length) =>
    littleEndian(header.slice(start, start + length));
  file.assertReaches(14 + at(14, 4));
  const [width, rows, bits, packedBytes] =
    at(14, 4) === 12
      ? [at(18, 2), at(20, 2), at(24, 2), 0]
      : [at(18, 4), at(22, 4), at(28, 2), at(30, 4) && at(34, 4)];
  // The number of rows is negative when the top one comes first.
  const height = Math.min(rows, 2 ** 32 - rows);
  const plainBytes = 4 * Math.ceil((width * bits) / 32) * height;
  file.assertReaches(at(10, 4) + (packedBytes || plainBytes));
  return {width, height};
}

/** HEIC and AVIF are a row of boxes: the brands, an index and the pixels. */
export async function readHeif(file) {
  const boxes = new Map();
  let position = 0;
  while (position < file.size && !(boxes.has('meta') && boxes.has('mdat'))) {
    const head = await file.at(position, 8);
    const stated = bigEndian(head.slice(0, 4));
    const length =
      stated === 1
        ? bigEndian(await file.at(position + 8, 8))
        : stated || file.size - position;
    if (length < 8) {
      throw damagedImage();
    }
    file.assertReaches(position + length);
    boxes.set(head.slice(4), [position, Math.min(length, MAX_INDEX_BYTES)]);
    position += length;
  }
  if (!boxes.has('meta')) {
    throw cutShortImage();
  }
  const brands = await file.at(...boxes.get('ftyp'));
  const index = await file.at(...boxes.get('meta'));
  return {...sizeIn(brands + index), isOpaquePhoto: !ALPHA_TAGS.test(index)};
}
