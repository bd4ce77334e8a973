import fs from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {readableAddress} from '../../src/utils/links';
import {addImage, addLink, addPath} from './support';

let inbox;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
});

/** Whether a search finds an item. Every way of asking must agree. */
async function finds(item, search) {
  const isIn = ({items}) => items.some(({id}) => id === item.id);
  const answer = isIn(await Repository.findItems({search}));
  expect(isIn(await Repository.listItems({search}))).toBe(answer);
  expect(await Repository.isFoundBy(item.id, search)).toBe(answer);
  return answer;
}

const findsNote = async (note, search) =>
  finds(await addImage(inbox, {title: '0', note}), search);

test.each([
  ['Un café crème', 'cafe', true],
  ['Un cafe', 'A\u0301FÉ ', true],
  ['Текст', 'тЕкСт', true],
  ['ᾠδή', 'ωιδ', true],
  ['東京', '京', true],
  ['Don’t', "Don't", true],
  ["Don't", 'don’t', true],
  ['Add cinnamon.\n\nBake', 'cinnamon. Bake', true],
  ['Add cinnamon.\n\nBake', '"cinnamon.   bake"', true],
  ['red green blue', 'blue red', true],
  ['red green blue', 'blue pink', false],
  ['red green blue', '"blue red"', false],
  ['red green blue', '“green red”', false],
  ['red green blue', '“red green” lu', true],
  ['red green blue', '"red gr', true],
  ['a 5" nail', '5"', true],
  ['a 5 nail', '5"', false],
  ['no quote', '"', false],
  ['かぎ', 'かき', false],
  ['ｶﾞｽ', 'ガス', true],
  ['ｶﾞｷﾞ', 'ｶﾞｷ', true],
  ['ㅋㅋㅠㅠ', 'ㅋㅋ', true],
  ['한국', '하', false],
  ['E‑mail me', 'email', true],
  ['Email me', 'e–mail', true],
  ['E-mail me', 'e-', true],
  ['Email me', 'e-', false],
  ['E-mail me', '"email me"', true],
  ['Send e-mail', '"send e-"', true],
  ['COVID-19', 'covid19', true],
  ['O’Neill’s', 'oneills', true],
  ['Its time', "it's", true],
  ['force it', '--force', false],
  ['−5 °C', '-5', true],
  ['rice and peas', 'peas, rice?!', true],
  ['rice and peas', 'peas,rice', true],
  ['rice and peas', 'peas ?', true],
  ['rice, peas', '"rice peas"', true],
  ['rice peas', '"rice, peas."', true],
  ['大阪と東京', '東京、大阪。', true],
  ['rice and peas', '(rice), ¿peas?', true],
  ['rice and peas', 'peas - ‘rice’', true],
  ['rice and peas', 'peas—rice', true],
  ['Parents evening', 'parents’', true],
  ['ジョン・レノン', 'ジョンレノン', true],
  ['Call 555-0100', '5550100', true],
  ['Call 5550100', '555-0100', true],
  ['Won 2–1', '2-1', true],
  ['May 2021', '2-1', false],
  ['٢٫٥٪', '2.5%', true],
  ['Why?', '?', true],
  ['25 g', '2.5', false],
  ['2.5 g', '25', true],
  ['check in at two', 'check-in', true],
  ['check-in at two', '"check in at"', true],
  ['Well. One small carry‑on bag, please', '"small carry on bag please"', true],
  ['open 8:00 – 16:30', '8:00-16:30', true],
  ['open 8:00—16:30', '"8:00 - 16:30"', true],
  ['Paris – Lyon', '"paris lyon"', true],
  ['rent £1,250 a month', '"£1250 a month"', true],
  ['Miete 1.250 €', '1250', true],
  ['loyer 1\u202f250 €', '1,250', true],
  ['rent 1250', '1,250', true],
  ['Call 020 7946 0958', '02079460958', true],
  ['at 9:30', '930', true],
  ['room 930', '9:30', false],
  ['AT&T in the U.S.A. uses Node.js', 'att usa nodejs', true],
  ['the USA', 'U.S.A.', true],
  ['see google.com', 'eco', false],
  ['music at nine', 'cat', false],
  ['music - at nine', 'cat', false],
  ['table 4, 12 people', '412', false],
  ['plan f', 'f#', false],
  ['पाठ २७', '27', true],
  ['Room 98', '๙๘', true],
  ['٤٥', '۴۵', true],
  ['٤٥', '46', false],
  ['يك', 'یک', true],
  ['مدرسة', 'مدرسہ', true],
  ['צה״ל', 'צה"ל', true],
  ['അവന്\u200d', 'അവൻ', true],
  ['anything', '\u200b', true],
])('whether the note %j is found by %j is %s', async (note, search, found) => {
  expect(await findsNote(note, search)).toBe(found);
});

describe.each([
  'searches.json',
  'searches_as_typed.json',
  'searches_with_signs.json',
])('%s', name => {
  const file = join(__dirname, '../../../shared/cases', name);

  (fs.existsSync(file) ? test : test.skip)(
    'gives its listed results',
    async () => {
      for (const each of JSON.parse(fs.readFileSync(file, 'utf8'))) {
        const {note, url, search} = each;
        const found = await (url
          ? finds(await addLink(inbox, {url}), search)
          : findsNote(note, search));
        expect({...each, found}).toEqual(each);
      }
    },
  );
});

