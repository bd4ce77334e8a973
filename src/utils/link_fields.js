// What text in the URL field does to a link's `{url, title, note}`. No word that
// comes with an address is lost: what the title cannot take goes into the note.
import {MAX_TITLE_LENGTH} from './item_rules';
import {parseLink, readablePage, readLink} from './links';
import {isBlank, lengthOf, startOf} from './text';

const oneLine = text => text.replace(/\s+/g, ' ').trim().normalize('NFC');

/** An ellipsis shows where it was cut. */
function asTitle(text) {
  const line = oneLine(text);
  return lengthOf(line) > MAX_TITLE_LENGTH
    ? `${startOf(line, MAX_TITLE_LENGTH - 1).replace(/ \S{0,20}$/, '')}…`
    : line;
}

const addressTitleOf = link => (link ? asTitle(readablePage(link.url)) : '');

/** Whether the title is blank, or says no more than the address. */
export function hasAddressTitle({url, title}) {
  const {link} = readLink(url);
  return isBlank(title) || [addressTitleOf(link), link?.domain].includes(title);
}

const holds = (text, words) =>
  ` ${oneLine(text)} `.includes(` ${oneLine(words)} `);

const withNoted = (fields, text) =>
  holds(fields.note, text)
    ? fields
    : {
        ...fields,
        note: [fields.note.trimEnd(), text].filter(Boolean).join('\n\n'),
      };

function withWords(fields, words) {
  if (isBlank(words)) {
    return fields;
  }
  const title = hasAddressTitle(fields) ? asTitle(words) : fields.title;
  return holds(title, words)
    ? {...fields, title}
    : withNoted({...fields, title}, words);
}

/** A title that only says the address follows it. */
const withUrl = (fields, url) => ({
  url,
  title: hasAddressTitle(fields)
    ? addressTitleOf(readLink(url).link)
    : fields.title,
  note: fields.note,
});

/** Leaves the address alone in its field. Text with no single address stays. */
export function withAddressAlone({url, title, note}) {
  const fields = {url, title, note};
  const {link} = readLink(url);
  if (!link?.words && !link?.isInDoubt) {
    return fields;
  }
  const noted = link.isInDoubt ? withNoted(fields, url.trim()) : fields;
  return withWords(withUrl(noted, link.url), link.words);
}

/** Whether `after` has more than one character that `before` had not. */
function isPaste(before, after) {
  const [old, now] = [[...before], [...after]];
  while (old.length > 0 && old.at(-1) === now.at(-1)) {
    old.pop();
    now.pop();
  }
  return now.slice(0, -1).some((character, at) => character !== old[at]);
}

/** A paste is split at once. Words typed key by key wait for `withAddressAlone`. */
export function withUrlText(fields, text) {
  const typed = withUrl(fields, text);
  return isPaste(fields.url, text) ? withAddressAlone(typed) : typed;
}

/** For a link shared in, whose `subject` is its page's title. Throws as `parseLink` does. */
export function fieldsOfShare({text, subject}) {
  const {key} = parseLink(text);
  const fields = withUrl({url: '', title: '', note: ''}, text);
  // For a page with no title, a browser sends its address twice.
  const {link: repeated} = readLink(subject ?? '');
  const isRepeat = repeated?.key === key && !repeated.words;
  return withAddressAlone(withWords(fields, isRepeat ? '' : (subject ?? '')));
}
