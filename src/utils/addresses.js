// Where the web addresses are in a text, and where its sentences go on.
import {test as isLink} from 'linkifyjs';
import {urlOf} from './links';
import {fold, unescaped} from './text';

// An address may carry another after a slash, or in its query.
const NEXT_ADDRESS = /https?:\/\/(?<=^[^?#]*[^/=?#]https?:\/\/)/i;

const SCHEME = /(?:https?[:：][/／]{2})+(?: (?=[^\s.]+\.\S))?(?=\S)/;
// A word with dots that is no part of an email address, and the start of a page.
const SITE =
  /(?<![\wÀ-ԯ.@/-])(?![\w.+-]*@)([\wÀ-ԯ-]+(?:\.[\wÀ-ԯ-]+)+(?::\d+)?)(\/|#\w|\?\w+=)?/;
const START = new RegExp(`${SCHEME.source}|${SITE.source}`, 'gi');

// Chinese and Japanese go on from an address with no space.
const SENTENCE_GOES_ON =
  /[\s"`<>“”«»。，；！？♪\p{Extended_Pictographic}\p{Regional_Indicator}]|[：（【「『《—、ぁ-ゖ](?<=\w.)|$/u;
const LAST_SIGNS = /[\p{Terminal_Punctuation}…～'’*]{1,40}$/u;
const OPENING_BRACKET = /[([{（【「『《〈]/;
const CLOSING_BRACKET = /[)\]}）】」』》〉]/;
const PLAIN_SENTENCE = /^[!-~]+[。，]/;
// How far from an address its page's title is looked for.
const TITLE_REACH = 200;

/** `word` up to the first closing bracket that it did not open. */
function withinBrackets(word) {
  let depth = 0;
  const end = word.split('').findIndex(sign => {
    depth += OPENING_BRACKET.test(sign) - CLOSING_BRACKET.test(sign);
    return depth < 0;
  });
  return end < 0 ? word : word.slice(0, end);
}

const spaced = text => ` ${fold(text).replace(/[\s_\-"'([「『《【]+/g, ' ')}`;

/** Whether `words` spell out the page's name, as "Bolt Ltd." does "/Bolt_Ltd.". */
function isNamedBy(words, address) {
  const [, name] = /[^/]\/([^/]{2,})$/.exec(address) ?? [];
  return Boolean(name) && spaced(words).includes(spaced(unescaped(name)));
}

/** Where the address ends that starts at `start`, and has its host at `host`. */
function endOf(text, start, host) {
  const rest = text.slice(host);
  const [run] = rest
    .slice(0, rest.search(SENTENCE_GOES_ON))
    .split(NEXT_ADDRESS);
  const end = host + withinBrackets(run).replace(LAST_SIGNS, '').length;
  const around = [
    text.slice(Math.max(0, start - TITLE_REACH), start),
    text.slice(end + 1, end + TITLE_REACH),
  ].join(' ');
  const keepsSign =
    LAST_SIGNS.test(text[end] ?? '') &&
    isNamedBy(around, text.slice(start, end + 1));
  return keepsSign ? end + 1 : end;
}

/** "example.org" ends in a real top-level domain, and "notes.txt" does not. */
const isSite = (name, hasPage) =>
  /^www\./i.test(name) ||
  // In lower case, since "Node.js/React" and "the end.It" are prose.
  (hasPage && name === name.toLowerCase()) ||
  (!/\.\p{Lu}[^.]*$/u.test(name) && isLink(name, 'url'));

function addressesAmongWords(text) {
  const found = [];
  for (const {0: lead, 1: site, 2: page, index: start} of text.matchAll(
    START,
  )) {
    if (start >= (found.at(-1)?.end ?? 0) && (!site || isSite(site, page))) {
      const end =
        site && !page
          ? start + site.length
          : endOf(text, start, start + lead.length - (page?.length ?? 0));
      const url = urlOf(text.slice(start, end).replace(' ', ''));
      const certainty = site ? Number(Boolean(page)) : 2;
      found.push(...(url ? [{start, end, url, certainty}] : []));
    }
  }
  return found;
}

/**
 * The addresses in `text`, in order. Each has its `start` and `end` there, the
 * `url` that opens it, and a `certainty`: 2 with a scheme, 1 with a page, and 0
 * for a site that is only named.
 */
export function findAddresses(text) {
  const found = addressesAmongWords(text);
  const word = text.trim();
  // With no sentence around it, an address keeps every sign.
  const isAlone =
    found[0]?.start === text.indexOf(word) &&
    !found.slice(1).some(({certainty}) => certainty === 2) &&
    !PLAIN_SENTENCE.test(word);
  const url = isAlone && urlOf(word);
  return url ? [{...found[0], end: found[0].start + word.length, url}] : found;
}
