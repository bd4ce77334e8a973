// The phone's own files, from the button to what another app would be given.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {ImageFormat} from '@shopify/react-native-skia';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {imageDimensionsFromData} from 'image-dimensions';
import {device, reinstall, shareSheets} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import ShareButton from '../../src/components/sharing/share_button';
import {currentSheet, present} from '../../src/components/sheets/present';
import Archive from '../../src/stores/Archive';
import Upkeep from '../../src/stores/Upkeep';
import {background} from '../editor/thread_fakes';
import {
  addImage,
  addLink,
  addPath,
  archivePath,
  imageOf,
} from '../storage/support';
import {makeImage} from '../support/pixels';

jest.mock(
  'react-native-worklets',
  () => require('../editor/thread_fakes').worklets,
);
jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

const until = check => waitFor(check, {timeout: 30000});
const copiesOnDisk = () => fs.readdirSync(device.caches);

let inbox;

/** A stored image with a real part of each of these heights. */
function addPicture(heights, quality = 80) {
  const parts = heights.map(height => {
    const image = makeImage(60, height);
    const bytes = Buffer.from(image.encodeToBytes(ImageFormat.WEBP, quality));
    image.dispose();
    return {
      bytes: {base64: bytes.toString('base64'), length: bytes.length},
      width: 60,
      height,
    };
  });
  return addImage(inbox, {
    title: 'Café: it’s 5!',
    note: 'Private',
    image: {...imageOf(), parts, quality},
  });
}

function press(item) {
  render(<ShareButton item={item} />);
  fireEvent.press(screen.getByTestId('share'));
}

const finished = () =>
  until(() => expect(screen.getByTestId('share')).not.toBeBusy());

async function share(item) {
  press(item);
  await finished();
  return shareSheets.at(-1);
}

/** Closes our own sheet, and gives what it said. */
async function dismiss() {
  await until(() => expect(currentSheet()).not.toBeNull());
  const {payload, close} = currentSheet();
  close();
  await until(() => expect(currentSheet()).toBeNull());
  return payload.message;
}

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(async () => {
    reinstall(os);
    background.beforeJob = () => {};
    await Repository.open();
    [inbox] = await addPath('Inbox');
  });

  test.each([
    [80, 'jpeg', 'jpg'],
    [100, 'png', 'png'],
  ])(
    'an image of quality %d goes as one %s, without its note',
    async (quality, type, ending) => {
      const sheet = await share(await addPicture([40], quality));
      expect(sheet).toMatchObject({
        type: `image/${type}`,
        files: [{name: `Café it’s 5!.${ending}`}],
        isMultiple: false,
        message: undefined,
      });
      const [{bytes}] = sheet.files;
      expect(imageDimensionsFromData(new Uint8Array(bytes))).toEqual({
        width: 60,
        height: 40,
        type,
      });
      expect(bytes.toString('latin1')).not.toMatch(
        /Private|Exif|eXIf|tEXt|xmp/,
      );
    },
  );

  test('a long page goes as its parts, in order', async () => {
    const {files} = await share(await addPicture([30, 50, 40]));
    expect(
      files.map(({name, bytes}) => [
        name.slice(-10),
        imageDimensionsFromData(new Uint8Array(bytes)).height,
      ]),
    ).toEqual([
      ['1 of 3.jpg', 30],
      ['2 of 3.jpg', 50],
      ['3 of 3.jpg', 40],
    ]);
  });

  test('a link goes as its address, and cancelling says nothing', async () => {
    const sheet = await share(await addLink(inbox, {note: 'Private'}));
    expect(sheet).toMatchObject({
      message: 'https://example.org/page',
      files: [],
    });
    await act(async () => sheet.cancel());
    expect(currentSheet()).toBeNull();
  });

  test('cancelling in the chosen app says nothing', async () => {
    const sheet = await share(await addLink(inbox));
    await act(async () => sheet.cancelInApp());
    expect(currentSheet()).toBeNull();
  });

  test('taps while it prepares open one sheet, and one that never answers blocks nothing', async () => {
    press(await addPicture([40]));
    fireEvent.press(screen.getByTestId('share'));
    await finished();
    expect(shareSheets).toHaveLength(1);
    fireEvent.press(screen.getByTestId('share'));
    await finished();
    shareSheets[1].fail(new Error('No activity'));
    expect(await dismiss()).toBe('The system could not share it: No activity');
  });

  test.each([
    ['a missing part', /not found/, path => fs.rmSync(path)],
    ['a cut part', /damaged/, path => fs.truncateSync(path, 40)],
    [
      'a part that does not decode',
      /damaged/,
      path => fs.writeFileSync(path, fs.readFileSync(path).fill(0, 30)),
    ],
    [
      'a disk that fills at the last part',
      /^Not enough space/,
      () => {
        let jobs = 0;
        background.beforeJob = () => {
          device.freeBytes = ++jobs === 2 ? 10 : Infinity;
        };
      },
    ],
  ])(
    '%s is reported, and nothing is shared or left',
    async (_, words, spoil) => {
      const item = await addPicture([40, 40]);
      spoil(archivePath(item.image.parts[1].filePath));
      await share(item);
      expect(await dismiss()).toMatch(words);
      expect([shareSheets, copiesOnDisk()]).toEqual([[], []]);
    },
  );

  test.each([
    ['leaves', () => screen.unmount()],
    [
      'goes to another image',
      () => screen.rerender(<ShareButton item={{id: 'next'}} />),
    ],
    [
      'opens a sheet',
      async () => {
        act(() => {
          present('choice', {});
        });
        await dismiss();
      },
    ],
  ])('if the user %s meanwhile, nothing is shared or left', async (_, goOn) => {
    let jobs = 0;
    background.beforeJob = () => ++jobs === 2 && goOn();
    press(await addPicture([40, 40, 40]));
    await until(() => expect([jobs, copiesOnDisk()]).toEqual([2, []]));
    expect(shareSheets).toEqual([]);
  });

  test.each([
    ['deleted', ({id}) => Repository.deleteItem(id)],
    ['edited again', ({id}) => Repository.saveItem({id, image: imageOf()})],
    ['renamed', ({id}) => Repository.saveItem({id, title: 'New'})],
  ])(
    'a copy goes once its item is %s, and one only moved stays',
    async (_, change) => {
      const item = await addPicture([40]);
      const [copy] = (await share(item)).files;
      const other = await addPicture([40]);
      const [otherCopy] = (await share(other)).files;
      const [categoryId] = await addPath('Later');
      await Archive.show();
      const stop = Upkeep.watchRemovals();
      await Repository.saveItem({id: other.id, categoryId, note: 'New'});
      await change(item)
        .then(() => Archive.refresh())
        .finally(stop);
      await until(() => expect(fs.existsSync(copy.path)).toBe(false));
      await Upkeep.removeTraces();
      expect(fs.existsSync(otherCopy.path)).toBe(true);
    },
  );

  test('a copy goes after a day', async () => {
    await share(await addPicture([40]));
    const now = Date.now();
    for (const [hours, left] of [
      [23, 1],
      [25, 0],
    ]) {
      const clock = jest
        .spyOn(Date, 'now')
        .mockReturnValue(now + hours * 3600e3);
      await Upkeep.tidy();
      clock.mockRestore();
      expect(copiesOnDisk()).toHaveLength(left);
    }
  });
});
