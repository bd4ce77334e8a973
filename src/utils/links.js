// React Native's own URL finds the wrong host in some addresses.
import {URL} from 'react-native-url-polyfill';
import {Problem} from './problem';

// In "example.org:8080/a", what follows the colon is a port.
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d{1,5}(?:[/?#]|$))/i;

// The polyfill lets through empty labels, punctuation and non-ASCII spaces.
const HOST = /^(?:\[.+\]|(?:[^\s.!"$&'()*+,;=`{}~]+(?:\.|$))+)$/;

// It would also take "123" for an IP address, and "https//…" for a host.
const NOT_A_HOST = /^(?:\d+|https?)(?:\/|$)/i;

const EMAIL = /^[^/:?#]+@/;

const refusal = message => new Problem('invalid', message, {field: 'url'});

function withScheme(text) {
  const scheme = SCHEME.exec(text)?.[1];
  if (scheme && !/^https?$/i.test(scheme)) {
    throw refusal(`Only http and https links can be saved, not “${scheme}:”`);
  }
  return scheme ? text : `https://${text}`;
}

function parseUrl(text) {
  try {
    const url = new URL(text);
    return HOST.test(url.hostname) ? url : null;
  } catch {
    return null;
  }
}

/**
 * Reads an address as people type it, or throws a Problem that says why not.
 * Links with the same `key` are duplicates.
 */
export function parseLink(typed) {
  const text = typed.trim();
  if (!text) {
    throw refusal('Enter a web address');
  }
  // A URL parser drops line breaks, which would join two addresses into one.
  if (/[\r\n]/.test(text)) {
    throw refusal('Enter one web address, on one line');
  }
  if (EMAIL.test(text)) {
    throw refusal('This looks like an email address, not a web address');
  }
  const url = parseUrl(withScheme(text));
  if (!url || NOT_A_HOST.test(text)) {
    throw refusal(
      /\s/.test(text)
        ? 'A web address cannot have spaces in its site name'
        : 'This is not a web address. It should look like example.org/page',
    );
  }

  // The polyfill lower-cases only ASCII.
  url.hostname = url.hostname.toLowerCase().normalize('NFC');
  return {
    url: url.href,
    domain: url.hostname.replace(/^www\.(?=.)/, ''),
    key: url.href.replace(/^([^?#]*?)\/?(?=[?#]|$)/, '$1'),
  };
}
