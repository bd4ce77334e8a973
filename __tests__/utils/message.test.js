import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {
  fieldsOfShare,
  withAddressAlone,
  withUrlText,
} from '../../src/utils/message';
import {parseLink, readLink} from '../../src/utils/links';
import {lengthOf, unescaped} from '../../src/utils/text';

const URL = 'https://c.test/z';
const BLANK = {url: '', title: '', note: ''};
const LONG = `${'So much to say. '.repeat(8)}\nAnd the last word`;

const paste = (text, fields) => withUrlText({...BLANK, ...fields}, text);

const type = (text, fields = BLANK) =>
  [...text].reduce((now, key) => withUrlText(now, now.url + key), fields);

test.each([
  ['https://www.l.test/', 'l.test'],
  ['localhost:3000/a', 'localhost/a'],
  ['日本語.test', '日本語.test'],
  ['https://l.test/a%0Ab%20%D1%8F/?q=1#c', 'l.test/a b я'],
  ['https://l.test/100%', 'l.test/100%'],
  [`Two\nlines ${URL}`, 'Two lines'],
  [`${'😀'.repeat(120)} ${URL}`, '😀'.repeat(120)],
])('a suggested title is readable, and needs no note (%#)', (text, title) => {
  expect(paste(text)).toMatchObject({title, note: ''});
});

test.each([
  [`${URL} great read`, 'great read'],
  ['c.test/z great read', 'great read'],
  [`Soup - ${URL}`, 'Soup'],
  [`Why?${URL}`, 'Why?'],
  [`Read:${URL}`, 'Read'],
  [`A/B tests\r\n\r\n${URL}\n`, 'A/B tests'],
  [`"Soup" (${URL}).`, '"Soup"'],
  [`„${URL}“ lesen`, 'lesen'],
  [`${URL} -5 °C`, '-5 °C'],
  [`<${URL}>`, 'c.test/z'],
  [`[Soup](${URL})`, 'Soup'],
  [`[${URL}](${URL})`, 'c.test/z'],
  [`${URL}\nSoup\n${URL}`, 'Soup'],
  [`Soup or example.com? ${URL}`, 'Soup or example.com?'],
  [`👩\u200d🍳 ${URL}`, '👩\u200d🍳'],
])('the address and the title hold all of %j', (text, title) => {
  expect(paste(text)).toMatchObject({url: URL, title, note: ''});
});

test.each([
  [`The listing is at ${URL} We met the landlord`, 'The listing is at'],
  [`See ${URL}. The shop  is\ndownstairs. `, 'See'],
  [`Yum ${URL} 😋`, 'Yum'],
  [`Soup ${URL} soup`, 'Soup'],
  [`${URL} https://d.test/app`, 'c.test/z'],
  [`Soup ${URL} -- Get our app https://d.test/app`, 'Soup'],
  [`By https://d.test\n${URL}\nBye`, 'By https://d.test'],
  [`d.test/a\n${URL} is better`, 'is better'],
  [`example.com or c.test/z then`, 'example.com or'],
  [`${LONG} ${URL}.`, `${'So much to say. '.repeat(7)}So…`],
  [`${'👍🏽'.repeat(61)} ${URL}`, `${'👍🏽'.repeat(59)}…`],
])('the note holds %j as it came, pasted or shared', (text, title) => {
  expect(paste(text)).toMatchObject({url: URL, title, note: text});
  expect(fieldsOfShare({text})).toEqual(paste(text));
});

test('an address that only counts alone is no message', () => {
  expect(paste('b.test', {title: 'Mine'})).toMatchObject({note: ''});
});

test('a typed title and note stay, and the message follows in the note, once', () => {
  const pasted = paste(`Soup ${URL}`, {title: 'Soups', note: 'Mine'});
  expect(pasted).toMatchObject({title: 'Soups', note: `Mine\n\nSoup ${URL}`});
  expect(paste(`Soup ${URL}`, pasted)).toEqual(pasted);
});

test.each([
  ['Stew https://d.test/stew', 'Stew', ''],
  ['Stew https://d.test/stew hot', 'Stew', 'Stew https://d.test/stew hot'],
  ['https://d.test/stew', 'd.test/stew', ''],
])('%j replaces what the last message filled in', (text, title, note) => {
  const url = 'https://d.test/stew';
  for (const first of [
    paste(`Soup ${URL} cold`),
    paste('', paste(`Soup ${URL} cold`)),
    fieldsOfShare({text: `Try it ${URL}`, subject: 'Soup'}),
  ]) {
    expect(paste(text, first)).toMatchObject({url, title, note});
    const typedOn = {...first, title: 'Stew, mine', note: `${first.note} Mine`};
    expect(paste(text, typedOn)).toMatchObject({
      title: 'Stew, mine',
      note: ['Mine', note].filter(Boolean).join('\n\n'),
    });
  }
});

test('pasted words outlast a typed change of the address', () => {
  const pasted = paste(`Soup ${URL}`);
  expect(type('/2', pasted)).toEqual({...pasted, url: `${URL}/2`});
  expect(type('l.test', paste('', pasted)).title).toBe('Soup');
});

