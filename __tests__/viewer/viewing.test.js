import {
  countOf,
  fail,
  hold,
  importImage,
  settle,
  storedPath,
} from '../editor/support';
import {rmSync, writeFileSync} from 'node:fs';
import Archive from '../../src/stores/Archive';
import Viewing from '../../src/stores/models/Viewing';
import {skia} from '../editor/phone_skia';

let viewing;

/** Saves some images, and gives their items in the list's order. */
async function saveImages(count) {
  for (let saved = 0; saved < count; saved++) {
    const session = await importImage();
    await session.save();
    session.close();
  }
  await Archive.clearFilters();
  return Archive.rows;
}

/** As the screen does after each render. */
async function shown() {
  await settle();
  await settle();
  viewing.releasePassed();
  await settle();
}

function view(item) {
  viewing = Viewing.create({item_id: item.id});
  viewing.show(item);
  return shown();
}

const swipeTo = item => viewing.accept({turnedTo: item.image.filePath});

// Inside a describe, this comes before the check that no pixels are left.
describe('the Viewer', () => {
  afterEach(() => viewing.close());

  test('the neighbours’ thumbnails are ready while the image itself is decoded', async () => {
    const items = await saveImages(3);
    const full = hold('decode', 4);
    view(items[1]);
    await full.reached;
    await settle();
    const {previous, next} = viewing.setup.pages;
    expect([previous.id, next.id]).toEqual([
      items[0].image.filePath,
      items[2].image.filePath,
    ]);
    expect(viewing.viewed.photo).toMatchObject({sourceId: null, width: 200});
    full.open();
    await shown();
    expect(viewing.viewed.photo.sourceId).not.toBeNull();
  });

  test('a swipe shows the next item at once, and the list is told', async () => {
    const items = await saveImages(3);
    await view(items[0]);
    viewing.toggleNote();
    swipeTo(items[1]);
    expect(viewing).toMatchObject({item: items[1], is_note_open: false});
    expect(viewing.setup.pages).toMatchObject({
      turns: 1,
      previous: {id: items[0].image.filePath},
    });
    expect(viewing.viewed.photo).not.toBeNull();
    expect(Archive.listing.takeSeenIndex()).toBe(1);

    // The screen's read of the first item ends only now.
    viewing.show(items[0]);
    expect(viewing.item).toBe(items[1]);
  });

  test('the images held do not grow with those seen', async () => {
    const items = await saveImages(9);
    await view(items[0]);
    const held = [];
    for (const item of items.slice(1, -1)) {
      swipeTo(item);
      await shown();
      held.push(skia.live.size);
    }
    expect(new Set(held).size).toBe(1);
  });

  test('an image that is passed before its turn comes is never decoded', async () => {
    const items = await saveImages(3);
    const before = countOf('decode');
    const first = hold('decode', 3);
    view(items[0]);
    await first.reached;
    swipeTo(items[1]);
    await shown();
    viewing.turn('next');
    first.open();
    await shown();
    // Three thumbnails, and the first and the last image.
    expect(countOf('decode') - before).toBe(5);
  });

  test('a tap closes the note first, and then hides and shows the bars', async () => {
    await view((await saveImages(1))[0]);
    viewing.toggleNote();
    const afterTap = () => {
      viewing.accept({tap: true});
      return [viewing.is_note_open, viewing.has_bars];
    };
    expect([afterTap(), afterTap(), afterTap()]).toEqual([
      [false, true],
      [false, false],
      [false, true],
    ]);
  });

  test('a read that fails once can be tried again', async () => {
    const [item] = await saveImages(1);
    fail('decode', 2);
    await view(item);
    expect(viewing.viewed.failure).toEqual({
      message: expect.stringContaining('not enough memory'),
      isRetryable: true,
    });
    await viewing.viewed.openInFull();
    expect(viewing.viewed.failure).toBeNull();
    expect(viewing.viewed.photo.sourceId).not.toBeNull();
  });

  test.each([
    ['missing', rmSync, 'Image file not found'],
    [
      'damaged',
      path => writeFileSync(path, 'RIFF'),
      'This image is damaged or incomplete.',
    ],
  ])(
    'a %s image says so for good, and can be swiped past',
    async (_, spoil, message) => {
      const items = await saveImages(3);
      const {filePath, thumbPath} = items[1].image;
      [filePath, thumbPath].forEach(path => spoil(storedPath(path)));
      await view(items[0]);
      expect(viewing.setup.pages.next.id).toBe(filePath);
      swipeTo(items[1]);
      await shown();
      expect(viewing.viewed.failure).toEqual({message, isRetryable: false});
      swipeTo(items[2]);
      await shown();
      expect(viewing.viewed.failure).toBeNull();
    },
  );

  test('an image whose thumbnail is missing still shows', async () => {
    const [item] = await saveImages(1);
    rmSync(storedPath(item.image.thumbPath));
    await view(item);
    expect(viewing.viewed.photo.overview).not.toBeNull();
  });
});
