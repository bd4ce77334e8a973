// React Native's own URL finds the wrong host in some addresses.
import {URL} from 'react-native-url-polyfill';
import {foldHost, linkKey, partsOf, withoutWww} from './link_key';
import {Problem} from './problem';
import {unescaped, withoutInvisibles} from './text';

const MAX_URL_LENGTH = 8000;
// Room for the longest address and words around it.
export const MAX_PASTE_LENGTH = 2 * MAX_URL_LENGTH;
const TOO_LONG = 'A web address can have at most 8,000 characters';

// In "example.org:8080/a", what follows the colon is a port.
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d{1,5}(?:[/?#]|$))/i;
const EMAIL = /^[^/:?#@]+@/;

// The polyfill lets through empty labels and punctuation.
const HOST = /^(?:\[.+\]|(?:[^\s.!"$&'()*+,;=`{}~]+(?:\.|$))+)$/;
const IP_ADDRESS = /^[\d.]+$/;
const DOTTED_NAME = /\.[^\d.][^.]+\.?$/;

const invalid = message => new Problem('invalid', message, {field: 'url'});

/** `{url, domain, key}` of a stored address, which `parseLink` may refuse. */
export function describeLink(url) {
  if (!/^https?:\/\//i.test(url)) {
    throw invalid('Only http and https links can be saved');
  }
  return {url, domain: withoutWww(partsOf(url).host), key: linkKey(url)};
}

/** A stored address's domain and decoded path, as people would say them. */
export function readablePage(url) {
  const {host, path} = partsOf(url);
  return withoutWww(host) + unescaped(path.replace(/\/$/, ''));
}

/** All that can be read of a stored address, which is what a search reads. */
export function readableAddress(url) {
  const {query, fragment} = partsOf(url);
  return [
    readablePage(url),
    query && `?${unescaped(query.replace(/\+/g, ' '))}`,
    fragment && `#${unescaped(fragment)}`,
  ].join('');
}

function parseUrl(text) {
  try {
    const url = new URL(text);
    // Parsed again, since folding can turn a character into a separator.
    return new URL(url.href.replace(url.hostname, foldHost));
  } catch {
    return null;
  }
}

/** A URL parser takes any word for a host, and "1.5" for an IP address. */
function namesSite({hostname}, address) {
  if (!HOST.test(hostname) || /^https?$/.test(hostname)) {
    return false;
  }
  if (IP_ADDRESS.test(hostname)) {
    return address.includes(hostname);
  }
  const isBare = !SCHEME.test(address) && !/^[^/?#]*(?::\d|\])/.test(address);
  return !isBare || DOTTED_NAME.test(hostname);
}

/** Joiners and selectors shape emoji and some scripts, but never ASCII. */
const repaired = text =>
  text
    .replace(/[^\ufe0f\u200c\s\u200d]+|\ufeff/g, withoutInvisibles)
    .replace(/(^|[\0-\x7f])(?:\u200c|\u200d|\ufe0f)+/g, '$1')
    .trim()
    .replace(/^(?:(https?)[:：][/／]{2})+/i, '$1://');

function readAddress(text) {
  const address = repaired(text);
  if (!address) {
    throw invalid('Enter a web address');
  }
  if (/\s/.test(address)) {
    throw invalid(
      'There is no web address in this text. One looks like example.org/page',
    );
  }
  const scheme = SCHEME.exec(address)?.[1];
  if (scheme && !/^https?$/i.test(scheme)) {
    throw invalid(`Only http and https links can be saved, not “${scheme}:”`);
  }
  if (EMAIL.test(address)) {
    throw invalid('This looks like an email address, not a web address');
  }
  const url = parseUrl(scheme ? address : `https://${address}`);
  if (!url || !namesSite(url, address)) {
    throw invalid(
      'This is not a web address. It should look like example.org/page',
    );
  }
  return url.href;
}

/** The address that all of `text` is, however long, or null. */
export function urlOf(text) {
  try {
    return readAddress(text);
  } catch {
    return null;
  }
}

/** `{url, domain, key}` of a typed address, or throws a Problem that says why not. */
export function parseLink(text) {
  if (text.length > MAX_PASTE_LENGTH) {
    throw invalid(`This text is too long. ${TOO_LONG}`);
  }
  const url = readAddress(text);
  if (url.length > MAX_URL_LENGTH) {
    throw invalid(TOO_LONG);
  }
  return describeLink(url);
}

/** `parseLink` for text that is still being typed: `{link}` or `{refusal}`. */
export function readLink(text) {
  try {
    return {link: parseLink(text)};
  } catch ({message}) {
    return {refusal: message};
  }
}
