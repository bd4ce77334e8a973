import fc from 'fast-check';
import {countOf, formatBytes} from '../../src/utils/format';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1000, '1 KB'],
  [1540, '1.5 KB'],
  [999499, '999 KB'],
  [999500, '1 MB'],
  [12300000000, '12 GB'],
])('%d bytes read as %s', (bytes, words) => {
  expect(formatBytes(bytes)).toBe(words);
});

test('counts are grouped as in English', () =>
  fc.assert(
    fc.property(fc.integer({min: 2}), count => {
      expect(countOf(count, 'item')).toBe(
        `${count.toLocaleString('en')} items`,
      );
    }),
  ));
