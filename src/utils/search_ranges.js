// Where a search matched, as offsets into the text as it was written.
import {IGNORED_SIGNS, termsOf} from './search';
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

/** Where `spellings` are in folded text, also across the signs that are ignored. */
function rangesIn(folded, spellings) {
  const gaps = [];
  const plain = folded.replace(IGNORED_SIGNS, ({length}, at) => {
    gaps.push({at, length});
    return '';
  });
  const inPlain = merged(spellings.flatMap(each => occurrencesOf(each, plain)));
  let index = 0;
  let skipped = 0;
  // The offsets asked for only rise, so the gaps are walked once.
  function foldedOffsetOf(offset) {
    while (gaps[index]?.at <= offset + skipped) {
      skipped += gaps[index++].length;
    }
    return offset + skipped;
  }
  return merged([
    ...inPlain.map(([start, end]) => [
      foldedOffsetOf(start),
      foldedOffsetOf(end - 1) + 1,
    ]),
    ...spellings.flatMap(each => occurrencesOf(each, folded)),
  ]);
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
  return merged(
    rangesIn(folded, spellings).map(([start, end]) => [
      sourceOf(start)[0],
      sourceOf(end - 1)[1],
    ]),
  );
}
