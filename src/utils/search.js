// What a search means. The database asks the same of its stored searchText.
import {linkKey, parseLink} from './links';
import {fold, foldApart, SPECIAL_CHARACTER, spellingsOf} from './text';

// Past these a search is as good as exact, and SQLite has limits of its own.
const MAX_TERMS = 64;
const MAX_TERM_LENGTH = 5000;

// A quote at the start of a word opens a phrase, which need not be closed yet.
const TERM = /["“”„«»＂「]([^"“”„«»＂「」]+)["“”„«»＂」]?|\S+/g;

/** A line for each field. A term has no line break, so it cannot span two. */
export const searchTextOf = ({title, note, link}) =>
  [title, link?.domain ?? '', note].flatMap(spellingsOf).join('\n');

const shortened = text =>
  text.slice(0, MAX_TERM_LENGTH).replace(/[\ud800-\udbff]$/, '');

/** The key of the link that a word would be saved as, if it looks like one. */
function addressKeyOf(word) {
  if (!/\.[^.]|:\/\//.test(word)) {
    return null;
  }
  try {
    return parseLink(word).key;
  } catch {
    // Half typed, or an address that only an earlier release would save.
    return linkKey(word);
  }
}

/**
 * The words and quoted phrases of a search, which an item must all match. It
 * matches one if its text holds any of the `spellings`, or if it is a link
 * whose key starts with `addressKey`.
 */
export function termsOf(search) {
  const words = Array.from(search.matchAll(TERM), ([word, phrase = word]) =>
    shortened(phrase),
  );
  return [...new Set(words)]
    .filter(word => fold(word).trim())
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_TERMS)
    .map(word => ({
      spellings: spellingsOf(word)
        .map(spelling => shortened(spelling).trim())
        .filter(Boolean),
      addressKey: addressKeyOf(word),
    }));
}

/** What the database would answer for one item. */
export function isFoundBy(item, search) {
  const text = searchTextOf(item);
  const key = item.link && linkKey(item.link.url);
  return termsOf(search).every(
    ({spellings, addressKey}) =>
      spellings.some(spelling => text.includes(spelling)) ||
      Boolean(addressKey && key?.startsWith(addressKey)),
  );
}

// A letter with the marks that join it, or whatever else may fold to another
// length. Between two of these, folding moves no offset.
const JOINED = /[^][\p{M}\uff9e\uff9f\u1160-\u11ff]+/u;
const UNEVEN = new RegExp(
  `(${JOINED.source}|${SPECIAL_CHARACTER.source}| {2,})`,
  JOINED.flags,
);

/** `text` folded, and the pieces that lead from there back to its own offsets. */
function foldInPieces(text) {
  const pieces = [];
  let folded = '';
  let end = 0;
  let endsInSpace = false;
  text.split(UNEVEN).forEach((piece, index) => {
    const isEven = index % 2 === 0;
    const whole = isEven || piece.length === 1 ? foldApart(piece) : fold(piece);
    const added = endsInSpace && whole[0] === ' ' ? whole.slice(1) : whole;
    end += piece.length;
    if (added) {
      const start = end - (isEven ? added : piece).length;
      pieces.push({at: folded.length, start, end, isEven});
      folded += added;
      endsInSpace = added.endsWith(' ');
    }
  });
  return {folded, pieces};
}

function occurrencesOf(spelling, text) {
  const ranges = [];
  let at = -1;
  while ((at = text.indexOf(spelling, at + 1)) >= 0) {
    ranges.push([at, at + spelling.length]);
  }
  return ranges;
}

/** Joins the ranges that touch. They must be in order of their starts. */
function merged(ranges) {
  const result = [];
  for (const [start, end] of ranges) {
    const last = result[result.length - 1];
    if (last && start <= last[1]) {
      last[1] = Math.max(last[1], end);
    } else {
      result.push([start, end]);
    }
  }
  return result;
}

/** Where a search's terms are in `text`: [start, end] offsets, in order. */
export function matchedRanges(text, search) {
  // Of a pasted address, a row shows only the site.
  const spellings = termsOf(search)
    .flatMap(term => [...term.spellings, term.addressKey?.split(/[:/?#]/)[0]])
    .filter(Boolean);
  if (spellings.length === 0) {
    return [];
  }
  const {folded, pieces} = foldInPieces(text);
  let index = 0;
  // The offsets asked for only rise, so the pieces are walked once.
  function sourceOf(offset) {
    while (pieces[index + 1]?.at <= offset) {
      index++;
    }
    const {at, start, end, isEven} = pieces[index];
    return isEven
      ? [start + offset - at, start + offset - at + 1]
      : [start, end];
  }
  const found = spellings
    .flatMap(spelling => occurrencesOf(spelling, folded))
    .sort(([a], [b]) => a - b);
  return merged(
    merged(found).map(([start, end]) => [
      sourceOf(start)[0],
      sourceOf(end - 1)[1],
    ]),
  );
}
