// Where a search matched, as offsets into the text as it was written.
import {READINGS, termsOf} from './search';
import {fold, foldApart, SPECIAL_CHARACTER} from './text';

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
export function matchedRanges(text, search) {
  // Of a pasted address, a row shows only the site.
  const spellings = termsOf(search)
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