test('a title that only says the address follows it, and gives way to words', () => {
  const typed = type('l.test/a');
  expect(typed).toMatchObject({url: 'l.test/a', title: 'l.test/a', note: ''});
  expect(paste(URL, {...typed, title: 'l.test'}).title).toBe('c.test/z');
  expect(paste(`Soup ${URL}`, typed).title).toBe('Soup');
});

test('words typed key by key stay in the field until it is left', () => {
  const typed = type(`${URL} good soup`);
  expect(typed.url).toBe(`${URL} good soup`);
  expect(withAddressAlone(typed)).toEqual({
    url: URL,
    title: 'good soup',
    note: '',
  });
});

test.each([
  [{text: URL}, 'c.test/z', ''],
  [{text: URL, subject: URL}, 'c.test/z', ''],
  [{text: `Soup ${URL}`, subject: 'Soup'}, 'Soup', ''],
  [
    {text: `Try it ${URL}`, subject: 'Soup | example.org'},
    'Soup | example.org',
    `Try it ${URL}`,
  ],
  [{text: `Try it ${URL}`, subject: `Try it ${URL}`}, 'Try it', ''],
  [{subject: `Try it ${URL}`}, 'Try it', ''],
  [{text: URL, subject: LONG}, expect.stringMatching(/…$/), `${LONG}\n${URL}`],
  [{url: URL, text: 'Soup'}, 'Soup', ''],
  [{url: URL, text: 'https://d.test/app'}, 'c.test/z', 'https://d.test/app'],
  [{url: 'app://open', text: URL}, 'app://open', ''],
])('the share %j has the title %j', (share, title, note) => {
  expect(fieldsOfShare(share)).toMatchObject({url: URL, title, note});
});

test('a share opens the form however long it is', () => {
  const text = `${URL} ${'word '.repeat(5000)}`;
  expect(fieldsOfShare({text})).toMatchObject({url: URL, note: text});
});

test('a share with no address is refused', () => {
  expect(() => fieldsOfShare({text: 'two words'})).toThrow('no web address');
});

test('every word of a paste is in the address, the title or the note, and no more often than it came', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[A-Za-z\dé]{1,12}$/),
    fc.constantFrom(
      '見て',
      '很好',
      'שלום',
      '😀',
      'example.com',
      'A/B',
      'it’s',
      'https://d.test/app',
    ),
  );
  const gap = fc.constantFrom(
    ...'    \n。、・()「」"<>',
    '. ',
    '! ',
    ' - ',
    '',
  );
  const words = fc
    .array(fc.tuple(gap, word, gap), {maxLength: 30, size: 'max'})
    .map(pieces => pieces.flat().join(''));
  const address = fc.constantFrom(
    URL,
    `${URL}_Ltd.`,
    `${URL}/雨、晴`,
    `${URL}?a=(b)`,
  );
  const typed = fc.record({
    title: fc.constantFrom('', 'My title'),
    note: fc.constantFrom('', 'My note'),
  });
  fc.assert(
    fc.property(words, address, words, typed, (before, url, after, fields) => {
      const text = `${before} ${url}${after}`;
      const pasted = paste(text, fields);
      const kept = [
        unescaped(parseLink(pasted.url).url),
        pasted.title,
        pasted.note,
      ].join('\n');
      const given = [text, fields.title, fields.note].join(' ');
      // Chinese and Japanese put no space between words, so each letter counts.
      for (const each of given.match(/[\wé]+|[\p{L}😀]/gu)) {
        expect(kept).toContain(each);
        expect(pasted.note.split(each).length).toBeLessThanOrEqual(
          given.split(each).length,
        );
      }
      expect(lengthOf(pasted.title)).toBeLessThanOrEqual(120);
      expect(withAddressAlone(pasted)).toEqual(pasted);
    }),
    {numRuns: 500},
  );
});

describe.each([
  'samples/links.json',
  'cases/pasted_links.json',
  'cases/pasted_messages.json',
  'cases/messages.json',
])('%s', name => {
  const file = join(__dirname, '../../../shared', name);

  (existsSync(file) ? test : test.skip)('gives its listed results', () => {
    for (const sample of JSON.parse(readFileSync(file, 'utf8'))) {
      const {
        typed,
        pasted = typed,
        keeps = '',
        once,
        duplicateOf,
        notDuplicateOf,
      } = sample;
      const {url, title, note} = paste(pasted);
      const {link} = readLink(url);
      const escaped = sample.url && {
        url: sample.url.replace(/[^ -~]+/g, encodeURI),
      };
      expect({...sample, ...link, title}).toMatchObject({
        ...sample,
        ...escaped,
      });
      expect([pasted, !link]).toEqual([pasted, 'refused' in sample]);
      keeps.split(' ').forEach(each => expect(title + note).toContain(each));
      if (once) {
        const counts = [title, note].map(each => each.split(once).length - 1);
        expect([pasted, Math.max(...counts)]).toEqual([pasted, 1]);
        expect(fieldsOfShare({text: pasted})).toMatchObject({url, title, note});
      }
      const other = duplicateOf ?? notDuplicateOf;
      expect(other && link.key === parseLink(other).key).toBe(
        other && Boolean(duplicateOf),
      );
    }
  });
});
