import {intersection, overlaps} from '../../canvas/geometry/rect';
import {isCover} from '../../canvas/marks/kinds';
import {
  cutIntoParts,
  longAxisOf,
  markedRects,
  planStretches,
  screenfulAt,
} from '../../canvas/output/plan';
import {
  needsOverview,
  overviewSize,
  savedScale as scaleInParts,
  savedSize,
  thumbnailSize,
} from '../../canvas/output/sizes';
import {stopIfCancelled} from '../../utils/cancelling';

// At 100 the encoder turns lossless, which a small picture never needs.
const SMALL_MAX_QUALITY = 90;

const ignore = () => {};

/**
 * Starts encoding an output, {marks, frame, quality, isInParts}. Gives
 * whether it `isUnchanged` from what is stored, and the promise of
 * the `image` that the repository takes.
 * `oldMark` is the rect around the first mark that the source already has.
 */
export function encodeOutput(
  {source, oldMark},
  output,
  {signal, onPreview = ignore, onCuts = ignore, onPart = ignore} = {},
) {
  const {marks, frame, quality, isInParts} = output;
  const inked = markedRects(output);
  const stretches = planStretches(output, source.parts, inked);
  const savedScale = isInParts ? scaleInParts(frame) : savedSize(frame).scale;
  const ink = {marks, savedScale};

  const encodeSmall = (job, area, sizeOf) =>
    source.draw(
      job,
      {area, ...sizeOf(area)},
      {...ink, quality: Math.min(quality, SMALL_MAX_QUALITY)},
      {signal},
    );

  const encodePart = area =>
    source.draw(
      'encode',
      {area, ...savedSize(area)},
      {...ink, quality},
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
      parts.push(stored ?? (await encodePart(area)));
      onPart(parts.length);
    }
    return parts;
  }

  async function encodeScreenful() {
    const isOldMarkKept = oldMark && overlaps(oldMark, frame);
    const all = isOldMarkKept
      ? [intersection(oldMark, frame), ...inked]
      : inked;
    const area = screenfulAt(frame, all);
    const [axis] = longAxisOf(frame);
    const {bytes} = await encodeSmall('encode', area, thumbnailSize);
    const start = Math.floor((area[axis] - frame[axis]) * savedScale);
    return {bytes, start: all.length > 0 ? start : null};
  }

  async function encodeImage() {
    const isLong = needsOverview(frame);
    const sizeOf = isLong ? overviewSize : thumbnailSize;
    const {uri, bytes} = await encodeSmall('preview', frame, sizeOf);
    onPreview(uri);
    const parts = await encodeParts();
    const thumbnail = isLong ? await encodeScreenful() : {bytes, start: null};
    stopIfCancelled(signal, source.closing.signal);
    return {quality, parts, thumbnail, overview: isLong ? {bytes} : null};
  }

  const isKept = ({stored}) =>
    Boolean(stored) && stretches.some(stretch => stretch.stored === stored);

  return {
    isUnchanged: marks.length === 0 && source.parts.every(isKept),
    image: encodeImage(),
  };
}
