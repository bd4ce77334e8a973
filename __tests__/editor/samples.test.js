import {importImage, storedBytes, storedPixels} from './support';
import {when} from 'mobx';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {rectOf} from '../../src/canvas/geometry/rect';
import {decode} from '../support/pixels';

const SAMPLES = join(__dirname, '../../../shared/samples');
const withSamples = existsSync(SAMPLES) ? test : test.skip;
const imagesIn = folder =>
  readdirSync(join(SAMPLES, folder)).filter(name => name.includes('.'));

async function save(folder, name, cropOf = rectOf) {
  const edit = await importImage(readFileSync(join(SAMPLES, folder, name)));
  edit.frame = cropOf(edit.photo);
  const item = await edit.save();
  edit.close();
  return {
    bytes: storedBytes(item.image.filePath),
    image: storedPixels(item),
    thumbnail: decode(new Uint8Array(storedBytes(item.image.thumbPath))),
  };
}

const quartersOf = ({width, height, at}) =>
  [
    [1, 1],
    [3, 1],
    [3, 3],
    [1, 3],
  ].map(([x, y]) => at((x * width) / 4, (y * height) / 4));

const furthest = (a, b) =>
  Math.max(
    ...a.flat().map((value, index) => Math.abs(value - b.flat()[index])),
  );

withSamples(
  'every encoding is saved in its colours, with no metadata',
  async () => {
    const expected = [
      [200, 60, 60],
      [60, 160, 80],
      [230, 200, 60],
      [60, 90, 200],
    ];
    const special = ['photo.heic', 'transparent.png', 'cmyk.jpg'];
    for (const name of imagesIn('formats').filter(
      each => !special.includes(each),
    )) {
      const {image, bytes} = await save('formats', name);
      expect([name, image.width, image.height]).toEqual([name, 600, 400]);
      expect([name, furthest(quartersOf(image), expected) <= 8]).toEqual([
        name,
        true,
      ]);
      expect(bytes.toString('latin1')).not.toMatch(/EXIF|XMP |GPS/);
    }
    expect(
      furthest(quartersOf((await save('formats', 'cmyk.jpg')).image), expected),
    ).toBeLessThan(60);
    expect((await save('formats', 'transparent.png')).image.at(5, 5)).toEqual([
      255, 255, 255,
    ]);
  },
);

withSamples('every EXIF orientation is saved upright', async () => {
  const [upright, ...turned] = await Promise.all(
    imagesIn('orientation').map(name => save('orientation', name)),
  );
  for (const {image, thumbnail} of turned) {
    expect([image.width, image.height]).toEqual([1800, 1200]);
    expect(
      furthest(quartersOf(thumbnail), quartersOf(upright.thumbnail)),
    ).toBeLessThan(30);
  }
});

withSamples(
  'every kind of PNG crops and saves, and no thumbnail is enlarged',
  async () => {
    const leftHalf = ({width, height}) => ({
      x: 0,
      y: 0,
      w: Math.ceil(width / 2),
      h: height,
    });
    for (const name of imagesIn('pngsuite')) {
      const {image, thumbnail} = await save('pngsuite', name, leftHalf);
      expect(image.width).toBe(Math.ceil(image.height / 2));
      expect([thumbnail.width, thumbnail.height]).toEqual([
        image.width,
        image.height,
      ]);
    }
  },
);

withSamples(
  'the scrolling page is cut across plain rows, clear of text and charts',
  async () => {
    const page = readFileSync(
      join(SAMPLES, 'screenshots/scrolling-1080x15000.png'),
    );
    const {encoding, openSheet} = await importImage(page);
    openSheet();
    await when(() => Boolean(encoding.parts));
    encoding.stop();
    const {at} = decode(new Uint8Array(page));
    const coloursIn = y =>
      new Set(Array.from({length: 1080}, (_, x) => String(at(x, y)))).size;
    const cuts = encoding.parts.slice(1).map(({y}) => y);
    expect(cuts.flatMap(y => [y - 5, y, y + 5]).map(coloursIn)).toEqual(
      Array(9).fill(1),
    );
  },
);
