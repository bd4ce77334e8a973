// What a row shows of a text, as pieces of which every second one matched.
import {readableAddress} from './links';
import {matchedRanges} from './search_ranges';

// More than a row can show, so that a long note is never laid out whole.
const EXCERPT_LENGTH = 120;
// Together, what two lines show on a small phone: before a match, and from it on.
const LEAD_LENGTH = 14;
const SIGHT_LENGTH = 28;
// An address has one line, most of which its domain takes.
const PATH_LEAD_LENGTH = 6;

/** Cuts `text` at the edges of the ranges, which are sorted and apart. */
function cut(text, ranges, start = 0, end = text.length) {
  const edges = ranges
    .filter(([from]) => from >= start && from < end)
    .flatMap(([from, to]) => [from, Math.min(to, end)]);
  return [start, ...edges].map((at, index) =>
    text.slice(at, edges[index] ?? end),
  );
}

/** The start of the match that has the most of the search in sight after it. */
function bestMatch(text, ranges) {
  let best = {at: 0, length: 0};
  ranges.forEach(([at], first) => {
    const words = new Set();
    for (
      let i = first;
      i === first || ranges[i]?.[1] <= at + SIGHT_LENGTH;
      i++
    ) {
      words.add(text.slice(...ranges[i]).toLowerCase());
    }
    const {length} = [...words].join('');
    best = length > best.length ? {at, length} : best;
  });
  return best.at;
}

/** A word's start shortly before `at`, or else `at` itself. */
function leadInto(text, at) {
  if (at <= LEAD_LENGTH) {
    return 0;
  }
  const space = text.slice(at - LEAD_LENGTH, at).indexOf(' ');
  return space < 0 ? at : at - LEAD_LENGTH + space + 1;
}

export const splitAtMatches = (text, search) =>
  cut(text, matchedRanges(text, search));

/** The passage of a note that best matches `search`, or its start, on one line. */
export function excerptOf(note, search) {
  const text = note.replace(/\s+/g, ' ').trim();
  const ranges = matchedRanges(text, search);
  const start = leadInto(text, bestMatch(text, ranges));
  const splitsPair = /[\uDC00-\uDFFF]/.test(text[start + EXCERPT_LENGTH]);
  const end = start + EXCERPT_LENGTH + Number(splitsPair);
  const pieces = cut(text, ranges, start, end);
  if (start > 0) {
    pieces[0] = `…${pieces[0]}`;
  }
  if (end < text.length) {
    pieces[pieces.length - 1] += '…';
  }
  return pieces;
}

/** A link's domain, and its path too if `search` matches there. */
export function addressExcerptOf({url, domain}, search) {
  const text = search ? readableAddress(url) : domain;
  const ranges = matchedRanges(text, search);
  const inPath = ranges.find(([, end]) => end > domain.length);
  if (inPath?.[0] <= domain.length + PATH_LEAD_LENGTH) {
    return cut(text, ranges, 0, domain.length + EXCERPT_LENGTH);
  }
  const site = cut(text, ranges, 0, domain.length);
  if (!inPath) {
    return site;
  }
  const [, ...path] = cut(text, ranges, inPath[0], inPath[0] + EXCERPT_LENGTH);
  return [...site.slice(0, -1), `${site.at(-1)}/…`, ...path];
}
