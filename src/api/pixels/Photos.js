import {scheduleOnUI} from 'react-native-worklets';
import {thumbnailFrame} from '../../canvas/output_size';
import {makePhoto, releasePhoto, wrapPhoto} from '../../canvas/photo';
import {rectOf} from '../../canvas/rect';
import {damagedImage} from '../../utils/import_problems';
import {Problem} from '../../utils/problem';
import Decoder from './Decoder';
import Repository from '../archive/Repository';

// Decoding blocks the thread, so the screen and a waiting Cancel go first.
const afterNextFrame = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));

async function decode(bytes, isWanted) {
  await afterNextFrame();
  if (!isWanted()) {
    throw new Problem('cancelled', 'Opening the image was cancelled.');
  }
  const image = Decoder.decode(bytes);
  if (!image) {
    throw damagedImage();
  }
  return image;
}

async function openStored(path, size, rect, isWanted) {
  return wrapPhoto(
    await decode(await Repository.readImage(path), isWanted),
    size,
    rect,
  );
}

/** Turns files into photos for the canvas, unless `isWanted()` turns false. */
export default {
  forEditing: async (bytes, isWanted) =>
    makePhoto(await decode(bytes, isWanted)),

  forViewing: (image, isWanted) =>
    openStored(image.filePath, image, rectOf(image), isWanted),

  previewOf: (image, isWanted) =>
    openStored(image.thumbPath, image, thumbnailFrame(image), isWanted),

  /** Frees a photo's memory, after the UI thread has finished with it. */
  release: photo => scheduleOnUI(releasePhoto, photo),
};
