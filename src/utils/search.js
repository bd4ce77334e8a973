// What a search means, and the text that is stored for it. That text is a key,
// so a change to it needs a migration.
import {findAddresses} from './addresses';
import {linkKey} from './link_key';
import {readableAddress, urlOf} from './links';
import {fold, spellingsOf} from './text';

// Past these a search is as good as exact, and SQLite has limits of its own.
const MAX_TERMS = 64;
const MAX_TERM_LENGTH = 5000;
const MAX_PARTS = 8;

// A quote at the start of a word opens a phrase, which need not be closed yet.
const TERM = /["“”„«»＂「]([^"“”„«»＂「」]+)["“”„«»＂」]?|\S+/g;

// In folded text: a hyphen, a middle dot or an apostrophe inside a word, and a
// sentence's punctuation after one.
const JOINER = /[-·・'](?<=[\p{L}\p{M}\p{N}].)(?=[\p{L}\p{N}])/u;
const PUNCTUATION =
  /\p{Terminal_Punctuation}(?<=[^\s\p{Terminal_Punctuation}].)\p{Terminal_Punctuation}*(?!\S)/gu;
const IGNORED_SIGNS = new RegExp(
  `${JOINER.source}|${PUNCTUATION.source}`,
  `g${JOINER.flags}`,
);
const DASHES = / ?-(?<=[^ -] ?-)[ -]*(?=[^ -])/g;
// As in "at&t", "node.js" and "1,250". "eco" must not find every "google.com".
const RARER_SIGN =
  /(?:[&_](?=[a-z])|\.(?=[a-z]{1,2}(?![a-z/])))(?<=[a-z].)|[,. ](?=\d{3})(?<=\d.)/g;
const NUMBER_SIGN = /[,.:/](?=\d)(?<=\d.)/g;
const SENTENCE_END = /[.!?]\s|[。\n]/;

// Between two words with no space, as in "lentil,barley" and "東京、大阪".
const UNSPACED =
  /(?<=[\p{L}\p{M}])(?![.:!?])[\p{Terminal_Punctuation}—](?=\p{L})/u;
const ONLY_PUNCTUATION = /^[\p{Terminal_Punctuation}\p{Dash}…]+$/u;
// What a sentence puts around a word, as in "(bakers')," and "¿qué".
const AROUND_WORD =
  /^[\p{Ps}'¿¡]+(?=\p{L})|(?<=[\p{L}\p{M}])[\p{Pe}'\p{Terminal_Punctuation}]+$/gu;
// A score or a range: "2-0" is not 20.
const NUMBER_PAIR = /^\d\d?-\d\d?$/;

const unique = list => [...new Set(list)];

const joined = text => text.replace(IGNORED_SIGNS, '');
const spaced = text => joined(text.replace(DASHES, ' '));
const bare = text => joined(text).replace(RARER_SIGN, '');
// Only stored text is read this way: "15" finds "1.5", but "1.5" is not 15.
const barest = text => bare(text).replace(NUMBER_SIGN, '');

/** "check-in 9:30," reads as "checkin 9:30", "check in 9:30" and "checkin 930". */
export const READINGS = [joined, spaced, barest];

const hasOtherReading = text =>
  [DASHES, RARER_SIGN, NUMBER_SIGN].some(sign => text.search(sign) >= 0);

/** Only of the sentences that have one, since every search reads all this text. */
const otherReadingsOf = field =>
  field
    .split(SENTENCE_END)
    .map(fold)
    .filter(hasOtherReading)
    .flatMap(sentence => unique(READINGS.map(read => read(sentence))).slice(1));

/**
 * A line for each field, joined. A term has no line break, so it cannot span
 * two. Other readings follow, and since a search may ask for a sign, as "wi-"
 * and "?" do, so does each joined word as it was written, and each sign.
 */
export function searchTextOf({title, note, link, words}) {
  const address = link ? readableAddress(link.url) : '';
  const fields = [title, address, note].concat(words || []);
  const text = fields.flatMap(spellingsOf).join('\n');
  const joinedWords = text
    .split(/\s/)
    .filter(word => JOINER.test(word))
    .map(word => word.replace(PUNCTUATION, ''));
  return [
    joined(text),
    ...unique([
      ...(hasOtherReading(text) ? fields.flatMap(otherReadingsOf) : []),
      ...joinedWords,
      ...(text.match(IGNORED_SIGNS) ?? []),
    ]),
  ].join('\n');
}

const shortened = text =>
  text.slice(0, MAX_TERM_LENGTH).replace(/[\ud800-\udbff]$/, '');

/** What a search text that holds this word or phrase has at least one of. */
function searchSpellingsOf(term) {
  const spellings = spellingsOf(term).flatMap(spelling => {
    const typed = shortened(spelling).trim().replace(PUNCTUATION, '');
    const readings = NUMBER_PAIR.test(typed)
      ? [spaced]
      : [joined, spaced, bare];
    // A phrase may start or end in the middle of a word, at a sign inside it.
    return typed.includes(' ')
      ? [joined(`a${typed}a`).slice(1, -1), spaced(typed), bare(typed)]
      : [typed, ...readings.map(read => read(typed.replace(AROUND_WORD, '')))];
  });
  return unique(spellings.map(each => each.trim())).filter(Boolean);
}

/** An address as a search text holds it, so that a half typed one is found. */
const asStored = term =>
  /^(?:https?:\/\/|www\.)./i.test(term) ? readableAddress(term) : term;

/** Of a word that looks like an address, its key's `page` and other `parts`. */
function addressOf(word) {
  if (!/\.[^.]|:\/\//.test(word)) {
    return null;
  }
  const typed = word.replace(PUNCTUATION, '');
  // It may be half typed, or an address that only an earlier release would save.
  const key = linkKey(findAddresses(typed)[0]?.url ?? urlOf(typed) ?? typed);
  const [page, ...parts] = key.match(/^[^?#]*[?#]?|[^&#]+/g);
  return page ? {page, parts: parts.slice(0, MAX_PARTS)} : null;
}

/**
 * The words and quoted phrases of a search, which an item must all match. It
 * matches one if its text holds any of the `spellings`, or if it is a link
 * whose key starts with the `address`'s page and holds its parts.
 */
export function termsOf(search) {
  const typed = Array.from(search.matchAll(TERM))
    .flatMap(
      ([word, phrase]) =>
        phrase ?? (word.includes('/') ? word : word.split(UNSPACED)),
    )
    .map(shortened);
  const terms = unique(typed).filter(term => fold(term).trim());
  // French sets a space before some punctuation.
  const words = terms.filter(term => !ONLY_PUNCTUATION.test(term));
  return (words.length > 0 ? words : terms)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_TERMS)
    .map(term => ({
      spellings: unique([term, asStored(term)].flatMap(searchSpellingsOf)),
      address: addressOf(term),
    }));
}

export const isSpelledIn = (searchText, {spellings}) =>
  spellings.some(spelling => searchText.includes(spelling));
