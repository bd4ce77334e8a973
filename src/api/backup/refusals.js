import {formatBytes} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import {Problem} from '../../utils/problem';

const OUTSIDE = /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i;
const LONGEST_SHOWN_PATH = 80;

const refusal = (message, cause) => new Problem('refused', message, {cause});

export const notABackup = cause =>
  refusal(
    'This file is not a backup from this app. Choose the zip file that Back up made.',
    cause,
  );

/** For a file with no list of contents, which a zip keeps at its end. */
export const unlistable = (firstBytes, cause) =>
  firstBytes.startsWith('PK\x03\x04')
    ? refusal(
        'This file is incomplete: its end is missing or damaged. Copy or download it again.',
        cause,
      )
    : notABackup(cause);

export const severalBackups = () =>
  refusal('This file holds more than one backup. Zip each one on its own.');

export const locked = () =>
  refusal('This zip has a password. Unpack it, and zip it again without one.');

export const fromNewerVersion = () =>
  refusal(
    'This backup was made by a newer version of the app. Update the app to restore it.',
  );

export function assertInside(path) {
  if (OUTSIDE.test(path)) {
    const shown = quoted(path.slice(0, LONGEST_SHOWN_PATH));
    throw refusal(`This file names a path outside its own folder: ${shown}.`);
  }
}

export const unknownCompression = cause =>
  refusal(
    'This zip uses a kind of compression that the app cannot read on this device. Unpack it, and zip it again with Deflate or no compression.',
    cause,
  );

export const notUtf8 = cause =>
  refusal(
    'The backup.json in this zip is not in UTF-8, but in another encoding such as UTF-16. Save it as UTF-8 and zip it again, or choose the file that Back up made.',
    cause,
  );

export const padded = () =>
  refusal(
    'The backup.json in this zip unpacks to far more than a backup’s could.',
  );

export const damaged = (fault, cause) =>
  refusal(`This backup is damaged: ${fault}.`, cause);

/** `place` names the record, and `fault` is a sentence about it, if any. */
export function refuse(place, fault) {
  if (fault) {
    throw damaged(`${place} is refused. ${fault}`);
  }
}

export const unreadableManifest = cause =>
  damaged('its list of items cannot be read', cause);

export const tooMuchText = limit =>
  refusal(
    `A backup can hold at most ${formatBytes(limit)} of titles, notes and links.`,
  );
