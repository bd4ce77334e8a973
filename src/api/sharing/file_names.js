import {startOf, withoutInvisibles} from '../../utils/text';

// At four bytes each, a name stays within every file system's 255.
const MAX_LENGTH = 56;
// What some system forbids in a name, or reads as part of an address.
const UNSAFE = /[/\\:*?"<>|#%\s]+/g;
const DEVICE_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// These two shape letters and emoji, and cannot disguise a name's ending.
const BETWEEN_JOINERS = /[^\u200c\u200d]+/g;

const trimmed = text => text.replace(/^(?:[ .]|\u200c|\u200d)+|[ .]+$/g, '');

function stemOf(title) {
  const safe = title
    .replace(BETWEEN_JOINERS, withoutInvisibles)
    .replace(UNSAFE, ' ');
  const stem = trimmed(startOf(trimmed(safe), MAX_LENGTH));
  return stem.replace(DEVICE_ON_WINDOWS, '$&_') || 'Untitled';
}

/** Names for `count` files of one title, which sort in their order. */
export function fileNames(title, extension, count = 1) {
  const numberOf = index =>
    count > 1
      ? ` ${String(index + 1).padStart(String(count).length, '0')} of ${count}`
      : '';
  return Array.from(
    {length: count},
    (_, index) => `${stemOf(title)}${numberOf(index)}.${extension}`,
  );
}
