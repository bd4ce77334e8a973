// What a search means. The database asks the same of its stored searchText.
import {linkKey, readableAddress, readLink} from './links';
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
export const IGNORED_SIGNS = new RegExp(
  `${JOINER.source}|${PUNCTUATION.source}`,
  `g${JOINER.flags}`,
);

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

/**
 * A line for each field, without the signs that are ignored. A term has no line
 * break, so it cannot span two. A search may still ask for a sign, as "wi-" and
 * "?" do, so each joined word and each punctuation mark follows on a line.
 */
export function searchTextOf({title, note, link}) {
  const text = [title, link ? readableAddress(link.url) : '', note]
    .flatMap(spellingsOf)
    .join('\n');
  const joinedWords = text
    .split(/\s/)
    .filter(word => JOINER.test(word))
    .map(word => word.replace(PUNCTUATION, ''));
  return [
    text.replace(IGNORED_SIGNS, ''),
    ...unique([...joinedWords, ...(text.match(IGNORED_SIGNS) ?? [])]),
  ].join('\n');
}

const shortened = text =>
  text.slice(0, MAX_TERM_LENGTH).replace(/[\ud800-\udbff]$/, '');

/** What a search text that holds this word or phrase has at least one of. */
function searchSpellingsOf(term) {
  const spellings = spellingsOf(term).flatMap(spelling => {
    const typed = shortened(spelling).trim().replace(PUNCTUATION, '');
    if (NUMBER_PAIR.test(typed)) {
      return typed;
    }
    // A phrase may start or end in the middle of a word, at a sign inside it.
    return typed.includes(' ')
      ? [`a${typed}a`.replace(IGNORED_SIGNS, '').slice(1, -1).trim()]
      : [typed, typed.replace(AROUND_WORD, '').replace(IGNORED_SIGNS, '')];
  });
  return unique(spellings).filter(Boolean);
}

/** Of a word that looks like an address, its key's `page` and other `parts`. */
function addressOf(word) {
  if (!/\.[^.]|:\/\//.test(word)) {
    return null;
  }
  const typed = word.replace(PUNCTUATION, '');
  // It may be half typed, or an address that only an earlier release would save.
  const key = readLink(typed).link?.key ?? linkKey(typed);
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
      spellings: searchSpellingsOf(term),
      address: addressOf(term),
    }));
}

export const isSpelledIn = (searchText, {spellings}) =>
  spellings.some(spelling => searchText.includes(spelling));

const isAddressOf = (key, {address}) =>
  Boolean(address) &&
  key.startsWith(address.page) &&
  address.parts.every(part => key.includes(part));

/** What the database would answer for one item. */
export function isFoundBy(item, search) {
  const text = searchTextOf(item);
  const key = item.link ? linkKey(item.link.url) : '';
  return termsOf(search).every(
    term => isSpelledIn(text, term) || isAddressOf(key, term),
  );
}
