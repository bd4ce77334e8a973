import {intersection, overlaps} from '../../canvas/geometry/rect';
import {isCover} from '../../canvas/marks/kinds';
import {
  cutIntoParts,
  markedRects,
  planStretches,
} from '../../canvas/output/plan';
import {
  needsOverview,
  previewSize,
  savedScale as scaleInParts,
  savedSize,
  thumbnailSize,
} from '../../canvas/output/sizes';
import {firstFilledOf, planThumbnail} from '../../canvas/output/thumbnail';
import {stopIfCancelled} from '../../utils/cancelling';

// At 100 the encoder turns lossless, which a small picture never needs.
const SMALL_MAX_QUALITY = 90;

const ignore = () => {};

/**
 * Starts encoding an output, {marks, frame, quality, isInParts}. Gives
 * whether it `isUnchanged` from what is stored, and the promise of
 * the `image` that the repository takes.
 * `shownSquare` is what lists show of a source that is stored already.
 */
export function encodeOutput(
  {source, shownSquare},
  output,
  {signal, onPreview = ignore, onCuts = ignore, onPart = ignore} = {},
) {
  const {marks, frame, quality, isInParts} = output;
  const inked = markedRects(output);
  const stretches = planStretches(output, source.parts, inked);
  const savedScale = isInParts ? scaleInParts(frame) : savedSize(frame).scale;
  const smallQuality = Math.min(quality, SMALL_MAX_QUALITY);

  const draw = (job, area, sizeOf, input) =>
    source.draw(
      job,
      {area, ...sizeOf(area)},
      {marks, savedScale, ...input},
      {signal},
    );

  function findCut(range) {
    const covers = marks.filter(isCover);
    const input = {marks: covers, range, inked};
    return source.draw('findCut', range.piece, input, {signal});
  }

  async function encodeParts() {
    const planned = [];
    for (const stretch of stretches) {
      const areas = await cutIntoParts(stretch, findCut);
      planned.push(...areas.map(area => ({area, stored: stretch.stored})));
    }
    onCuts(planned.map(({area}) => area));
    const parts = [];
    for (const {area, stored} of planned) {
      parts.push(stored ?? (await draw('encode', area, savedSize, {quality})));
      onPart(parts.length);
    }
    return parts;
  }

  // A thumbnail shows new strokes, or else what it showed, or covers.
  const wasShown = shownSquare && overlaps(shownSquare, frame);
  const toShow = [
    markedRects({marks: marks.filter(mark => !isCover(mark)), frame}),
    wasShown ? [intersection(shownSquare, frame)] : [],
    inked,
  ].find(rects => rects.length > 0);
  // With none of those, a tall one shows the first content.
  const findsRows = !toShow && frame.h > frame.w;

  async function encodeThumbnail(filledRows) {
    const rects = findsRows ? [firstFilledOf(frame, filledRows)] : toShow;
    const {area, start} = planThumbnail(frame, rects);
    const {bytes} = await draw('encode', area, thumbnailSize, {
      quality: smallQuality,
    });
    return {bytes, start: Math.floor(start * savedScale) || null};
  }

  async function encodeImage() {
    const preview = await draw('preview', frame, previewSize, {
      quality: needsOverview(frame) && smallQuality,
      findsRows,
    });
    onPreview(preview.uri);
    const parts = await encodeParts();
    const thumbnail = await encodeThumbnail(preview.filledRows);
    stopIfCancelled(signal, source.closing.signal);
    return {quality, parts, thumbnail, overview: preview.file};
  }

  const isKept = ({stored}) =>
    Boolean(stored) && stretches.some(stretch => stretch.stored === stored);

  return {
    isUnchanged: marks.length === 0 && source.parts.every(isKept),
    image: encodeImage(),
  };
}
