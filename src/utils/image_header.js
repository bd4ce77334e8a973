import {imageDimensionsFromData} from 'image-dimensions';

// How PNG, WEBP and JPEG announce a colour profile. None is ever parsed.
const PROFILE_TAGS = {
  png: ['iCCP', 'cICP'],
  webp: ['ICCP'],
  jpeg: ['ICC_PROFILE'],
};
const SRGB_NAME = 'sRGB IEC61966';
// How HEIC and AVIF announce transparency.
const ALPHA_TAGS = ['hevc:2015:auxid:1', 'auxiliary:alpha'];
const PHOTO_TYPES = ['jpeg', 'heic', 'avif'];

function contains(bytes, text) {
  const codes = Array.from(text, letter => letter.charCodeAt(0));
  let at = bytes.indexOf(codes[0]);
  while (at >= 0 && !codes.every((code, index) => bytes[at + index] === code)) {
    at = bytes.indexOf(codes[0], at + 1);
  }
  return at >= 0;
}

/**
 * What the first bytes of a file say about its image, or null if they show
 * none. `hasProfile` means that its colours may be other than sRGB.
 */
export function readHeader(bytes) {
  const found = imageDimensionsFromData(bytes);
  if (!found?.width || !found.height) {
    return null;
  }
  const has = tag => contains(bytes, tag);
  return {
    ...found,
    hasProfile: (PROFILE_TAGS[found.type] ?? []).some(has) && !has(SRGB_NAME),
    isOpaquePhoto: PHOTO_TYPES.includes(found.type) && !ALPHA_TAGS.some(has),
  };
}
