// How a message that holds an address fills a link's `{url, title, note}`. Its
// `pasted` says what the message put in the last two, for the next to replace.
import {findAddresses} from './addresses';
import {MAX_TITLE_LENGTH} from './item_rules';
import {
  describeLink,
  MAX_PASTE_LENGTH,
  parseLink,
  readablePage,
  urlOf,
} from './links';
import {isBlank, lengthOf, startOf} from './text';

const WORD = /[\p{L}\p{M}\p{N}]+|[\p{So}\p{Sc}]/gu;

// The signs that only lead to an address, or away from it.
const MARKDOWN_LABEL = /\[([^[\]]*)\]\($/;
const TO_ADDRESS = /[\s:：,，|·•–—-]{0,20}[(（["'`‘„“«<【「『《*]{0,4}$/;
const FROM_ADDRESS =
  /^[\p{Pe}"'’“”»`>*\p{Terminal_Punctuation}]*(?:[\s:：,，|·•—]|[–-](?!\d))*/u;

const oneLine = text => text.replace(/\s+/g, ' ').trim().normalize('NFC');

/** An ellipsis shows where it was cut. */
function asTitle(text) {
  const line = oneLine(text);
  return lengthOf(line) > MAX_TITLE_LENGTH
    ? `${startOf(line, MAX_TITLE_LENGTH - 1).replace(/ \S{0,20}$/, '')}…`
    : line;
}

const addressTitleOf = url => (url ? asTitle(readablePage(url)) : '');

/** The stretches of `text` before, between and after some of its addresses. */
const around = (text, addresses) =>
  [{end: 0}, ...addresses].map(({end}, index) =>
    text.slice(end, addresses[index]?.start),
  );

/** The words of some texts, each with a space on both sides. */
const wordsOf = texts =>
  ` ${(texts.join(' ').normalize('NFC').match(WORD) ?? []).join(' ')} `;

const hasOwnLine = (text, {start, end}) =>
  isBlank(text.slice(text.lastIndexOf('\n', start) + 1, start)) &&
  isBlank(text.slice(end).split('\n', 1)[0]);

/** Of the surest addresses, one on a line of its own, or else the first. */
function urlIn(text) {
  const addresses = findAddresses(text);
  const most = Math.max(...new Set(addresses.map(each => each.certainty)));
  const surest = addresses.filter(({certainty}) => certainty === most);
  const chosen = surest.find(each => hasOwnLine(text, each)) ?? surest[0];
  return chosen?.url ?? urlOf(text);
}

/** The words before the address, or else those after it. */
function titleFrom(stretches) {
  const words = stretches
    .map((text, index) => (index > 0 ? text.replace(FROM_ADDRESS, '') : text))
    .map((text, index) =>
      index < stretches.length - 1
        ? text.replace(MARKDOWN_LABEL, '$1').replace(TO_ADDRESS, '')
        : text,
    )
    .find(text => !isBlank(wordsOf(around(text, findAddresses(text)))));
  return asTitle(words ?? '');
}

/** Unless the address and the title hold all its words, a message joins the note. */
function withMessage(typed, {text, url, heading}) {
  const places = findAddresses(text).filter(address => address.url === url);
  // Alone, "localhost:3000" is an address, though among words it is none.
  const stretches = urlOf(text) === url ? [] : around(text, places);
  const offered = heading || titleFrom(stretches) || addressTitleOf(url);
  const title = typed.title || offered;
  const words = wordsOf(stretches);
  const isHeld =
    isBlank(words) ||
    wordsOf([title]).includes(words) ||
    typed.note.includes(text);
  const pasted = {title: typed.title ? '' : title, note: isHeld ? '' : text};
  const note = [typed.note, pasted.note].filter(Boolean).join('\n\n');
  return {url, title, note, pasted};
}

/** Whether the title is blank, or says no more than the address. */
export function hasAddressTitle({url: text, title}) {
  const url = urlIn(text);
  const site = url && describeLink(url).domain;
  return isBlank(title) || [addressTitleOf(url), site].includes(title);
}

/** What the user typed, without what the app or the last message filled in. */
function typedIn(fields) {
  const {title, note, pasted} = fields;
  return {
    title: hasAddressTitle(fields) || title === pasted?.title ? '' : title,
    note: pasted?.note ? note.replace(pasted.note, '').trim() : note,
  };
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
  const url = text.length <= MAX_PASTE_LENGTH && urlIn(text);
  if (url && isPaste(fields.url, text)) {
    const filled = withMessage(typedIn(fields), {text, url});
    return {...filled, url: url === urlOf(text) ? text : url};
  }
  const title = hasAddressTitle(fields) ? addressTitleOf(url) : fields.title;
  return {url: text, title, note: fields.note, pasted: fields.pasted};
}

/** Moves the words that were typed around the address out of its field. */
export function withAddressAlone(fields) {
  const {url: text, title, note, pasted} = fields;
  const url = text.length <= MAX_PASTE_LENGTH && urlIn(text);
  const typed = {title: hasAddressTitle(fields) ? '' : title, note};
  return url && url !== urlOf(text)
    ? {...withMessage(typed, {text, url}), pasted}
    : {url: text, title, note, pasted};
}

/** What another app sent in several parts, as one text that holds each once. */
export function textOfShare({subject, text, url}) {
  const parts = [...new Set([subject, text, url])].filter(Boolean);
  return parts
    .filter(
      part => !parts.some(other => other !== part && other.includes(part)),
    )
    .join('\n');
}

/**
 * For a link shared in. Its `url` is what the sender names as the link, and its
 * `subject` is often the page's title. Throws if it holds no address.
 */
export function fieldsOfShare({subject = '', text = '', url: named = ''}) {
  const isHeading =
    asTitle(subject) === oneLine(subject) && !subject.includes('://');
  const heading = isHeading && !isBlank(subject) && oneLine(subject);
  const message = textOfShare({
    subject: !heading && subject,
    text,
    url: !urlOf(named) && named,
  });
  const url = urlOf(named) ?? urlIn(message) ?? urlIn(subject);
  return withMessage(
    {title: '', note: ''},
    {text: message, url: url ?? parseLink(message || subject).url, heading},
  );
}
