import {parseLink} from './links';
import {lengthRefusal} from './text';

const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 5000;

function urlRefusal(url) {
  try {
    parseLink(url);
    return null;
  } catch (problem) {
    return problem.message;
  }
}

const titleRefusal = title =>
  title ? lengthRefusal('A title', title, MAX_TITLE_LENGTH) : 'Enter a title';

/** What is wrong with an item, as {field: message}. Empty when it is valid. */
export function checkItem({type, title, note = '', categoryId, url = ''}) {
  const refusals = {
    url: type === 'link' ? urlRefusal(url) : null,
    title: titleRefusal(title.trim()),
    note: lengthRefusal('A note', note, MAX_NOTE_LENGTH),
    category: categoryId ? null : 'Choose a category',
  };
  return Object.fromEntries(
    Object.entries(refusals).filter(([, message]) => message),
  );
}
