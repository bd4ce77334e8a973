import {readableAddress, readLink} from './links';
import {isBlank, lengthOf, lengthRefusal} from './text';

export const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 5000;

/** The title of one of a long page's parts. `index` counts from 0. */
export const partTitle = (title, index, count) =>
  `${title.trim()} (${index + 1}/${count})`;

/** A link's title until one is typed. An ellipsis shows where it was cut. */
export function suggestTitle({url, words}) {
  const text = isBlank(words ?? '') ? readableAddress(url) : words;
  const letters = [...text.replace(/\s+/g, ' ').normalize('NFC')];
  return letters.length > MAX_TITLE_LENGTH
    ? `${letters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`
    : letters.join('');
}

function titleRefusal(title, partCount) {
  if (isBlank(title)) {
    return 'Enter a title';
  }
  const suffix = partCount > 1 ? partTitle('', partCount - 1, partCount) : '';
  return lengthRefusal(
    suffix ? `With “${suffix.trim()}” after it, a title` : 'A title',
    title.trim(),
    MAX_TITLE_LENGTH - lengthOf(suffix),
  );
}

const noteRefusal = note => lengthRefusal('A note', note, MAX_NOTE_LENGTH);

/** What no release would have stored. The first took an invisible title. */
export const storedTextRefusal = ({title, note}) =>
  title.trim()
    ? (lengthRefusal('A title', title, MAX_TITLE_LENGTH) ?? noteRefusal(note))
    : 'Enter a title';

const BLANK_ITEM = {url: '', title: '', note: '', categoryId: null};

/**
 * What is wrong with an item, as {field: message}. Empty when it is valid.
 * For a stored item, which has an `id`, it checks only the fields given, so
 * that a value from under older rules stops no other from being changed.
 */
export function checkItem(values, {partCount = 1} = {}) {
  const check = (field, refusalOf) => {
    const value =
      values[field] === undefined && !values.id
        ? BLANK_ITEM[field]
        : values[field];
    return value !== undefined && refusalOf(value);
  };
  const refusals = {
    url: values.type === 'link' && check('url', url => readLink(url).refusal),
    title: check('title', title => titleRefusal(title, partCount)),
    note: check('note', noteRefusal),
    category: check('categoryId', id => !id && 'Choose a category'),
  };
  return Object.fromEntries(
    Object.entries(refusals).filter(([, message]) => message),
  );
}
