// What a file holds, from its headers alone. Skia draws a file that was cut
// short without complaint, so each reader also checks that its picture is whole.
import {damagedImage, notAnImage} from '../../../utils/import_problems';
import {readJpeg} from './jpeg';
import {readBmp, readGif, readHeif, readWebp} from './others';
import {readPng} from './png';

const SIGNATURE_BYTES = 256;

const FORMATS = [
  ['jpeg', /^\xff\xd8\xff/, readJpeg],
  ['png', /^\x89PNG/, readPng],
  ['webp', /^RIFF[^]{4}WEBP/, readWebp],
  ['gif', /^GIF8[79]a/, readGif],
  ['bmp', /^BM[^]{13}\0\0\0/, readBmp],
  ['heic', /^[^]{4}ftyp([^]{4}){0,8}(he[iv][cxms]|m[is]f1|avi[fs])/, readHeif],
];

/**
 * Resolves to `{type, width, height, orientation, hasProfile, isOpaquePhoto}`,
 * or refuses the file. `hasProfile` means that its colours may not be sRGB.
 * Only a PNG's `orientation` is given: Skia applies those of the others. A PNG
 * also has `assertWhole()`, a slow check of all its bytes.
 */
export async function inspect(file) {
  const start = (await file.from(0)).slice(0, SIGNATURE_BYTES);
  const format = FORMATS.find(([, signature]) => signature.test(start));
  if (!format) {
    throw notAnImage(start);
  }
  const [type, , read] = format;
  const image = {type, orientation: 1, ...(await read(file))};
  if (!image.width || !image.height) {
    throw damagedImage();
  }
  return image;
}
