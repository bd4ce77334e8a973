import fc from 'fast-check';
import {matchedRanges} from '../../src/utils/excerpt';
import {isSpelledIn, searchTextOf, termsOf} from '../../src/utils/search';
import {fold} from '../../src/utils/text';

const marked = (text, search) =>
  matchedRanges(text, search).map(range => text.slice(...range));

test.each([
  ['needs kaffir lime', 'LIME needs', ['needs', 'lime']],
  ['banana', 'ana', ['anana']],
  ['Große Straße', 'strasse', ['Straße']],
  ['Maße', 'as', ['aß']],
  ['a cafe\u0301 b', 'cafe', ['cafe\u0301']],
  ['😀 cinnamon. \n\n Bake', '"cinnamon. bake"', ['cinnamon. \n\n Bake']],
  ['Donau\u00addampfer', 'udam', ['u\u00addam']],
  ['ＵＳＢ ｶﾞｽ', 'ガ usb', ['ＵＳＢ', 'ｶﾞ']],
  ['I ❤\ufe0f 𝐦𝐚𝐩𝐬', '❤ ap', ['❤\ufe0f', '𝐚𝐩']],
  ['bank.test', 'https://www.bank.test/login', ['bank.test']],
  ['Yes, the Wi‑Fi’s on. Wi-Fi!', 'wifi', ['Wi‑Fi', 'Wi-Fi']],
  ['WiFi and Wi-Fi', 'wi-', ['Wi-']],
  ['rice, peas', '"rice peas" rice,', ['rice, peas']],
  ['a carry-on – or two', '"carry on or"', ['carry-on – or']],
  ['So, check in: £1,250.', 'check-in 1250', ['check in', '1,250']],
  ['فصل ۱۴', '14', ['۱۴']],
  ['plain', 'other', []],
  ['plain', ' \u200b', []],
])('in %j, the search %j marks %j', (text, search, passages) => {
  expect(marked(text, search)).toEqual(passages);
});

test('a word is marked where it stands, whatever comes before it', () => {
  const uneven = fc.constantFrom(' ', '\n', 'ß', '\u200b', 'e\u0301', '😀');
  const filler = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.string({unit: uneven}),
  );
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const text = `${before}Zébrà ${after}`;
      expect(matchedRanges(text, 'zebra')).toEqual([
        [before.length, before.length + 5],
      ]);
      marked(text, 's').forEach(each => expect(fold(each)).toContain('s'));
    }),
    {numRuns: 300},
  );
});

test('among signs that are ignored, any passage finds its note and is marked', () => {
  const text = fc.string({
    unit: fc.constantFrom(..."ab11𠮷😀  --'.,:&!。(・)—"),
  });
  fc.assert(
    fc.property(text, text, text, (before, passage, after) => {
      fc.pre(passage.trim());
      const note = before + passage + after;
      for (const search of [passage, `"${passage}"`]) {
        const stored = searchTextOf({title: '', note});
        expect(
          termsOf(search).filter(term => !isSpelledIn(stored, term)),
        ).toEqual([]);
        expect(marked(note, search)).not.toEqual([]);
      }
    }),
    {numRuns: 3000},
  );
});
