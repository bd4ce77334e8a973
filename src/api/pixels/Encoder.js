import {Skia} from '@shopify/react-native-skia';
import {encode} from '../../canvas/encode';
import {createQueue} from '../../utils/queue';
import Background from './Background';

const enqueue = createQueue();

async function run(makeImage, quality) {
  const image = makeImage();
  try {
    return await Background.encode(image, quality);
  } catch {
    // Saving must not depend on the other thread.
    return encode(Skia, image, quality);
  } finally {
    image.dispose();
  }
}

export default {
  /** Gets the other thread ready. If that fails, `encode` does without it. */
  warmUp: () => Background.start().catch(() => {}),

  /**
   * Encodes the image that `makeImage()` gives. An encode cannot be stopped, so
   * they run in turn, and one whose `isWanted()` has turned false gives null.
   */
  encode: (makeImage, quality, isWanted) =>
    enqueue(() => (isWanted() ? run(makeImage, quality) : null)),
};
