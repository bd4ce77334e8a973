/** The length that limits are stated in: code points after NFC. */
export const lengthOf = text => [...text.normalize('NFC')].length;

/**
 * One spelling for texts that differ only in case or composition. SQLite folds
 * nothing but ASCII, so it is given folded text to compare.
 */
export const fold = text =>
  text
    .normalize('NFD')
    // Down, up and down again, so that ẞ, ß and SS meet.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    // Greek's final sigma and Turkish İ each lower-case to a form of their own.
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');

/** Compares as A to Z expects, with Ä among the As and not after Z. */
export const sortKey = text =>
  fold(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Says by how much `text` is too long, or returns null. */
export function lengthRefusal(subject, text, limit) {
  const length = lengthOf(text);
  return length > limit
    ? `${subject} can have at most ${limit} characters; this one has ${length}`
    : null;
}
