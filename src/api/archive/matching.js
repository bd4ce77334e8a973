import {fold} from '../../utils/text';

// Longer than any note, and short of the 50,000 bytes that SQLite refuses.
const MAX_SEARCH_LENGTH = 16000;

/** Folded, and on one line. SQLite would take a NUL for the end of the text. */
const flatten = text => fold(text).replace(/[\s\0]/g, ' ');

/** One line for each field. A query has no line break, so it cannot span two. */
export const searchTextOf = ({title, note, link}) =>
  [title, link?.domain ?? '', note].map(flatten).join('\n');

const needleOf = search => flatten(search).trim().slice(0, MAX_SEARCH_LENGTH);

/** What the database would answer for one item. */
export const isFoundBy = (item, search) =>
  searchTextOf(item).includes(needleOf(search));

/**
 * A GLOB pattern that finds `search` as plain text, or null if it is blank.
 * On folded text GLOB finds what LIKE would, and is faster.
 */
export function patternOf(search) {
  const text = needleOf(search);
  return text ? `*${text.replace(/[*?[]/g, '[$&]')}*` : null;
}
