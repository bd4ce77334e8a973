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
  await Archive.showCategory(null);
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

const swipe = (swipedTo = 'next') => viewing.accept({swipedTo});

const pageIds = () => viewing.pages().list.map(({id}) => id);
const idsOf = items => items.map(({image}) => image.thumbPath);

// Inside a describe, this comes before the check that no pixels are left.
describe('the Viewer', () => {
  afterEach(() => viewing.close());

  test('the neighbours’ thumbnails are ready while the image itself is decoded', async () => {
    const items = await saveImages(3);
    const full = hold('decode', 4);
    view(items[1]);
    await full.reached;
    await settle();
    expect(pageIds()).toEqual(idsOf(items));
    for (const {photo} of viewing.pages().list) {
      expect(photo.overview).not.toBeNull();
    }
    expect(viewing.viewed.photo).toMatchObject({sourceId: null, width: 200});
    full.open();
    await shown();
    expect(viewing.viewed.photo.sourceId).not.toBeNull();
  });

  test('a swipe shows the next item at once, and the list is told', async () => {
    const items = await saveImages(3);
    await view(items[0]);
    viewing.toggleNote();
    swipe();
    await settle();
    expect(viewing).toMatchObject({
      item: items[1],
      is_note_open: false,
      swipes: 1,
    });
    expect(pageIds()).toEqual(idsOf(items));
    expect(viewing.viewed.photo.overview).not.toBeNull();
    expect(Archive.listing.takeSeenIndex()).toBe(1);

    // The screen's read of the first item ends only now.
    viewing.show(items[0]);
    expect(viewing.item).toBe(items[1]);
  });

  test('every swipe counts, in order, however slowly the list is read', async () => {
    const items = await saveImages(4);
    await view(items[0]);
    ['previous', 'next', 'next', 'next', 'next', 'previous'].forEach(swipe);
    await shown();
    expect(viewing).toMatchObject({item: items[2], swipes: 6});
  });

  test('deleting goes on to the next image, or else the one before', async () => {
    const items = await saveImages(3);
    await view(items[1]);
    async function afterDelete() {
      await Archive.deleteItem(viewing.item_id);
      return (await viewing.leaveDeleted()) && viewing.item_id;
    }
    expect(await afterDelete()).toBe(items[2].id);
    expect(await afterDelete()).toBe(items[0].id);
    expect(await afterDelete()).toBe(false);
  });

  test('the images held do not grow with those seen', async () => {
    const items = await saveImages(9);
    await view(items[0]);
    const held = [];
    while (viewing.item !== items.at(-2)) {
      swipe();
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
    swipe();
    await shown();
    await viewing.goTo('next');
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
    expect(viewing.viewed.failure).toMatchObject({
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
      expect.stringContaining('Restoring a backup'),
    ],
  ])(
    'a %s image says so for good, and can be swiped past',
    async (how, spoil, message) => {
      const items = await saveImages(3);
      const {filePath, thumbPath} = items[1].image;
      [filePath, thumbPath].forEach(path => spoil(storedPath(path)));
      await view(items[0]);
      expect(pageIds()).toContain(thumbPath);
      swipe();
      await shown();
      expect(viewing.viewed.failure).toEqual({
        kind: `file-${how}`,
        message,
        isRetryable: false,
      });
      swipe();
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
