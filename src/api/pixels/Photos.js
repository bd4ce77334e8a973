import Repository from '../archive/Repository';
import Pixels from './Pixels';

const sources = new Map();

async function photoOf(source) {
  const photo = await source.ready;
  sources.set(photo, source);
  return photo;
}

/** Stored images for the Viewer. */
export default {
  forViewing: ({filePath}) =>
    photoOf(Pixels.open(() => Repository.locateImage(filePath))),

  previewOf: image =>
    photoOf(
      Pixels.openThumbnail(
        () => Repository.locateImage(image.thumbPath),
        image,
      ),
    ),

  release: photo => sources.get(photo).close(),
};
