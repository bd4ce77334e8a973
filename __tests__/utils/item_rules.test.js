import {checkItem, partTitle, suggestTitle} from '../../src/utils/item_rules';

const valid = {type: 'image', title: 'Chart', note: '', categoryId: 'c'};

test('every field at fault is reported at once', () => {
  const note = 'n'.repeat(5001);
  expect(checkItem({type: 'link', title: ' \n', note, url: ''})).toEqual({
    title: 'Enter a title',
    note: 'A note can have at most 5000 characters; this one has 5001',
    url: 'Enter a web address',
    category: 'Choose a category',
  });
});

test.each(['a', '😀', 'e\u0301'])('limits count %s as one', letter => {
  const title = letter.repeat(120);
  expect(checkItem({...valid, title, note: letter.repeat(5000)})).toEqual({});
  expect(checkItem({...valid, title: title + letter})).toEqual({
    title: expect.stringContaining('at most 120'),
  });
});

test('a title with nothing visible is refused', () => {
  expect(checkItem({...valid, title: '\u200b\u00a0\u3164'})).toEqual({
    title: 'Enter a title',
  });
});

test('of a stored item, only the fields given are checked', () => {
  expect(checkItem({id: 'a', type: 'link', note: 'Read it'})).toEqual({});
  expect(checkItem({id: 'a', type: 'link', title: ''})).toEqual({
    title: 'Enter a title',
  });
});

test.each([
  [4, 114, '(4/4)'],
  [12, 112, '(12/12)'],
])('%i parts leave a title %i characters', (partCount, room, suffix) => {
  const title = 'a'.repeat(room);
  expect(checkItem({...valid, title}, {partCount})).toEqual({});
  expect(partTitle(`${title} `, partCount - 1, partCount)).toHaveLength(120);
  expect(checkItem({...valid, title: `${title}a`}, {partCount}).title).toBe(
    `With “${suffix}” after it, a title can have at most ${room} characters; this one has ${room + 1}`,
  );
});

test.each([
  [{url: 'https://www.l.test/'}, 'l.test'],
  [{url: 'https://l.test/a%0Ab%20%D1%8F/?q=1#c'}, 'l.test/a b я'],
  [{url: 'https://l.test/100%'}, 'l.test/100%'],
  [{url: 'https://l.test/', words: '😀'.repeat(120)}, '😀'.repeat(120)],
  [{url: 'https://l.test/', words: '😀'.repeat(121)}, `${'😀'.repeat(119)}…`],
])('a suggested title is readable, and fits (%#)', (link, title) => {
  expect(suggestTitle(link)).toBe(title);
});
