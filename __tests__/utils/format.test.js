import fc from 'fast-check';
import {countOf, excerptOf, formatBytes} from '../../src/utils/format';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1000, '1 KB'],
  [1540, '1.5 KB'],
  [999499, '999 KB'],
  [999500, '1 MB'],
  [12300000000, '12 GB'],
])('%d bytes read as %s', (bytes, words) => {
  expect(formatBytes(bytes)).toBe(words);
});

test('counts are grouped as in English', () =>
  fc.assert(
    fc.property(fc.integer({min: 2}), count => {
      expect(countOf(count, 'item')).toBe(
        `${count.toLocaleString('en')} items`,
      );
    }),
  ));

test('an excerpt is one short line, and never splits a character', () =>
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom('a', ' ', '\n', '😀'),
        maxLength: 400,
        size: 'max',
      }),
      note => {
        const excerpt = excerptOf(note);
        expect(excerpt).not.toMatch(/\n| {2}/);
        expect(excerpt.isWellFormed()).toBe(true);
        expect(excerpt.length).toBeLessThanOrEqual(161);
        expect(
          note.trim().replace(/\s+/g, ' ').startsWith(excerpt.replace('…', '')),
        ).toBe(true);
      },
    ),
  ));
