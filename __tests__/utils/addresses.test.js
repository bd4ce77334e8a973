import fc from 'fast-check';
import {findAddresses} from '../../src/utils/addresses';
import {parseLink} from '../../src/utils/links';

const found = text =>
  findAddresses(text).map(({start, end}) => text.slice(start, end));

test.each([
  ['see example.org.', ['example.org']],
  ['see notes.txt, e.g. at Example.org', ['Example.org']],
  ['www.c.test or c.test/a?b=1, twice', ['www.c.test', 'c.test/a?b=1']],
  ['WWW.C.TEST or example.org#top', ['WWW.C.TEST', 'example.org#top']],
  ['Node.js/React at 12.50/hour, the end.It is', []],
  ['Ask first.me@example.org', []],
  ['get ftp://example.org/a', []],
  ['Put https:// before c.test/z', ['c.test/z']],
  ['at https:// c.test/z', ['https:// c.test/z']],
  ['看看example.org/a，很好', ['example.org/a']],
  ['done.See:https://c.test/z', ['https://c.test/z']],
  ['(see https://c.test/Io_(moon))', ['https://c.test/Io_(moon)']],
  ['see http://[2001:db8::1]/a', ['http://[2001:db8::1]/a']],
  ['see l.test/20/http://m.test', ['l.test/20/http://m.test']],
  ['see l.test?t=a+http://m.test', ['l.test?t=a+http://m.test']],
  [
    'https://a.test/1https://a.test/2',
    ['https://a.test/1', 'https://a.test/2'],
  ],
  ['https://a.test,https://b.test', ['https://a.test', 'https://b.test']],
  ['[https://a.test](https://b.test)', ['https://a.test', 'https://b.test']],
])('%j holds %j', (text, addresses) => {
  expect(found(text)).toEqual(addresses);
});

test.each([
  ['https://c.test/雨、のち晴れ', '雨、のち晴れ'],
  ['https://c.test/娘。', '娘。'],
  [' https://c.test/Yahoo!\n', 'Yahoo!'],
  ['https://c.test/yu，很好', 'yu'],
  ['https://c.test!', ''],
  ['Here:\nhttps://c.test/42.\nBye', '42'],
  ['Acme Inc. | Wiki https://c.test/Acme_Inc.', 'Acme_Inc.'],
  ['Olé! is at https://c.test/Ol%C3%A9!.', 'Olé!'],
  ['[Help!](https://c.test/Help!)', 'Help!'],
  ['『あお！』を見た https://c.test/あお！', 'あお！'],
  ['Good idea! https://c.test/ea!', 'ea'],
  ['Look. https://c.test/a/.', 'a/'],
  ['He said “https://c.test/a.”', 'a'],
  ['Read (at https://c.test/a).', 'a'],
  ["'https://c.test/a'", 'a'],
  ['see https://c.test/watch?v=a-_', 'watch?v=a-_'],
  ['رأيت https://c.test/a؟', 'a'],
  ['देखो https://c.test/a।', 'a'],
  ['Read https://c.test/a—twice', 'a'],
  ['yum https://c.test/a!😋🇫🇷', 'a'],
  ['これ https://c.test/J・S・バッハ', 'J・S・バッハ'],
  ['これ https://c.test/雨、のち晴れ', '雨、のち晴れ'],
  ['これ https://c.test/《雨》', '《雨》'],
  ['これ https://c.test/雨。いいね', '雨'],
  ['これhttps://c.test/ameを見て', 'ame'],
  ['「https://c.test/雨」を見て', '雨'],
  ['https://c.test/a（公式） です', 'a'],
])('in %j the path is %j', (text, path) => {
  expect(findAddresses(text)).toMatchObject([
    {url: encodeURI(`https://c.test/${path}`)},
  ]);
});

test('a stored address is found as itself, alone and among words', () => {
  const urls = fc.webUrl({withQueryParameters: true, withFragments: true});
  fc.assert(
    fc.property(urls, typed => {
      const {url} = parseLink(typed);
      expect(found(url)).toEqual([url]);
      fc.pre(!/[()[\]]/.test(url));
      expect(found(`Read ${url}z, twice`)).toEqual([`${url}z`]);
    }),
  );
});
