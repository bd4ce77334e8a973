import {checkItem, copyTitle} from '../../src/utils/item_rules';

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

test('a copy is named as one, within the limit and in whole characters', () => {
  expect(copyTitle('Chart')).toBe('Chart (copy)');
  expect(copyTitle('👍🏽'.repeat(60))).toBe(`${'👍🏽'.repeat(56)} (copy)`);
});
