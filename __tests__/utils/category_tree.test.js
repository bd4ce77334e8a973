import {
  freeName,
  flattenTree,
  moveRefusal,
  nameRefusal,
  nestingRefusal,
  pathOf,
  planDissolve,
} from '../../src/utils/category_tree';
import {nameKey} from '../../src/utils/text';

/** Each category's id is its path, and it holds one item. */
const treeOf = (...paths) =>
  paths.map((id, sortOrder) => {
    const names = id.split('/');
    return {
      id,
      name: names.at(-1),
      parentId: names.slice(0, -1).join('/') || null,
      depth: names.length - 1,
      sortOrder,
      ownCount: 1,
    };
  });

const tree = treeOf('A', 'X', 'A/B', 'X/Текст', 'A/B/C', 'A/ТЕКСТ');

test('the tree is in order, with counts that include descendants', () => {
  expect(flattenTree(tree).map(({id, count}) => `${id} ${count}`)).toEqual([
    'A 4',
    'A/B 2',
    'A/B/C 1',
    'A/ТЕКСТ 1',
    'X 2',
    'X/Текст 1',
  ]);
});

test('a path runs from the root down', () => {
  expect(pathOf(tree, 'A/B/C').map(({name}) => name)).toEqual(['A', 'B', 'C']);
  expect(pathOf(tree, 'gone')).toEqual([]);
});

test('a name must be there, short enough, and new among its siblings', () => {
  const check = (name, parentId, id) => nameRefusal(tree, {name, parentId, id});
  expect(check(' ', null)).toBe('Enter a name');
  expect(check('😀'.repeat(60), null)).toBeNull();
  expect(check('😀'.repeat(61), null)).toMatch('at most 60');
  expect(check(' a ', null)).toMatch('already a category named “A”');
  expect(check('текст', 'X')).toMatch('“Текст”');
  expect(check('a', 'X')).toBeNull();
  expect(check('a', null, 'A')).toBeNull();
});

test.each([
  ['Maße', 'Masse', null],
  ['Café', 'Cafe', null],
  ['Café', 'CAFE\u0301', 'already'],
  ['My notes', 'My\u00a0notes', 'already'],
  ['My notes', 'My  no\u200btes', 'already'],
  ['My notes', '\u200b', 'Enter a name'],
])('beside %j, the name %j gets the refusal %j', (sibling, name, words) => {
  expect(nameRefusal(treeOf(sibling), {name, parentId: null})).toEqual(
    words && expect.stringContaining(words),
  );
});

test('a fourth level is refused', () => {
  expect(nestingRefusal(tree, 'A/B')).toBeNull();
  expect(nestingRefusal(tree, 'A/B/C')).toMatch('at most 3 levels');
});

test.each([
  ['A', 'A', 'into itself'],
  ['Gone', 'A', 'no longer exists'],
  ['A', 'A/B/C', 'its own sub-category'],
  ['A', 'X', 'at most 3 levels'],
  ['A/B', 'X/Текст', 'at most 3 levels'],
  ['A/ТЕКСТ', 'X', 'already a category'],
])('%s cannot move into %s', (id, parentId, words) => {
  expect(moveRefusal(tree, id, parentId)).toMatch(words);
});

test('a move that fits is allowed', () => {
  expect(moveRefusal(tree, 'A/B', 'X')).toBeNull();
  expect(moveRefusal(tree, 'A/B/C', null)).toBeNull();
  expect(moveRefusal(treeOf('A', '\u200b'), '\u200b', 'A')).toBeNull();
});

describe('dissolving', () => {
  const namesAfter = (...paths) =>
    planDissolve(treeOf(...paths), 'P').map(({name}) => name);

  test('numbers only the names that clash', () => {
    expect(namesAfter('P', 'a', 'P/A', 'P/B', 'P/P')).toEqual([
      'A (2)',
      'B',
      'P',
    ]);
  });

  test('skips numbers that are taken on either level', () => {
    expect(namesAfter('P', 'A', 'a (2)', 'P/A', 'P/A (3)')).toEqual([
      'A (4)',
      'A (3)',
    ]);
  });

  test('keeps a numbered name within the limit', () => {
    const long = '😀'.repeat(60);
    expect(namesAfter('P', long, `P/${long}`)).toEqual([
      `${'😀'.repeat(56)} (2)`,
    ]);
  });
});

test('a number shortens a long name by whole characters', () => {
  const name = `${'a'.repeat(53)}👨‍👩‍👧‍👦`;
  expect(freeName(name, new Set([nameKey(name)]))).toBe(
    `${'a'.repeat(53)} (2)`,
  );
});
