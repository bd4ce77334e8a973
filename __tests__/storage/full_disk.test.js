import {device, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addPath,
  imageOf,
  partOf,
  readStored,
  storedFiles,
} from './support';

// Long enough to need new database pages.
const note = '😀'.repeat(5000);

const FAULTS = {
  image: () => (device.freeBytes = 500),
  thumbnail: () => (device.freeBytes = 1050),
  journal: () => (device.freeBytes = 5000),
  // A failed COMMIT has rolled back, so the app's ROLLBACK fails as well.
  commit() {
    device.beforeStep = step => {
      if (step === 'COMMIT') {
        device.freeBytes = 0;
      }
    };
  },
};

function makeRoom() {
  device.freeBytes = Infinity;
  device.beforeStep = () => {};
}

describe.each(['ios', 'android'])('on %s', os => {
  let inbox, first;
  beforeEach(async () => {
    reinstall(os);
    await Repository.open();
    [inbox] = await addPath('Inbox');
    first = await addImage(inbox);
  });

  test.each(Object.keys(FAULTS))(
    'a disk that fills at the %s loses nothing, and Save works later',
    async place => {
      for (const id of [undefined, first.id]) {
        const save = () => addImage(inbox, {id, note, image: imageOf(2)});
        const before = [await Repository.listItems(), storedFiles()];
        FAULTS[place]();
        await expect(save()).rejects.toMatchObject({
          kind: 'no-space',
          message: expect.stringMatching(/^Not enough space/),
        });
        expect([await Repository.listItems(), storedFiles()]).toEqual(before);

        makeRoom();
        const {image} = await save();
        expect(readStored(image.filePath)).toEqual(partOf(2).bytes);
      }
    },
  );
});
