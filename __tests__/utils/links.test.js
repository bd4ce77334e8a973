import fc from 'fast-check';
import {linkKey} from '../../src/utils/link_key';
import {describeLink, parseLink} from '../../src/utils/links';

const keyOf = typed => parseLink(typed).key;

test.each([
  ['example.org', 'https://example.org/', 'example.org'],
  [' HTTP://WWW.Example.com/A ', 'http://www.example.com/A', 'example.com'],
  ['localhost:3000', 'https://localhost:3000/', 'localhost'],
  ['http://nas/films', 'http://nas/films', 'nas'],
  ['192.0.2.1/admin', 'https://192.0.2.1/admin', '192.0.2.1'],
  ['//example.org/a', 'https://example.org/a', 'example.org'],
  ['example.org/@bob/a', 'https://example.org/@bob/a', 'example.org'],
  ['http://[2001:db8::1]/', 'http://[2001:db8::1]/', '[2001:db8::1]'],
  ['ПРИМЕР.example/', 'https://пример.example/', 'пример.example'],
  ['ｓｈｏｐ．ｔｅｓｔ', 'https://shop.test/', 'shop.test'],
  ['https：／／l.test/a', 'https://l.test/a', 'l.test'],
  ['https://https://l.test', 'https://l.test/', 'l.test'],
  ['https://http://l.test', 'http://l.test/', 'l.test'],
  [
    '\ufeff\u200dhttps://l.te\u00adst/a\u200c\u2069',
    'https://l.test/a',
    'l.test',
  ],
  ['l.test/می\u200cر', 'https://l.test/%D9%85%DB%8C%E2%80%8C%D8%B1', 'l.test'],
  ['l.test/wiki/Yahoo!', 'https://l.test/wiki/Yahoo!', 'l.test'],
  ['L.test?to=http://m.test', 'https://l.test/?to=http://m.test', 'l.test'],
  ['l.test/2020/http://m.test', 'https://l.test/2020/http://m.test', 'l.test'],
])('%j is stored as %s', (typed, url, domain) => {
  expect(parseLink(typed)).toMatchObject({url, domain});
});

test.each([
  [' \u200b', 'Enter a web address'],
  ['two words', 'no web address in this text'],
  ['about 1.5 or 2.5', 'no web address in this text'],
  ['file:///notes.txt', '“file:”'],
  ['ftp://example.org/a', '“ftp:”'],
  ['tel:5550100', '“tel:”'],
  ['name@example.org', 'email address'],
  ...[
    ...['hello', 'hello.', 'and/or', 'e.g.', '123', '1.5', '1.2.3', '12:30'],
    ...[
      'http://',
      'https://1.5',
      'https//example.org',
      'https://https//l.test',
    ],
    ...['example..org', 'example,org', 'example.org:99999'],
  ].map(typed => [typed, 'not a web address']),
])('%j is refused with its cause', (typed, words) => {
  expect(() => parseLink(typed)).toThrow(words);
});

test('an address has at most 8,000 characters', () => {
  const longest = 'https://l.test/'.padEnd(8000, 'a');
  expect(parseLink(longest).url).toBe(longest);
  expect(() => parseLink(`${longest}a`)).toThrow('at most 8,000');
  expect(() => parseLink('word '.repeat(200000))).toThrow('text is too long');
});

test.each([
  ['HTTPS://EXAMPLE.org/page?q=1', true],
  ['http://example.org/page?q=1', true],
  ['www.example.org/page?q=1', true],
  ['example.org:443/page?q=1', true],
  ['http://example.org:80/page?q=1', true],
  ['example.org/page/?q=1', true],
  ['example.org/page?utm_source=a&q=1&fbclid=b&UTM_MEDIUM=c', true],
  ['example.org/page?q=1#:~:text=soup', true],
  ['example.org/Page?q=1', false],
  ['m.example.org/page?q=1', true],
  ['mail.example.org/page?q=1', false],
  ['example.org:8080/page?q=1', false],
  ['example.org/page?q=2', false],
  ['example.org/page?q=1/', false],
  ['example.org/page?q=1&si=2', false],
  ['example.org/page?q=1&gclid_help=2', false],
  ['example.org/page?q=1#top', false],
])('%s duplicates example.org/page?q=1: %s', (typed, isDuplicate) => {
  expect(keyOf(typed) === keyOf('example.org/page?q=1')).toBe(isDuplicate);
});

