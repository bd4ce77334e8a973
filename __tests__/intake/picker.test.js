/** @jest-environment node */
import {leaveFile} from './support';
import fs from 'node:fs';
import {launchImageLibrary} from 'react-native-image-picker';
import Originals from '../../src/api/intake/Originals';
import Picker from '../../src/api/intake/Picker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pick(response) {
  launchImageLibrary.mockResolvedValue(response);
  return Picker.pickImage();
}

test("the picker's copy lasts until it is discarded", async () => {
  const uri = leaveFile('photo.jpg', 'pixels');
  const original = await pick({assets: [{uri}]});
  expect(await Originals.sizeOf(original)).toBe(6);

  await Originals.discard(original);
  expect(fs.existsSync(new URL(uri))).toBe(false);
  await expect(Originals.discard(original)).resolves.toBeUndefined();
});

test('cancelling says nothing', async () => {
  expect(await pick({didCancel: true})).toBeNull();
});

test('a denial gives the permission message', async () => {
  await expect(pick({errorCode: 'permission'})).rejects.toMatchObject({
    kind: 'photo-access',
    message: 'Photo access is needed to import images',
  });
});

test('any other failure is not called a denial', async () => {
  await expect(pick({errorCode: 'others'})).rejects.toMatchObject({
    kind: 'unreadable',
  });
});
