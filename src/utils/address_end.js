// Where an address ends, and the sentence around it goes on.
import {fold, unescaped} from './text';

const OPENING_BRACKET = /[([{<“«（【「『《〈]/;
const CLOSING_BRACKET = /[)\]}>”»）】」』》〉]/;

// What more often belongs to a sentence than to an address.
const SENTENCE_STARTS = [
  // Last punctuation, a quote, an emoji, or the end of a Chinese clause.
  /[\p{Terminal_Punctuation}\p{So}…～'’*]{0,40}(?:$|["`<“«。，；！？]|\p{Extended_Pictographic}|\p{Regional_Indicator})/u,
  // What goes on from an ASCII word with no space.
  /[：（【「『《—ぁ-ゖ](?<=^[!-~]*\w.)|(?<=[!-~])、/,
];
const SENTENCE = new RegExp(
  `(?=${SENTENCE_STARTS.map(({source}) => source).join('|')})`,
  `g${SENTENCE_STARTS[0].flags}`,
);
// Wherever it stands, no address that is all ASCII goes on with one of these.
const PLAIN_SENTENCE = /^[!-~]+(?=[。，])/;

const LINE_BREAK = /[\r\n]/;
const HAS_PATH = /[^/:][/?#]/;
const NEVER_LAST = /^[,،'"`’“*]*$/;
const INITIALS = /[A-Z]\.[A-Z]\.$/;
// Nothing shows where a word ends in these scripts.
const UNSPACED_END = /[\u0e00-\u0eff\u3040-\u9fff\uac00-\ud7af]$/;

/** `word` up to the first closing bracket that it did not open. */
function withinBrackets(word) {
  let depth = 0;
  const end = word.split('').findIndex(sign => {
    depth += OPENING_BRACKET.test(sign) - CLOSING_BRACKET.test(sign);
    return depth < 0;
  });
  return end < 0 ? word : word.slice(0, end);
}

const spaced = text => fold(text).replace(/[ _-]+/g, ' ');

/** Whether `words` spell out the page's name, as "Bolt Ltd." does "/Bolt_Ltd.". */
function isNamedBy(words, address) {
  const name = spaced(unescaped(address.split('/').at(-1)));
  return (
    HAS_PATH.test(address) &&
    /[\p{L}\p{N}]/u.test(name) &&
    spaced(words)
      .split(name)
      .slice(0, -1)
      .some(before => !/[\w/]$/.test(before))
  );
}

function lengthInSentence(word, words) {
  for (const {index} of word.matchAll(SENTENCE)) {
    const longer = word.slice(0, index + 1);
    if (!INITIALS.test(longer) && !isNamedBy(words, longer)) {
      return index;
    }
  }
  return word.length;
}

/**
 * `{address, isInDoubt}` for the address that `word` starts with. A page's
 * address with a line or a pair of brackets to itself is taken whole.
 */
export function addressIn(word, {before, after}) {
  const hasOwnLine =
    !before.split(LINE_BREAK).at(-1).trim() &&
    !after.split(LINE_BREAK)[0].trim();
  const longest = hasOwnLine ? word : withinBrackets(word);
  const isSetApart =
    HAS_PATH.test(longest) &&
    (hasOwnLine || (longest !== word && /[([<（【「『《]$/.test(before)));
  const address = isSetApart
    ? (PLAIN_SENTENCE.exec(longest)?.[0] ?? longest)
    : longest.slice(0, lengthInSentence(longest, `${before} ${after}`));
  const isInDoubt =
    !NEVER_LAST.test(longest.slice(address.length)) ||
    (!isSetApart && UNSPACED_END.test(address));
  return {address, isInDoubt: isInDoubt && HAS_PATH.test(address)};
}