test.each([...'%_\\*?[]^'])('%s is plain text', async sign => {
  expect(await findsNote(`x${sign}y`, sign)).toBe(true);
  expect(await findsNote('xay', sign)).toBe(false);
  expect(await findsNote('xay', `x${sign}y`)).toBe(false);
  expect(await findsNote(`x${sign}y`, '[a-z]')).toBe(false);
});

test('words may be in different fields, and a phrase is in one', async () => {
  const link = await addLink(inbox, {
    title: 'Curry',
    note: 'needs kaffir lime',
    url: 'https://www.bücher.example/thai-green/%E6%B1%A4%2B/%FF?q=fish+s%61uce#serving',
  });
  expect(await finds(link, 'lime BUCHER curry')).toBe(true);
  expect(await finds(link, 'green thai 汤+')).toBe(true);
  expect(await finds(link, '"fish sauce" serving')).toBe(true);
  for (const search of ['"curry bucher"', '"example needs"', 'currybucher']) {
    expect(await finds(link, search)).toBe(false);
  }
});

test.each([
  ['www.bank.test', true],
  ['https://www.bank.test/München/?id=1', true],
  ['http://bank.test/M%C3%BCnchen?utm_source=mail&id=1', true],
  ['https://bank.te', true],
  ['(https://bank.test/München).', true],
  ['https://bank.test/München,', true],
  ['https://bank.test/München?id=1&b=', true],
  ['https://bank.test/München?id=2', false],
  ['Link https://bank.test/', true],
  ['Other https://bank.test/', false],
  ['https://www.bank.test/elsewhere', false],
  ['https://', false],
])('whether pasting %s finds its link is %s', async (search, found) => {
  const link = await addLink(inbox, {url: 'www.bank.test/München/?id=1&b=2'});
  const other = await addLink(inbox, {url: 'www.shop.test/München/?id=1'});
  expect(await finds(link, search)).toBe(found);
  expect(await finds(other, search)).toBe(false);
});

test.each([
  ['https://youtu.be/abc?si=1', 'https://youtu.b'],
  ['https://youtu.be/abc?si=1', 'https://m.youtube.com/watch?v=abc'],
  ['https://m.bank.test/a', 'https://m.ban'],
])('a link to %s is found by %s', async (url, search) => {
  expect(await finds(await addLink(inbox, {url}), search)).toBe(true);
});

test('a whole note finds its item, and a search too long for one finds nothing', async () => {
  const words = Array.from({length: 1200}, (_, index) => index.toString(36));
  expect(await findsNote(words.join(' '), words.join(' '))).toBe(true);
  expect(await findsNote('ﷺ'.repeat(5000), 'ﷺ'.repeat(5000))).toBe(true);
  expect(await findsNote('Anything', 'я'.repeat(1e6))).toBe(false);
});

test('search follows an edit', async () => {
  const {id} = await addLink(inbox, {note: 'before'});
  const link = await addLink(inbox, {id, note: 'after'});
  expect(await finds(link, 'before')).toBe(false);
  expect(await finds(link, 'after')).toBe(true);
});

describe('whatever the text', () => {
  // Those that fold to more, to nothing, or together with a neighbour.
  const AWKWARD = [
    ...'aBi1۴ی  --–,!。.\n"“”\'*[ßẞςΣİıﬁ…´ｶﾞかㅋㅠ😀йи',
    ...'\u0301\u0306\u0307\u3099\u200b\u00a0\u1112\u1161\u11ab',
  ];
  const text = fc.oneof(
    fc.string({unit: fc.constantFrom(...AWKWARD), maxLength: 20}),
    fc.string({unit: 'grapheme'}),
  );
  const scenario = fc.record({
    title: text.map(each => `${each}x`),
    note: text,
    site: fc.constantFrom('example.org/a-b,/ü', 'www.bücher.test', 'пример.рф'),
    cut: fc.tuple(fc.nat(20), fc.nat(20)),
  });

  const holdsFor = searchesOf =>
    fc.assert(
      fc.asyncProperty(scenario, async ({title, note, site, cut}) => {
        const item = await addLink(inbox, {title, note, url: site});
        for (const field of [
          item.title,
          note,
          readableAddress(item.link.url),
        ]) {
          const characters = [...searchesOf(field)];
          const [from, to] = cut
            .map(at => at % (characters.length + 1))
            .sort((a, b) => a - b);
          const search = characters.slice(from, to).join('');
          expect([search, await finds(item, search)]).toEqual([search, true]);
        }
        await Repository.deleteItem(item.id);
      }),
      {numRuns: 400},
    );

  test('any substring of a title, note or address finds its item', () =>
    holdsFor(field => field));

  test('what the first release found is still found', () =>
    holdsFor(field =>
      field
        .normalize('NFD')
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(/ς/g, 'σ')
        .replace(/i\u0307/g, 'i')
        .normalize('NFC')
        .replace(/\s/g, ' '),
    ));
});
