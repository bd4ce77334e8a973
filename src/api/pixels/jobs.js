'worklet';

import {ColorType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ColorType';
import {AlphaType} from '@shopify/react-native-skia/lib/module/skia/types/Image/ImageFactory';
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types/Image/Image';
import {rectOf} from '../../canvas/geometry/rect';
import {paintInk} from '../../canvas/ink/painter';
import {bestCut, filledRowsOf} from '../../canvas/output/cuts';
import {drawFlattened} from '../../canvas/output/flatten';
import {clipTo} from '../../canvas/skia/drawing';
import {
  makeSurface,
  placed,
  render,
  sizeOf,
  withDisposal,
} from '../../canvas/skia/raster';

// All that a background thread does, on a phone and in a browser alike.
// `host` is that thread's {Skia, sources, decode(file), encode(image, ...)}.
// `sources` holds each decoded part, half-drawn picture and canvas's ink.

export const PIXEL_FORMAT = {
  alphaType: AlphaType.Premul,
  colorType: ColorType.RGBA_8888,
};

const PREVIEW_QUALITY = 90;
// High enough that a second encoding leaves text and ink looking the same.
const SHARED_QUALITY = 95;
const LOST_PART_COLOR = '#2B303A';

// How each EXIF orientation is put right: degrees of rotation, then a mirroring.
const ROTATIONS = {3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270};
const MIRRORED = [2, 4, 5, 7];

function rotateUpright(Skia, image, orientation) {
  const {width, height} = sizeOf(image);
  const angle = ROTATIONS[orientation] ?? 0;
  const size = angle % 180 ? {width: height, height: width} : {width, height};
  return render(Skia, size, canvas => {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(MIRRORED.includes(orientation) ? -1 : 1, 1);
    canvas.rotate(angle, 0, 0);
    canvas.translate(-width / 2, -height / 2);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  });
}

// Skia reports no error where a file stops decoding, and leaves the rest zeros.

const pixelsOf = (image, x, y, width, height) =>
  image.readPixels(x, y, {width, height, ...PIXEL_FORMAT});

const lastRowOf = image =>
  pixelsOf(image, 0, image.height() - 1, image.width(), 1);

const lastColumnOf = image =>
  pixelsOf(image, image.width() - 1, 0, 1, image.height());

const hasClearPixel = pixels =>
  new Uint32Array(new Uint8Array(pixels).buffer).includes(0);

const isOpaque = image => image.getImageInfo().alphaType === AlphaType.Opaque;

/** Whichever way a file's rows run, those that are lost cross one of these edges. */
const hasHole = image =>
  isOpaque(image) &&
  [lastRowOf(image), lastColumnOf(image)].some(hasClearPixel);

/** Null if the file is damaged. */
function decodeWhole(host, file) {
  const image = host.decode(file);
  if (image && hasHole(image)) {
    image.dispose();
    return null;
  }
  return image;
}

/** Keeps a file's pixels under `id`. Gives null if it is damaged. */
function decode(host, id, {file, orientation}) {
  const image = decodeWhole(host, file);
  if (!image) {
    return null;
  }
  const mayBeDamaged = !isOpaque(image) && !lastRowOf(image).some(Boolean);
  const upright =
    orientation > 1
      ? withDisposal(image, () => rotateUpright(host.Skia, image, orientation))
      : image;
  host.sources.set(id, upright);
  return {size: sizeOf(upright), mayBeDamaged};
}

/** A stored file as a PNG or a JPEG, or null if it is damaged. */
function convert(host, id, {file, isLossless}) {
  const image = decodeWhole(host, file);
  const format = isLossless ? ImageFormat.PNG : ImageFormat.JPEG;
  return (
    image &&
    withDisposal(image, () => host.encode(image, format, SHARED_QUALITY))
  );
}

function free({sources}, id) {
  sources.get(id)?.dispose();
  sources.delete(id);
}

/** Adds one part's rows to picture `id`, which its first band starts. */
function drawBand(host, id, {size, band, marks = [], savedScale = 1}) {
  const {Skia, sources} = host;
  const {partId, origin, top, piece} = band;
  if (top === 0) {
    free(host, id);
    sources.set(id, makeSurface(Skia, size));
  }
  const image = sources.get(partId);
  const canvas = sources.get(id).getCanvas();
  canvas.save();
  canvas.translate(0, top);
  clipTo(canvas, rectOf(piece));
  if (image) {
    const source = placed(image, origin);
    drawFlattened(Skia, canvas, source, marks, piece, savedScale);
  } else {
    canvas.clear(Skia.Color(LOST_PART_COLOR));
  }
  canvas.restore();
}

// Each job below draws a picture's last band, and makes something of the whole.

/** The image of a tile or an overview. */
function cut(host, id, input) {
  drawBand(host, id, input);
  const image = host.sources.get(id).makeImageSnapshot();
  free(host, id);
  return image;
}

const findCut = (host, id, input) =>
  withDisposal(cut(host, id, input), image =>
    bestCut(image, input.range, input.inked),
  );

/** As bytes of RGBA. */
const rawPixels = (host, id, input) =>
  withDisposal(cut(host, id, input), image =>
    image.readPixels(0, 0, {...input.size, ...PIXEL_FORMAT}),
  );

const toFile = (host, image, {quality}) => ({
  ...sizeOf(image),
  bytes: host.encode(image, ImageFormat.WEBP, quality),
});

const encode = (host, id, input) =>
  withDisposal(cut(host, id, input), image => toFile(host, image, input));

/** A `uri` for the Save sheet, and if asked for, its `filledRows` and its `file`. */
const preview = (host, id, input) =>
  withDisposal(cut(host, id, input), image => {
    const base64 = image.encodeToBase64(ImageFormat.JPEG, PREVIEW_QUALITY);
    return {
      uri: `data:image/jpeg;base64,${base64}`,
      filledRows: input.findsRows ? filledRowsOf(image) : null,
      file: input.quality ? toFile(host, image, input) : null,
    };
  });

export const JOBS = {
  decode,
  free,
  drawBand,
  cut,
  findCut,
  rawPixels,
  encode,
  preview,
  convert,
  paintInk,
};
