// What makes two addresses the same page. Keys are stored, so a change here, or
// a new version of tidy-url's list, needs a migration.
import punycode from 'punycode/';
import {TidyURL} from 'tidy-url';
import {withoutInvisibles} from './text';

const MAX_HOST_LENGTH = 253;

// The parts of an address as it is stored, which a URL parser has spelled.
const PARTS =
  /^(?:https?:\/\/)?([^/?#]*@)?(\[[^\]]*\]|[^:/?#]*)(:\d*)?([^?#]*)\??([^#]*)#?([^]*)/i;

// As in "m.example.org" and "en.m.example.org", but not "m.me".
const MOBILE_LABEL = /(^|\.)(?:m|mobile)\.(?=[^.]+\.)/;

// Other ways in which a site writes a page's host and path.
const ALIASES = [
  [
    /^(?:youtu\.be|youtube\.com\/(?:shorts|live))\/([\w-]+)$/,
    'youtube.com/watch?v=$1',
  ],
  [/^x\.com(?=\/|$)/, 'twitter.com'],
  [/^instagr\.am(?=\/|$)/, 'instagram.com'],
  [/^(?:old|new)\.(?=reddit\.com)/, ''],
  [/^redd\.it\/(?=\w+$)/, 'reddit.com/comments/'],
  [/^reddit\.com\/(?:r\/\w+\/)?(comments\/\w+)(?:\/[^/]+)?$/, 'reddit.com/$1'],
  [/^(amazon\.[a-z.]+)(?:\/[^/]+)?\/(?:dp|gp\/product)\/(\w+).*/, '$1/dp/$2'],
];

// What tidy-url's list lacks. On other sites these names may tell pages apart.
const TRACKING =
  /^(?:utm_.*|(?:fb|g|d|tt|tw|y)clid|msclkid|[gw]braid|gad_source|srsltid|igsh(?:id)?|_ga|_gl)$/;
const TRACKING_BY_SITE = [
  {match: /\.youtube\.com$/, rules: ['si', 'is', 'pp', 'ab_channel']},
  {match: /\.spotify\.com$/, rules: ['si']},
  {match: /\.twitter\.com$/, rules: ['t']},
  {match: /\.tiktok\.com$/, rules: ['_t']},
  {match: /\.facebook\.com$/, rules: ['mibextid', 'rdid', 'share_url']},
  {match: /\.threads\.(?:com|net)$/, rules: ['xmt']},
  {match: /\.linkedin\.com$/, rules: ['rcm']},
];
// That list drops it, but it names the song on an album's page.
const SONG = {site: 'music.apple.com', name: 'i'};

export function partsOf(url) {
  const [, user = '', host, port = '', path, query, fragment] = PARTS.exec(url);
  return {user, host, port, path, query, fragment};
}

export const withoutWww = host => host.replace(/^www\.(?=.)/, '');

// The URL polyfill folds only ASCII.
export const foldHost = host =>
  withoutInvisibles(host).normalize('NFKC').toLowerCase();

function siteOf(host) {
  const name = withoutWww(foldHost(host)).replace(/\.$/, '');
  // Punycode takes quadratic time.
  return name.length > MAX_HOST_LENGTH
    ? name
    : punycode.toASCII(name).replace(MOBILE_LABEL, '$1');
}

/** The names of the parameters that trackers and share buttons add on a site. */
function trackingOn(site) {
  const hosts = [site, `www.${site}`].map(host => host.slice(-MAX_HOST_LENGTH));
  return [...TidyURL.rules, ...TRACKING_BY_SITE]
    .filter(({match}) => hosts.some(host => host.search(match) >= 0))
    .flatMap(({rules = []}) => rules.map(name => name.toLowerCase()))
    .filter(name => site !== SONG.site || name !== SONG.name);
}

/** The parameters that say which page it is, in one order. */
function pageParameters(pairs, site) {
  const tracking = pairs.length > 0 ? trackingOn(site) : [];
  return pairs
    .filter(pair => {
      const name = pair.split('=')[0].toLowerCase();
      return !TRACKING.test(name) && !tracking.includes(name);
    })
    .sort()
    .join('&');
}

/** Stored addresses with the same key are duplicates. It takes any text. */
export function linkKey(url) {
  const {user, host, port, path, query, fragment} = partsOf(url);
  const [page, ...named] = ALIASES.reduce(
    (written, [alias, usual]) => written.replace(alias, usual),
    siteOf(host) + port.replace(/^:(?:80|443)$/, '') + path.replace(/\/$/, ''),
  ).split('?');
  const parameters = pageParameters(
    [...named, ...query.split('&')].filter(Boolean),
    partsOf(page).host,
  );
  // What follows ":~:" only tells a browser which words to highlight.
  const [anchor] = fragment.split(':~:');
  return [
    user,
    page,
    parameters && `?${parameters}`,
    anchor && `#${anchor}`,
  ].join('');
}