test.each([
  ['youtu.be/a?is=1', 'm.youtube.com/watch?feature=share&v=a', true],
  ['youtube.com/shorts/a?si=1', 'youtu.be/a', true],
  ['youtu.be/a', 'youtu.be/b', false],
  ['x.com/a/status/1?s=20&t=b', 'mobile.twitter.com/a/status/1', true],
  ['old.reddit.com/r/a/comments/b/c/?share_id=1', 'redd.it/b', true],
  ['reddit.com/r/a/comments/b/c/reply', 'redd.it/b', false],
  ['m.imdb.com/title/tt1/?ref_=share', 'imdb.com/title/tt1', true],
  ['amazon.de/Tea/dp/B1/ref=sr_1?ref_=a', 'amazon.de/dp/B1', true],
  ['tiktok.com/@a/video/1?_r=1&_t=b', 'tiktok.com/@a/video/1', true],
  ['de.m.wikipedia.org/wiki/A', 'de.wikipedia.org/wiki/A', true],
  ['music.apple.com/album/1?i=2', 'music.apple.com/album/1?i=3', false],
  ['example.org/?is=1', 'example.org/?is=2', false],
])('%s duplicates %s: %s', (one, other, isDuplicate) => {
  // Twice, since some of the list's patterns remember where they last matched.
  expect(keyOf(one)).toBe(keyOf(one));
  expect(keyOf(one) === keyOf(other)).toBe(isDuplicate);
});

// Keys are stored, so a change to any of these needs a migration.
test.each([
  ['http://www.Bücher.example./a/?utm_id=1', 'xn--bcher-kva.example/a'],
  ['https://xn--bcher-kva.example/a', 'xn--bcher-kva.example/a'],
  ['https://youtu.be/a?si=b&t=5', 'youtube.com/watch?t=5&v=a'],
  ['https://me:pw@l.test:8080/#top', 'me:pw@l.test:8080#top'],
  ['https://l.test\u200b/', 'l.test'],
  ['https://m.me/a', 'm.me/a'],
  ['https://l.test/?z=1&a=2#top:~:text=b', 'l.test?a=2&z=1#top'],
])('the key of %s is %s', (url, key) => {
  expect(linkKey(url)).toBe(key);
});

test.each([
  ['https://hello/', 'hello'],
  ['https://https//l.test', 'https'],
  ['https://www.l.test/'.padEnd(1e6, 'a'), 'l.test'],
])(
  'an address stored under older rules keeps its domain (%#)',
  (url, domain) => {
    expect(() => parseLink(url.replace('https://hello/', 'hello'))).toThrow();
    expect(describeLink(url)).toEqual({url, domain, key: expect.any(String)});
  },
);

test('only a web address can be described', () => {
  expect(() => describeLink('file:///notes.txt')).toThrow('http and https');
});

test('a stored address reads back as itself', () => {
  const urls = fc.webUrl({withQueryParameters: true, withFragments: true});
  fc.assert(
    fc.property(urls, typed => {
      const link = parseLink(typed);
      expect(parseLink(link.url)).toEqual(link);
    }),
  );
});

test('any text gives a web address or a refusal, and has a key', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'www.', 'a.test', '/', '?', '@', ':', ' ', '('),
    fc.string({unit: 'binary', maxLength: 3}),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join('');
      expect(linkKey(text)).toEqual(expect.any(String));
      expect(outcomeOf(text)).toEqual(
        outcomeOf(text).url
          ? expect.objectContaining({
              url: expect.stringMatching(/^https?:\S+$/),
            })
          : {refused: true},
      );
    }),
    {numRuns: 500},
  );
});

function outcomeOf(text) {
  try {
    return parseLink(text);
  } catch (problem) {
    return {refused: problem.kind === 'invalid' && problem.field === 'url'};
  }
}
