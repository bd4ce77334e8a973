/** @jest-environment node */
import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {fileNames} from '../../src/api/sharing/file_names';

test.each([
  ['Oct 3, 2026 14:05', 'Oct 3, 2026 14 05'],
  ['../../archive/a\\b', 'archive a b'],
  ['50% off? #1 "deal"...', '50 off 1 deal'],
  ['Рецепт 料理 हिन्दी 👩‍👩‍👧', 'Рецепт 料理 हिन्दी 👩‍👩‍👧'],
  ['می\u200cروم', 'می\u200cروم'],
  ['photo\u202egpj.exe', 'photogpj.exe'],
  ['NUL', 'NUL_'],
  ['???', 'Untitled'],
  ['👩‍👩‍👧'.repeat(24), '👩‍👩‍👧'.repeat(11)],
])('%j is named %j', (title, stem) => {
  expect(fileNames(title, 'jpg')).toEqual([`${stem}.jpg`]);
});

test('any title gives names that every system takes, and that sort in order', () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', maxLength: 1}),
    fc.constantFrom(...'./ \0\n%#😀\ud800'),
  );
  fc.assert(
    fc.property(
      fc.string({unit, maxLength: 240, size: 'max'}),
      fc.integer({min: 1, max: 120}),
      (title, count) => {
        const names = fileNames(title, 'png', count);
        expect([...new Set(names)].sort()).toEqual(names);
        expect(names[0]).not.toMatch(/^[ .]|[/\\:*?"<>|#%\p{Cc}\p{Cs}]/u);
        expect(Buffer.byteLength(names[0])).toBeLessThanOrEqual(255);
      },
    ),
  );
});
