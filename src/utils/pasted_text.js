// Tells the addresses in pasted text from the words around them.
import {find} from 'linkifyjs';
import {addressIn} from './address_end';
import {withoutInvisibles} from './text';

// An address can start after any of these: Chinese and Japanese put no space there.
const WORD = /[^\s<>“”«»，。、；！？【】「」『』《》]+/g;
const OPENERS = /^[(（["'`‘„*]+/;

const WITH_WEB_SCHEME = /^https?:\/*[^/]/i;
const WITH_SCHEME = /^[a-z][a-z\d+-]*:\/\/./i;
// In lower case, since "Node.js/React" is prose.
const SITE_AND_PAGE =
  /^(?:www\.[^.]+\.|(?:[^\0-,./:-`{-\x7f]+\.)+[a-z]{2,}(?::\d+)?[/?]|(?:\d+\.){3}\d+[:/])/;
const HAS_PAGE = /^[^.:]*[.:].*[/?#]/;
// An address may carry another in its query, or after a slash or a sign.
const NEXT_ADDRESS = /^([^?#]*?[^/=:?#])(?=https?:\/\/)/i;

const TO_ADDRESS = /[(（["'`‘„“«<【「『《*]{1,4}$/;
const FROM_ADDRESS = /^[\p{Pe}"'’“”»\p{Terminal_Punctuation}`>*]+/u;
const SEPARATOR = /[\s:：,，|·•–—-]/;
const NEGATIVE = /^[–-]\d/;

const MARKDOWN_LABEL = /\[([^[\]]*)\](?=\(https?:)/gi;

/** Joiners and selectors shape emoji and some scripts, but never ASCII. */
const mend = text =>
  text
    .replace(/[^\ufe0f\u200c\s\u200d]+|\ufeff/g, withoutInvisibles)
    .replace(/(^|[\0-\x7f])(?:\u200c|\u200d|\ufe0f)+/g, '$1')
    .replace(/(https?)[:：][/／]{2}(?:\s+(?=[^\s.]+\.\S))?/gi, '$1://')
    .replace(MARKDOWN_LABEL, '$1 ')
    .replace(/(^|\s)(?:https?:\/\/)+(?=https?:\/\/)/gi, '$1')
    .trim();

/** "example.org" ends in a real top-level domain, and "notes.txt" does not. */
const isKnownSite = word =>
  word.includes('.') && find(word, 'url')[0]?.start === 0;

// The surest first. A site that is only named gives way to a whole address.
const KINDS_OF_ADDRESS = [
  word => WITH_WEB_SCHEME.test(word),
  word => WITH_SCHEME.test(word) || SITE_AND_PAGE.test(word),
  isKnownSite,
];

/** The words of `text` as `{start, word}`, cut where an address begins. */
function wordsOf(text) {
  const cut = (word, start) => {
    const [head] = NEXT_ADDRESS.exec(word) ?? [word];
    const rest = word.slice(head.length);
    const bare = head.replace(OPENERS, '');
    return [
      {start: start + head.length - bare.length, word: bare},
      ...(rest ? cut(rest, start + head.length) : []),
    ];
  };
  return [...text.matchAll(WORD)].flatMap(({0: word, index}) => {
    const scheme = word.search(/https?:\/\//i);
    const isGlued = scheme > 0 && !HAS_PAGE.test(word.slice(0, scheme));
    return isGlued ? cut(word.slice(scheme), index + scheme) : cut(word, index);
  });
}

function withoutSeparators(text) {
  const letters = [...text];
  const isKept = (letter, at) =>
    !SEPARATOR.test(letter) || NEGATIVE.test(letter + letters[at + 1]);
  return letters
    .slice(letters.findIndex(isKept), letters.findLastIndex(isKept) + 1)
    .join('');
}

/** The text between `addresses`, without the signs that only led to or from them. */
function wordsAround(text, addresses) {
  const ends = [
    0,
    ...addresses.map(({start, address}) => start + address.length),
  ];
  return ends
    .map((end, index) => {
      const next = addresses[index];
      const between = text.slice(end, next?.start);
      const rest = index > 0 ? between.replace(FROM_ADDRESS, '') : between;
      return withoutSeparators(next ? rest.replace(TO_ADDRESS, '') : rest);
    })
    .filter(Boolean)
    .join(' ');
}

/**
 * `{addresses, words, isInDoubt}`: what is meant as an address, valid or not,
 * the rest, and whether an address may end elsewhere.
 */
export function splitPaste(pasted) {
  const text = mend(pasted);
  const words = wordsOf(text);
  const isAddress = KINDS_OF_ADDRESS.find(is =>
    words.some(({word}) => is(word)),
  );
  // Text that is a single word can only be meant as an address.
  const starts = words
    .filter(({word}) => isAddress?.(word) ?? word === text)
    .map(({start}) => start);
  const found = starts.map((start, index) => {
    const [word] = /^\S*/.exec(text.slice(start, starts[index + 1]));
    const around = {
      before: text.slice(0, start),
      after: text.slice(start + word.length),
    };
    return {start, ...addressIn(word, around)};
  });
  return {
    addresses: found.map(({address}) => address),
    words: wordsAround(text, found),
    isInDoubt: found.some(({isInDoubt}) => isInDoubt),
  };
}
