import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {attempt} from '../support/interruptions';
import {addParts, addPath, archivePath} from './support';

const rewrite = change => path =>
  fs.writeFileSync(path, change(fs.readFileSync(path)));

const FAULTS = [
  ['removed', 'file-missing', fs.rmSync],
  ['emptied', 'file-damaged', rewrite(() => '')],
  ['zeroed', 'file-damaged', rewrite(bytes => bytes.fill(0))],
  [
    'cut in its header',
    'file-damaged',
    rewrite(bytes => bytes.subarray(0, 20)),
  ],
  ['a byte short', 'file-damaged', rewrite(bytes => bytes.subarray(0, -1))],
  [
    'lengthened',
    'file-damaged',
    rewrite(bytes => Buffer.concat([bytes, bytes])),
  ],
  [
    'wrong about its length',
    'file-damaged',
    rewrite(bytes => bytes.fill(1, 6, 7)),
  ],
];

const verdictOf = locating =>
  locating.then(
    () => 'whole',
    ({kind}) => kind,
  );

describe.each(['ios', 'android'])('on %s', os => {
  let image;
  beforeEach(async () => {
    reinstall(os);
    await Repository.open();
    ({image} = await addParts(...(await addPath('Inbox')), 3));
  });

  test.each(FAULTS)(
    'a file that is %s is %s, and the others stay whole',
    async (_, kind, spoil) => {
      [image.parts[1].filePath, image.thumbPath].forEach(path =>
        spoil(archivePath(path)),
      );
      const checks = [
        ...image.parts.map(Repository.locatePart),
        Repository.locateThumbnail(image),
        Repository.locateOverview(image),
      ];
      expect(await Promise.all(checks.map(verdictOf))).toEqual([
        'whole',
        kind,
        'whole',
        kind,
        'whole',
      ]);
    },
  );

  test.each(['width', 'height', 'bytes'])(
    'a sound file whose %s is not its row’s is damaged',
    async field => {
      await expect(
        Repository.locatePart({...image.parts[0], [field]: 500}),
      ).rejects.toThrow(/damaged.*backup/);
    },
  );

  test('a read that fails is not taken for damage', async () => {
    const {problem} = await attempt(
      () => Repository.locatePart(image.parts[0]),
      () => true,
    );
    expect(problem.kind).toBe('storage');
  });
});
