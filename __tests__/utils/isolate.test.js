import fc from 'fast-check';
import {isolate, quoted} from '../../src/utils/isolate';

test('text that runs from the left is left as it is', () => {
  expect(isolate('Café 2024 日本語 😀')).toBe('Café 2024 日本語 😀');
  expect(quoted('Work')).toBe('“Work”');
});

test.each(['מאמרים', 'مقالات 2024', '٢٠٢٤', '\u{1e900}', 'a\u202eb'])(
  '%j is isolated, in a line that starts from the left',
  text => {
    expect(isolate(text)).toBe(`\u200e\u2068${text}\u2069`);
  },
);

test('no text can end its isolate early, or keep it open', () => {
  const piece = fc.constantFrom(...'aא \n\u2029\u2066\u2067\u2068\u2069\u202e');
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      expect(isolate(`${pieces.join('')}ב`)).toMatch(
        /^\u200e\u2068[aאב \u202e]+\u2069$/,
      );
    }),
  );
});
