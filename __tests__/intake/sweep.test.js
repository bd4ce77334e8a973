/** @jest-environment node */
import {cachedFiles, leaveFile, RNFS} from './support';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import Originals from '../../src/api/intake/Originals';

function leaveOldFile(name, folder) {
  const file = new URL(leaveFile(name, 'pixels', folder));
  fs.utimesSync(file, 1000, 1000);
  return file;
}

test('copies from earlier runs go, and nothing else', async () => {
  const leftOver = [
    leaveOldFile(`${randomUUID().toUpperCase()}.jpg`),
    leaveOldFile(`rn_image_picker_lib_temp_${randomUUID()}.png`),
    leaveOldFile(`${randomUUID()}.original`, RNFS.CachesDirectoryPath),
  ];
  const foreign = leaveOldFile('Cache.db', RNFS.CachesDirectoryPath);
  const beingPicked = new URL(leaveFile(`${randomUUID()}.jpg`, 'pixels'));
  // A file system's own clock can lag by a few milliseconds.
  fs.utimesSync(beingPicked, new Date(), new Date(Date.now() + 1));

  await Originals.sweep();
  expect([...leftOver, foreign, beingPicked].filter(fs.existsSync)).toEqual([
    foreign,
    beingPicked,
  ]);
});

test('a share being edited stays, though its file has an old date', async () => {
  await Originals.moveIn(leaveOldFile('shared').pathname);
  await Originals.sweep();
  expect(cachedFiles()).toHaveLength(1);
});
