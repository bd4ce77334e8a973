import {expose} from 'comlink';

expose(async function redraw(file, {longestSide, lossless}) {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(
    Math.round(width * scale),
    Math.round(height * scale),
  );
  // Keeps the canvas off the GPU, whose textures are too small for these.
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const type = lossless ? 'image/png' : 'image/jpeg';
  return canvas.convertToBlob({type, quality: 1});
});
