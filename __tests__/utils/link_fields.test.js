import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {
  fieldsOfShare,
  withAddressAlone,
  withUrlText,
} from '../../src/utils/link_fields';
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
  ['https://l.test/a%0Ab%20%D1%8F/?q=1#c', 'l.test/a b я'],
  ['https://l.test/100%', 'l.test/100%'],
  [`Two\nlines ${URL}`, 'Two lines'],
  [`${'😀'.repeat(120)} ${URL}`, '😀'.repeat(120)],
])('a suggested title is readable, and needs no note (%#)', (text, title) => {
  expect(paste(text)).toMatchObject({title, note: ''});
});

test('words too long for the title are cut between words, and whole in the note', () => {
  expect(paste(`${LONG} ${URL}`)).toEqual({
    url: URL,
    title: `${'So much to say. '.repeat(7)}So…`,
    note: LONG,
  });
  expect(paste(`${'👍🏽'.repeat(61)} ${URL}`).title).toBe(`${'👍🏽'.repeat(59)}…`);
});

test('a typed title and note stay, and the words follow in the note, once', () => {
  const pasted = paste(`Soup ${URL}`, {title: 'Soups', note: 'Mine\n'});
  expect(pasted).toEqual({url: URL, title: 'Soups', note: 'Mine\n\nSoup'});
  expect(paste(`Soup ${URL}`, pasted)).toEqual(pasted);
});

test('pasted words outlast any change of the address', () => {
  const pasted = paste(`Soup ${URL}`);
  expect(type('/2', pasted)).toEqual({...pasted, url: `${URL}/2`});
  expect(type('l.test', paste('', pasted)).title).toBe('Soup');
});

test('a title that only says the address follows it, and gives way to words', () => {
  const typed = type('l.test/a');
  expect(typed).toEqual({url: 'l.test/a', title: 'l.test/a', note: ''});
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

test('where the address’s end is in doubt, the note keeps the paste as it was', () => {
  const text = `Read ${URL}.`;
  expect(paste(text)).toEqual({url: URL, title: 'Read', note: text});
  expect(paste(text, {title: 'Mine'}).note).toBe(text);
});

test.each([
  [{text: URL}, 'c.test/z', ''],
  [{text: URL, subject: URL}, 'c.test/z', ''],
  [{text: `Soup ${URL}`, subject: 'Soup'}, 'Soup', ''],
  [
    {text: `Try it ${URL}`, subject: 'Soup | example.org'},
    'Soup | example.org',
    'Try it',
  ],
])('the share %j has the title %j', (share, title, note) => {
  expect(fieldsOfShare(share)).toEqual({url: URL, title, note});
});

test('a share with no address is refused', () => {
  expect(() => fieldsOfShare({text: 'two words'})).toThrow('no web address');
});

test('every word of a paste is in the address, the title or the note', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[A-Za-z\dé]{1,12}$/),
    fc.constantFrom('見て', '很好', 'שלום', '😀', 'example.com', 'A/B', 'it’s'),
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
      const given = [text, fields.title, fields.note]
        .join(' ')
        .match(/[\p{L}\p{N}]+|😀/gu);
      expect(given.filter(each => !kept.includes(each))).toEqual([]);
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
])('%s', name => {
  const file = join(__dirname, '../../../shared', name);

  (existsSync(file) ? test : test.skip)('gives its listed results', () => {
    for (const sample of JSON.parse(readFileSync(file, 'utf8'))) {
      const {
        typed,
        pasted = typed,
        keeps = '',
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
      const other = duplicateOf ?? notDuplicateOf;
      expect(other && link.key === parseLink(other).key).toBe(
        other && Boolean(duplicateOf),
      );
    }
  });
});
