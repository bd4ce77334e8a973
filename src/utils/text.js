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
const QUOTE = /[\p{Quotation_Mark}`´ʻʼ′″]/gu;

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
};
const SPELLED_LETTER = new RegExp(Object.keys(SPELLED).join('|'), 'g');

// Decomposed, ㅋㅠ would join into the syllable 큐.
const LONE_JAMO = /[\u3131-\u318e]/;

/**
 * A character that needs more than lower case. Leaving out the letters of the
 * commonest scripts saves a call for each.
 */
export const SPECIAL_CHARACTER =
  /[^ !#-_a-~α-ρσ-ωА-я\u05d0-\u05ea\u0627-\u063a\u0641-\u064aぁ-ゖァ-ヺ一-鿿가-힣]/gu;

export const withoutInvisibles = text => text.replace(INVISIBLE, '');

/** Whether nothing of `text` can be seen. */
export const isBlank = text => !withoutInvisibles(text).replace(SPACE, '');

/** The length that limits are stated in: code points after NFC. */
export const lengthOf = text => [...text.normalize('NFC')].length;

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

function foldCharacter(character) {
  const narrow = LONE_JAMO.test(character)
    ? character
    : character.replace(QUOTE, "'").normalize('NFKD');
  // Down, up and down again, so that ẞ, ß and SS meet.
  return foldSpelling(narrow.toLowerCase().toUpperCase())
    .replace(SPELLED_LETTER, letter => SPELLED[letter])
    .replace(ACCENT, '')
    .replace(QUOTE, "'")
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
 * characters, kinds of quote or amounts of space. It is one line.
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
    /0*(\p{Nd}+)/gu,
    (_, digits) => String(digits.length).padStart(3, '0') + digits,
  );
