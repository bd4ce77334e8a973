// Where a search matched in a text as it was written, and what a row shows of
// it: pieces, of which every second one matched.
import {readableAddress} from './links';
import {READINGS, termsOf} from './search';
import {fold, foldApart, SPECIAL_CHARACTER} from './text';

// More than a row can show, so that a long note is never laid out whole.
const EXCERPT_LENGTH = 120;
// Together, what two lines show on a small phone: before a match, and from it on.
const LEAD_LENGTH = 14;
const SIGHT_LENGTH = 28;
// An address has one line, most of which its domain takes.
const PATH_LEAD_LENGTH = 6;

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

/** Where `spellings` are in `reading`, as offsets into the text that was read. */
function rangesIn(folded, reading, spellings) {
  const ranges = spellings.flatMap(each => occurrencesOf(each, reading));
  const offsets = [];
  // A reading only leaves signs out, or has a space for a dash.
  for (let at = 0; ranges.length > 0 && at < folded.length; at++) {
    const next = reading[offsets.length];
    if (next === folded[at] || (next === ' ' && folded[at] === '-')) {
      offsets.push(at);
    }
  }
  return ranges.map(([start, end]) => [offsets[start], offsets[end - 1] + 1]);
}

/** Joins the ranges that touch, and puts them in order. */
function merged(ranges) {
  const result = [];
  for (const [start, end] of ranges.sort(([a], [b]) => a - b)) {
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
export function rangesOfTerms(text, terms) {
  // Of a pasted address, a row shows only the site.
  const spellings = terms
    .flatMap(term => [...term.spellings, term.address?.page.split(/[:/?#]/)[0]])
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
  const readings = new Set([folded, ...READINGS.map(read => read(folded))]);
  const ranges = [...readings].flatMap(each =>
    rangesIn(folded, each, spellings),
  );
  return merged(
    merged(ranges).map(([start, end]) => [
      sourceOf(start)[0],
      sourceOf(end - 1)[1],
    ]),
  );
}

export const matchedRanges = (text, search) =>
  rangesOfTerms(text, termsOf(search));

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
