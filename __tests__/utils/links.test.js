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
  ['https:// l.test/a', 'https://l.test/a', 'l.test'],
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
  expect(parseLink(typed)).toMatchObject({url, domain, words: ''});
});

test.each([
  ['https://c.test/z great read', 'great read'],
  ['c.test/z great read', 'great read'],
  ['Soup - https://c.test/z', 'Soup'],
  ['Why? https://c.test/z', 'Why?'],
  ['Why?https://c.test/z', 'Why?'],
  ['Read:https://c.test/z', 'Read'],
  ['A/B tests\r\n\r\nhttps://c.test/z\n', 'A/B tests'],
  ['"Soup" https://c.test/z via @cook', '"Soup" via @cook'],
  ['Look (https://c.test/z).', 'Look'],
  ['Look (c.test/z), twice', 'Look twice'],
  ["'https://c.test/z'", ''],
  ['“https://c.test/z”', ''],
  ['<https://c.test/z>', ''],
  ['`https://c.test/z`', ''],
  ['„https://c.test/z“ lesen', 'lesen'],
  ['-5 °C - https://c.test/z', '-5 °C'],
  ['【汤】https://c.test/z，很好', '【汤】 很好'],
  [
    'Node.js/React on Example.com https://c.test/z',
    'Node.js/React on Example.com',
  ],
  ['Ask cook@example.org https://c.test/z', 'Ask cook@example.org'],
  ['[Soup](https://c.test/z)', 'Soup'],
  ['[https://c.test/z](https://c.test/z)', ''],
  ['https://c.test/zhttps://c.test/z', ''],
  ['a.test/1 or www.b.test? https://c.test/z', 'a.test/1 or www.b.test?'],
  ['app://open or https://c.test/z', 'app://open or'],
  ['Put https:// before c.test/z', 'Put https:// before'],
  ['yum https://c.test/z!😋🇫🇷', 'yum 😋🇫🇷'],
  ['One.\nTwo. https://c.test/z', 'One.\nTwo.'],
  ['👩\u200d🍳 https://c.test/z', '👩\u200d🍳'],
])('%j gives its address, and the words %j', (pasted, words) => {
  expect(parseLink(pasted)).toMatchObject({url: 'https://c.test/z', words});
});

test.each([
  ['see example.org.', 'https://example.org/'],
  ['see notes.txt at example.org', 'https://example.org/'],
  ['see www.c.test', 'https://www.c.test/'],
  ['(see https://c.test/Io_(moon))', 'https://c.test/Io_(moon)'],
  ['see https://c.test/watch?v=a-_', 'https://c.test/watch?v=a-_'],
  ['see http://[2001:db8::1]/a', 'http://[2001:db8::1]/a'],
])('%j holds %s', (pasted, url) => {
  expect(parseLink(pasted).url).toBe(url);
});

test.each([
  ['https://c.test/雨、のち晴れ', '雨、のち晴れ', false],
  ['https://c.test/娘。', '娘。', false],
  ['https://c.test/「雨」', '「雨」', false],
  ['Read this\n https://c.test/Acme_Inc. \nsoon', 'Acme_Inc.', false],
  ['Read <https://c.test/Help!> soon', 'Help!', false],
  ['[A film](https://c.test/Help!)', 'Help!', false],
  ['Acme Inc. | Wiki https://c.test/Acme_Inc.', 'Acme_Inc.', false],
  ['Olé! is at https://c.test/Ol%C3%A9!.', 'Olé!', true],
  ['『あお！』を見た https://c.test/あお！', 'あお！', false],
  ['Read https://c.test/Acme_Inc.', 'Acme_Inc', true],
  ['Good idea! https://c.test/a!', 'a', true],
  ['Look. https://c.test/a/.', 'a/', true],
  ['He said “https://c.test/a.”', 'a', true],
  ['Read https://c.test/a, twice', 'a', false],
  ['Read (at https://c.test/a).', 'a', false],
  ['Read https://c.test.', '', false],
  ['https://c.test!', '', false],
  ['Read https://c.test/Made_in_U.S.A.', 'Made_in_U.S.A.', false],
  ['رأيت https://c.test/a؟', 'a', true],
  ['देखो https://c.test/a।', 'a', true],
  ['Read https://c.test/a—twice', 'a', true],
  ['いいね https://c.test/a♪', 'a', true],
  ['これ https://c.test/J・S・バッハ', 'J・S・バッハ', true],
  ['これ https://c.test/雨、のち晴れ', '雨、のち晴れ', true],
  ['これ https://c.test/《雨》', '《雨》', false],
  ['これ https://c.test/雨。いいね', '雨', true],
  ['これ https://c.test/ame、いいね', 'ame', true],
  ['これhttps://c.test/ameを見て', 'ame', true],
  ['「https://c.test/雨」を見て', '雨', false],
  ['https://c.test/yu，很好', 'yu', true],
  ['https://c.test/a（公式） です', 'a', true],
])('in %j the path is %j, and in doubt: %s', (pasted, path, isInDoubt) => {
  expect(parseLink(pasted)).toMatchObject({
    url: encodeURI(`https://c.test/${path}`),
    isInDoubt,
  });
});

test.each([
  [' \u200b', 'Enter a web address'],
  ['two words', 'no web address in this text'],
  ['about 1.5 or 2.5', 'no web address in this text'],
  ['example.org\nexample.net', 'holds 2 addresses'],
  ['a.test/1 and www.b.test', 'holds 2 addresses'],
  ['https://a.test/1https://a.test/2', 'holds 2 addresses'],
  ['https://a.test,https://b.test,https://c.test', 'holds 3 addresses'],
  ['file:///notes.txt', '“file:”'],
  ['get ftp://example.org/a', '“ftp:”'],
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
  expect(parseLink(`Long ${longest}`).url).toBe(longest);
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

test('a stored address reads back as itself, also among words', () => {
  const urls = fc.webUrl({withQueryParameters: true, withFragments: true});
  fc.assert(
    fc.property(urls, typed => {
      const link = parseLink(typed);
      expect(parseLink(link.url)).toEqual(link);
      const page = `${link.url}z`;
      fc.pre(!/[()[\]]/.test(page));
      expect(parseLink(`Read ${page}, twice`).url).toBe(page);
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
