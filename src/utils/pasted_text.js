// Tells the addresses in pasted text from the words around them.
import {find} from 'linkifyjs';
import {withoutInvisibles} from './text';

// No address holds these as they are, and Chinese and Japanese put no space
// between an address and the next sentence.
const WORD = /[^\s<>“”«»，。、；！？【】「」『』《》]+/g;
const OPENERS = /^[(（["'‘*]+/;

const WITH_SCHEME = /^(?:https?:|[a-z][a-z\d+-]*:\/\/)/i;
// In lower case, since "Node.js/React" is prose.
const SITE_AND_PAGE =
  /^(?:www\.[^.]+\.|(?:[^\0-,./:-`{-\x7f]+\.)+[a-z]{2,}(?::\d+)?[/?]|(?:\d+\.){3}\d+[:/])/;
const HAS_PAGE = /^[^.:]*[.:].*[/?#]/;
// An address may carry another in its query, or after a slash or a sign.
const NEXT_ADDRESS = /^([^?#]*?[^/=:?#])(?=https?:\/\/)/i;

const TO_ADDRESS = /[(（["'‘“«<【「『《*]{1,4}$/;
const FROM_ADDRESS = /^[)）\]"'’”»>】」』》*.,;!?，。、；！？]+/;
const SEPARATOR = /[\s:：,，|·•–—-]/;

/** Joiners and selectors shape emoji and some scripts, but never ASCII. */
const mend = text =>
  text
    .replace(/[^\ufe0f\u200c\s\u200d]+|\ufeff/g, withoutInvisibles)
    .replace(/(^|[\0-\x7f])(?:\u200c|\u200d|\ufe0f)+/g, '$1')
    .replace(/(https?)[:：][/／]{2}\s*/gi, '$1://')
    .replace(/(^|\s)(?:https?:\/\/)+(?=https?:\/\/)/gi, '$1')
    .trim();

const isPlainly = word => WITH_SCHEME.test(word) || SITE_AND_PAGE.test(word);

/** "example.org" ends in a real top-level domain, and "notes.txt" does not. */
const isKnownSite = word =>
  word.includes('.') && find(word, 'url')[0]?.start === 0;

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

/** Leaves out the punctuation of the sentence, but not a bracket of a pair. */
function withoutPunctuation(word) {
  const prefix = WITH_SCHEME.test(word) ? '' : 'https://';
  const [link] = find(prefix + word, 'url');
  return link?.start === 0 ? link.value.slice(prefix.length) : word;
}

function withoutSeparators(text) {
  const letters = [...text];
  const isKept = letter => !SEPARATOR.test(letter);
  return letters
    .slice(letters.findIndex(isKept), letters.findLastIndex(isKept) + 1)
    .join('');
}

const wordsAround = (text, start, end) =>
  [
    text.slice(0, start).replace(TO_ADDRESS, ''),
    text.slice(end).replace(FROM_ADDRESS, ''),
  ]
    .map(withoutSeparators)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * `{addresses, words}`: what is meant as an address, valid or not, and the rest
 * on one line. Text that is a single word is taken whole.
 */
export function splitPaste(pasted) {
  const text = mend(pasted);
  const words = wordsOf(text);
  if (words.length === 1 && words[0].word === text) {
    return {addresses: [text], words: ''};
  }
  const plain = words.filter(({word}) => isPlainly(word));
  const found =
    plain.length > 0 ? plain : words.filter(({word}) => isKnownSite(word));
  if (found.length !== 1) {
    return {addresses: found.map(({word}) => word), words: text};
  }
  const [{start, word}] = found;
  const address = withoutPunctuation(word);
  return {
    addresses: [address],
    words: wordsAround(text, start, start + address.length),
  };
}
