'worklet';

import {drawImage} from './drawing';

// An image goes to the GPU in the first frame that draws it, and many at once
// drop that frame. So new images wait in a list, and each frame draws a few of
// them where they cannot be seen.

// One tile of the photo, or three of ink.
const BYTES_PER_FRAME = 4.3e6;

const uploadOf = image => ({image, bytes: image.width() * image.height() * 4});

/** For an image that the next frame may show. */
export const uploadNext = (uploads, image) => uploads.unshift(uploadOf(image));

/** For an image that is not shown until `fitsInFrame(uploads)`. */
export const uploadSoon = (uploads, image) => uploads.push(uploadOf(image));

/** Disposes of an image that may still be waiting. */
export function discardImage(uploads, image) {
  const at = uploads.findIndex(upload => upload.image === image);
  if (at >= 0) {
    uploads.splice(at, 1);
  }
  image.dispose();
}

function countThatFits(uploads) {
  let bytes = 0;
  const over = uploads.findIndex(
    (upload, at) => (bytes += upload.bytes) > BYTES_PER_FRAME && at > 0,
  );
  return over < 0 ? uploads.length : over;
}

export const fitsInFrame = uploads => countThatFits(uploads) === uploads.length;

/** Draws this frame's share at the origin, for the photo to be drawn over. */
export function drawUploads(canvas, uploads) {
  for (const {image} of uploads.splice(0, countThatFits(uploads))) {
    drawImage(canvas, image, {x: 0, y: 0});
  }
}
