import fc from 'fast-check';
import {
  addressExcerptOf,
  excerptOf,
  splitAtMatches,
} from '../../src/utils/excerpt';

const FILLER = 'and so the page goes on '.repeat(10);

const bracketed = pieces =>
  pieces.map((piece, index) => (index % 2 ? `[${piece}]` : piece)).join('');

const notes = fc.string({
  unit: fc.constantFrom('a', 'b', 'é', ' ', '\n', '😀'),
  maxLength: 400,
  size: 'max',
});

test('every word of a search is marked, as it is written', () => {
  expect(bracketed(splitAtMatches('Café at the cafe', 'CAFE at'))).toBe(
    '[Café] [at] the [cafe]',
  );
});

test.each([
  ['a short note', '', 'a short note'],
  ['needs\n\nkaffir lime', 'curry lime', 'needs kaffir [lime]'],
  ['only the title matched', 'curry', 'only the title matched'],
  [`${FILLER}add cinnamon.\n\nBake`, 'bake', '…cinnamon. [Bake]'],
  [
    `${FILLER}the heliotrope`,
    'the heliotrope',
    '…page goes on [the] [heliotrope]',
  ],
  [`${'東'.repeat(200)}京都`, '京', '…[京]都'],
])('excerpt %#', (note, search, expected) => {
  expect(bracketed(excerptOf(note, search))).toBe(expected);
});

test.each([
  ['', 'cook.test'],
  ['cook curry', '[cook].test'],
  ['recipes', 'cook.test/[recipes]/2024/pea-soup'],
  ['test/rec', 'cook.[test/rec]ipes/2024/pea-soup'],
  ['pea test', 'cook.[test]/…[pea]-soup'],
])('for the search %j, a link shows as %s', (search, expected) => {
  const link = {
    url: 'https://www.cook.test/recipes/2024/pea-soup',
    domain: 'cook.test',
  };
  expect(bracketed(addressExcerptOf(link, search))).toBe(expected);
});

test('an excerpt is one short line of its note, and never splits a character', () =>
  fc.assert(
    fc.property(notes, fc.constantFrom('', 'e', '😀 bb'), (note, search) => {
      const pieces = excerptOf(note, search);
      const excerpt = pieces.join('');
      expect(pieces.every(piece => piece.isWellFormed())).toBe(true);
      expect(excerpt.length).toBeLessThanOrEqual(123);
      expect(note.replace(/\s+/g, ' ')).toContain(excerpt.replace(/…/g, ''));
    }),
  ));

test('a match anywhere in a note is within the excerpt’s first line', () =>
  fc.assert(
    fc.property(notes, notes, (before, after) => {
      const [lead, match] = excerptOf(`${before}Word${after}`, 'word');
      expect(match).toBe('Word');
      expect(lead.length).toBeLessThanOrEqual(15);
    }),
  ));
