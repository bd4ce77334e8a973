import {readLink} from './links';
import {isBlank, lengthRefusal, withSuffix} from './text';

export const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 5000;

export const numberedTitle = (title, number) =>
  withSuffix(title, number, MAX_TITLE_LENGTH);

export const copyTitle = title => withSuffix(title, 'copy', MAX_TITLE_LENGTH);

const titleRefusal = title =>
  isBlank(title)
    ? 'Enter a title'
    : lengthRefusal('A title', title.trim(), MAX_TITLE_LENGTH);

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
export function checkItem(values) {
  const check = (field, refusalOf) => {
    const value =
      values[field] === undefined && !values.id
        ? BLANK_ITEM[field]
        : values[field];
    return value !== undefined && refusalOf(value);
  };
  const refusals = {
    url: values.type === 'link' && check('url', url => readLink(url).refusal),
    title: check('title', titleRefusal),
    note: check('note', noteRefusal),
    category: check('categoryId', id => !id && 'Choose a category'),
  };
  return Object.fromEntries(
    Object.entries(refusals).filter(([, message]) => message),
  );
}
