// How texts are compared. SQLite folds nothing but ASCII, so it is given folded
// text. These keys are stored: a change to one needs a migration.
//
// Babel spells out each \p{…} as ranges, so Hermes needs no Unicode tables.

const SPACE = /[\s\0\u0085\u2800]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}|\p{Cs}|(?!\s)\p{Cc}/gu;

// Marks that leave the letter what it is: those of Latin, Greek and Cyrillic,
// and the optional vowels of Hebrew and Arabic, with Arabic's stretching stroke.
const ACCENT =
  // eslint-disable-next-line no-misleading-character-class -- ranges of marks
  /(?=\p{M})[\u0300-\u036f\u0483-\u06ff\u1ab0-\u1aff\u1dc0-\u20ff\ufe20-\ufe2f]|\u0640/gu;
const QUOTE = /[\p{Quotation_Mark}`´ʻʼ′″׳״]/gu;
const DASH = /\p{Dash}/gu;
const DIGIT = /\p{Nd}/gu;

// Where Unicode's decomposition gives nothing, or takes a letter for an accent.
const SPELLED = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ŧ: 't',
  þ: 'th',
  'и\u0306': 'й',
  // What Persian, Urdu, Kurdish and Arabic keyboards type for the same letter.
  '\u06a9': 'ك',
  '\u06aa': 'ك',
  '\u06cc': 'ي',
  '\u0649': 'ي',
  '\u06d2': 'ي',
  '\u0629': 'ه',
  '\u06be': 'ه',
  '\u06c1': 'ه',
  '\u06c3': 'ه',
  '\u06d5': 'ه',
  '\u0671': 'ا',
  // The signs of a number on those keyboards.
  '\u066a': '%',
  '\u066b': '.',
  '\u066c': ',',
  // Bengali and Malayalam letters that older keyboards type in two parts.
  ৎ: 'ত্',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  ൿ: 'ക്',
  // The Japanese wave dash, for which Windows types a wide tilde.
  '〜': '~',
};
const SPELLED_LETTER = new RegExp(Object.keys(SPELLED).join('|'), 'g');

// Decomposed, ㅋㅠ would join into the syllable 큐.
const LONE_JAMO = /[\u3131-\u318e]/;

/**
 * A character that needs more than lower case. Leaving out the letters of the
 * commonest scripts saves a call for each.
 */
export const SPECIAL_CHARACTER =
  /[^ !#-_a-~α-ρσ-ωА-я\u05d0-\u05ea\u0627\u0628\u062a-\u063a\u0641-\u0648\u064aぁ-ゖァ-ヺ一-鿿가-힣]/gu;

export const withoutInvisibles = text => text.replace(INVISIBLE, '');

/** Reads an address's %-escapes. Those that spell no text stay as they are. */
export const unescaped = text =>
  text.replace(/(?:%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });

/** Whether nothing of `text` can be seen. */
export const isBlank = text => !withoutInvisibles(text).replace(SPACE, '');

/** The length that limits are stated in: code points after NFC. */
export const lengthOf = text => [...text.normalize('NFC')].length;

// What a reader sees as one character. Hermes has no Intl.Segmenter.
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\p{L}|\u200d\p{Extended_Pictographic}?|[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}])*/gu;

/** The start of `text` whose length is within `limit`, in whole characters. */
export function startOf(text, limit) {
  let length = 0;
  return (text.normalize('NFC').match(CHARACTER) ?? [])
    .filter(character => (length += [...character].length) <= limit)
    .join('');
}

/** "Text (suffix)", with as much of the text as `limit` leaves room for. */
export function withSuffix(text, suffix, limit) {
  const end = ` (${suffix})`;
  return (startOf(text, limit - lengthOf(end)).trimEnd() + end).trimStart();
}

/** Says by how much `text` is too long, or returns null. */
export function lengthRefusal(subject, text, limit) {
  const length = lengthOf(text);
  return length > limit
    ? `${subject} can have at most ${limit} characters; this one has ${length}`
    : null;
}

/** What every comparison ignores: case, composition and what cannot be seen. */
const foldSpelling = text =>
  withoutInvisibles(text.replace(SPACE, ' '))
    .normalize('NFD')
    .toLowerCase()
    // Greek's final sigma and Turkish İ each lower-case to a form of their own.
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i');

/** Siblings with the same key clash. Accents count, and ß is not ss. */
export const nameKey = name =>
  foldSpelling(name).replace(/ /g, '').normalize('NFC');

/** Unicode keeps each script's digits together, from 0 to 9. */
function valueOfDigit(digit) {
  const before = String.fromCodePoint(digit.codePointAt(0) - 1);
  return before.match(DIGIT) ? (valueOfDigit(before) + 1) % 10 : 0;
}

function foldCharacter(character) {
  const narrow = LONE_JAMO.test(character)
    ? character
    : character.replace(QUOTE, "'").normalize('NFKD');
  // Down, up and down again, so that ẞ, ß and SS meet.
  return foldSpelling(narrow.toLowerCase().toUpperCase())
    .replace(SPELLED_LETTER, letter => SPELLED[letter])
    .replace(ACCENT, '')
    .replace(QUOTE, "'")
    .replace(DASH, '-')
    .replace(DIGIT, valueOfDigit)
    .normalize('NFC');
}

const foldedCharacters = new Map();

function recallFolded(character) {
  if (!foldedCharacters.has(character)) {
    foldedCharacters.set(character, foldCharacter(character));
  }
  return foldedCharacters.get(character);
}

/**
 * `fold`, a character at a time and joining none, so that any part of a text
 * folds to a part of what the whole folds to.
 */
export const foldApart = text =>
  text
    .replace(SPECIAL_CHARACTER, recallFolded)
    .toLowerCase()
    .replace(/ {2,}/g, ' ');

/**
 * One spelling for texts that differ only in case, accents, width, invisible
 * characters, kinds of quote and dash, amounts of space, or the keyboard that
 * a letter or digit came from. It is one line.
 */
export const fold = text => foldApart(text.normalize('NFC')).normalize('NFC');

/**
 * A text folded, and also with its letters left apart if that differs: ｶﾞ is
 * the letter ガ, but ｶ is a part of it all the same.
 */
export function spellingsOf(text) {
  const apart = foldApart(text);
  const whole =
    text === text.normalize('NFC') ? apart.normalize('NFC') : fold(text);
  return whole === apart ? [whole] : [whole, apart];
}

/** Compares as A to Z expects: from the first letter or digit, 2 before 10. */
export const sortKey = title =>
  fold(title.replace(/^[^\p{L}\p{N}]+/u, '') || title).replace(
    /0*(\d+)/g,
    (_, digits) => String(digits.length).padStart(3, '0') + digits,
  );
