'worklet';

import {ImageFormat} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {findParts} from '../../canvas/output/cuts';
import {flatten, makePreview, makeThumbnail} from '../../canvas/output/flatten';
import {
  withDisposal,
  cutPiece,
  placed,
  sizeOf,
  turnUpright,
} from '../../canvas/skia/raster';

// All that the background thread does, on a phone and in a browser alike.
// `host` is that thread's {Skia, sources, decode(file), encode(image, ...)}.

// At 100 the encoder turns lossless, which a thumbnail never needs.
const THUMBNAIL_MAX_QUALITY = 90;
const PREVIEW_QUALITY = 90;

/** Keeps a file's pixels as source `id`. Gives its size, or null if it is damaged. */
function decode(host, id, {file, orientation}) {
  const image = host.decode(file);
  if (!image) {
    return null;
  }
  const source =
    orientation > 1
      ? withDisposal(image, () => turnUpright(host.Skia, image, orientation))
      : image;
  host.sources.set(id, source);
  return sizeOf(source);
}

const cut = ({Skia, sources}, id, piece) =>
  cutPiece(Skia, sources.get(id), piece);

/** What the Save sheet shows: a small picture's `uri`, and the rects of its parts. */
function survey({Skia, sources}, id, {strokes, frame}) {
  const source = sources.get(id);
  const base64 = withDisposal(
    makePreview(Skia, placed(source), strokes, frame),
    image => image.encodeToBase64(ImageFormat.JPEG, PREVIEW_QUALITY),
  );
  return {
    uri: `data:image/jpeg;base64,${base64}`,
    parts: findParts(Skia, source, strokes, frame),
  };
}

/** `frame` with its strokes, and its thumbnail, in the shape Repository takes. */
function encode(host, id, {strokes, frame, quality}) {
  const {Skia, sources} = host;
  return withDisposal(
    flatten(Skia, sources.get(id), strokes, frame),
    image => ({
      ...sizeOf(image),
      quality,
      bytes: host.encode(image, ImageFormat.WEBP, quality),
      thumbBytes: withDisposal(makeThumbnail(Skia, image), thumbnail =>
        host.encode(
          thumbnail,
          ImageFormat.WEBP,
          Math.min(quality, THUMBNAIL_MAX_QUALITY),
        ),
      ),
    }),
  );
}

function free({sources}, id) {
  sources.get(id)?.dispose();
  sources.delete(id);
}

export const JOBS = {decode, cut, survey, encode, free};
