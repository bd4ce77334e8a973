// A search as SQL over Item. utils/search.js says what a search means.
import {termsOf} from '../../utils/search';

// GLOB leaps to each place where its first character stands, and tries the rest
// there. Starting from "g" and not "e" reads English notes three times as fast.
const COMMONEST_FIRST = ' etaoinsrhldcumfpgwyb';
const SHORTEST_TELLING_TAIL = 3;

function rarityOf([first]) {
  const rank = COMMONEST_FIRST.indexOf(first);
  return rank < 0 ? COMMONEST_FIRST.length : rank;
}

/** The end of `text` that starts with its rarest letter, or all of it. */
function rarestTailOf(text) {
  const characters = [...text];
  const start = characters
    .slice(0, 1 - SHORTEST_TELLING_TAIL)
    .map(rarityOf)
    .reduce((best, rarity, at, all) => (rarity > all[best] ? at : best), 0);
  return characters.slice(start).join('');
}

/** Joins conditions, each `[sql, params]`, and leaves out those that are falsy. */
function joined(operator, conditions) {
  const given = conditions.filter(Boolean);
  return [
    `(${given.map(([sql]) => sql).join(` ${operator} `) || 'TRUE'})`,
    given.flatMap(([, params]) => params),
  ];
}

export const allOf = conditions => joined('AND', conditions);

// On folded text GLOB finds what LIKE would, and is faster.
const holds = text => [
  'searchText GLOB ?',
  [`*${text.replace(/[*?[]/g, '[$&]')}*`],
];

const holdsQuickly = text =>
  allOf([...new Set([rarestTailOf(text), text])].map(holds));

const isLinkAt = ({page, parts}) => [
  `serial IN (
    SELECT serial FROM LinkData JOIN Item ON id = itemId
    WHERE urlKey BETWEEN ? AND ? || char(0x10ffff)
    ${'AND instr(urlKey, ?) '.repeat(parts.length)}
  )`,
  [page, page, ...parts],
];

const costOf = ({spellings: [text]}) => -rarityOf(rarestTailOf(text));

/** `[sql, params]` that hold for the items found, or null for a blank search. */
export function conditionOf(search = '') {
  const conditions = termsOf(search)
    .sort((a, b) => costOf(a) - costOf(b))
    .map(({spellings, address}) =>
      joined('OR', [
        ...spellings.map(holdsQuickly),
        address && isLinkAt(address),
      ]),
    );
  return conditions.length > 0 ? allOf(conditions) : null;
}
