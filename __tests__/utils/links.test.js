import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {parseLink} from '../../src/utils/links';

const SAMPLES = join(__dirname, '../../../shared/samples/links.json');
const keyOf = typed => parseLink(typed).key;

test.each([
  ['example.org', 'https://example.org/', 'example.org'],
  [' HTTP://WWW.Example.com/A ', 'http://www.example.com/A', 'example.com'],
  ['localhost:3000', 'https://localhost:3000/', 'localhost'],
  ['//example.org/a', 'https://example.org/a', 'example.org'],
  ['example.org/@bob/a b', 'https://example.org/@bob/a%20b', 'example.org'],
  ['http://[2001:db8::1]/', 'http://[2001:db8::1]/', '[2001:db8::1]'],
  ['ПРИМЕР.example/', 'https://пример.example/', 'пример.example'],
])('"%s" is stored as %s', (typed, url, domain) => {
  expect(parseLink(typed)).toMatchObject({url, domain});
});

test.each([
  [' ', 'Enter a web address'],
  ['my site.org', 'spaces'],
  ['my\u00a0site.org', 'spaces'],
  ['example.org\nexample.net', 'one line'],
  ['file:///notes.txt', '“file:”'],
  ['tel:5550100', '“tel:”'],
  ['name@example.org', 'email address'],
  ['http://', 'not a web address'],
  ['example..org', 'not a web address'],
  ['example,org', 'not a web address'],
  ['https//example.org', 'not a web address'],
  ['example.org:99999', 'not a web address'],
  ['123', 'not a web address'],
])('%j is refused with its cause', (typed, words) => {
  expect(() => parseLink(typed)).toThrow(words);
});

test.each([
  ['HTTPS://EXAMPLE.org/page?q=1', true],
  ['example.org:443/page?q=1', true],
  ['example.org/page/?q=1', true],
  ['example.org/Page?q=1', false],
  ['http://example.org/page?q=1', false],
  ['www.example.org/page?q=1', false],
  ['example.org:80/page?q=1', false],
  ['example.org/page?q=1/', false],
  ['example.org/page?q=1#top', false],
])('%s duplicates example.org/page?q=1: %s', (typed, isDuplicate) => {
  expect(keyOf(typed) === keyOf('example.org/page?q=1')).toBe(isDuplicate);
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

const testWithSamples = existsSync(SAMPLES) ? test : test.skip;

testWithSamples('every sample address gives its listed result', () => {
  const outcomeOf = typed => {
    try {
      return parseLink(typed);
    } catch (problem) {
      return {refused: problem.kind === 'invalid' && problem.field === 'url'};
    }
  };
  for (const sample of JSON.parse(readFileSync(SAMPLES, 'utf8'))) {
    expect({...sample, ...outcomeOf(sample.typed)}).toMatchObject(sample);
    expect('refused' in outcomeOf(sample.typed)).toBe('refused' in sample);
  }
});
