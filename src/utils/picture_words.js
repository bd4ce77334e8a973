// What the screens make of the words that were read in an item's image.
import {excerptOf, rangesOfTerms} from './excerpt';
import {isMoment} from './format';
import {isSpelledIn, searchTextOf, termsOf} from './search';

// From a letter's centre to its box's side, against its line's mean spacing.
const SIDE_SHARE = 0.75;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** It stands in for a title that is only a date. */
export const headlineOf = ({title, headline}) =>
  (isMoment(title) && headline) || null;

/**
 * The [start, end] in `item.words` of the best match for what its title and note
 * lack of `search`, if they lack anything. "Pets" is better than "carpets".
 */
function matchInPicture({words, title, note}, search) {
  if (!words || !search) {
    return null;
  }
  const typed = searchTextOf({title, note});
  const terms = termsOf(search).filter(term => !isSpelledIn(typed, term));
  const worthOf = ([start, end]) =>
    (end - start) * (WORD_CHARACTER.test(words[start - 1] ?? '') ? 1 : 2);
  return rangesOfTerms(words, terms).reduce(
    (best, range) => (best && worthOf(best) >= worthOf(range) ? best : range),
    null,
  );
}

/** The line of a picture that `search` matched, as an excerpt, or null. */
export function matchedLineOf(item, search) {
  const match = matchInPicture(item, search);
  if (!match) {
    return null;
  }
  const start = item.words.lastIndexOf('\n', match[0]) + 1;
  const end = `${item.words}\n`.indexOf('\n', match[1]);
  return excerptOf(item.words.slice(start, end), search);
}

/** A rect for each line of the picture that the same match lies on. */
export function matchedBoxesOf(item, search) {
  const match = matchInPicture(item, search);
  // See api/words/arrange.js.
  const places = match ? JSON.parse(item.places) : [];
  return places.flatMap(({start, y, h, centres}) => {
    const inside = centres.slice(...match.map(at => Math.max(0, at - start)));
    if (inside.length === 0) {
      return [];
    }
    const spacing = (centres.at(-1) - centres[0]) / (centres.length - 1);
    const side = SIDE_SHARE * (spacing || h);
    const x = inside[0] - side;
    return {x, y, w: inside.at(-1) + side - x, h};
  });
}
