import {importImage, pngOf, storedPixels} from './support';
import {act, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {savedSize} from '../../src/canvas/output/sizes';
import EncodingSummary from '../../src/components/items/encoding_summary';
import Settings from '../../src/stores/Settings';
import {isRed, makeImage} from '../support/pixels';
import {fill} from './pages';

const side = fc.integer({min: 1, max: 20000});

async function savedAsOne(image) {
  await Settings.change({webpQuality: 100});
  const edit = await importImage(pngOf(image));
  edit.openSheet();
  edit.encoding.chooseParts(false);
  return storedPixels(await edit.save());
}

test('a saved image is capped at 4,096 px, keeps its shape and is never enlarged', () => {
  fc.assert(
    fc.property(side, side, (w, h) => {
      const {width, height} = savedSize({w, h});
      const scale = Math.min(1, 4096 / Math.max(w, h));
      expect(Math.max(width, height)).toBe(Math.min(4096, Math.max(w, h)));
      expect(Math.abs(width - w * scale)).toBeLessThan(1);
      expect(Math.abs(height - h * scale)).toBeLessThan(1);
    }),
  );
});

test('shrinking a long image keeps its scale true along its length', async () => {
  const saved = await savedAsOne(
    makeImage(108, 15000, 'white', canvas =>
      fill(canvas, 'red', 0, 14980, 108, 20),
    ),
  );
  expect([saved.width, saved.height]).toEqual([29, 4096]);
  expect([4089, 4092, 4095].map(y => isRed(saved.at(28, y)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a very thin image is saved whole', async () => {
  const saved = await savedAsOne(
    makeImage(9000, 4, 'white', canvas => fill(canvas, 'red', 8900, 0, 100, 4)),
  );
  expect(isRed(saved.at(4090, 0))).toBe(true);
});

test('transparency is laid on white, on screen as in the file', async () => {
  const dusk = () => makeImage(40, 40, '#00000080');
  const {photo} = await importImage(pngOf(dusk()));
  expect(photo.overview.image.readPixels()[0]).toBe(127);
  expect((await savedAsOne(dusk())).at(9, 9)).toEqual([127, 127, 127]);
});

test.each([
  [[300, 200], 1, /300 × 200 px, WEBP$/],
  [[300, 200], 2, /300 × 200 px, WEBP. Reduced to 50%.$/],
  [[4100, 20], 1, /4096 × 20 px, WEBP. Reduced to 99%.$/],
  [[6000, 30], 2, /4096 × 20 px, WEBP. Reduced to 34%: cropping keeps more/],
  [[54, 9000], 1, /54 × 9000 px, WEBP$/],
  [[54, 9000], 2, /54 × 9000 px, WEBP. Reduced to 50%.$/],
])(
  'the sheet gives %j, divided by %i on import, against that file',
  async (size, divisor, words) => {
    const {encoding, openSheet} = await importImage(pngOf(makeImage(...size)), {
      divisor,
    });
    openSheet();
    render(<EncodingSummary encoding={encoding} />);
    await act(() => encoding.finish());
    expect(screen.getByTestId('output-size')).toHaveTextContent(words);
  },
);
