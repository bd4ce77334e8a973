import fc from 'fast-check';
import {
  fold,
  foldApart,
  isBlank,
  lengthOf,
  nameKey,
  sortKey,
  startOf,
} from '../../src/utils/text';

const graphemes = fc.string({unit: 'grapheme'});

test.each([
  ['тЕкСт', 'Текст'],
  ['ÄGYPTEN', 'a\u0308gypten'],
  ['STRASSE', 'Straße'],
  ['STRAẞE', 'straße'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['İstanbul', 'istanbul'],
  ['ISPARTA', 'ısparta'],
  ['한', '\u1112\u1161\u11ab'],
  ['Ærøskøbing', 'aeroskobing'],
  ['Đà Nẵng', 'da nang'],
  ['שָׁלוֹם', 'שלום'],
  ['ﬁne…', 'fine...'],
  ['𝐁𝐨𝐥𝐝', 'bold'],
  ['ｶﾞｽ ｀', "ガス '"],
  ['„a“ «b» ‘c’ d´e', '"a" "b" \'c\' d`e'],
  ['a\u00a0\u200b \t\r\nb', 'a b'],
])('%s and %s fold alike', (one, other) => {
  expect(fold(one)).toBe(fold(other));
});

test.each([
  ['かき', 'かぎ'],
  ['कम', 'काम'],
  ['ไม', 'ไม้'],
  ['мои', 'мой'],
  ['ㅋㅠ', '큐'],
])('%s and %s are different words', (one, other) => {
  expect(fold(one)).not.toBe(fold(other));
});

test('no change of case or composition changes the fold', () => {
  fc.assert(
    fc.property(graphemes, text => {
      const decomposed = text.normalize('NFD');
      const spellings = [
        decomposed,
        decomposed.toUpperCase(),
        text.toLowerCase(),
      ];
      spellings.forEach(each => expect(fold(each)).toBe(fold(text)));
    }),
    {numRuns: 500},
  );
});

test('folded apart, a part of a text is a part of the whole, on one line', () => {
  const anything = fc.string({unit: 'binary'});
  fc.assert(
    fc.property(anything, anything, graphemes, (before, part, after) => {
      const whole = foldApart(before + part + after);
      expect(whole).toContain(foldApart(part));
      expect(whole).not.toMatch(/[\n\0]/);
    }),
    {numRuns: 500},
  );
});

test.each([
  ['Notes', 'NOTES', true],
  ['Café', 'cafe\u0301', true],
  ['My notes', 'My\u00a0notes', true],
  ['My notes', ' My  notes', true],
  ['Work', '\u200eWo\u200brk\ufeff', true],
  ['ΟΔΟΣ', 'οδος', true],
  ['STRAẞE', 'Straße', true],
  ['Masse', 'Maße', false],
  ['Schon', 'Schön', false],
  ['x2', 'x²', false],
])('whether the names %j and %j clash is %s', (one, other, clashes) => {
  expect(nameKey(one) === nameKey(other)).toBe(clashes);
});

test('a text is blank when nothing of it shows', () => {
  const blanks = ['', ' \n', '\u200b', '\u3164\u2800', '\u202a\u00a0\ufe0f\0'];
  expect(blanks.filter(isBlank)).toEqual(blanks);
  expect(['.', '\u200b0', '❤\ufe0f'].filter(isBlank)).toEqual([]);
});

test('titles go from A to Z by their first letter, with numbers by value', () => {
  const titles = [
    '007',
    '12 days',
    '📌 Apple',
    '“Banana”',
    'Éclair',
    'Ezra',
    'Lecture',
    'Lecture 1',
    'lecture  02',
    'Lecture 10',
    'Lecture notes',
    'Łódź',
    '#Zebra',
    'Ирис',
    'Йога',
  ];
  const keys = titles.map(sortKey);
  expect([...new Set(keys)].sort()).toEqual(keys);
});

test('titles that differ in one number are in the order of its value', () => {
  const number = fc.bigInt({min: 0n, max: 10n ** 30n});
  fc.assert(
    fc.property(number, number, (a, b) => {
      expect(sortKey(`v${a}.x`) < sortKey(`v${b}.x`)).toBe(a < b);
    }),
  );
});

test('length counts code points after NFC', () => {
  expect(['e\u0301', '😀', '👍🏽'].map(lengthOf)).toEqual([1, 1, 2]);
});

test.each(['👨‍👩‍👧‍👦', '👍🏽', '🇫🇷', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', '❤️‍🔥', 'क्षि', 'ไม้'.slice(1)])(
  'the start of a text has all of %s or none',
  character => {
    const text = `a${character}${character}`;
    expect(startOf(text, lengthOf(text))).toBe(text);
    expect(startOf(text, lengthOf(text) - 1)).toBe(`a${character}`);
  },
);
