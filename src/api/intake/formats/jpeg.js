/* eslint-disable no-control-regex -- these patterns match bytes */
import {damagedImage} from '../../../utils/import_problems';
import {bigEndian} from './reader';

// Within a scan, 0xFF is followed only by zero, a restart or another 0xFF.
const MARKER = /\xff[^\x00\x01\xd0-\xd7\xff]/;
const FRAME = /[\xc0-\xc3\xc5-\xc7\xc9-\xcb\xcd-\xcf]/;
const PROGRESSIVE_FRAME = /[\xc2\xc6\xca\xce]/;
const BETWEEN_SCANS = /[\xc4\xcc\xda\xdb\xdd\xe0-\xef\xfe]/;
const [SCAN, PROFILE, END] = ['\xda', '\xe2', '\xd9'];
const SRGB_NAME = 'sRGB IEC61966';

const markerAfter = (file, position) => file.find(MARKER, position);

async function segmentAt(file, start) {
  const head = await file.at(start, 4);
  const length = bigEndian(head.slice(2));
  return {
    kind: head[1],
    end: start + 2 + length,
    read: () => file.at(start + 4, Math.max(0, length - 2)),
  };
}

/**
 * A picture has ended once its last scan is followed by a marker. That need not
 * be the end marker, which some cameras leave out before a motion photo's video.
 */
async function assertWhole(file, firstScan, isProgressive) {
  file.assertReaches(firstScan + 2);
  // The file's last bytes nearly always tell, which spares searching the rest.
  const tail = (await file.tail()).slice(firstScan - file.size);
  if (isProgressive ? tail.endsWith(`\xff${END}`) : MARKER.test(tail)) {
    return;
  }
  let next = await markerAfter(file, firstScan);
  while (isProgressive && BETWEEN_SCANS.test(await file.at(next + 1, 1))) {
    next = await markerAfter(file, (await segmentAt(file, next)).end);
  }
}

export async function readJpeg(file) {
  let [frame, profile] = [];
  let segment = {end: 2};
  while (segment.kind !== SCAN) {
    segment = await segmentAt(file, await markerAfter(file, segment.end));
    if (FRAME.test(segment.kind)) {
      frame = {kind: segment.kind, bytes: await segment.read()};
    } else if (segment.kind === PROFILE && !profile) {
      const bytes = await segment.read();
      profile = bytes.startsWith('ICC_PROFILE') && bytes;
    }
  }
  if (!frame) {
    throw damagedImage();
  }
  await assertWhole(file, segment.end, PROGRESSIVE_FRAME.test(frame.kind));
  return {
    width: bigEndian(frame.bytes.slice(3, 5)),
    height: bigEndian(frame.bytes.slice(1, 3)),
    hasProfile: Boolean(profile) && !profile.includes(SRGB_NAME),
    isOpaquePhoto: true,
  };
}
