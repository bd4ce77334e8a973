import fc from 'fast-check';
import {fold, lengthOf, sortKey} from '../../src/utils/text';

test.each([
  ['тЕкСт', 'Текст'],
  ['ÄGYPTEN', 'a\u0308gypten'],
  ['STRASSE', 'Straße'],
  ['STRAẞE', 'straße'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['İstanbul', 'istanbul'],
  ['ISPARTA', 'ısparta'],
  ['한', '\u1112\u1161\u11ab'],
])('%s and %s fold alike', (one, other) => {
  expect(fold(one)).toBe(fold(other));
});

test('folding keeps accents, and sorting puts them beside their letter', () => {
  expect(fold('Ä')).not.toBe(fold('A'));
  expect(['Zebra', 'Ezra', 'Éclair'].map(sortKey).sort()).toEqual([
    'eclair',
    'ezra',
    'zebra',
  ]);
});

test('no change of case or composition changes the fold', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const decomposed = text.normalize('NFD');
      const spellings = [
        decomposed,
        decomposed.toUpperCase(),
        text.toLowerCase(),
        fold(text),
      ];
      spellings.forEach(each => expect(fold(each)).toBe(fold(text)));
    }),
    {numRuns: 500},
  );
});

test('length counts code points after NFC', () => {
  expect(['e\u0301', '😀', '👍🏽'].map(lengthOf)).toEqual([1, 1, 2]);
});
